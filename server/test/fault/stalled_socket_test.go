//go:build fault

package fault_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/internal/event"
	"porchlight/server/internal/socketclient"
)

func TestSocketThatNeverReadsIsDroppedAndOthersMissNothing(t *testing.T) {
	t.Parallel()
	// A batch fits the queue of a socket. All of them, 14 MB, exceed it and the kernel's buffers.
	const batchCount, batchSize, payloadBytes = 20, 100, 7000
	c := startCluster(t)
	stalledSocket := c.ben.ConnectSocket()
	readingSocket := c.ana.UseInstance(c.instanceB.Server).ConnectSocket()

	for range batchCount {
		require.NoError(t, c.db.Transaction(func(tx *gorm.DB) error {
			for range batchSize {
				// PostgreSQL merges the identical notifications of a transaction.
				payload := uuid.NewString() + strings.Repeat("x", payloadBytes)
				require.NoError(t, event.PublishToGroups(tx, event.NameGroup, payload, c.groupID))
			}
			return nil
		}))
		require.Len(t, readingSocket.TakeEvents(), batchSize)
	}

	bufferedEvents, cause := stalledSocket.WaitForClose()
	require.NotErrorIs(t, cause, socketclient.ErrRevoked)
	require.Less(t, len(bufferedEvents), batchCount*batchSize)
}
