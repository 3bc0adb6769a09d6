//go:build fault

package fault_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

const (
	writerCount = 16
	// writeCountBeforeFault is the number of acknowledged writes of each kind that precede the fault.
	writeCountBeforeFault = 50
	maxWriteCount         = 20_000
)

// write is a check-in or an SOS point. Its key is the request id or the sequence number.
type write struct {
	key  string
	path string
	body any
}

// writeLoad is Ana's concurrent writes to instanceA. Each writer ends at its first failed write.
type writeLoad struct {
	*cluster
	sosID      uuid.UUID
	writeCount atomic.Int64

	mutex            sync.Mutex
	acknowledgedKeys []string
	failedWrites     []write
	// failureStatuses holds the status of each failed write that got a response.
	failureStatuses []int
}

// runWriteLoad calls injectFault while writes are in progress, and returns once every writer has failed.
func (c *cluster) runWriteLoad(injectFault func()) *writeLoad {
	load := &writeLoad{cluster: c, sosID: c.ana.StartSOS()}
	var checkInCount, pointCount atomic.Int64
	var writers sync.WaitGroup
	for range writerCount / 2 {
		writers.Go(func() { load.runWriter(load.newCheckIn, &checkInCount) })
		writers.Go(func() { load.runWriter(load.newPoint, &pointCount) })
	}
	c.t.Cleanup(writers.Wait)
	c.instanceA.WaitUntil("the load is running", func() bool { return min(checkInCount.Load(), pointCount.Load()) >= writeCountBeforeFault })

	injectFault()

	writers.Wait()
	require.Len(c.t, load.failedWrites, writerCount, "the fault must interrupt every writer")
	return load
}

func (l *writeLoad) newCheckIn(int64) write {
	request := l.instanceA.NewLocatedCheckInRequest(test.AnaLat, test.AnaLng, l.groupID)
	return write{key: request.ID.String(), path: "/checkins", body: request}
}

func (l *writeLoad) newPoint(sequenceNumber int64) write {
	point := l.instanceA.NewSOSPoint(sequenceNumber, test.AnaLat, test.AnaLng)
	return write{
		key:  strconv.FormatInt(sequenceNumber, 10),
		path: test.GetSOSPath(l.sosID) + "/points",
		body: api.SOSPointsRequest{SentAt: point.At, Points: []api.SOSPointRequest{point}},
	}
}

func (l *writeLoad) runWriter(newWrite func(writeNumber int64) write, acknowledgedCount *atomic.Int64) {
	for writeNumber := l.writeCount.Add(1); writeNumber <= maxWriteCount; writeNumber = l.writeCount.Add(1) {
		next := newWrite(writeNumber)
		if !l.recordOutcome(next, l.sendWrite(next)) {
			return
		}
		acknowledgedCount.Add(1)
	}
}

func (l *writeLoad) sendWrite(next write) (status int) {
	body, err := json.Marshal(next.body)
	assert.NoError(l.t, err)
	return fetchStatus(l.instanceA.HTTPClient, l.ana.NewRequest(http.MethodPost, next.path, "application/json", bytes.NewReader(body)))
}

func (l *writeLoad) recordOutcome(sent write, status int) (isAcknowledged bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if isSuccess(status) {
		l.acknowledgedKeys = append(l.acknowledgedKeys, sent.key)
		return true
	}
	l.failedWrites = append(l.failedWrites, sent)
	if status != 0 {
		l.failureStatuses = append(l.failureStatuses, status)
	}
	return false
}

func isSuccess(status int) bool {
	return status == http.StatusCreated || status == http.StatusNoContent
}

// requireEachWriteStoredOnce repeats the failed writes on instanceB, as the app's queue does. The
// acknowledged ones are not repeated, so one that the fault has lost stays missing.
func (l *writeLoad) requireEachWriteStoredOnce() {
	l.t.Helper()
	expectedKeys := slices.Clone(l.acknowledgedKeys)
	for _, failed := range l.failedWrites {
		response := sendUntilAvailable(l.instanceB.Server, func() *test.Response {
			return l.ana.UseInstance(l.instanceB.Server).Post(failed.path, failed.body)
		})
		require.True(l.t, isSuccess(response.Status), "status %d: %s", response.Status, response.Body)
		expectedKeys = append(expectedKeys, failed.key)
	}

	var storedKeys []string
	err := l.db.Raw("SELECT request_id::text FROM check_ins UNION ALL SELECT sequence_number::text FROM sos_points").Scan(&storedKeys).Error
	require.NoError(l.t, err)
	require.ElementsMatch(l.t, expectedKeys, storedKeys)
}
