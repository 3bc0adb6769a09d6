package auth

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
)

type cacheFixture struct {
	t     *testing.T
	cache *SessionCache
	entry cacheEntry
	now   time.Time
}

func newCacheFixture(t *testing.T) *cacheFixture {
	now := time.Now()
	identity := Identity{Caller: model.Caller{UserID: uuid.New(), SessionID: uuid.New()}, HasProfile: true}
	cache := NewSessionCache()
	cache.SetListening(true)
	return &cacheFixture{t: t, cache: cache, now: now, entry: cacheEntry{identity: identity, validUntil: now.Add(time.Hour)}}
}

// authenticate reports whether the token was cached. If not, duringLoad runs within the database read.
func (f *cacheFixture) authenticate(duringLoad ...func()) (wasCached bool) {
	wasCached = true
	_, err := f.cache.getOrLoad("token", f.now, func() (cacheEntry, error) {
		wasCached = false
		for _, action := range duringLoad {
			action()
		}
		return f.entry, nil
	})
	require.NoError(f.t, err)
	return wasCached
}

func (f *cacheFixture) revokeSession() {
	identity := f.entry.identity
	f.cache.HandleNotification(event.Notification{Kind: event.KindSessionRevocation, UserID: identity.UserID, SessionID: identity.SessionID})
}

func TestCacheKeepsATokenThroughAnotherUsersRevocation(t *testing.T) {
	f := newCacheFixture(t)
	f.authenticate()

	f.cache.EvictUser(uuid.New())

	require.True(t, f.authenticate())
}

func TestCacheEvictsARevokedSession(t *testing.T) {
	f := newCacheFixture(t)
	f.authenticate()

	f.revokeSession()

	require.False(t, f.authenticate())
}

func TestCacheDoesNotStoreAReadThatRacedARevocation(t *testing.T) {
	f := newCacheFixture(t)

	f.authenticate(f.revokeSession)

	require.False(t, f.authenticate())
}

func TestCacheIsEmptiedAndBypassedWhileNotListening(t *testing.T) {
	f := newCacheFixture(t)
	f.authenticate()

	f.cache.SetListening(false)

	require.False(t, f.authenticate())
	require.False(t, f.authenticate())
}

func TestCacheDoesNotStoreAReadThatBeganWhileNotListening(t *testing.T) {
	f := newCacheFixture(t)
	f.cache.SetListening(false)

	f.authenticate(func() { f.cache.SetListening(true) })

	require.False(t, f.authenticate())
}
