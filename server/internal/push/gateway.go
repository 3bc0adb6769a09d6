// Package push delivers notifications to phones through a self-hosted relay.
package push

import (
	"context"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/model"
)

// Gateway is the server's interface to push delivery. It names no vendor.
type Gateway interface {
	// Register stores the push token of the caller's phone.
	Register(ctx context.Context, caller model.Caller, registration api.PushRegistration) error
	// Send delivers message to userID's registered phones. After an error it may be called again.
	Send(ctx context.Context, userID uuid.UUID, message Message) error
}

// Message is one notification. Type selects its Android channel, sound and urgency. Title and Body
// never hold coordinates, and both are empty for a data-only wake-up.
type Message struct {
	Type  api.PushType `json:"type"`
	ID    uuid.UUID    `json:"id"`
	Title string       `json:"title,omitempty"`
	Body  string       `json:"body,omitempty"`
	// ExpiresAt is the time after which delivery is no longer attempted.
	ExpiresAt time.Time `json:"expiresAt"`
	// SessionID, if set, restricts delivery to that phone.
	SessionID *uuid.UUID `json:"sessionId,omitempty"`
	// ExcludedSessionID, if set, skips that phone.
	ExcludedSessionID *uuid.UUID `json:"excludedSessionId,omitempty"`
	// DeliveredSessionIDs are the phones that an earlier attempt reached, which a retry skips.
	DeliveredSessionIDs []uuid.UUID `json:"deliveredSessionIds,omitempty"`
}

// PartialDeliveryError is the error of a Send that reached only some of the user's phones.
type PartialDeliveryError struct {
	DeliveredSessionIDs []uuid.UUID
	Err                 error
}

func (e *PartialDeliveryError) Error() string { return e.Err.Error() }

func (e *PartialDeliveryError) Unwrap() error { return e.Err }

// IsSOS reports whether the message is delivered as an alarm, ahead of all others.
func (m Message) IsSOS() bool {
	return m.Type == api.PushTypeSOSStart || m.Type == api.PushTypeSOSTest
}

func (m Message) isDataOnly() bool {
	return m.Title == "" && m.Body == ""
}

// DisabledGateway is the Gateway of a server without a relay. It keeps tokens for when one is added.
type DisabledGateway struct {
	*TokenStore
}

// Send discards the message.
func (DisabledGateway) Send(context.Context, uuid.UUID, Message) error {
	return nil
}
