// Package model holds the GORM structs for the tables in migrations/.
package model

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// User is an account. DisplayName is nil until the profile is created.
type User struct {
	ID                 uuid.UUID
	Email              string
	DisplayName        *string
	PhotoID            *uuid.UUID
	PINHash            *string    `gorm:"column:pin_hash"`
	PINSalt            *string    `gorm:"column:pin_salt"`
	PINAttemptCount    int        `gorm:"column:pin_attempt_count"`
	PINLockedUntil     *time.Time `gorm:"column:pin_locked_until"`
	LocationsRemovedAt *time.Time
	CreatedAt          time.Time
}

// GetDisplayName returns the display name, or "" before the profile is created.
func (u User) GetDisplayName() string {
	if u.DisplayName == nil {
		return ""
	}
	return *u.DisplayName
}

// ToAccount returns what the user sees of their own account from session.
func (u User) ToAccount(session Session) api.User {
	return api.User{
		ID:             u.ID,
		Email:          u.Email,
		DisplayName:    u.DisplayName,
		PhotoID:        u.PhotoID,
		PINSalt:        u.PINSalt,
		PINLockedUntil: u.PINLockedUntil,
		CreatedAt:      u.CreatedAt,
		SessionID:      session.ID,
		IsMainPhone:    session.IsMainPhone,
	}
}

// Photo is a user's re-encoded profile photo.
type Photo struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	JPEG   []byte    `gorm:"column:jpeg"`
}
