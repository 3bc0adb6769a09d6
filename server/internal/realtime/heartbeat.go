package realtime

import "time"

// startHeartbeat schedules the next ping of a connected socket, and the deadline for its pong.
func (h *Hub) startHeartbeat(connected *socket) {
	connected.schedulePing(h.options.PingInterval)
	if connected.connection.SetReadDeadline(time.Now().Add(h.options.PingInterval+h.options.PingTimeout)) != nil {
		h.dropSocket(connected)
		return
	}
	go h.waitForPacket(connected)
}

// waitForPacket is the only goroutine of an idle socket. It is started anew for each packet and
// waits outside gorilla, because it then fits Go's initial 2 KiB stack. A loop around ReadMessage
// would keep 4 KiB for every socket.
func (h *Hub) waitForPacket(connected *socket) {
	if _, err := connected.reader.Peek(1); err != nil {
		h.dropSocket(connected)
		return
	}
	h.handlePacket(connected)
}

func (h *Hub) handlePacket(connected *socket) {
	packet, err := connected.readPacket()
	switch {
	case err == nil && packet.packetType == packetTypePong:
		h.startHeartbeat(connected)
	case err == nil && packet.packetType == packetTypeEvent:
		// Writes use HTTP, so a client's events are discarded.
		go h.waitForPacket(connected)
	default:
		h.dropSocket(connected)
	}
}

func (h *Hub) dropSocket(connected *socket) {
	connected.terminate()
	h.removeSocket(connected)
}
