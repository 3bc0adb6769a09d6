package model

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// Caller identifies the authenticated session that made a request.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Session is one signed-in phone.
type Session struct {
	ID                     uuid.UUID
	UserID                 uuid.UUID
	DeviceName             string
	IsMainPhone            bool
	PushPlatform           *api.PushPlatform
	PushToken              *string
	TimeoutShareCapability api.TimeoutShareCapability
	CreatedAt              time.Time
	LastUsedAt             time.Time
	ExpiresAt              time.Time
}

// ToAPI returns the session as the list of signed-in phones shows it.
func (s Session) ToAPI() api.Session {
	return api.Session{
		ID:          s.ID,
		DeviceName:  s.DeviceName,
		CreatedAt:   s.CreatedAt,
		LastUsedAt:  s.LastUsedAt,
		IsMainPhone: s.IsMainPhone,
	}
}

// SignIn is the record of a sign-in to an existing account, which Activity shows. It outlives the session.
type SignIn struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	DeviceName string
	CreatedAt  time.Time
}
