package httpapi

import "context"

// RequestSignInCode handles POST /auth/request-code.
func (s *Server) RequestSignInCode(c context.Context, request RequestSignInCodeRequestObject) (RequestSignInCodeResponseObject, error) {
	ctx, _ := unwrapContext(c)
	return RequestSignInCode204Response{}, s.Auth.RequestCode(ctx, getClientIP(c), *request.Body)
}

// VerifySignInCode handles POST /auth/verify.
func (s *Server) VerifySignInCode(c context.Context, request VerifySignInCodeRequestObject) (VerifySignInCodeResponseObject, error) {
	ctx, _ := unwrapContext(c)
	result, err := s.Auth.SignIn(ctx, getClientIP(c), *request.Body)
	return VerifySignInCode200JSONResponse(result), err
}

// RefreshSession handles POST /auth/refresh.
func (s *Server) RefreshSession(c context.Context, _ RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	token, err := s.Auth.Refresh(ctx, caller)
	return RefreshSession200JSONResponse{Token: token}, err
}

// SignOut handles POST /auth/sign-out.
func (s *Server) SignOut(c context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return SignOut204Response{}, s.Auth.RevokeSession(ctx, caller.UserID, caller.SessionID)
}

// ListSessions handles GET /me/sessions.
func (s *Server) ListSessions(c context.Context, _ ListSessionsRequestObject) (ListSessionsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	sessions, err := s.Auth.ListSessions(ctx, caller.UserID)
	return ListSessions200JSONResponse(sessions), err
}

// RevokeSession handles DELETE /me/sessions/{id}.
func (s *Server) RevokeSession(c context.Context, request RevokeSessionRequestObject) (RevokeSessionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return RevokeSession204Response{}, s.Auth.RevokeSession(ctx, caller.UserID, request.ID)
}

// SetMainSession handles POST /me/sessions/{id}/make-main.
func (s *Server) SetMainSession(c context.Context, request SetMainSessionRequestObject) (SetMainSessionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return SetMainSession204Response{}, s.Auth.SetMainSession(ctx, caller.UserID, request.ID)
}
