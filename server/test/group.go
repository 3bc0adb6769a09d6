package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

// CreateGroup creates a group, has each of joiners join it, and returns it as the creator then sees it.
func (u *User) CreateGroup(name string, joiners ...*User) api.Group {
	u.Server.T.Helper()
	group := Decode[api.Group](u.Post("/groups", api.GroupRequest{ID: uuid.New(), Name: name}), http.StatusCreated)
	if len(joiners) == 0 {
		return group
	}
	for _, joiner := range joiners {
		joiner.JoinGroup(group)
	}
	return u.GetGroup(group.ID)
}

// JoinGroup joins group by its invite code.
func (u *User) JoinGroup(group api.Group) api.Group {
	u.Server.T.Helper()
	return Decode[api.Group](u.Post("/groups/join", api.JoinRequest{InviteCode: group.InviteCode}), http.StatusOK)
}

// LeaveGroup leaves groupID.
func (u *User) LeaveGroup(groupID uuid.UUID) {
	u.Server.T.Helper()
	u.Post(GetGroupPath(groupID)+"/leave", nil).RequireStatus(http.StatusNoContent)
}

// SetTimeoutShareEnabled sets the user's private switch for groupID.
func (u *User) SetTimeoutShareEnabled(groupID uuid.UUID, isEnabled bool) {
	u.Server.T.Helper()
	u.Patch(GetGroupPath(groupID), api.GroupUpdateRequest{IsTimeoutShareEnabled: &isEnabled}).RequireStatus(http.StatusOK)
}

// ListGroups reads the user's groups.
func (u *User) ListGroups() []api.Group {
	u.Server.T.Helper()
	return Decode[api.GroupList](u.Get("/groups"), http.StatusOK).Groups
}

// GetGroup reads groupID.
func (u *User) GetGroup(groupID uuid.UUID) api.Group {
	u.Server.T.Helper()
	return Decode[api.Group](u.Get(GetGroupPath(groupID)), http.StatusOK)
}

// GetMember reads groupID, and returns member as the user sees them there.
func (u *User) GetMember(groupID uuid.UUID, member *User) api.Member {
	u.Server.T.Helper()
	members := u.GetGroup(groupID).Members
	index := slices.IndexFunc(members, func(candidate api.Member) bool { return candidate.UserID == member.ID })
	require.GreaterOrEqual(u.Server.T, index, 0, "%s is not in group %s", member.Name, groupID)
	return members[index]
}

// GetGroupPath returns the route of groupID.
func GetGroupPath(groupID uuid.UUID) string {
	return "/groups/" + groupID.String()
}

// GroupFixture is a new server on which Ana has created the group "Flat 4" and Ben has joined it.
type GroupFixture struct {
	*Server
	Ana   *User
	Ben   *User
	Group api.Group
}

// NewGroupFixture returns a GroupFixture. Clock has advanced by a second since the join.
func NewGroupFixture(t testing.TB, options ...Option) GroupFixture {
	t.Helper()
	server := NewServer(t, options...)
	fixture := GroupFixture{Server: server, Ana: server.SignIn("Ana"), Ben: server.SignIn("Ben")}
	fixture.Group = fixture.Ana.CreateGroup("Flat 4", fixture.Ben)
	server.Clock.Advance(time.Second)
	return fixture
}
