package model

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// CheckInRequest is a row of check_in_requests: the record that a request id has been processed.
type CheckInRequest struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	ID     uuid.UUID `gorm:"primaryKey"`
}

// CheckIn is a row of check_ins: what one group received from one request.
type CheckIn struct {
	ID          uuid.UUID
	RequestID   uuid.UUID
	GroupID     uuid.UUID
	UserID      uuid.UUID
	Kind        api.CheckInKind
	Lat         *float64
	Lng         *float64
	AccuracyM   *float64
	PlaceLabel  *string
	RequesterID *uuid.UUID
	CreatedAt   time.Time
}

// HasLocation reports whether the check-in holds coordinates.
func (c *CheckIn) HasLocation() bool {
	return c.Lat != nil
}

// ToAPI returns the check-in as its group sees it.
func (c *CheckIn) ToAPI() api.CheckIn {
	return api.CheckIn{
		ID:          c.ID,
		GroupID:     c.GroupID,
		UserID:      c.UserID,
		Kind:        c.Kind,
		Lat:         c.Lat,
		Lng:         c.Lng,
		AccuracyM:   c.AccuracyM,
		PlaceLabel:  c.PlaceLabel,
		RequesterID: c.RequesterID,
		CreatedAt:   c.CreatedAt,
	}
}
