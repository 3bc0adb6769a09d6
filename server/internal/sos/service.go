// Package sos holds the rules of an SOS alert: its start, points, receipts, reminders and end.
//
// Every write but AddPoints holds the sender's user lock, which serializes the changes to an alert.
package sos

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/event"
	"porchlight/server/internal/job"
	"porchlight/server/internal/model"
	"porchlight/server/internal/pin"
	"porchlight/server/internal/query"
)

var (
	errNotFound  = apierror.NewNotFound("SOS alert")
	errCancelled = apierror.New(api.ErrorCodeSOSCancelled, "the SOS alert is cancelled")
)

// Service holds the SOS rules.
type Service struct {
	db           *gorm.DB
	pins         *pin.Service
	scheduler    job.Scheduler
	pointBatcher *batcher[pointUpload, bool]
}

// NewService returns a Service. Its ReminderJob must run on scheduler.
func NewService(db *gorm.DB, pins *pin.Service, scheduler job.Scheduler) *Service {
	service := &Service{db: db, pins: pins, scheduler: scheduler}
	service.pointBatcher = newBatcher(service.storeUploads)
	return service
}

// findAlert returns the alert sosID, whoever sent it, or errNotFound.
func findAlert(tx *gorm.DB, sosID uuid.UUID) (model.SOSAlert, error) {
	var alert model.SOSAlert
	err := tx.Take(&alert, "id = ?", sosID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.SOSAlert{}, errNotFound
	}
	if err != nil {
		return model.SOSAlert{}, fmt.Errorf("read SOS alert %s: %w", sosID, err)
	}
	return alert, nil
}

// findActiveAlert returns the alert sosID if senderID sent it and has not cancelled it.
func findActiveAlert(tx *gorm.DB, sosID, senderID uuid.UUID) (model.SOSAlert, error) {
	alert, err := findAlert(tx, sosID)
	switch {
	case err != nil:
		return model.SOSAlert{}, err
	case alert.UserID != senderID:
		return model.SOSAlert{}, errNotFound
	case alert.State == api.SOSStateCancelled:
		return model.SOSAlert{}, errCancelled
	}
	return alert, nil
}

func updateAlert(tx *gorm.DB, sosID uuid.UUID, columns map[string]any) error {
	if err := tx.Model(&model.SOSAlert{}).Where("id = ?", sosID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update SOS alert %s: %w", sosID, err)
	}
	return nil
}

// listReceiverIDs returns each current member of the alert's groups once, without the sender.
// Scopes narrow the query, which is over memberships.
func listReceiverIDs(tx *gorm.DB, alert model.SOSAlert, scopes ...func(*gorm.DB) *gorm.DB) ([]uuid.UUID, error) {
	var receiverIDs []uuid.UUID
	err := query.ActiveMemberships(tx).Scopes(scopes...).
		Where("group_id = ANY (?) AND user_id <> ?", alert.GroupIDs, alert.UserID).
		Distinct().Pluck("user_id", &receiverIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list receivers of SOS alert %s: %w", alert.ID, err)
	}
	return receiverIDs, nil
}

// publishAlertEvent tells the sender's phones and the alert's groups to refetch the alert.
func publishAlertEvent(tx *gorm.DB, name event.Name, alert model.SOSAlert) error {
	return event.PublishToUserAndGroups(tx, name, api.SOSEvent{SOSID: alert.ID}, alert.UserID, alert.GroupIDs)
}
