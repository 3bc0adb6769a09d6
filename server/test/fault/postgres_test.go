//go:build fault

package fault_test

import (
	"net/http"
	"slices"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestPostgresRestartUnderLoadGives503AndLosesNoWrite(t *testing.T) {
	t.Parallel()
	for name, signal := range map[string]syscall.Signal{"shutdown": fastShutdownSignal, "crash": immediateShutdownSignal} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := startCluster(t)

			load := c.runWriteLoad(func() { c.postgres.stopWithSignal(signal) })
			c.postgres.start()

			require.Equal(t, slices.Repeat([]int{http.StatusServiceUnavailable}, writerCount), load.failureStatuses)
			load.requireEachWriteStoredOnce()
		})
	}
}

func TestPostgresRestartAsksForARetryAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	c.postgres.stopWithSignal(fastShutdownSignal)
	for _, member := range []*test.User{c.ana, c.ben} {
		requireRetryable(t, member.Get("/groups"))
		requireRetryable(t, member.PostSOS(uuid.New()))
		requireRetryable(t, member.Post("/auth/request-code", api.SignInCodeRequest{Email: "cleo@example.com"}))
	}
	c.postgres.start()

	for _, member := range []*test.User{c.ana, c.ben} {
		sendUntilAvailable(member.Server, func() *test.Response { return member.Get("/me") }).RequireStatus(http.StatusOK)
	}
}

func TestPostgresRestartClosesEverySocketAndEventsResume(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	sockets := []*test.Socket{c.ana.ConnectSocket(), c.ben.ConnectSocket()}

	c.postgres.stopWithSignal(immediateShutdownSignal)
	c.postgres.start()

	for _, socket := range sockets {
		requireReconnectableClose(t, socket)
	}
	socket := c.ben.ConnectSocket()
	sosID := uuid.New()
	sendUntilAvailable(c.ana.Server, func() *test.Response { return c.ana.PostSOS(sosID) }).RequireStatus(http.StatusCreated)
	require.Equal(t, []api.SOSEvent{{SOSID: sosID}}, test.TakePayloads[api.SOSEvent](socket, event.NameSOSStart))
	c.waitForPushes(c.ben, api.PushTypeSOSStart, sosID, 1)
}

func TestHangingListenConnectionClosesTheSocketsThatMissAnEvent(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	socket := c.ben.ConnectSocket()
	var backendPIDs []int
	// A backend that is stopped while busy could hold a lock that every commit needs.
	c.instanceA.WaitUntil("both LISTEN backends are idle", func() bool {
		backends := c.db.Table("pg_stat_activity").Where("application_name = 'porchlight-listener' AND wait_event = 'ClientRead'")
		require.NoError(t, backends.Pluck("pid", &backendPIDs).Error)
		return len(backendPIDs) == 2
	})

	// A stopped backend keeps its TCP connection open and silent, as a network partition does.
	for _, pid := range backendPIDs {
		require.NoError(t, syscall.Kill(pid, syscall.SIGSTOP))
		t.Cleanup(func() { assert.NoError(t, syscall.Kill(pid, syscall.SIGCONT)) })
	}
	missedCheckIn := c.ana.CheckIn(c.groupID)[0]

	requireReconnectableClose(t, socket)
	socket = c.ben.ConnectSocket()
	require.Equal(t, &missedCheckIn.CreatedAt, c.ben.GetMember(c.groupID, c.ana).LastCheckInAt)
	c.requireLiveSOS(socket)
}
