package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
)

// TrailStarts holds, by group id, the lowest sequence number of an alert that the group may see.
// A group that the alert reached from its start has no entry, and so reads as 0.
type TrailStarts map[uuid.UUID]int64

// GormDataType names the column type, so that GORM does not treat the field as an association.
func (TrailStarts) GormDataType() string { return "jsonb" }

// Value implements driver.Valuer. A nil map is the empty object.
func (starts TrailStarts) Value() (driver.Value, error) {
	if starts == nil {
		return "{}", nil
	}
	return json.Marshal(starts)
}

// Scan implements sql.Scanner.
func (starts *TrailStarts) Scan(source any) error {
	encoded, isBytes := source.([]byte)
	if !isBytes {
		return fmt.Errorf("scan trail_starts: unsupported source type %T", source)
	}
	*starts = TrailStarts{}
	return json.Unmarshal(encoded, starts)
}
