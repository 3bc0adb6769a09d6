//go:build fault

package fault_test

import (
	"net"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// dependency is a service that the instances connect to.
type dependency interface {
	// stop makes the service refuse connections.
	stop()
	// hang makes the service accept connections and never respond.
	hang()
	// restart ends either outage.
	restart()
}

// runForEachOutage runs scenario in parallel subtests, once for each way in which a dependency fails.
func runForEachOutage(t *testing.T, scenario func(t *testing.T, startOutage func(dependency))) {
	t.Parallel()
	for name, startOutage := range map[string]func(dependency){"stopped": dependency.stop, "hanging": dependency.hang} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			scenario(t, startOutage)
		})
	}
}

// redisServer is a Redis without persistence, so it restarts empty.
type redisServer struct {
	*process
	t    *testing.T
	port string
}

func startRedis(t *testing.T) *redisServer {
	server := &redisServer{t: t, port: allocatePort(t)}
	server.start()
	return server
}

func (s *redisServer) start() {
	command := newCommand("redis-server", "--bind", loopbackHost, "--port", s.port, "--save", "", "--dir", s.t.TempDir())
	s.process = startProcess(s.t, command, syscall.SIGKILL)
	s.waitForLog("Ready to accept connections")
}

func (s *redisServer) stop() {
	s.stopWithSignal(syscall.SIGKILL)
}

func (s *redisServer) hang() {
	s.sendSignal(syscall.SIGSTOP)
}

func (s *redisServer) restart() {
	s.stop()
	s.start()
}

// protocolServer is an HTTP or SMTP server, which cannot serve again after Close.
type protocolServer interface {
	Serve(listener net.Listener) error
	Close() error
}

// inProcessServer is a dependency that the test process serves itself.
type inProcessServer struct {
	t         *testing.T
	port      string
	newServer func() protocolServer
	// closeServer is nil while the server is stopped.
	closeServer func()
}

func startInProcessServer(t *testing.T, newServer func() protocolServer) *inProcessServer {
	server := &inProcessServer{t: t, port: allocatePort(t), newServer: newServer}
	server.restart()
	t.Cleanup(server.stop)
	return server
}

func (s *inProcessServer) stop() {
	if s.closeServer != nil {
		s.closeServer()
		s.closeServer = nil
	}
}

// hang never calls Accept. The kernel still completes each connection, up to the listen backlog.
func (s *inProcessServer) hang() {
	listener := s.replaceListener()
	s.closeServer = func() { require.NoError(s.t, listener.Close()) }
}

func (s *inProcessServer) restart() {
	listener, server := s.replaceListener(), s.newServer()
	var serving sync.WaitGroup
	// Serve and Close report only that the listener is closed.
	serving.Go(func() { _ = server.Serve(listener) })
	s.closeServer = func() {
		_ = listener.Close()
		serving.Wait()
		_ = server.Close()
	}
}

func (s *inProcessServer) replaceListener() net.Listener {
	s.stop()
	// A process that a parallel test has just forked holds the closed listener until it calls exec.
	var listener net.Listener
	waitForRecovery(s.t, "port "+s.port+" is free", func() bool {
		var err error
		listener, err = listenOnPort(s.t, s.port)
		return err == nil
	})
	return listener
}
