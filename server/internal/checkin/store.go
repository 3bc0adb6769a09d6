package checkin

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

// insertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// storeCheckIns stores and publishes the check-ins of one submission, which is not empty, and
// updates its owner's last check-in, pins and record of shares.
func storeCheckIns(tx *gorm.DB, checkIns []model.CheckIn) error {
	if err := tx.CreateInBatches(&checkIns, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d check-ins: %w", len(checkIns), err)
	}
	if err := updateLastCheckIn(tx, checkIns[0]); err != nil {
		return err
	}
	for _, checkIn := range checkIns {
		if err := event.PublishToGroups(tx, event.NameCheckIn, checkIn.ToAPI(), checkIn.GroupID); err != nil {
			return err
		}
	}

	locatedCheckIns := slices.DeleteFunc(slices.Clone(checkIns), func(checkIn model.CheckIn) bool { return !checkIn.HasLocation() })
	if len(locatedCheckIns) == 0 {
		return nil
	}
	return shareLocation(tx, locatedCheckIns)
}

// updateLastCheckIn copies the stored check-ins of checkIn's request to the memberships that hold
// no newer one. A timeout share is skipped, because the member did not make it.
func updateLastCheckIn(tx *gorm.DB, checkIn model.CheckIn) error {
	if checkIn.Kind == api.CheckInKindTimeoutShare {
		return nil
	}
	err := tx.Exec(`
		UPDATE memberships SET last_check_in_at = check_ins.created_at, last_check_in_place_label = check_ins.place_label
		FROM check_ins
		WHERE check_ins.user_id = ? AND check_ins.request_id = ?
			AND memberships.user_id = check_ins.user_id AND memberships.group_id = check_ins.group_id
			AND (last_check_in_at IS NULL OR last_check_in_at <= check_ins.created_at)`,
		checkIn.UserID, checkIn.RequestID).Error
	if err != nil {
		return fmt.Errorf("update last check-in of user %s: %w", checkIn.UserID, err)
	}
	return nil
}

// shareLocation records the share that checkIns make, and moves the pin in their groups. All of
// them hold the same coordinates.
func shareLocation(tx *gorm.DB, checkIns []model.CheckIn) error {
	first := checkIns[0]
	// The id is new because a client chooses the request's id, and could repeat that of an SOS.
	share := query.LocationShare{
		UserID:     first.UserID,
		ID:         uuid.New(),
		Cause:      api.LocationShareCauseCheckIn,
		PlaceLabel: first.PlaceLabel,
		At:         first.CreatedAt,
	}
	groupIDsBySource := make(map[api.LocationSource][]uuid.UUID)
	for _, checkIn := range checkIns {
		source := api.LocationSourceCheckIn
		if checkIn.Kind != api.CheckInKindManual {
			source = api.LocationSourceLocationCheck
			share.Cause = api.LocationShareCause(checkIn.Kind)
			share.RequesterID = checkIn.RequesterID
		}
		groupIDsBySource[source] = append(groupIDsBySource[source], checkIn.GroupID)
		share.GroupIDs = append(share.GroupIDs, checkIn.GroupID)
	}
	if err := query.RecordLocationShare(tx, share); err != nil {
		return err
	}

	for source, groupIDs := range groupIDsBySource {
		pin := query.Pin{Lat: *first.Lat, Lng: *first.Lng, AccuracyM: first.AccuracyM, At: first.CreatedAt, Source: source}
		if err := query.MovePin(tx, first.UserID, groupIDs, pin); err != nil {
			return err
		}
	}
	return nil
}
