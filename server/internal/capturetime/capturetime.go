// Package capturetime converts a time on a phone's clock, which may be wrong, to the server's.
package capturetime

import "time"

// Resolve returns the server time at which a queued write was captured: now - (sentAt - capturedAt).
// A negative age means that the phone's clock was set back in between, so the result is then
// lastServerTime, or now without a plausible one. The result is never after now.
func Resolve(now, capturedAt, sentAt time.Time, lastServerTime *time.Time) time.Time {
	resolved := now
	if age := sentAt.Sub(capturedAt); age >= 0 {
		resolved = now.Add(-age)
	} else if lastServerTime != nil && lastServerTime.Before(now) && lastServerTime.Unix() >= 0 {
		resolved = *lastServerTime
	}
	// PostgreSQL stores microseconds, so a response equals what a later read returns.
	return resolved.UTC().Truncate(time.Microsecond)
}
