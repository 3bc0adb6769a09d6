package test

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

// NewCheckInRequest returns a check-in without a location, captured and sent now.
func (s *Server) NewCheckInRequest(groupIDs ...uuid.UUID) api.CheckInRequest {
	return api.CheckInRequest{ID: uuid.New(), GroupIds: groupIDs, CapturedAt: s.Now(), SentAt: s.Now()}
}

// NewLocatedCheckInRequest is NewCheckInRequest with coordinates.
func (s *Server) NewLocatedCheckInRequest(lat, lng float64, groupIDs ...uuid.UUID) api.CheckInRequest {
	request := s.NewCheckInRequest(groupIDs...)
	request.Lat, request.Lng = &lat, &lng
	return request
}

// SendCheckIn stamps request with the current sentAt, as the app's queue does, and posts it.
func (u *User) SendCheckIn(request api.CheckInRequest) []api.CheckIn {
	u.Server.T.Helper()
	request.SentAt = u.Server.Now()
	return Decode[api.CheckInList](u.Post("/checkins", request), http.StatusCreated).CheckIns
}

// CheckIn checks in to groupIDs without a location.
func (u *User) CheckIn(groupIDs ...uuid.UUID) []api.CheckIn {
	u.Server.T.Helper()
	return u.SendCheckIn(u.Server.NewCheckInRequest(groupIDs...))
}

// CheckInAt checks in to groupIDs with coordinates.
func (u *User) CheckInAt(lat, lng float64, groupIDs ...uuid.UUID) []api.CheckIn {
	u.Server.T.Helper()
	return u.SendCheckIn(u.Server.NewLocatedCheckInRequest(lat, lng, groupIDs...))
}

// ListCheckIns reads the history of member in groupID.
func (u *User) ListCheckIns(groupID uuid.UUID, member *User) []api.CheckIn {
	u.Server.T.Helper()
	return Decode[api.CheckInList](u.Get(GetHistoryPath(groupID, member.ID)), http.StatusOK).CheckIns
}

// PostCheck asks target for a location check with a new id.
func (u *User) PostCheck(groupID uuid.UUID, target *User) *Response {
	return u.Post("/location-checks", api.LocationCheckRequest{ID: uuid.New(), GroupID: groupID, TargetID: target.ID})
}

// RequestCheck is PostCheck for a request that must succeed.
func (u *User) RequestCheck(groupID uuid.UUID, target *User) api.LocationCheck {
	u.Server.T.Helper()
	return Decode[api.LocationCheck](u.PostCheck(groupID, target), http.StatusCreated)
}

// GetCheck reads checkID.
func (u *User) GetCheck(checkID uuid.UUID) api.LocationCheck {
	u.Server.T.Helper()
	return Decode[api.LocationCheck](u.Get(GetCheckPath(checkID)), http.StatusOK)
}

// PostTimeoutShare sends a timeout share with coordinates for checkID.
func (u *User) PostTimeoutShare(checkID uuid.UUID, lat, lng float64) *Response {
	return u.Post(GetCheckPath(checkID)+"/timeout-share", api.TimeoutShareRequest{Lat: &lat, Lng: &lng})
}

// PostNudge nudges recipient with a new id.
func (u *User) PostNudge(groupID uuid.UUID, recipient *User) *Response {
	return u.Post("/nudges", api.NudgeRequest{ID: uuid.New(), GroupID: groupID, ToID: recipient.ID})
}

// Nudge is PostNudge for a request that must succeed.
func (u *User) Nudge(groupID uuid.UUID, recipient *User) api.Nudge {
	u.Server.T.Helper()
	return Decode[api.Nudge](u.PostNudge(groupID, recipient), http.StatusCreated)
}

// GetHistoryPath returns the route of memberID's check-ins in groupID.
func GetHistoryPath(groupID, memberID uuid.UUID) string {
	return GetGroupPath(groupID) + "/members/" + memberID.String() + "/checkins"
}

// GetCheckPath returns the route of checkID.
func GetCheckPath(checkID uuid.UUID) string {
	return "/location-checks/" + checkID.String()
}

// SeedPendingChecks inserts checkCount pending checks by Ben that expire at expiresAt. Each has a
// group of its own, and a new target who is signed in.
func (f GroupFixture) SeedPendingChecks(checkCount int, expiresAt time.Time) {
	f.T.Helper()
	err := f.DB.Exec(`
		WITH targets AS (
			INSERT INTO users (id, email, display_name, created_at)
			SELECT gen_random_uuid(), gen_random_uuid() || '@example.com', 'Target', @now FROM generate_series(1, @checkCount)
			RETURNING id
		), new_sessions AS (
			INSERT INTO sessions (id, user_id, device_name, is_main_phone, created_at, last_used_at, expires_at)
			SELECT id, id, 'Phone', true, @now, @now, @sessionExpiresAt FROM targets
		), new_groups AS (
			INSERT INTO groups (id, name, invite_code, invite_code_expires_at, created_at)
			SELECT id, 'Pair', id, @now, @now FROM targets
		), new_memberships AS (
			INSERT INTO memberships (group_id, user_id, status, joined_at, is_timeout_share_enabled)
			SELECT id, unnest(ARRAY[id, CAST(@requesterID AS uuid)]), 'active', @now, true FROM targets
		)
		INSERT INTO location_checks (id, group_id, requester_id, target_id, state, outcome, created_at, expires_at)
		SELECT id, id, @requesterID, id, 'pending', 'none', @now, @expiresAt FROM targets`,
		map[string]any{
			"checkCount": checkCount, "requesterID": f.Ben.ID,
			"now": f.Now(), "expiresAt": expiresAt, "sessionExpiresAt": f.Now().AddDate(1, 0, 0),
		}).Error
	require.NoError(f.T, err)
}
