package httpapi

import "context"

// SetPIN handles PUT /me/pin.
func (s *Server) SetPIN(c context.Context, request SetPINRequestObject) (SetPINResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.PINs.Set(ctx, caller.UserID, *request.Body); err != nil {
		return nil, err
	}
	return SetPIN204Response{}, nil
}

// RemovePIN handles POST /me/pin/remove.
func (s *Server) RemovePIN(c context.Context, request RemovePINRequestObject) (RemovePINResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.PINs.Remove(ctx, caller.UserID, request.Body.CurrentPINDigest); err != nil {
		return nil, err
	}
	return RemovePIN204Response{}, nil
}

// RequestPINResetCode handles POST /me/pin/request-reset-code.
func (s *Server) RequestPINResetCode(c context.Context, _ RequestPINResetCodeRequestObject) (RequestPINResetCodeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.PINs.RequestResetCode(ctx, caller.UserID); err != nil {
		return nil, err
	}
	return RequestPINResetCode204Response{}, nil
}

// ResetPIN handles POST /me/pin/reset.
func (s *Server) ResetPIN(c context.Context, request ResetPINRequestObject) (ResetPINResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.PINs.Reset(ctx, caller.UserID, request.Body.VerificationCode); err != nil {
		return nil, err
	}
	return ResetPIN204Response{}, nil
}
