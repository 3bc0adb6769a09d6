package sos_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/test"
)

// fixture is a server on which sender shares flat with flatmate, and family with sister.
type fixture struct {
	*test.Server
	sender, flatmate, sister *test.User
	flat, family             api.Group
}

func newFixture(t testing.TB) fixture {
	if parallel, isTest := t.(*testing.T); isTest {
		parallel.Parallel()
	}
	server := test.NewServer(t)
	f := fixture{Server: server, sender: server.SignIn("Ana"), flatmate: server.SignIn("Ben"), sister: server.SignIn("Cleo")}
	f.flat = f.sender.CreateGroup("Flat 4", f.flatmate)
	f.family = f.sender.CreateGroup("Family", f.sister)
	return f
}

// insertTrail stores the points 0 to pointCount-1.
func (f fixture) insertTrail(sosID uuid.UUID, pointCount int) {
	require.NoError(f.T, f.DB.Exec(`
		INSERT INTO sos_points (sos_id, sequence_number, lat, lng, at)
		SELECT ?, number, 51.5, number * 0.0001, ? FROM generate_series(0, ? - 1) AS number`,
		sosID, f.Now(), pointCount).Error)
}

// beginTransaction runs statement in a transaction that keeps its locks until a commit or the test's end.
func (f fixture) beginTransaction(statement string, args ...any) *gorm.DB {
	tx := f.DB.Begin()
	f.T.Cleanup(func() { tx.Rollback() })
	require.NoError(f.T, tx.Exec(statement, args...).Error)
	return tx
}

// sendUntilBlocked calls send in the background, and returns once a statement is waiting for a lock.
func (f fixture) sendUntilBlocked(send func() *test.Response) <-chan *test.Response {
	responses := make(chan *test.Response, 1)
	go func() { responses <- send() }()
	f.WaitUntil("a statement waits for a lock", func() bool {
		result := f.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
		require.NoError(f.T, result.Error)
		return result.RowsAffected > 0
	})
	return responses
}

func postResume(user *test.User, sosID, holdID uuid.UUID) *test.Response {
	return user.Post(test.GetSOSPath(sosID)+"/resume", api.SOSResumeRequest{ID: holdID})
}

// resumeAlert returns the next sequence number.
func resumeAlert(user *test.User, sosID, holdID uuid.UUID) int64 {
	return test.Decode[api.SOSResumeResult](postResume(user, sosID, holdID), http.StatusOK).NextSequenceNumber
}

func listActiveAlerts(user *test.User) []api.SOSAlert {
	return test.Decode[api.SOSAlertList](user.Get("/sos"), http.StatusOK).Alerts
}

func listShares(user *test.User) []api.LocationShare {
	return test.Decode[api.LocationSharePage](user.Get("/me/location-shares"), http.StatusOK).Shares
}

func listSequenceNumbers(alert api.SOSAlert) []int64 {
	sequenceNumbers := []int64{}
	for _, point := range alert.Points {
		sequenceNumbers = append(sequenceNumbers, point.SequenceNumber)
	}
	return sequenceNumbers
}
