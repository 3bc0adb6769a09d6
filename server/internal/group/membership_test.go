package group_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/test"
)

func TestJoinIsAnnouncedToTheOtherMembers(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	cleo := f.SignIn("Cleo")
	socket := f.Ben.ConnectSocket()

	cleo.JoinGroup(f.Group)

	require.Equal(t, []api.GroupEvent{{GroupID: f.Group.ID, JoinedUserID: &cleo.ID}}, test.TakePayloads[api.GroupEvent](socket, event.NameGroup))
	pushes := f.Ben.ListPushes(api.PushTypeGroupJoin)
	require.Len(t, pushes, 1)
	require.Equal(t, "Cleo joined Flat 4", pushes[0].Title)
	require.Empty(t, cleo.ListPushes(api.PushTypeGroupJoin))
}

func TestOpenSocketReceivesTheEventsOfAJoinedGroup(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	cleo := f.SignIn("Cleo")
	socket := cleo.ConnectSocket()

	cleo.JoinGroup(f.Group)
	f.Ana.CheckIn(f.Group.ID)

	require.Equal(t, []event.Name{event.NameGroup, event.NameCheckIn}, socket.TakeEvents().ListNames())
}

func TestNewcomerSeesEarlierPinsAndHistory(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	checkIns := f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)
	cleo := f.SignIn("Cleo")

	cleo.JoinGroup(f.Group)

	require.Equal(t, 51.5, cleo.GetMember(f.Group.ID, f.Ana).LastLocation.Lat)
	require.Equal(t, checkIns, cleo.ListCheckIns(f.Group.ID, f.Ana))
}

func TestConcurrentJoinsStopAt200Members(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	require.NoError(t, f.DB.Exec(`
		WITH members AS (
			INSERT INTO users (id, email, display_name, created_at)
			SELECT gen_random_uuid(), number || '@example.com', 'Member', now() FROM generate_series(1, 197) number
			RETURNING id
		)
		INSERT INTO memberships (group_id, user_id, status, joined_at, is_timeout_share_enabled)
		SELECT ?, id, 'active', now(), true FROM members`, f.Group.ID).Error)
	joiners := []*test.User{f.SignIn("Cleo"), f.SignIn("Dev"), f.SignIn("Eli")}

	statusCounts := test.SendConcurrently(len(joiners), func(index int) *test.Response { return postJoin(joiners[index], f.Group.InviteCode) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, statusCounts)
	postJoin(f.SignIn("Fay"), f.Group.InviteCode).RequireError(http.StatusConflict, api.ErrorCodeGroupFull)
}

func TestNothingReturnsOnRejoining(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)
	request.PlaceLabel = new("Home")
	f.Ben.SendCheckIn(request)
	f.Ana.Nudge(f.Group.ID, f.Ben)
	f.Ana.RequestCheck(f.Group.ID, f.Ben)
	f.Clock.Advance(f.Config.LocationCheckTimeout)

	f.Ben.LeaveGroup(f.Group.ID)
	rejoined := f.Ben.JoinGroup(f.Group)

	expected := api.Member{UserID: f.Ben.ID, DisplayName: "Ben", JoinedAt: f.Now(), SafetyStatus: api.SafetyStatusOk}
	require.Equal(t, expected, f.Ana.GetMember(f.Group.ID, f.Ben))
	require.Empty(t, f.Ana.ListCheckIns(f.Group.ID, f.Ben))
	require.Empty(t, rejoined.LocationChecks)
	require.Empty(t, rejoined.Nudges)
}

func TestLeavingKeepsThePinInOtherGroups(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	club := f.Ana.CreateGroup("Club", f.Ben)
	f.Ben.CheckInAt(51.5, -0.1, f.Group.ID, club.ID)

	f.Ben.LeaveGroup(f.Group.ID)

	require.NotNil(t, f.Ana.GetMember(club.ID, f.Ben).LastLocation)
	require.Len(t, f.Ana.ListCheckIns(club.ID, f.Ben), 1)
}

func TestLeavingRemovesTheGroupFromPastAlerts(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	sosID := f.Ben.StartSOS()
	f.Ben.AddSOSPoint(sosID, 0, 51.5, -0.1)
	f.Ben.CancelSOS(sosID)

	f.Ben.LeaveGroup(f.Group.ID)
	f.Ben.JoinGroup(f.Group)

	f.Ana.Get(test.GetSOSPath(sosID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLeavingCancelsPendingChecksByAndOnTheMember(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	checkOnBen := f.Ana.RequestCheck(f.Group.ID, f.Ben)
	checkByBen := f.Ben.RequestCheck(f.Group.ID, f.Ana)

	f.Ben.LeaveGroup(f.Group.ID)

	require.Equal(t, api.LocationCheckStateCancelled, f.Ana.GetCheck(checkOnBen.ID).State)
	require.Equal(t, api.LocationCheckStateCancelled, f.Ana.GetCheck(checkByBen.ID).State)
}

func TestLeavingKeepsPendingChecksInOtherGroups(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	check := f.Ana.RequestCheck(f.Ana.CreateGroup("Club", f.Ben).ID, f.Ben)

	f.Ben.LeaveGroup(f.Group.ID)

	require.Equal(t, check, f.Ana.GetCheck(check.ID))
}

func TestNoAnswerOutlastsTheRequestersLeaving(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.RequestCheck(f.Group.ID, f.Ana)
	f.Clock.Advance(f.Config.LocationCheckTimeout)

	f.Ben.LeaveGroup(f.Group.ID)

	require.Equal(t, api.SafetyStatusNoAnswer, f.Ana.GetMember(f.Group.ID, f.Ana).SafetyStatus)
}

func TestSocketReceivesOnlyTheRefetchEventAfterLeaving(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ben.ConnectSocket()

	f.Ben.LeaveGroup(f.Group.ID)
	f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)

	require.Equal(t, []event.Name{event.NameGroup}, socket.TakeEvents().ListNames())
}

func TestLeavingNamesNobodyAndSendsNoPush(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ana.ConnectSocket()
	f.DeliverOutbox()
	earlierPushes := f.Push.ListSent(f.Ana.ID)

	f.Ben.LeaveGroup(f.Group.ID)

	f.DeliverOutbox()
	require.Equal(t, earlierPushes, f.Push.ListSent(f.Ana.ID))
	require.Equal(t, []api.GroupEvent{{GroupID: f.Group.ID}}, test.TakePayloads[api.GroupEvent](socket, event.NameGroup))
}

func TestGroupOutlivesItsCreator(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	f.Ana.LeaveGroup(f.Group.ID)

	require.Len(t, f.Ben.GetGroup(f.Group.ID).Members, 1)
}

func TestLastMembersLeavingAtOnceDeleteTheGroup(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	members := []*test.User{f.Ana, f.Ben}

	statusCounts := test.SendConcurrently(len(members), func(index int) *test.Response {
		return members[index].Post(test.GetGroupPath(f.Group.ID)+"/leave", nil)
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 2}, statusCounts)
	require.ErrorIs(t, f.DB.Take(&model.Group{}).Error, gorm.ErrRecordNotFound)
}

func TestCheckInRacingALeaveLeavesNothingBehind(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	for range 10 {
		test.SendConcurrently(2, func(index int) *test.Response {
			if index == 0 {
				return f.Ben.Post("/checkins", f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID))
			}
			return f.Ben.Post(test.GetGroupPath(f.Group.ID)+"/leave", nil)
		})
		f.Ben.JoinGroup(f.Group)

		require.Nil(t, f.Ana.GetMember(f.Group.ID, f.Ben).LastLocation)
		require.Empty(t, f.Ana.ListCheckIns(f.Group.ID, f.Ben))
	}
}
