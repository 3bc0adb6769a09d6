package model

import (
	"database/sql/driver"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray is a PostgreSQL uuid[] value. Unlike a plain slice, which GORM expands into a list,
// it binds as one parameter.
type UUIDArray []uuid.UUID

// GormDataType names the column type, so that GORM does not treat the field as an association.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// Value implements driver.Valuer. A nil slice is the empty array.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// Scan implements sql.Scanner.
func (ids *UUIDArray) Scan(source any) error {
	literal, isText := source.(string)
	if !isText {
		return fmt.Errorf("scan uuid[]: unsupported source type %T", source)
	}
	*ids = UUIDArray{}
	isDelimiter := func(character rune) bool { return strings.ContainsRune("{,}", character) }
	for element := range strings.FieldsFuncSeq(literal, isDelimiter) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan uuid[]: %w", err)
		}
		*ids = append(*ids, id)
	}
	return nil
}
