// Package app wires the server together, for cmd/porchlight and for the test harness.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/activity"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/auth"
	"porchlight/server/internal/checkin"
	"porchlight/server/internal/config"
	"porchlight/server/internal/device"
	"porchlight/server/internal/emailcode"
	"porchlight/server/internal/group"
	"porchlight/server/internal/httpapi"
	"porchlight/server/internal/job"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/nudge"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/pin"
	"porchlight/server/internal/push"
	"porchlight/server/internal/realtime"
	"porchlight/server/internal/retention"
	"porchlight/server/internal/sos"
	"porchlight/server/internal/tile"
	"porchlight/server/internal/user"
)

const readinessTimeout = 2 * time.Second

// Dependencies are the parts that differ between production and tests.
type Dependencies struct {
	Config     config.Config
	DB         *gorm.DB
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Metrics    prometheus.Registerer
	Mail       mail.Sender
	Push       push.Gateway
	Scheduler  job.Scheduler
	BcryptCost int
	// Tiles is nil without a map archive.
	Tiles *tile.Archive
}

// App is one instance of the server. Its owner runs Listener, Outbox and Jobs, and shuts Hub down.
type App struct {
	Handler  http.Handler
	Hub      *realtime.Hub
	Listener *realtime.Listener
	Outbox   *outbox.Sender
	Jobs     []job.Job
}

// New wires an instance. It starts no goroutine.
func New(deps Dependencies) (*App, error) {
	db, settings, secret := deps.DB, deps.Config, []byte(deps.Config.JWTSecret)

	sessionCache := auth.NewSessionCache()
	emailCodes := emailcode.NewService(db, deps.Mail, deps.Logger, secret, deps.BcryptCost)
	authService := auth.NewService(db, emailCodes, sessionCache, secret, settings.AuthRequestsPerIPPerHour)
	pinService := pin.NewService(db, deps.BcryptCost, authService)
	server := &httpapi.Server{
		Config:   settings,
		Tiles:    deps.Tiles,
		Auth:     authService,
		Devices:  device.NewService(db, deps.Push, settings.IsPushEnabled()),
		Users:    user.NewService(db, sessionCache),
		Groups:   group.NewService(db),
		CheckIns: checkin.NewService(db, deps.Scheduler, settings.LocationCheckTimeout),
		Nudges:   nudge.NewService(db),
		Activity: activity.NewService(db),
		PINs:     pinService,
		SOS:      sos.NewService(db, pinService, deps.Scheduler),
	}
	jobs := []job.Job{authService.ExpiryJob(), server.CheckIns.ExpiryJob(), server.SOS.ReminderJob(), retention.NewJob(db)}

	hub := newHub(deps, authService)
	outboxSender := outbox.NewSender(db, deps.Clock, deps.Logger, deps.Metrics, deps.Push, deps.Mail)
	listener := realtime.NewListener(settings.DatabaseURL, deps.Logger, sessionCache, outboxSender, hub)
	server.CheckReadiness = func(ctx context.Context) error { return checkReadiness(ctx, db, listener) }

	handler, err := httpapi.NewRouter(server, httpapi.RouterOptions{
		Clock:   deps.Clock,
		Logger:  deps.Logger,
		Metrics: deps.Metrics,
		Sockets: hub,
	})
	if err != nil {
		return nil, err
	}
	return &App{Handler: handler, Hub: hub, Listener: listener, Outbox: outboxSender, Jobs: jobs}, nil
}

func newHub(deps Dependencies, authService *auth.Service) *realtime.Hub {
	hub := realtime.NewHub(realtime.HubOptions{
		DB:             deps.DB,
		Logger:         deps.Logger,
		AllowedOrigins: deps.Config.AllowedOrigins,
		ParseToken: func(token string) (userID, sessionID uuid.UUID, err error) {
			caller, err := authService.ParseToken(token)
			return caller.UserID, caller.SessionID, err
		},
	})
	promauto.With(deps.Metrics).NewGaugeFunc(prometheus.GaugeOpts{
		Name: "porchlight_sockets_open",
		Help: "WebSocket connections on this instance.",
	}, func() float64 { return float64(hub.SocketCount()) })
	return hub
}

func checkReadiness(ctx context.Context, db *gorm.DB, listener *realtime.Listener) error {
	if !listener.IsListening() {
		return apierror.New(api.ErrorCodeServiceUnavailable, "the LISTEN connection is down")
	}
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return fmt.Errorf("ping PostgreSQL: %w", err)
	}
	return nil
}
