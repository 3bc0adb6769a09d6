package httpapi

import (
	"context"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
	"porchlight/server/internal/user"
)

const (
	// MaxBodyBytes is the size limit of every request body but a photo's.
	MaxBodyBytes = 256 << 10
	// maxUploadBytes leaves room for the multipart headers around a photo.
	maxUploadBytes = user.MaxPhotoBytes + 16<<10
	// maxDiscardedBytes bounds how much of a refused upload is read.
	maxDiscardedBytes = 100 << 20

	// UploadTimeout is the time in which a slow connection must deliver a photo.
	UploadTimeout = 60 * time.Second
	// RequestTimeout bounds the arrival and the processing of any other request.
	RequestTimeout = 15 * time.Second
)

// admitRequests lets a request reach its handler only if it is authenticated, within its size
// limit and valid by the OpenAPI document.
func (s *Server) admitRequests(operations map[operationKey]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[operationKey{method: c.Request.Method, ginPath: c.FullPath()}]
		timeout, maxBytes := RequestTimeout, int64(MaxBodyBytes)
		if operation.isUpload {
			timeout, maxBytes = UploadTimeout, maxUploadBytes
		}
		// A write that has arrived completes even if the phone's connection drops meanwhile.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), timeout)
		defer cancel()
		if c.Request.ContentLength != 0 {
			// This fails only on a closed connection, which the read of the body then reports.
			_ = http.NewResponseController(c.Writer).SetReadDeadline(time.Now().Add(timeout))
		}
		if operation.isUpload && http.NewResponseController(c.Writer).EnableFullDuplex() == nil {
			defer discardUnreadUpload(c, c.Request.Body)
		}

		caller, err := s.authorizeRequest(ctx, c.Request, operation)
		if err == nil {
			err = limitBody(c, maxBytes)
		}
		if err == nil {
			err = validateRequest(ctx, c, operation)
		}
		if err != nil {
			respondWithError(c, err)
			return
		}
		c.Set(requestScopeKey, requestScope{ctx: ctx, caller: caller})
		c.Next()
	}
}

func (s *Server) authorizeRequest(ctx context.Context, request *http.Request, operation operation) (model.Caller, error) {
	if operation.isPublic {
		return model.Caller{}, nil
	}
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return model.Caller{}, apierror.NewUnauthorized()
	}
	identity, err := s.Auth.Authenticate(ctx, token)
	if err != nil {
		return model.Caller{}, err
	}
	if operation.requiresProfile && !identity.HasProfile {
		return model.Caller{}, apierror.New(api.ErrorCodeProfileRequired, "displayName must be set first, with PATCH /me")
	}
	return identity.Caller, nil
}

func limitBody(c *gin.Context, maxBytes int64) error {
	if c.Request.ContentLength > maxBytes {
		return newTooLargeError("body", maxBytes)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	return nil
}

// discardUnreadUpload sends a refusal at once, and then reads the rest of body. A phone reads the
// response only after writing its whole request, so closing early would show it a network error.
func discardUnreadUpload(c *gin.Context, body io.Reader) {
	if c.IsAborted() {
		c.Writer.Flush()
	}
	// The response is already decided, so a failed read has no consequence.
	_, _ = io.CopyN(io.Discard, body, maxDiscardedBytes)
}
