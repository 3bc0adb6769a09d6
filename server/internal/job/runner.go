package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// pollInterval bounds how late a task starts; asynq's defaults allow 7 s.
	pollInterval   = 250 * time.Millisecond
	redisTimeout   = time.Second
	jobTimeout     = 10 * time.Minute
	workerCount    = 4
	triggerBacklog = 4096
)

type trigger struct {
	name  string
	runAt time.Time
}

// redisConnector implements asynq.RedisConnOpt. asynq's own implementation cannot enable
// ContextTimeoutEnabled, without which a Redis that hangs also delays shutdown.
type redisConnector struct {
	options redis.Options
}

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(&c.options)
}

// Runner is the asynq implementation of Scheduler, and the worker that runs the jobs.
type Runner struct {
	connector redisConnector
	queueName string
	logger    *slog.Logger
	triggers  chan trigger
}

// NewRunner returns a Runner that does not connect to Redis until Run. Instances that share a
// database must share queueName.
func NewRunner(redisURL, queueName string, logger *slog.Logger) (*Runner, error) {
	redisOptions, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error can quote the URL, password included.
		return nil, errors.New("redisURL must have the form redis://[user:password@]host:port[/database]")
	}
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.DialTimeout = redisTimeout
	redisOptions.ReadTimeout = redisTimeout
	redisOptions.WriteTimeout = redisTimeout
	return &Runner{
		connector: redisConnector{options: *redisOptions},
		queueName: queueName,
		logger:    logger,
		triggers:  make(chan trigger, triggerBacklog),
	}, nil
}

// Schedule implements Scheduler. While the backlog is full it drops the trigger, which leaves the
// work to the job's recurring run.
func (r *Runner) Schedule(name string, runAt time.Time) {
	// asynq truncates to whole seconds, which would run the job before its deadline.
	nextSecond := runAt.Add(time.Second - 1).Truncate(time.Second)
	select {
	case r.triggers <- trigger{name: name, runAt: nextSecond}:
	default:
	}
}

// Run processes jobs until ctx is done. It starts, and keeps running, while Redis is unreachable.
func (r *Runner) Run(ctx context.Context, jobs ...Job) error {
	logger := newAsynqLogger(r.logger)

	handlers := asynq.NewServeMux()
	recurringTasks := asynq.NewScheduler(r.connector, &asynq.SchedulerOpts{
		Logger:   logger,
		LogLevel: asynq.WarnLevel,
	})
	for _, job := range jobs {
		handlers.Handle(job.Name, r.newHandler(job))
		if _, err := recurringTasks.Register("@every "+job.Interval.String(), r.newTask(job.Name)); err != nil {
			return fmt.Errorf("register job %s with interval %s: %w", job.Name, job.Interval, err)
		}
		r.Schedule(job.Name, time.Time{})
	}

	worker := asynq.NewServer(r.connector, asynq.Config{
		BaseContext:              func() context.Context { return ctx },
		Concurrency:              workerCount,
		Queues:                   map[string]int{r.queueName: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: pollInterval,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := worker.Start(handlers); err != nil {
		return fmt.Errorf("start worker for queue %s: %w", r.queueName, err)
	}
	defer worker.Shutdown()
	if err := recurringTasks.Start(); err != nil {
		return fmt.Errorf("start recurring tasks for queue %s: %w", r.queueName, err)
	}
	defer recurringTasks.Shutdown()

	r.enqueueTriggers(ctx)
	return nil
}

// enqueueTriggers moves triggers to Redis until ctx is done.
func (r *Runner) enqueueTriggers(ctx context.Context) {
	client := asynq.NewClient(r.connector)
	defer client.Close()

	var previous trigger
	for {
		select {
		case <-ctx.Done():
			return
		case next := <-r.triggers:
			// One future run serves every deadline in the same second.
			if next.name == previous.name && next.runAt.Equal(previous.runAt) && time.Until(next.runAt) > 0 {
				continue
			}
			if _, err := client.EnqueueContext(ctx, r.newTask(next.name), asynq.ProcessAt(next.runAt)); err != nil {
				r.logger.WarnContext(ctx, "enqueue failed; the job's recurring run will do the work", "job", next.name, "error", err)
				continue
			}
			previous = next
		}
	}
}

func (r *Runner) newTask(name string) *asynq.Task {
	return asynq.NewTask(name, nil, asynq.Queue(r.queueName), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
}

// newHandler reports success to asynq in every case, because asynq stores error text in Redis.
func (r *Runner) newHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		if err := job.Run(ctx); err != nil && !errors.Is(ctx.Err(), context.Canceled) {
			r.logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
		}
		return nil
	}
}
