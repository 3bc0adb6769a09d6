package activity

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"porchlight/server/internal/apierror"
)

const pageSize = 30

// position is a row's sort key. A page holds the rows that sort below its cursor's position, so
// rows that are added meanwhile cause no repeats or gaps.
type position struct {
	At time.Time
	ID uuid.UUID
}

// startPosition sorts above every row.
var startPosition = position{At: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

func (p position) encodeCursor() string {
	return strconv.FormatInt(p.At.UnixMicro(), 10) + "_" + p.ID.String()
}

// parseCursor returns the position in cursor, or startPosition for nil.
func parseCursor(cursor *string) (position, error) {
	if cursor == nil {
		return startPosition, nil
	}
	timeText, idText, _ := strings.Cut(*cursor, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	at := time.UnixMicro(microseconds)
	if timeErr != nil || idErr != nil || at.Before(time.Time{}) || at.After(startPosition.At) {
		return position{}, apierror.NewInvalid("cursor", "must be the nextCursor of a previous page")
	}
	return position{At: at, ID: id}, nil
}

// splitPage takes up to pageSize+1 rows, and returns the page and the next one's cursor, if any.
func splitPage[Row interface{ getPosition() position }](rows []Row) ([]Row, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(rows[pageSize-1].getPosition().encodeCursor())
}
