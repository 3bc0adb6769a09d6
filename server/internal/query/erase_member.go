package query

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
)

var eraseMemberStatements = []string{
	`UPDATE location_checks SET is_archived = true
	 WHERE group_id = @groupID AND (requester_id = @userID OR target_id = @userID) AND NOT is_archived`,
	`UPDATE nudges SET is_archived = true
	 WHERE group_id = @groupID AND (from_id = @userID OR to_id = @userID) AND NOT is_archived`,
	`DELETE FROM check_ins WHERE group_id = @groupID AND user_id = @userID`,
	`UPDATE sos_alerts SET group_ids = array_remove(group_ids, @groupID)
	 WHERE user_id = @userID AND @groupID = ANY (group_ids)`,
	`UPDATE memberships SET
		status = 'left', left_at = @now,
		last_check_in_at = NULL, last_check_in_place_label = NULL, last_check_timed_out_at = NULL,
		last_location_lat = NULL, last_location_lng = NULL, last_location_accuracy_m = NULL,
		last_location_at = NULL, last_location_source = NULL
	 WHERE group_id = @groupID AND user_id = @userID`,
	`DELETE FROM groups WHERE id = @groupID
	 AND NOT EXISTS (SELECT FROM memberships WHERE group_id = @groupID AND status = 'active')`,
}

// EraseMember takes userID out of groupID: it erases the member's check-ins and pin there, closes
// the location checks by or on them, removes the group from their SOS alerts and unsubscribes
// their sockets. It deletes the group with its last member. The caller holds the user's lock.
func EraseMember(tx *gorm.DB, groupID, userID uuid.UUID, now time.Time) error {
	if _, err := LockGroup(tx, groupID); err != nil {
		return err
	}
	if err := closeMemberChecks(tx, groupID, userID, now); err != nil {
		return err
	}
	for index, statement := range eraseMemberStatements {
		err := tx.Exec(statement, sql.Named("groupID", groupID), sql.Named("userID", userID), sql.Named("now", now)).Error
		if err != nil {
			return fmt.Errorf("erase user %s from group %s, statement %d: %w", userID, groupID, index, err)
		}
	}

	// The order matters: the user's other phones learn of the leave from this last group event.
	if err := event.PublishToGroups(tx, event.NameGroup, api.GroupEvent{GroupID: groupID}, groupID); err != nil {
		return err
	}
	return event.PublishLeave(tx, userID, groupID)
}

func closeMemberChecks(tx *gorm.DB, groupID, userID uuid.UUID, now time.Time) error {
	storedChecks, err := LockUnresolvedChecks(tx, "group_id = ? AND (requester_id = ? OR target_id = ?)", groupID, userID, userID)
	if err != nil {
		return err
	}
	closedChecks := make([]model.LocationCheck, len(storedChecks))
	for index, storedCheck := range storedChecks {
		check := storedCheck.AsOf(now)
		switch {
		case check.IsPending():
			check = check.Cancel(now)
		case check.IsWaiting():
			check = check.Resolve(nil, now)
		}
		closedChecks[index] = check
	}
	return SaveChecks(tx, closedChecks...)
}
