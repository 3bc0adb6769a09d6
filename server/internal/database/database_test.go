package database_test

import (
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight/server/internal/database"
	"porchlight/server/test"
)

func TestMigrateSucceedsWhenInstancesStartTogether(t *testing.T) {
	db, err := database.Open(test.CreateDatabase(t), 4, clockwork.NewRealClock())
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	defer pool.Close()
	require.NoError(t, db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)

	var instances errgroup.Group
	for range 2 {
		instances.Go(func() error { return database.Migrate(t.Context(), pool) })
	}

	require.NoError(t, instances.Wait())
	require.True(t, db.Migrator().HasTable("users"))
}
