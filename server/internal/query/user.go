// Package query holds the queries that several rule packages need. Each takes the transaction.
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

// LockUsers locks the rows of userIDs until tx ends, and returns those that exist. Every write but
// SOS points calls it first, once, which serializes the writes that concern a user. Locking in id
// order prevents deadlocks.
func LockUsers(tx *gorm.DB, userIDs ...uuid.UUID) (map[uuid.UUID]model.User, error) {
	var users []model.User
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id IN ?", userIDs).Order("id").Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("lock %d users: %w", len(userIDs), err)
	}

	usersByID := make(map[uuid.UUID]model.User, len(users))
	for _, user := range users {
		usersByID[user.ID] = user
	}
	return usersByID, nil
}

// LockCaller is LockUsers for a write that concerns the caller alone. It returns unauthorized if
// the account was deleted after the request was authenticated.
func LockCaller(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	usersByID, err := LockUsers(tx, userID)
	if err != nil {
		return model.User{}, err
	}
	user, exists := usersByID[userID]
	if !exists {
		return model.User{}, apierror.NewAccountDeleted()
	}
	return user, nil
}

// GetCaller is LockCaller without the lock.
func GetCaller(tx *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := tx.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.User{}, apierror.NewAccountDeleted()
	}
	if err != nil {
		return model.User{}, fmt.Errorf("read user %s: %w", userID, err)
	}
	return user, nil
}
