// Package ratelimit counts events in sliding windows in PostgreSQL, so that a limit holds across
// instances and restarts. A subject is stored only as a digest.
package ratelimit

import (
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
)

// Limit allows each subject MaxCount events in any Window.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

type rateLimitEvent struct {
	ID        uuid.UUID
	KeyDigest []byte
	ExpiresAt time.Time
}

// Check returns rate_limited, with the time to wait, if subject has used up the limit. It locks
// subject until tx ends, so a Record in the same transaction cannot exceed the limit.
func (l Limit) Check(tx *gorm.DB, subject string) error {
	keyDigest := l.hashKey(subject)
	lockID := int64(binary.BigEndian.Uint64(keyDigest) >> 1)
	if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockID).Error; err != nil {
		return fmt.Errorf("lock rate limit %q: %w", l.Name, err)
	}

	now := tx.NowFunc()
	var blockingEvents []rateLimitEvent
	err := tx.Where("key_digest = ? AND expires_at > ?", keyDigest, now).
		Order("expires_at DESC").Offset(l.MaxCount - 1).Limit(1).Find(&blockingEvents).Error
	if err != nil {
		return fmt.Errorf("read rate limit %q: %w", l.Name, err)
	}
	if len(blockingEvents) == 0 {
		return nil
	}
	message := fmt.Sprintf("%s: limit of %d in %s reached", l.Name, l.MaxCount, l.Window)
	return apierror.New(api.ErrorCodeRateLimited, message).WithRetryAfter(blockingEvents[0].ExpiresAt.Sub(now))
}

// Record counts one event for subject. The event counts only if tx commits.
func (l Limit) Record(tx *gorm.DB, subject string) error {
	event := rateLimitEvent{ID: uuid.New(), KeyDigest: l.hashKey(subject), ExpiresAt: tx.NowFunc().Add(l.Window)}
	if err := tx.Create(&event).Error; err != nil {
		return fmt.Errorf("record event for rate limit %q: %w", l.Name, err)
	}
	return nil
}

// Consume is Check followed by Record.
func (l Limit) Consume(tx *gorm.DB, subject string) error {
	if err := l.Check(tx, subject); err != nil {
		return err
	}
	return l.Record(tx, subject)
}

// Refund removes subject's newest event, for an attempt that was counted before its outcome was known.
func (l Limit) Refund(tx *gorm.DB, subject string) error {
	err := tx.Exec(`
		DELETE FROM rate_limit_events WHERE id = (
			SELECT id FROM rate_limit_events WHERE key_digest = ?
			ORDER BY expires_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED
		)`, l.hashKey(subject)).Error
	if err != nil {
		return fmt.Errorf("refund event for rate limit %q: %w", l.Name, err)
	}
	return nil
}

func (l Limit) hashKey(subject string) []byte {
	digest := sha256.Sum256([]byte(l.Name + "\x00" + subject))
	return digest[:]
}
