package httpapi

import "context"

// SetPIN handles PUT /me/pin.
func (s *Server) SetPIN(c context.Context, request SetPINRequestObject) (SetPINResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return SetPIN204Response{}, s.PINs.Set(ctx, caller.UserID, *request.Body)
}

// VerifyPIN handles POST /me/pin/verify.
func (s *Server) VerifyPIN(c context.Context, request VerifyPINRequestObject) (VerifyPINResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return VerifyPIN204Response{}, s.PINs.Verify(ctx, caller.UserID, request.Body.PINDigest)
}

// RemovePIN handles POST /me/pin/remove.
func (s *Server) RemovePIN(c context.Context, request RemovePINRequestObject) (RemovePINResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return RemovePIN204Response{}, s.PINs.Remove(ctx, caller.UserID, request.Body.CurrentPINDigest)
}

// RequestPINResetCode handles POST /me/pin/request-reset-code.
func (s *Server) RequestPINResetCode(c context.Context, _ RequestPINResetCodeRequestObject) (RequestPINResetCodeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return RequestPINResetCode204Response{}, s.PINs.RequestResetCode(ctx, caller.UserID)
}

// ResetPIN handles POST /me/pin/reset.
func (s *Server) ResetPIN(c context.Context, request ResetPINRequestObject) (ResetPINResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return ResetPIN204Response{}, s.PINs.Reset(ctx, caller.UserID, request.Body.VerificationCode)
}
