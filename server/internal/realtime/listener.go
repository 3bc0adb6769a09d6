package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"

	"porchlight/server/internal/event"
)

const (
	// listenerPingInterval and listenerTimeout together bound how long a dead connection goes unnoticed.
	listenerPingInterval = 5 * time.Second
	listenerTimeout      = 10 * time.Second
	listenerRetryDelay   = 500 * time.Millisecond
	// listenerApplicationName identifies the connection in pg_stat_activity.
	listenerApplicationName = "porchlight-listener"
)

// Listener owns the instance's LISTEN connection, which is separate from the database pool.
type Listener struct {
	databaseURL string
	logger      *slog.Logger
	subscribers []event.Subscriber
	isListening atomic.Bool
}

// NewListener returns a listener that calls subscribers in the given order.
func NewListener(databaseURL string, logger *slog.Logger, subscribers ...event.Subscriber) *Listener {
	return &Listener{databaseURL: databaseURL, logger: logger, subscribers: subscribers}
}

// IsListening reports whether the instance is receiving notifications.
func (l *Listener) IsListening() bool {
	return l.isListening.Load()
}

// Run listens until ctx is done, and reconnects after every failure.
func (l *Listener) Run(ctx context.Context) {
	for attempt := 0; ; attempt++ {
		err := l.listen(ctx)
		wasListening := l.IsListening()
		if wasListening {
			l.setListening(false)
		}
		if ctx.Err() != nil {
			return
		}
		// One entry per outage, not one per attempt.
		if wasListening || attempt == 0 {
			l.logger.Error("LISTEN connection is down; refusing sockets until it is restored", "error", err)
		}
		select {
		case <-time.After(listenerRetryDelay):
		case <-ctx.Done():
			return
		}
	}
}

// listen runs one connection, and returns the error that ended it.
func (l *Listener) listen(ctx context.Context) error {
	connectionConfig, err := pgx.ParseConfig(l.databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	connectionConfig.RuntimeParams["application_name"] = listenerApplicationName
	connectCtx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectCtx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	// Close releases the connection even when it fails to send its termination message.
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(connectCtx, "LISTEN "+event.Channel); err != nil {
		return fmt.Errorf("listen on channel %s: %w", event.Channel, err)
	}

	l.setListening(true)
	l.logger.Info("LISTEN connection is up")
	for {
		if err := l.dispatchUntilNextPing(ctx, connection); err != nil {
			return err
		}
		if err := pingConnection(ctx, connection); err != nil {
			return err
		}
	}
}

func (l *Listener) dispatchUntilNextPing(ctx context.Context, connection *pgx.Conn) error {
	intervalCtx, cancel := context.WithTimeout(ctx, listenerPingInterval)
	defer cancel()
	for {
		received, err := connection.WaitForNotification(intervalCtx)
		if errors.Is(err, context.DeadlineExceeded) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("wait for notification: %w", err)
		}
		// A notification that cannot be decoded may be a revocation, so it counts as a lost one.
		var notification event.Notification
		if err := json.Unmarshal([]byte(received.Payload), &notification); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		for _, subscriber := range l.subscribers {
			subscriber.HandleNotification(notification)
		}
	}
}

func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	if err := connection.Ping(ctx); err != nil {
		return fmt.Errorf("ping: %w", err)
	}
	return nil
}

func (l *Listener) setListening(isListening bool) {
	for _, subscriber := range l.subscribers {
		subscriber.SetListening(isListening)
	}
	l.isListening.Store(isListening)
}
