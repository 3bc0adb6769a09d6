// Package auth signs people in by email code, and manages their sessions.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/internal/apierror"
	"porchlight/server/internal/emailcode"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
	"porchlight/server/internal/ratelimit"
)

const (
	// SessionLifetime is how long a session lasts after its last use.
	SessionLifetime = 400 * 24 * time.Hour
	// renewalInterval limits the renewal of a session in use to one write a day.
	renewalInterval = 24 * time.Hour
)

// Identity is an authenticated caller.
type Identity struct {
	model.Caller
	HasProfile bool
}

// Service implements sign-in and sessions.
type Service struct {
	db      *gorm.DB
	codes   *emailcode.Service
	cache   *SessionCache
	secret  []byte
	ipLimit ratelimit.Limit
}

// NewService returns a Service that signs tokens with secret.
func NewService(db *gorm.DB, codes *emailcode.Service, cache *SessionCache, secret []byte, requestsPerIPPerHour int) *Service {
	ipLimit := ratelimit.Limit{Name: "sign-in requests per IP address", MaxCount: requestsPerIPPerHour, Window: time.Hour}
	return &Service{db: db, codes: codes, cache: cache, secret: secret, ipLimit: ipLimit}
}

// Authenticate returns the identity behind token, and renews its session. It returns unauthorized
// only for an invalid session, never for a failed query.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	return s.cache.getOrLoad(token, s.db.NowFunc(), func() (cacheEntry, error) {
		return s.loadSession(s.db.WithContext(ctx), token)
	})
}

func (s *Service) loadSession(db *gorm.DB, token string) (cacheEntry, error) {
	caller, tokenExpiresAt, err := s.parseClaims(token)
	if err != nil {
		return cacheEntry{}, err
	}

	now := db.NowFunc()
	var session struct {
		LastUsedAt time.Time
		HasProfile bool
	}
	result := db.Raw(`
		SELECT sessions.last_used_at, users.display_name IS NOT NULL AS has_profile
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND sessions.user_id = ? AND sessions.expires_at > ?`,
		caller.SessionID, caller.UserID, now).Scan(&session)
	if result.Error != nil {
		return cacheEntry{}, fmt.Errorf("read session %s: %w", caller.SessionID, result.Error)
	}
	if result.RowsAffected == 0 {
		// GetCaller's refusal tells a phone that the account is deleted, and not only the session.
		if _, err := query.GetCaller(db, caller.UserID); err != nil {
			return cacheEntry{}, err
		}
		return cacheEntry{}, apierror.NewUnauthorized()
	}

	if now.Sub(session.LastUsedAt) >= renewalInterval {
		if err := renewSession(db, caller.SessionID, now); err != nil {
			return cacheEntry{}, err
		}
		session.LastUsedAt = now
	}
	validUntil := session.LastUsedAt.Add(renewalInterval)
	if tokenExpiresAt.Before(validUntil) {
		validUntil = tokenExpiresAt
	}
	return cacheEntry{identity: Identity{Caller: caller, HasProfile: session.HasProfile}, validUntil: validUntil}, nil
}

// Refresh extends the caller's session to SessionLifetime from now, and returns a token that lasts as long.
func (s *Service) Refresh(ctx context.Context, caller model.Caller) (string, error) {
	now := s.db.NowFunc()
	if err := renewSession(s.db.WithContext(ctx), caller.SessionID, now); err != nil {
		return "", err
	}
	return SignToken(s.secret, caller, now.Add(SessionLifetime))
}

func renewSession(db *gorm.DB, sessionID uuid.UUID, now time.Time) error {
	err := db.Model(&model.Session{}).Where("id = ?", sessionID).
		Updates(map[string]any{"last_used_at": now, "expires_at": now.Add(SessionLifetime)}).Error
	if err != nil {
		return fmt.Errorf("renew session %s: %w", sessionID, err)
	}
	return nil
}
