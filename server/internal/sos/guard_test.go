package sos_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/query"
	"porchlight/server/test"
)

// sendGuardedRequests sends, as the sender, each request that stays refused for as long as an SOS is active.
func (f fixture) sendGuardedRequests(otherSessionID uuid.UUID) []*test.Response {
	changeRequest := test.NewPINRequest("5678")
	changeRequest.CurrentPINDigest = test.ComputePINDigest("1234")
	return []*test.Response{
		f.sender.Put("/me/pin", changeRequest),
		f.sender.Post("/me/pin/verify", api.PINVerificationRequest{PINDigest: *test.ComputePINDigest("1234")}),
		f.sender.Post("/me/pin/remove", api.PINRemovalRequest{CurrentPINDigest: *test.ComputePINDigest("1234")}),
		f.sender.Post("/me/pin/request-reset-code", nil),
		f.sender.Post("/me/pin/reset", api.PINResetRequest{VerificationCode: strings.Repeat("1", 6)}),
		f.sender.Delete("/me/locations"),
		f.sender.Delete("/me/sessions/" + otherSessionID.String()),
		f.sender.Post("/auth/sign-out", nil),
	}
}

func (f fixture) requireLeaveAndDeletionRefused() {
	f.sender.Post(test.GetGroupPath(f.flat.ID)+"/leave", nil).RequireError(http.StatusConflict, api.ErrorCodeSOSActive)
	f.sender.Delete("/me").RequireError(http.StatusConflict, api.ErrorCodeSOSActive)
}

func TestEveryOtherWayToEndAnActiveSOSIsRefused(t *testing.T) {
	f := newFixture(t)
	f.sender.SetPIN("1234")
	otherPhone, sosID := f.sender.SignInAgain(), f.sender.StartSOS()

	for _, response := range f.sendGuardedRequests(otherPhone.SessionID) {
		require.Equal(t, &sosID, response.RequireError(http.StatusConflict, api.ErrorCodeSOSActive).ActiveSOSID)
	}
	f.requireLeaveAndDeletionRefused()
}

func TestFirstPINCannotBeSetDuringAnSOS(t *testing.T) {
	f := newFixture(t)
	f.sender.StartSOS()

	f.sender.Put("/me/pin", test.NewPINRequest("1234")).RequireError(http.StatusConflict, api.ErrorCodeSOSActive)
}

func TestReceiverIsNotRestrictedByAnothersSOS(t *testing.T) {
	f := newFixture(t)
	f.flatmate.RecordSOSReceipt(f.sender.StartSOS())

	f.flatmate.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestPointOrResumePostponesLostContact(t *testing.T) {
	f := newFixture(t)
	sosID, almostTimeout := f.sender.StartSOS(), query.SOSContactLostTimeout-time.Second

	f.Clock.Advance(almostTimeout)
	f.requireLeaveAndDeletionRefused()
	f.sender.AddSOSPoint(sosID, 0, 51.5, -0.1)
	f.Clock.Advance(almostTimeout)
	f.requireLeaveAndDeletionRefused()
	resumeAlert(f.sender, sosID, uuid.New())
	f.Clock.Advance(almostTimeout)
	f.requireLeaveAndDeletionRefused()
}

func TestLostContactAllowsLeavingAndThatGroupGetsNoMorePoints(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sender.AddSOSPoint(sosID, 0, 51.5, -0.1)
	f.Clock.Advance(72 * time.Hour)

	f.sender.LeaveGroup(f.flat.ID)

	socket := f.flatmate.ConnectSocket()
	f.sender.AddSOSPoint(sosID, 1, 51.6, -0.1)
	require.Empty(t, socket.TakeEvents())
	require.Empty(t, listActiveAlerts(f.flatmate))
}

func TestLostContactAllowsDeletingTheAccount(t *testing.T) {
	f := newFixture(t)
	f.sender.StartSOS()
	f.Clock.Advance(72 * time.Hour)

	f.sender.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Empty(t, listActiveAlerts(f.flatmate))
}

func TestLostContactLiftsNoOtherGuard(t *testing.T) {
	f := newFixture(t)
	f.sender.SetPIN("1234")
	otherPhone, sosID := f.sender.SignInAgain(), f.sender.StartSOS()
	f.Clock.Advance(72 * time.Hour)

	for _, response := range f.sendGuardedRequests(otherPhone.SessionID) {
		response.RequireError(http.StatusConflict, api.ErrorCodeSOSActive)
	}
	f.sender.PostSOSCancel(sosID, api.SOSCancelRequest{}).RequireError(http.StatusForbidden, api.ErrorCodePINIncorrect)
}
