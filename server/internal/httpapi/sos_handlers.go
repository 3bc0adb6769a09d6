package httpapi

import "context"

// ListActiveSOSAlerts handles GET /sos.
func (s *Server) ListActiveSOSAlerts(c context.Context, _ ListActiveSOSAlertsRequestObject) (ListActiveSOSAlertsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	alerts, err := s.SOS.ListActive(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return ListActiveSOSAlerts200JSONResponse(alerts), nil
}

// StartSOS handles POST /sos.
func (s *Server) StartSOS(c context.Context, request StartSOSRequestObject) (StartSOSResponseObject, error) {
	ctx, caller := unwrapContext(c)
	alert, err := s.SOS.Start(ctx, caller.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return StartSOS201JSONResponse{CurrentSOSAlertJSONResponse(alert)}, nil
}

// GetSOSAlert handles GET /sos/{id}.
func (s *Server) GetSOSAlert(c context.Context, request GetSOSAlertRequestObject) (GetSOSAlertResponseObject, error) {
	ctx, caller := unwrapContext(c)
	alert, err := s.SOS.Get(ctx, request.ID, caller.UserID)
	if err != nil {
		return nil, err
	}
	return GetSOSAlert200JSONResponse{CurrentSOSAlertJSONResponse(alert)}, nil
}

// ResumeSOS handles POST /sos/{id}/resume.
func (s *Server) ResumeSOS(c context.Context, request ResumeSOSRequestObject) (ResumeSOSResponseObject, error) {
	ctx, caller := unwrapContext(c)
	result, err := s.SOS.Resume(ctx, request.ID, caller.UserID, request.Body.ID)
	if err != nil {
		return nil, err
	}
	return ResumeSOS200JSONResponse(result), nil
}

// AddSOSPoints handles POST /sos/{id}/points.
func (s *Server) AddSOSPoints(c context.Context, request AddSOSPointsRequestObject) (AddSOSPointsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.SOS.AddPoints(ctx, request.ID, caller, *request.Body); err != nil {
		return nil, err
	}
	return AddSOSPoints204Response{}, nil
}

// CreateSOSReceipt handles POST /sos/{id}/receipts.
func (s *Server) CreateSOSReceipt(c context.Context, request CreateSOSReceiptRequestObject) (CreateSOSReceiptResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.SOS.RecordReceipt(ctx, request.ID, caller.UserID, request.Body.ReplyType); err != nil {
		return nil, err
	}
	return CreateSOSReceipt204Response{}, nil
}

// CancelSOS handles POST /sos/{id}/cancel.
func (s *Server) CancelSOS(c context.Context, request CancelSOSRequestObject) (CancelSOSResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.SOS.Cancel(ctx, request.ID, caller.UserID, *request.Body); err != nil {
		return nil, err
	}
	return CancelSOS204Response{}, nil
}
