// Package nudge holds the rules for nudges.
package nudge

import (
	"context"
	"fmt"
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
)

const (
	pairInterval = 10 * time.Minute
	pushLifetime = 12 * time.Hour
)

// Service implements the nudge operation.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Send nudges request.ToID. A repeat returns that nudge. It returns nudge_rate_limited if senderID
// nudged the same member, in any group, less than pairInterval ago.
func (s *Service) Send(ctx context.Context, senderID uuid.UUID, request api.NudgeRequest) (api.Nudge, error) {
	if request.ToID == senderID {
		return api.Nudge{}, apierror.NewInvalid("toId", "must not be the caller")
	}
	return query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (api.Nudge, error) {
		usersByID, err := query.LockUsers(tx, senderID, request.ToID)
		if err != nil {
			return api.Nudge{}, err
		}
		if err := query.RequireMembers(tx, request.GroupID, senderID, request.ToID); err != nil {
			return api.Nudge{}, err
		}

		nudge := model.Nudge{ID: request.ID, GroupID: request.GroupID, FromID: senderID, ToID: request.ToID, CreatedAt: tx.NowFunc()}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&nudge)
		if insertion.Error != nil {
			return api.Nudge{}, fmt.Errorf("insert nudge %s: %w", nudge.ID, insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return findOriginal(tx, nudge)
		}
		// A refusal rolls the insertion back.
		if err := checkPairInterval(tx, nudge); err != nil {
			return api.Nudge{}, err
		}
		return nudge.ToAPI(), announceNudge(tx, nudge, usersByID[senderID])
	})
}

// findOriginal returns the stored nudge that repeat repeats, or id_conflict.
func findOriginal(tx *gorm.DB, repeat model.Nudge) (api.Nudge, error) {
	var original model.Nudge
	if err := tx.Take(&original, "id = ?", repeat.ID).Error; err != nil {
		return api.Nudge{}, fmt.Errorf("read nudge %s: %w", repeat.ID, err)
	}
	if original.FromID != repeat.FromID || original.ToID != repeat.ToID || original.GroupID != repeat.GroupID {
		return api.Nudge{}, apierror.New(api.ErrorCodeIDConflict, "id belongs to another nudge")
	}
	return original.ToAPI(), nil
}

func checkPairInterval(tx *gorm.DB, nudge model.Nudge) error {
	var previous model.Nudge
	lookup := tx.Where("from_id = ? AND to_id = ? AND id <> ?", nudge.FromID, nudge.ToID, nudge.ID).
		Where("created_at > ?", nudge.CreatedAt.Add(-pairInterval)).Find(&previous)
	if lookup.Error != nil {
		return fmt.Errorf("read recent nudge from user %s to user %s: %w", nudge.FromID, nudge.ToID, lookup.Error)
	}
	if lookup.RowsAffected == 0 {
		return nil
	}
	return apierror.New(api.ErrorCodeNudgeRateLimited, fmt.Sprintf("the caller nudged toId less than %s ago", pairInterval)).
		WithRetryAfter(previous.CreatedAt.Add(pairInterval).Sub(nudge.CreatedAt))
}

func announceNudge(tx *gorm.DB, nudge model.Nudge, sender model.User) error {
	if err := event.PublishToGroups(tx, event.NameNudge, nudge.ToAPI(), nudge.GroupID); err != nil {
		return err
	}
	return outbox.EnqueuePush(tx, []uuid.UUID{nudge.ToID}, push.Message{
		Type:      api.PushTypeNudge,
		ID:        nudge.ID,
		Title:     sender.GetDisplayName() + " nudged you",
		Body:      "Check in to let them know you're OK.",
		ExpiresAt: nudge.CreatedAt.Add(pushLifetime),
	})
}
