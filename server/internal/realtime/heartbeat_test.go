package realtime_test

import (
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/realtime"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

// connectWithHeartbeat connects ben to a hub with the given heartbeat.
func (f fixture) connectWithHeartbeat(pingInterval, pingTimeout time.Duration) (*realtime.Hub, *socketclient.Client) {
	hub := realtime.NewHub(realtime.HubOptions{
		DB: f.DB, Logger: slog.New(slog.DiscardHandler), PingInterval: pingInterval, PingTimeout: pingTimeout,
		ParseToken: func(string) (uuid.UUID, uuid.UUID, error) { return f.ben.ID, f.ben.SessionID, nil },
	})
	hub.SetListening(true)
	httpServer := httptest.NewServer(hub)
	f.T.Cleanup(httpServer.Close)
	f.T.Cleanup(hub.Shutdown)
	client, err := socketclient.Connect(f.T.Context(), httpServer.URL, f.ben.Token)
	require.NoError(f.T, err)
	return hub, client
}

func TestServerPingsAgainAfterEachPong(t *testing.T) {
	_, client := newFixture(t).connectWithHeartbeat(time.Millisecond, test.WaitTimeout)

	for range 3 {
		_, packet, err := client.ReadMessage()
		require.NoError(t, err)
		require.Equal(t, "2", string(packet))
		require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte(`42["ignored"]`)))
		require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte("3")))
	}
}

func TestSocketWithoutAPongIsDropped(t *testing.T) {
	f := newFixture(t)

	hub, _ := f.connectWithHeartbeat(time.Second, time.Millisecond)

	f.WaitUntil("the silent socket is dropped", func() bool { return hub.SocketCount() == 0 })
}

func TestDisconnectPacketRemovesTheSocket(t *testing.T) {
	f := newFixture(t)
	hub, client := f.connectWithHeartbeat(time.Hour, time.Hour)

	require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte("41")))

	f.WaitUntil("the socket is removed", func() bool { return hub.SocketCount() == 0 })
}

func TestPacketThatIsAlreadyBufferedIsHandled(t *testing.T) {
	f := newFixture(t)
	hub, client := f.connectWithHeartbeat(time.Hour, time.Hour)
	// Two text frames with a zero mask, in one TCP segment: an event, then DISCONNECT.
	const frameHeader = "\x81\x82\x00\x00\x00\x00"

	_, err := client.NetConn().Write([]byte(frameHeader + "42" + frameHeader + "41"))

	require.NoError(t, err)
	f.WaitUntil("the socket is removed", func() bool { return hub.SocketCount() == 0 })
}
