// Package logging creates the structured logger, and keeps query values out of it.
package logging

import (
	"errors"
	"io"
	"log/slog"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const redactedText = "[redacted]"

// valueQuotingMarkers start the errors of pgx and database/sql that go on to quote a value.
var valueQuotingMarkers = []string{"unable to encode", "converting driver.Value", "sql: converting argument"}

// NewLogger returns a JSON logger that redacts the values quoted by any attribute of type error.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{
		Level: level,
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			if attribute.Value.Kind() != slog.KindAny {
				return attribute
			}
			if err, isError := attribute.Value.Any().(error); isError {
				return slog.String(attribute.Key, redactError(err))
			}
			return attribute
		},
	}))
}

func redactError(err error) string {
	message := err.Error()

	// SQLSTATE class 22 (data exception) quotes its input, and class P0 is text from a function.
	postgresErr, isPostgresErr := errors.AsType[*pgconn.PgError](err)
	if isPostgresErr && (strings.HasPrefix(postgresErr.Code, "22") || strings.HasPrefix(postgresErr.Code, "P0")) {
		message = strings.ReplaceAll(message, postgresErr.Message, redactedText)
	}
	for _, marker := range valueQuotingMarkers {
		if prefix, _, isFound := strings.Cut(message, marker); isFound {
			message = prefix + marker + " " + redactedText
		}
	}
	return message
}
