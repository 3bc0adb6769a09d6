package query

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
)

// LockUnresolvedChecks locks and returns the stored rows of the pending and waiting location
// checks that match condition, oldest first. Call it before updating any membership.
func LockUnresolvedChecks(tx *gorm.DB, condition string, args ...any) ([]model.LocationCheck, error) {
	var checks []model.LocationCheck
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("resolved_at IS NULL").Where(condition, args...).Order("created_at, id").Find(&checks).Error
	if err != nil {
		return nil, fmt.Errorf("lock unresolved location checks: %w", err)
	}
	return checks, nil
}

// SaveChecks stores the new state of locked location checks and publishes each to its group. A
// timed-out check also marks its target as not having answered in that group.
func SaveChecks(tx *gorm.DB, checks ...model.LocationCheck) error {
	if len(checks) == 0 {
		return nil
	}
	// An upsert of existing rows is GORM's way to give each row its own values in one statement.
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"state", "outcome", "resolved_at", "resolved_check_in_id"}),
	}).Create(&checks).Error
	if err != nil {
		return fmt.Errorf("update %d location checks: %w", len(checks), err)
	}

	var timedOutCheckIDs []uuid.UUID
	for _, check := range checks {
		if check.State == api.LocationCheckStateTimedOut {
			timedOutCheckIDs = append(timedOutCheckIDs, check.ID)
		}
		if err := event.PublishToGroups(tx, event.NameLocationCheck, check.ToAPI(), check.GroupID); err != nil {
			return err
		}
	}
	return markTargetsTimedOut(tx, timedOutCheckIDs)
}

func markTargetsTimedOut(tx *gorm.DB, checkIDs []uuid.UUID) error {
	if len(checkIDs) == 0 {
		return nil
	}
	err := tx.Exec(`
		UPDATE memberships SET last_check_timed_out_at = GREATEST(last_check_timed_out_at, checks.expires_at)
		FROM (
			SELECT group_id, target_id, max(expires_at) AS expires_at
			FROM location_checks WHERE id IN ? GROUP BY group_id, target_id
		) checks
		WHERE memberships.group_id = checks.group_id AND memberships.user_id = checks.target_id`, checkIDs).Error
	if err != nil {
		return fmt.Errorf("mark the targets of %d timed-out location checks: %w", len(checkIDs), err)
	}
	return nil
}
