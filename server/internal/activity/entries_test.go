package activity_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func getActivity(viewer *test.User, cursor *string) api.ActivityPage {
	return test.Decode[api.ActivityPage](viewer.Get("/activity"+formatCursorQuery(cursor)), http.StatusOK)
}

func formatCursorQuery(cursor *string) string {
	if cursor == nil {
		return ""
	}
	return "?cursor=" + url.QueryEscape(*cursor)
}

func listEntries(viewer *test.User, entryType api.ActivityType) []api.ActivityEntry {
	return slices.DeleteFunc(getActivity(viewer, nil).Entries, func(entry api.ActivityEntry) bool { return entry.Type != entryType })
}

func getOnlyEntry(t *testing.T, viewer *test.User, entryType api.ActivityType) api.ActivityEntry {
	t.Helper()
	entries := listEntries(viewer, entryType)
	require.Len(t, entries, 1)
	return entries[0]
}

func TestActivityListsEveryTypeNewestFirst(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	ana, ben := server.SignIn("Ana"), server.SignIn("Ben")
	var group api.Group
	var check api.LocationCheck
	for _, step := range []func(){
		func() { ben = ben.SignInAgain() },
		func() { group = ana.CreateGroup("Flat 4") },
		func() { ben.JoinGroup(group) },
		func() { ana.CheckIn(group.ID) },
		func() { ben.Nudge(group.ID, ana) },
		func() { ben.RequestCheck(group.ID, ana) },
		func() { ana.CheckIn(group.ID) },
		func() { check = ana.RequestCheck(group.ID, ben) },
		func() { server.Clock.Advance(server.Config.LocationCheckTimeout) },
		func() { ben.PostTimeoutShare(check.ID, 1, 2).RequireStatus(http.StatusOK) },
		func() { ana.StartSOS() },
	} {
		server.Clock.Advance(time.Second)
		step()
	}

	var summaries []string
	for _, entry := range getActivity(ben, nil).Entries {
		summary := entry.Actor.DisplayName + " " + string(entry.Type)
		if entry.Counterpart != nil {
			summary += " " + entry.Counterpart.DisplayName
		}
		summaries = append(summaries, summary)
	}

	require.Equal(t, []string{
		"Ana sos", "Ben timeout_share Ana", "Ana location_check Ben", "Ana check_response Ben", "Ben location_check Ana",
		"Ben nudge Ana", "Ana check_in", "Ben join", "Ana join", "Ben sign_in",
	}, summaries)
}

func TestSignInThatCreatesTheAccountIsNotListed(t *testing.T) {
	t.Parallel()

	ana := test.NewServer(t).SignIn("Ana")

	require.Empty(t, getActivity(ana, nil).Entries)
}

func TestLaterSignInIsListedForItsOwnerOnly(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	f.Ana.SignInAgain()

	require.Equal(t, new("Phone"), getOnlyEntry(t, f.Ana, api.ActivityTypeSignIn).DeviceName)
	require.Empty(t, listEntries(f.Ben, api.ActivityTypeSignIn))
}

func TestCheckInIsOneEntryThatNamesOnlyTheViewersGroups(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	club := f.Ana.CreateGroup("Club", f.Ben)
	request := f.NewLocatedCheckInRequest(1, 2, f.Group.ID, club.ID, f.Ana.CreateGroup("Private").ID)
	request.PlaceLabel = new("Home")
	f.Ana.SendCheckIn(request)

	entry := getOnlyEntry(t, f.Ben, api.ActivityTypeCheckIn)

	require.ElementsMatch(t, []uuid.UUID{f.Group.ID, club.ID}, entry.GroupIds)
	require.Equal(t, new(true), entry.HasLocation)
	require.Equal(t, new("Home"), entry.PlaceLabel)
}

func TestEntryRevealsNothingThatOnlyAnotherGroupReceived(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.RequestCheck(f.Group.ID, f.Ana)
	request := f.NewLocatedCheckInRequest(1, 2, f.Ana.CreateGroup("Private").ID)
	request.PlaceLabel = new("Clinic")
	f.Ana.SendCheckIn(request)

	entry := getOnlyEntry(t, f.Ben, api.ActivityTypeCheckResponse)

	require.Equal(t, new(false), entry.HasLocation)
	require.Nil(t, entry.PlaceLabel)
}

func TestCheckEntryAppliesItsDeadlineWithoutAJob(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.RequestCheck(f.Group.ID, f.Ana)
	f.Clock.Advance(time.Hour)

	entry := getOnlyEntry(t, f.Ben, api.ActivityTypeLocationCheck)

	require.Equal(t, new(api.LocationCheckStateTimedOut), entry.CheckState)
	require.Equal(t, new(api.LocationCheckOutcomeNoLocation), entry.CheckOutcome)
}

func TestSOSEntryNamesTheAlertItsEndAndTheGroupsThatItReached(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ana.CreateGroup("Private")
	sosID := f.Ana.StartSOS()
	f.Clock.Advance(time.Minute)
	f.Ana.CancelSOS(sosID)
	f.Ana.CreateGroup("Joined afterwards", f.Ben)

	entry := getOnlyEntry(t, f.Ben, api.ActivityTypeSOS)

	require.Equal(t, &sosID, entry.SOSID)
	require.Equal(t, new(f.Now()), entry.EndedAt)
	require.Equal(t, []uuid.UUID{f.Group.ID}, entry.GroupIds)
}

func TestLeavingRemovesTheEntriesInBothDirections(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.Nudge(f.Group.ID, f.Ana)
	f.Ben.RequestCheck(f.Group.ID, f.Ana)
	f.Ben.CheckIn(f.Group.ID)
	f.Ben.CancelSOS(f.Ben.StartSOS())

	f.Ben.LeaveGroup(f.Group.ID)

	for _, viewer := range []*test.User{f.Ana, f.Ben} {
		for _, entry := range getActivity(viewer, nil).Entries {
			require.Equal(t, viewer.ID, entry.Actor.UserID, "entry of type %s", entry.Type)
		}
	}
}

func TestPagesHaveNoGapOrRepeatDespiteEqualTimesAndNewEntries(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	club := f.Ana.CreateGroup("Club", f.Ben)
	const checkInCount, joinCount = 60, 4
	for index := range checkInCount {
		f.Clock.Advance(time.Duration(index%7/6) * time.Second)
		f.Ana.CheckIn([]uuid.UUID{f.Group.ID, club.ID}[:1+index%2]...)
	}

	var pageSizes []int
	entryIDs := make(map[string]bool)
	for page := getActivity(f.Ben, nil); ; page = getActivity(f.Ben, page.NextCursor) {
		pageSizes = append(pageSizes, len(page.Entries))
		for _, entry := range page.Entries {
			entryIDs[entry.ID] = true
		}
		if page.NextCursor == nil {
			break
		}
		f.Clock.Advance(time.Second)
		f.Ana.CheckIn(f.Group.ID)
	}

	require.Equal(t, []int{30, 30, joinCount}, pageSizes)
	require.Len(t, entryIDs, checkInCount+joinCount)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	ana := test.NewServer(t).SignIn("Ana")

	for _, path := range []string{"/activity", "/me/location-shares"} {
		for _, cursor := range []string{"x", "1_x", "9223372036854775807_" + uuid.NewString(), "-9223372036854775807_" + uuid.NewString()} {
			refusal := ana.Get(path+formatCursorQuery(&cursor)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			require.Contains(t, refusal.Message, "cursor")
		}
	}
}
