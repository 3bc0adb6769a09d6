package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"porchlight/server/internal/app"
	"porchlight/server/internal/config"
	"porchlight/server/internal/httpapi"
	"porchlight/server/internal/job"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = 2 * httpapi.UploadTimeout
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	shutdownTimeout   = 20 * time.Second
)

// serveInstance runs every part of instance until ctx is done or one of them fails. It then
// finishes the requests and deliveries in progress, and closes the sockets.
func serveInstance(ctx context.Context, settings config.Config, logger *slog.Logger, instance *app.App, jobRunner *job.Runner, metrics prometheus.Gatherer) error {
	parts, ctx := errgroup.WithContext(ctx)

	// The listener outlives the sockets, so that they close as "going away" and not as a fault.
	listenerCtx, stopListener := context.WithCancel(context.WithoutCancel(ctx))
	defer stopListener()
	parts.Go(func() error {
		instance.Listener.Run(listenerCtx)
		return nil
	})
	parts.Go(func() error {
		defer stopListener()
		defer instance.Hub.Shutdown()
		return serveHTTP(ctx, logger, "LISTEN_ADDRESS", settings.ListenAddress, instance.Handler)
	})
	parts.Go(func() error {
		instance.Outbox.Run(ctx)
		return nil
	})
	parts.Go(func() error { return jobRunner.Run(ctx, instance.Jobs...) })
	if settings.MetricsAddress != "" {
		routes := http.NewServeMux()
		routes.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
		parts.Go(func() error { return serveHTTP(ctx, logger, "METRICS_ADDRESS", settings.MetricsAddress, routes) })
	}

	if err := parts.Wait(); err != nil {
		return err
	}
	logger.Info("stopped")
	return nil
}

// serveHTTP serves handler on address, the value of setting, until ctx is done.
func serveHTTP(ctx context.Context, logger *slog.Logger, setting, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", setting, err)
	}
	logger.Info("listening", "setting", setting, "address", listener.Addr().String())

	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrs := make(chan error, 1)
	go func() { serveErrs <- server.Serve(listener) }()

	select {
	case err := <-serveErrs:
		return fmt.Errorf("serve on %s: %w", setting, err)
	case <-ctx.Done():
	}
	logger.Info("shutting down", "setting", setting)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("finish requests on %s: %w", setting, err)
	}
	return nil
}
