// Package socketclient is a minimal Socket.IO client for the tests and the load test. It shares no
// framing code with package realtime, so that it checks the server's packets independently.
package socketclient

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/gorilla/websocket"
)

const handshakeTimeout = 60 * time.Second

var (
	// ErrUnauthorized reports a CONNECT_ERROR packet, after which socket.io-client does not retry.
	ErrUnauthorized = errors.New("server refused the token")
	// ErrRevoked reports a DISCONNECT packet, after which socket.io-client does not reconnect.
	ErrRevoked = errors.New("server disconnected the session")
)

var dialer = websocket.Dialer{HandshakeTimeout: handshakeTimeout, ReadBufferSize: 512, WriteBufferSize: 512}

// Event is one event from the server. Payload is JSON.
type Event struct {
	Name    string
	Payload []byte
}

// Client is one connection. Only Close may be called concurrently with another method.
type Client struct {
	*websocket.Conn
}

// Dial opens a WebSocket to the server at the HTTP URL serverURL, and reads the open packet.
func Dial(ctx context.Context, serverURL string) (*Client, error) {
	socketURL := strings.Replace(serverURL, "http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
	connection, _, err := dialer.DialContext(ctx, socketURL, nil) //nolint:bodyclose // gorilla buffers the body.
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", socketURL, err)
	}
	client := &Client{Conn: connection}
	if err := client.readHandshakePacket(`0{"sid":`); err != nil {
		return nil, errors.Join(err, client.Close())
	}
	return client, nil
}

// Connect returns a client that is authenticated with token and has joined its rooms.
func Connect(ctx context.Context, serverURL, token string) (*Client, error) {
	client, err := Dial(ctx, serverURL)
	if err != nil {
		return nil, err
	}
	if err := client.Authenticate(token); err != nil {
		return nil, errors.Join(err, client.Close())
	}
	return client, nil
}

// Authenticate sends CONNECT with token, and waits for the reply.
func (c *Client) Authenticate(token string) error {
	if err := c.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, `40{"token":%q}`, token)); err != nil {
		return fmt.Errorf("send CONNECT: %w", err)
	}
	return c.readHandshakePacket(`40{"sid":`)
}

// ReadEvent blocks until the next event, answering pings meanwhile.
func (c *Client) ReadEvent() (Event, error) {
	for {
		packet, err := c.readPacket()
		if err != nil {
			return Event{}, err
		}
		if string(packet) != "2" {
			return parseEvent(packet)
		}
		if err := c.WriteMessage(websocket.TextMessage, []byte("3")); err != nil {
			return Event{}, fmt.Errorf("send pong: %w", err)
		}
	}
}

func (c *Client) readHandshakePacket(expectedPrefix string) error {
	if err := c.SetReadDeadline(time.Now().Add(handshakeTimeout)); err != nil {
		return fmt.Errorf("set read deadline: %w", err)
	}
	packet, err := c.readPacket()
	if err != nil {
		return err
	}
	if !bytes.HasPrefix(packet, []byte(expectedPrefix)) {
		return fmt.Errorf("packet %q does not start with %q", packet, expectedPrefix)
	}
	return c.SetReadDeadline(time.Time{})
}

func (c *Client) readPacket() ([]byte, error) {
	_, packet, err := c.ReadMessage()
	switch {
	case err != nil:
		return nil, fmt.Errorf("read packet: %w", err)
	case bytes.HasPrefix(packet, []byte("44")):
		return nil, ErrUnauthorized
	case string(packet) == "41":
		return nil, ErrRevoked
	}
	return packet, nil
}

// parseEvent splits `42["name",payload]` without decoding the payload.
func parseEvent(packet []byte) (Event, error) {
	arguments, hasPrefix := bytes.CutPrefix(packet, []byte(`42["`))
	arguments, hasSuffix := bytes.CutSuffix(arguments, []byte("]"))
	name, payload, hasPayload := bytes.Cut(arguments, []byte(`",`))
	if !hasPrefix || !hasSuffix || !hasPayload {
		return Event{}, fmt.Errorf("packet %q is not an event", packet)
	}
	return Event{Name: string(name), Payload: payload}, nil
}
