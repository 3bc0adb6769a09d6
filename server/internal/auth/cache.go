package auth

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"

	"porchlight/server/internal/event"
)

// maxCachedTokenCount bounds the cache to about 50 MB.
const maxCachedTokenCount = 100_000

type cacheEntry struct {
	identity   Identity
	validUntil time.Time
}

// SessionCache holds authenticated tokens, so that a request needs no session query. It is an
// event.Subscriber: revocations on any instance evict entries, and while they cannot be heard the
// cache stays empty.
type SessionCache struct {
	mutex          sync.RWMutex
	entriesByToken map[string]cacheEntry
	isListening    bool
	// generation changes with every eviction, so that a read which overlapped one is not stored.
	generation uint64
}

// NewSessionCache returns a cache that stores nothing until SetListening(true).
func NewSessionCache() *SessionCache {
	return &SessionCache{entriesByToken: map[string]cacheEntry{}}
}

// HandleNotification evicts the user of a revocation. Their other sessions are read again.
func (c *SessionCache) HandleNotification(notification event.Notification) {
	if notification.Kind == event.KindSessionRevocation || notification.Kind == event.KindUserRevocation {
		c.EvictUser(notification.UserID)
	}
}

// SetListening empties the cache, and enables it only while revocations are heard.
func (c *SessionCache) SetListening(isListening bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isListening = isListening
	c.generation++
	clear(c.entriesByToken)
}

// EvictUser removes every token of userID. The instance that commits a revocation calls it before
// responding, since its own notification arrives later.
func (c *SessionCache) EvictUser(userID uuid.UUID) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.generation++
	maps.DeleteFunc(c.entriesByToken, func(_ string, entry cacheEntry) bool {
		return entry.identity.UserID == userID
	})
}

// getOrLoad returns the identity cached for token, or else the one that load reads.
func (c *SessionCache) getOrLoad(token string, now time.Time, load func() (cacheEntry, error)) (Identity, error) {
	c.mutex.RLock()
	entry, isCached := c.entriesByToken[token]
	generationBeforeLoad := c.generation
	c.mutex.RUnlock()
	if isCached && now.Before(entry.validUntil) {
		return entry.identity, nil
	}

	entry, err := load()
	if err != nil {
		return Identity{}, err
	}

	c.mutex.Lock()
	defer c.mutex.Unlock()
	// Creating a profile evicts nothing, so an identity without one is not stored.
	if c.isListening && c.generation == generationBeforeLoad && entry.identity.HasProfile {
		if len(c.entriesByToken) >= maxCachedTokenCount {
			clear(c.entriesByToken)
		}
		c.entriesByToken[token] = entry
	}
	return entry.identity, nil
}
