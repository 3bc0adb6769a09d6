//go:build fault

package fault_test

import (
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestSignInCheckInAndSOSWorkWithoutRedis(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(dependency)) {
		c := startEmptyCluster(t)

		startOutage(c.redis)

		c.addMembers()
		socket := c.ben.ConnectSocket()
		checkIns := c.ana.CheckIn(c.groupID)
		require.Equal(t, checkIns, test.TakePayloads[api.CheckIn](socket, event.NameCheckIn))
		sosID := c.requireLiveSOS(socket)
		c.ana.AddSOSPoint(sosID, 0, test.AnaLat, test.AnaLng)
		require.Len(t, test.TakePayloads[api.SOSPointEvent](socket, event.NameSOSPoint), 1)
		c.waitForPushes(c.ben, api.PushTypeSOSStart, sosID, 1)
	})
}

func TestDueExpiryAndReminderFollowOnceRedisIsBackEmpty(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(dependency)) {
		c := startCluster(t)
		// The restart loses the first trigger, and the second never reaches Redis.
		earlierCheck := c.ana.RequestCheck(c.groupID, c.ben)
		startOutage(c.redis)
		laterCheck := c.ben.RequestCheck(c.groupID, c.ana)
		sosID := c.ana.StartSOS()
		c.instanceA.waitForLog("enqueue failed")
		require.NoError(t, c.db.Exec("UPDATE location_checks SET expires_at = now()").Error)
		c.makeReminderDue(sosID)

		c.redis.restart()

		c.waitForPushes(c.ben, api.PushTypeLocationCheckExpired, earlierCheck.ID, 1)
		c.waitForPushes(c.ana, api.PushTypeLocationCheckExpired, laterCheck.ID, 1)
		c.waitForPushes(c.ben, api.PushTypeSOSStart, sosID, 2)
		c.waitForSOSMail()
	})
}

func TestInstanceRestartsWithoutRedis(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(dependency)) {
		c := startCluster(t)
		startOutage(c.redis)

		require.Zero(t, c.instanceA.stopWithSignal(syscall.SIGTERM))
		c.instanceA.start()

		c.requireLiveSOS(c.ben.ConnectSocket())
	})
}
