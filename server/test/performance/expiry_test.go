package performance_test

import (
	"slices"
	"testing"
	"time"

	"porchlight/server/api"
	"porchlight/server/internal/checkin"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

// BenchmarkExpiry reports the time from the deadline of 1,000 checks until their requester's socket
// has received every timeout, through Redis and the real job runner. The target is 3 s.
func BenchmarkExpiry(b *testing.B) {
	var delays []time.Duration
	for b.Loop() {
		delays = append(delays, measureExpiryDelay(b))
	}
	b.ReportMetric(0, "ns/op")
	reportMilliseconds(b, computePercentile(delays, 50), "p50-ms")
	reportMilliseconds(b, slices.Max(delays), "max-ms")
}

func measureExpiryDelay(b *testing.B) time.Duration {
	const checkCount = 1000
	f := test.NewGroupFixture(b)
	f.SeedPendingChecks(checkCount, f.Now().Add(f.Config.LocationCheckTimeout))
	socket := f.Ben.ConnectSocket()
	runner := f.StartJobRunner(test.NewRedisQueue(b))

	// A deadline just after a whole second is the worst case, because triggers are rounded up.
	deadline := time.Now().Truncate(time.Second).Add(2*time.Second + time.Millisecond)
	for range checkCount {
		runner.Schedule(checkin.ExpiryJobName, deadline)
	}
	<-time.After(time.Until(deadline))
	f.Clock.Advance(f.Config.LocationCheckTimeout)

	timeoutCount := 0
	f.WaitUntil("the requester is told of every timeout", func() bool {
		timeoutCount += len(test.TakePayloads[api.LocationCheck](socket, event.NameLocationCheck))
		return timeoutCount == checkCount
	})
	return time.Since(deadline)
}
