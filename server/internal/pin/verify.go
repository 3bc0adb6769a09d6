package pin

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

const (
	// MaxAttempts is the number of consecutive wrong entries that starts the lock.
	MaxAttempts = 5
	// LockDuration is how long every entry is refused after that.
	LockDuration = 60 * time.Second
)

// RunVerified runs write in a transaction that holds the lock of userID, if the user has no PIN or
// digest matches it. Otherwise it returns pin_incorrect or pin_locked. A nil digest does not count
// as an attempt. No row is locked and no connection is held during the slow comparison.
func (s *Service) RunVerified(
	ctx context.Context, userID uuid.UUID, digest *string, write func(tx *gorm.DB, user model.User) error,
) error {
	verifiedHash, err := s.verifyDigest(ctx, userID, digest)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := query.LockCaller(tx, userID)
		if err != nil {
			return err
		}
		if user.PINHash != nil && *user.PINHash != verifiedHash {
			return apierror.New(api.ErrorCodePINIncorrect, "the PIN was changed during the request")
		}
		return write(tx, user)
	})
}

// verifyDigest returns the hash that digest matches, or "" if userID has no PIN.
func (s *Service) verifyDigest(ctx context.Context, userID uuid.UUID, digest *string) (string, error) {
	user, err := s.beginAttempt(ctx, userID, digest != nil)
	if err != nil || user.PINHash == nil {
		return "", err
	}

	err = bcrypt.CompareHashAndPassword([]byte(*user.PINHash), []byte(*digest))
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		refusal := newIncorrectError("the PIN digest does not match", user.PINAttemptCount)
		if user.PINLockedUntil != nil {
			refusal = refusal.WithRetryAfter(LockDuration)
		}
		return "", refusal
	}
	if err != nil {
		return "", fmt.Errorf("compare PIN digest of user %s: %w", userID, err)
	}
	// The attempt was counted in advance, so a client that has disconnected still gets it back.
	return *user.PINHash, storeAttempts(s.db.WithContext(context.WithoutCancel(ctx)), userID, 0, nil)
}

// beginAttempt commits the attempt as a failure before the comparison, so that concurrent requests
// get MaxAttempts comparisons in total. It returns the user with the attempt counted.
func (s *Service) beginAttempt(ctx context.Context, userID uuid.UUID, hasDigest bool) (user model.User, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if user, err = query.LockCaller(tx, userID); err != nil || user.PINHash == nil {
			return err
		}
		now := tx.NowFunc()
		if user.PINLockedUntil != nil {
			if remaining := user.PINLockedUntil.Sub(now); remaining > 0 {
				return apierror.New(api.ErrorCodePINLocked, "too many wrong PIN entries").WithRetryAfter(remaining)
			}
			user.PINAttemptCount, user.PINLockedUntil = 0, nil
		}
		if !hasDigest {
			return newIncorrectError("a PIN is set and the request has no digest of it", user.PINAttemptCount)
		}

		user.PINAttemptCount++
		if user.PINAttemptCount >= MaxAttempts {
			user.PINLockedUntil = new(now.Add(LockDuration))
		}
		return storeAttempts(tx, userID, user.PINAttemptCount, user.PINLockedUntil)
	})
	return user, err
}

func storeAttempts(tx *gorm.DB, userID uuid.UUID, attemptCount int, lockedUntil *time.Time) error {
	err := tx.Model(&model.User{}).Where("id = ?", userID).
		Updates(map[string]any{"pin_attempt_count": attemptCount, "pin_locked_until": lockedUntil}).Error
	if err != nil {
		return fmt.Errorf("store PIN attempt count of user %s: %w", userID, err)
	}
	return nil
}

func newIncorrectError(message string, attemptCount int) *apierror.Error {
	return apierror.New(api.ErrorCodePINIncorrect, message).WithAttemptsRemaining(MaxAttempts - attemptCount)
}
