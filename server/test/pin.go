package test

import (
	"crypto/sha256"
	"fmt"
	"net/http"

	"porchlight/server/api"
)

const pinSalt = "test-salt"

// NewPINRequest returns the request that sets pin, for a user who has none.
func NewPINRequest(pin string) api.PINRequest {
	return api.PINRequest{PINSalt: pinSalt, PINDigest: *ComputePINDigest(pin)}
}

// ComputePINDigest returns the digest that a phone sends for pin, with NewPINRequest's salt.
func ComputePINDigest(pin string) *string {
	return new(fmt.Sprintf("%x", sha256.Sum256([]byte(pinSalt+pin))))
}

// SetPIN sets the user's first PIN.
func (u *User) SetPIN(pin string) {
	u.Server.T.Helper()
	u.Put("/me/pin", NewPINRequest(pin)).RequireStatus(http.StatusNoContent)
}
