// Package test runs the real server under httptest, on a PostgreSQL database of its own, with fake
// mail, push and clock.
//
// Nothing happens by time alone. A test advances Clock, and then calls RunJobs or reads pushes and
// mail, which delivers whatever is due.
package test

import (
	"cmp"
	"context"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"porchlight/server/internal/app"
	"porchlight/server/internal/config"
	"porchlight/server/internal/database"
	"porchlight/server/internal/logging"
	"porchlight/server/internal/push"
	"porchlight/server/internal/tile"
)

// WaitTimeout bounds every wait for a condition. It is generous, for a loaded machine.
const WaitTimeout = 30 * time.Second

const waitInterval = 5 * time.Millisecond

// StartTime is what Clock reads at first.
var StartTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// Server is one instance. Instances from StartInstance share everything but App, DB, Metrics and the address.
type Server struct {
	T          testing.TB
	URL        string
	HTTPClient *http.Client
	Config     config.Config
	App        *app.App
	DB         *gorm.DB
	Metrics    *prometheus.Registry
	Clock      *clockwork.FakeClock
	Mail       *FakeMail
	Push       *FakePush
	Scheduler  *FakeScheduler
	Logs       *LogBuffer

	environment map[string]string
}

// Option changes the environment from which the server reads its settings.
type Option func(environment map[string]string)

// WithSetting sets one environment variable.
func WithSetting(name, value string) Option {
	return func(environment map[string]string) { environment[name] = value }
}

// GetRedisURL returns TEST_REDIS_URL, or the local server's URL. The harness itself needs no Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://127.0.0.1:6379")
}

// NewServer starts a server on a new database, and stops it when t ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	shared := &Server{
		T:         t,
		Clock:     clockwork.NewFakeClockAt(StartTime),
		Mail:      &FakeMail{},
		Scheduler: &FakeScheduler{},
		Logs:      &LogBuffer{},
		environment: map[string]string{
			"DATABASE_URL":       CreateDatabase(t),
			"DATABASE_POOL_SIZE": "4",
			"REDIS_URL":          GetRedisURL(),
			"JWT_SECRET":         strings.Repeat("test", 8),
			"SMTP_HOST":          "127.0.0.1",
			"MAIL_FROM":          "Porchlight <porchlight@example.com>",
			// FakePush takes the relay's place, so nothing connects to this URL.
			"PUSH_RELAY_URL":                "http://relay.invalid",
			"AUTH_REQUESTS_PER_IP_PER_HOUR": "100000",
		},
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server warnings and errors:\n" + shared.Logs.GetProblems())
		}
	})
	return shared.StartInstance(options...)
}

// StartInstance starts another instance on the same database, as in a cluster or after a restart.
func (s *Server) StartInstance(options ...Option) *Server {
	s.T.Helper()
	instance := *s
	instance.environment = maps.Clone(s.environment)
	for _, option := range options {
		option(instance.environment)
	}
	instance.wireApp()
	instance.startListener()

	httpServer := httptest.NewServer(instance.App.Handler)
	instance.URL, instance.HTTPClient = httpServer.URL, httpServer.Client()
	s.T.Cleanup(func() {
		instance.App.Hub.Shutdown()
		httpServer.Close()
	})
	return &instance
}

func (s *Server) wireApp() {
	var err error
	s.Config, err = config.Parse(s.environment)
	require.NoError(s.T, err)
	s.DB, err = database.Open(s.Config.DatabaseURL, s.Config.DatabasePoolSize, s.Clock)
	require.NoError(s.T, err)
	pool, err := s.DB.DB()
	require.NoError(s.T, err)
	s.T.Cleanup(func() { _ = pool.Close() })

	var tiles *tile.Archive
	if s.Config.MapArchivePath != "" {
		tiles, err = tile.Open(s.Config.MapArchivePath)
		require.NoError(s.T, err)
		s.T.Cleanup(func() { _ = tiles.Close() })
	}
	if s.Push == nil {
		s.Push = &FakePush{TokenStore: push.NewTokenStore(s.DB)}
	}
	s.Metrics = prometheus.NewRegistry()
	s.App, err = app.New(app.Dependencies{
		Config:     s.Config,
		DB:         s.DB,
		Clock:      s.Clock,
		Logger:     logging.NewLogger(s.Logs, s.Config.LogLevel),
		Metrics:    s.Metrics,
		Mail:       s.Mail,
		Push:       s.Push,
		Scheduler:  s.Scheduler,
		BcryptCost: bcrypt.MinCost,
		Tiles:      tiles,
	})
	require.NoError(s.T, err)
}

func (s *Server) startListener() {
	s.RunInBackground(s.App.Listener.Run)
	s.WaitUntil("the LISTEN connection is up", s.App.Listener.IsListening)
}

// RunInBackground runs worker, such as App.Outbox.Run, until the test ends.
func (s *Server) RunInBackground(worker func(ctx context.Context)) {
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { worker(ctx) })
	s.T.Cleanup(func() {
		cancel()
		running.Wait()
	})
}

// RunJobs runs every job once, at the time on Clock.
func (s *Server) RunJobs() {
	s.T.Helper()
	for _, job := range s.App.Jobs {
		require.NoError(s.T, job.Run(s.T.Context()), "job %s", job.Name)
	}
}

// DeliverOutbox hands the due pushes and mail to the fakes.
func (s *Server) DeliverOutbox() {
	s.T.Helper()
	require.NoError(s.T, s.App.Outbox.DeliverDue(s.T.Context()))
}

// Now returns the time on Clock.
func (s *Server) Now() time.Time {
	return s.DB.NowFunc()
}

// WaitUntil polls isMet on the test's goroutine, and fails the test after WaitTimeout.
func (s *Server) WaitUntil(description string, isMet func() bool) {
	s.T.Helper()
	ticker := time.NewTicker(waitInterval)
	defer ticker.Stop()
	for deadline := time.Now().Add(WaitTimeout); !isMet(); <-ticker.C {
		require.True(s.T, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
