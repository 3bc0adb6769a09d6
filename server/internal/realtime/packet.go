// Package realtime delivers events to phones. It implements the WebSocket-only subset of
// Socket.IO v5 (over Engine.IO v4) that socket.io-client needs to receive events.
package realtime

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"porchlight/server/internal/event"
)

// maxClientPacketBytes bounds a client's packet. The largest is CONNECT, which holds one JWT.
const maxClientPacketBytes = 4096

// Each packet is one WebSocket text message: an Engine.IO type digit, followed for type 4 by a
// Socket.IO type digit, and then any JSON data.
var (
	pingPacket       = []byte("2")
	pongPacket       = []byte("3")
	closePacket      = []byte("1")
	connectPrefix    = []byte("40")
	disconnectPacket = []byte("41")
	eventPrefix      = []byte("42")
	// socket.io-client does not reconnect after this packet or after disconnectPacket, so both are
	// sent only for an invalid session. Every other failure just closes the WebSocket.
	unauthorizedPacket = []byte(`44{"message":"unauthorized","data":{"code":401}}`)
)

var errMalformedPacket = errors.New("malformed Socket.IO packet")

type packetType int

const (
	packetTypeConnect packetType = iota + 1
	packetTypePong
	packetTypeDisconnect
	packetTypeEvent
)

type clientPacket struct {
	packetType packetType
	// token is set for packetTypeConnect, and is empty if the client sent no string as its token.
	token string
}

// decodeClientPacket returns errMalformedPacket for anything outside the supported subset, which
// has only the main namespace.
func decodeClientPacket(message []byte) (clientPacket, error) {
	switch {
	case bytes.Equal(message, pongPacket):
		return clientPacket{packetType: packetTypePong}, nil
	case bytes.Equal(message, disconnectPacket), bytes.Equal(message, closePacket):
		return clientPacket{packetType: packetTypeDisconnect}, nil
	case bytes.HasPrefix(message, eventPrefix):
		return clientPacket{packetType: packetTypeEvent}, nil
	case bytes.HasPrefix(message, connectPrefix):
		return decodeConnectPacket(message[len(connectPrefix):])
	default:
		return clientPacket{}, errMalformedPacket
	}
}

func decodeConnectPacket(data []byte) (clientPacket, error) {
	var auth map[string]any
	if len(data) > 0 && json.Unmarshal(data, &auth) != nil {
		return clientPacket{}, errMalformedPacket
	}
	token, _ := auth["token"].(string)
	return clientPacket{packetType: packetTypeConnect, token: token}, nil
}

func encodeOpenPacket(socketID string, pingInterval, pingTimeout time.Duration) []byte {
	return fmt.Appendf(nil, `0{"sid":%q,"upgrades":[],"pingInterval":%d,"pingTimeout":%d,"maxPayload":%d}`,
		socketID, pingInterval.Milliseconds(), pingTimeout.Milliseconds(), maxClientPacketBytes)
}

func encodeConnectedPacket(socketID string) []byte {
	return fmt.Appendf(nil, `%s{"sid":%q}`, connectPrefix, socketID)
}

// encodeEventPacket does not escape name, since every event.Name is a plain ASCII constant.
func encodeEventPacket(name event.Name, payload json.RawMessage) []byte {
	return fmt.Appendf(nil, `%s["%s",%s]`, eventPrefix, name, []byte(payload))
}
