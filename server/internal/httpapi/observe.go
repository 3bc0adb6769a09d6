package httpapi

import (
	"fmt"
	"log/slog"
	"math/rand/v2"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const (
	// ServerTimeHeader holds Unix milliseconds. It also tells the app that a response is the server's own.
	ServerTimeHeader = "Porchlight-Server-Time"
	// RequestIDHeader holds the id under which the request is logged.
	RequestIDHeader = "X-Request-Id"
)

// observeRequests sets the headers common to all responses, and logs and measures each request.
// It records the route pattern and never the path, which can hold an invite code or a map tile.
func observeRequests(options RouterOptions) gin.HandlerFunc {
	durations := promauto.With(options.Metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "porchlight_http_request_duration_seconds",
		Help:    "Time to answer an HTTP request.",
		Buckets: []float64{0.001, 0.005, 0.025, 0.1, 0.25, 1, 2.5, 10},
	}, []string{"method", "route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := strconv.FormatUint(rand.Uint64(), 36) //nolint:gosec // A request id is not a secret.
		c.Header(RequestIDHeader, requestID)
		c.Header(ServerTimeHeader, strconv.FormatInt(options.Clock.Now().UnixMilli(), 10))
		c.Header("Cache-Control", "no-store")
		c.Header("X-Content-Type-Options", "nosniff")

		c.Next()

		duration := time.Since(startedAt)
		method, route, status := c.Request.Method, c.FullPath(), c.Writer.Status()
		if route == "" {
			// A client chooses the method, which would make the number of metric series unbounded.
			method, route = "other", "unmatched"
		}
		durations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", method),
			slog.String("route", route),
			slog.Int("status", status),
			slog.Int64("durationUs", duration.Microseconds()),
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", failure.Err))
		}
		options.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics replaces Gin's recovery, which logs the request's path and headers.
func recoverPanics(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			respondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
