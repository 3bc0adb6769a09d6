package consent_test

import (
	"net/http"
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight/server/api"
	"porchlight/server/test"
)

const groupCount = 3

type actor struct {
	*test.User
	socket *test.Socket
	// checkIns are the requests made so far. Sending one again is a repeat or a late delivery.
	checkIns []api.CheckInRequest
	alert    *activeAlert
}

// machine is the rapid state machine. Each exported method but Check is an action.
type machine struct {
	oracle
	server      *test.Server
	users       []*actor
	groups      []api.Group
	checks      []*check
	sosIDs      []uuid.UUID
	isSwitchOff map[membershipKey]bool
}

func newMachine(t *rapid.T, server *test.Server, sightingCounts map[api.LocationSource]int) *machine {
	m := &machine{
		oracle: oracle{
			isMember:           make(map[membershipKey]bool),
			sharesByCoordinate: make(map[float64]*share),
			sightingCounts:     sightingCounts,
		},
		server:      server,
		isSwitchOff: make(map[membershipKey]bool),
	}
	for _, name := range []string{"Ana", "Ben", "Cleo", "Dev"} {
		user := server.SignIn(name + " " + uuid.NewString()[:8])
		user.Name = name
		socket := user.ConnectSocket()
		t.Cleanup(socket.Close)
		m.users = append(m.users, &actor{User: user, socket: socket})
	}
	// The groups overlap in a chain, so each has members and outsiders from the first step.
	for index := range groupCount {
		creator, joiner := m.users[index], m.users[index+1]
		group := creator.CreateGroup("Group", joiner.User)
		m.groups = append(m.groups, group)
		m.isMember[membershipKey{group.ID, creator.ID}] = true
		m.isMember[membershipKey{group.ID, joiner.ID}] = true
	}
	return m
}

// Check runs after every action. It inspects each user's new events and groups.
func (m *machine) Check(t *rapid.T) {
	for _, viewer := range m.users {
		for _, received := range viewer.socket.TakeEvents() {
			m.requireConsent(t, viewer.User, "event "+received.Name, received.Payload)
		}
		m.send(t, viewer, http.MethodGet, "/groups", nil)
	}
	m.server.Clock.Advance(time.Second)
}

// ReadEverything tries every read route as one user, for groups that they are not in too.
func (m *machine) ReadEverything(t *rapid.T) {
	m.readEverything(t, m.drawUser(t))
}

func (m *machine) readEverything(t *rapid.T, viewer *actor) {
	paths := []string{"/sos", "/activity", "/me/location-shares"}
	for _, group := range m.groups {
		paths = append(paths, test.GetGroupPath(group.ID))
		for _, member := range m.users {
			paths = append(paths, test.GetHistoryPath(group.ID, member.ID))
		}
	}
	for _, sosID := range m.sosIDs {
		paths = append(paths, test.GetSOSPath(sosID))
	}
	for _, existing := range m.checks {
		paths = append(paths, test.GetCheckPath(existing.ID))
	}
	for _, path := range append(paths, "/me/export") {
		m.send(t, viewer, http.MethodGet, path, nil)
	}
}

var uuidExpression = regexp.MustCompile(`[0-9a-f-]{36}`)

// send inspects the response, and returns it. It accepts any refusal, since actions need not be valid.
func (m *machine) send(t *rapid.T, user *actor, method, path string, body any) *test.Response {
	response := user.Send(method, path, body)
	// rapid shrinks a failure only if its message is the same in every run.
	route := method + " " + uuidExpression.ReplaceAllString(path, "{id}")
	require.Less(t, response.Status, http.StatusInternalServerError, route)
	m.requireConsent(t, user.User, route, response.Body)
	return response
}

func drawElement[Element any](t *rapid.T, label string, elements []Element) Element {
	if len(elements) == 0 {
		t.Skip("no " + label)
	}
	return elements[rapid.IntRange(0, len(elements)-1).Draw(t, label)]
}

func (m *machine) drawUser(t *rapid.T) *actor {
	return drawElement(t, "user", m.users)
}

func (m *machine) listGroupIDs(user *actor) []uuid.UUID {
	var groupIDs []uuid.UUID
	for _, group := range m.groups {
		if m.isMember[membershipKey{group.ID, user.ID}] {
			groupIDs = append(groupIDs, group.ID)
		}
	}
	return groupIDs
}

func (m *machine) listMembers(groupID uuid.UUID) []*actor {
	return slices.DeleteFunc(slices.Clone(m.users), func(user *actor) bool { return !m.isMember[membershipKey{groupID, user.ID}] })
}
