// Package event publishes a write's events with PostgreSQL NOTIFY, inside the write's transaction.
// Every instance therefore receives them in commit order, and receives none after a rollback.
package event

import (
	"encoding/json"

	"github.com/google/uuid"
)

// Channel is the PostgreSQL notification channel that every instance listens on.
const Channel = "porchlight_events"

// MaxGroupsPerNotification keeps a notification below PostgreSQL's limit of 8,000 bytes.
const MaxGroupsPerNotification = 100

// Name is a key of the SocketEvents schema.
type Name string

// The socket events.
const (
	NameCheckIn       Name = "checkin"
	NameLastLocation  Name = "lastLocation"
	NameLocationCheck Name = "locationCheck"
	NameNudge         Name = "nudge"
	NameSOSStart      Name = "sos:start"
	NameSOSPoint      Name = "sos:point"
	NameSOSReceipt    Name = "sos:receipt"
	NameSOSCancel     Name = "sos:cancel"
	NameGroup         Name = "group"
	NameAccount       Name = "account"
)

// Kind selects what an instance does with a Notification, and which of its fields are set.
type Kind string

const (
	// KindEvent sends Name and Payload to the sockets of GroupIDs and UserID, except ExceptSessionID.
	KindEvent Kind = "event"
	// KindJoin adds the sockets of UserID to the room of GroupID.
	KindJoin Kind = "join"
	// KindLeave removes the sockets of UserID from the room of GroupID.
	KindLeave Kind = "leave"
	// KindSessionRevocation invalidates SessionID, which belongs to UserID.
	KindSessionRevocation Kind = "sessionRevocation"
	// KindUserRevocation invalidates every session of UserID.
	KindUserRevocation Kind = "userRevocation"
	// KindOutboxWakeUp reports that the outbox has due rows.
	KindOutboxWakeUp Kind = "outboxWakeUp"
)

// Notification is the JSON payload of a NOTIFY on Channel.
//
// Group and user rooms are separate fields because a client chooses a group's id: in one
// namespace, a group created with a user's id would receive that user's events.
type Notification struct {
	Kind            Kind            `json:"kind"`
	Name            Name            `json:"name,omitzero"`
	Payload         json.RawMessage `json:"payload,omitzero"`
	GroupIDs        []uuid.UUID     `json:"groupIds,omitzero"`
	GroupID         uuid.UUID       `json:"groupId,omitzero"`
	UserID          uuid.UUID       `json:"userId,omitzero"`
	SessionID       uuid.UUID       `json:"sessionId,omitzero"`
	ExceptSessionID uuid.UUID       `json:"exceptSessionId,omitzero"`
}

// Subscriber consumes what an instance's LISTEN connection receives. Its methods are called from
// one goroutine, in commit order, and must not block.
type Subscriber interface {
	HandleNotification(notification Notification)
	// SetListening reports the state of the LISTEN connection, which is initially down.
	// Notifications committed while it is down are lost.
	SetListening(isListening bool)
}
