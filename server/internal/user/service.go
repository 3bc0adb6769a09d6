// Package user manages an account: its profile, photo, export and deletion.
package user

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
	"porchlight/server/internal/text"
)

const maxDisplayNameLength = 40

// SessionCache is this instance's cache of authenticated tokens.
type SessionCache interface {
	EvictUser(userID uuid.UUID)
}

// Service implements the account routes.
type Service struct {
	db           *gorm.DB
	sessionCache SessionCache
	// photoSlots is a semaphore over decoding, which takes hundreds of megabytes for a large photo.
	photoSlots chan struct{}
}

// NewService returns a Service.
func NewService(db *gorm.DB, sessionCache SessionCache) *Service {
	return &Service{db: db, sessionCache: sessionCache, photoSlots: make(chan struct{}, maxConcurrentPhotoDecodes)}
}

// GetAccount returns the caller's account.
func (s *Service) GetAccount(ctx context.Context, caller model.Caller) (api.User, error) {
	return readAccount(s.db.WithContext(ctx), caller)
}

// UpdateProfile sets the caller's display name.
func (s *Service) UpdateProfile(ctx context.Context, caller model.Caller, request api.ProfileRequest) (api.User, error) {
	displayName, err := text.ParseName("displayName", request.DisplayName, maxDisplayNameLength)
	if err != nil {
		return api.User{}, err
	}
	return s.changeProfile(ctx, caller, func(tx *gorm.DB) error {
		return updateUser(tx, caller.UserID, "display_name", displayName)
	})
}

// changeProfile runs change under the caller's lock, tells everyone who shows the profile to
// refetch it, and returns the changed account.
func (s *Service) changeProfile(ctx context.Context, caller model.Caller, change func(tx *gorm.DB) error) (api.User, error) {
	return query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (api.User, error) {
		if _, err := query.LockCaller(tx, caller.UserID); err != nil {
			return api.User{}, err
		}
		if err := change(tx); err != nil {
			return api.User{}, err
		}
		if err := publishToOwnGroups(tx, caller.UserID); err != nil {
			return api.User{}, err
		}
		if err := event.PublishToUser(tx, event.NameAccount, api.AccountEvent{}, caller.UserID); err != nil {
			return api.User{}, err
		}
		return readAccount(tx, caller)
	})
}

func readAccount(tx *gorm.DB, caller model.Caller) (api.User, error) {
	user, err := query.GetCaller(tx, caller.UserID)
	if err != nil {
		return api.User{}, err
	}
	var session model.Session
	err = tx.Take(&session, "id = ?", caller.SessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.User{}, apierror.NewUnauthorized()
	}
	if err != nil {
		return api.User{}, fmt.Errorf("read session %s: %w", caller.SessionID, err)
	}
	return user.ToAccount(session), nil
}

func updateUser(tx *gorm.DB, userID uuid.UUID, column string, value any) error {
	if err := tx.Model(&model.User{}).Where("id = ?", userID).Update(column, value).Error; err != nil {
		return fmt.Errorf("update %s of user %s: %w", column, userID, err)
	}
	return nil
}

// publishToOwnGroups makes the members of each of userID's groups refetch that group.
func publishToOwnGroups(tx *gorm.DB, userID uuid.UUID) error {
	groupIDs, err := query.ListActiveGroupIDs(tx, userID)
	if err != nil {
		return err
	}
	for _, groupID := range groupIDs {
		if err := event.PublishToGroups(tx, event.NameGroup, api.GroupEvent{GroupID: groupID}, groupID); err != nil {
			return err
		}
	}
	return nil
}
