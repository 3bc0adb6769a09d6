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

func TestResumeAlertsEveryoneAgain(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	socket := f.flatmate.ConnectSocket()
	f.Clock.Advance(time.Second)

	resumeAlert(f.sender, sosID, uuid.New())

	require.Equal(t, []event.Name{event.NameSOSStart}, socket.TakeEvents().ListNames())
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 2)
	require.Equal(t, f.Now(), f.flatmate.GetSOS(sosID).AlertedAt)
}

func TestResumeClearsTheReceipts(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.flatmate.RecordSOSReceipt(sosID)

	resumeAlert(f.sender, sosID, uuid.New())

	require.Empty(t, f.sender.GetSOS(sosID).Receipts)
}

func TestRepeatedResumeReturnsTheFirstResultAndChangesNothing(t *testing.T) {
	f := newFixture(t)
	sosID, holdID := f.sender.StartSOS(), uuid.New()
	expectedNumber := resumeAlert(f.sender, sosID, holdID)
	f.sender.AddSOSPoint(sosID, expectedNumber, 51.5, -0.1)
	f.flatmate.RecordSOSReceipt(sosID)

	require.Equal(t, expectedNumber, resumeAlert(f.sender, sosID, holdID))

	require.Len(t, f.sender.GetSOS(sosID).Receipts, 1)
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 2)
}

func TestConcurrentRepeatsOfAResumeAlertOnce(t *testing.T) {
	f := newFixture(t)
	sosID, holdID := f.sender.StartSOS(), uuid.New()

	statuses := test.SendConcurrently(10, func(int) *test.Response { return postResume(f.sender, sosID, holdID) })

	require.Equal(t, map[int]int{http.StatusOK: 10}, statuses)
	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 2)
}

func TestResumeStartsAMillionAboveEveryNumberUsedOrGivenOut(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.AddSOSPoint(sosID, 41, 51.5, -0.1)

	require.EqualValues(t, 1_000_041, resumeAlert(f.sender, sosID, uuid.New()))
	require.EqualValues(t, 2_000_041, resumeAlert(f.sender, sosID, uuid.New()))
}

func TestLatestHoldDecidesThePin(t *testing.T) {
	f := newFixture(t)
	sosID, otherPhone := f.sender.StartSOS(), f.sender.SignInAgain()
	otherPhone.AddSOSPoint(sosID, resumeAlert(otherPhone, sosID, uuid.New()), 48.8, 2.3)
	f.Clock.Advance(time.Minute)

	f.sender.AddSOSPoint(sosID, 5, 51.5, -0.1)

	require.Equal(t, 48.8, f.flatmate.GetMember(f.flat.ID, f.sender).LastLocation.Lat)
}

func TestResumeReachesAGroupJoinedSinceAndRecordsIt(t *testing.T) {
	f := newFixture(t)
	sosID, colleague := f.sender.StartSOS(), f.SignIn("Dev")
	colleague.CreateGroup("Work", f.sender)

	resumeAlert(f.sender, sosID, uuid.New())

	require.Len(t, colleague.ListPushes(api.PushTypeSOSStart), 1)
	require.Equal(t, []string{"Family", "Flat 4", "Work"}, listShares(f.sender)[0].GroupNames)
}

func TestResumeOfACancelledAlertIsRefused(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.CancelSOS(sosID)

	postResume(f.sender, sosID, uuid.New()).RequireError(http.StatusConflict, api.ErrorCodeSOSCancelled)
}

func TestReceiverCannotResume(t *testing.T) {
	f := newFixture(t)

	postResume(f.flatmate, f.sender.StartSOS(), uuid.New()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestResumeDoesNotDeadlockWithTheDeletionOfAViewersAccount(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.flatmate.RecordSOSReceipt(sosID)
	// A DELETE locks the user's row first, and cascades to their receipts afterwards.
	deletion := f.beginTransaction("SELECT FROM users WHERE id = ? FOR UPDATE", f.flatmate.ID)
	responses := f.sendUntilBlocked(func() *test.Response { return postResume(f.sender, sosID, uuid.New()) })

	require.NoError(t, deletion.Exec("DELETE FROM users WHERE id = ?", f.flatmate.ID).Error)
	require.NoError(t, deletion.Commit().Error)

	(<-responses).RequireStatus(http.StatusOK)
}
