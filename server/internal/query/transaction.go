package query

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

// RunTransaction runs operation in a transaction and returns its result once that has committed.
func RunTransaction[T any](ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) (T, error), options ...*sql.TxOptions) (T, error) {
	var result T
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = operation(tx)
		return err
	}, options...)
	return result, err
}

// ReadSnapshot runs several reads on one snapshot. A viewer whose membership the first read finds
// thus cannot receive what was shared after they left.
func ReadSnapshot[T any](ctx context.Context, db *gorm.DB, read func(tx *gorm.DB) (T, error)) (T, error) {
	return RunTransaction(ctx, db, read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
