// Package pin manages the optional PIN that cancels an SOS. The server never sees the PIN: a phone
// sends a salted SHA-256 digest, and the server stores bcrypt of that.
package pin

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

// ResetCodes issues and verifies the emailed codes that remove a forgotten PIN.
type ResetCodes interface {
	SendPINResetCode(ctx context.Context, userID uuid.UUID) error
	ConsumePINResetCode(ctx context.Context, userID uuid.UUID, code string) error
}

// Service holds the PIN rules. While an SOS is active, every method but RunVerified returns
// sos_active, before it uses up a PIN attempt or a code.
type Service struct {
	db         *gorm.DB
	bcryptCost int
	resetCodes ResetCodes
}

// NewService returns a Service that hashes digests with bcryptCost.
func NewService(db *gorm.DB, bcryptCost int, resetCodes ResetCodes) *Service {
	return &Service{db: db, bcryptCost: bcryptCost, resetCodes: resetCodes}
}

// Set stores a new PIN for userID. Replacing a PIN takes request.CurrentPINDigest.
func (s *Service) Set(ctx context.Context, userID uuid.UUID, request api.PINRequest) error {
	if err := query.RequireNoActiveSOS(s.db.WithContext(ctx), userID); err != nil {
		return err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(request.PINDigest), s.bcryptCost)
	if err != nil {
		return fmt.Errorf("hash PIN digest of user %s: %w", userID, err)
	}
	return s.RunVerified(ctx, userID, request.CurrentPINDigest, func(tx *gorm.DB, _ model.User) error {
		return storePIN(tx, userID, new(string(hash)), &request.PINSalt)
	})
}

// Verify returns pin_incorrect or pin_locked unless digest matches the PIN of userID or none is set.
func (s *Service) Verify(ctx context.Context, userID uuid.UUID, digest string) error {
	if err := query.RequireNoActiveSOS(s.db.WithContext(ctx), userID); err != nil {
		return err
	}
	_, err := s.verifyDigest(ctx, userID, &digest)
	return err
}

// Remove deletes the PIN of userID. It succeeds if none is set.
func (s *Service) Remove(ctx context.Context, userID uuid.UUID, currentDigest string) error {
	if err := query.RequireNoActiveSOS(s.db.WithContext(ctx), userID); err != nil {
		return err
	}
	return s.RunVerified(ctx, userID, &currentDigest, func(tx *gorm.DB, _ model.User) error {
		return storePIN(tx, userID, nil, nil)
	})
}

// RequestResetCode emails userID a code for Reset.
func (s *Service) RequestResetCode(ctx context.Context, userID uuid.UUID) error {
	if err := query.RequireNoActiveSOS(s.db.WithContext(ctx), userID); err != nil {
		return err
	}
	return s.resetCodes.SendPINResetCode(ctx, userID)
}

// Reset deletes the PIN of userID and ends its lock, given the code from RequestResetCode.
func (s *Service) Reset(ctx context.Context, userID uuid.UUID, code string) error {
	if err := query.RequireNoActiveSOS(s.db.WithContext(ctx), userID); err != nil {
		return err
	}
	if err := s.resetCodes.ConsumePINResetCode(ctx, userID, code); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := query.LockCaller(tx, userID); err != nil {
			return err
		}
		return storePIN(tx, userID, nil, nil)
	})
}

// storePIN replaces the PIN, or removes it if hash is nil. The caller holds the user's lock, so the
// SOS guard here also catches an alert that started during the request.
func storePIN(tx *gorm.DB, userID uuid.UUID, hash, salt *string) error {
	if err := query.RequireNoActiveSOS(tx, userID); err != nil {
		return err
	}
	err := tx.Model(&model.User{}).Where("id = ?", userID).Updates(map[string]any{
		"pin_hash": hash, "pin_salt": salt, "pin_attempt_count": 0, "pin_locked_until": nil,
	}).Error
	if err != nil {
		return fmt.Errorf("store PIN of user %s: %w", userID, err)
	}
	return event.PublishToUser(tx, event.NameAccount, api.AccountEvent{}, userID)
}
