//go:build fault

package fault_test

import (
	"context"
	"errors"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"strconv"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/test"
)

const (
	loopbackHost = "127.0.0.1"

	// recoveryTimeout bounds a wait that includes the server's own timeouts and retry delays.
	recoveryTimeout = 4 * test.WaitTimeout
	pollInterval    = 25 * time.Millisecond

	// Ports come from below the ephemeral range, so that no outgoing connection can take the port
	// of a service while it is stopped.
	firstPort = 20_000
	portCount = 12_000
)

var (
	portOffset         = rand.IntN(portCount)
	allocatedPortCount atomic.Int32
)

// allocatePort returns a free port that no other test of this run receives.
func allocatePort(t *testing.T) string {
	// A process forked during the probe would inherit its listener and keep the port busy.
	syscall.ForkLock.RLock()
	defer syscall.ForkLock.RUnlock()
	for {
		index := int(allocatedPortCount.Add(1))
		require.Less(t, index, portCount, "no free port from %d to %d", firstPort, firstPort+portCount)
		port := strconv.Itoa(firstPort + (portOffset+index)%portCount)
		if listener, err := listenOnPort(t, port); err == nil {
			require.NoError(t, listener.Close())
			return port
		}
	}
}

func listenOnPort(t *testing.T, port string) (net.Listener, error) {
	return new(net.ListenConfig).Listen(t.Context(), "tcp", getAddress(port))
}

func getAddress(port string) string {
	return net.JoinHostPort(loopbackHost, port)
}

// waitForRecovery is test.Server.WaitUntil with recoveryTimeout. isMet runs on another goroutine.
func waitForRecovery(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	require.Eventually(t, isMet, recoveryTimeout, pollInterval, "timed out waiting until %s", description)
}

// process is one run of a child process.
type process struct {
	t       *testing.T
	command *exec.Cmd
	output  *test.LogBuffer
	// exited is closed once the process has been reaped.
	exited chan struct{}
}

// newCommand returns a command that does not end with the test's context, which is cancelled before
// the clean-up functions run. startProcess ends it in order.
func newCommand(name string, arguments ...string) *exec.Cmd {
	return exec.CommandContext(context.Background(), name, arguments...)
}

// startProcess runs command until it exits, or until t ends and it receives cleanupSignal.
func startProcess(t *testing.T, command *exec.Cmd, cleanupSignal syscall.Signal) *process {
	t.Helper()
	child := &process{t: t, command: command, output: &test.LogBuffer{}, exited: make(chan struct{})}
	command.Stdout, command.Stderr = child.output, child.output
	require.NoError(t, command.Start())
	go func() {
		defer close(child.exited)
		// waitForExit reports the exit code.
		_ = command.Wait()
	}()
	t.Cleanup(func() {
		child.stopWithSignal(cleanupSignal)
		if t.Failed() {
			t.Logf("output of %s:\n%s", command.Path, child.output.GetProblems())
		}
	})
	return child
}

func (p *process) sendSignal(signal syscall.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

// waitForExit returns the exit code, which is -1 if a signal ended the process.
func (p *process) waitForExit() int {
	p.t.Helper()
	select {
	case <-p.exited:
	case <-time.After(recoveryTimeout):
		require.NoError(p.t, p.command.Process.Kill())
		require.FailNow(p.t, "timed out waiting until "+p.command.Path+" exits")
	}
	return p.command.ProcessState.ExitCode()
}

// stopWithSignal sends signal unless the process has already exited, and returns the exit code.
func (p *process) stopWithSignal(signal syscall.Signal) int {
	p.t.Helper()
	if err := p.command.Process.Signal(signal); !errors.Is(err, os.ErrProcessDone) {
		require.NoError(p.t, err)
	}
	return p.waitForExit()
}

func (p *process) hasLogged(text string) bool {
	return strings.Contains(p.output.String(), text)
}

// waitForLog fails at once if the process exits without having logged text.
func (p *process) waitForLog(text string) {
	p.t.Helper()
	waitForRecovery(p.t, p.command.Path+" logs "+text, func() bool {
		select {
		case <-p.exited:
			return true
		default:
			return p.hasLogged(text)
		}
	})
	require.True(p.t, p.hasLogged(text), "%s exited before it logged %q", p.command.Path, text)
}
