package query

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/event"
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
// pin. It publishes each pin that moved to its group.
func MovePin(tx *gorm.DB, userID uuid.UUID, groupIDs []uuid.UUID, pin Pin) error {
	var memberships []model.Membership
	err := ActiveMemberships(tx).Model(&memberships).Clauses(clause.Returning{}).
		Where("user_id = ? AND group_id = ANY (?)", userID, model.UUIDArray(groupIDs)).
		Where("last_location_at IS NULL OR last_location_at <= ?", pin.At).
		Updates(map[string]any{
			"last_location_lat":        pin.Lat,
			"last_location_lng":        pin.Lng,
			"last_location_accuracy_m": pin.AccuracyM,
			"last_location_at":         pin.At,
			"last_location_source":     pin.Source,
		}).Error
	if err != nil {
		return fmt.Errorf("move pin of user %s in %d groups: %w", userID, len(groupIDs), err)
	}

	for _, membership := range memberships {
		if err := event.PublishToGroups(tx, event.NameLastLocation, membership.LastLocation(), membership.GroupID); err != nil {
			return err
		}
	}
	return nil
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
		VALUES (?, ?, ?, ARRAY(SELECT name FROM groups WHERE id = ANY (?) ORDER BY name), ?, ?, ?)
		ON CONFLICT DO NOTHING`,
		share.UserID, share.ID, share.Cause, model.UUIDArray(share.GroupIDs), share.RequesterID, share.PlaceLabel, share.At).Error
	if err != nil {
		return fmt.Errorf("record location share %s of user %s: %w", share.ID, share.UserID, err)
	}
	return nil
}
