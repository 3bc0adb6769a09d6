package realtime

import (
	"cmp"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"porchlight/server/internal/event"
)

const (
	defaultPingInterval = 25 * time.Second
	defaultPingTimeout  = 20 * time.Second
	// shutdownFlushTimeout is how long Shutdown lets sockets write their queues.
	shutdownFlushTimeout = 2 * time.Second
)

// HubOptions are the dependencies and settings of a Hub.
type HubOptions struct {
	DB     *gorm.DB
	Logger *slog.Logger
	// ParseToken verifies a token's signature and expiry without reading the database.
	ParseToken func(token string) (userID, sessionID uuid.UUID, err error)
	// AllowedOrigins are the browser origins accepted besides the server's own.
	AllowedOrigins []string
	// PingInterval and PingTimeout default to Socket.IO's 25 s and 20 s.
	PingInterval time.Duration
	PingTimeout  time.Duration
}

// Hub holds this instance's sockets, in one room per user and one per group. It is the HTTP
// handler for /socket.io/ and an event.Subscriber.
type Hub struct {
	options  HubOptions
	upgrader websocket.Upgrader
	// sessionReadSlots is a semaphore over the database reads of connecting sockets.
	sessionReadSlots chan struct{}
	socketWaitGroup  sync.WaitGroup

	mutex       sync.Mutex
	sockets     map[*socket]struct{}
	userRooms   roomIndex
	groupRooms  roomIndex
	eventCount  uint64
	isListening bool
	isShutDown  bool
}

// NewHub returns a hub that refuses sockets until SetListening(true).
func NewHub(options HubOptions) *Hub {
	options.PingInterval = cmp.Or(options.PingInterval, defaultPingInterval)
	options.PingTimeout = cmp.Or(options.PingTimeout, defaultPingTimeout)
	return &Hub{
		options:          options,
		upgrader:         newUpgrader(options.AllowedOrigins),
		sessionReadSlots: make(chan struct{}, maxConcurrentSessionReads),
		sockets:          map[*socket]struct{}{},
		userRooms:        roomIndex{},
		groupRooms:       roomIndex{},
	}
}

// SocketCount returns the number of open sockets, including those that are still connecting.
func (h *Hub) SocketCount() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.sockets)
}

// SetListening implements event.Subscriber. While notifications are being lost, the hub closes and
// refuses sockets, so that every client reconnects and refetches.
func (h *Hub) SetListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if !isListening {
		for openSocket := range h.sockets {
			openSocket.close(websocket.CloseTryAgainLater)
		}
	}
}

// Shutdown closes every socket and returns once all are closed. http.Server.Shutdown does not
// cover them, because their connections are hijacked.
func (h *Hub) Shutdown() {
	h.mutex.Lock()
	h.isShutDown = true
	for openSocket := range h.sockets {
		openSocket.close(websocket.CloseGoingAway)
	}
	h.mutex.Unlock()

	flushTimer := time.AfterFunc(shutdownFlushTimeout, h.terminateSockets)
	defer flushTimer.Stop()
	h.socketWaitGroup.Wait()
}

func (h *Hub) terminateSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for openSocket := range h.sockets {
		openSocket.terminate()
	}
}

// HandleNotification implements event.Subscriber.
func (h *Hub) HandleNotification(notification event.Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if notification.Kind == event.KindEvent {
		h.deliverEventLocked(notification)
		return
	}
	for _, userSocket := range h.userRooms[notification.UserID] {
		h.applyAccessChangeLocked(userSocket, notification)
	}
}

func (h *Hub) deliverEventLocked(notification event.Notification) {
	h.eventCount++
	packet := encodeEventPacket(notification.Name, notification.Payload)
	deliverToRoom := func(room []*socket) {
		for _, member := range room {
			if member.isConnected && member.lastEventNumber != h.eventCount &&
				member.sessionID != notification.ExceptSessionID {
				member.lastEventNumber = h.eventCount
				member.send(packet)
			}
		}
	}
	for _, groupID := range notification.GroupIDs {
		deliverToRoom(h.groupRooms[groupID])
	}
	deliverToRoom(h.userRooms[notification.UserID])
}

// applyAccessChangeLocked applies a join, leave or revocation to one socket of its user.
func (h *Hub) applyAccessChangeLocked(userSocket *socket, change event.Notification) {
	if change.Kind == event.KindSessionRevocation && change.SessionID != userSocket.sessionID {
		return
	}
	if !userSocket.isConnected {
		// Its read of the session and memberships may predate the change, so it has to start again.
		userSocket.close(websocket.CloseTryAgainLater)
		return
	}
	switch change.Kind {
	case event.KindJoin:
		if !slices.Contains(userSocket.groupIDs, change.GroupID) {
			userSocket.groupIDs = append(userSocket.groupIDs, change.GroupID)
			h.groupRooms.add(change.GroupID, userSocket)
		}
	case event.KindLeave:
		userSocket.groupIDs = slices.DeleteFunc(userSocket.groupIDs,
			func(groupID uuid.UUID) bool { return groupID == change.GroupID })
		h.groupRooms.remove(change.GroupID, userSocket)
	case event.KindSessionRevocation, event.KindUserRevocation:
		userSocket.send(disconnectPacket)
		userSocket.close(websocket.ClosePolicyViolation)
	}
}

// addSocket reports whether the hub accepted newSocket. If so, removeSocket must follow.
func (h *Hub) addSocket(newSocket *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening || h.isShutDown {
		return false
	}
	h.sockets[newSocket] = struct{}{}
	h.socketWaitGroup.Add(1)
	return true
}

// joinUserRoom exposes a connecting socket to the joins, leaves and revocations of its user.
func (h *Hub) joinUserRoom(connecting *socket, userID, sessionID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	connecting.userID, connecting.sessionID = userID, sessionID
	h.userRooms.add(userID, connecting)
}

// completeConnection joins the group rooms and queues the CONNECT reply in one step, so that the
// reply precedes every event and no event after it is missed.
func (h *Hub) completeConnection(connecting *socket, groupIDs []uuid.UUID, reply []byte) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	connecting.groupIDs, connecting.isConnected = groupIDs, true
	for _, groupID := range groupIDs {
		h.groupRooms.add(groupID, connecting)
	}
	connecting.send(reply)
}

func (h *Hub) removeSocket(closed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, groupID := range closed.groupIDs {
		h.groupRooms.remove(groupID, closed)
	}
	h.userRooms.remove(closed.userID, closed)
	delete(h.sockets, closed)
	h.socketWaitGroup.Done()
}
