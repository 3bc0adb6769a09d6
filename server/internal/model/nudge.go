package model

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// Nudge is a row of nudges.
type Nudge struct {
	ID        uuid.UUID
	GroupID   uuid.UUID
	FromID    uuid.UUID
	ToID      uuid.UUID
	CreatedAt time.Time
}

// ToAPI returns the nudge as its group sees it.
func (n *Nudge) ToAPI() api.Nudge {
	return api.Nudge{ID: n.ID, GroupID: n.GroupID, FromID: n.FromID, ToID: n.ToID, CreatedAt: n.CreatedAt}
}
