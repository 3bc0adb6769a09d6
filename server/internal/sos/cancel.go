package sos

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/query"
)

// Cancel ends the alert sosID of senderID, given the sender's PIN if one is set. Cancelling a
// cancelled alert succeeds without it. An unknown id is stored as cancelled, so that a start which
// is still in flight alerts nobody; that takes the PIN too.
func (s *Service) Cancel(ctx context.Context, sosID, senderID uuid.UUID, request api.SOSCancelRequest) error {
	_, err := findActiveAlert(s.db.WithContext(ctx), sosID, senderID)
	if errors.Is(err, errCancelled) {
		return nil
	}
	if err != nil && !errors.Is(err, errNotFound) {
		return err
	}

	return s.pins.RunVerified(ctx, senderID, request.PINDigest, func(tx *gorm.DB, sender model.User) error {
		alert, err := findAlert(tx, sosID)
		switch {
		case errors.Is(err, errNotFound):
			return createCancelledAlert(tx, sosID, senderID, request.CancelReason)
		case err != nil:
			return err
		case alert.UserID != senderID:
			return errNotFound
		case alert.State == api.SOSStateCancelled:
			return nil
		}
		alert.CancelReason = request.CancelReason
		return endAlert(tx, sender, alert)
	})
}

func createCancelledAlert(tx *gorm.DB, sosID, senderID uuid.UUID, reason *api.SOSCancelReason) error {
	now := tx.NowFunc()
	err := tx.Create(&model.SOSAlert{
		ID: sosID, UserID: senderID, State: api.SOSStateCancelled,
		StartedAt: now, AlertedAt: now, CancelledAt: &now, CancelReason: reason,
	}).Error
	if err != nil {
		return fmt.Errorf("insert cancelled SOS alert %s: %w", sosID, err)
	}
	return nil
}

func endAlert(tx *gorm.DB, sender model.User, alert model.SOSAlert) error {
	// This waits for a batch of points that holds the row, and no later batch accepts the alert.
	err := updateAlert(tx, alert.ID, map[string]any{
		"state": api.SOSStateCancelled, "cancelled_at": tx.NowFunc(),
		"cancel_reason": alert.CancelReason, "next_reminder_at": nil,
	})
	if err != nil {
		return err
	}
	if err := storeFinalPin(tx, alert); err != nil {
		return err
	}
	if err := deleteShareWithoutPoints(tx, alert); err != nil {
		return err
	}
	if err := notifyReceiversOfEnd(tx, sender, alert); err != nil {
		return err
	}
	// A start push that is retried later would replace the end push on a lock screen.
	if err := outbox.DiscardUrgent(tx, alert.ID); err != nil {
		return err
	}
	return publishAlertEvent(tx, event.NameSOSCancel, alert)
}

// storeFinalPin keeps the newest point as the sender's pin, which until now was read from the alert.
func storeFinalPin(tx *gorm.DB, alert model.SOSAlert) error {
	pointsBySOSID, err := query.FindNewestSOSPoints(tx, alert.ID)
	point, hasPoint := pointsBySOSID[alert.ID]
	if err != nil || !hasPoint {
		return err
	}
	groupIDs := slices.DeleteFunc(slices.Clone(alert.GroupIDs), func(groupID uuid.UUID) bool { return !alert.IsPointVisible(*point, groupID) })
	return query.MovePin(tx, alert.UserID, groupIDs, query.Pin{
		Lat: point.Lat, Lng: point.Lng, AccuracyM: point.AccuracyM, At: point.At, Source: api.LocationSourceSOS,
	})
}

// deleteShareWithoutPoints keeps an alert that never had a location out of the sender's shares.
func deleteShareWithoutPoints(tx *gorm.DB, alert model.SOSAlert) error {
	err := tx.Exec(`
		DELETE FROM location_shares WHERE user_id = ? AND id = ? AND cause = 'sos'
			AND NOT EXISTS (SELECT FROM sos_points WHERE sos_id = location_shares.id)`,
		alert.UserID, alert.ID).Error
	if err != nil {
		return fmt.Errorf("delete empty location share of SOS alert %s: %w", alert.ID, err)
	}
	return nil
}

// notifyReceiversOfEnd pushes to every receiver, and emails those who were alerted by email.
func notifyReceiversOfEnd(tx *gorm.DB, sender model.User, alert model.SOSAlert) error {
	receiverIDs, err := listReceiverIDs(tx, alert)
	if err != nil {
		return err
	}
	now := tx.NowFunc()
	if err := outbox.EnqueuePush(tx, receiverIDs, newEndPush(sender, alert, now)); err != nil {
		return err
	}

	mailedReceiverIDs, err := listReceiverIDs(tx, alert, func(memberships *gorm.DB) *gorm.DB {
		return memberships.Where("user_id IN (SELECT user_id FROM sos_mail_recipients WHERE sos_id = ?)", alert.ID)
	})
	if err != nil {
		return err
	}
	return outbox.EnqueueMail(tx, mailedReceiverIDs, newEndMail(sender, alert), now.Add(messageLifetime))
}
