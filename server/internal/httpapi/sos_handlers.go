package httpapi

import "context"

// ListActiveSOSAlerts handles GET /sos.
func (s *Server) ListActiveSOSAlerts(c context.Context, _ ListActiveSOSAlertsRequestObject) (ListActiveSOSAlertsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	alerts, err := s.SOS.ListActive(ctx, caller.UserID)
	return ListActiveSOSAlerts200JSONResponse(alerts), err
}

// StartSOS handles POST /sos.
func (s *Server) StartSOS(c context.Context, request StartSOSRequestObject) (StartSOSResponseObject, error) {
	ctx, caller := unwrapContext(c)
	alert, err := s.SOS.Start(ctx, caller.UserID, *request.Body)
	return StartSOS201JSONResponse{CurrentSOSAlertJSONResponse(alert)}, err
}

// GetSOSAlert handles GET /sos/{id}.
func (s *Server) GetSOSAlert(c context.Context, request GetSOSAlertRequestObject) (GetSOSAlertResponseObject, error) {
	ctx, caller := unwrapContext(c)
	alert, err := s.SOS.Get(ctx, request.ID, caller.UserID)
	return GetSOSAlert200JSONResponse{CurrentSOSAlertJSONResponse(alert)}, err
}

// ResumeSOS handles POST /sos/{id}/resume.
func (s *Server) ResumeSOS(c context.Context, request ResumeSOSRequestObject) (ResumeSOSResponseObject, error) {
	ctx, caller := unwrapContext(c)
	result, err := s.SOS.Resume(ctx, request.ID, caller.UserID, request.Body.ID)
	return ResumeSOS200JSONResponse(result), err
}

// AddSOSPoints handles POST /sos/{id}/points.
func (s *Server) AddSOSPoints(c context.Context, request AddSOSPointsRequestObject) (AddSOSPointsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return AddSOSPoints204Response{}, s.SOS.AddPoints(ctx, request.ID, caller, *request.Body)
}

// CreateSOSReceipt handles POST /sos/{id}/receipts.
func (s *Server) CreateSOSReceipt(c context.Context, request CreateSOSReceiptRequestObject) (CreateSOSReceiptResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return CreateSOSReceipt204Response{}, s.SOS.RecordReceipt(ctx, request.ID, caller.UserID, *request.Body)
}

// CancelSOS handles POST /sos/{id}/cancel.
func (s *Server) CancelSOS(c context.Context, request CancelSOSRequestObject) (CancelSOSResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return CancelSOS204Response{}, s.SOS.Cancel(ctx, request.ID, caller.UserID, *request.Body)
}
