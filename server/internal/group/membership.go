package group

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/push"
	"porchlight/server/internal/query"
	"porchlight/server/internal/ratelimit"
)

const (
	maxMemberCount   = 200
	joinPushLifetime = 24 * time.Hour
)

var failedJoinLimit = ratelimit.Limit{Name: "failed joins", MaxCount: 10, Window: time.Hour}

// Join adds userID to the group of an unexpired invite code, and announces that to its members.
// It returns invite_code_not_found, already_member, group_full or rate_limited.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, request api.JoinRequest) (api.Group, error) {
	joined, err := query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (*api.Group, error) {
		user, err := query.LockCaller(tx, userID)
		if err != nil {
			return nil, err
		}
		if err := failedJoinLimit.Check(tx, userID.String()); err != nil {
			return nil, err
		}
		var group model.Group
		lookup := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
			Where("invite_code = ? AND invite_code_expires_at > ?", extractInviteCode(request.InviteCode), tx.NowFunc()).
			Find(&group)
		if lookup.Error != nil {
			return nil, fmt.Errorf("lock group by invite code: %w", lookup.Error)
		}
		if lookup.RowsAffected == 0 {
			// Returning the refusal from here would roll the count back.
			return nil, failedJoinLimit.Record(tx, userID.String())
		}

		if err := joinGroup(tx, user, group, request.IsTimeoutShareEnabled); err != nil {
			return nil, err
		}
		joined, err := readGroup(tx, userID, group.ID)
		return &joined, err
	})
	if err != nil {
		return api.Group{}, err
	}
	if joined == nil {
		return api.Group{}, apierror.New(api.ErrorCodeInviteCodeNotFound, "inviteCode is unknown or has expired")
	}
	return *joined, nil
}

// Leave takes userID out of groupID, as query.EraseMember describes. It returns sos_active while
// the user has an active SOS that has not lost contact.
func (s *Service) Leave(ctx context.Context, userID, groupID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockMember(tx, userID, groupID); err != nil {
			return err
		}
		now := tx.NowFunc()
		if err := query.RequireNoActiveSOSUnlessContactLost(tx, userID, now); err != nil {
			return err
		}
		return query.EraseMember(tx, groupID, userID, now)
	})
}

func joinGroup(tx *gorm.DB, user model.User, group model.Group, isTimeoutShareEnabled *bool) error {
	var memberIDs []uuid.UUID
	if err := query.ActiveMemberships(tx).Where("group_id = ?", group.ID).Pluck("user_id", &memberIDs).Error; err != nil {
		return fmt.Errorf("list members of group %s: %w", group.ID, err)
	}
	if slices.Contains(memberIDs, user.ID) {
		refusal := apierror.New(api.ErrorCodeAlreadyMember, "the caller is already a member of the group")
		refusal.Body.GroupID = &group.ID
		return refusal
	}
	if len(memberIDs) >= maxMemberCount {
		return apierror.New(api.ErrorCodeGroupFull, fmt.Sprintf("the group has the maximum of %d members", maxMemberCount))
	}

	announcement := api.GroupEvent{GroupID: group.ID, JoinedUserID: &user.ID}
	if err := addMember(tx, user.ID, isTimeoutShareEnabled, announcement); err != nil {
		return err
	}
	return outbox.EnqueuePush(tx, memberIDs, push.Message{
		Type:      api.PushTypeGroupJoin,
		ID:        group.ID,
		Title:     fmt.Sprintf("%s joined %s", user.GetDisplayName(), group.Name),
		Body:      "They can see this group's check-ins and pins.",
		ExpiresAt: tx.NowFunc().Add(joinPushLifetime),
	})
}

// addMember makes userID an active member of announcement's group, subscribes the user's sockets
// and publishes announcement. A nil isTimeoutShareEnabled means true.
func addMember(tx *gorm.DB, userID uuid.UUID, isTimeoutShareEnabled *bool, announcement api.GroupEvent) error {
	membership := model.Membership{
		GroupID:               announcement.GroupID,
		UserID:                userID,
		Status:                model.MembershipActive,
		JoinedAt:              tx.NowFunc(),
		IsTimeoutShareEnabled: isTimeoutShareEnabled == nil || *isTimeoutShareEnabled,
	}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "group_id"}, {Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"status", "joined_at", "is_timeout_share_enabled"}),
	}).Create(&membership).Error
	if err != nil {
		return fmt.Errorf("add user %s to group %s: %w", userID, membership.GroupID, err)
	}
	if err := event.PublishJoin(tx, userID, membership.GroupID); err != nil {
		return err
	}
	return event.PublishToGroups(tx, event.NameGroup, announcement, membership.GroupID)
}
