package sos

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

// resumeSequenceGap separates the sequence numbers of two holds, so that two phones never collide
// and the latest hold decides the pin.
const resumeSequenceGap = 1_000_000

// Resume continues the active alert sosID from another hold. Once per holdID, it clears the
// receipts, restarts the reminders and alerts all current groups of senderID again.
func (s *Service) Resume(ctx context.Context, sosID, senderID, holdID uuid.UUID) (api.SOSResumeResult, error) {
	var alert model.SOSAlert
	var resume model.SOSResume
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		sender, err := query.LockCaller(tx, senderID)
		if err != nil {
			return err
		}
		if alert, err = findActiveAlert(tx, sosID, senderID); err != nil {
			return err
		}

		err = tx.Take(&resume, "sos_id = ? AND hold_id = ?", sosID, holdID).Error
		if err == nil {
			return nil
		}
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return fmt.Errorf("read resume %s of SOS alert %s: %w", holdID, sosID, err)
		}
		if resume, err = createResume(tx, sosID, holdID); err != nil {
			return err
		}
		if alert, err = restartAlert(tx, alert, resume.FirstSequenceNumber); err != nil {
			return err
		}
		if err := alertReceivers(tx, sender, alert); err != nil {
			return err
		}
		// This is last because an account deletion also locks the receiver first, and then their receipt.
		if err := tx.Delete(&model.SOSReceipt{}, "sos_id = ?", sosID).Error; err != nil {
			return fmt.Errorf("delete receipts of SOS alert %s: %w", sosID, err)
		}
		return nil
	})
	if err != nil {
		return api.SOSResumeResult{}, err
	}
	s.scheduleReminder(alert)
	return api.SOSResumeResult{NextSequenceNumber: resume.FirstSequenceNumber}, nil
}

// restartAlert returns alert as if it had just been sent, to the groups that its sender is in now.
// A group that it adds sees the points from firstSequenceNumber on, and none of the earlier trail.
func restartAlert(tx *gorm.DB, alert model.SOSAlert, firstSequenceNumber int64) (model.SOSAlert, error) {
	groupIDs, err := query.ListActiveGroupIDs(tx, alert.UserID)
	if err != nil {
		return model.SOSAlert{}, err
	}
	var addedGroupIDs model.UUIDArray
	for _, groupID := range groupIDs {
		if !slices.Contains(alert.GroupIDs, groupID) {
			addedGroupIDs = append(addedGroupIDs, groupID)
			alert.TrailStarts[groupID] = firstSequenceNumber
		}
	}
	if err := recordAddedGroups(tx, alert, addedGroupIDs); err != nil {
		return model.SOSAlert{}, err
	}

	alert.GroupIDs, alert.AlertedAt = groupIDs, tx.NowFunc()
	alert.ReminderCount, alert.NextReminderAt = 0, new(alert.AlertedAt.Add(ReminderInterval))
	return alert, updateAlert(tx, alert.ID, map[string]any{
		"group_ids": alert.GroupIDs, "trail_starts": alert.TrailStarts, "alerted_at": alert.AlertedAt,
		"reminder_count": alert.ReminderCount, "next_reminder_at": alert.NextReminderAt,
	})
}

// recordAddedGroups adds addedGroupIDs to the sender's record of the share.
func recordAddedGroups(tx *gorm.DB, alert model.SOSAlert, addedGroupIDs model.UUIDArray) error {
	err := tx.Exec(`
		UPDATE location_shares
		SET group_names = group_names || ARRAY(SELECT name FROM groups WHERE id = ANY (?) ORDER BY name)
		WHERE user_id = ? AND id = ?`, addedGroupIDs, alert.UserID, alert.ID).Error
	if err != nil {
		return fmt.Errorf("add groups to the location share of SOS alert %s: %w", alert.ID, err)
	}
	return nil
}

func createResume(tx *gorm.DB, sosID, holdID uuid.UUID) (model.SOSResume, error) {
	var highestSequenceNumber int64
	err := tx.Raw(`
		SELECT greatest(0,
			(SELECT max(sequence_number) FROM sos_points WHERE sos_id = ?),
			(SELECT max(first_sequence_number) FROM sos_resumes WHERE sos_id = ?))`,
		sosID, sosID).Find(&highestSequenceNumber).Error
	if err != nil {
		return model.SOSResume{}, fmt.Errorf("read the highest sequence number of SOS alert %s: %w", sosID, err)
	}
	resume := model.SOSResume{SOSID: sosID, HoldID: holdID, FirstSequenceNumber: highestSequenceNumber + resumeSequenceGap}
	if err := tx.Create(&resume).Error; err != nil {
		return model.SOSResume{}, fmt.Errorf("insert resume %s of SOS alert %s: %w", holdID, sosID, err)
	}
	return resume, nil
}
