// Package apierror defines the refusals that the API documents. Services return them, and
// httpapi maps each code to an HTTP status.
package apierror

import (
	"errors"
	"fmt"
	"math"
	"time"

	"porchlight/server/api"
)

// Error is a refusal. Body is sent to the client, so it must not repeat the request's values.
type Error struct {
	Body api.Error
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Body.Code, e.Body.Message)
}

// New returns a refusal with code and a message in technical English.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Body: api.Error{Code: code, Message: message}}
}

// NewInvalid returns invalid_request for field; reason completes the sentence ("must be a UUID").
func NewInvalid(field, reason string) *Error {
	return New(api.ErrorCodeInvalidRequest, field+" "+reason)
}

// NewNotFound returns not_found for a resource that is missing or outside the caller's groups.
func NewNotFound(resource string) *Error {
	return New(api.ErrorCodeNotFound, resource+" not found")
}

// NewUnauthorized returns the refusal for an invalid session, on which the app signs out.
func NewUnauthorized() *Error {
	return New(api.ErrorCodeUnauthorized, "session token is missing, invalid or revoked")
}

// NewAccountDeleted returns the unauthorized refusal for a valid token whose user no longer exists.
func NewAccountDeleted() *Error {
	refusal := New(api.ErrorCodeUnauthorized, "the session token's account is deleted")
	refusal.Body.IsAccountDeleted = new(true)
	return refusal
}

// WithRetryAfter returns a copy with retryAfterSeconds set to delay, rounded up to at least 1.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	body := e.Body
	body.RetryAfterSeconds = new(max(1, int(math.Ceil(delay.Seconds()))))
	return &Error{Body: body}
}

// WithAttemptsRemaining returns a copy with attemptsRemaining set to attemptCount.
func (e *Error) WithAttemptsRemaining(attemptCount int) *Error {
	body := e.Body
	body.AttemptsRemaining = &attemptCount
	return &Error{Body: body}
}

// HasCode reports whether err is or wraps a refusal with code.
func HasCode(err error, code api.ErrorCode) bool {
	refusal, isRefusal := errors.AsType[*Error](err)
	return isRefusal && refusal.Body.Code == code
}
