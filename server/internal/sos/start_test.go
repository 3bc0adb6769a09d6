package sos_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestStartAlertsEveryGroupBySocketAndPush(t *testing.T) {
	f := newFixture(t)
	flatmateSocket, sisterSocket := f.flatmate.ConnectSocket(), f.sister.ConnectSocket()

	sosID := f.sender.StartSOS()

	for receiver, socket := range map[*test.User]*test.Socket{f.flatmate: flatmateSocket, f.sister: sisterSocket} {
		require.Equal(t, []api.SOSEvent{{SOSID: sosID}}, test.TakePayloads[api.SOSEvent](socket, event.NameSOSStart))
		pushes := receiver.ListPushes(api.PushTypeSOSStart)
		require.Len(t, pushes, 1)
		require.Equal(t, sosID, pushes[0].ID)
		require.Equal(t, "SOS from Ana", pushes[0].Title)
	}
}

func TestReceiverInSeveralOfTheSendersGroupsGetsOneAlert(t *testing.T) {
	f := newFixture(t)
	f.flatmate.JoinGroup(f.family)
	socket := f.flatmate.ConnectSocket()

	f.sender.StartSOS()

	require.Len(t, socket.TakeEvents(), 1)
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 1)
	require.Len(t, listActiveAlerts(f.flatmate), 1)
}

func TestStartReachesEachOfMoreGroupsThanOneNotificationNames(t *testing.T) {
	f := newFixture(t)
	for range event.MaxGroupsPerNotification {
		f.sender.CreateGroup("Club")
	}
	sockets := []*test.Socket{f.flatmate.ConnectSocket(), f.sister.ConnectSocket()}

	sosID := f.sender.StartSOS()

	require.Len(t, f.sender.GetSOS(sosID).GroupIds, event.MaxGroupsPerNotification+2)
	for _, socket := range sockets {
		require.Equal(t, []event.Name{event.NameSOSStart}, socket.TakeEvents().ListNames())
	}
}

func TestSendersOtherPhoneGetsTheEventButNoAlarm(t *testing.T) {
	f := newFixture(t)
	socket := f.sender.SignInAgain().ConnectSocket()

	f.sender.StartSOS()

	require.Equal(t, []event.Name{event.NameSOSStart}, socket.TakeEvents().ListNames())
	require.Empty(t, f.sender.ListPushes(api.PushTypeSOSStart))
}

func TestFormerMemberIsNotAlerted(t *testing.T) {
	f := newFixture(t)
	f.flatmate.LeaveGroup(f.flat.ID)

	f.sender.StartSOS()

	require.Empty(t, f.flatmate.ListPushes(api.PushTypeSOSStart))
}

func TestStartSucceedsWithoutAnyGroup(t *testing.T) {
	sender := newFixture(t).SignIn("Dev")

	sosID := sender.StartSOS()
	sender.AddSOSPoint(sosID, 0, 51.5, -0.1)

	alert := sender.GetSOS(sosID)
	require.Empty(t, alert.Recipients)
	require.Len(t, alert.Points, 1)
}

func TestRepeatedStartStoresAndNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	socket, sosID := f.flatmate.ConnectSocket(), uuid.New()

	statuses := test.SendConcurrently(10, func(int) *test.Response { return f.sender.PostSOS(sosID) })

	require.Equal(t, map[int]int{http.StatusCreated: 10}, statuses)
	require.Equal(t, 1, f.CountRows("sos_alerts"))
	require.Len(t, socket.TakeEvents(), 1)
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 1)
}

func TestSecondStartNamesTheActiveAlert(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()

	refusal := f.sender.PostSOS(uuid.New()).RequireError(http.StatusConflict, api.ErrorCodeSOSActive)

	require.Equal(t, &sosID, refusal.ActiveSOSID)
}

func TestConcurrentStartsMakeOneAlert(t *testing.T) {
	f := newFixture(t)

	statuses := test.SendConcurrently(20, func(int) *test.Response { return f.sender.PostSOS(uuid.New()) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, statuses)
}

func TestStartWithAnotherUsersAlertIDIsAConflict(t *testing.T) {
	f := newFixture(t)

	f.flatmate.PostSOS(f.sender.StartSOS()).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestStartIsNeverRateLimited(t *testing.T) {
	const alertCount = 15
	f := newFixture(t)

	for range alertCount {
		sosID := f.sender.StartSOS()
		f.DeliverOutbox()
		f.sender.CancelSOS(sosID)
	}

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), alertCount)
}

func TestQueuedStartKeepsItsOwnTimeWhateverThePhonesClock(t *testing.T) {
	f := newFixture(t)
	phoneNow := f.Now().AddDate(1, 0, 0)
	request := api.SOSRequest{ID: uuid.New(), CapturedAt: phoneNow.Add(-10 * time.Minute), SentAt: phoneNow}

	alert := test.Decode[api.SOSAlert](f.sender.Post("/sos", request), http.StatusCreated)

	require.Equal(t, f.Now().Add(-10*time.Minute), alert.StartedAt)
	require.Equal(t, f.Now(), alert.AlertedAt)
}

func TestStartIsRecordedAsALocationShare(t *testing.T) {
	f := newFixture(t)

	sosID := f.sender.StartSOS()

	shares := listShares(f.sender)
	require.Len(t, shares, 1)
	require.Equal(t, sosID, shares[0].ID)
	require.Equal(t, api.LocationShareCauseSOS, shares[0].Cause)
	require.Equal(t, []string{"Family", "Flat 4"}, shares[0].GroupNames)
}

func TestGroupJoinedDuringAnAlertGetsNothing(t *testing.T) {
	f := newFixture(t)
	sosID, colleague := f.sender.StartSOS(), f.SignIn("Dev")
	work := colleague.CreateGroup("Work", f.sender)
	socket := colleague.ConnectSocket()

	f.sender.AddSOSPoint(sosID, 0, 51.5, -0.1)

	require.Empty(t, socket.TakeEvents())
	require.Empty(t, listActiveAlerts(colleague))
	require.Nil(t, colleague.GetMember(work.ID, f.sender).LastLocation)
}
