package consent_test

import (
	"net/http"
	"slices"

	"github.com/google/uuid"
	"pgregory.net/rapid"

	"porchlight/server/api"
	"porchlight/server/internal/model"
	"porchlight/server/test"
)

type check struct {
	api.LocationCheck
	requester *actor
	target    *actor
	// isClosed means that the target no longer consents to a timeout share for this check.
	isClosed bool
}

func (m *machine) Join(t *rapid.T) {
	user, group := m.drawUser(t), drawElement(t, "group", m.groups)
	if m.isMember[membershipKey{group.ID, user.ID}] {
		t.Skip("already a member")
	}
	m.joinGroup(t, user, group)
}

func (m *machine) joinGroup(t *rapid.T, user *actor, group api.Group) {
	key := membershipKey{group.ID, user.ID}
	m.isMember[key], m.isSwitchOff[key] = true, false
	m.send(t, user, http.MethodPost, "/groups/join", api.JoinRequest{InviteCode: group.InviteCode}).RequireStatus(http.StatusOK)
}

func (m *machine) Leave(t *rapid.T) {
	user := m.drawUser(t)
	groupID := drawElement(t, "group", m.listGroupIDs(user))
	if user.alert != nil || len(m.listMembers(groupID)) == 1 {
		t.Skip("leaving would be refused, or would delete the group")
	}
	m.isMember[membershipKey{groupID, user.ID}] = false
	m.withdrawConsent(user.ID, groupID)
	for _, existing := range m.checks {
		if existing.GroupID == groupID && (existing.requester == user || existing.target == user) {
			existing.isClosed = true
		}
	}
	user.LeaveGroup(groupID)
}

func (m *machine) RemovePins(t *rapid.T) {
	user := m.drawUser(t)
	if user.alert != nil {
		t.Skip("removing pins would be refused")
	}
	m.withdrawConsent(user.ID, m.listGroupIDs(user)...)
	user.Delete("/me/locations").RequireStatus(http.StatusNoContent)
}

// CheckIn names one of the user's groups and any other, which the user need not be in.
func (m *machine) CheckIn(t *rapid.T) {
	user := m.drawUser(t)
	request := m.captureCheckIn(user, drawElement(t, "group", m.listGroupIDs(user)), drawElement(t, "other group", m.groups).ID)
	for _, existing := range m.checks {
		existing.isClosed = existing.isClosed || existing.target == user
	}
	m.send(t, user, http.MethodPost, "/checkins", request).RequireStatus(http.StatusCreated)
}

// QueueCheckIn captures a check-in that only SendEarlierCheckIn delivers.
func (m *machine) QueueCheckIn(t *rapid.T) {
	user := m.drawUser(t)
	m.captureCheckIn(user, drawElement(t, "group", m.listGroupIDs(user)))
}

func (m *machine) SendEarlierCheckIn(t *rapid.T) {
	user := m.drawUser(t)
	request := drawElement(t, "check-in", user.checkIns)
	request.SentAt = m.server.Now()
	m.send(t, user, http.MethodPost, "/checkins", request)
}

func (m *machine) captureCheckIn(user *actor, groupIDs ...uuid.UUID) api.CheckInRequest {
	position := m.addShare(user.ID, api.LocationSourceCheckIn, groupIDs...)
	request := m.server.NewLocatedCheckInRequest(position.lat, position.lng, groupIDs...)
	user.checkIns = append(user.checkIns, request)
	return request
}

func (m *machine) ToggleTimeoutShares(t *rapid.T) {
	user := m.drawUser(t)
	key := membershipKey{drawElement(t, "group", m.listGroupIDs(user)), user.ID}
	m.isSwitchOff[key] = !m.isSwitchOff[key]
	user.SetTimeoutShareEnabled(key.groupID, !m.isSwitchOff[key])
}

func (m *machine) RequestCheck(t *rapid.T) {
	groupID := drawElement(t, "group", m.groups).ID
	requester := drawElement(t, "requester", m.listMembers(groupID))
	target := drawElement(t, "target", slices.DeleteFunc(m.listMembers(groupID), func(user *actor) bool { return user == requester }))
	response := m.send(t, requester, http.MethodPost, "/location-checks", api.LocationCheckRequest{ID: uuid.New(), GroupID: groupID, TargetID: target.ID})
	if response.Status == http.StatusCreated {
		m.checks = append(m.checks, &check{LocationCheck: test.Decode[api.LocationCheck](response, http.StatusCreated), requester: requester, target: target})
	}
}

func (m *machine) CancelCheck(t *rapid.T) {
	existing := drawElement(t, "check", m.checks)
	existing.isClosed = existing.isClosed || m.server.Now().Before(existing.ExpiresAt)
	m.send(t, existing.requester, http.MethodPost, test.GetCheckPath(existing.ID)+"/cancel", nil)
}

// ExpireAndShare moves the clock to the newest check's timeout, with or without a job run. Every
// check's target then offers a location, whether or not its check accepts one.
func (m *machine) ExpireAndShare(t *rapid.T) {
	if len(m.checks) == 0 {
		t.Skip("no check")
	}
	m.server.Clock.Advance(max(0, m.checks[len(m.checks)-1].ExpiresAt.Sub(m.server.Now())))
	if rapid.Bool().Draw(t, "runs jobs") {
		m.server.RunJobs()
	}
	for _, existing := range m.checks {
		position := m.addShare(existing.TargetID, api.LocationSourceLocationCheck, existing.GroupID)
		isLate := !m.server.Now().Before(existing.ExpiresAt.Add(model.TimeoutShareWindow))
		if existing.isClosed || isLate || m.isSwitchOff[membershipKey{existing.GroupID, existing.TargetID}] {
			clear(position.groupIDs)
		}
		existing.isClosed = true
		request := api.TimeoutShareRequest{Lat: &position.lat, Lng: &position.lng}
		m.send(t, existing.target, http.MethodPost, test.GetCheckPath(existing.ID)+"/timeout-share", request)
	}
}
