package httpapi

import "context"

// RegisterPush handles PUT /me/push-registration.
func (s *Server) RegisterPush(c context.Context, request RegisterPushRequestObject) (RegisterPushResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return RegisterPush204Response{}, s.Devices.RegisterPush(ctx, caller, *request.Body)
}

// UnregisterPush handles DELETE /me/push-registration.
func (s *Server) UnregisterPush(c context.Context, _ UnregisterPushRequestObject) (UnregisterPushResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return UnregisterPush204Response{}, s.Devices.UnregisterPush(ctx, caller)
}

// SendTestAlert handles POST /me/test-alert.
func (s *Server) SendTestAlert(c context.Context, _ SendTestAlertRequestObject) (SendTestAlertResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return SendTestAlert204Response{}, s.Devices.SendTestAlert(ctx, caller)
}
