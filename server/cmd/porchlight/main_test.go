package main

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/config"
	"porchlight/server/internal/logging"
	"porchlight/server/test"
)

const pollInterval = 10 * time.Millisecond

func newSettings(t *testing.T) config.Config {
	queue := test.NewRedisQueue(t)
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":       test.CreateDatabase(t),
		"DATABASE_POOL_SIZE": "4",
		"REDIS_URL":          queue.URL,
		"JOB_QUEUE_NAME":     queue.Name,
		"JWT_SECRET":         strings.Repeat("test", 8),
		"SMTP_HOST":          "smtp.invalid",
		"MAIL_FROM":          "porchlight@example.com",
		"LISTEN_ADDRESS":     "127.0.0.1:0",
		"METRICS_ADDRESS":    "127.0.0.1:0",
	})
	require.NoError(t, err)
	return settings
}

// startInBackground runs serve until the returned stop is called or t ends, and expects no error.
func startInBackground(t *testing.T, serve func(context.Context, *slog.Logger) error) (logs *test.LogBuffer, stop func()) {
	ctx, stop := context.WithCancel(t.Context())
	logs = &test.LogBuffer{}
	result := make(chan error)
	go func() { result <- serve(ctx, logging.NewLogger(logs, slog.LevelInfo)) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	return logs, stop
}

func startServer(t *testing.T) *test.LogBuffer {
	settings := newSettings(t)
	logs, _ := startInBackground(t, func(ctx context.Context, logger *slog.Logger) error { return run(ctx, settings, logger) })
	return logs
}

func waitForAddress(t *testing.T, logs *test.LogBuffer, setting string) string {
	pattern := regexp.MustCompile(`"setting":"` + setting + `","address":"([^"]+)"`)
	require.Eventually(t, func() bool { return pattern.MatchString(logs.String()) }, test.WaitTimeout, pollInterval)
	return pattern.FindStringSubmatch(logs.String())[1]
}

func fetchPage(t *testing.T, address, path string) (status int, body string) {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+address+path, nil)
	require.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, string(content)
}

func TestRunServesMetricsOnTheirOwnAddressOnly(t *testing.T) {
	logs := startServer(t)

	publicStatus, _ := fetchPage(t, waitForAddress(t, logs, "LISTEN_ADDRESS"), "/metrics")
	_, metrics := fetchPage(t, waitForAddress(t, logs, "METRICS_ADDRESS"), "/metrics")

	require.Equal(t, http.StatusNotFound, publicStatus)
	require.Contains(t, metrics, "porchlight_sockets_open 0")
}

func TestRunWarnsWithoutAPushRelay(t *testing.T) {
	logs := startServer(t)

	waitForAddress(t, logs, "LISTEN_ADDRESS")

	require.Contains(t, logs.String(), "PUSH_RELAY_URL is not set")
}

func TestRunNamesTheSettingOfAnAddressInUse(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	settings := newSettings(t)
	settings.ListenAddress = listener.Addr().String()

	require.ErrorContains(t, run(t.Context(), settings, slog.New(slog.DiscardHandler)), "LISTEN_ADDRESS")
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	isHandling, mayRespond := make(chan struct{}), make(chan struct{})
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		close(isHandling)
		<-mayRespond
		writer.WriteHeader(http.StatusCreated)
	})
	logs, stop := startInBackground(t, func(ctx context.Context, logger *slog.Logger) error {
		return serveHTTP(ctx, logger, "LISTEN_ADDRESS", "127.0.0.1:0", handler)
	})
	address := waitForAddress(t, logs, "LISTEN_ADDRESS")
	go func() {
		defer close(mayRespond)
		<-isHandling
		stop()
		assert.Eventually(t, func() bool { return strings.Contains(logs.String(), "shutting down") }, test.WaitTimeout, pollInterval)
	}()

	status, _ := fetchPage(t, address, "/")

	require.Equal(t, http.StatusCreated, status)
}
