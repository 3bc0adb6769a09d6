package test

import (
	"cmp"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/goosemigrator"
	"github.com/stretchr/testify/require"

	"porchlight/server/migrations"
)

// DumpTables returns the rows of every table in the schema as text, by table name.
func (s *Server) DumpTables() map[string]string {
	s.T.Helper()
	var tableNames []string
	require.NoError(s.T, s.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tableNames).Error)

	rowsByTable := make(map[string]string, len(tableNames))
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(s.T, s.DB.Raw("SELECT to_json(record)::text FROM "+tableName+" AS record ORDER BY 1").Scan(&rows).Error)
		rowsByTable[tableName] = strings.Join(rows, "\n")
	}
	return rowsByTable
}

// CountRows returns the number of rows in tableName.
func (s *Server) CountRows(tableName string) int {
	s.T.Helper()
	var rowCount int64
	require.NoError(s.T, s.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

// GetDatabaseServerURL returns TEST_DATABASE_URL, or the local server's URL. Its role must be able
// to create roles and databases.
func GetDatabaseServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable")
}

// CreateDatabase returns the URL of a new, migrated database on the server at TEST_DATABASE_URL.
// It waits while databaseSlotCount other tests have one.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	reserveDatabaseSlot(t)
	serverURL, err := url.Parse(GetDatabaseServerURL())
	require.NoError(t, err, "TEST_DATABASE_URL")
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  strings.TrimPrefix(serverURL.Path, "/"),
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}, goosemigrator.New(".", goosemigrator.WithFS(migrations.Files))).URL()
}
