// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/jonboulle/clockwork"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"porchlight/server/migrations"
)

const (
	connectTimeout        = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
)

// Open connects with at most poolSize connections. The result's NowFunc reads clock, in UTC and
// at PostgreSQL's precision.
func Open(databaseURL string, poolSize int, clock clockwork.Clock) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimestampsAsUTC))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints SQL with its values. Callers log the errors that they receive instead.
		Logger:                 logger.Discard,
		NowFunc:                func() time.Time { return clock.Now().UTC().Truncate(time.Microsecond) },
		SkipDefaultTransaction: true,
		TranslateError:         true,
		// A cached "SELECT *" would fail after another instance's migration adds a column.
		QueryFields: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

func scanTimestampsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Migrate applies pending migrations under an advisory lock, so instances may start together.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// transientStatePrefixes are the SQLSTATE classes for connection failures, deadlocks, exhausted
// resources and shutdowns, and the state of a primary that has become read-only.
var transientStatePrefixes = []string{"08", "40", "53", "57", "25006"}

// IsUnavailable reports whether err is a failure to reach PostgreSQL, which a retry may fix.
func IsUnavailable(err error) bool {
	if _, isConnectErr := errors.AsType[*pgconn.ConnectError](err); isConnectErr {
		return true
	}
	if postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err); isPostgresErr {
		return slices.ContainsFunc(transientStatePrefixes, func(prefix string) bool {
			return strings.HasPrefix(postgresErr.Code, prefix)
		})
	}
	// context.DeadlineExceeded is a net.Error too.
	_, isNetworkErr := errors.AsType[net.Error](err)
	return isNetworkErr || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, sql.ErrTxDone)
}
