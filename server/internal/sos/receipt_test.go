package sos_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/sos"
	"porchlight/server/test"
)

func postReply(user *test.User, sosID uuid.UUID) *test.Response {
	return user.PostSOSReceipt(sosID, api.SOSReceiptRequest{AlertedAt: user.GetSOS(sosID).AlertedAt, ReplyType: new(api.SOSReplyTypeOnMyWay)})
}

func TestReadingAnAlertRecordsNoReceipt(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()

	f.flatmate.GetSOS(sosID)

	require.Empty(t, f.sender.GetSOS(sosID).Receipts)
}

func TestReceiptIsAnnouncedToTheSenderAndNotToOtherGroups(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	senderSocket, sisterSocket := f.sender.ConnectSocket(), f.sister.ConnectSocket()

	f.flatmate.RecordSOSReceipt(sosID)

	require.Equal(t, []api.SOSEvent{{SOSID: sosID}}, test.TakePayloads[api.SOSEvent](senderSocket, event.NameSOSReceipt))
	require.Empty(t, sisterSocket.TakeEvents())
}

func TestRepeatedReceiptKeepsTheFirstTimeAndNotifiesNobody(t *testing.T) {
	f := newFixture(t)
	sosID, expectedSeenAt := f.sender.StartSOS(), f.Now()
	f.flatmate.RecordSOSReceipt(sosID)
	socket := f.sender.ConnectSocket()
	f.Clock.Advance(time.Minute)

	f.flatmate.RecordSOSReceipt(sosID)

	require.Equal(t, []api.SOSReceipt{{SOSID: sosID, ViewerID: f.flatmate.ID, SeenAt: expectedSeenAt}}, f.sender.GetSOS(sosID).Receipts)
	require.Empty(t, socket.TakeEvents())
}

func TestReplyIsAddedToAnExistingReceipt(t *testing.T) {
	f := newFixture(t)
	sosID, expectedSeenAt := f.sender.StartSOS(), f.Now()
	f.flatmate.RecordSOSReceipt(sosID)
	socket := f.sender.ConnectSocket()
	f.Clock.Advance(time.Minute)

	postReply(f.flatmate, sosID).RequireStatus(http.StatusNoContent)

	require.Equal(t, []api.SOSReceipt{{SOSID: sosID, ViewerID: f.flatmate.ID, SeenAt: expectedSeenAt, ReplyType: new(api.SOSReplyTypeOnMyWay)}},
		f.sender.GetSOS(sosID).Receipts)
	require.Equal(t, []event.Name{event.NameSOSReceipt}, socket.TakeEvents().ListNames())
}

func TestLaterReceiptKeepsTheReply(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	postReply(f.flatmate, sosID).RequireStatus(http.StatusNoContent)

	f.flatmate.RecordSOSReceipt(sosID)

	require.NotNil(t, f.sender.GetSOS(sosID).Receipts[0].ReplyType)
}

func TestReceiptFromBeforeAResumeIsIgnoredAndTheViewerIsReminded(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	queuedReceipt := api.SOSReceiptRequest{AlertedAt: f.flatmate.GetSOS(sosID).AlertedAt}
	f.Clock.Advance(time.Second)
	resumeAlert(f.sender, sosID, uuid.New())

	f.flatmate.PostSOSReceipt(sosID, queuedReceipt).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.sender.GetSOS(sosID).Receipts)
	f.Clock.Advance(sos.ReminderInterval)
	f.RunJobs()
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 3, "the start, the resume and one reminder")
}

func TestSendersOwnReceiptIsIgnored(t *testing.T) {
	f := newFixture(t)

	f.sender.RecordSOSReceipt(f.sender.StartSOS())

	require.Zero(t, f.CountRows("sos_receipts"))
}

func TestOutsidersReceiptIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.SignIn("Dev").PostSOSReceipt(f.sender.StartSOS(), api.SOSReceiptRequest{AlertedAt: f.Now()}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	require.Zero(t, f.CountRows("sos_receipts"))
}
