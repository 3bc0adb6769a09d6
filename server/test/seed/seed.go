// Package seed inserts many signed-in users directly, for load and fault tests.
package seed

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/auth"
	"porchlight/server/internal/model"
)

const (
	// GroupSize is the number of members in each seeded group.
	GroupSize       = 5
	insertBatchSize = 1000
)

// Phone is a seeded user with a session and an active SOS. Phones i and j share a group if
// i/GroupSize equals j/GroupSize.
type Phone struct {
	Token   string
	SOSID   uuid.UUID
	GroupID uuid.UUID
}

type seedRows struct {
	users       []model.User
	sessions    []model.Session
	groups      []model.Group
	memberships []model.Membership
	alerts      []model.SOSAlert
}

// InsertPhones seeds phoneCount phones, with tokens signed by jwtSecret. It refuses a database
// that has users.
func InsertPhones(db *gorm.DB, phoneCount int, jwtSecret string) ([]Phone, error) {
	var userCount int64
	if err := db.Model(&model.User{}).Count(&userCount).Error; err != nil {
		return nil, fmt.Errorf("count users: %w", err)
	}
	if userCount > 0 {
		return nil, errors.New("the database to seed must have no users")
	}

	rows := buildRows(phoneCount, db.NowFunc())
	for _, table := range []any{rows.users, rows.sessions, rows.groups, rows.memberships, rows.alerts} {
		if err := db.CreateInBatches(table, insertBatchSize).Error; err != nil {
			return nil, fmt.Errorf("insert %T: %w", table, err)
		}
	}
	// Otherwise autovacuum would do this work during a measurement.
	if err := db.Exec("VACUUM ANALYZE users, sessions, groups, memberships, sos_alerts").Error; err != nil {
		return nil, fmt.Errorf("analyze seeded tables: %w", err)
	}

	phones := make([]Phone, phoneCount)
	for index, session := range rows.sessions {
		caller := model.Caller{UserID: session.UserID, SessionID: session.ID}
		token, err := auth.SignToken([]byte(jwtSecret), caller, session.ExpiresAt)
		if err != nil {
			return nil, err
		}
		phones[index] = Phone{Token: token, SOSID: rows.alerts[index].ID, GroupID: rows.memberships[index].GroupID}
	}
	return phones, nil
}

func buildRows(phoneCount int, now time.Time) seedRows {
	var rows seedRows
	expiresAt := now.Add(auth.SessionLifetime)
	for index := range phoneCount {
		name := fmt.Sprintf("load%d", index)
		if index%GroupSize == 0 {
			rows.groups = append(rows.groups,
				model.Group{ID: uuid.New(), Name: name, InviteCode: name, InviteCodeExpiresAt: now, CreatedAt: now})
		}
		userID, groupID := uuid.New(), rows.groups[index/GroupSize].ID
		rows.users = append(rows.users, model.User{ID: userID, Email: name + "@example.com", DisplayName: &name, CreatedAt: now})
		rows.sessions = append(rows.sessions, model.Session{
			ID: uuid.New(), UserID: userID, DeviceName: name, IsMainPhone: true,
			TimeoutShareCapability: api.TimeoutShareCapabilityNone, CreatedAt: now, LastUsedAt: now, ExpiresAt: expiresAt,
		})
		rows.memberships = append(rows.memberships,
			model.Membership{GroupID: groupID, UserID: userID, Status: model.MembershipActive, JoinedAt: now})
		rows.alerts = append(rows.alerts, model.SOSAlert{
			ID: uuid.New(), UserID: userID, GroupIDs: model.UUIDArray{groupID}, State: api.SOSStateActive,
			StartedAt: now, AlertedAt: now,
		})
	}
	return rows
}
