package checkin

import (
	"context"
	"errors"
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
	"porchlight/server/internal/query"
	"porchlight/server/internal/ratelimit"
)

var (
	pairCheckLimit = ratelimit.Limit{Name: "location checks per pair", MaxCount: 10, Window: time.Hour}

	errCheckNotFound   = apierror.NewNotFound("location check")
	errCheckIDConflict = apierror.New(api.ErrorCodeIDConflict, "id belongs to another location check")
)

// RequestCheck asks request.TargetID to check in before the timeout. A repeat returns that check.
// It returns location_check_pending or rate_limited for the pair, whichever group is named.
func (s *Service) RequestCheck(ctx context.Context, requesterID uuid.UUID, request api.LocationCheckRequest) (api.LocationCheck, error) {
	if request.TargetID == requesterID {
		return api.LocationCheck{}, apierror.NewInvalid("targetId", "must not be the caller")
	}
	check, err := query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (model.LocationCheck, error) {
		usersByID, err := query.LockUsers(tx, requesterID, request.TargetID)
		if err != nil {
			return model.LocationCheck{}, err
		}
		if err := query.RequireMembers(tx, request.GroupID, requesterID, request.TargetID); err != nil {
			return model.LocationCheck{}, err
		}

		existing, err := findCheck(tx, requesterID, request.ID)
		switch {
		case errors.Is(err, errCheckNotFound):
			return s.createCheck(tx, requesterID, request, usersByID)
		case err != nil:
			return model.LocationCheck{}, err
		case existing.RequesterID != requesterID || existing.TargetID != request.TargetID || existing.GroupID != request.GroupID:
			return model.LocationCheck{}, errCheckIDConflict
		default:
			return existing, nil
		}
	})
	if err != nil {
		return api.LocationCheck{}, err
	}
	if check.IsPending() {
		s.scheduler.Schedule(ExpiryJobName, check.ExpiresAt)
		s.scheduler.Schedule(ExpiryJobName, check.ExpiresAt.Add(model.TimeoutShareWindow))
	}
	return check.ToAPI(), nil
}

// GetCheck returns checkID, or not_found unless viewerID is in its group.
func (s *Service) GetCheck(ctx context.Context, viewerID, checkID uuid.UUID) (api.LocationCheck, error) {
	check, err := findCheck(s.db.WithContext(ctx), viewerID, checkID)
	return check.ToAPI(), err
}

// CancelCheck cancels checkID if it is pending, and returns it. Anyone but its requester gets not_found.
func (s *Service) CancelCheck(ctx context.Context, userID, checkID uuid.UUID) (api.LocationCheck, error) {
	return query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (api.LocationCheck, error) {
		check, _, err := lockCheck(tx, userID, checkID)
		if err != nil {
			return api.LocationCheck{}, err
		}
		if check.RequesterID != userID {
			return api.LocationCheck{}, errCheckNotFound
		}
		if !check.IsPending() {
			return check.ToAPI(), nil
		}
		check = check.Cancel(tx.NowFunc())
		if err := query.SaveChecks(tx, check); err != nil {
			return api.LocationCheck{}, err
		}
		return check.ToAPI(), pushCancellation(tx, check)
	})
}

func (s *Service) createCheck(tx *gorm.DB, requesterID uuid.UUID, request api.LocationCheckRequest, usersByID map[uuid.UUID]model.User) (model.LocationCheck, error) {
	now := tx.NowFunc()
	pairChecks, err := query.LockUnresolvedChecks(tx, "requester_id = ? AND target_id = ?", requesterID, request.TargetID)
	if err != nil {
		return model.LocationCheck{}, err
	}
	if slices.ContainsFunc(pairChecks, func(check model.LocationCheck) bool { return check.AsOf(now).IsPending() }) {
		return model.LocationCheck{}, apierror.New(api.ErrorCodeLocationCheckPending, "the caller already has a pending check on targetId")
	}
	if err := pairCheckLimit.Consume(tx, requesterID.String()+request.TargetID.String()); err != nil {
		return model.LocationCheck{}, err
	}
	// An overdue check that is still stored as pending would violate the pair's unique index.
	if err := applyDeadlines(tx, pairChecks, usersByID, now); err != nil {
		return model.LocationCheck{}, err
	}

	check := model.LocationCheck{
		ID:          request.ID,
		GroupID:     request.GroupID,
		RequesterID: requesterID,
		TargetID:    request.TargetID,
		State:       api.LocationCheckStatePending,
		Outcome:     api.LocationCheckOutcomeNone,
		CreatedAt:   now,
		ExpiresAt:   now.Add(s.checkTimeout),
	}
	insertion := tx.Clauses(clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoNothing: true}).Create(&check)
	if insertion.Error != nil {
		return model.LocationCheck{}, fmt.Errorf("insert location check %s: %w", check.ID, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return model.LocationCheck{}, errCheckIDConflict
	}
	if err := event.PublishToGroups(tx, event.NameLocationCheck, check.ToAPI(), check.GroupID); err != nil {
		return model.LocationCheck{}, err
	}
	return check, pushPrompt(tx, check, usersByID[requesterID])
}

// findCheck returns checkID as of now, or errCheckNotFound unless viewerID is in its group.
func findCheck(tx *gorm.DB, viewerID, checkID uuid.UUID) (model.LocationCheck, error) {
	viewerGroupIDs := query.ActiveMemberships(tx).Select("group_id").Where("user_id = ?", viewerID)
	var check model.LocationCheck
	err := tx.Where("id = ? AND group_id IN (?)", checkID, viewerGroupIDs).Take(&check).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.LocationCheck{}, errCheckNotFound
	}
	if err != nil {
		return model.LocationCheck{}, fmt.Errorf("read location check %s: %w", checkID, err)
	}
	return check.AsOf(tx.NowFunc()), nil
}

// lockCheck locks the requester and the target of checkID, and then returns the check as findCheck
// does, with its target.
func lockCheck(tx *gorm.DB, viewerID, checkID uuid.UUID) (model.LocationCheck, model.User, error) {
	unlockedCheck, err := findCheck(tx, viewerID, checkID)
	if err != nil {
		return model.LocationCheck{}, model.User{}, err
	}
	usersByID, err := query.LockUsers(tx, unlockedCheck.RequesterID, unlockedCheck.TargetID)
	if err != nil {
		return model.LocationCheck{}, model.User{}, err
	}
	check, err := findCheck(tx, viewerID, checkID)
	return check, usersByID[check.TargetID], err
}
