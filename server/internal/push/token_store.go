package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/model"
)

// TokenStore keeps each push token on its session, so that signing out removes it. Every Gateway
// embeds one for its Register method.
type TokenStore struct {
	db *gorm.DB
}

// NewTokenStore returns a TokenStore on db.
func NewTokenStore(db *gorm.DB) *TokenStore {
	return &TokenStore{db: db}
}

// Register stores the token for the caller's session. It takes the token from any other session,
// so a phone that changes hands receives nothing for its previous account.
func (s *TokenStore) Register(ctx context.Context, caller model.Caller, registration api.PushRegistration) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", registration.Token).Error; err != nil {
			return err
		}
		if err := clearTokens(tx.Where("push_token = ? AND id <> ?", registration.Token, caller.SessionID)); err != nil {
			return err
		}
		return tx.Model(&model.Session{}).Where("id = ?", caller.SessionID).Updates(map[string]any{
			"push_platform":            registration.Platform,
			"push_token":               registration.Token,
			"timeout_share_capability": registration.TimeoutShareCapability,
		}).Error
	})
	if err != nil {
		return fmt.Errorf("register push token for session %s: %w", caller.SessionID, err)
	}
	return nil
}

// Unregister removes the token of sessionID.
func (s *TokenStore) Unregister(ctx context.Context, sessionID uuid.UUID) error {
	if err := clearTokens(s.db.WithContext(ctx).Where("id = ?", sessionID)); err != nil {
		return fmt.Errorf("remove push token of session %s: %w", sessionID, err)
	}
	return nil
}

// ListRecipients returns the sessions of userID that have a token and that message addresses.
func (s *TokenStore) ListRecipients(ctx context.Context, userID uuid.UUID, message Message) ([]model.Session, error) {
	selection := s.db.WithContext(ctx).Where("user_id = ? AND push_token IS NOT NULL AND expires_at > ?", userID, s.db.NowFunc())
	if message.SessionID != nil {
		selection = selection.Where("id = ?", *message.SessionID)
	}
	if message.ExcludedSessionID != nil {
		selection = selection.Where("id <> ?", *message.ExcludedSessionID)
	}
	if len(message.DeliveredSessionIDs) > 0 {
		selection = selection.Where("id NOT IN ?", message.DeliveredSessionIDs)
	}
	var sessions []model.Session
	if err := selection.Order("created_at").Find(&sessions).Error; err != nil {
		return nil, fmt.Errorf("list push tokens of user %s: %w", userID, err)
	}
	return sessions, nil
}

// removeDeadToken matches the token, not the session, which may have registered a new one since.
func (s *TokenStore) removeDeadToken(ctx context.Context, token string) error {
	if err := clearTokens(s.db.WithContext(ctx).Where("push_token = ?", token)); err != nil {
		return fmt.Errorf("remove dead push token: %w", err)
	}
	return nil
}

func clearTokens(sessions *gorm.DB) error {
	return sessions.Model(&model.Session{}).Updates(map[string]any{
		"push_platform":            nil,
		"push_token":               nil,
		"timeout_share_capability": api.TimeoutShareCapabilityNone,
	}).Error
}
