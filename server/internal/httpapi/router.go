package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"porchlight/server/internal/apierror"
)

const preflightMaxAge = 2 * time.Hour

// RouterOptions are what the router needs besides the handlers.
type RouterOptions struct {
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// Sockets serves /socket.io/, and does its own authentication and origin check.
	Sockets http.Handler
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler for every route of the OpenAPI document, and for the sockets.
func NewRouter(server *Server, options RouterOptions) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	// A redirect would skip the middleware, and so lack the server-time header.
	engine.RedirectTrailingSlash = false
	if err := engine.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}

	engine.Use(observeRequests(options), recoverPanics)
	engine.GET("/socket.io/", gin.WrapH(options.Sockets))
	engine.Use(allowOrigins(server.Config.AllowedOrigins))
	engine.NoRoute(func(c *gin.Context) { respondWithError(c, apierror.NewNotFound("route")) })

	handlers := NewStrictHandlerWithOptions(server, nil, StrictGinServerOptions{
		RequestErrorHandlerFunc:  respondWithBindingError,
		HandlerErrorFunc:         respondWithError,
		ResponseErrorHandlerFunc: respondWithError,
	})
	RegisterHandlersWithOptions(engine.Group("", server.admitRequests(operations)), handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondWithBindingError(c, err) },
	})
	return engine, nil
}

// allowOrigins lets pages from origins read responses. A request from any other origin is served
// without CORS headers, which grants it nothing, since no credential is sent automatically.
func allowOrigins(origins []string) gin.HandlerFunc {
	isAllowed := func(origin string) bool { return slices.Contains(origins, origin) }
	applyCORS := cors.New(cors.Config{
		AllowOriginFunc: isAllowed,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type"},
		ExposeHeaders:   []string{ServerTimeHeader, RequestIDHeader, "Retry-After"},
		MaxAge:          preflightMaxAge,
	})
	return func(c *gin.Context) {
		switch {
		case isAllowed(c.GetHeader("Origin")):
			applyCORS(c)
		case c.Request.Method == http.MethodOptions:
			respondWithError(c, apierror.NewInvalid("Origin", "is not in the server's ALLOWED_ORIGINS"))
		}
	}
}
