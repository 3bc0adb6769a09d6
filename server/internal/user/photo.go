package user

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
)

const (
	// MaxPhotoBytes is the size limit of an uploaded photo.
	MaxPhotoBytes = 5 << 20

	maxConcurrentPhotoDecodes = 1
)

// SetPhoto replaces the caller's photo with a small, upright copy of upload that has no metadata.
// It returns photo_invalid for anything but a complete JPEG, PNG or WebP image within the limits.
func (s *Service) SetPhoto(ctx context.Context, caller model.Caller, upload []byte) (api.User, error) {
	if err := validatePhotoHeader(upload); err != nil {
		return api.User{}, err
	}
	thumbnail, err := s.createThumbnailInSlot(ctx, upload)
	if err != nil {
		return api.User{}, err
	}
	return s.changeProfile(ctx, caller, func(tx *gorm.DB) error {
		photo := model.Photo{UserID: caller.UserID, JPEG: thumbnail}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&photo).Error; err != nil {
			return fmt.Errorf("store photo of user %s: %w", caller.UserID, err)
		}
		return updateUser(tx, caller.UserID, "photo_id", uuid.New())
	})
}

func (s *Service) createThumbnailInSlot(ctx context.Context, upload []byte) ([]byte, error) {
	select {
	case s.photoSlots <- struct{}{}:
		defer func() { <-s.photoSlots }()
		return createThumbnail(upload)
	case <-ctx.Done():
		return nil, fmt.Errorf("wait to decode photo: %w", ctx.Err())
	}
}

// RemovePhoto deletes the caller's photo.
func (s *Service) RemovePhoto(ctx context.Context, caller model.Caller) (api.User, error) {
	return s.changeProfile(ctx, caller, func(tx *gorm.DB) error {
		if err := tx.Where("user_id = ?", caller.UserID).Delete(&model.Photo{}).Error; err != nil {
			return fmt.Errorf("delete photo of user %s: %w", caller.UserID, err)
		}
		return updateUser(tx, caller.UserID, "photo_id", nil)
	})
}

// GetPhoto returns the JPEG of photoID, or not_found unless it is viewerID's or a fellow member's.
func (s *Service) GetPhoto(ctx context.Context, viewerID, photoID uuid.UUID) ([]byte, error) {
	var photo model.Photo
	err := s.db.WithContext(ctx).
		Joins("JOIN users ON users.id = photos.user_id AND users.photo_id = ?", photoID).
		Where(`users.id = ? OR EXISTS (
			SELECT FROM memberships AS owner JOIN memberships AS viewer USING (group_id)
			WHERE owner.user_id = users.id AND owner.status = 'active'
			AND viewer.user_id = ? AND viewer.status = 'active'
		)`, viewerID, viewerID).
		Take(&photo).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.NewNotFound("photo")
	}
	if err != nil {
		return nil, fmt.Errorf("read photo %s: %w", photoID, err)
	}
	return photo.JPEG, nil
}
