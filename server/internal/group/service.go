// Package group holds the rules for groups, their members and their invite codes. Every member
// can do everything, and a non-member gets not_found.
package group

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
	"porchlight/server/internal/text"
)

const maxNameLength = 50

// Service implements the group operations.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Create creates a group with userID as its member. A repeat returns that group; the id of a group
// that the user is not in gives id_conflict.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, request api.GroupRequest) (api.Group, error) {
	name, err := text.ParseName("name", request.Name, maxNameLength)
	if err != nil {
		return api.Group{}, err
	}
	// The zero UUID stands for "no group" in notifications and in GORM's conditions.
	if request.ID == uuid.Nil {
		return api.Group{}, apierror.NewInvalid("id", "must not be the nil UUID")
	}

	return query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (api.Group, error) {
		if _, err := query.LockCaller(tx, userID); err != nil {
			return api.Group{}, err
		}
		group := model.Group{ID: request.ID, Name: name, CreatedAt: tx.NowFunc()}
		if err := assignInviteCode(tx, &group); err != nil {
			return api.Group{}, err
		}
		insertion := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&group)
		if insertion.Error != nil {
			return api.Group{}, fmt.Errorf("insert group %s: %w", group.ID, insertion.Error)
		}
		if insertion.RowsAffected > 0 {
			if err := addMember(tx, userID, request.IsTimeoutShareEnabled, api.GroupEvent{GroupID: group.ID}); err != nil {
				return api.Group{}, err
			}
		}

		created, err := readGroup(tx, userID, group.ID)
		if apierror.HasCode(err, api.ErrorCodeNotFound) {
			return api.Group{}, apierror.New(api.ErrorCodeIDConflict, "id belongs to another group")
		}
		return created, err
	})
}

// Update renames groupID, sets userID's private timeout-share switch for it, or both.
func (s *Service) Update(ctx context.Context, userID, groupID uuid.UUID, request api.GroupUpdateRequest) (api.Group, error) {
	return s.editGroup(ctx, userID, groupID, func(tx *gorm.DB, group model.Group) error {
		if request.Name != nil {
			name, err := text.ParseName("name", *request.Name, maxNameLength)
			if err != nil {
				return err
			}
			group.Name = name
			if err := saveGroup(tx, group); err != nil {
				return err
			}
		}
		if request.IsTimeoutShareEnabled != nil {
			return setTimeoutShareEnabled(tx, userID, groupID, *request.IsTimeoutShareEnabled)
		}
		return nil
	})
}

// editGroup runs edit on the locked group if userID is a member, and returns the group afterwards.
func (s *Service) editGroup(ctx context.Context, userID, groupID uuid.UUID, edit func(tx *gorm.DB, group model.Group) error) (api.Group, error) {
	return query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (api.Group, error) {
		if err := lockMember(tx, userID, groupID); err != nil {
			return api.Group{}, err
		}
		group, err := query.LockGroup(tx, groupID)
		if err != nil {
			return api.Group{}, err
		}
		if err := edit(tx, group); err != nil {
			return api.Group{}, err
		}
		return readGroup(tx, userID, groupID)
	})
}

// lockMember locks userID, and returns not_found unless the user is in groupID.
func lockMember(tx *gorm.DB, userID, groupID uuid.UUID) error {
	if _, err := query.LockCaller(tx, userID); err != nil {
		return err
	}
	return query.RequireMembers(tx, groupID, userID)
}

// saveGroup stores the name and invite code of a locked group, and tells its members.
func saveGroup(tx *gorm.DB, group model.Group) error {
	err := tx.Model(&group).Select("name", "invite_code", "invite_code_expires_at").Updates(&group).Error
	if err != nil {
		return fmt.Errorf("update group %s: %w", group.ID, err)
	}
	return event.PublishToGroups(tx, event.NameGroup, api.GroupEvent{GroupID: group.ID}, group.ID)
}

func setTimeoutShareEnabled(tx *gorm.DB, userID, groupID uuid.UUID, isEnabled bool) error {
	err := query.ActiveMemberships(tx).Where("group_id = ? AND user_id = ?", groupID, userID).
		Update("is_timeout_share_enabled", isEnabled).Error
	if err != nil {
		return fmt.Errorf("set timeout-share switch of user %s in group %s: %w", userID, groupID, err)
	}
	// The switch is private, so only the user's own phones are told.
	return event.PublishToUser(tx, event.NameGroup, api.GroupEvent{GroupID: groupID}, userID)
}
