//go:build fault

package fault_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/push"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

// waitForRow waits until the query returns a row.
func (c *cluster) waitForRow(description, query string) {
	c.t.Helper()
	c.instanceA.WaitUntil(description, func() bool {
		result := c.db.Exec(query)
		require.NoError(c.t, result.Error)
		return result.RowsAffected > 0
	})
}

// waitForPushes waits until the relay has received minCount pushes of pushType about subjectID for recipient.
func (c *cluster) waitForPushes(recipient *test.User, pushType api.PushType, subjectID uuid.UUID, minCount int) {
	c.t.Helper()
	waitForRecovery(c.t, recipient.Name+" gets the push "+string(pushType), func() bool {
		matches := slices.DeleteFunc(c.pushes.ListSent(recipient.ID), func(message push.Message) bool {
			return message.Type != pushType || message.ID != subjectID
		})
		return len(matches) >= minCount
	})
}

// waitForSOSMail waits for the email that tells Ben of Ana's unseen alert.
func (c *cluster) waitForSOSMail() {
	c.t.Helper()
	waitForRecovery(c.t, "Ben gets the email about the SOS", func() bool {
		return slices.ContainsFunc(c.inbox.ListSent(c.ben.Email), func(message mail.Message) bool { return message.Subject == "SOS from Ana" })
	})
}

// waitForFailedDelivery waits until either instance has failed to deliver an outbox message.
func (c *cluster) waitForFailedDelivery() {
	c.t.Helper()
	const warning = `"msg":"deliver outbox message"`
	waitForRecovery(c.t, "a delivery fails", func() bool { return c.instanceA.hasLogged(warning) || c.instanceB.hasLogged(warning) })
}

// requireLiveSOS starts Ana's SOS, and fails the test unless socket receives it.
func (c *cluster) requireLiveSOS(socket *test.Socket) (sosID uuid.UUID) {
	c.t.Helper()
	sosID = c.ana.StartSOS()
	require.Equal(c.t, []api.SOSEvent{{SOSID: sosID}}, test.TakePayloads[api.SOSEvent](socket, event.NameSOSStart))
	return sosID
}

// requireRetryable fails the test unless response is a 503 that tells the phone when to retry.
func requireRetryable(t *testing.T, response *test.Response) {
	t.Helper()
	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	require.NotEmpty(t, response.Header.Get("Retry-After"))
}

// requireReconnectableClose fails the test unless socket closes in a way after which the app reconnects.
func requireReconnectableClose(t *testing.T, socket *test.Socket) {
	t.Helper()
	_, cause := socket.WaitForClose()
	require.NotErrorIs(t, cause, socketclient.ErrRevoked)
}
