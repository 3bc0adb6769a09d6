package user_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

func requireNowhereStored(t *testing.T, server *test.Server, values ...any) {
	for table, rows := range server.DumpTables() {
		for _, value := range values {
			require.NotContains(t, rows, fmt.Sprint(value), "table %s", table)
		}
	}
}

func TestDeleteAccountLeavesNoIDAddressOrCoordinateInAnyTable(t *testing.T) {
	server := test.NewServer(t)
	ana := server.CreateHousehold().Ana
	for table, rows := range server.DumpTables() {
		require.NotEmpty(t, rows, "CreateHousehold must fill table %s for this test to cover it", table)
	}

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	requireNowhereStored(t, server, ana.ID, ana.Email, ana.SessionID, ana.GetPushToken(), test.AnaLat, test.AnaLng)
}

func TestDeleteAccountRevokesEveryPhoneAndClosesItsSocket(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Ana")
	secondPhone := firstPhone.SignInAgain()
	secondPhone.GetAccount()
	socket := secondPhone.ConnectSocket()

	firstPhone.Delete("/me").RequireStatus(http.StatusNoContent)

	firstPhone.Get("/groups").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	secondPhone.Get("/groups").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	_, err := socket.WaitForClose()
	require.ErrorIs(t, err, socketclient.ErrRevoked)
}

func TestOtherPhoneLearnsThatTheAccountIsDeletedEvenIfItsAddressSignsUpAgain(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Ana")
	secondPhone := firstPhone.SignInAgain()
	firstPhone.Delete("/me").RequireStatus(http.StatusNoContent)
	firstPhone.SignInAgain()

	refusal := secondPhone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	require.Equal(t, new(true), refusal.IsAccountDeleted)
}

func TestSignedOutPhoneIsNotToldThatTheAccountIsDeleted(t *testing.T) {
	phone := test.NewServer(t).SignIn("Ana")
	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	refusal := phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	require.Nil(t, refusal.IsAccountDeleted)
}

func TestDeleteAccountMakesFellowMembersDropTheUser(t *testing.T) {
	household := test.NewServer(t).CreateHousehold()
	socket := household.Ben.ConnectSocket()

	household.Ana.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, []api.GroupEvent{{GroupID: household.Group.ID}}, test.TakePayloads[api.GroupEvent](socket, event.NameGroup))
	members := household.Ben.GetGroup(household.Group.ID).Members
	require.Len(t, members, 1)
	require.Equal(t, test.BenLat, members[0].LastLocation.Lat)
}

func TestDeleteAccountDeletesAGroupWithNoOtherMember(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	ana.CreateGroup("Flat 4")

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Empty(t, server.DumpTables()["groups"])
}

func TestDeleteAccountWithdrawsALostContactAlert(t *testing.T) {
	server := test.NewServer(t)
	ana, ben := server.SignIn("Ana"), server.SignIn("Ben")
	ana.CreateGroup("Flat 4", ben)
	sosID := ana.StartSOS()
	server.Clock.Advance(73 * time.Hour)
	socket := ben.ConnectSocket()

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Equal(t, []api.SOSEvent{{SOSID: sosID}}, test.TakePayloads[api.SOSEvent](socket, event.NameSOSCancel))
}

func TestSignInAfterDeletionCreatesAnEmptyAccount(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")
	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	account := ana.SignInAgain().GetAccount()

	require.NotEqual(t, ana.ID, account.ID)
	require.Nil(t, account.DisplayName)
}

func TestRemoveLocationsErasesEveryCoordinateOfThatUserOnly(t *testing.T) {
	server := test.NewServer(t)
	household := server.CreateHousehold()

	household.Ana.Delete("/me/locations").RequireStatus(http.StatusNoContent)

	requireNowhereStored(t, server, test.AnaLat, test.AnaLng)
	require.NotNil(t, household.Ana.GetMember(household.Group.ID, household.Ben).LastLocation)
	require.NotNil(t, household.Ben.GetMember(household.Group.ID, household.Ana).LastCheckInAt)
}

func TestRemoveLocationsMakesFellowMembersRefetch(t *testing.T) {
	household := test.NewServer(t).CreateHousehold()
	socket := household.Ben.ConnectSocket()

	household.Ana.Delete("/me/locations").RequireStatus(http.StatusNoContent)

	require.Equal(t, []event.Name{event.NameGroup}, socket.TakeEvents().ListNames())
}

func TestRetriedAndQueuedCheckInsDoNotRestoreRemovedLocations(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	groupID := ana.CreateGroup("Flat 4").ID
	deliveredRequest := server.NewLocatedCheckInRequest(test.AnaLat, test.AnaLng, groupID)
	queuedRequest := server.NewLocatedCheckInRequest(test.AnaLat, test.AnaLng, groupID)
	ana.SendCheckIn(deliveredRequest)
	server.Clock.Advance(time.Minute)
	ana.Delete("/me/locations").RequireStatus(http.StatusNoContent)

	ana.SendCheckIn(deliveredRequest)
	ana.SendCheckIn(queuedRequest)

	requireNowhereStored(t, server, test.AnaLat, test.AnaLng)
}
