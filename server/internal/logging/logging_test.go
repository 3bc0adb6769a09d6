package logging_test

import (
	"bytes"
	"fmt"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/logging"
	"porchlight/server/test"
)

func TestLoggerRedactsTheValueThatAFailedQueryQuotes(t *testing.T) {
	const secret = "ana@example.com"
	db := test.NewServer(t).DB
	errorsByCause := map[string]error{
		"PostgreSQL cannot parse it":  db.Exec("SELECT ?::text::uuid", secret).Error,
		"pgx cannot encode it":        db.Exec("SELECT ?::bool", struct{ Email string }{secret}).Error,
		"database/sql cannot scan it": db.Raw("SELECT ?::text", secret).Row().Scan(new(int)),
	}
	for cause, err := range errorsByCause {
		t.Run(cause, func(t *testing.T) {
			require.ErrorContains(t, err, secret)
			var output bytes.Buffer

			logging.NewLogger(&output, slog.LevelInfo).Error("request", "error", fmt.Errorf("store user: %w", err))

			require.Contains(t, output.String(), "store user")
			require.NotContains(t, output.String(), secret)
		})
	}
}
