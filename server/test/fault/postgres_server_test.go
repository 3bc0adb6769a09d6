//go:build fault

package fault_test

import (
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// The signals of pg_ctl's modes. An immediate shutdown is a crash: the next start replays the WAL.
const (
	fastShutdownSignal      = syscall.SIGINT
	immediateShutdownSignal = syscall.SIGQUIT
)

// postgresServer is a temporary PostgreSQL, whose data survives a restart.
type postgresServer struct {
	*process
	t               *testing.T
	port            string
	binaryDirectory string
	dataDirectory   string
	credential      *syscall.Credential
}

func startPostgres(t *testing.T) *postgresServer {
	binaryDirectory, err := newCommand("pg_config", "--bindir").Output()
	require.NoError(t, err, "pg_config must be on PATH")
	// Another user cannot enter the parent directory of t.TempDir.
	dataDirectory, err := os.MkdirTemp("", "porchlight-fault-postgres-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(dataDirectory)) })

	server := &postgresServer{
		t:               t,
		port:            allocatePort(t),
		binaryDirectory: strings.TrimSpace(string(binaryDirectory)),
		dataDirectory:   dataDirectory,
		credential:      assignOwner(t, dataDirectory),
	}
	output, err := server.newCommand("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync").CombinedOutput()
	require.NoError(t, err, "initdb: %s", output)
	server.start()
	return server
}

// assignOwner returns the user that runs PostgreSQL, or nil for the current one. PostgreSQL refuses
// to run as root, so root runs it as "nobody".
func assignOwner(t *testing.T, dataDirectory string) *syscall.Credential {
	if os.Getuid() != 0 {
		return nil
	}
	owner, err := user.Lookup("nobody")
	require.NoError(t, err)
	uid, err := strconv.Atoi(owner.Uid)
	require.NoError(t, err)
	gid, err := strconv.Atoi(owner.Gid)
	require.NoError(t, err)
	require.NoError(t, os.Chown(dataDirectory, uid, gid))
	return &syscall.Credential{Uid: uint32(uid), Gid: uint32(gid)}
}

func (s *postgresServer) newCommand(name string, arguments ...string) *exec.Cmd {
	command := newCommand(filepath.Join(s.binaryDirectory, name), arguments...)
	command.Dir = s.dataDirectory
	command.Env = []string{"PGDATA=" + s.dataDirectory, "LC_ALL=C"}
	command.SysProcAttr = &syscall.SysProcAttr{Credential: s.credential}
	return command
}

func (s *postgresServer) start() {
	// fsync guards against a crash of the operating system only, which no test causes.
	command := s.newCommand("postgres", "--listen_addresses="+loopbackHost, "--port="+s.port, "--unix_socket_directories=", "--fsync=off")
	s.process = startProcess(s.t, command, immediateShutdownSignal)
	s.waitForLog("ready to accept connections")
}

func (s *postgresServer) getURL() string {
	return "postgres://postgres@" + getAddress(s.port) + "/postgres?sslmode=disable"
}
