package job

import (
	"fmt"
	"log/slog"
	"time"

	redislogging "github.com/redis/go-redis/v9/logging"
	"golang.org/x/time/rate"
)

// logInterval limits asynq's output, which is several lines a second while Redis is unreachable.
const logInterval = 10 * time.Second

// go-redis prints every failed dial to stderr. It also returns the failure, which is then logged here.
func init() {
	redislogging.Disable()
}

// asynqLogger adapts slog to asynq.Logger.
type asynqLogger struct {
	logger   *slog.Logger
	throttle rate.Sometimes
}

func newAsynqLogger(logger *slog.Logger) *asynqLogger {
	return &asynqLogger{logger: logger.With("component", "asynq"), throttle: rate.Sometimes{Interval: logInterval}}
}

func (l *asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l *asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l *asynqLogger) Warn(args ...any)  { l.throttle.Do(func() { l.logger.Warn(fmt.Sprint(args...)) }) }
func (l *asynqLogger) Error(args ...any) {
	l.throttle.Do(func() { l.logger.Error(fmt.Sprint(args...)) })
}
func (l *asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
