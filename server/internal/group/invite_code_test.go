package group_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

const inviteCodeLifetime = 7 * 24 * time.Hour

func postJoin(user *test.User, inviteCode string) *test.Response {
	return user.Post("/groups/join", api.JoinRequest{InviteCode: inviteCode})
}

func TestJoinAcceptsACodeAsPeopleTypeOrPasteIt(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE groups SET invite_code = 'K7M2QX'").Error)

	for _, input := range []string{
		"K7M2QX",
		" k7m 2qx\n",
		"K7M-2QX",
		"K٧M٢QX",
		"Ｋ７Ｍ２ＱＸ",
		"https://porchlight.example/join/K7M2QX",
		"https://porchlight.example/join/k7m2qx/?source=chat",
		"porchlight://join/K7M2QX",
		"Join “SUMMER” on Porchlight.\nhttps://porchlight.example/join/K7M2QX.",
		"Join SUMMER on Porchlight with the code K7M 2QX, thanks",
		"the code is k7m2qx",
		"Here you go: K7M2QX!",
	} {
		response := postJoin(f.Ben, input)

		refusal := response.RequireError(http.StatusConflict, api.ErrorCodeAlreadyMember)
		require.Equal(t, &f.Group.ID, refusal.GroupID, "input %q", input)
	}
}

func TestUnknownCodeIsNotFound(t *testing.T) {
	t.Parallel()
	ana := test.NewServer(t).SignIn("Ana")

	for _, input := range []string{"K7M2QX", "", "%", "a\x00b", "' OR '1' = '1"} {
		postJoin(ana, input).RequireError(http.StatusNotFound, api.ErrorCodeInviteCodeNotFound)
	}
}

func TestCodeWorksForSevenDays(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	group := server.SignIn("Ana").CreateGroup("Flat 4")

	server.Clock.Advance(inviteCodeLifetime - time.Second)
	postJoin(server.SignIn("Ben"), group.InviteCode).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	postJoin(server.SignIn("Cleo"), group.InviteCode).RequireError(http.StatusNotFound, api.ErrorCodeInviteCodeNotFound)
}

func TestRenewKeepsAnUnexpiredCode(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	renewed := test.Decode[api.Group](f.Ana.Post(test.GetGroupPath(f.Group.ID)+"/invite-code/renew", nil), http.StatusOK)

	require.Equal(t, f.Group, renewed)
}

func TestRenewReplacesAnExpiredCode(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Clock.Advance(inviteCodeLifetime)

	renewed := test.Decode[api.Group](f.Ben.Post(test.GetGroupPath(f.Group.ID)+"/invite-code/renew", nil), http.StatusOK)

	require.NotEqual(t, f.Group.InviteCode, renewed.InviteCode)
	require.Equal(t, f.Now().Add(inviteCodeLifetime), renewed.InviteCodeExpiresAt)
}

func TestOnlyTheNewCodeWorksAfterAReplacement(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	cleo := f.SignIn("Cleo")

	replaced := test.Decode[api.Group](f.Ben.Post(test.GetGroupPath(f.Group.ID)+"/invite-code/replace", nil), http.StatusOK)

	postJoin(cleo, f.Group.InviteCode).RequireError(http.StatusNotFound, api.ErrorCodeInviteCodeNotFound)
	postJoin(cleo, replaced.InviteCode).RequireStatus(http.StatusOK)
}

func TestConcurrentGuessesGetTenAttempts(t *testing.T) {
	t.Parallel()
	ana := test.NewServer(t).SignIn("Ana")

	statusCounts := test.SendConcurrently(30, func(int) *test.Response { return postJoin(ana, "K7M2QX") })

	require.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 20}, statusCounts)
}

func TestTenFailedJoinsBlockAValidCodeForAnHour(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	cleo := f.SignIn("Cleo")
	for range 10 {
		postJoin(cleo, "000000").RequireStatus(http.StatusNotFound)
	}

	refusal := postJoin(cleo, f.Group.InviteCode).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	require.Equal(t, new(3600), refusal.RetryAfterSeconds)

	f.Clock.Advance(time.Hour)
	postJoin(cleo, f.Group.InviteCode).RequireStatus(http.StatusOK)
}
