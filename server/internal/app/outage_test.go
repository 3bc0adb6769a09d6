package app_test

import (
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

// setDatabaseAvailable closes or reopens the test's own database, as a restart of PostgreSQL would.
func setDatabaseAvailable(t *testing.T, server *test.Server, isAvailable bool) {
	databaseURL, err := url.Parse(server.Config.DatabaseURL)
	require.NoError(t, err)
	databaseName := strings.TrimPrefix(databaseURL.Path, "/")
	admin, err := pgx.Connect(t.Context(), test.GetDatabaseServerURL())
	require.NoError(t, err)
	defer admin.Close(t.Context())

	_, err = admin.Exec(t.Context(), "ALTER DATABASE "+pgx.Identifier{databaseName}.Sanitize()+" ALLOW_CONNECTIONS "+strconv.FormatBool(isAvailable))
	require.NoError(t, err)
	if !isAvailable {
		_, err = admin.Exec(t.Context(), "SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1", databaseName, test.WaitTimeout.Milliseconds())
		require.NoError(t, err)
	}
	server.WaitUntil("the listener has noticed", func() bool { return server.App.Listener.IsListening() == isAvailable })
}

func TestDatabaseOutageGives503WithRetryAfter(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	setDatabaseAvailable(t, server, false)

	// More requests than pooled connections, so that both a broken and a refused connection occur.
	for range server.Config.DatabasePoolSize + 1 {
		response := ana.Patch("/me", api.ProfileRequest{DisplayName: "Anita"})
		response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
		require.Equal(t, "2", response.Header.Get("Retry-After"))
	}
}

func TestDatabaseOutageSignsNobodyOut(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	setDatabaseAvailable(t, server, false)

	setDatabaseAvailable(t, server, true)

	server.WaitUntil("the session works again", func() bool {
		status := ana.Get("/me").Status
		require.NotEqual(t, http.StatusUnauthorized, status)
		return status == http.StatusOK
	})
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	server := test.NewServer(t)
	probe := server.NewClient("")
	probe.Get("/readyz").RequireStatus(http.StatusOK)

	setDatabaseAvailable(t, server, false)

	probe.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	probe.Get("/healthz").RequireStatus(http.StatusOK)
}
