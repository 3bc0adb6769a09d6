package checkin

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

// ShareAfterTimeout resolves a waiting check with the target's one location, or with none.
// Coordinates are discarded if the target's switch is off for the group, or if they have removed
// their pins since the timeout. The requester cannot tell that from a report without them.
//
// Anyone but the target gets not_found. The other refusals are not_main_phone,
// location_check_pending and timeout_share_closed.
func (s *Service) ShareAfterTimeout(ctx context.Context, caller model.Caller, checkID uuid.UUID, request api.TimeoutShareRequest) (api.LocationCheck, error) {
	sharedLocation, err := parseLocation(request.Lat, request.Lng, request.AccuracyM)
	if err != nil {
		return api.LocationCheck{}, err
	}

	return query.RunTransaction(ctx, s.db, func(tx *gorm.DB) (api.LocationCheck, error) {
		check, target, err := lockCheck(tx, caller.UserID, checkID)
		if err != nil {
			return api.LocationCheck{}, err
		}
		if err := authorizeTimeoutShare(tx, caller, check); err != nil {
			return api.LocationCheck{}, err
		}
		membership, err := query.RequireMembership(tx, check.GroupID, target.ID)
		if err != nil {
			return api.LocationCheck{}, err
		}

		now := tx.NowFunc()
		var share *model.CheckIn
		if sharedLocation.lat != nil && membership.IsTimeoutShareEnabled && !precedesErasure(check.ExpiresAt, target.LocationsRemovedAt) {
			content := submission{user: target, requestID: uuid.New(), capturedAt: now}
			share = new(content.buildCheckIn(check.GroupID, sharedLocation))
			share.Kind = api.CheckInKindTimeoutShare
			share.RequesterID = &check.RequesterID
			if err := storeCheckIns(tx, []model.CheckIn{*share}); err != nil {
				return api.LocationCheck{}, err
			}
		}
		check = check.Resolve(share, now)
		if err := query.SaveChecks(tx, check); err != nil {
			return api.LocationCheck{}, err
		}
		return check.ToAPI(), pushOutcome(tx, check, target, false)
	})
}

func authorizeTimeoutShare(tx *gorm.DB, caller model.Caller, check model.LocationCheck) error {
	if check.TargetID != caller.UserID {
		return errCheckNotFound
	}
	mainSessions, err := findMainSessions(tx, caller.UserID)
	if err != nil {
		return err
	}
	switch {
	case mainSessions[caller.UserID].ID != caller.SessionID:
		return apierror.New(api.ErrorCodeNotMainPhone, "only the account's main phone can make a timeout share")
	case check.IsPending():
		return apierror.New(api.ErrorCodeLocationCheckPending, "the check has not reached expiresAt")
	case !check.IsWaiting():
		return apierror.New(api.ErrorCodeTimeoutShareClosed, "the check is resolved and accepts no timeout share")
	default:
		return nil
	}
}
