package checkin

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
	"porchlight/server/internal/capturetime"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
	"porchlight/server/internal/text"
)

const (
	maxPlaceLabelLength = 40
	historyLength       = 20
)

// submission is one request's content, from which each group's check-in is made.
type submission struct {
	user       model.User
	sessionID  uuid.UUID
	requestID  uuid.UUID
	location   location
	capturedAt time.Time
}

// Create posts a check-in to those of request.GroupIds that the caller is in, or returns not_found
// if there is none. It answers the checks that were pending on the user when it was captured; a
// check's group that the request does not name gets a check-in without a location.
//
// A repeat writes nothing, and returns what remains of the first request's check-ins.
func (s *Service) Create(ctx context.Context, caller model.Caller, request api.CheckInRequest) ([]api.CheckIn, error) {
	sharedLocation, err := parseLocation(request.Lat, request.Lng, request.AccuracyM)
	if err != nil {
		return nil, err
	}
	sharedLocation.placeLabel, err = text.ParseOptionalName("placeLabel", request.PlaceLabel, maxPlaceLabelLength)
	if err != nil {
		return nil, err
	}

	// Waiting for a connection or a lock must not make the check-in seem newer than an erasure.
	capturedAt := capturetime.Resolve(s.db.NowFunc(), request.CapturedAt, request.SentAt, request.LastServerTime)
	return query.RunTransaction(ctx, s.db, func(tx *gorm.DB) ([]api.CheckIn, error) {
		user, err := query.LockCaller(tx, caller.UserID)
		if err != nil {
			return nil, err
		}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.CheckInRequest{UserID: user.ID, ID: request.ID})
		if insertion.Error != nil {
			return nil, fmt.Errorf("record check-in request %s: %w", request.ID, insertion.Error)
		}
		if insertion.RowsAffected > 0 {
			content := submission{user: user, sessionID: caller.SessionID, requestID: request.ID, location: sharedLocation, capturedAt: capturedAt}
			if err := postCheckIn(tx, content, request.GroupIds); err != nil {
				return nil, err
			}
		}
		return findCheckIns(tx.Where("user_id = ? AND request_id = ?", user.ID, request.ID).Order("group_id"))
	})
}

// ListByMember returns the newest check-ins of memberID in groupID. It returns not_found unless
// both viewerID and memberID are in the group.
func (s *Service) ListByMember(ctx context.Context, viewerID, groupID, memberID uuid.UUID) ([]api.CheckIn, error) {
	return query.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) ([]api.CheckIn, error) {
		if err := query.RequireMembers(tx, groupID, viewerID, memberID); err != nil {
			return nil, err
		}
		return findCheckIns(tx.Where("group_id = ? AND user_id = ?", groupID, memberID).Order("created_at DESC").Limit(historyLength))
	})
}

func findCheckIns(selection *gorm.DB) ([]api.CheckIn, error) {
	var rows []model.CheckIn
	if err := selection.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read check-ins: %w", err)
	}
	checkIns := make([]api.CheckIn, len(rows))
	for index, row := range rows {
		checkIns[index] = row.ToAPI()
	}
	return checkIns, nil
}

func postCheckIn(tx *gorm.DB, content submission, groupIDs model.UUIDArray) error {
	// A check that was requested after the capture is not affected.
	checks, err := query.LockUnresolvedChecks(tx, "target_id = ? AND created_at <= ?", content.user.ID, content.capturedAt)
	if err != nil {
		return err
	}
	now := tx.NowFunc()
	for index, check := range checks {
		checks[index] = check.AsOf(now)
	}

	checkIns, err := buildNamedCheckIns(tx, content, groupIDs)
	if err != nil {
		return err
	}
	checkIns = addCheckResponses(checkIns, content, checks)
	if err := storeCheckIns(tx, checkIns); err != nil {
		return err
	}
	return resolveChecks(tx, content, checks, checkIns, now)
}

// buildNamedCheckIns returns a check-in for each of groupIDs that the user is in.
func buildNamedCheckIns(tx *gorm.DB, content submission, groupIDs model.UUIDArray) ([]model.CheckIn, error) {
	var memberships []model.Membership
	err := query.ActiveMemberships(tx).Where("user_id = ? AND group_id = ANY (?)", content.user.ID, groupIDs).Find(&memberships).Error
	if err != nil {
		return nil, fmt.Errorf("read memberships of user %s: %w", content.user.ID, err)
	}
	if len(memberships) == 0 {
		return nil, apierror.New(api.ErrorCodeNotFound, "the caller is in none of groupIds")
	}

	checkIns := make([]model.CheckIn, len(memberships))
	for index, membership := range memberships {
		sharedLocation := content.location
		if precedesErasure(content.capturedAt, membership.LeftAt) || precedesErasure(content.capturedAt, content.user.LocationsRemovedAt) {
			sharedLocation = location{}
		}
		checkIns[index] = content.buildCheckIn(membership.GroupID, sharedLocation)
	}
	return checkIns, nil
}

// addCheckResponses marks the check-in of each pending check's group as its response, adding one
// without a location where the group has none. The oldest check in a group names the requester.
func addCheckResponses(checkIns []model.CheckIn, content submission, checks []model.LocationCheck) []model.CheckIn {
	for _, check := range checks {
		if !check.IsPending() {
			continue
		}
		if findGroupCheckIn(checkIns, check.GroupID) == nil {
			checkIns = append(checkIns, content.buildCheckIn(check.GroupID, location{}))
		}
		if response := findGroupCheckIn(checkIns, check.GroupID); response.RequesterID == nil {
			response.Kind = api.CheckInKindCheckResponse
			response.RequesterID = &check.RequesterID
		}
	}
	return checkIns
}

// resolveChecks answers the pending checks, and closes the timed-out ones to a timeout share.
func resolveChecks(tx *gorm.DB, content submission, checks []model.LocationCheck, checkIns []model.CheckIn, now time.Time) error {
	for _, check := range checks {
		checkIn := findGroupCheckIn(checkIns, check.GroupID)
		switch {
		case check.IsPending():
			check = check.Resolve(checkIn, now)
			if err := pushAnswer(tx, check, content.sessionID); err != nil {
				return err
			}
		case check.IsWaiting():
			check = check.Resolve(nil, now)
		}
		if err := query.SaveChecks(tx, check); err != nil {
			return err
		}
		if err := pushOutcome(tx, check, content.user, checkIn != nil); err != nil {
			return err
		}
	}
	return nil
}

// findGroupCheckIn returns the element of checkIns for groupID, or nil.
func findGroupCheckIn(checkIns []model.CheckIn, groupID uuid.UUID) *model.CheckIn {
	index := slices.IndexFunc(checkIns, func(checkIn model.CheckIn) bool { return checkIn.GroupID == groupID })
	if index < 0 {
		return nil
	}
	return &checkIns[index]
}

// precedesErasure reports whether capturedAt is before erasedAt, which may be nil.
func precedesErasure(capturedAt time.Time, erasedAt *time.Time) bool {
	return erasedAt != nil && capturedAt.Before(*erasedAt)
}

func (s submission) buildCheckIn(groupID uuid.UUID, sharedLocation location) model.CheckIn {
	return model.CheckIn{
		ID:         uuid.New(),
		RequestID:  s.requestID,
		GroupID:    groupID,
		UserID:     s.user.ID,
		Kind:       api.CheckInKindManual,
		Lat:        sharedLocation.lat,
		Lng:        sharedLocation.lng,
		AccuracyM:  sharedLocation.accuracyM,
		PlaceLabel: sharedLocation.placeLabel,
		CreatedAt:  s.capturedAt,
	}
}
