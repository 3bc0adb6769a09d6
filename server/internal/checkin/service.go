// Package checkin holds the rules for check-ins and for location checks, which a check-in answers.
package checkin

import (
	"time"

	"gorm.io/gorm"

	"porchlight/server/internal/job"
)

// Service implements the check-in and location-check operations.
type Service struct {
	db           *gorm.DB
	scheduler    job.Scheduler
	checkTimeout time.Duration
}

// NewService returns a Service whose location checks time out after checkTimeout. The caller must
// also run ExpiryJob.
func NewService(db *gorm.DB, scheduler job.Scheduler, checkTimeout time.Duration) *Service {
	return &Service{db: db, scheduler: scheduler, checkTimeout: checkTimeout}
}
