package sos_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

// addedGroupFixture holds an alert with point 0, which a resume has then sent to the group work.
type addedGroupFixture struct {
	fixture
	colleague          *test.User
	work               api.Group
	sosID              uuid.UUID
	nextSequenceNumber int64
}

func newAddedGroupFixture(t *testing.T) addedGroupFixture {
	f := addedGroupFixture{fixture: newFixture(t)}
	f.sosID, f.colleague = f.sender.StartSOS(), f.SignIn("Dev")
	f.sender.AddSOSPoint(f.sosID, 0, 51.5, -0.1)
	f.work = f.colleague.CreateGroup("Work", f.sender)
	f.nextSequenceNumber = resumeAlert(f.sender, f.sosID, uuid.New())
	return f
}

func TestGroupAddedByAResumeSeesNoEarlierPoint(t *testing.T) {
	f := newAddedGroupFixture(t)

	require.Empty(t, f.colleague.GetSOS(f.sosID).Points)
	require.Empty(t, listActiveAlerts(f.colleague)[0].Points)
	require.Nil(t, f.colleague.GetMember(f.work.ID, f.sender).LastLocation)
}

func TestLatePointOfAnEarlierHoldReachesOnlyTheOriginalGroups(t *testing.T) {
	f := newAddedGroupFixture(t)
	colleagueSocket, flatmateSocket := f.colleague.ConnectSocket(), f.flatmate.ConnectSocket()

	f.sender.AddSOSPoint(f.sosID, f.nextSequenceNumber-1, 51.6, -0.1)

	require.Empty(t, colleagueSocket.TakeEvents())
	require.Nil(t, f.colleague.GetMember(f.work.ID, f.sender).LastLocation)
	require.Equal(t, []event.Name{event.NameSOSPoint}, flatmateSocket.TakeEvents().ListNames())
}

func TestFirstPointOfAResumeReachesTheAddedAndTheOriginalGroups(t *testing.T) {
	f := newAddedGroupFixture(t)
	sockets := []*test.Socket{f.colleague.ConnectSocket(), f.flatmate.ConnectSocket()}

	f.sender.AddSOSPoint(f.sosID, f.nextSequenceNumber, 48.8, 2.3)

	for _, socket := range sockets {
		require.Equal(t, []event.Name{event.NameSOSPoint}, socket.TakeEvents().ListNames())
	}
}

func TestCancelLeavesNoEarlierPinInAGroupAddedByAResume(t *testing.T) {
	f := newAddedGroupFixture(t)

	f.sender.CancelSOS(f.sosID)

	require.Nil(t, f.colleague.GetMember(f.work.ID, f.sender).LastLocation)
	require.NotNil(t, f.flatmate.GetMember(f.flat.ID, f.sender).LastLocation)
}

func TestGroupAddedByAResumeKeepsItsLaterPointsThroughAnotherResume(t *testing.T) {
	f := newAddedGroupFixture(t)
	f.sender.AddSOSPoint(f.sosID, f.nextSequenceNumber, 48.8, 2.3)

	resumeAlert(f.sender, f.sosID, uuid.New())

	require.Equal(t, []int64{f.nextSequenceNumber}, listSequenceNumbers(f.colleague.GetSOS(f.sosID)))
	require.Equal(t, 48.8, f.colleague.GetMember(f.work.ID, f.sender).LastLocation.Lat)
}

func TestMemberOfAnOriginalAndAnAddedGroupSeesTheWholeTrail(t *testing.T) {
	f := newAddedGroupFixture(t)

	f.flatmate.JoinGroup(f.work)

	require.Equal(t, []int64{0}, listSequenceNumbers(f.flatmate.GetSOS(f.sosID)))
}

func TestRejoiningAndResumingDoesNotRestoreTheTrail(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.AddSOSPoint(sosID, 0, 51.5, -0.1)
	f.Clock.Advance(72 * time.Hour)
	f.sender.LeaveGroup(f.flat.ID)
	f.sender.JoinGroup(f.flat)

	resumeAlert(f.sender, sosID, uuid.New())

	require.Empty(t, f.flatmate.GetSOS(sosID).Points)
}
