package realtime

import (
	"bufio"
	"net"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"

	"github.com/gorilla/websocket"
)

// readBufferBytes is held for the life of a socket, and does not limit the size of a packet.
// gorilla adopts a hijacked buffer only if it has more than 256 bytes.
const readBufferBytes = 288

// newUpgrader leaves ReadBufferSize zero, so that gorilla reads through the hijacked buffer.
func newUpgrader(allowedOrigins []string) websocket.Upgrader {
	return websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		WriteBufferPool:  &sync.Pool{},
		CheckOrigin: func(request *http.Request) bool {
			origin := request.Header.Get("Origin")
			if origin == "" || slices.Contains(allowedOrigins, origin) {
				return true
			}
			// React Native sends the server's own URL as the origin.
			originURL, err := url.Parse(origin)
			return err == nil && strings.EqualFold(originURL.Host, request.Host)
		},
	}
}

// smallBufferHijacker replaces the HTTP server's 4 KiB read buffer with a small one, which the
// socket shares with gorilla so that it can wait for input without reading a message.
type smallBufferHijacker struct {
	http.ResponseWriter
	reader *bufio.Reader
}

// Hijack implements http.Hijacker. A WebSocket client sends nothing before the upgrade response,
// so the replaced buffer is empty.
func (h *smallBufferHijacker) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	connection, buffers, err := http.NewResponseController(h.ResponseWriter).Hijack()
	if err != nil {
		return nil, nil, err
	}
	h.reader = bufio.NewReaderSize(connection, readBufferBytes)
	return connection, bufio.NewReadWriter(h.reader, buffers.Writer), nil
}

// upgradeRequest writes the error response itself if it fails.
func (h *Hub) upgradeRequest(writer http.ResponseWriter, request *http.Request) (*socket, error) {
	hijacker := &smallBufferHijacker{ResponseWriter: writer}
	connection, err := h.upgrader.Upgrade(hijacker, request, nil)
	if err != nil {
		return nil, err
	}
	connection.SetReadLimit(maxClientPacketBytes)
	return &socket{connection: connection, reader: hijacker.reader, terminated: make(chan struct{})}, nil
}
