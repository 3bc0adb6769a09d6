package sos

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/capturetime"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/query"
)

// Start alerts all groups of senderID. If request.ID is already stored, by a repeat or by a cancel
// that overtook the start, it returns that alert and notifies nobody.
func (s *Service) Start(ctx context.Context, senderID uuid.UUID, request api.SOSRequest) (api.SOSAlert, error) {
	var alert model.SOSAlert
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		sender, err := query.LockCaller(tx, senderID)
		if err != nil {
			return err
		}
		alert, err = findAlert(tx, request.ID)
		if errors.Is(err, errNotFound) {
			alert, err = createAlert(tx, sender, request)
		}
		return err
	})
	if err != nil {
		return api.SOSAlert{}, err
	}
	if alert.UserID != senderID {
		return api.SOSAlert{}, apierror.New(api.ErrorCodeIDConflict, "id belongs to another user's SOS alert")
	}
	s.scheduleReminder(alert)
	return s.Get(ctx, alert.ID, senderID)
}

func createAlert(tx *gorm.DB, sender model.User, request api.SOSRequest) (model.SOSAlert, error) {
	if err := query.RequireNoActiveSOS(tx, sender.ID); err != nil {
		return model.SOSAlert{}, err
	}
	groupIDs, err := query.ListActiveGroupIDs(tx, sender.ID)
	if err != nil {
		return model.SOSAlert{}, err
	}

	now := tx.NowFunc()
	alert := model.SOSAlert{
		ID:             request.ID,
		UserID:         sender.ID,
		GroupIDs:       groupIDs,
		State:          api.SOSStateActive,
		StartedAt:      capturetime.Resolve(now, request.CapturedAt, request.SentAt, request.LastServerTime),
		AlertedAt:      now,
		NextReminderAt: new(now.Add(ReminderInterval)),
	}
	if err := tx.Create(&alert).Error; err != nil {
		return model.SOSAlert{}, fmt.Errorf("insert SOS alert %s: %w", alert.ID, err)
	}
	err = query.RecordLocationShare(tx, query.LocationShare{
		UserID: sender.ID, ID: alert.ID, Cause: api.LocationShareCauseSOS, GroupIDs: groupIDs, At: alert.StartedAt,
	})
	if err != nil {
		return model.SOSAlert{}, err
	}
	return alert, alertReceivers(tx, sender, alert)
}

func alertReceivers(tx *gorm.DB, sender model.User, alert model.SOSAlert) error {
	receiverIDs, err := listReceiverIDs(tx, alert)
	if err != nil {
		return err
	}
	if err := outbox.EnqueuePush(tx, receiverIDs, newStartPush(sender, alert.ID, tx.NowFunc())); err != nil {
		return err
	}
	if err := discardEarlierEndNotices(tx, sender.ID, receiverIDs); err != nil {
		return err
	}
	return publishAlertEvent(tx, event.NameSOSStart, alert)
}

// discardEarlierEndNotices keeps a retried notice that senderID is safe from following a new alert.
func discardEarlierEndNotices(tx *gorm.DB, senderID uuid.UUID, receiverIDs []uuid.UUID) error {
	var endedSOSIDs []uuid.UUID
	err := tx.Model(&model.SOSAlert{}).Where("user_id = ? AND cancelled_at > ?", senderID, tx.NowFunc().Add(-messageLifetime)).
		Pluck("id", &endedSOSIDs).Error
	if err != nil {
		return fmt.Errorf("list recently ended SOS alerts of user %s: %w", senderID, err)
	}
	return outbox.DiscardNonUrgent(tx, receiverIDs, endedSOSIDs...)
}
