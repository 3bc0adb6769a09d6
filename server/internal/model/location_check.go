package model

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// TimeoutShareWindow is how long after ExpiresAt the target's phone can make its timeout share.
const TimeoutShareWindow = 2 * time.Minute

// LocationCheck is a row of location_checks. Its stored state can lag behind its deadlines, so
// read it through AsOf.
type LocationCheck struct {
	ID                uuid.UUID
	GroupID           uuid.UUID
	RequesterID       uuid.UUID
	TargetID          uuid.UUID
	State             api.LocationCheckState
	Outcome           api.LocationCheckOutcome
	CreatedAt         time.Time
	ExpiresAt         time.Time
	ResolvedAt        *time.Time
	ResolvedCheckInID *uuid.UUID
}

// AsOf returns the check with every deadline up to now applied, whether or not a job has stored that.
func (c LocationCheck) AsOf(now time.Time) LocationCheck {
	if c.IsPending() && !now.Before(c.ExpiresAt) {
		c.State = api.LocationCheckStateTimedOut
		c.Outcome = api.LocationCheckOutcomeWaiting
	}
	if closesAt := c.ExpiresAt.Add(TimeoutShareWindow); c.IsWaiting() && !now.Before(closesAt) {
		c = c.Resolve(nil, closesAt)
	}
	return c
}

// IsPending reports whether the target can still answer.
func (c LocationCheck) IsPending() bool {
	return c.State == api.LocationCheckStatePending
}

// IsWaiting reports whether the check has timed out and still accepts a timeout share.
func (c LocationCheck) IsWaiting() bool {
	return c.Outcome == api.LocationCheckOutcomeWaiting
}

// Resolve returns the check with the outcome that checkIn gives it; a pending check becomes
// answered. checkIn is nil for a timed-out check that produced no location.
func (c LocationCheck) Resolve(checkIn *CheckIn, resolvedAt time.Time) LocationCheck {
	if c.IsPending() {
		c.State = api.LocationCheckStateAnswered
	}
	c.ResolvedAt = &resolvedAt
	c.Outcome = api.LocationCheckOutcomeNoLocation
	if checkIn != nil {
		c.ResolvedCheckInID = &checkIn.ID
		if checkIn.HasLocation() {
			c.Outcome = api.LocationCheckOutcomeLocationShared
		}
	}
	return c
}

// Cancel returns the pending check as cancelled.
func (c LocationCheck) Cancel(cancelledAt time.Time) LocationCheck {
	c.State = api.LocationCheckStateCancelled
	c.ResolvedAt = &cancelledAt
	return c
}

// ToAPI returns the check as its group sees it.
func (c LocationCheck) ToAPI() api.LocationCheck {
	return api.LocationCheck{
		ID:                c.ID,
		GroupID:           c.GroupID,
		RequesterID:       c.RequesterID,
		TargetID:          c.TargetID,
		State:             c.State,
		Outcome:           c.Outcome,
		CreatedAt:         c.CreatedAt,
		ExpiresAt:         c.ExpiresAt,
		ResolvedAt:        c.ResolvedAt,
		ResolvedCheckInID: c.ResolvedCheckInID,
	}
}
