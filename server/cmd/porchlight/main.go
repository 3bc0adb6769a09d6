// Command porchlight serves the API and its sockets, and runs the background jobs.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"porchlight/server/internal/app"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
	"porchlight/server/internal/job"
	"porchlight/server/internal/logging"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/push"
	"porchlight/server/internal/tile"
)

func main() {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		fmt.Fprintf(os.Stderr, "porchlight: invalid settings:\n%v\n", err)
		os.Exit(2)
	}

	logger := logging.NewLogger(os.Stdout, settings.LogLevel)
	slog.SetDefault(logger)
	ctx, stopCatchingSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stopCatchingSignals)

	if err := run(ctx, settings, logger); err != nil {
		fmt.Fprintf(os.Stderr, "porchlight: %v\n", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, settings config.Config, logger *slog.Logger) error {
	clock := clockwork.NewRealClock()
	db, err := database.Open(settings.DatabaseURL, settings.DatabasePoolSize, clock)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	metrics := prometheus.NewRegistry()
	metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "porchlight"),
	)

	var tiles *tile.Archive
	if settings.MapArchivePath != "" {
		if tiles, err = tile.Open(settings.MapArchivePath); err != nil {
			return fmt.Errorf("MAP_ARCHIVE_PATH: %w", err)
		}
		defer tiles.Close()
	}
	jobRunner, err := job.NewRunner(settings.RedisURL, settings.JobQueueName, logger)
	if err != nil {
		return fmt.Errorf("REDIS_URL: %w", err)
	}

	instance, err := app.New(app.Dependencies{
		Config:     settings,
		DB:         db,
		Clock:      clock,
		Logger:     logger,
		Metrics:    metrics,
		Mail:       mail.NewSMTPSender(settings),
		Push:       newPushGateway(settings, db, logger),
		Scheduler:  jobRunner,
		BcryptCost: bcrypt.DefaultCost,
		Tiles:      tiles,
	})
	if err != nil {
		return err
	}
	return serveInstance(ctx, settings, logger, instance, jobRunner, metrics)
}

func newPushGateway(settings config.Config, db *gorm.DB, logger *slog.Logger) push.Gateway {
	tokens := push.NewTokenStore(db)
	if !settings.IsPushEnabled() {
		logger.Warn("PUSH_RELAY_URL is not set: alerts reach a phone only while the app is open, or by email")
		return push.DisabledGateway{TokenStore: tokens}
	}
	return push.NewRelayGateway(tokens, settings.PushRelayURL, settings.PushIOSBundleID)
}
