package query

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
)

// SOSContactLostTimeout is the time without a point after which an active alert no longer blocks
// leaving a group or deleting the account.
const SOSContactLostTimeout = 72 * time.Hour

// ActiveSOS is an active alert with its newest point, which is the sender's live pin in GroupIDs.
type ActiveSOS struct {
	model.SOSAlert
	// NewestPoint is nil until the alert has a point.
	NewestPoint *model.SOSPoint
}

// ListActiveSOS returns the active alerts that were sent to any of groupIDs.
func ListActiveSOS(tx *gorm.DB, groupIDs []uuid.UUID) ([]ActiveSOS, error) {
	return findActiveSOS(tx, "group_ids && ?", model.UUIDArray(groupIDs))
}

// RequireNoActiveSOS returns sos_active if userID is the sender of an active alert. The caller
// holds the user's lock, so no alert can start before tx ends.
func RequireNoActiveSOS(tx *gorm.DB, userID uuid.UUID) error {
	alerts, err := findActiveSOS(tx, "user_id = ?", userID)
	if err != nil || len(alerts) == 0 {
		return err
	}
	return newSOSActiveError(alerts[0].ID)
}

// RequireNoActiveSOSUnlessContactLost is RequireNoActiveSOS, except that it ignores an alert with
// no start, resume or point in the SOSContactLostTimeout before now.
func RequireNoActiveSOSUnlessContactLost(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	alerts, err := findActiveSOS(tx, "user_id = ?", userID)
	if err != nil || len(alerts) == 0 {
		return err
	}
	alert, cutoff := alerts[0], now.Add(-SOSContactLostTimeout)
	if alert.AlertedAt.After(cutoff) || (alert.NewestPoint != nil && alert.NewestPoint.At.After(cutoff)) {
		return newSOSActiveError(alert.ID)
	}
	return nil
}

// FindNewestSOSPoints returns the point with the highest sequence number of each of sosIDs that
// has one, by alert id.
func FindNewestSOSPoints(tx *gorm.DB, sosIDs ...uuid.UUID) (map[uuid.UUID]*model.SOSPoint, error) {
	var points []*model.SOSPoint
	err := tx.Raw(`
		SELECT sos_id, sequence_number, lat, lng, accuracy_m, battery_percent, at
		FROM unnest(?::uuid[]) AS alert (id),
		LATERAL (SELECT * FROM sos_points WHERE sos_id = alert.id ORDER BY sequence_number DESC LIMIT 1) AS newest`,
		model.UUIDArray(sosIDs)).Find(&points).Error
	if err != nil {
		return nil, fmt.Errorf("read the newest points of %d SOS alerts: %w", len(sosIDs), err)
	}
	pointsBySOSID := make(map[uuid.UUID]*model.SOSPoint, len(points))
	for _, point := range points {
		pointsBySOSID[point.SOSID] = point
	}
	return pointsBySOSID, nil
}

func findActiveSOS(tx *gorm.DB, condition string, args ...any) ([]ActiveSOS, error) {
	var alerts []model.SOSAlert
	if err := tx.Where("state = 'active'").Where(condition, args...).Find(&alerts).Error; err != nil {
		return nil, fmt.Errorf("read active SOS alerts: %w", err)
	}
	if len(alerts) == 0 {
		return nil, nil
	}
	pointsBySOSID, err := FindNewestSOSPoints(tx, model.CollectSOSIDs(alerts)...)
	if err != nil {
		return nil, err
	}
	activeAlerts := make([]ActiveSOS, len(alerts))
	for index, alert := range alerts {
		activeAlerts[index] = ActiveSOS{SOSAlert: alert, NewestPoint: pointsBySOSID[alert.ID]}
	}
	return activeAlerts, nil
}

func newSOSActiveError(sosID uuid.UUID) error {
	refusal := apierror.New(api.ErrorCodeSOSActive, "the caller has an active SOS alert")
	refusal.Body.ActiveSOSID = &sosID
	return refusal
}
