package nudge_test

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

func TestNudgeReachesItsRecipientByEventAndPush(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ana.ConnectSocket()

	nudge := f.Ben.Nudge(f.Group.ID, f.Ana)

	require.Equal(t, []api.Nudge{nudge}, test.TakePayloads[api.Nudge](socket, event.NameNudge))
	pushes := f.Ana.ListPushes(api.PushTypeNudge)
	require.Len(t, pushes, 1)
	require.Equal(t, nudge.ID, pushes[0].ID)
	require.Equal(t, "Ben nudged you", pushes[0].Title)
}

func TestNobodyCanNudgeThemselves(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	f.Ana.PostNudge(f.Group.ID, f.Ana).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestPairGetsOneNudgeInTenMinutesAcrossGroups(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	club := f.Ana.CreateGroup("Club", f.Ben)
	f.Ben.Nudge(f.Group.ID, f.Ana)

	f.Clock.Advance(3 * time.Minute)
	refusal := f.Ben.PostNudge(club.ID, f.Ana).RequireError(http.StatusTooManyRequests, api.ErrorCodeNudgeRateLimited)
	require.Equal(t, new(7*60), refusal.RetryAfterSeconds)

	f.Clock.Advance(7 * time.Minute)
	f.Ben.PostNudge(club.ID, f.Ana).RequireStatus(http.StatusCreated)
}

func TestLimitAppliesToOneDirectionOfOnePair(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	cleo := f.SignIn("Cleo")
	cleo.JoinGroup(f.Group)
	f.Ben.Nudge(f.Group.ID, f.Ana)

	f.Ana.PostNudge(f.Group.ID, f.Ben).RequireStatus(http.StatusCreated)
	f.Ben.PostNudge(f.Group.ID, cleo).RequireStatus(http.StatusCreated)
	cleo.PostNudge(f.Group.ID, f.Ana).RequireStatus(http.StatusCreated)
}

func TestRejoiningDoesNotResetTheLimit(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.Nudge(f.Group.ID, f.Ana)

	f.Ben.LeaveGroup(f.Group.ID)
	f.Ben.JoinGroup(f.Group)

	f.Ben.PostNudge(f.Group.ID, f.Ana).RequireError(http.StatusTooManyRequests, api.ErrorCodeNudgeRateLimited)
}

func TestFiftyConcurrentRequestsMakeOneNudge(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	groupIDs := []uuid.UUID{f.Group.ID, f.Ana.CreateGroup("Club", f.Ben).ID}

	statusCounts := test.SendConcurrently(50, func(index int) *test.Response { return f.Ben.PostNudge(groupIDs[index%2], f.Ana) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusTooManyRequests: 49}, statusCounts)
	require.Len(t, f.Ana.ListPushes(api.PushTypeNudge), 1)
}

func TestRepeatReturnsTheNudgeAndNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	nudge := f.Ben.Nudge(f.Group.ID, f.Ana)
	f.Clock.Advance(time.Minute)

	response := f.Ben.Post("/nudges", api.NudgeRequest{ID: nudge.ID, GroupID: f.Group.ID, ToID: f.Ana.ID})

	require.Equal(t, nudge, test.Decode[api.Nudge](response, http.StatusCreated))
	require.Len(t, f.Ana.ListPushes(api.PushTypeNudge), 1)
}

func TestIDOfAnotherNudgeIsAConflict(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	nudge := f.Ben.Nudge(f.Group.ID, f.Ana)

	f.Ana.Post("/nudges", api.NudgeRequest{ID: nudge.ID, GroupID: f.Group.ID, ToID: f.Ben.ID}).
		RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
}
