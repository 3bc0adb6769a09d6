// Package migrations embeds the SQL files that goose applies at start-up.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
