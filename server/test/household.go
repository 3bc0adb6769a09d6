package test

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// Each member of a Household shares coordinates of their own, which a test can search for as text.
const (
	AnaLat = -34.901127
	AnaLng = -56.164531
	BenLat = 51.477928
	BenLng = -2.587913
)

// HouseholdPIN is the PIN of both members.
const HouseholdPIN = "4711"

// Household is two members of one group who have each used every feature.
type Household struct {
	Ana, Ben *User
	Group    api.Group
}

// CreateHousehold leaves rows of both members in every table that names a user, and no active SOS.
func (s *Server) CreateHousehold() Household {
	s.T.Helper()
	ana, ben := s.SignIn("Ana"), s.SignIn("Ben")
	group := ana.CreateGroup("Flat 4", ben)
	ana.useEveryFeature(group.ID, ben, AnaLat, AnaLng)
	ben.useEveryFeature(group.ID, ana, BenLat, BenLng)
	return Household{Ana: ana, Ben: ben, Group: group}
}

// GetPushToken returns the token that CreateHousehold registers for the phone.
func (u *User) GetPushToken() string {
	return "push-token-" + u.Name
}

func (u *User) useEveryFeature(groupID uuid.UUID, other *User, lat, lng float64) {
	server := u.Server
	u.SignInAgain().Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	u.SetPhoto()
	u.RegisterPush(api.PushPlatformIos, u.GetPushToken())
	u.CheckInAt(lat, lng, groupID)
	u.Nudge(groupID, other)

	check := other.RequestCheck(groupID, u)
	server.Clock.Advance(server.Config.LocationCheckTimeout)
	server.RunJobs()
	u.PostTimeoutShare(check.ID, lat, lng).RequireStatus(http.StatusOK)

	u.SetPIN(HouseholdPIN)
	u.Post("/me/pin/request-reset-code", nil).RequireStatus(http.StatusNoContent)
	sosID := u.StartSOS()
	u.AddSOSPoint(sosID, 0, lat, lng)
	u.Post(GetSOSPath(sosID)+"/resume", api.SOSResumeRequest{ID: uuid.New()}).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Minute)
	server.RunJobs()
	other.RecordSOSReceipt(sosID)
	u.PostSOSCancel(sosID, api.SOSCancelRequest{PINDigest: ComputePINDigest(HouseholdPIN)}).RequireStatus(http.StatusNoContent)
}
