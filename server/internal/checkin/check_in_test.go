package checkin_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestCheckInWithLocationMovesThePinLive(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ben.ConnectSocket()
	request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)
	request.AccuracyM = new(2000.0)

	f.Ana.SendCheckIn(request)

	expected := api.LastLocation{
		GroupID: f.Group.ID, UserID: f.Ana.ID, Lat: 51.5, Lng: -0.1, AccuracyM: new(2000.0), At: f.Now(), Source: api.LocationSourceCheckIn,
	}
	require.Equal(t, &expected, f.Ben.GetMember(f.Group.ID, f.Ana).LastLocation)
	require.Equal(t, []api.LastLocation{expected}, test.TakePayloads[api.LastLocation](socket, event.NameLastLocation))
}

func TestCheckInWithoutLocationUpdatesTheStatusAndKeepsThePin(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)
	expected := f.Ben.GetMember(f.Group.ID, f.Ana)
	f.Clock.Advance(time.Minute)
	request := f.NewCheckInRequest(f.Group.ID)
	request.PlaceLabel = new(" Work ")

	f.Ana.SendCheckIn(request)

	expected.LastCheckInAt, expected.LastCheckInPlaceLabel = new(f.Now()), new("Work")
	require.Equal(t, expected, f.Ben.GetMember(f.Group.ID, f.Ana))
}

func TestCheckInReachesOnlyTheNamedGroups(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	club := f.Ana.CreateGroup("Club", f.Ben)
	socket := f.Ben.ConnectSocket()

	checkIns := f.Ana.CheckInAt(51.5, -0.1, f.Group.ID, f.Group.ID)

	require.Len(t, checkIns, 1)
	require.Equal(t, checkIns, test.TakePayloads[api.CheckIn](socket, event.NameCheckIn))
	require.Equal(t, club, f.Ana.GetGroup(club.ID))
}

func TestCheckInSkipsAGroupLeftSinceItsCapture(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	club := f.Ana.CreateGroup("Club", f.Ben)
	request := f.NewCheckInRequest(f.Group.ID, club.ID)
	f.Ana.LeaveGroup(f.Group.ID)

	checkIns := f.Ana.SendCheckIn(request)

	require.Len(t, checkIns, 1)
	require.Equal(t, club.ID, checkIns[0].GroupID)
}

func TestZeroIsValidForEitherCoordinate(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	require.Equal(t, new(0.0), f.Ana.CheckInAt(51.48, 0, f.Group.ID)[0].Lng)
	require.Equal(t, new(0.0), f.Ana.CheckInAt(0, 32.5, f.Group.ID)[0].Lat)
}

func TestPlaceLabelOf40CodePointsIsAccepted(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewCheckInRequest(f.Group.ID)
	request.PlaceLabel = new(strings.Repeat("🏠", 40))

	require.Equal(t, request.PlaceLabel, f.Ana.SendCheckIn(request)[0].PlaceLabel)
}

func TestInvalidCheckInNamesItsFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	for _, testCase := range []struct {
		field  string
		modify func(request *api.CheckInRequest)
	}{
		{"lng", func(request *api.CheckInRequest) { request.Lng = nil }},
		{"lat", func(request *api.CheckInRequest) { request.Lat = nil }},
		{"lat", func(request *api.CheckInRequest) { request.Lat, request.Lng = new(0.0), new(0.0) }},
		{"lat", func(request *api.CheckInRequest) { request.Lat = new(90.1) }},
		{"accuracyM", func(request *api.CheckInRequest) { request.AccuracyM = new(-1.0) }},
		{"placeLabel", func(request *api.CheckInRequest) { request.PlaceLabel = new(strings.Repeat("a", 41)) }},
		{"groupIds", func(request *api.CheckInRequest) { request.GroupIds = []uuid.UUID{} }},
	} {
		request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)
		testCase.modify(&request)

		refusal := f.Ana.Post("/checkins", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		require.Contains(t, refusal.Message, testCase.field)
	}
	require.Empty(t, f.Ben.ListCheckIns(f.Group.ID, f.Ana))
}

func TestQueuedCheckInKeepsItsAgeWhateverThePhonesClock(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewCheckInRequest(f.Group.ID)
	request.SentAt = f.Now().AddDate(1, 0, 0)
	request.CapturedAt = request.SentAt.Add(-20 * time.Minute)

	f.Ana.Post("/checkins", request).RequireStatus(http.StatusCreated)

	require.Equal(t, new(f.Now().Add(-20*time.Minute)), f.Ben.GetMember(f.Group.ID, f.Ana).LastCheckInAt)
}

func TestCheckInWithANegativeAgeTakesTheLastServerTime(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewCheckInRequest(f.Group.ID)
	request.CapturedAt = f.Now().Add(time.Hour)
	request.LastServerTime = new(f.Now().Add(-time.Minute))

	require.Equal(t, *request.LastServerTime, f.Ana.SendCheckIn(request)[0].CreatedAt)
}

func TestOlderCheckInMovesNothingBackInTime(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	olderRequest := f.NewLocatedCheckInRequest(1, 2, f.Group.ID)
	f.Clock.Advance(time.Minute)
	f.Ana.CheckInAt(3, 4, f.Group.ID)
	expected := f.Ben.GetMember(f.Group.ID, f.Ana)
	socket := f.Ben.ConnectSocket()

	f.Ana.SendCheckIn(olderRequest)

	require.Equal(t, expected, f.Ben.GetMember(f.Group.ID, f.Ana))
	require.Equal(t, []event.Name{event.NameCheckIn}, socket.TakeEvents().ListNames())
}

func TestHistoryHoldsTheNewest20(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	var newestFirst []api.CheckIn
	for range 21 {
		f.Clock.Advance(time.Minute)
		newestFirst = append(f.Ana.CheckInAt(51.5, -0.1, f.Group.ID), newestFirst...)
	}

	require.Equal(t, newestFirst[:20], f.Ben.ListCheckIns(f.Group.ID, f.Ana))
}

// erasures are the ways in which Ana takes her coordinates back from the fixture's group.
var erasures = map[string]func(f test.GroupFixture){
	"leaving and rejoining": func(f test.GroupFixture) {
		f.Ana.LeaveGroup(f.Group.ID)
		f.Ana.JoinGroup(f.Group)
	},
	"removing pins": func(f test.GroupFixture) {
		f.Ana.Delete("/me/locations").RequireStatus(http.StatusNoContent)
	},
}

func TestCheckInCapturedBeforeAnErasureStoresNoCoordinates(t *testing.T) {
	t.Parallel()
	for name, erase := range erasures {
		t.Run(name, func(t *testing.T) {
			f := test.NewGroupFixture(t)
			request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)
			f.Clock.Advance(time.Second)
			erase(f)

			checkIns := f.Ana.SendCheckIn(request)

			require.Nil(t, checkIns[0].Lat)
			require.Nil(t, f.Ben.GetMember(f.Group.ID, f.Ana).LastLocation)
		})
	}
}

func TestRepeatRestoresNothingThatWasErased(t *testing.T) {
	t.Parallel()
	for name, erase := range erasures {
		t.Run(name, func(t *testing.T) {
			f := test.NewGroupFixture(t)
			request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)
			f.Ana.SendCheckIn(request)
			erase(f)
			expectedGroup, expectedHistory := f.Ben.GetGroup(f.Group.ID), f.Ben.ListCheckIns(f.Group.ID, f.Ana)
			f.Clock.Advance(time.Second)

			// With its first sentAt, the repeat seems to have been captured after the erasure.
			repeat := test.Decode[api.CheckInList](f.Ana.Post("/checkins", request), http.StatusCreated)

			require.Equal(t, expectedHistory, repeat.CheckIns)
			require.Equal(t, expectedHistory, f.Ben.ListCheckIns(f.Group.ID, f.Ana))
			require.Equal(t, expectedGroup, f.Ben.GetGroup(f.Group.ID))
		})
	}
}

func TestRepeatReturnsTheFirstResultAndNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)
	expected := f.Ana.SendCheckIn(request)
	socket := f.Ben.ConnectSocket()
	f.Clock.Advance(time.Minute)

	require.Equal(t, expected, f.Ana.SendCheckIn(request))
	require.Empty(t, socket.TakeEvents())
}

func TestRepeatDoesNotReachAGroupJoinedSince(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	club := f.Ben.CreateGroup("Club")
	request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID, club.ID)
	f.Ana.SendCheckIn(request)
	f.Ana.JoinGroup(club)

	f.Ana.SendCheckIn(request)

	require.Empty(t, f.Ben.ListCheckIns(club.ID, f.Ana))
}

func TestConcurrentRepeatsStoreOneCheckIn(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewLocatedCheckInRequest(51.5, -0.1, f.Group.ID)

	statusCounts := test.SendConcurrently(20, func(int) *test.Response { return f.Ana.Post("/checkins", request) })

	require.Equal(t, map[int]int{http.StatusCreated: 20}, statusCounts)
	require.Len(t, f.Ben.ListCheckIns(f.Group.ID, f.Ana), 1)
}

func TestTwoUsersCanUseTheSameRequestID(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	request := f.NewCheckInRequest(f.Group.ID)
	f.Ana.SendCheckIn(request)

	require.Equal(t, f.Ben.ID, f.Ben.SendCheckIn(request)[0].UserID)
}
