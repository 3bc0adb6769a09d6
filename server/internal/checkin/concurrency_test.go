package checkin_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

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
