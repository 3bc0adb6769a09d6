package checkin_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func TestConcurrentWritesAmongMembersNeverFail(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t, test.WithSetting("DATABASE_POOL_SIZE", "6"))
	cleo := f.SignIn("Cleo")
	cleo.JoinGroup(f.Group)
	// A member who never leaves keeps the group from being deleted.
	f.SignIn("Dev").JoinGroup(f.Group)
	club := f.Ana.CreateGroup("Club", f.Ben, cleo)
	members := []*test.User{f.Ana, f.Ben, cleo}

	for range 10 {
		var writers sync.WaitGroup
		for index, member := range members {
			peer := members[(index+1)%len(members)]
			for _, send := range []func() *test.Response{
				func() *test.Response { return member.PostCheck(f.Group.ID, peer) },
				func() *test.Response { return peer.PostCheck(club.ID, member) },
				func() *test.Response { return member.PostNudge(f.Group.ID, peer) },
				func() *test.Response {
					return member.Post("/checkins", f.NewLocatedCheckInRequest(1, 2, f.Group.ID, club.ID))
				},
				func() *test.Response {
					return member.Post("/groups/join", api.JoinRequest{InviteCode: f.Group.InviteCode})
				},
				func() *test.Response { return member.Post(test.GetGroupPath(f.Group.ID)+"/leave", nil) },
			} {
				writers.Go(func() { assert.Less(t, send().Status, http.StatusInternalServerError) })
			}
		}
		f.RunJobs()
		writers.Wait()
		f.Clock.Advance(checkTimeout)
	}
}

func TestWaitForADatabaseConnectionDoesNotMakeACheckInNewer(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	pool, err := f.DB.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)
	connection, err := pool.Conn(t.Context())
	require.NoError(t, err)
	request, waitCount := f.NewCheckInRequest(f.Group.ID), pool.Stats().WaitCount
	responses := make(chan *test.Response, 1)
	go func() { responses <- f.Ana.Post("/checkins", request) }()
	f.WaitUntil("the request waits for a connection", func() bool { return pool.Stats().WaitCount > waitCount })

	f.Clock.Advance(10 * time.Second)
	require.NoError(t, connection.Close())

	require.Equal(t, request.CapturedAt, test.Decode[api.CheckInList](<-responses, http.StatusCreated).CheckIns[0].CreatedAt)
}
