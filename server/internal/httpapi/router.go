package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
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
	if len(server.Config.AllowedOrigins) > 0 {
		engine.Use(allowOrigins(server.Config.AllowedOrigins))
	}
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

func allowOrigins(origins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type"},
		ExposeHeaders: []string{ServerTimeHeader, RequestIDHeader, "Retry-After"},
		MaxAge:        preflightMaxAge,
	})
}
