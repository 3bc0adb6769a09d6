package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/job"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

const expiryScanInterval = time.Hour

// ExpiryJob returns the job that ends expired sessions as a sign-out would, so that another phone
// takes over from an expired main phone.
func (s *Service) ExpiryJob() job.Job {
	return job.Job{Name: "sessions:expire", Interval: expiryScanInterval, Run: s.endExpiredSessions}
}

func (s *Service) endExpiredSessions(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var sessions []model.Session
	if err := db.Where("expires_at <= ?", db.NowFunc()).Find(&sessions).Error; err != nil {
		return fmt.Errorf("list expired sessions: %w", err)
	}

	var errs []error
	for _, session := range sessions {
		err := db.Transaction(func(tx *gorm.DB) error {
			if _, err := query.LockUsers(tx, session.UserID); err != nil {
				return err
			}
			return endSession(tx, session.UserID, session.ID)
		})
		// Another instance's run may have ended the session since it was listed.
		if !apierror.HasCode(err, api.ErrorCodeNotFound) {
			errs = append(errs, err)
		}
	}
	return errors.Join(errs...)
}
