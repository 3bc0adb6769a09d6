package checkin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func TestRequestedCheckIsPendingForFiveMinutesAndPublished(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ana.ConnectSocket()

	check := f.Ben.RequestCheck(f.Group.ID, f.Ana)

	expected := api.LocationCheck{
		ID: check.ID, GroupID: f.Group.ID, RequesterID: f.Ben.ID, TargetID: f.Ana.ID,
		State: api.LocationCheckStatePending, Outcome: api.LocationCheckOutcomeNone,
		CreatedAt: f.Now(), ExpiresAt: f.Now().Add(checkTimeout),
	}
	require.Equal(t, expected, check)
	require.Equal(t, []api.LocationCheck{expected}, takeChecks(socket))
}

func TestNobodyCanCheckThemselves(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	f.Ana.PostCheck(f.Group.ID, f.Ana).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestPairHasOnePendingCheckAcrossGroups(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)

	f.Ben.PostCheck(f.Ana.CreateGroup("Club", f.Ben).ID, f.Ana).RequireError(http.StatusConflict, api.ErrorCodeLocationCheckPending)
}

func TestFiftyConcurrentRequestsMakeOnePendingCheck(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	groupIDs := []uuid.UUID{f.Group.ID, f.Ana.CreateGroup("Club", f.Ben).ID}
	socket := f.Ana.ConnectSocket()

	statusCounts := test.SendConcurrently(50, func(index int) *test.Response { return f.Ben.PostCheck(groupIDs[index%2], f.Ana) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 49}, statusCounts)
	require.Len(t, takeChecks(socket), 1)
}

func TestRepeatedRequestReturnsTheCheckAndNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	earlierPushes := f.Ana.ListPushes(api.PushTypeLocationCheck)
	socket := f.Ana.ConnectSocket()

	response := f.Ben.Post("/location-checks", api.LocationCheckRequest{ID: f.check.ID, GroupID: f.Group.ID, TargetID: f.Ana.ID})

	require.Equal(t, f.check, test.Decode[api.LocationCheck](response, http.StatusCreated))
	require.Empty(t, socket.TakeEvents())
	require.Equal(t, earlierPushes, f.Ana.ListPushes(api.PushTypeLocationCheck))
}

func TestIDOfAnotherCheckIsAConflict(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	stranger := f.SignIn("Cleo")
	club := stranger.CreateGroup("Club", f.Ana)

	f.Ana.Post("/location-checks", api.LocationCheckRequest{ID: f.check.ID, GroupID: f.Group.ID, TargetID: f.Ben.ID}).
		RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
	stranger.Post("/location-checks", api.LocationCheckRequest{ID: f.check.ID, GroupID: club.ID, TargetID: f.Ana.ID}).
		RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}

func TestPairGetsTenChecksAnHour(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	for range 10 {
		f.Ben.RequestCheck(f.Group.ID, f.Ana)
		f.Ana.CheckIn(f.Group.ID)
	}

	f.Ben.PostCheck(f.Ana.CreateGroup("Club", f.Ben).ID, f.Ana).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	f.Ana.PostCheck(f.Group.ID, f.Ben).RequireStatus(http.StatusCreated)

	f.Clock.Advance(time.Hour)
	f.Ben.PostCheck(f.Group.ID, f.Ana).RequireStatus(http.StatusCreated)
}

func TestRequesterCanCancel(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	socket := f.Ana.ConnectSocket()

	f.postCancel(f.Ben).RequireStatus(http.StatusOK)

	cancelled := f.requireCheck(api.LocationCheckStateCancelled, api.LocationCheckOutcomeNone)
	require.Equal(t, []api.LocationCheck{cancelled}, takeChecks(socket))
}

func TestTargetCannotCancel(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)

	f.postCancel(f.Ana).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCancelAfterTheTimeoutChangesNothing(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)

	f.postCancel(f.Ben).RequireStatus(http.StatusOK)

	f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeWaiting)
}

func TestCheckInWithLocationAnswersWithIt(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	f.Clock.Advance(checkTimeout - time.Millisecond)

	response := f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)[0]

	check := f.requireCheck(api.LocationCheckStateAnswered, api.LocationCheckOutcomeLocationShared)
	require.Equal(t, &response.ID, check.ResolvedCheckInID)
	require.Equal(t, api.CheckInKindCheckResponse, response.Kind)
	require.Equal(t, &f.Ben.ID, response.RequesterID)
	require.Equal(t, api.LocationSourceLocationCheck, f.Ben.GetMember(f.Group.ID, f.Ana).LastLocation.Source)
	require.Equal(t, []string{"Ana checked in: They answered your check and shared their location."}, f.listOutcomeTexts())
}

func TestCheckInWithoutLocationAnswersWithNone(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)

	f.Ana.CheckIn(f.Group.ID)

	f.requireCheck(api.LocationCheckStateAnswered, api.LocationCheckOutcomeNoLocation)
	require.Equal(t, []string{"Ana checked in: They answered your check without a location."}, f.listOutcomeTexts())
}

func TestCheckInToAnotherGroupAnswersWithoutCoordinatesOrLabel(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Ana.CreateGroup("Club").ID)
	request.PlaceLabel = new("Clinic")

	f.Ana.SendCheckIn(request)

	check := f.requireCheck(api.LocationCheckStateAnswered, api.LocationCheckOutcomeNoLocation)
	expected := api.CheckIn{
		ID: *check.ResolvedCheckInID, GroupID: f.Group.ID, UserID: f.Ana.ID,
		Kind: api.CheckInKindCheckResponse, RequesterID: &f.Ben.ID, CreatedAt: f.Now(),
	}
	require.Equal(t, []api.CheckIn{expected}, f.Ben.ListCheckIns(f.Group.ID, f.Ana))
	member := f.Ben.GetMember(f.Group.ID, f.Ana)
	require.Nil(t, member.LastLocation)
	require.Nil(t, member.LastCheckInPlaceLabel)
}

func TestOneCheckInAnswersEveryRequester(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	cleo := f.SignIn("Cleo")
	cleo.JoinGroup(f.Group)
	secondCheck := cleo.RequestCheck(f.Group.ID, f.Ana)

	checkIns := f.Ana.CheckIn(f.Group.ID)

	require.Len(t, checkIns, 1)
	require.Equal(t, &checkIns[0].ID, f.Ben.GetCheck(f.check.ID).ResolvedCheckInID)
	require.Equal(t, &checkIns[0].ID, cleo.GetCheck(secondCheck.ID).ResolvedCheckInID)
}

func TestOneCheckInAnswersTheChecksOfEveryGroup(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	cleo := f.SignIn("Cleo")
	clubCheck := cleo.RequestCheck(cleo.CreateGroup("Club", f.Ana).ID, f.Ana)

	f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)

	f.requireCheck(api.LocationCheckStateAnswered, api.LocationCheckOutcomeLocationShared)
	clubCheck = cleo.GetCheck(clubCheck.ID)
	require.Equal(t, api.LocationCheckStateAnswered, clubCheck.State)
	require.Equal(t, api.LocationCheckOutcomeNoLocation, clubCheck.Outcome)
}

func TestCheckInQueuedBeforeTheRequestDoesNotAnswer(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	request := f.NewCheckInRequest(f.Group.ID)
	request.CapturedAt = f.check.CreatedAt.Add(-time.Millisecond)

	require.Equal(t, api.CheckInKindManual, f.Ana.SendCheckIn(request)[0].Kind)
	f.requireCheck(api.LocationCheckStatePending, api.LocationCheckOutcomeNone)
}

func TestCheckInReceivedAfterTheWindowDoesNotAnswer(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)
	f.Clock.Advance(checkTimeout)

	f.Ana.SendCheckIn(request)

	require.Nil(t, f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeNoLocation).ResolvedCheckInID)
	require.Equal(t, []string{"Ana checked in: Their check-in arrived after your check timed out."}, f.listOutcomeTexts())
}
