package sos_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestCancelEndsTheAlertWithItsReason(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	socket := f.flatmate.ConnectSocket()
	f.Clock.Advance(time.Second)

	f.sender.PostSOSCancel(sosID, api.SOSCancelRequest{CancelReason: new(api.SOSCancelReasonMistake)}).RequireStatus(http.StatusNoContent)

	alert := f.flatmate.GetSOS(sosID)
	require.Equal(t, api.SOSStateCancelled, alert.State)
	require.Equal(t, new(f.Now()), alert.CancelledAt)
	require.Equal(t, new(api.SOSCancelReasonMistake), alert.CancelReason)
	require.Equal(t, []api.SOSEvent{{SOSID: sosID}}, test.TakePayloads[api.SOSEvent](socket, event.NameSOSCancel))
}

func TestEndPushSaysSafeOnlyIfTheSenderDid(t *testing.T) {
	f := newFixture(t)
	for index, cancel := range []struct {
		reason       *api.SOSCancelReason
		expectedBody string
	}{
		{new(api.SOSCancelReasonSafe), "Ana says they're safe."},
		{new(api.SOSCancelReasonMistake), "Ana says it was sent by mistake."},
		{nil, "Ana cancelled their SOS."},
	} {
		f.sender.PostSOSCancel(f.sender.StartSOS(), api.SOSCancelRequest{CancelReason: cancel.reason}).RequireStatus(http.StatusNoContent)

		require.Equal(t, cancel.expectedBody, f.flatmate.ListPushes(api.PushTypeSOSCancel)[index].Body)
		require.Equal(t, cancel.expectedBody, f.sister.ListPushes(api.PushTypeSOSCancel)[index].Body)
	}
}

func TestCancelLeavesThePinOnTheNewestPoint(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.AddSOSPoint(sosID, 1, 51.5, -0.1)
	f.sender.AddSOSPoint(sosID, 0, 48.8, 2.3)
	socket := f.flatmate.ConnectSocket()

	f.sender.CancelSOS(sosID)

	expectedPin := api.LastLocation{GroupID: f.flat.ID, UserID: f.sender.ID, Lat: 51.5, Lng: -0.1, At: f.Now(), Source: api.LocationSourceSOS}
	require.Equal(t, &expectedPin, f.flatmate.GetMember(f.flat.ID, f.sender).LastLocation)
	require.Equal(t, []api.LastLocation{expectedPin}, test.TakePayloads[api.LastLocation](socket, event.NameLastLocation))
}

func TestRepeatedCancelSucceedsAndNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	socket := f.flatmate.ConnectSocket()

	statuses := test.SendConcurrently(10, func(int) *test.Response { return f.sender.PostSOSCancel(sosID, api.SOSCancelRequest{}) })

	require.Equal(t, map[int]int{http.StatusNoContent: 10}, statuses)
	require.Len(t, socket.TakeEvents(), 1)
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSCancel), 1)
}

func TestCancelThatOvertakesItsStartAlertsNobody(t *testing.T) {
	f := newFixture(t)
	socket, sosID := f.flatmate.ConnectSocket(), uuid.New()
	f.sender.CancelSOS(sosID)

	alert := test.Decode[api.SOSAlert](f.sender.PostSOS(sosID), http.StatusCreated)

	require.Equal(t, api.SOSStateCancelled, alert.State)
	require.Empty(t, socket.TakeEvents())
	require.Empty(t, f.flatmate.ListPushes(api.PushTypeSOSStart))
	require.Empty(t, f.flatmate.ListPushes(api.PushTypeSOSCancel))
	require.Empty(t, listShares(f.sender))
}

func TestCancelOfAnUnknownIDLeavesTheActiveAlert(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()

	f.sender.CancelSOS(uuid.New())

	require.Equal(t, api.SOSStateActive, f.flatmate.GetSOS(sosID).State)
}

func TestReceiverCannotCancel(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()

	f.flatmate.PostSOSCancel(sosID, api.SOSCancelRequest{}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	require.Equal(t, api.SOSStateActive, f.sender.GetSOS(sosID).State)
}

func TestCancelOfAnUnknownIDTakesThePIN(t *testing.T) {
	f := newFixture(t)
	f.sender.SetPIN("1234")
	sosID := uuid.New()

	f.sender.PostSOSCancel(sosID, api.SOSCancelRequest{}).RequireError(http.StatusForbidden, api.ErrorCodePINIncorrect)

	require.Equal(t, api.SOSStateActive, test.Decode[api.SOSAlert](f.sender.PostSOS(sosID), http.StatusCreated).State)
}

func TestCancelOfACancelledAlertNeedsNoPIN(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.CancelSOS(sosID)
	f.sender.SetPIN("1234")

	f.sender.PostSOSCancel(sosID, api.SOSCancelRequest{}).RequireStatus(http.StatusNoContent)
}

func TestPINIsComparedWithoutLockingTheAlert(t *testing.T) {
	f := newFixture(t)
	f.sender.SetPIN("1234")
	sosID := f.sender.StartSOS()
	f.beginTransaction("SELECT FROM sos_alerts FOR UPDATE")

	response := f.sender.PostSOSCancel(sosID, api.SOSCancelRequest{PINDigest: test.ComputePINDigest("0000")})

	response.RequireError(http.StatusForbidden, api.ErrorCodePINIncorrect)
}

// failDeliveries makes one failed attempt at every due push and email.
func (f fixture) failDeliveries() {
	failDelivery := func(context.Context) error { return errors.New("delivery failed") }
	f.Push.Intercept(failDelivery)
	f.Mail.Intercept(failDelivery)
	f.DeliverOutbox()
	f.Push.Intercept(nil)
	f.Mail.Intercept(nil)
}

func TestStartMessageIsNotRetriedAfterTheAlertEnds(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.runJobsAfter(time.Minute)
	f.failDeliveries()

	f.sender.CancelSOS(sosID)
	f.Clock.Advance(time.Minute)

	require.Empty(t, f.flatmate.ListPushes(api.PushTypeSOSStart))
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSCancel), 1)
	messages := f.flatmate.ListMail()
	require.Len(t, messages, 1)
	require.Equal(t, "The SOS from Ana has ended", messages[0].Subject)
}

func TestCancelKeepsTheUndeliveredPushesOfAnotherAlert(t *testing.T) {
	f := newFixture(t)
	flatmatesSOSID := f.flatmate.StartSOS()

	f.sender.CancelSOS(f.sender.StartSOS())

	pushes := f.sender.ListPushes(api.PushTypeSOSStart)
	require.Len(t, pushes, 1)
	require.Equal(t, flatmatesSOSID, pushes[0].ID)
}

func TestEndOfAnEarlierAlertIsNotRetriedAfterANewStart(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.runJobsAfter(time.Minute)
	earlierMail := f.flatmate.ListMail()
	f.sender.PostSOSCancel(sosID, api.SOSCancelRequest{CancelReason: new(api.SOSCancelReasonSafe)}).RequireStatus(http.StatusNoContent)
	f.failDeliveries()

	f.sender.StartSOS()
	f.Clock.Advance(time.Minute)

	require.Empty(t, f.flatmate.ListPushes(api.PushTypeSOSCancel))
	require.Equal(t, earlierMail, f.flatmate.ListMail())
}

func TestStartKeepsTheUndeliveredEndOfAnotherSendersAlert(t *testing.T) {
	f := newFixture(t)
	f.sister.JoinGroup(f.flat)
	f.sister.CancelSOS(f.sister.StartSOS())

	f.sender.StartSOS()

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSCancel), 1)
}
