//go:build fault

package fault_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/query"
	"porchlight/server/test"
)

func TestSIGTERMFinishesAnSOSInProgress(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	// The lock on Ana's row keeps her request in progress until the shutdown has begun.
	tx := c.db.WithContext(t.Context()).Begin()
	_, err := query.LockUsers(tx, c.ana.ID)
	require.NoError(t, err)
	sosID, responses := uuid.New(), make(chan *test.Response, 1)
	go func() { responses <- c.ana.PostSOS(sosID) }()
	c.waitForRow("the request waits for the lock", "SELECT FROM pg_stat_activity WHERE wait_event = 'transactionid'")

	c.instanceA.sendSignal(syscall.SIGTERM)
	c.instanceA.waitForLog("shutting down")
	require.NoError(t, tx.Commit().Error)

	(<-responses).RequireStatus(http.StatusCreated)
	require.Zero(t, c.instanceA.waitForExit())
	c.waitForPushes(c.ben, api.PushTypeSOSStart, sosID, 1)
}

func TestSIGTERMUnderLoadLosesAndDuplicatesNoWrite(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	load := c.runWriteLoad(func() { require.Zero(t, c.instanceA.stopWithSignal(syscall.SIGTERM)) })

	require.Empty(t, load.failureStatuses)
	load.requireEachWriteStoredOnce()
}

func TestSIGTERMClosesSocketsAsGoingAway(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.ben.ConnectSocket()

	c.instanceB.sendSignal(syscall.SIGTERM)

	_, cause := socket.WaitForClose()
	var closeErr *websocket.CloseError
	require.ErrorAs(t, cause, &closeErr)
	require.Equal(t, websocket.CloseGoingAway, closeErr.Code)
}
