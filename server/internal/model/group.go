package model

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// Group is a row of groups.
type Group struct {
	ID                  uuid.UUID
	Name                string
	InviteCode          string
	InviteCodeExpiresAt time.Time
	CreatedAt           time.Time
}

// MembershipStatus tells a current member from a former one.
type MembershipStatus string

// MembershipActive is the status of a current member. A former member's is "left".
const MembershipActive MembershipStatus = "active"

// Membership is a row of memberships. It holds the member's latest check-in and pin in the group.
type Membership struct {
	GroupID               uuid.UUID `gorm:"primaryKey"`
	UserID                uuid.UUID `gorm:"primaryKey"`
	Status                MembershipStatus
	JoinedAt              time.Time
	LeftAt                *time.Time
	IsTimeoutShareEnabled bool
	LastCheckInAt         *time.Time
	LastCheckInPlaceLabel *string
	LastCheckTimedOutAt   *time.Time
	LastLocationLat       *float64
	LastLocationLng       *float64
	LastLocationAccuracyM *float64
	LastLocationAt        *time.Time
	LastLocationSource    *api.LocationSource
}

// LastLocation returns the stored pin, or nil if the member has none.
func (m *Membership) LastLocation() *api.LastLocation {
	if m.LastLocationAt == nil {
		return nil
	}
	return &api.LastLocation{
		GroupID:   m.GroupID,
		UserID:    m.UserID,
		Lat:       *m.LastLocationLat,
		Lng:       *m.LastLocationLng,
		AccuracyM: m.LastLocationAccuracyM,
		At:        *m.LastLocationAt,
		Source:    *m.LastLocationSource,
	}
}
