package realtime

import (
	"slices"

	"github.com/google/uuid"
)

// roomIndex holds the sockets of each user or of each group. Rooms are small, so a slice takes
// less memory than a set and is faster to iterate.
type roomIndex map[uuid.UUID][]*socket

func (rooms roomIndex) add(roomID uuid.UUID, member *socket) {
	rooms[roomID] = append(rooms[roomID], member)
}

func (rooms roomIndex) remove(roomID uuid.UUID, member *socket) {
	remaining := slices.DeleteFunc(rooms[roomID], func(other *socket) bool { return other == member })
	if len(remaining) == 0 {
		delete(rooms, roomID)
		return
	}
	rooms[roomID] = remaining
}
