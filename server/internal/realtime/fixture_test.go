package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

// fixture is a server on which ana and ben share the group groupID.
type fixture struct {
	*test.Server
	ana, ben *test.User
	groupID  uuid.UUID
}

func newFixture(t *testing.T, options ...test.Option) fixture {
	t.Parallel()
	return populateServer(test.NewServer(t, options...))
}

func populateServer(server *test.Server) fixture {
	f := fixture{Server: server, ana: server.SignIn("Ana"), ben: server.SignIn("Ben")}
	f.groupID = f.ana.CreateGroup("Flat 4", f.ben).ID
	return f
}

// publishGroupEvent commits one `group` event to groupIDs.
func (f fixture) publishGroupEvent(groupIDs ...uuid.UUID) {
	require.NoError(f.T, event.PublishToGroups(f.DB, event.NameGroup, api.GroupEvent{GroupID: groupIDs[0]}, groupIDs...))
}

// waitForNotifications returns once the hub has handled everything committed so far, so that an
// earlier join cannot close a socket that connects next.
func (f fixture) waitForNotifications() {
	f.ana.ConnectSocket().Close()
	f.waitForSocketCount(0)
}

func (f fixture) waitForSocketCount(expectedCount int) {
	f.WaitUntil("the hub has the expected number of sockets", func() bool { return f.App.Hub.SocketCount() == expectedCount })
}

// dialServer returns a client that has read the open packet and has not authenticated.
func dialServer(t *testing.T, serverURL string) *socketclient.Client {
	client, err := socketclient.Dial(t.Context(), serverURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = client.Close() })
	return client
}

func requireCloseCode(t *testing.T, err error, expectedCode int) {
	t.Helper()
	var closeErr *websocket.CloseError
	require.ErrorAs(t, err, &closeErr)
	require.Equal(t, expectedCode, closeErr.Code)
}
