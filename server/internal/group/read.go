package group

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
	"porchlight/server/internal/query"
)

// recentPeriod is how long a group lists the viewer's resolved checks and nudges.
const recentPeriod = 24 * time.Hour

type groupRow struct {
	model.Group
	IsTimeoutShareEnabled bool
}

// List returns userID's groups in order of joining, in a fixed number of queries.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]api.Group, error) {
	return query.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) ([]api.Group, error) {
		return readGroups(tx, userID, nil)
	})
}

// Get returns groupID as userID sees it.
func (s *Service) Get(ctx context.Context, userID, groupID uuid.UUID) (api.Group, error) {
	return query.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (api.Group, error) {
		return readGroup(tx, userID, groupID)
	})
}

func readGroup(tx *gorm.DB, viewerID, groupID uuid.UUID) (api.Group, error) {
	groups, err := readGroups(tx, viewerID, &groupID)
	if err != nil {
		return api.Group{}, err
	}
	if len(groups) == 0 {
		return api.Group{}, apierror.NewNotFound("group")
	}
	return groups[0], nil
}

// readGroups returns the groups that viewerID is in: all of them, or only onlyGroupID if it is set.
func readGroups(tx *gorm.DB, viewerID uuid.UUID, onlyGroupID *uuid.UUID) ([]api.Group, error) {
	rows, err := findGroupRows(tx, viewerID, onlyGroupID)
	if err != nil {
		return nil, err
	}
	groupIDs := make(model.UUIDArray, len(rows))
	for index, row := range rows {
		groupIDs[index] = row.ID
	}
	checks, err := findChecks(tx, viewerID, groupIDs)
	if err != nil {
		return nil, err
	}
	nudges, err := findNudges(tx, viewerID, groupIDs)
	if err != nil {
		return nil, err
	}
	membersByGroupID, err := readMembers(tx, groupIDs, checks)
	if err != nil {
		return nil, err
	}

	groups := make([]api.Group, len(rows))
	groupsByID := make(map[uuid.UUID]*api.Group, len(rows))
	for index, row := range rows {
		groups[index] = api.Group{
			ID:                    row.ID,
			Name:                  row.Name,
			InviteCode:            row.InviteCode,
			InviteCodeExpiresAt:   row.InviteCodeExpiresAt,
			CreatedAt:             row.CreatedAt,
			IsTimeoutShareEnabled: row.IsTimeoutShareEnabled,
			Members:               membersByGroupID[row.ID],
			LocationChecks:        []api.LocationCheck{},
			Nudges:                []api.Nudge{},
		}
		groupsByID[row.ID] = &groups[index]
	}
	for _, check := range checks {
		if check.IsPending() || check.RequesterID == viewerID || check.TargetID == viewerID {
			group := groupsByID[check.GroupID]
			group.LocationChecks = append(group.LocationChecks, check.ToAPI())
		}
	}
	for _, nudge := range nudges {
		group := groupsByID[nudge.GroupID]
		group.Nudges = append(group.Nudges, nudge.ToAPI())
	}
	return groups, nil
}

func findGroupRows(tx *gorm.DB, viewerID uuid.UUID, onlyGroupID *uuid.UUID) ([]groupRow, error) {
	viewerGroups := query.ActiveMemberships(tx).
		Select("id, name, invite_code, invite_code_expires_at, created_at, is_timeout_share_enabled").
		Joins("JOIN groups ON groups.id = group_id").
		Where("user_id = ?", viewerID).Order("joined_at, group_id")
	if onlyGroupID != nil {
		viewerGroups = viewerGroups.Where("group_id = ?", *onlyGroupID)
	}
	var rows []groupRow
	if err := viewerGroups.Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read groups of user %s: %w", viewerID, err)
	}
	return rows, nil
}

// findChecks returns, as of now, the checks in groupIDs that are stored as pending and the newest
// recent one of each pair that includes viewerID.
func findChecks(tx *gorm.DB, viewerID uuid.UUID, groupIDs model.UUIDArray) ([]model.LocationCheck, error) {
	now := tx.NowFunc()
	var checks []model.LocationCheck
	err := tx.Where(`id IN (
			SELECT id FROM location_checks WHERE state = 'pending' AND group_id = ANY (@groupIDs)
			UNION ALL (
				SELECT DISTINCT ON (group_id, requester_id, target_id) id FROM location_checks
				WHERE (requester_id = @viewerID OR target_id = @viewerID) AND created_at > @since
					AND group_id = ANY (@groupIDs) AND NOT is_archived
				ORDER BY group_id, requester_id, target_id, created_at DESC, resolved_at DESC
			)
		)`, sql.Named("groupIDs", groupIDs), sql.Named("viewerID", viewerID), sql.Named("since", now.Add(-recentPeriod))).
		Order("created_at, id").Find(&checks).Error
	if err != nil {
		return nil, fmt.Errorf("read location checks for user %s: %w", viewerID, err)
	}
	for index, check := range checks {
		checks[index] = check.AsOf(now)
	}
	return checks, nil
}

// findNudges returns the newest recent nudge in groupIDs of each pair that includes viewerID.
func findNudges(tx *gorm.DB, viewerID uuid.UUID, groupIDs model.UUIDArray) ([]model.Nudge, error) {
	var nudges []model.Nudge
	err := tx.Select("DISTINCT ON (group_id, from_id, to_id) id, group_id, from_id, to_id, created_at").
		Where("from_id = ? OR to_id = ?", viewerID, viewerID).
		Where("created_at > ? AND group_id = ANY (?) AND NOT is_archived", tx.NowFunc().Add(-recentPeriod), groupIDs).
		Order("group_id, from_id, to_id, created_at DESC").Find(&nudges).Error
	if err != nil {
		return nil, fmt.Errorf("read nudges for user %s: %w", viewerID, err)
	}
	return nudges, nil
}
