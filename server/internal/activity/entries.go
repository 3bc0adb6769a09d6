package activity

import (
	"context"
	_ "embed"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/model"
)

//go:embed entries.sql
var entriesSQL string

type entryRow struct {
	Type               api.ActivityType
	At                 time.Time
	ID                 uuid.UUID
	GroupIDs           model.UUIDArray `gorm:"column:group_ids;type:uuid[]"`
	ActorID            uuid.UUID
	ActorName          string
	ActorPhotoID       *uuid.UUID
	CounterpartID      *uuid.UUID
	CounterpartName    string
	CounterpartPhotoID *uuid.UUID
	HasLocation        *bool
	PlaceLabel         *string
	CheckState         api.LocationCheckState
	CheckOutcome       api.LocationCheckOutcome
	CheckExpiresAt     time.Time
	EndedAt            *time.Time
	DeviceName         *string
}

func (r entryRow) getPosition() position {
	return position{At: r.At, ID: r.ID}
}

// ListEntries returns the page after cursor of what happened in viewerID's groups and of the
// viewer's sign-ins, newest first. An entry names only groups that the viewer is in.
func (s *Service) ListEntries(ctx context.Context, viewerID uuid.UUID, cursor *string) (api.ActivityPage, error) {
	before, err := parseCursor(cursor)
	if err != nil {
		return api.ActivityPage{}, err
	}
	var rows []entryRow
	parameters := map[string]any{"viewerID": viewerID, "beforeAt": before.At, "beforeID": before.ID, "rowLimit": pageSize + 1}
	if err := s.db.WithContext(ctx).Raw(entriesSQL, parameters).Find(&rows).Error; err != nil {
		return api.ActivityPage{}, fmt.Errorf("read activity for user %s: %w", viewerID, err)
	}

	rows, nextCursor := splitPage(rows)
	now := s.db.NowFunc()
	entries := make([]api.ActivityEntry, len(rows))
	for index, row := range rows {
		entries[index] = row.toAPI(now)
	}
	return api.ActivityPage{Entries: entries, NextCursor: nextCursor}, nil
}

func (r entryRow) toAPI(now time.Time) api.ActivityEntry {
	entry := api.ActivityEntry{
		ID:          string(r.Type) + "_" + r.getPosition().encodeCursor(),
		Type:        r.Type,
		At:          r.At,
		Actor:       api.Person{UserID: r.ActorID, DisplayName: r.ActorName, PhotoID: r.ActorPhotoID},
		GroupIds:    append([]uuid.UUID{}, r.GroupIDs...),
		HasLocation: r.HasLocation,
		PlaceLabel:  r.PlaceLabel,
		EndedAt:     r.EndedAt,
		DeviceName:  r.DeviceName,
	}
	if r.CounterpartID != nil {
		entry.Counterpart = &api.Person{UserID: *r.CounterpartID, DisplayName: r.CounterpartName, PhotoID: r.CounterpartPhotoID}
	}
	if r.Type == api.ActivityTypeLocationCheck {
		check := model.LocationCheck{State: r.CheckState, Outcome: r.CheckOutcome, ExpiresAt: r.CheckExpiresAt}.AsOf(now)
		entry.CheckState, entry.CheckOutcome = &check.State, &check.Outcome
	}
	if r.Type == api.ActivityTypeSOS {
		entry.SOSID = &r.ID
	}
	return entry
}
