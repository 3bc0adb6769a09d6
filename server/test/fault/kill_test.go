//go:build fault

package fault_test

import (
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestSIGKILLUnderLoadLosesAndDuplicatesNoWrite(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	load := c.runWriteLoad(func() { c.instanceA.stopWithSignal(syscall.SIGKILL) })

	require.Empty(t, load.failureStatuses)
	load.requireEachWriteStoredOnce()
}

func TestSIGKILLUnderLoadLosesAndDuplicatesNoEventOnTheOtherInstance(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.ben.ConnectSocket()

	c.runWriteLoad(func() { c.instanceA.stopWithSignal(syscall.SIGKILL) }).requireEachWriteStoredOnce()

	var storedIDs, receivedIDs []uuid.UUID
	require.NoError(t, c.db.Table("check_ins").Pluck("id", &storedIDs).Error)
	for _, checkIn := range test.TakePayloads[api.CheckIn](socket, event.NameCheckIn) {
		receivedIDs = append(receivedIDs, checkIn.ID)
	}
	require.NotEmpty(t, storedIDs)
	require.ElementsMatch(t, storedIDs, receivedIDs)
}

func TestPhoneOfAKilledInstanceCatchesUpByReconnectingAndRefetching(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.ben.ConnectSocket()

	c.instanceB.stopWithSignal(syscall.SIGKILL)
	missedCheckIn := c.ana.CheckIn(c.groupID)[0]

	requireReconnectableClose(t, socket)
	c.instanceB.start()
	socket = c.ben.ConnectSocket()
	require.Equal(t, &missedCheckIn.CreatedAt, c.ben.GetMember(c.groupID, c.ana).LastCheckInAt)
	c.requireLiveSOS(socket)
}

func TestPushClaimedByAKilledInstanceIsSentByTheOther(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	// With instanceB down, only instanceA can claim the push.
	c.instanceB.stopWithSignal(syscall.SIGKILL)
	c.relay.hang()
	sosID := c.ana.StartSOS()
	c.disableReminders(sosID)
	c.waitForRow("the push is claimed", "SELECT FROM outbox_messages WHERE attempt_count > 0")

	c.instanceA.stopWithSignal(syscall.SIGKILL)
	c.relay.restart()
	c.instanceB.start()

	c.waitForPushes(c.ben, api.PushTypeSOSStart, sosID, 1)
}
