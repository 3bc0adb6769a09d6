package httpapi

import "context"

// CreateCheckIn handles POST /checkins.
func (s *Server) CreateCheckIn(c context.Context, request CreateCheckInRequestObject) (CreateCheckInResponseObject, error) {
	ctx, caller := unwrapContext(c)
	checkIns, err := s.CheckIns.Create(ctx, caller, *request.Body)
	return CreateCheckIn201JSONResponse{CheckIns: checkIns}, err
}

// ListMemberCheckIns handles GET /groups/{id}/members/{userId}/checkins.
func (s *Server) ListMemberCheckIns(c context.Context, request ListMemberCheckInsRequestObject) (ListMemberCheckInsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	checkIns, err := s.CheckIns.ListByMember(ctx, caller.UserID, request.ID, request.UserID)
	return ListMemberCheckIns200JSONResponse{CheckIns: checkIns}, err
}

// CreateLocationCheck handles POST /location-checks.
func (s *Server) CreateLocationCheck(c context.Context, request CreateLocationCheckRequestObject) (CreateLocationCheckResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.RequestCheck(ctx, caller.UserID, *request.Body)
	return CreateLocationCheck201JSONResponse{CurrentLocationCheckJSONResponse(check)}, err
}

// GetLocationCheck handles GET /location-checks/{id}.
func (s *Server) GetLocationCheck(c context.Context, request GetLocationCheckRequestObject) (GetLocationCheckResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.GetCheck(ctx, caller.UserID, request.ID)
	return GetLocationCheck200JSONResponse{CurrentLocationCheckJSONResponse(check)}, err
}

// CancelLocationCheck handles POST /location-checks/{id}/cancel.
func (s *Server) CancelLocationCheck(c context.Context, request CancelLocationCheckRequestObject) (CancelLocationCheckResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.CancelCheck(ctx, caller.UserID, request.ID)
	return CancelLocationCheck200JSONResponse{CurrentLocationCheckJSONResponse(check)}, err
}

// CreateTimeoutShare handles POST /location-checks/{id}/timeout-share.
func (s *Server) CreateTimeoutShare(c context.Context, request CreateTimeoutShareRequestObject) (CreateTimeoutShareResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.ShareAfterTimeout(ctx, caller, request.ID, *request.Body)
	return CreateTimeoutShare200JSONResponse{CurrentLocationCheckJSONResponse(check)}, err
}

// CreateNudge handles POST /nudges.
func (s *Server) CreateNudge(c context.Context, request CreateNudgeRequestObject) (CreateNudgeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	nudge, err := s.Nudges.Send(ctx, caller.UserID, *request.Body)
	return CreateNudge201JSONResponse(nudge), err
}
