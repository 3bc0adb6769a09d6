// Package httpapi serves the OpenAPI contract on Gin. A handler binds its request, calls one
// service method and responds.
package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"porchlight/server/internal/activity"
	"porchlight/server/internal/auth"
	"porchlight/server/internal/checkin"
	"porchlight/server/internal/config"
	"porchlight/server/internal/device"
	"porchlight/server/internal/group"
	"porchlight/server/internal/model"
	"porchlight/server/internal/nudge"
	"porchlight/server/internal/pin"
	"porchlight/server/internal/sos"
	"porchlight/server/internal/tile"
	"porchlight/server/internal/user"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

// Server implements the generated StrictServerInterface.
type Server struct {
	Config config.Config
	// CheckReadiness returns nil while the instance can serve requests and deliver events.
	CheckReadiness func(ctx context.Context) error
	// Tiles is nil without a map archive.
	Tiles *tile.Archive

	Auth     *auth.Service
	Devices  *device.Service
	Users    *user.Service
	Groups   *group.Service
	CheckIns *checkin.Service
	Nudges   *nudge.Service
	Activity *activity.Service
	PINs     *pin.Service
	SOS      *sos.Service
}

// requestScope is what the middleware passes to a handler.
type requestScope struct {
	ctx    context.Context
	caller model.Caller
}

const requestScopeKey = "requestScope"

// unwrapContext returns the context to give a service, and the caller, which is zero on a public
// route. The context that a handler receives is Gin's, which is reused after the request.
func unwrapContext(c context.Context) (context.Context, model.Caller) {
	scope := c.(*gin.Context).MustGet(requestScopeKey).(requestScope)
	return scope.ctx, scope.caller
}

func getClientIP(c context.Context) string {
	return c.(*gin.Context).ClientIP()
}
