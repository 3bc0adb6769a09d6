package test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gofrs/flock"
	"github.com/stretchr/testify/require"
)

const (
	// databaseSlotCount keeps the tests within PostgreSQL's default of 100 connections on any number
	// of cores: a test with two instances opens up to 10.
	databaseSlotCount = 8

	slotPollInterval = 20 * time.Millisecond
)

var (
	// slotQueue lets one test of this process poll at a time.
	slotQueue sync.Mutex
	// slotHolders has a key for the name of each test that holds a slot.
	slotHolders sync.Map
)

// reserveDatabaseSlot holds a slot until t ends. The slots are file locks, because go test runs
// each package in a process of its own. A test never waits for a second slot, which could deadlock.
func reserveDatabaseSlot(t testing.TB) {
	t.Helper()
	topLevelName, _, _ := strings.Cut(t.Name(), "/")
	for _, name := range []string{t.Name(), topLevelName} {
		if _, holdsSlot := slotHolders.Load(name); holdsSlot {
			return
		}
	}

	slot := waitForFreeSlot(t)
	slotHolders.Store(t.Name(), nil)
	t.Cleanup(func() {
		slotHolders.Delete(t.Name())
		require.NoError(t, slot.Unlock())
	})
}

func waitForFreeSlot(t testing.TB) *flock.Flock {
	slotQueue.Lock()
	defer slotQueue.Unlock()
	ticker := time.NewTicker(slotPollInterval)
	defer ticker.Stop()
	for ; ; <-ticker.C {
		for index := range databaseSlotCount {
			slot := flock.New(filepath.Join(os.TempDir(), fmt.Sprintf("porchlight-test-%d-%d.lock", os.Getuid(), index)))
			isLocked, err := slot.TryLock()
			require.NoError(t, err)
			if isLocked {
				return slot
			}
		}
	}
}
