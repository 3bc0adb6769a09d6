package query

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/model"
)

// Pin is a position on a group's map.
type Pin struct {
	Lat       float64
	Lng       float64
	AccuracyM *float64
	At        time.Time
	Source    api.LocationSource
}

// MovePin stores pin for userID in those of groupIDs that the user is in and that hold no newer
// pin. It returns the pins that moved, and publishes nothing.
func MovePin(tx *gorm.DB, userID uuid.UUID, groupIDs []uuid.UUID, pin Pin) ([]api.LastLocation, error) {
	var memberships []model.Membership
	err := ActiveMemberships(tx).Model(&memberships).Clauses(clause.Returning{}).
		Where("user_id = ? AND group_id IN ?", userID, groupIDs).
		Where("last_location_at IS NULL OR last_location_at <= ?", pin.At).
		Updates(map[string]any{
			"last_location_lat":        pin.Lat,
			"last_location_lng":        pin.Lng,
			"last_location_accuracy_m": pin.AccuracyM,
			"last_location_at":         pin.At,
			"last_location_source":     pin.Source,
		}).Error
	if err != nil {
		return nil, fmt.Errorf("move pin of user %s in %d groups: %w", userID, len(groupIDs), err)
	}

	movedPins := make([]api.LastLocation, len(memberships))
	for index, membership := range memberships {
		movedPins[index] = *membership.LastLocation()
	}
	return movedPins, nil
}

// LocationShare describes one share of a user's location. For an SOS, ID is the alert's id.
type LocationShare struct {
	UserID      uuid.UUID
	ID          uuid.UUID
	Cause       api.LocationShareCause
	GroupIDs    []uuid.UUID
	RequesterID *uuid.UUID
	PlaceLabel  *string
	At          time.Time
}

// RecordLocationShare adds share to its owner's record, with the current names of its groups.
// Repeating an ID changes nothing.
func RecordLocationShare(tx *gorm.DB, share LocationShare) error {
	err := tx.Exec(`
		INSERT INTO location_shares (user_id, id, cause, group_names, requester_id, place_label, created_at)
		VALUES (?, ?, ?, ARRAY(SELECT name FROM groups WHERE id IN ? ORDER BY name), ?, ?, ?)
		ON CONFLICT DO NOTHING`,
		share.UserID, share.ID, share.Cause, share.GroupIDs, share.RequesterID, share.PlaceLabel, share.At).Error
	if err != nil {
		return fmt.Errorf("record location share %s of user %s: %w", share.ID, share.UserID, err)
	}
	return nil
}
