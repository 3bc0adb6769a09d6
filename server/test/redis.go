package test

import (
	"context"
	"fmt"
	"log/slog"
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/job"
)

// RedisQueue is a key space of one test's own, on the Redis server at GetRedisURL.
type RedisQueue struct {
	URL  string
	Name string

	t      testing.TB
	client *redis.Client
}

// NewRedisQueue returns an asynq queue with a random name, and deletes it when t ends.
func NewRedisQueue(t testing.TB) *RedisQueue {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err, "TEST_REDIS_URL")
	queue := &RedisQueue{URL: GetRedisURL(), Name: "test-" + uuid.NewString(), t: t, client: redis.NewClient(options)}
	t.Cleanup(func() {
		queue.Flush()
		assert.NoError(t, queue.client.SRem(context.Background(), "asynq:queues", queue.Name).Err())
		assert.NoError(t, queue.client.Close())
	})
	return queue
}

// NewRunner returns a job runner on the queue.
func (q *RedisQueue) NewRunner() *job.Runner {
	q.t.Helper()
	runner, err := job.NewRunner(q.URL, q.Name, slog.New(slog.DiscardHandler))
	require.NoError(q.t, err)
	return runner
}

// Flush deletes the queue's keys, as if Redis had lost its data.
func (q *RedisQueue) Flush() {
	q.t.Helper()
	if keys := q.listKeys("*"); len(keys) > 0 {
		require.NoError(q.t, q.client.Del(context.Background(), keys...).Err())
	}
}

// CountScheduledTasks returns the number of tasks that wait for a future time.
func (q *RedisQueue) CountScheduledTasks() int64 {
	q.t.Helper()
	taskCount, err := q.client.ZCard(context.Background(), q.getKey("scheduled")).Result()
	require.NoError(q.t, err)
	return taskCount
}

// ReadTasks returns the stored form of every task in the queue.
func (q *RedisQueue) ReadTasks() string {
	q.t.Helper()
	var tasks []map[string]string
	for _, key := range q.listKeys("t:*") {
		task, err := q.client.HGetAll(context.Background(), key).Result()
		require.NoError(q.t, err)
		tasks = append(tasks, task)
	}
	return fmt.Sprint(tasks)
}

func (q *RedisQueue) listKeys(pattern string) []string {
	keys, err := q.client.Keys(context.Background(), q.getKey(pattern)).Result()
	require.NoError(q.t, err)
	return keys
}

func (q *RedisQueue) getKey(suffix string) string {
	return "asynq:{" + q.Name + "}:" + suffix
}

// StartJobRunner runs the instance's jobs on queue until the test ends. The runner's triggers
// follow the real time, and the jobs read Clock.
func (s *Server) StartJobRunner(queue *RedisQueue) *job.Runner {
	runner := queue.NewRunner()
	s.RunInBackground(func(ctx context.Context) { assert.NoError(s.T, runner.Run(ctx, s.App.Jobs...)) })
	return runner
}
