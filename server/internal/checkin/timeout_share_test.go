package checkin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestTimeoutShareResolvesTheCheckWithItsLocation(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	f.Clock.Advance(timeoutShareWindow - time.Millisecond)

	f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireStatus(http.StatusOK)

	check := f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeLocationShared)
	expected := api.CheckIn{
		ID: *check.ResolvedCheckInID, GroupID: f.Group.ID, UserID: f.Ana.ID, Kind: api.CheckInKindTimeoutShare,
		Lat: new(51.5), Lng: new(-0.1), RequesterID: &f.Ben.ID, CreatedAt: f.Now(),
	}
	require.Equal(t, []api.CheckIn{expected}, f.Ben.ListCheckIns(f.Group.ID, f.Ana))
	require.Equal(t, []string{"Ana didn't answer: Their location was shared after timeout."}, f.listOutcomeTexts())
}

func TestTimeoutShareMovesThePinButNotTheLastCheckIn(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)

	f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireStatus(http.StatusOK)

	member := f.Ben.GetMember(f.Group.ID, f.Ana)
	require.Equal(t, api.LocationSourceLocationCheck, member.LastLocation.Source)
	require.Nil(t, member.LastCheckInAt)
	require.Equal(t, api.SafetyStatusNoAnswer, member.SafetyStatus)
}

func TestTimeoutShareReachesOnlyTheChecksGroup(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	club := f.Ben.CreateGroup("Club", f.Ana)

	f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireStatus(http.StatusOK)

	require.Equal(t, club, f.Ben.GetGroup(club.ID))
}

func TestOnlyOneOfConcurrentTimeoutSharesIsAccepted(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)

	statusCounts := test.SendConcurrently(10, func(int) *test.Response { return f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 9}, statusCounts)
	require.Len(t, f.Ben.ListCheckIns(f.Group.ID, f.Ana), 1)
}

func TestReportWithoutLocationNeverGivesAnOldPinAsTheAnswer(t *testing.T) {
	t.Parallel()
	f := checkFixture{GroupFixture: test.NewGroupFixture(t)}
	f.Ana.CheckInAt(51.5, -0.1, f.Group.ID)
	f.check = f.Ben.RequestCheck(f.Group.ID, f.Ana)
	f.Clock.Advance(checkTimeout)

	f.postNoLocationReport(f.Ana).RequireStatus(http.StatusOK)

	require.Nil(t, f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeNoLocation).ResolvedCheckInID)
	require.Equal(t, []string{"Ana didn't answer: No location available."}, f.listOutcomeTexts())
}

func TestTimeoutShareBeforeTheTimeoutIsRefused(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	f.Clock.Advance(checkTimeout - time.Millisecond)

	f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireError(http.StatusConflict, api.ErrorCodeLocationCheckPending)
}

func TestOnlyTheTargetCanMakeATimeoutShare(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)

	f.Ben.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTimeoutShareOfAFailedFixIsRefused(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)

	f.Ana.PostTimeoutShare(f.check.ID, 0, 0).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestSparePhoneCanNeitherShareNorReport(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	mainPhone := f.Ana.SignInAgain()

	f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireError(http.StatusConflict, api.ErrorCodeNotMainPhone)
	f.postNoLocationReport(f.Ana).RequireError(http.StatusConflict, api.ErrorCodeNotMainPhone)

	mainPhone.PostTimeoutShare(f.check.ID, 1, 2).RequireStatus(http.StatusOK)
}

func TestClosedCheckRefusesATimeoutShare(t *testing.T) {
	t.Parallel()
	for name, closeCheck := range map[string]func(f checkFixture){
		"answered": func(f checkFixture) {
			f.Ana.CheckIn(f.Group.ID)
			f.Clock.Advance(checkTimeout)
		},
		"cancelled": func(f checkFixture) {
			f.postCancel(f.Ben).RequireStatus(http.StatusOK)
			f.Clock.Advance(checkTimeout)
		},
		"already reported": func(f checkFixture) {
			f.Clock.Advance(checkTimeout)
			f.postNoLocationReport(f.Ana).RequireStatus(http.StatusOK)
		},
		"two minutes after the timeout": func(f checkFixture) {
			f.Clock.Advance(checkTimeout + timeoutShareWindow)
		},
		"target checked in to another group since": func(f checkFixture) {
			f.Clock.Advance(checkTimeout)
			f.Ana.CheckIn(f.Ana.CreateGroup("Club").ID)
		},
		"requester left": func(f checkFixture) {
			f.Clock.Advance(checkTimeout)
			f.Ben.LeaveGroup(f.Group.ID)
		},
		"target left and rejoined": func(f checkFixture) {
			f.Clock.Advance(checkTimeout)
			f.Ana.LeaveGroup(f.Group.ID)
			f.Ana.JoinGroup(f.Group)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newPendingCheckFixture(t)
			closeCheck(f)

			f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireError(http.StatusConflict, api.ErrorCodeTimeoutShareClosed)

			require.Nil(t, f.Ana.GetMember(f.Group.ID, f.Ana).LastLocation)
		})
	}
}

func TestSwitchOffLooksLikeAReportWithoutLocation(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	f.Ana.SetTimeoutShareEnabled(f.Group.ID, false)
	socket := f.Ben.ConnectSocket()

	f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireStatus(http.StatusOK)

	f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeNoLocation)
	require.Equal(t, []event.Name{event.NameLocationCheck}, socket.TakeEvents().ListNames())
	require.Equal(t, []string{"Ana didn't answer: No location available."}, f.listOutcomeTexts())
	require.Nil(t, f.Ben.GetMember(f.Group.ID, f.Ana).LastLocation)
	require.Empty(t, f.Ben.ListCheckIns(f.Group.ID, f.Ana))
}

func TestSwitchOffNeitherShortensTheWaitNorSkipsTheWakeUp(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	f.Ana.SetTimeoutShareEnabled(f.Group.ID, false)
	f.Clock.Advance(checkTimeout + timeoutShareWindow - time.Millisecond)

	f.RunJobs()

	f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeWaiting)
	require.Empty(t, f.listOutcomeTexts())
	require.Len(t, f.Ana.ListPushes(api.PushTypeLocationCheckExpired), 1)
}

func TestTimeoutShareThatArrivesAfterThePinsWereRemovedStoresNoCoordinates(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	f.Clock.Advance(time.Second)
	f.Ana.Delete("/me/locations").RequireStatus(http.StatusNoContent)

	f.Ana.PostTimeoutShare(f.check.ID, 51.5, -0.1).RequireStatus(http.StatusOK)

	f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeNoLocation)
	require.Nil(t, f.Ben.GetMember(f.Group.ID, f.Ana).LastLocation)
}
