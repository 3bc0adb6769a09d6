// Package job runs delayed and recurring work on asynq.
//
// PostgreSQL holds every deadline, and a job processes whatever is due when it runs. A task in
// Redis is therefore only a trigger with no payload: if one is lost, the job's next recurring run
// does its work.
package job

import (
	"context"
	"time"
)

// Job is an idempotent function that may run concurrently, on any instance.
type Job struct {
	// Name identifies the job in Schedule, in Redis and in logs.
	Name string
	// Interval is the time between recurring runs, at least one second. A job also runs at start-up.
	Interval time.Duration
	// Run processes everything that is due. An error is logged, and the next run retries.
	Run func(ctx context.Context) error
}

// Scheduler requests an extra run of a job at a deadline.
type Scheduler interface {
	// Schedule runs the named job at or shortly after runAt. It never blocks or fails. Call it
	// after the transaction that stored the deadline has committed.
	Schedule(name string, runAt time.Time)
}
