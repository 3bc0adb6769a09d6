package sos

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/internal/job"
	"porchlight/server/internal/model"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/query"
)

const (
	// ReminderInterval is the time from an alert to its first reminder, and between reminders.
	ReminderInterval = time.Minute
	// MaxReminders is how often the push is repeated to a receiver who has not seen the alert.
	MaxReminders = 5

	reminderJobName = "sos:reminders"
	// reminderScanInterval bounds the delay of a reminder whose trigger was lost.
	reminderScanInterval = 10 * time.Second
)

// ReminderJob returns the job that repeats the push to the receivers who have not seen an active
// alert, and sends each of them one email.
func (s *Service) ReminderJob() job.Job {
	return job.Job{Name: reminderJobName, Interval: reminderScanInterval, Run: s.sendDueReminders}
}

func (s *Service) scheduleReminder(alert model.SOSAlert) {
	if alert.NextReminderAt != nil {
		s.scheduler.Schedule(reminderJobName, *alert.NextReminderAt)
	}
}

// sendDueReminders gives each alert its own transaction, so that one failure delays no other.
func (s *Service) sendDueReminders(ctx context.Context) error {
	var dueAlerts []model.SOSAlert
	err := s.db.WithContext(ctx).Where("next_reminder_at <= ?", s.db.NowFunc()).
		Order("next_reminder_at").Find(&dueAlerts).Error
	if err != nil {
		return fmt.Errorf("list SOS alerts with a due reminder: %w", err)
	}
	var errs []error
	for _, alert := range dueAlerts {
		errs = append(errs, s.sendReminder(ctx, alert.ID, alert.UserID))
		if ctx.Err() != nil {
			break
		}
	}
	return errors.Join(errs...)
}

func (s *Service) sendReminder(ctx context.Context, sosID, senderID uuid.UUID) error {
	var alert model.SOSAlert
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		usersByID, err := query.LockUsers(tx, senderID)
		if err != nil {
			return err
		}
		// Since the alert was listed, it may have been reminded, cancelled or deleted.
		now := tx.NowFunc()
		result := tx.Where("id = ? AND next_reminder_at <= ?", sosID, now).Find(&alert)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := remindReceivers(tx, usersByID[senderID], alert); err != nil {
			return err
		}

		// Counting from now keeps a late job from sending the missed reminders in a burst.
		alert.ReminderCount, alert.NextReminderAt = alert.ReminderCount+1, nil
		if alert.ReminderCount < MaxReminders {
			alert.NextReminderAt = new(now.Add(ReminderInterval))
		}
		return updateAlert(tx, sosID, map[string]any{
			"reminder_count": alert.ReminderCount, "next_reminder_at": alert.NextReminderAt,
		})
	})
	if err != nil {
		return fmt.Errorf("send reminder for SOS alert %s: %w", sosID, err)
	}
	s.scheduleReminder(alert)
	return nil
}

func remindReceivers(tx *gorm.DB, sender model.User, alert model.SOSAlert) error {
	receiverIDs, err := listReceiverIDs(tx, alert, func(memberships *gorm.DB) *gorm.DB {
		return memberships.Where("user_id NOT IN (SELECT viewer_id FROM sos_receipts WHERE sos_id = ?)", alert.ID)
	})
	if err != nil {
		return err
	}
	now := tx.NowFunc()
	if err := outbox.EnqueuePush(tx, receiverIDs, newStartPush(sender, alert.ID, now)); err != nil {
		return err
	}

	// The key lock skips a receiver whose account is being deleted.
	var unmailedReceiverIDs []uuid.UUID
	err = tx.Raw(`
		INSERT INTO sos_mail_recipients (sos_id, user_id)
		SELECT ?, id FROM users WHERE id = ANY (?) FOR KEY SHARE
		ON CONFLICT DO NOTHING RETURNING user_id`,
		alert.ID, model.UUIDArray(receiverIDs)).Find(&unmailedReceiverIDs).Error
	if err != nil {
		return fmt.Errorf("record mail recipients: %w", err)
	}
	return outbox.EnqueueMail(tx, unmailedReceiverIDs, newUnseenAlertMail(sender, alert.ID), now.Add(messageLifetime))
}
