package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/database"
)

const unavailableRetryDelay = 2 * time.Second

var statusesByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:            http.StatusBadRequest,
	api.ErrorCodePhotoInvalid:              http.StatusBadRequest,
	api.ErrorCodeUnauthorized:              http.StatusUnauthorized,
	api.ErrorCodePINIncorrect:              http.StatusForbidden,
	api.ErrorCodeProfileRequired:           http.StatusForbidden,
	api.ErrorCodeVerificationCodeExpired:   http.StatusForbidden,
	api.ErrorCodeVerificationCodeIncorrect: http.StatusForbidden,
	api.ErrorCodeInviteCodeNotFound:        http.StatusNotFound,
	api.ErrorCodeNotFound:                  http.StatusNotFound,
	api.ErrorCodeAlreadyMember:             http.StatusConflict,
	api.ErrorCodeGroupFull:                 http.StatusConflict,
	api.ErrorCodeIDConflict:                http.StatusConflict,
	api.ErrorCodeLocationCheckPending:      http.StatusConflict,
	api.ErrorCodeNotMainPhone:              http.StatusConflict,
	api.ErrorCodePushUnavailable:           http.StatusConflict,
	api.ErrorCodeSOSActive:                 http.StatusConflict,
	api.ErrorCodeSOSCancelled:              http.StatusConflict,
	api.ErrorCodeTimeoutShareClosed:        http.StatusConflict,
	api.ErrorCodeRequestTooLarge:           http.StatusRequestEntityTooLarge,
	api.ErrorCodeNudgeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodePINLocked:                 http.StatusTooManyRequests,
	api.ErrorCodeRateLimited:               http.StatusTooManyRequests,
	api.ErrorCodeVerificationCodeRecent:    http.StatusTooManyRequests,
	api.ErrorCodeInternalError:             http.StatusInternalServerError,
	api.ErrorCodeServiceUnavailable:        http.StatusServiceUnavailable,
}

// respondWithError is the one place where an error becomes a response. The text of anything but a
// refusal goes to the access log, and not to the client.
func respondWithError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*apierror.Error](err)
	if !isRefusal {
		_ = c.Error(err)
		refusal = apierror.New(api.ErrorCodeInternalError, "the request failed; the server's log has the cause")
		if database.IsUnavailable(err) {
			refusal = apierror.New(api.ErrorCodeServiceUnavailable, "the database is unavailable")
		}
	}
	if c.Writer.Written() {
		c.Abort()
		return
	}

	if refusal.Body.Code == api.ErrorCodeServiceUnavailable {
		refusal = refusal.WithRetryAfter(unavailableRetryDelay)
	}
	if refusal.Body.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*refusal.Body.RetryAfterSeconds))
	}
	// With its length declared, the response is complete even while an upload is still being discarded.
	body, _ := json.Marshal(refusal.Body) // Every field of api.Error can be encoded.
	c.Header("Content-Length", strconv.Itoa(len(body)))
	c.Data(statusesByCode[refusal.Body.Code], "application/json; charset=utf-8", body)
	c.Abort()
}

// respondWithBindingError answers a request that passed validation but does not fit its Go type,
// such as an integer written as 1e3. The text of err can quote the request, so it is not used.
func respondWithBindingError(c *gin.Context, err error) {
	field := "request"
	if typeErr, isTypeErr := errors.AsType[*json.UnmarshalTypeError](err); isTypeErr {
		field = typeErr.Field
	}
	respondWithError(c, apierror.NewInvalid(field, "does not have the documented format"))
}
