package group_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

func TestCreatedGroupHasItsCreatorAndAnInviteCode(t *testing.T) {
	t.Parallel()
	ana := test.NewServer(t).SignIn("Ana")

	group := ana.CreateGroup("  Flat 4 ")

	require.Equal(t, "Flat 4", group.Name)
	require.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, group.InviteCode)
	require.True(t, group.IsTimeoutShareEnabled)
	require.Equal(t, []api.Member{{UserID: ana.ID, DisplayName: "Ana", JoinedAt: test.StartTime, SafetyStatus: api.SafetyStatusOk}}, group.Members)
}

func TestRepeatedCreateReturnsTheFirstGroup(t *testing.T) {
	t.Parallel()
	ana := test.NewServer(t).SignIn("Ana")
	group := ana.CreateGroup("Flat 4")

	repeat := test.Decode[api.Group](ana.Post("/groups", api.GroupRequest{ID: group.ID, Name: "Other"}), http.StatusCreated)

	require.Equal(t, group, repeat)
}

func TestCreateWithTheIDOfAnotherGroupDoesNotJoinIt(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ben.LeaveGroup(f.Group.ID)

	f.Ben.Post("/groups", api.GroupRequest{ID: f.Group.ID, Name: "Mine"}).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)

	require.Empty(t, f.Ben.ListGroups())
}

func TestCreateRefusesTheNilID(t *testing.T) {
	t.Parallel()
	ana := test.NewServer(t).SignIn("Ana")

	ana.Post("/groups", api.GroupRequest{Name: "Flat 4"}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestNameOf50CodePointsIsAccepted(t *testing.T) {
	t.Parallel()
	name := strings.Repeat("🏠", 50)

	require.Equal(t, name, test.NewServer(t).SignIn("Ana").CreateGroup(name).Name)
}

func TestInvalidNameIsRefusedAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	for _, name := range []string{"", "  ", "\u200B", strings.Repeat("a", 51)} {
		f.Ana.Post("/groups", api.GroupRequest{ID: uuid.New(), Name: name}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		f.Ana.Patch(test.GetGroupPath(f.Group.ID), api.GroupUpdateRequest{Name: &name}).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}

	require.Equal(t, []api.Group{f.Group}, f.Ana.ListGroups())
}

func TestAnyMemberCanRenameAndTheOthersAreTold(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ana.ConnectSocket()
	name := `Ben's "flat"; --`

	f.Ben.Patch(test.GetGroupPath(f.Group.ID), api.GroupUpdateRequest{Name: &name}).RequireStatus(http.StatusOK)

	require.Equal(t, name, f.Ana.GetGroup(f.Group.ID).Name)
	require.Equal(t, []api.GroupEvent{{GroupID: f.Group.ID}}, test.TakePayloads[api.GroupEvent](socket, event.NameGroup))
}

func TestTimeoutShareSwitchIsOnByDefaultOnJoining(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	require.True(t, f.Ben.GetGroup(f.Group.ID).IsTimeoutShareEnabled)
}

func TestTimeoutShareSwitchCanBeOffFromTheStart(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)

	created := test.Decode[api.Group](f.Ana.Post("/groups", api.GroupRequest{ID: uuid.New(), Name: "Club", IsTimeoutShareEnabled: new(false)}), http.StatusCreated)
	joined := test.Decode[api.Group](f.Ben.Post("/groups/join", api.JoinRequest{InviteCode: created.InviteCode, IsTimeoutShareEnabled: new(false)}), http.StatusOK)

	require.False(t, created.IsTimeoutShareEnabled)
	require.False(t, joined.IsTimeoutShareEnabled)
}

func TestTimeoutShareSwitchChangesNothingForOtherMembers(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ana.ConnectSocket()

	f.Ben.SetTimeoutShareEnabled(f.Group.ID, false)

	require.Equal(t, f.Group, f.Ana.GetGroup(f.Group.ID))
	require.Empty(t, socket.TakeEvents())
}

func TestTimeoutShareSwitchReachesItsOwnersPhones(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ben.ConnectSocket()

	f.Ben.SetTimeoutShareEnabled(f.Group.ID, false)

	require.False(t, f.Ben.GetGroup(f.Group.ID).IsTimeoutShareEnabled)
	require.Equal(t, []event.Name{event.NameGroup}, socket.TakeEvents().ListNames())
}

func TestStrangerAndFormerMemberGetNotFoundForEverything(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	formerMember := f.SignIn("Cleo")
	formerMember.JoinGroup(f.Group)
	check := formerMember.RequestCheck(f.Group.ID, f.Ana)
	formerMember.LeaveGroup(f.Group.ID)
	path := test.GetGroupPath(f.Group.ID)

	for _, outsider := range []*test.User{f.SignIn("Dev"), formerMember} {
		for _, response := range []*test.Response{
			outsider.Get(path),
			outsider.Patch(path, api.GroupUpdateRequest{Name: new("Mine")}),
			outsider.Post(path+"/invite-code/renew", nil),
			outsider.Post(path+"/invite-code/replace", nil),
			outsider.Post(path+"/leave", nil),
			outsider.Get(test.GetHistoryPath(f.Group.ID, f.Ana.ID)),
			outsider.Post("/checkins", f.NewCheckInRequest(f.Group.ID)),
			outsider.PostCheck(f.Group.ID, f.Ana),
			outsider.PostNudge(f.Group.ID, f.Ana),
			outsider.Get(test.GetCheckPath(check.ID)),
			outsider.Post(test.GetCheckPath(check.ID)+"/cancel", nil),
			outsider.PostTimeoutShare(check.ID, 1, 2),
			f.Ana.Get(test.GetHistoryPath(f.Group.ID, outsider.ID)),
			f.Ana.PostCheck(f.Group.ID, outsider),
			f.Ana.PostNudge(f.Group.ID, outsider),
		} {
			response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		}
	}
}
