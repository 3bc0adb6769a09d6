package httpapi

import "context"

// CreateCheckIn implements POST /checkins.
func (s *Server) CreateCheckIn(c context.Context, request CreateCheckInRequestObject) (CreateCheckInResponseObject, error) {
	ctx, caller := unwrapContext(c)
	checkIns, err := s.CheckIns.Create(ctx, caller.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return CreateCheckIn201JSONResponse{CheckIns: checkIns}, nil
}

// ListMemberCheckIns implements GET /groups/{id}/members/{userId}/checkins.
func (s *Server) ListMemberCheckIns(c context.Context, request ListMemberCheckInsRequestObject) (ListMemberCheckInsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	checkIns, err := s.CheckIns.ListByMember(ctx, caller.UserID, request.ID, request.UserID)
	if err != nil {
		return nil, err
	}
	return ListMemberCheckIns200JSONResponse{CheckIns: checkIns}, nil
}

// CreateLocationCheck implements POST /location-checks.
func (s *Server) CreateLocationCheck(c context.Context, request CreateLocationCheckRequestObject) (CreateLocationCheckResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.RequestCheck(ctx, caller.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return CreateLocationCheck201JSONResponse{CurrentLocationCheckJSONResponse(check)}, nil
}

// GetLocationCheck implements GET /location-checks/{id}.
func (s *Server) GetLocationCheck(c context.Context, request GetLocationCheckRequestObject) (GetLocationCheckResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.GetCheck(ctx, caller.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return GetLocationCheck200JSONResponse{CurrentLocationCheckJSONResponse(check)}, nil
}

// CancelLocationCheck implements POST /location-checks/{id}/cancel.
func (s *Server) CancelLocationCheck(c context.Context, request CancelLocationCheckRequestObject) (CancelLocationCheckResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.CancelCheck(ctx, caller.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return CancelLocationCheck200JSONResponse{CurrentLocationCheckJSONResponse(check)}, nil
}

// CreateTimeoutShare implements POST /location-checks/{id}/timeout-share.
func (s *Server) CreateTimeoutShare(c context.Context, request CreateTimeoutShareRequestObject) (CreateTimeoutShareResponseObject, error) {
	ctx, caller := unwrapContext(c)
	check, err := s.CheckIns.ShareAfterTimeout(ctx, caller, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return CreateTimeoutShare200JSONResponse{CurrentLocationCheckJSONResponse(check)}, nil
}

// CreateNudge implements POST /nudges.
func (s *Server) CreateNudge(c context.Context, request CreateNudgeRequestObject) (CreateNudgeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	nudge, err := s.Nudges.Send(ctx, caller.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return CreateNudge201JSONResponse(nudge), nil
}
