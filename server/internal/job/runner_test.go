package job_test

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/job"
	"porchlight/server/test"
)

const jobName = "example"

// startRunner runs one job that returns jobErr, and returns the times at which it starts.
func startRunner(t *testing.T, redisURL, queueName string, interval time.Duration, jobErr error) (*job.Runner, <-chan time.Time) {
	t.Helper()
	runner, err := job.NewRunner(redisURL, queueName, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	runTimes := make(chan time.Time, 1000)
	result := make(chan error)
	go func() {
		result <- runner.Run(t.Context(), job.Job{Name: jobName, Interval: interval, Run: func(context.Context) error {
			runTimes <- time.Now()
			return jobErr
		}})
	}()
	t.Cleanup(func() { require.NoError(t, <-result) })
	return runner, runTimes
}

func waitForRun(t *testing.T, runTimes <-chan time.Time) time.Time {
	t.Helper()
	select {
	case runTime := <-runTimes:
		return runTime
	case <-time.After(test.WaitTimeout):
		require.FailNow(t, "the job did not run", "timeout: %s", test.WaitTimeout)
		return time.Time{}
	}
}

func TestJobRunsAtStartUp(t *testing.T) {
	t.Parallel()
	queue := test.NewRedisQueue(t)

	_, runTimes := startRunner(t, queue.URL, queue.Name, time.Hour, nil)

	waitForRun(t, runTimes)
}

func TestScheduledRunIsNotBeforeItsDeadline(t *testing.T) {
	t.Parallel()
	queue := test.NewRedisQueue(t)
	runner, runTimes := startRunner(t, queue.URL, queue.Name, time.Hour, nil)
	waitForRun(t, runTimes)
	deadline := time.Now().Truncate(time.Second).Add(1990 * time.Millisecond)

	runner.Schedule(jobName, deadline)

	require.False(t, waitForRun(t, runTimes).Before(deadline))
}

func TestJobRecursAfterFailing(t *testing.T) {
	t.Parallel()
	queue := test.NewRedisQueue(t)

	_, runTimes := startRunner(t, queue.URL, queue.Name, time.Second, errors.New("failure"))

	for range 3 {
		waitForRun(t, runTimes)
	}
}

func TestJobErrorTextIsNotStoredInRedis(t *testing.T) {
	t.Parallel()
	queue := test.NewRedisQueue(t)

	_, runTimes := startRunner(t, queue.URL, queue.Name, time.Second, errors.New("mail to sam@example.com failed"))
	for range 3 {
		waitForRun(t, runTimes)
	}

	require.NotContains(t, queue.ReadTasks(), "sam@example.com")
}

func TestScheduleReturnsWhileRedisHangs(t *testing.T) {
	t.Parallel()
	// The kernel completes connections to a listener that never accepts, and nothing answers them.
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	runner, _ := startRunner(t, "redis://"+listener.Addr().String(), "default", time.Hour, nil)

	scheduled := make(chan struct{})
	go func() {
		for index := range 100_000 {
			runner.Schedule(jobName, time.Now().Add(time.Duration(index)*time.Second))
		}
		close(scheduled)
	}()

	select {
	case <-scheduled:
	case <-time.After(test.WaitTimeout):
		require.FailNow(t, "Schedule blocked")
	}
}

func TestInvalidRedisURLIsRefusedWithoutQuotingIt(t *testing.T) {
	t.Parallel()

	_, err := job.NewRunner("redis://user:secret@host:port", "default", slog.New(slog.DiscardHandler))

	require.ErrorContains(t, err, "redisURL")
	require.NotContains(t, err.Error(), "secret")
}
