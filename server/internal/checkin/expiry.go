package checkin

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/internal/job"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

const (
	// ExpiryJobName is the name of ExpiryJob.
	ExpiryJobName = "location_checks:expire"
	// expiryScanInterval bounds the delay of an expiry whose trigger Redis lost.
	expiryScanInterval = 2 * time.Second
	// expiryBatchSize bounds how long a run holds the users' locks, which an SOS start needs too.
	expiryBatchSize = 100
)

// ExpiryJob returns the job that announces the timeouts of location checks, and the outcome of
// those that received no timeout share.
func (s *Service) ExpiryJob() job.Job {
	return job.Job{Name: ExpiryJobName, Interval: expiryScanInterval, Run: s.expireDueChecks}
}

func (s *Service) expireDueChecks(ctx context.Context) error {
	for {
		dueCount, err := query.RunTransaction(ctx, s.db, expireBatch)
		if err != nil || dueCount < expiryBatchSize {
			return err
		}
	}
}

// expireBatch applies the deadlines of up to expiryBatchSize checks, and returns how many were due.
func expireBatch(tx *gorm.DB) (int, error) {
	now := tx.NowFunc()
	var dueChecks []model.LocationCheck
	err := tx.Where("resolved_at IS NULL AND expires_at <= ?", now).
		Where("state = 'pending' OR expires_at <= ?", now.Add(-model.TimeoutShareWindow)).
		Order("expires_at").Limit(expiryBatchSize).Find(&dueChecks).Error
	if err != nil {
		return 0, fmt.Errorf("find due location checks: %w", err)
	}
	if len(dueChecks) == 0 {
		return 0, nil
	}

	var checkIDs, userIDs []uuid.UUID
	for _, check := range dueChecks {
		checkIDs = append(checkIDs, check.ID)
		userIDs = append(userIDs, check.RequesterID, check.TargetID)
	}
	usersByID, err := query.LockUsers(tx, userIDs...)
	if err != nil {
		return 0, err
	}
	// An answer or another run may have changed the checks before the users were locked.
	storedChecks, err := query.LockUnresolvedChecks(tx, "id IN ?", checkIDs)
	if err != nil {
		return 0, err
	}
	return len(dueChecks), applyDeadlines(tx, storedChecks, usersByID, now)
}

// applyDeadlines stores and announces what the deadlines up to now change in storedChecks, which
// are locked. usersByID holds their targets.
func applyDeadlines(tx *gorm.DB, storedChecks []model.LocationCheck, usersByID map[uuid.UUID]model.User, now time.Time) error {
	var changedChecks, waitingChecks []model.LocationCheck
	for _, storedCheck := range storedChecks {
		check := storedCheck.AsOf(now)
		if check.Outcome == storedCheck.Outcome {
			continue
		}
		changedChecks = append(changedChecks, check)
		if check.IsWaiting() {
			waitingChecks = append(waitingChecks, check)
		} else if err := pushOutcome(tx, check, usersByID[check.TargetID], false); err != nil {
			return err
		}
	}
	if err := query.SaveChecks(tx, changedChecks...); err != nil {
		return err
	}
	return pushWakeUps(tx, waitingChecks)
}
