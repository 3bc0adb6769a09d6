package realtime_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/event"
	"porchlight/server/internal/socketclient"
)

// terminateListenConnection ends the LISTEN connection of this test's own database.
func (f fixture) terminateListenConnection() {
	result := f.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'porchlight-listener'`)
	require.NoError(f.T, result.Error)
	require.EqualValues(f.T, 1, result.RowsAffected)
}

func TestLostListenConnectionClosesSocketsSoThatTheyReconnect(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.ConnectSocket()

	f.terminateListenConnection()

	_, err := socket.WaitForClose()
	requireCloseCode(t, err, websocket.CloseTryAgainLater)
}

func TestEventsResumeAfterTheListenConnectionIsRestored(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.ConnectSocket()
	f.terminateListenConnection()
	_, err := socket.WaitForClose()
	require.Error(t, err)

	socket = f.ben.ConnectSocket()
	f.publishGroupEvent(f.groupID)

	require.Len(t, socket.TakeEvents(), 1)
}

func TestUndecodableNotificationCountsAsALostOne(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.ConnectSocket()

	require.NoError(t, f.DB.Exec("SELECT pg_notify(?, 'not JSON')", event.Channel).Error)

	_, err := socket.WaitForClose()
	requireCloseCode(t, err, websocket.CloseTryAgainLater)
}

func TestSocketsAreRefusedWhileTheListenConnectionIsDown(t *testing.T) {
	f := newFixture(t)
	f.App.Hub.SetListening(false)

	_, err := socketclient.Dial(t.Context(), f.URL)

	requireCloseCode(t, err, websocket.CloseTryAgainLater)
}

func TestShutdownWritesQueuedEventsAndClosesSockets(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.ConnectSocket()
	f.App.Hub.HandleNotification(event.Notification{
		Kind: event.KindEvent, Name: event.NameAccount, Payload: []byte("{}"), UserID: f.ben.ID,
	})

	f.App.Hub.Shutdown()

	events, err := socket.WaitForClose()
	requireCloseCode(t, err, websocket.CloseGoingAway)
	require.Equal(t, []event.Name{event.NameAccount}, events.ListNames())
}

func TestShutdownClosesSocketsThatHaveNotAuthenticated(t *testing.T) {
	f := newFixture(t)
	dialServer(t, f.URL)

	f.App.Hub.Shutdown()

	require.Zero(t, f.App.Hub.SocketCount())
}

func TestSocketsAreRefusedAfterShutdown(t *testing.T) {
	f := newFixture(t)
	f.App.Hub.Shutdown()

	_, err := socketclient.Dial(t.Context(), f.URL)

	requireCloseCode(t, err, websocket.CloseTryAgainLater)
}
