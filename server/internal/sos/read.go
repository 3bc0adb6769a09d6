package sos

import (
	"context"
	"database/sql"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

// MaxTrailPoints is the most points that a read of an alert returns.
const MaxTrailPoints = 1000

// Get returns sosID with its trail, as viewerID may see it, or not_found.
func (s *Service) Get(ctx context.Context, sosID, viewerID uuid.UUID) (api.SOSAlert, error) {
	return query.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (api.SOSAlert, error) {
		alert, err := findVisibleAlert(tx, sosID, viewerID)
		if err != nil {
			return api.SOSAlert{}, err
		}
		responses, err := buildResponses(tx, []model.SOSAlert{alert}, viewerID)
		if err != nil {
			return api.SOSAlert{}, err
		}
		response := responses[0]
		response.Points, err = readTrail(tx, sosID, getTrailStart(alert, viewerID))
		return response, err
	})
}

// ListActive returns the active alerts that viewerID sent or received, oldest first, each with its
// newest point only.
func (s *Service) ListActive(ctx context.Context, viewerID uuid.UUID) (api.SOSAlertList, error) {
	return query.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (api.SOSAlertList, error) {
		alerts, err := findVisibleAlerts(tx, viewerID, "state = 'active'")
		if err != nil || len(alerts) == 0 {
			return api.SOSAlertList{Alerts: []api.SOSAlert{}}, err
		}
		responses, err := buildResponses(tx, alerts, viewerID)
		if err != nil {
			return api.SOSAlertList{}, err
		}
		pointsBySOSID, err := query.FindNewestSOSPoints(tx, model.CollectSOSIDs(alerts)...)
		if err != nil {
			return api.SOSAlertList{}, err
		}
		for index, alert := range alerts {
			if point, hasPoint := pointsBySOSID[alert.ID]; hasPoint && point.SequenceNumber >= getTrailStart(alert, viewerID) {
				responses[index].Points = []api.SOSPoint{point.ToAPI()}
			}
		}
		return api.SOSAlertList{Alerts: responses}, nil
	})
}

func findVisibleAlert(tx *gorm.DB, sosID, viewerID uuid.UUID) (model.SOSAlert, error) {
	alerts, err := findVisibleAlerts(tx, viewerID, "id = ?", sosID)
	if err != nil {
		return model.SOSAlert{}, err
	}
	if len(alerts) == 0 {
		return model.SOSAlert{}, errNotFound
	}
	return alerts[0], nil
}

// findVisibleAlerts returns the alerts that match condition and that viewerID sent or receives.
// Their GroupIDs are narrowed to the viewer's groups.
func findVisibleAlerts(tx *gorm.DB, viewerID uuid.UUID, condition string, args ...any) ([]model.SOSAlert, error) {
	viewerGroupIDs, err := query.ListActiveGroupIDs(tx, viewerID)
	if err != nil {
		return nil, err
	}
	var alerts []model.SOSAlert
	err = tx.Where(condition, args...).Where("user_id = ? OR group_ids && ?", viewerID, model.UUIDArray(viewerGroupIDs)).
		Order("started_at, id").Find(&alerts).Error
	if err != nil {
		return nil, fmt.Errorf("read SOS alerts visible to user %s: %w", viewerID, err)
	}
	for index, alert := range alerts {
		alerts[index].GroupIDs = slices.DeleteFunc(alert.GroupIDs,
			func(groupID uuid.UUID) bool { return !slices.Contains(viewerGroupIDs, groupID) })
	}
	return alerts, nil
}

// getTrailStart returns the lowest sequence number that viewerID may see of alert, which
// findVisibleAlerts found for them.
func getTrailStart(alert model.SOSAlert, viewerID uuid.UUID) int64 {
	if alert.UserID == viewerID {
		return 0
	}
	trailStart := int64(math.MaxInt64)
	for _, groupID := range alert.GroupIDs {
		trailStart = min(trailStart, alert.TrailStarts[groupID])
	}
	return trailStart
}

// readTrail returns every point of sosID from the sequence number trailStart on, or MaxTrailPoints
// of them at even steps from the first to the newest. Only the sequence numbers of the other points
// are read, from the index.
func readTrail(tx *gorm.DB, sosID uuid.UUID, trailStart int64) ([]api.SOSPoint, error) {
	trail := []api.SOSPoint{}
	err := tx.Raw(`
		WITH trail AS MATERIALIZED (
			SELECT ARRAY(
				SELECT sequence_number FROM sos_points WHERE sos_id = @sosID AND sequence_number >= @trailStart ORDER BY 1
			) AS numbers
		)
		SELECT sequence_number, lat, lng, accuracy_m, battery_percent, at
		FROM sos_points
		WHERE sos_id = @sosID AND sequence_number = ANY (ARRAY(
			SELECT numbers[1 + step * (cardinality(numbers) - 1) / (@lastStep)]
			FROM trail, generate_series(0::bigint, @lastStep) AS step
		))
		ORDER BY sequence_number`,
		sql.Named("sosID", sosID), sql.Named("trailStart", trailStart), sql.Named("lastStep", MaxTrailPoints-1)).Find(&trail).Error
	if err != nil {
		return nil, fmt.Errorf("read trail of SOS alert %s: %w", sosID, err)
	}
	return trail, nil
}
