package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

type shareRow struct {
	ID            uuid.UUID
	At            time.Time
	Cause         api.LocationShareCause
	GroupNames    []string `gorm:"serializer:json"`
	RequesterName *string
	PlaceLabel    *string
	EndedAt       *time.Time
	SeenCount     *int
}

func (r shareRow) getPosition() position {
	return position{At: r.At, ID: r.ID}
}

// ListLocationShares returns the page after cursor of userID's location shares, newest first.
func (s *Service) ListLocationShares(ctx context.Context, userID uuid.UUID, cursor *string) (api.LocationSharePage, error) {
	before, err := parseCursor(cursor)
	if err != nil {
		return api.LocationSharePage{}, err
	}
	var rows []shareRow
	err = s.db.WithContext(ctx).Raw(`
		SELECT shares.id, shares.created_at AS at, cause, to_json(group_names) AS group_names, place_label,
			requesters.display_name AS requester_name, alerts.cancelled_at AS ended_at,
			CASE WHEN cause = 'sos' THEN (SELECT count(*) FROM sos_receipts WHERE sos_id = alerts.id) END AS seen_count
		FROM location_shares shares
		LEFT JOIN users requesters ON requesters.id = requester_id
		LEFT JOIN sos_alerts alerts ON alerts.id = shares.id AND cause = 'sos'
		WHERE shares.user_id = ? AND (shares.created_at, shares.id) < (?, ?)
		ORDER BY shares.created_at DESC, shares.id DESC
		LIMIT ?`, userID, before.At, before.ID, pageSize+1).Find(&rows).Error
	if err != nil {
		return api.LocationSharePage{}, fmt.Errorf("read location shares of user %s: %w", userID, err)
	}

	rows, nextCursor := splitPage(rows)
	shares := make([]api.LocationShare, len(rows))
	for index, row := range rows {
		shares[index] = api.LocationShare{
			ID:            row.ID,
			At:            row.At,
			Cause:         row.Cause,
			GroupNames:    row.GroupNames,
			RequesterName: row.RequesterName,
			PlaceLabel:    row.PlaceLabel,
			EndedAt:       row.EndedAt,
			SeenCount:     row.SeenCount,
		}
	}
	return api.LocationSharePage{Shares: shares, NextCursor: nextCursor}, nil
}
