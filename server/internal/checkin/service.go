// Package checkin holds the rules for check-ins and for location checks, which a check-in answers.
package checkin

import (
	"time"

	"gorm.io/gorm"

	"porchlight/server/internal/apierror"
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

// location is what a check-in says about where its owner is. The zero value says nothing.
type location struct {
	lat        *float64
	lng        *float64
	accuracyM  *float64
	placeLabel *string
}

// parseLocation checks what the OpenAPI schema cannot express. It drops an accuracy that has no coordinates.
func parseLocation(lat, lng, accuracyM *float64) (location, error) {
	switch {
	case lat == nil && lng == nil:
		return location{}, nil
	case lat == nil || lng == nil:
		return location{}, apierror.NewInvalid("lat and lng", "must be given together")
	case *lat == 0 && *lng == 0:
		return location{}, apierror.NewInvalid("lat and lng", "must not both be 0, which is a failed fix")
	default:
		return location{lat: lat, lng: lng, accuracyM: accuracyM}, nil
	}
}
