//go:build fault

package fault_test

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"porchlight/server/internal/event"
	"porchlight/server/internal/socketclient"
	"porchlight/server/test/seed"
)

const (
	phoneCount = 10_000
	// The bounds of socket.io-client's default backoff.
	minReconnectDelay = time.Second
	maxReconnectDelay = 5 * time.Second

	// massConnectTimeout bounds the time in which all phones connect, on a loaded machine.
	massConnectTimeout = 2 * recoveryTimeout
	publishInterval    = time.Second
)

// This test is not parallel, because it would starve the others of processor time.
func TestTenThousandPhonesReconnectAtOnceWhileAnSOSGetsThrough(t *testing.T) {
	c := startEmptyCluster(t)
	phones, err := seed.InsertPhones(c.db, phoneCount, jwtSecret)
	require.NoError(t, err)
	c.addMembers()
	c.ana = c.ana.UseInstance(c.instanceB.Server)
	initial := &phoneConnections{target: c.instanceA}
	reconnected := &phoneConnections{target: c.instanceB, refetchClient: newHTTPClient(t)}
	initialCtx, cancelInitial := context.WithCancel(t.Context())
	defer cancelInitial()
	var runningPhones sync.WaitGroup
	t.Cleanup(runningPhones.Wait)
	for _, phone := range phones {
		runningPhones.Go(func() {
			initial.keepConnected(initialCtx, phone)
			reconnected.keepConnected(t.Context(), phone)
		})
	}
	initial.waitForConnectedCount(phoneCount)
	socket := c.ben.ConnectSocket()

	c.instanceA.stopWithSignal(syscall.SIGKILL)
	// This skips the backoff, so that every phone dials instanceB at the same moment.
	cancelInitial()

	reconnected.waitForConnectedCount(1)
	c.requireLiveSOS(socket)
	reconnected.waitForConnectedCount(phoneCount)
	var groupIDs []uuid.UUID
	require.NoError(t, c.db.Table("groups").Pluck("id", &groupIDs).Error)
	// The event is repeated for any phone that is reconnecting after a late pong.
	require.Eventually(t, func() bool {
		assert.NoError(t, event.PublishToGroups(c.db, event.NameGroup, struct{}{}, groupIDs...))
		return reconnected.receivingCount.Load() == phoneCount
	}, recoveryTimeout, publishInterval, "timed out waiting until every phone receives events")
}

// phoneConnections is the sockets of the seeded phones on one instance.
type phoneConnections struct {
	target *instance
	// refetchClient, if set, reads the groups after each connect, as the app does.
	refetchClient *http.Client

	connectedCount atomic.Int64
	// receivingCount counts the open sockets that have received an event.
	receivingCount atomic.Int64
}

func (p *phoneConnections) waitForConnectedCount(minCount int64) {
	p.target.t.Helper()
	require.Eventually(p.target.t, func() bool { return p.connectedCount.Load() >= minCount },
		massConnectTimeout, pollInterval, "timed out waiting until %d phones are connected; each takes a file descriptor", minCount)
}

// keepConnected connects phone at once, and again after each failure, until ctx is done.
func (p *phoneConnections) keepConnected(ctx context.Context, phone seed.Phone) {
	for ctx.Err() == nil {
		err := p.runConnection(ctx, phone)
		if errors.Is(err, socketclient.ErrUnauthorized) || errors.Is(err, socketclient.ErrRevoked) {
			p.target.t.Errorf("a phone was signed out: %v", err)
			return
		}
		select {
		case <-ctx.Done():
		case <-time.After(minReconnectDelay + rand.N(maxReconnectDelay-minReconnectDelay)):
		}
	}
}

// runConnection returns the error that ended the connection.
func (p *phoneConnections) runConnection(ctx context.Context, phone seed.Phone) error {
	client, err := socketclient.Connect(ctx, p.target.URL, phone.Token)
	if err != nil {
		return err
	}
	// Reading runs beside the refetch, because it also answers the server's pings.
	tasks, ctx := errgroup.WithContext(ctx)
	context.AfterFunc(ctx, func() { _ = client.Close() })
	tasks.Go(func() error { return p.readEvents(client) })
	tasks.Go(func() error {
		if err := p.refetchGroups(phone); err != nil {
			return err
		}
		p.connectedCount.Add(1)
		defer p.connectedCount.Add(-1)
		<-ctx.Done()
		return nil
	})
	return tasks.Wait()
}

func (p *phoneConnections) refetchGroups(phone seed.Phone) error {
	if p.refetchClient == nil {
		return nil
	}
	request := p.target.NewClient(phone.Token).NewRequest(http.MethodGet, "/groups", "application/json", nil)
	switch status := fetchStatus(p.refetchClient, request); status {
	case http.StatusOK:
		return nil
	case http.StatusUnauthorized:
		return socketclient.ErrUnauthorized
	default:
		return fmt.Errorf("GET /groups returned status %d", status)
	}
}

func (p *phoneConnections) readEvents(client *socketclient.Client) error {
	_, err := client.ReadEvent()
	if err != nil {
		return err
	}
	p.receivingCount.Add(1)
	defer p.receivingCount.Add(-1)
	for err == nil {
		_, err = client.ReadEvent()
	}
	return err
}
