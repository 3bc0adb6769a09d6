//go:build fault

package fault_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

func TestSignInCanBeRepeatedAtOnceAfterAnSMTPOutage(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(dependency)) {
		c := startEmptyCluster(t)
		const email = "cleo@example.com"

		startOutage(c.smtp)
		requireRetryable(t, c.instanceA.NewClient("").Post("/auth/request-code", api.SignInCodeRequest{Email: email}))
		c.smtp.restart()

		require.Equal(t, email, c.instanceB.SignInWithoutProfile(email).GetAccount().Email)
	})
}

func TestSOSIsPushedDuringAnSMTPOutageAndMailedAfterIt(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(dependency)) {
		c := startCluster(t)

		startOutage(c.smtp)
		sosID := c.requireLiveSOS(c.ben.ConnectSocket())
		c.makeReminderDue(sosID)
		c.waitForPushes(c.ben, api.PushTypeSOSStart, sosID, 2)
		c.waitForFailedDelivery()
		c.smtp.restart()

		c.waitForSOSMail()
	})
}

func TestSOSIsLiveDuringARelayOutageAndPushedAfterIt(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, startOutage func(dependency)) {
		c := startCluster(t)

		startOutage(c.relay)
		sosID := c.requireLiveSOS(c.ben.ConnectSocket())
		c.disableReminders(sosID)
		c.waitForFailedDelivery()
		c.relay.restart()

		c.waitForPushes(c.ben, api.PushTypeSOSStart, sosID, 1)
	})
}
