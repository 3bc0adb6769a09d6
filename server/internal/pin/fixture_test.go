package pin_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/test"
)

const (
	rightPIN = "1234"
	wrongPIN = "0000"
	newPIN   = "567890"
)

// newUserWithPIN returns the only user of a new server, with rightPIN set.
func newUserWithPIN(t *testing.T) *test.User {
	t.Parallel()
	user := test.NewServer(t).SignIn("Ana")
	user.SetPIN(rightPIN)
	return user
}

func postCancel(user *test.User, sosID uuid.UUID, pin string) *test.Response {
	return user.PostSOSCancel(sosID, api.SOSCancelRequest{PINDigest: test.ComputePINDigest(pin)})
}

func putNewPIN(user *test.User, currentPIN string) *test.Response {
	request := test.NewPINRequest(newPIN)
	request.CurrentPINDigest = test.ComputePINDigest(currentPIN)
	return user.Put("/me/pin", request)
}

func postRemoval(user *test.User, currentPIN string) *test.Response {
	return user.Post("/me/pin/remove", api.PINRemovalRequest{CurrentPINDigest: *test.ComputePINDigest(currentPIN)})
}

func postVerification(user *test.User, pin string) *test.Response {
	return user.Post("/me/pin/verify", api.PINVerificationRequest{PINDigest: *test.ComputePINDigest(pin)})
}

func requireIncorrect(response *test.Response) api.Error {
	return response.RequireError(http.StatusForbidden, api.ErrorCodePINIncorrect)
}

func requireLocked(response *test.Response) api.Error {
	return response.RequireError(http.StatusTooManyRequests, api.ErrorCodePINLocked)
}

// enterWrongPINs fails to cancel sosID entryCount times.
func enterWrongPINs(user *test.User, sosID uuid.UUID, entryCount int) {
	for range entryCount {
		requireIncorrect(postCancel(user, sosID, wrongPIN))
	}
}
