package sos

import (
	"context"
	_ "embed"
	"fmt"
	"time"

	"porchlight/server/internal/event"
)

//go:embed store_uploads.sql
var storeUploadsStatement string

// uploadColumns holds a batch as the parallel arrays that storeUploadsStatement unnests.
type uploadColumns struct {
	// One element per upload. pgx encodes [16]byte directly, but uuid.UUID through its text form.
	sosIDs, userIDs, sessionIDs [][16]byte
	newestSequenceNumbers       []*int64
	eventPayloads               [][]byte

	// One element per point.
	uploadNumbers, sequenceNumbers []int64
	lats, lngs                     []float64
	accuraciesM                    []*float64
	batteryPercents                []*int
	times                          []time.Time
}

func (c *uploadColumns) appendUpload(upload pointUpload) {
	c.sosIDs = append(c.sosIDs, upload.sosID)
	c.userIDs = append(c.userIDs, upload.caller.UserID)
	c.sessionIDs = append(c.sessionIDs, upload.caller.SessionID)
	c.eventPayloads = append(c.eventPayloads, upload.eventPayload)

	var newestSequenceNumber *int64
	for index, point := range upload.points {
		c.uploadNumbers = append(c.uploadNumbers, int64(len(c.sosIDs)))
		c.sequenceNumbers = append(c.sequenceNumbers, point.SequenceNumber)
		c.lats = append(c.lats, point.Lat)
		c.lngs = append(c.lngs, point.Lng)
		c.accuraciesM = append(c.accuraciesM, point.AccuracyM)
		c.batteryPercents = append(c.batteryPercents, point.BatteryPercent)
		c.times = append(c.times, point.At)
		newestSequenceNumber = &upload.points[index].SequenceNumber
	}
	c.newestSequenceNumbers = append(c.newestSequenceNumbers, newestSequenceNumber)
}

// storeUploads commits uploads together, and reports for each whether its alert accepted it.
func (s *Service) storeUploads(ctx context.Context, uploads []pointUpload) ([]bool, error) {
	var c uploadColumns
	for _, upload := range uploads {
		c.appendUpload(upload)
	}
	// The statement goes to GORM's pool directly, since GORM would expand each slice into a list.
	rows, err := s.db.ConnPool.QueryContext(ctx, storeUploadsStatement,
		c.sosIDs, c.userIDs, c.sessionIDs, c.newestSequenceNumbers, c.eventPayloads,
		c.uploadNumbers, c.sequenceNumbers, c.lats, c.lngs, c.accuraciesM, c.batteryPercents, c.times,
		event.Channel, event.MaxGroupsPerNotification)
	if err != nil {
		return nil, fmt.Errorf("insert a batch of %d uploads: %w", len(uploads), err)
	}
	defer rows.Close()

	isAccepted := make([]bool, len(uploads))
	for rows.Next() {
		var uploadNumber, notificationCount int64
		if err := rows.Scan(&uploadNumber, &notificationCount); err != nil {
			return nil, fmt.Errorf("scan an accepted upload: %w", err)
		}
		isAccepted[uploadNumber-1] = true
	}
	// A failed commit is reported after the last row.
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("commit a batch of %d uploads: %w", len(uploads), err)
	}
	return isAccepted, nil
}
