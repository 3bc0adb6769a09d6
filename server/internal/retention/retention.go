// Package retention erases old coordinates and deletes expired rows.
package retention

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"porchlight/server/internal/job"
)

const (
	coordinateLifetime = 30 * 24 * time.Hour
	// runInterval is well under a day, so that an outage or a failed run still leaves a daily one.
	runInterval = time.Hour
	// batchSize keeps each transaction short, so that it delays no write.
	batchSize = 5000
)

// rule changes the rows of table that match condition, and makes them stop matching. In condition,
// "?" stands for the time that is age before now.
type rule struct {
	table     string
	action    string
	condition string
	age       time.Duration
}

// Each member's current pin is in memberships, which no rule touches.
var rules = []rule{
	{
		table:     "check_ins",
		action:    "UPDATE check_ins SET lat = NULL, lng = NULL, accuracy_m = NULL",
		condition: "lat IS NOT NULL AND created_at < ?",
		age:       coordinateLifetime,
	},
	{
		table:     "sos_points",
		action:    "DELETE FROM sos_points",
		condition: "at < ? AND sos_id IN (SELECT id FROM sos_alerts WHERE state = 'cancelled')",
		age:       coordinateLifetime,
	},
	newExpiryRule("email_codes"),
	newExpiryRule("rate_limit_events"),
	newExpiryRule("outbox_messages"),
}

func newExpiryRule(table string) rule {
	return rule{table: table, action: "DELETE FROM " + table, condition: "expires_at <= ?"}
}

// NewJob returns the recurring job that applies every rule. One that fails does not stop the others.
func NewJob(db *gorm.DB) job.Job {
	return job.Job{Name: "retention:apply", Interval: runInterval, Run: func(ctx context.Context) error {
		var errs []error
		for _, rule := range rules {
			errs = append(errs, rule.apply(db.WithContext(ctx)))
		}
		return errors.Join(errs...)
	}}
}

// apply skips locked rows, which the next run handles, so it cannot deadlock with a request.
func (r rule) apply(db *gorm.DB) error {
	statement := fmt.Sprintf("%s WHERE ctid = ANY (ARRAY(SELECT ctid FROM %s WHERE %s LIMIT %d FOR UPDATE SKIP LOCKED))",
		r.action, r.table, r.condition, batchSize)
	cutoff := db.NowFunc().Add(-r.age)
	for {
		result := db.Exec(statement, cutoff)
		if result.Error != nil {
			return fmt.Errorf("apply retention to %s: %w", r.table, result.Error)
		}
		if result.RowsAffected < batchSize {
			return nil
		}
	}
}
