package app_test

import (
	"cmp"
	"context"
	"io"
	"log/slog"
	"net"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/job"
	"porchlight/server/internal/logging"
	"porchlight/server/test"
)

// recordRedisCommands returns the URL of a proxy to redisURL, and everything that clients send
// through it. That covers every key and value, including those that are deleted again.
func recordRedisCommands(t *testing.T, redisURL string) (proxyURL string, commands *test.LogBuffer) {
	parsedURL, err := url.Parse(redisURL)
	require.NoError(t, err)
	redisAddress := net.JoinHostPort(parsedURL.Hostname(), cmp.Or(parsedURL.Port(), "6379"))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })

	commands = &test.LogBuffer{}
	forwardConnection := func(client net.Conn) {
		defer client.Close()
		redis, err := new(net.Dialer).DialContext(context.Background(), "tcp", redisAddress)
		if err != nil {
			return
		}
		defer redis.Close()
		go func() { _, _ = io.Copy(client, redis) }()
		_, _ = io.Copy(redis, io.TeeReader(client, commands))
	}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go forwardConnection(client)
		}
	}()
	parsedURL.Host = listener.Addr().String()
	return parsedURL.String(), commands
}

func TestRedisReceivesNoSecretEvenWhenAJobFails(t *testing.T) {
	server := test.NewServer(t)
	secrets := useWholeProduct(t, server)
	// The retention job now has coordinates to erase, and fails with an error that quotes them.
	server.Clock.Advance(31 * 24 * time.Hour)
	queue := test.NewRedisQueue(t)
	proxyURL, commands := recordRedisCommands(t, queue.URL)
	runner, err := job.NewRunner(proxyURL, queue.Name, logging.NewLogger(server.Logs, slog.LevelInfo))
	require.NoError(t, err)
	for _, appJob := range server.App.Jobs {
		for _, runAt := range server.Scheduler.ListRunTimes(appJob.Name) {
			runner.Schedule(appJob.Name, runAt)
		}
	}

	ctx, stopRunner := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- runner.Run(ctx, server.App.Jobs...) }()
	server.WaitUntil("a job has failed", func() bool { return strings.Contains(server.Logs.String(), "job failed") })
	stopRunner()
	assert.NoError(t, <-result)

	requireNoSecret(t, commands.String(), secrets)
	requireNoSecret(t, server.Logs.String(), secrets)
}
