// Package device manages how pushes reach one signed-in phone.
package device

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/push"
)

const testAlertLifetime = 2 * time.Minute

// Service implements push registration and the test alert.
type Service struct {
	db            *gorm.DB
	gateway       push.Gateway
	tokens        *push.TokenStore
	isPushEnabled bool
}

// NewService returns a Service. isPushEnabled is false on a server without a relay.
func NewService(db *gorm.DB, gateway push.Gateway, isPushEnabled bool) *Service {
	return &Service{db: db, gateway: gateway, tokens: push.NewTokenStore(db), isPushEnabled: isPushEnabled}
}

// RegisterPush stores the push token of the caller's phone.
func (s *Service) RegisterPush(ctx context.Context, caller model.Caller, registration api.PushRegistration) error {
	return s.gateway.Register(ctx, caller, registration)
}

// UnregisterPush removes the push token of the caller's phone.
func (s *Service) UnregisterPush(ctx context.Context, caller model.Caller) error {
	return s.tokens.Unregister(ctx, caller.SessionID)
}

// SendTestAlert pushes an alert to the caller's phone alone, by the path that an SOS takes. It
// returns push_unavailable if that path cannot work.
func (s *Service) SendTestAlert(ctx context.Context, caller model.Caller) error {
	if !s.isPushEnabled {
		return apierror.New(api.ErrorCodePushUnavailable, "the server has no push relay")
	}
	message := push.Message{
		Type:      api.PushTypeSOSTest,
		ID:        caller.SessionID,
		Title:     "Test alert",
		Body:      "This is how an SOS sounds on this phone. Nobody else was alerted.",
		ExpiresAt: s.db.NowFunc().Add(testAlertLifetime),
		SessionID: &caller.SessionID,
	}
	recipients, err := s.tokens.ListRecipients(ctx, caller.UserID, message)
	if err != nil {
		return err
	}
	if len(recipients) == 0 {
		return apierror.New(api.ErrorCodePushUnavailable, "the session has no push token")
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return outbox.EnqueuePush(tx, []uuid.UUID{caller.UserID}, message)
	})
}
