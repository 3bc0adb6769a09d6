package group_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func TestGroupsAndMembersAreInOrderOfJoining(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	ana, ben := server.SignIn("Ana"), server.SignIn("Ben")
	olderGroup := ben.CreateGroup("Club")
	server.Clock.Advance(time.Second)
	ana.CreateGroup("Flat 4")
	server.Clock.Advance(time.Second)
	ana.JoinGroup(olderGroup)

	groups := ana.ListGroups()

	require.Equal(t, []string{"Flat 4", "Club"}, []string{groups[0].Name, groups[1].Name})
	require.Equal(t, []string{"Ben", "Ana"}, []string{groups[1].Members[0].DisplayName, groups[1].Members[1].DisplayName})
}

func TestStatusIsTheMostUrgentThatApplies(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	getStatus := func() api.SafetyStatus { return f.Ana.GetMember(f.Group.ID, f.Ben).SafetyStatus }
	require.Equal(t, api.SafetyStatusOk, getStatus())

	f.Ana.RequestCheck(f.Group.ID, f.Ben)
	f.Clock.Advance(f.Config.LocationCheckTimeout)
	require.Equal(t, api.SafetyStatusNoAnswer, getStatus())

	f.Ana.RequestCheck(f.Group.ID, f.Ben)
	require.Equal(t, api.SafetyStatusPendingCheck, getStatus())

	f.Ben.StartSOS()
	require.Equal(t, api.SafetyStatusSOS, getStatus())
}

func TestPinFollowsAnActiveSOS(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.CheckInAt(1, 2, f.Group.ID)
	f.Clock.Advance(time.Minute)

	f.Ben.AddSOSPoint(f.Ben.StartSOS(), 0, 3, 4)

	expected := api.LastLocation{GroupID: f.Group.ID, UserID: f.Ben.ID, Lat: 3, Lng: 4, At: f.Now(), Source: api.LocationSourceSOS}
	require.Equal(t, &expected, f.Ana.GetMember(f.Group.ID, f.Ben).LastLocation)
}

func TestCheckInAfterTheNewestSOSPointIsThePin(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.AddSOSPoint(f.Ben.StartSOS(), 0, 3, 4)
	f.Clock.Advance(time.Minute)

	f.Ben.CheckInAt(1, 2, f.Group.ID)

	require.Equal(t, api.LocationSourceCheckIn, f.Ana.GetMember(f.Group.ID, f.Ben).LastLocation.Source)
}

func TestGroupJoinedDuringAnSOSSeesNoneOfIt(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.AddSOSPoint(f.Ben.StartSOS(), 0, 3, 4)

	member := f.Ana.GetMember(f.Ana.CreateGroup("Club", f.Ben).ID, f.Ben)

	require.Equal(t, api.SafetyStatusOk, member.SafetyStatus)
	require.Nil(t, member.LastLocation)
}

func TestOthersSeeACheckOnlyWhileItIsPending(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	cleo := f.SignIn("Cleo")
	cleo.JoinGroup(f.Group)
	check := f.Ana.RequestCheck(f.Group.ID, f.Ben)
	require.Equal(t, []api.LocationCheck{check}, cleo.GetGroup(f.Group.ID).LocationChecks)

	f.Clock.Advance(f.Config.LocationCheckTimeout)

	require.Empty(t, cleo.GetGroup(f.Group.ID).LocationChecks)
	require.Equal(t, api.SafetyStatusNoAnswer, cleo.GetMember(f.Group.ID, f.Ben).SafetyStatus)
}

func TestPairSeesItsNewestCheckAndNudgeFor24Hours(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ana.RequestCheck(f.Group.ID, f.Ben)
	f.Ana.Nudge(f.Group.ID, f.Ben)
	f.Clock.Advance(time.Hour)
	check, nudge := f.Ana.RequestCheck(f.Group.ID, f.Ben), f.Ana.Nudge(f.Group.ID, f.Ben)
	f.Ben.CheckIn(f.Group.ID)

	for _, viewer := range []*test.User{f.Ana, f.Ben} {
		group := viewer.GetGroup(f.Group.ID)
		require.Equal(t, []api.LocationCheck{viewer.GetCheck(check.ID)}, group.LocationChecks)
		require.Equal(t, []api.Nudge{nudge}, group.Nudges)
	}

	f.Clock.Advance(24 * time.Hour)
	group := f.Ana.GetGroup(f.Group.ID)
	require.Empty(t, group.LocationChecks)
	require.Empty(t, group.Nudges)
}
