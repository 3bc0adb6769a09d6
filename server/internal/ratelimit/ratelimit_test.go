package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/internal/apierror"
	"porchlight/server/internal/ratelimit"
	"porchlight/server/test"
)

var limit = ratelimit.Limit{Name: "attempts", MaxCount: 2, Window: time.Hour}

func consumeLimit(server *test.Server, subject string) error {
	return server.DB.Transaction(func(tx *gorm.DB) error { return limit.Consume(tx, subject) })
}

func TestConsumeReportsWhenTheOldestEventLeavesTheWindow(t *testing.T) {
	server := test.NewServer(t)
	require.NoError(t, consumeLimit(server, "ana"))
	server.Clock.Advance(20 * time.Minute)
	require.NoError(t, consumeLimit(server, "ana"))

	var refusal *apierror.Error
	require.ErrorAs(t, consumeLimit(server, "ana"), &refusal)

	require.Equal(t, 40*60, *refusal.Body.RetryAfterSeconds)
	server.Clock.Advance(40 * time.Minute)
	require.NoError(t, consumeLimit(server, "ana"))
}

func TestConsumeCountsEachSubjectSeparately(t *testing.T) {
	server := test.NewServer(t)
	require.NoError(t, consumeLimit(server, "ana"))
	require.NoError(t, consumeLimit(server, "ana"))

	require.NoError(t, consumeLimit(server, "ben"))
}

func TestConsumeHoldsUnderConcurrency(t *testing.T) {
	server := test.NewServer(t)
	var successCount atomic.Int32

	var attempts sync.WaitGroup
	for range 50 {
		attempts.Go(func() {
			if consumeLimit(server, "ana") == nil {
				successCount.Add(1)
			}
		})
	}
	attempts.Wait()

	require.EqualValues(t, limit.MaxCount, successCount.Load())
}
