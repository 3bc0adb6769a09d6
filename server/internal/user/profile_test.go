package user_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestUpdateProfileStoresTheNormalizedName(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")

	ana.Patch("/me", api.ProfileRequest{DisplayName: "  Jose\u0301\u0000 "}).RequireStatus(http.StatusOK)

	require.Equal(t, "José", *ana.GetAccount().DisplayName)
}

func TestDisplayNameHasAtMostFortyCodePoints(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")

	ana.Patch("/me", api.ProfileRequest{DisplayName: strings.Repeat("😀", 40)}).RequireStatus(http.StatusOK)
	refusal := ana.Patch("/me", api.ProfileRequest{DisplayName: strings.Repeat("😀", 41)}).
		RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	require.Equal(t, "displayName must have at most 40 characters", refusal.Message)
}

func TestInvisibleDisplayNameIsRefused(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")

	ana.Patch("/me", api.ProfileRequest{DisplayName: "\u200B"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestProfileChangeReachesFellowMembersOnly(t *testing.T) {
	server := test.NewServer(t)
	ana, ben, stranger := server.SignIn("Ana"), server.SignIn("Ben"), server.SignIn("Cleo")
	sharedGroup := ana.CreateGroup("Flat 4", ben)
	ana.CreateGroup("Family")
	benSocket, strangerSocket := ben.ConnectSocket(), stranger.ConnectSocket()

	ana.Patch("/me", api.ProfileRequest{DisplayName: "Anita"}).RequireStatus(http.StatusOK)

	require.Equal(t, []api.GroupEvent{{GroupID: sharedGroup.ID}}, test.TakePayloads[api.GroupEvent](benSocket, event.NameGroup))
	require.Empty(t, strangerSocket.TakeEvents())
}

func TestProfileChangeReachesTheAccountsOtherPhones(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Ana")
	socket := firstPhone.SignInAgain().ConnectSocket()

	firstPhone.SetPhoto()

	require.Equal(t, []event.Name{event.NameAccount}, socket.TakeEvents().ListNames())
}
