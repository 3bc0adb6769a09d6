package httpapi

import "context"

// GetMe handles GET /me.
func (s *Server) GetMe(c context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	account, err := s.Users.GetAccount(ctx, caller)
	return GetMe200JSONResponse{CurrentUserJSONResponse(account)}, err
}

// UpdateMe handles PATCH /me.
func (s *Server) UpdateMe(c context.Context, request UpdateMeRequestObject) (UpdateMeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	account, err := s.Users.UpdateProfile(ctx, caller, *request.Body)
	return UpdateMe200JSONResponse{CurrentUserJSONResponse(account)}, err
}

// DeleteMe handles DELETE /me.
func (s *Server) DeleteMe(c context.Context, _ DeleteMeRequestObject) (DeleteMeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return DeleteMe204Response{}, s.Users.DeleteAccount(ctx, caller.UserID)
}

// RemoveLocations handles DELETE /me/locations.
func (s *Server) RemoveLocations(c context.Context, _ RemoveLocationsRequestObject) (RemoveLocationsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return RemoveLocations204Response{}, s.Users.RemoveLocations(ctx, caller.UserID)
}

// ExportMe handles GET /me/export.
func (s *Server) ExportMe(c context.Context, _ ExportMeRequestObject) (ExportMeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	export, err := s.Users.Export(ctx, caller.UserID)
	return ExportMe200JSONResponse(export), err
}
