//go:build fault

package fault_test

import (
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/database"
	"porchlight/server/test"
)

const testPoolSize = 4

var jwtSecret = strings.Repeat("test", 8)

// instance is a cmd/porchlight process. Of its test.Server, only the parts that use HTTP, DB, Mail
// and Push work: the process has no App in this address space, and follows the real time.
type instance struct {
	*test.Server
	*process
	t           *testing.T
	environment []string
}

// start runs the instance, on the same port each time, and returns once it accepts sockets.
func (i *instance) start() {
	command := newCommand(serverBinaryPath)
	command.Env = i.environment
	i.process = startProcess(i.t, command, syscall.SIGKILL)
	i.waitForLog(`"msg":"listening"`)
	i.waitForLog("LISTEN connection is up")
}

// cluster is two instances and their dependencies.
type cluster struct {
	t                    *testing.T
	postgres             *postgresServer
	redis                *redisServer
	smtp, relay          *inProcessServer
	db                   *gorm.DB
	inbox                *test.FakeMail
	pushes               *test.FakePush
	instanceA, instanceB *instance

	// Set by addMembers. Ana uses instanceA and Ben uses instanceB.
	ana, ben *test.User
	groupID  uuid.UUID
}

func startEmptyCluster(t *testing.T) *cluster {
	c := &cluster{t: t, postgres: startPostgres(t), redis: startRedis(t), inbox: &test.FakeMail{}, pushes: &test.FakePush{}}
	c.smtp, c.relay = startSMTPServer(t, c.inbox), startPushRelay(t, c.pushes)
	c.db = openDatabase(t, c.postgres.getURL())
	c.instanceA, c.instanceB = c.startInstance(), c.startInstance()
	return c
}

// startCluster returns a cluster in which Ana and Ben share a group.
func startCluster(t *testing.T) *cluster {
	c := startEmptyCluster(t)
	c.addMembers()
	return c
}

func openDatabase(t *testing.T, databaseURL string) *gorm.DB {
	db, err := database.Open(databaseURL, testPoolSize, clockwork.NewRealClock())
	require.NoError(t, err)
	pool, err := db.DB()
	require.NoError(t, err)
	// An idle connection would be broken after a restart of PostgreSQL.
	pool.SetMaxIdleConns(0)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return db
}

func (c *cluster) startInstance() *instance {
	address := getAddress(allocatePort(c.t))
	started := &instance{
		t: c.t,
		Server: &test.Server{
			T: c.t, URL: "http://" + address, DB: c.db, Mail: c.inbox, Push: c.pushes,
			HTTPClient: newHTTPClient(c.t),
		},
		environment: []string{
			"LISTEN_ADDRESS=" + address,
			"DATABASE_URL=" + c.postgres.getURL(),
			"REDIS_URL=redis://" + getAddress(c.redis.port),
			"JWT_SECRET=" + jwtSecret,
			"SMTP_HOST=" + loopbackHost,
			"SMTP_PORT=" + c.smtp.port,
			"SMTP_TLS=none",
			"MAIL_FROM=porchlight@example.com",
			"PUSH_RELAY_URL=http://" + getAddress(c.relay.port),
		},
	}
	started.start()
	return started
}

func (c *cluster) addMembers() {
	c.ana, c.ben = c.instanceA.SignIn("Ana"), c.instanceB.SignIn("Ben")
	c.groupID = c.ana.CreateGroup("Flat 4", c.ben).ID
	// A test must not mistake the push about Ben's join for one of its own.
	c.waitForRow("the outbox is empty", "SELECT WHERE NOT EXISTS (SELECT FROM outbox_messages)")
	for _, member := range []*test.User{c.ana, c.ben} {
		member.RegisterPush(api.PushPlatformAndroid, member.ID.String())
	}
}

// makeReminderDue replaces the minute that precedes the next reminder of sosID.
func (c *cluster) makeReminderDue(sosID uuid.UUID) {
	require.NoError(c.t, c.db.Exec("UPDATE sos_alerts SET next_reminder_at = now() WHERE id = ?", sosID).Error)
}

// disableReminders keeps a reminder of sosID from hiding the loss of its first push.
func (c *cluster) disableReminders(sosID uuid.UUID) {
	require.NoError(c.t, c.db.Exec("UPDATE sos_alerts SET next_reminder_at = NULL WHERE id = ?", sosID).Error)
}
