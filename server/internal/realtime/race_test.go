package realtime_test

import (
	"net/http"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

// connectDuring connects ben, and commits write after the hub has read his session and groups but
// before it uses them. It returns the result of the handshake.
func connectDuring(t *testing.T, write func(f fixture)) error {
	t.Parallel()
	server := test.NewServer(t)
	var shouldPause atomic.Bool
	paused, resumed := make(chan struct{}), make(chan struct{})
	require.NoError(t, server.DB.Callback().Query().After("gorm:query").Register("pause", func(tx *gorm.DB) {
		if strings.Contains(tx.Statement.SQL.String(), "LEFT JOIN memberships") && shouldPause.Swap(false) {
			close(paused)
			<-resumed
		}
	}))
	f := populateServer(server)
	f.waitForNotifications()
	observerSocket := f.ana.ConnectSocket()

	shouldPause.Store(true)
	client, handshakeErrs := dialServer(t, f.URL), make(chan error, 1)
	go func() { handshakeErrs <- client.Authenticate(f.ben.Token) }()
	<-paused
	func() {
		defer close(resumed)
		write(f)
		observerSocket.TakeEvents()
	}()
	return <-handshakeErrs
}

func TestLeaveThatCommitsWhileConnectingClosesTheSocket(t *testing.T) {
	err := connectDuring(t, func(f fixture) { f.ben.LeaveGroup(f.groupID) })

	requireCloseCode(t, err, websocket.CloseTryAgainLater)
}

func TestSignOutThatCommitsWhileConnectingClosesTheSocket(t *testing.T) {
	err := connectDuring(t, func(f fixture) { f.ben.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent) })

	requireCloseCode(t, err, websocket.CloseTryAgainLater)
}

func TestJoinThatCommitsWhileConnectingClosesTheSocket(t *testing.T) {
	err := connectDuring(t, func(f fixture) { f.ana.CreateGroup("Family", f.ben) })

	requireCloseCode(t, err, websocket.CloseTryAgainLater)
}

func TestEventThatCommitsWhileConnectingDoesNotPrecedeTheConnectReply(t *testing.T) {
	err := connectDuring(t, func(f fixture) { f.ben.StartSOS() })

	require.NoError(t, err)
}

func TestMassReconnectLeavesDatabaseConnectionsForHTTP(t *testing.T) {
	const socketCount = 50
	f := newFixture(t)
	f.waitForNotifications()
	// The lock makes every socket's read keep its connection for as long as the test needs.
	tx := f.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE memberships").Error)
	handshakeErrs := make(chan error, socketCount)
	for range socketCount {
		go func(client *socketclient.Client) { handshakeErrs <- client.Authenticate(f.ben.Token) }(dialServer(t, f.URL))
	}
	pool, err := f.DB.DB()
	require.NoError(t, err)
	f.WaitUntil("sockets are waiting in the database", func() bool { return pool.Stats().InUse >= 3 })

	f.ana.Get("/me").RequireStatus(http.StatusOK)

	require.NoError(t, tx.Rollback().Error)
	for range socketCount {
		require.NoError(t, <-handshakeErrs)
	}
}
