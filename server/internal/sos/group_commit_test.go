package sos_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

// uploadWhileLocked runs statement, which locks the sender's alert, in an open transaction and
// starts an upload. It returns once that upload waits for the lock.
func (f fixture) uploadWhileLocked(sosID uuid.UUID, statement string) (*gorm.DB, <-chan *test.Response) {
	tx := f.beginTransaction(statement, sosID)
	return tx, f.sendUntilBlocked(func() *test.Response { return f.sender.PostSOSPoints(sosID, f.NewSOSPoint(0, 1, 1)) })
}

func TestLockedAlertDoesNotStallOtherSenders(t *testing.T) {
	f := newFixture(t)
	lockedID, otherID := f.sender.StartSOS(), f.sister.StartSOS()
	tx, responses := f.uploadWhileLocked(lockedID, "SELECT FROM sos_alerts WHERE id = ? FOR UPDATE")

	f.sister.AddSOSPoint(otherID, 0, 51.5, -0.1)

	require.NoError(t, tx.Commit().Error)
	(<-responses).RequireStatus(http.StatusNoContent)
	require.Equal(t, 2, f.CountRows("sos_points"))
}

func TestPointThatRacesACancelIsRefused(t *testing.T) {
	f := newFixture(t)
	tx, responses := f.uploadWhileLocked(f.sender.StartSOS(), "UPDATE sos_alerts SET state = 'cancelled' WHERE id = ?")

	require.NoError(t, tx.Commit().Error)

	(<-responses).RequireError(http.StatusConflict, api.ErrorCodeSOSCancelled)
	require.Zero(t, f.CountRows("sos_points"))
}

func TestEachUploadInABatchGetsItsOwnResult(t *testing.T) {
	const uploadsPerSender = 20
	f := newFixture(t)
	activeID, cancelledID, outOfRangeID := f.sender.StartSOS(), f.flatmate.StartSOS(), f.sister.StartSOS()
	f.flatmate.CancelSOS(cancelledID)

	statuses := test.SendConcurrently(3*uploadsPerSender, func(index int) *test.Response {
		point := f.NewSOSPoint(int64(index), 1, 1)
		switch index % 3 {
		case 0:
			return f.sender.PostSOSPoints(activeID, point)
		case 1:
			return f.flatmate.PostSOSPoints(cancelledID, point)
		default:
			point.BatteryPercent = new(1 << 40)
			return f.sister.PostSOSPoints(outOfRangeID, point)
		}
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 2 * uploadsPerSender, http.StatusConflict: uploadsPerSender}, statuses)
	require.Len(t, f.sender.GetSOS(activeID).Points, uploadsPerSender)
	require.Equal(t, uploadsPerSender, f.CountRows("sos_points"))
}

func TestPointReachesTheLastOfThreeHundredGroups(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	require.NoError(t, f.DB.Exec(`
		UPDATE sos_alerts SET group_ids = ARRAY(SELECT gen_random_uuid() FROM generate_series(1, 299)) || ?::uuid`,
		f.flat.ID).Error)
	socket := f.flatmate.ConnectSocket()

	f.sender.AddSOSPoint(sosID, 0, 51.5, -0.1)

	require.Equal(t, []event.Name{event.NameSOSPoint}, socket.TakeEvents().ListNames())
}

func TestPointIsNotAcknowledgedIfItsCommitFails(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.AddSOSPoint(sosID, 0, 1, 1)
	require.NoError(t, f.DB.Exec("ALTER TABLE sos_points ADD UNIQUE (lat) DEFERRABLE INITIALLY DEFERRED").Error)

	response := f.sender.PostSOSPoints(sosID, f.NewSOSPoint(1, 1, 1))

	response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
}
