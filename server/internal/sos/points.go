package sos

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/capturetime"
	"porchlight/server/internal/model"
)

// maxSequenceNumber is the largest integer that JavaScript represents exactly.
const maxSequenceNumber = 1<<53 - 1

// pointUpload is one request's share of a group commit.
type pointUpload struct {
	sosID  uuid.UUID
	caller model.Caller
	// points are valid, distinct and in sequence order.
	points []api.SOSPoint
	// eventPayload is the sos:point payload for the last of points, or nil if there is none.
	eventPayload []byte
}

// AddPoints stores points for the caller's active alert sosID and returns after their commit. It
// skips a point that is out of range or already stored, and publishes the newest unless it was.
func (s *Service) AddPoints(ctx context.Context, sosID uuid.UUID, caller model.Caller, request api.SOSPointsRequest) error {
	upload := pointUpload{sosID: sosID, caller: caller, points: selectValidPoints(request, s.db.NowFunc())}
	if len(upload.points) > 0 {
		payload, err := json.Marshal(api.SOSPointEvent{SOSID: sosID, Point: upload.points[len(upload.points)-1]})
		if err != nil {
			return fmt.Errorf("encode point event of SOS alert %s: %w", sosID, err)
		}
		upload.eventPayload = payload
	}

	for {
		isAccepted, err := s.pointBatcher.submit(ctx, upload)
		if err != nil {
			return fmt.Errorf("store points of SOS alert %s: %w", sosID, err)
		}
		if isAccepted {
			return nil
		}
		// The alert is unknown, cancelled or locked. A batch never waits for a lock, which would
		// stall every SOS on this instance, so this request waits alone and learns which it is.
		lockingDB := s.db.WithContext(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthShare})
		if _, err := findActiveAlert(lockingDB, sosID, caller.UserID); err != nil {
			return err
		}
	}
}

// selectValidPoints returns the points of request in sequence order and in server time. Of two
// with the same sequence number it keeps the first.
func selectValidPoints(request api.SOSPointsRequest, now time.Time) []api.SOSPoint {
	points := make([]api.SOSPoint, 0, len(request.Points))
	for _, point := range request.Points {
		if isPointInRange(point) {
			points = append(points, api.SOSPoint{
				SequenceNumber: point.SequenceNumber, Lat: point.Lat, Lng: point.Lng,
				AccuracyM: point.AccuracyM, BatteryPercent: point.BatteryPercent,
				At: capturetime.Resolve(now, point.At, request.SentAt, point.LastServerTime),
			})
		}
	}
	slices.SortStableFunc(points, func(a, b api.SOSPoint) int { return cmp.Compare(a.SequenceNumber, b.SequenceNumber) })
	return slices.CompactFunc(points, func(a, b api.SOSPoint) bool { return a.SequenceNumber == b.SequenceNumber })
}

// isPointInRange must exclude every value that PostgreSQL would refuse, since that would fail the
// batch for all of its senders. Exactly (0, 0) is a failed fix.
func isPointInRange(point api.SOSPointRequest) bool {
	return point.SequenceNumber >= 0 && point.SequenceNumber <= maxSequenceNumber &&
		point.Lat >= -90 && point.Lat <= 90 && point.Lng >= -180 && point.Lng <= 180 &&
		(point.Lat != 0 || point.Lng != 0) &&
		(point.AccuracyM == nil || *point.AccuracyM >= 0) &&
		(point.BatteryPercent == nil || (*point.BatteryPercent >= 0 && *point.BatteryPercent <= 100))
}
