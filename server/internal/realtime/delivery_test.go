package realtime_test

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test"
)

func TestGroupEventReachesMembersOnly(t *testing.T) {
	f := newFixture(t)
	memberSocket, outsiderSocket := f.ben.ConnectSocket(), f.SignIn("Cleo").ConnectSocket()

	f.publishGroupEvent(f.groupID)

	require.Equal(t, []api.GroupEvent{{GroupID: f.groupID}}, test.TakePayloads[api.GroupEvent](memberSocket, event.NameGroup))
	require.Empty(t, outsiderSocket.TakeEvents())
}

func TestEventReachesAnotherInstance(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.UseInstance(f.StartInstance()).ConnectSocket()

	f.ana.StartSOS()

	require.Equal(t, []event.Name{event.NameSOSStart}, socket.TakeEvents().ListNames())
}

func TestSocketInSeveralOfAnEventsRoomsReceivesItOnce(t *testing.T) {
	f := newFixture(t)
	groupIDs := []uuid.UUID{f.groupID, f.ana.CreateGroup("Family", f.ben).ID}
	socket := f.ben.ConnectSocket()

	require.NoError(t, event.PublishToUserAndGroups(f.DB, event.NameSOSStart, api.SOSEvent{}, f.ben.ID, groupIDs))

	require.Len(t, socket.TakeEvents(), 1)
}

func TestEventForMoreGroupsThanFitOneNotificationReachesTheLast(t *testing.T) {
	f := newFixture(t)
	var groupIDs []uuid.UUID
	for range 3 * event.MaxGroupsPerNotification {
		groupIDs = append(groupIDs, uuid.New())
	}
	socket := f.ben.ConnectSocket()

	f.publishGroupEvent(append(groupIDs, f.groupID)...)

	require.Len(t, socket.TakeEvents(), 1)
}

func TestEventsArriveInCommitOrder(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.ConnectSocket()

	err := f.DB.Transaction(func(tx *gorm.DB) error {
		return errors.Join(
			event.PublishToUser(tx, event.NameAccount, "published first, committed last", f.ben.ID),
			event.PublishToUser(f.DB, event.NameAccount, "committed first", f.ben.ID))
	})

	require.NoError(t, err)
	require.Equal(t, []string{"committed first", "published first, committed last"},
		test.TakePayloads[string](socket, event.NameAccount))
}

func TestRolledBackWriteSendsNoEvent(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.ConnectSocket()

	tx := f.DB.Begin()
	require.NoError(t, event.PublishToUser(tx, event.NameAccount, api.AccountEvent{}, f.ben.ID))
	require.NoError(t, tx.Rollback().Error)

	require.Empty(t, socket.TakeEvents())
}

func TestGroupCreatedWithAUsersIDGetsNoneOfThatUsersEvents(t *testing.T) {
	f := newFixture(t)
	cleo := f.SignIn("Cleo")
	cleo.Post("/groups", api.GroupRequest{ID: f.ana.ID, Name: "Same id"}).RequireStatus(http.StatusCreated)
	socket := cleo.ConnectSocket()

	f.ana.AddSOSPoint(f.ana.StartSOS(), 0, 51.5, -0.1)

	require.Empty(t, socket.TakeEvents())
}

func TestJoinSubscribesAnOpenSocket(t *testing.T) {
	f := newFixture(t)
	cleo := f.SignIn("Cleo")
	socket := cleo.ConnectSocket()
	cleo.JoinGroup(f.ana.GetGroup(f.groupID))
	socket.TakeEvents()

	f.publishGroupEvent(f.groupID)

	require.Len(t, socket.TakeEvents(), 1)
}

func TestLeaveUnsubscribesAnOpenSocket(t *testing.T) {
	f := newFixture(t)
	socket := f.ben.ConnectSocket()
	f.ben.LeaveGroup(f.groupID)
	socket.TakeEvents()

	f.publishGroupEvent(f.groupID)

	require.Empty(t, socket.TakeEvents())
}

func TestFormerMemberConnectsWithoutTheGroup(t *testing.T) {
	f := newFixture(t)
	f.ben.LeaveGroup(f.groupID)
	socket := f.ben.ConnectSocket()

	f.publishGroupEvent(f.groupID)

	require.Empty(t, socket.TakeEvents())
}

func TestSignOutDisconnectsThatSessionOnly(t *testing.T) {
	f := newFixture(t)
	otherPhone := f.ben.SignInAgain()
	revokedSocket, otherSocket := f.ben.ConnectSocket(), otherPhone.ConnectSocket()

	f.ben.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	f.publishGroupEvent(f.groupID)

	events, err := revokedSocket.WaitForClose()
	require.ErrorIs(t, err, socketclient.ErrRevoked)
	require.NotContains(t, events.ListNames(), event.NameGroup)
	require.Contains(t, otherSocket.TakeEvents().ListNames(), event.NameGroup)
}

func TestAccountDeletionDisconnectsEverySession(t *testing.T) {
	f := newFixture(t)
	sockets := []*test.Socket{f.ben.SignInAgain().ConnectSocket(), f.ben.ConnectSocket()}

	f.ben.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, socket := range sockets {
		_, err := socket.WaitForClose()
		require.ErrorIs(t, err, socketclient.ErrRevoked)
	}
}

func TestSocketThatNeverReadsIsDroppedWithoutBlockingOthers(t *testing.T) {
	f := newFixture(t)
	readingSocket := f.ana.ConnectSocket()
	f.ben.ConnectSocket()
	largeEvent := event.Notification{
		Kind: event.KindEvent, Name: event.NameAccount, UserID: f.ben.ID,
		Payload: json.RawMessage(`"` + strings.Repeat("x", 256<<10) + `"`),
	}

	f.WaitUntil("the socket that never reads is dropped", func() bool {
		f.App.Hub.HandleNotification(largeEvent)
		return f.App.Hub.SocketCount() == 1
	})

	f.publishGroupEvent(f.groupID)
	require.Len(t, readingSocket.TakeEvents(), 1)
}
