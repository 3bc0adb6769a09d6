package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

// ListSessions returns the signed-in phones of userID, newest first.
func (s *Service) ListSessions(ctx context.Context, userID uuid.UUID) (api.SessionList, error) {
	var sessions []model.Session
	if err := selectSessions(s.db.WithContext(ctx), userID).Order("created_at DESC, id").Find(&sessions).Error; err != nil {
		return api.SessionList{}, fmt.Errorf("list sessions of user %s: %w", userID, err)
	}
	list := api.SessionList{Sessions: make([]api.Session, len(sessions))}
	for index, session := range sessions {
		list.Sessions[index] = session.ToAPI()
	}
	return list, nil
}

// RevokeSession signs out one of userID's phones, with its sockets and push token. If it was the
// main phone, the newest remaining one takes over. It returns not_found or sos_active.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := query.LockCaller(tx, userID); err != nil {
			return err
		}
		if err := query.RequireNoActiveSOS(tx, userID); err != nil {
			return err
		}
		return endSession(tx, userID, sessionID)
	})
	if err != nil {
		return err
	}
	s.cache.EvictUser(userID)
	return nil
}

// SetMainSession makes sessionID the one phone of userID that may make timeout shares.
func (s *Service) SetMainSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := query.LockCaller(tx, userID); err != nil {
			return err
		}
		if err := clearMainPhone(tx, userID); err != nil {
			return err
		}
		update := selectSessions(tx, userID).Where("id = ?", sessionID).Update("is_main_phone", true)
		if update.Error != nil {
			return fmt.Errorf("make session %s the main phone: %w", sessionID, update.Error)
		}
		if update.RowsAffected == 0 {
			return apierror.NewNotFound("session")
		}
		return event.PublishToUser(tx, event.NameAccount, api.AccountEvent{}, userID)
	})
}

// selectSessions starts a query over the unexpired sessions of userID.
func selectSessions(tx *gorm.DB, userID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Session{}).Where("user_id = ? AND expires_at > ?", userID, tx.NowFunc())
}

// endSession deletes sessionID, closes its sockets and tells the user's other phones. The caller
// holds the user's lock.
func endSession(tx *gorm.DB, userID, sessionID uuid.UUID) error {
	if err := deleteSession(tx, userID, sessionID); err != nil {
		return err
	}
	if err := event.PublishSessionRevocation(tx, userID, sessionID); err != nil {
		return err
	}
	return event.PublishToUser(tx, event.NameAccount, api.AccountEvent{}, userID)
}

func deleteSession(tx *gorm.DB, userID, sessionID uuid.UUID) error {
	var session model.Session
	deletion := tx.Clauses(clause.Returning{}).Where("id = ? AND user_id = ?", sessionID, userID).Delete(&session)
	if deletion.Error != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return apierror.NewNotFound("session")
	}
	if !session.IsMainPhone {
		return nil
	}

	newestSessionID := selectSessions(tx, userID).Select("id").Order("created_at DESC, id").Limit(1)
	if err := tx.Model(&model.Session{}).Where("id = (?)", newestSessionID).Update("is_main_phone", true).Error; err != nil {
		return fmt.Errorf("choose next main phone of user %s: %w", userID, err)
	}
	return nil
}

func clearMainPhone(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Model(&model.Session{}).Where("user_id = ? AND is_main_phone", userID).Update("is_main_phone", false).Error
	if err != nil {
		return fmt.Errorf("clear main phone of user %s: %w", userID, err)
	}
	return nil
}
