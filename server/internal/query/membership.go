package query

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
)

// ActiveMemberships starts a query over the memberships of current members.
func ActiveMemberships(tx *gorm.DB) *gorm.DB {
	return tx.Model(&model.Membership{}).Where("memberships.status = 'active'")
}

// RequireMembership returns userID's membership of groupID, or not_found unless it is active.
func RequireMembership(tx *gorm.DB, groupID, userID uuid.UUID) (model.Membership, error) {
	var membership model.Membership
	err := ActiveMemberships(tx).Where("group_id = ? AND user_id = ?", groupID, userID).Take(&membership).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Membership{}, apierror.NewNotFound("group or member")
	}
	if err != nil {
		return model.Membership{}, fmt.Errorf("read membership of user %s in group %s: %w", userID, groupID, err)
	}
	return membership, nil
}

// RequireMembers returns not_found unless each of userIDs is an active member of groupID.
func RequireMembers(tx *gorm.DB, groupID uuid.UUID, userIDs ...uuid.UUID) error {
	for _, userID := range userIDs {
		if _, err := RequireMembership(tx, groupID, userID); err != nil {
			return err
		}
	}
	return nil
}

// ListActiveGroupIDs returns the groups that userID is in, in id order, which is their lock order.
func ListActiveGroupIDs(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var groupIDs []uuid.UUID
	err := ActiveMemberships(tx).Where("user_id = ?", userID).Order("group_id").Pluck("group_id", &groupIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list groups of user %s: %w", userID, err)
	}
	return groupIDs, nil
}

// LockGroup locks the row of groupID until tx ends, or returns not_found. Call it after LockUsers.
func LockGroup(tx *gorm.DB, groupID uuid.UUID) (model.Group, error) {
	var group model.Group
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&group, "id = ?", groupID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Group{}, apierror.NewNotFound("group or member")
	}
	if err != nil {
		return model.Group{}, fmt.Errorf("lock group %s: %w", groupID, err)
	}
	return group, nil
}
