package checkin_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/checkin"
	"porchlight/server/internal/model"
	"porchlight/server/internal/push"
	"porchlight/server/test"
)

func TestReadsApplyBothDeadlinesWithoutAJob(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)

	waiting := f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeWaiting)
	require.Equal(t, []api.LocationCheck{waiting}, f.Ben.GetGroup(f.Group.ID).LocationChecks)

	f.Clock.Advance(timeoutShareWindow)
	f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeNoLocation)
}

func TestLateJobStoresWhatReadsAlreadyShowed(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	f.Clock.Advance(time.Hour)
	expected := f.Ben.GetGroup(f.Group.ID)

	f.RunJobs()

	require.Equal(t, expected, f.Ben.GetGroup(f.Group.ID))
}

func TestOverdueCheckDoesNotBlockANewOne(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)

	f.Ben.RequestCheck(f.Group.ID, f.Ana)

	require.Len(t, f.Ana.ListPushes(api.PushTypeLocationCheckExpired), 1)
}

func TestRequestSchedulesTheJobAtBothDeadlines(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)

	expected := []time.Time{f.check.ExpiresAt, f.check.ExpiresAt.Add(timeoutShareWindow)}
	require.Equal(t, expected, f.Scheduler.ListRunTimes(checkin.ExpiryJobName))
}

func TestJobDoesNothingBeforeTheDeadline(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	socket := f.Ben.ConnectSocket()
	f.Clock.Advance(checkTimeout - time.Millisecond)

	f.RunJobs()

	require.Empty(t, socket.TakeEvents())
}

func TestJobPublishesEachDeadlineOnce(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	socket := f.Ben.ConnectSocket()

	f.RunJobs()
	f.RunJobs()
	require.Equal(t, []api.LocationCheck{f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeWaiting)}, takeChecks(socket))

	f.Clock.Advance(timeoutShareWindow)
	f.RunJobs()
	f.RunJobs()
	require.Equal(t, []api.LocationCheck{f.requireCheck(api.LocationCheckStateTimedOut, api.LocationCheckOutcomeNoLocation)}, takeChecks(socket))
	require.Equal(t, []string{"Ana didn't answer: No location available."}, f.listOutcomeTexts())
}

func TestTimeoutWakesOnlyTheMainPhone(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	mainPhone := f.Ana.SignInAgain()

	f.RunJobs()

	expected := push.Message{
		Type: api.PushTypeLocationCheckExpired, ID: f.check.ID,
		ExpiresAt: f.check.ExpiresAt.Add(timeoutShareWindow), SessionID: &mainPhone.SessionID,
	}
	require.Equal(t, []push.Message{expected}, f.Ana.ListPushes(api.PushTypeLocationCheckExpired))
}

func TestJobAfterTheShareWindowWakesNoPhone(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	f.Clock.Advance(timeoutShareWindow)

	f.RunJobs()

	require.Empty(t, f.Ana.ListPushes(api.PushTypeLocationCheckExpired))
}

func TestCheckOnASignedOutMemberStillGetsItsOutcome(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.Ana.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	f.Ben.RequestCheck(f.Group.ID, f.Ana)

	for _, delay := range []time.Duration{checkTimeout, timeoutShareWindow} {
		f.Clock.Advance(delay)
		f.RunJobs()
	}

	require.Len(t, f.Ben.ListPushes(api.PushTypeLocationCheckOutcome), 1)
}

func TestNoAnswerLastsUntilTheMemberChecksIn(t *testing.T) {
	t.Parallel()
	f := newTimedOutCheckFixture(t)
	f.RunJobs()
	f.Clock.Advance(48 * time.Hour)
	f.RunJobs()
	require.Equal(t, api.SafetyStatusNoAnswer, f.Ben.GetMember(f.Group.ID, f.Ana).SafetyStatus)

	f.Ana.CheckIn(f.Group.ID)

	require.Equal(t, api.SafetyStatusOk, f.Ben.GetMember(f.Group.ID, f.Ana).SafetyStatus)
}

func TestOneRunExpiresMoreChecksThanABatchHolds(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	f.SeedPendingChecks(250, f.Now())

	f.RunJobs()

	require.ErrorIs(t, f.DB.Take(&model.LocationCheck{}, "state = 'pending'").Error, gorm.ErrRecordNotFound)
}

func TestAnswerRacingTheExpiryHasExactlyOneOutcome(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	socket := f.Ben.ConnectSocket()

	for round := range 30 {
		check := f.Ben.RequestCheck(f.Group.ID, f.Ana)
		socket.TakeEvents()
		f.Clock.Advance(checkTimeout - time.Millisecond)

		var answer sync.WaitGroup
		answer.Go(func() {
			assert.Equal(t, http.StatusCreated, f.Ana.Post("/checkins", f.NewCheckInRequest(f.Group.ID)).Status)
		})
		// A varying number of round trips moves the deadline across the steps of the answer.
		for range round {
			require.NoError(t, f.DB.Exec("SELECT 1").Error)
		}
		f.Clock.Advance(time.Millisecond)
		f.RunJobs()
		answer.Wait()

		finalCheck, publishedChecks := f.Ben.GetCheck(check.ID), takeChecks(socket)
		require.Equal(t, finalCheck, publishedChecks[len(publishedChecks)-1])
		require.Equal(t, finalCheck.State, publishedChecks[0].State)
		require.Len(t, f.Ben.ListPushes(api.PushTypeLocationCheckOutcome), round+1)
		f.Clock.Advance(time.Hour)
	}
}

// waitForTimeoutEvent waits until socket has been told that checkID timed out.
func waitForTimeoutEvent(server *test.Server, socket *test.Socket, checkID uuid.UUID) {
	server.WaitUntil("the requester is told of the timeout", func() bool {
		return slices.ContainsFunc(takeChecks(socket), func(check api.LocationCheck) bool {
			return check.ID == checkID && check.State == api.LocationCheckStateTimedOut
		})
	})
}

func TestCheckExpiresAfterARestartThatLostItsTrigger(t *testing.T) {
	t.Parallel()
	// The first instance's scheduler is a fake, so no trigger of the check survives it.
	f := newTimedOutCheckFixture(t)
	restarted := f.StartInstance()
	socket := f.Ben.UseInstance(restarted).ConnectSocket()

	restarted.StartJobRunner(test.NewRedisQueue(t))

	waitForTimeoutEvent(restarted, socket, f.check.ID)
}

func TestCheckExpiresAfterRedisLostItsData(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	socket := f.Ben.ConnectSocket()
	queue := test.NewRedisQueue(t)
	runner := f.StartJobRunner(queue)
	runner.Schedule(checkin.ExpiryJobName, time.Now().Add(checkTimeout))
	f.WaitUntil("the trigger is in Redis", func() bool { return queue.CountScheduledTasks() == 1 })

	queue.Flush()
	f.Clock.Advance(checkTimeout)

	waitForTimeoutEvent(f.Server, socket, f.check.ID)
}
