package checkin_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/test"
)

const (
	checkTimeout       = 5 * time.Minute
	timeoutShareWindow = 2 * time.Minute
)

// checkFixture holds a check that Ben has just requested on Ana.
type checkFixture struct {
	test.GroupFixture
	check api.LocationCheck
}

func newPendingCheckFixture(t *testing.T) checkFixture {
	t.Helper()
	f := test.NewGroupFixture(t)
	return checkFixture{GroupFixture: f, check: f.Ben.RequestCheck(f.Group.ID, f.Ana)}
}

// newTimedOutCheckFixture returns a fixture at the check's expiresAt, with no job run yet.
func newTimedOutCheckFixture(t *testing.T) checkFixture {
	t.Helper()
	f := newPendingCheckFixture(t)
	f.Clock.Advance(checkTimeout)
	return f
}

func (f checkFixture) requireCheck(expectedState api.LocationCheckState, expectedOutcome api.LocationCheckOutcome) api.LocationCheck {
	f.T.Helper()
	check := f.Ben.GetCheck(f.check.ID)
	require.Equal(f.T, expectedState, check.State)
	require.Equal(f.T, expectedOutcome, check.Outcome)
	return check
}

// listOutcomeTexts returns the title and body of each outcome push to the requester.
func (f checkFixture) listOutcomeTexts() []string {
	var texts []string
	for _, message := range f.Ben.ListPushes(api.PushTypeLocationCheckOutcome) {
		texts = append(texts, message.Title+": "+message.Body)
	}
	return texts
}

func (f checkFixture) postCancel(user *test.User) *test.Response {
	return user.Post(test.GetCheckPath(f.check.ID)+"/cancel", nil)
}

func (f checkFixture) postNoLocationReport(user *test.User) *test.Response {
	return user.Post(test.GetCheckPath(f.check.ID)+"/timeout-share", api.TimeoutShareRequest{})
}

func takeChecks(socket *test.Socket) []api.LocationCheck {
	return test.TakePayloads[api.LocationCheck](socket, event.NameLocationCheck)
}
