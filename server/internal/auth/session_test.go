package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/auth"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

const day = 24 * time.Hour

func listSessions(phone *test.User) []api.Session {
	return test.Decode[api.SessionList](phone.Get("/me/sessions"), http.StatusOK).Sessions
}

func getSessionPath(phone *test.User) string {
	return "/me/sessions/" + phone.SessionID.String()
}

func requireSignedOut(client test.Client) {
	client.Server.T.Helper()
	client.Get("/me/sessions").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestTokenLastsFourHundredDays(t *testing.T) {
	server := test.NewServer(t)
	sam := server.SignIn("Sam")

	server.Clock.Advance(400*day - time.Second)
	sam.Get("/me").RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	requireSignedOut(sam.Client)
}

func TestRefreshedTokenLastsAnotherFourHundredDays(t *testing.T) {
	server := test.NewServer(t)
	sam := server.SignIn("Sam")
	server.Clock.Advance(399 * day)

	refreshed := test.Decode[api.SessionToken](sam.Post("/auth/refresh", nil), http.StatusOK)

	server.Clock.Advance(399 * day)
	server.NewClient(refreshed.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestUseRenewsACachedSessionDaily(t *testing.T) {
	server := test.NewServer(t)
	sam := server.SignIn("Sam")
	sam.GetAccount()

	server.Clock.Advance(day)

	require.Equal(t, server.Now(), listSessions(sam)[0].LastUsedAt)
}

func TestInvalidTokenIsUnauthorized(t *testing.T) {
	server := test.NewServer(t)
	sam, ben := server.SignIn("Sam"), server.SignIn("Ben")
	signToken := func(secret string, caller model.Caller) string {
		token, err := auth.SignToken([]byte(secret), caller, server.Now().Add(day))
		require.NoError(t, err)
		return token
	}
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(sam.Token, &claims)
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, token := range []string{
		"not-a-token",
		unsignedToken,
		signToken(strings.Repeat("x", 32), model.Caller{UserID: sam.ID, SessionID: sam.SessionID}),
		signToken(server.Config.JWTSecret, model.Caller{UserID: ben.ID, SessionID: sam.SessionID}),
	} {
		requireSignedOut(server.NewClient(token))
	}
}

func TestSignOutRevokesACachedTokenAtOnce(t *testing.T) {
	sam := test.NewServer(t).SignIn("Sam")

	sam.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	requireSignedOut(sam.Client)
}

func TestSignOutRevokesATokenCachedByAnotherInstance(t *testing.T) {
	server := test.NewServer(t)
	sam := server.SignIn("Sam")
	samElsewhere := sam.UseInstance(server.StartInstance())
	samElsewhere.GetAccount()
	socket := samElsewhere.ConnectSocket()

	sam.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	// The cache hears of a revocation before the sockets do.
	_, err := socket.WaitForClose()
	require.Error(t, err)
	requireSignedOut(samElsewhere.Client)
}

func TestCachedSessionNeedsNoQuery(t *testing.T) {
	server := test.NewServer(t)
	sam := server.SignIn("Sam")
	sam.GetAccount()

	require.NoError(t, server.DB.Exec("ALTER TABLE sessions RENAME TO unreadable_sessions").Error)

	sam.Get("/sos").RequireStatus(http.StatusOK)
}

func TestRevokeSessionSignsOutOnlyThatPhone(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Sam")
	secondPhone := firstPhone.SignInAgain()

	secondPhone.Delete(getSessionPath(firstPhone)).RequireStatus(http.StatusNoContent)

	requireSignedOut(firstPhone.Client)
	require.Len(t, listSessions(secondPhone), 1)
}

func TestAnotherAccountsSessionIsNotFound(t *testing.T) {
	server := test.NewServer(t)
	sam, ben := server.SignIn("Sam"), server.SignIn("Ben")

	ben.Delete(getSessionPath(sam)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	ben.Post(getSessionPath(sam)+"/make-main", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	require.True(t, sam.GetAccount().IsMainPhone)
	require.True(t, ben.GetAccount().IsMainPhone)
}

func TestLastPhoneToSignInIsListedFirstAsTheMainPhone(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Sam")
	secondPhone := firstPhone.SignInAgain()

	sessions := listSessions(firstPhone)

	require.Len(t, sessions, 2)
	require.Equal(t, secondPhone.SessionID, sessions[0].ID)
	require.Equal(t, []bool{true, false}, []bool{sessions[0].IsMainPhone, sessions[1].IsMainPhone})
}

func TestMakeMainMovesTheRoleAndTellsThePreviousMainPhone(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Sam")
	secondPhone := firstPhone.SignInAgain()
	socket := secondPhone.ConnectSocket()

	firstPhone.Post(getSessionPath(firstPhone)+"/make-main", nil).RequireStatus(http.StatusNoContent)

	require.True(t, firstPhone.GetAccount().IsMainPhone)
	require.False(t, secondPhone.GetAccount().IsMainPhone)
	require.Equal(t, []event.Name{event.NameAccount}, socket.TakeEvents().ListNames())
}

func TestNewestRemainingPhoneTakesOverFromTheMainPhone(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Sam")
	secondPhone := firstPhone.SignInAgain()
	mainPhone := firstPhone.SignInAgain()

	mainPhone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	require.True(t, secondPhone.GetAccount().IsMainPhone)
	require.False(t, firstPhone.GetAccount().IsMainPhone)
}

func TestPhoneInUseTakesOverFromAnExpiredMainPhone(t *testing.T) {
	server := test.NewServer(t)
	phone := server.SignIn("Sam")
	phone.SignInAgain()
	server.Clock.Advance(auth.SessionLifetime - day)
	phone.Token = test.Decode[api.SessionToken](phone.Post("/auth/refresh", nil), http.StatusOK).Token
	socket := phone.ConnectSocket()
	server.Clock.Advance(day)

	server.RunJobs()

	require.True(t, phone.GetAccount().IsMainPhone)
	require.Equal(t, []event.Name{event.NameAccount}, socket.TakeEvents().ListNames())
}

func TestExpiredSessionLosesItsSocket(t *testing.T) {
	server := test.NewServer(t)
	socket := server.SignIn("Sam").ConnectSocket()
	server.Clock.Advance(auth.SessionLifetime)

	server.RunJobs()

	_, err := socket.WaitForClose()
	require.ErrorIs(t, err, socketclient.ErrRevoked)
}
