package performance_test

import (
	"io"
	"net/http"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/test"
)

var largeSize = datasetSize{groupCount: 300, viewerGroupCount: 100, largestGroupSize: 200, checkInCount: 1_000_000}

// countQueries returns the number of SQL statements that each read route runs on size, by route name.
func countQueries(t *testing.T, size datasetSize) map[string]int64 {
	viewer, routes := seedDataset(t, size)
	var queryCount atomic.Int64
	countQuery := func(tx *gorm.DB) {
		// GORM builds a subquery in a dry run.
		if !tx.DryRun {
			queryCount.Add(1)
		}
	}
	callbacks := viewer.Server.DB.Callback()
	require.NoError(t, callbacks.Query().Register("test:count", countQuery))
	require.NoError(t, callbacks.Row().Register("test:count", countQuery))
	require.NoError(t, callbacks.Raw().Register("test:count", countQuery))

	queryCounts := make(map[string]int64)
	for _, readRoute := range append(routes, route{"export", "/me/export"}) {
		viewer.Get(readRoute.path).RequireStatus(http.StatusOK)
		queryCounts[readRoute.name] = queryCount.Swap(0)
		require.Positive(t, queryCounts[readRoute.name], readRoute.name)
	}
	return queryCounts
}

func TestQueryCountOfEveryReadRouteDoesNotGrowWithTheData(t *testing.T) {
	t.Parallel()
	expected := countQueries(t, demoSize)
	t.Logf("queries by route: %v", expected)

	require.Equal(t, expected, countQueries(t, datasetSize{groupCount: 30, viewerGroupCount: 20, largestGroupSize: 40, checkInCount: 3000}))
}

// BenchmarkReadRoutes reports the p95 latency of each route on the demo data and on 1 million
// check-ins. Requests to the two alternate, so that other load on the host affects both alike.
func BenchmarkReadRoutes(b *testing.B) {
	const (
		targetRatio   = 3
		minimumTarget = 25 * time.Millisecond
	)
	demoViewer, demoRoutes := seedDataset(b, demoSize)
	largeViewer, largeRoutes := seedDataset(b, largeSize)

	for index, demoRoute := range demoRoutes {
		b.Run(demoRoute.name, func(b *testing.B) {
			var demoLatencies, largeLatencies []time.Duration
			for b.Loop() {
				demoLatencies = append(demoLatencies, measureLatency(b, demoViewer, demoRoute.path))
				largeLatencies = append(largeLatencies, measureLatency(b, largeViewer, largeRoutes[index].path))
			}
			demoP95 := computePercentile(demoLatencies, 95)
			b.ReportMetric(0, "ns/op")
			reportMilliseconds(b, demoP95, "demo-p95-ms")
			reportMilliseconds(b, computePercentile(largeLatencies, 50), "large-p50-ms")
			reportMilliseconds(b, computePercentile(largeLatencies, 95), "large-p95-ms")
			reportMilliseconds(b, max(targetRatio*demoP95, minimumTarget), "target-ms")
		})
	}
}

// measureLatency bypasses the harness's client, which would add the time to validate the response.
func measureLatency(b *testing.B, viewer *test.User, path string) time.Duration {
	request := viewer.NewRequest(http.MethodGet, path, "application/json", nil)
	startedAt := time.Now()
	response, err := http.DefaultClient.Do(request)
	require.NoError(b, err)
	defer response.Body.Close()
	_, err = io.Copy(io.Discard, response.Body)
	latency := time.Since(startedAt)

	require.NoError(b, err)
	require.Equal(b, http.StatusOK, response.StatusCode)
	return latency
}

func computePercentile(durations []time.Duration, percent int) time.Duration {
	return slices.Sorted(slices.Values(durations))[(len(durations)*percent-1)/100]
}

func reportMilliseconds(b *testing.B, duration time.Duration, unit string) {
	b.ReportMetric(float64(duration)/float64(time.Millisecond), unit)
}
