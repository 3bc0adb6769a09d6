package test

import (
	"encoding/json"
	"errors"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/event"
	"porchlight/server/internal/socketclient"
)

// markerEventName is published by TakeEvents, and never by the server.
const markerEventName = "test:marker"

// Socket is a connected Socket.IO client. Its methods belong on the test's goroutine.
type Socket struct {
	server *Server
	userID uuid.UUID
	client *socketclient.Client
}

// Events is a sequence of received events.
type Events []socketclient.Event

// ConnectSocket returns a socket that receives exactly the events committed from now on.
func (u *User) ConnectSocket() *Socket {
	t := u.Server.T
	t.Helper()
	var socket *Socket
	// The server closes a connecting socket on hearing a recent join of its user; a phone retries too.
	u.Server.WaitUntil("the socket of "+u.Name+" connects", func() bool {
		client, err := socketclient.Connect(t.Context(), u.Server.URL, u.Token)
		require.NotErrorIs(t, err, socketclient.ErrUnauthorized)
		socket = &Socket{server: u.Server, userID: u.ID, client: client}
		return err == nil
	})
	t.Cleanup(func() { _ = socket.client.Close() })
	socket.TakeEvents()
	return socket
}

// TakeEvents returns every event committed since the previous call. It publishes a marker and reads
// up to it; events arrive in commit order, so an event that is not in the result was never sent.
func (s *Socket) TakeEvents() Events {
	t := s.server.T
	t.Helper()
	markerID := uuid.New()
	require.NoError(t, event.PublishToUser(s.server.DB, markerEventName, markerID, s.userID))

	var events Events
	for {
		received, err := s.readEvent()
		require.NoError(t, err, "the socket closed after events %v", events.ListNames())
		if received.Name != markerEventName {
			events = append(events, received)
		} else if string(received.Payload) == `"`+markerID.String()+`"` {
			return events
		}
	}
}

// WaitForClose returns the events that precede the close, and its cause: socketclient.ErrRevoked if
// the server told the client not to reconnect.
func (s *Socket) WaitForClose() (Events, error) {
	s.server.T.Helper()
	var events Events
	for {
		received, err := s.readEvent()
		require.False(s.server.T, os.IsTimeout(errors.Unwrap(err)), "the socket is still open")
		if err != nil {
			return events, err
		}
		if received.Name != markerEventName {
			events = append(events, received)
		}
	}
}

// Close closes the connection, as a phone that goes offline.
func (s *Socket) Close() {
	require.NoError(s.server.T, s.client.Close())
}

func (s *Socket) readEvent() (socketclient.Event, error) {
	if err := s.client.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return socketclient.Event{}, err
	}
	return s.client.ReadEvent()
}

// ListNames returns the name of each event, in order.
func (events Events) ListNames() []event.Name {
	names := make([]event.Name, len(events))
	for index, received := range events {
		names[index] = event.Name(received.Name)
	}
	return names
}

// TakePayloads calls TakeEvents, and decodes the payloads of the events called name.
func TakePayloads[Payload any](socket *Socket, name event.Name) []Payload {
	socket.server.T.Helper()
	var payloads []Payload
	for _, received := range socket.TakeEvents() {
		if received.Name == string(name) {
			var payload Payload
			require.NoError(socket.server.T, json.Unmarshal(received.Payload, &payload))
			payloads = append(payloads, payload)
		}
	}
	return payloads
}
