package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/auth"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

const socketPath = "/socket.io/?EIO=4&transport=websocket"

// dialPath returns the response to an upgrade request, and the connection if it succeeded.
func (f fixture) dialPath(path string, header http.Header) (*websocket.Conn, int) {
	connection, response, err := websocket.DefaultDialer.DialContext(f.T.Context(), strings.Replace(f.URL, "http", "ws", 1)+path, header)
	require.NotNil(f.T, response, err)
	require.NoError(f.T, response.Body.Close())
	if err == nil {
		f.T.Cleanup(func() { _ = connection.Close() })
	}
	return connection, response.StatusCode
}

func TestOpenPacketHasTheFieldsThatTheClientNeeds(t *testing.T) {
	connection, _ := newFixture(t).dialPath(socketPath, nil)

	_, packet, err := connection.ReadMessage()

	require.NoError(t, err)
	require.Regexp(t, `^0\{"sid":"\w+","upgrades":\[\],"pingInterval":25000,"pingTimeout":20000,"maxPayload":4096\}$`, string(packet))
}

func TestOtherTransportsAndVersionsAreRefused(t *testing.T) {
	f := newFixture(t)
	for _, query := range []string{"", "?EIO=3&transport=websocket", "?EIO=4&transport=polling"} {
		_, status := f.dialPath("/socket.io/"+query, nil)
		require.Equal(t, http.StatusBadRequest, status, query)
	}
}

func TestOriginMustBeTheServersOrAllowed(t *testing.T) {
	f := newFixture(t, test.WithSetting("ALLOWED_ORIGINS", "https://preview.example.com"))
	for origin, expectedStatus := range map[string]int{
		f.URL:                         http.StatusSwitchingProtocols,
		"https://preview.example.com": http.StatusSwitchingProtocols,
		"https://other.example.com":   http.StatusForbidden,
	} {
		_, status := f.dialPath(socketPath, http.Header{"Origin": {origin}})
		require.Equal(t, expectedStatus, status, origin)
	}
}

func TestMalformedTokenIsUnauthorized(t *testing.T) {
	f := newFixture(t)
	for _, token := range []string{"", "not-a-jwt", f.ben.Token + "x"} {
		require.ErrorIs(t, dialServer(t, f.URL).Authenticate(token), socketclient.ErrUnauthorized)
	}
}

func TestRevokedSessionIsUnauthorized(t *testing.T) {
	f := newFixture(t)
	f.ben.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	f.waitForNotifications()

	require.ErrorIs(t, dialServer(t, f.URL).Authenticate(f.ben.Token), socketclient.ErrUnauthorized)
}

func TestExpiredSessionIsUnauthorized(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(auth.SessionLifetime + time.Second)

	require.ErrorIs(t, dialServer(t, f.URL).Authenticate(f.ben.Token), socketclient.ErrUnauthorized)
}

func TestFailedSessionReadClosesTheSocketWithoutRefusingTheToken(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("ALTER TABLE sessions RENAME TO unavailable_sessions").Error)

	requireCloseCode(t, dialServer(t, f.URL).Authenticate(f.ben.Token), websocket.CloseTryAgainLater)
}

func TestBadFirstMessageClosesTheSocket(t *testing.T) {
	f := newFixture(t)
	for name, message := range map[string]struct {
		messageType int
		data        string
	}{
		"plain JSON":        {websocket.TextMessage, `{"token":"x"}`},
		"another namespace": {websocket.TextMessage, `40/admin,{"token":"x"}`},
		"an event":          {websocket.TextMessage, `42["checkin",{}]`},
		"binary":            {websocket.BinaryMessage, `40{"token":"` + f.ben.Token + `"}`},
		"oversized":         {websocket.TextMessage, `40{"token":"` + f.ben.Token + `"` + strings.Repeat(" ", 4096) + `}`},
	} {
		client := dialServer(t, f.URL)
		require.NoError(t, client.WriteMessage(message.messageType, []byte(message.data)), name)

		_, _, err := client.ReadMessage()

		require.Error(t, err, name)
	}
	f.waitForSocketCount(0)
}
