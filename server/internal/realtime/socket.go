package realtime

import (
	"bufio"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	writeTimeout = 10 * time.Second
	// maxQueuedBytes is the backlog at which a slow reader is disconnected. It then refetches.
	maxQueuedBytes = 1 << 20
)

// socket is one WebSocket connection. To keep an idle socket small, a writer goroutine exists only
// while the queue has packets.
type socket struct {
	connection *websocket.Conn
	// reader is the buffer that connection reads from.
	reader *bufio.Reader
	// terminated is closed once the TCP connection is.
	terminated chan struct{}

	// The hub's mutex guards these.
	userID      uuid.UUID
	sessionID   uuid.UUID
	groupIDs    []uuid.UUID
	isConnected bool
	// lastEventNumber deduplicates an event that reaches the socket through several rooms.
	lastEventNumber uint64

	mutex       sync.Mutex
	queue       [][]byte
	queuedBytes int
	isWriting   bool
	isClosing   bool
	closeCode   int
	pingTimer   *time.Timer
}

// send queues packet without blocking. The caller must not modify packet afterwards.
func (s *socket) send(packet []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isClosing {
		return
	}
	if s.queuedBytes+len(packet) > maxQueuedBytes {
		s.terminateLocked()
		return
	}
	s.queue = append(s.queue, packet)
	s.queuedBytes += len(packet)
	s.startWriterLocked()
}

// close accepts no more packets, writes the queued ones and a close frame, and then terminates.
func (s *socket) close(closeCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.isClosing {
		return
	}
	s.isClosing, s.closeCode = true, closeCode
	s.startWriterLocked()
}

// terminate closes the TCP connection at once, which ends its reader and writer.
func (s *socket) terminate() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.terminateLocked()
}

func (s *socket) terminateLocked() {
	select {
	case <-s.terminated:
		return
	default:
	}
	close(s.terminated)
	s.isClosing, s.queue = true, nil
	if s.pingTimer != nil {
		s.pingTimer.Stop()
	}
	// The connection is unusable whether or not Close reports an error.
	_ = s.connection.Close()
}

// schedulePing sends one ping after delay, replacing a ping that is already scheduled.
func (s *socket) schedulePing(delay time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch {
	case s.isClosing:
	case s.pingTimer == nil:
		s.pingTimer = time.AfterFunc(delay, func() { s.send(pingPacket) })
	default:
		s.pingTimer.Reset(delay)
	}
}

func (s *socket) startWriterLocked() {
	if !s.isWriting {
		s.isWriting = true
		go s.writeQueue()
	}
}

func (s *socket) writeQueue() {
	for {
		packets, isClosing := s.takeQueue()
		for _, packet := range packets {
			if s.writeMessage(websocket.TextMessage, packet) != nil {
				s.terminate()
				return
			}
		}
		if isClosing {
			// The close frame is a courtesy: the client also reconnects after a dropped connection.
			_ = s.writeMessage(websocket.CloseMessage, websocket.FormatCloseMessage(s.closeCode, ""))
			s.terminate()
			return
		}
		if len(packets) == 0 {
			return
		}
	}
}

// takeQueue empties the queue. If it was empty, the calling writer must exit.
func (s *socket) takeQueue() (packets [][]byte, isClosing bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	packets, s.queue, s.queuedBytes = s.queue, nil, 0
	s.isWriting = len(packets) > 0
	return packets, s.isClosing
}

func (s *socket) writeMessage(messageType int, data []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(messageType, data)
}

// readPacket blocks until the next packet arrives or the connection's read deadline passes.
func (s *socket) readPacket() (clientPacket, error) {
	messageType, message, err := s.connection.ReadMessage()
	if err != nil {
		return clientPacket{}, err
	}
	if messageType != websocket.TextMessage {
		return clientPacket{}, errMalformedPacket
	}
	return decodeClientPacket(message)
}
