package sos_test

import (
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/sos"
)

func (f fixture) runJobsAfter(delay time.Duration) {
	f.Clock.Advance(delay)
	f.RunJobs()
}

func TestNoReminderIsSentBeforeAMinute(t *testing.T) {
	f := newFixture(t)
	f.sender.StartSOS()

	f.runJobsAfter(59 * time.Second)

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 1)
	require.Empty(t, f.flatmate.ListMail())
}

func TestPushIsRepeatedEachMinuteFiveTimesAtMost(t *testing.T) {
	f := newFixture(t)
	f.sender.StartSOS()

	var pushCounts []int
	for range 7 {
		f.runJobsAfter(time.Minute)
		pushCounts = append(pushCounts, len(f.flatmate.ListPushes(api.PushTypeSOSStart)))
	}

	require.Equal(t, []int{2, 3, 4, 5, 6, 6, 6}, pushCounts)
}

func TestUnseenAlertIsEmailedOnceWithoutCoordinates(t *testing.T) {
	f := newFixture(t)
	f.sender.AddSOSPoint(f.sender.StartSOS(), 0, 51.5074, -0.1278)

	f.runJobsAfter(time.Minute)
	require.Len(t, f.flatmate.ListMail(), 1)
	f.runJobsAfter(time.Minute)

	messages := f.flatmate.ListMail()
	require.Len(t, messages, 1)
	require.Equal(t, "SOS from Ana", messages[0].Subject)
	require.NotRegexp(t, `\d`, fmt.Sprint(messages[0].Heading, messages[0].Paragraphs, messages[0].Footnote))
	require.Empty(t, f.sender.ListMail())
}

func TestReceiptStopsTheRemindersOfThatViewerOnly(t *testing.T) {
	f := newFixture(t)
	f.flatmate.RecordSOSReceipt(f.sender.StartSOS())

	f.runJobsAfter(time.Minute)

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 1)
	require.Empty(t, f.flatmate.ListMail())
	require.Len(t, f.sister.ListPushes(api.PushTypeSOSStart), 2)
}

func TestCancelStopsTheReminders(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.DeliverOutbox()
	f.sender.CancelSOS(sosID)

	f.runJobsAfter(time.Minute)

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 1)
	require.Empty(t, f.flatmate.ListMail())
}

func TestResumeRestartsTheReminders(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	for range sos.MaxReminders {
		f.runJobsAfter(time.Minute)
	}
	resumeAlert(f.sender, sosID, uuid.New())
	pushCount := len(f.flatmate.ListPushes(api.PushTypeSOSStart))

	f.runJobsAfter(time.Minute)
	f.runJobsAfter(time.Minute)

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), pushCount+2)
}

func TestLateJobSendsOneReminderInsteadOfABurst(t *testing.T) {
	f := newFixture(t)
	f.sender.StartSOS()

	f.runJobsAfter(time.Hour)
	f.RunJobs()

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 2)
}

func TestConcurrentJobsSendAReminderOnce(t *testing.T) {
	f := newFixture(t)
	f.sender.StartSOS()
	f.Clock.Advance(time.Minute)
	reminderJob := sos.NewService(f.DB, nil, f.Scheduler).ReminderJob()

	var runs sync.WaitGroup
	for range 8 {
		runs.Go(func() { assert.NoError(t, reminderJob.Run(t.Context())) })
	}
	runs.Wait()

	require.Len(t, f.flatmate.ListPushes(api.PushTypeSOSStart), 2)
}

func TestEachReminderIsScheduledForItsDeadline(t *testing.T) {
	f := newFixture(t)
	startedAt := f.Now()
	f.sender.StartSOS()

	f.runJobsAfter(time.Minute)

	require.Equal(t, []time.Time{startedAt.Add(time.Minute), startedAt.Add(2 * time.Minute)}, f.Scheduler.ListRunTimes("sos:reminders"))
}

func TestEndIsEmailedOnlyToThoseWhoWereEmailed(t *testing.T) {
	f := newFixture(t)
	sosID := f.sender.StartSOS()
	f.sister.RecordSOSReceipt(sosID)
	f.runJobsAfter(time.Minute)
	f.DeliverOutbox()

	f.sender.CancelSOS(sosID)

	messages := f.flatmate.ListMail()
	require.Len(t, messages, 2)
	require.Equal(t, "The SOS from Ana has ended", messages[1].Subject)
	require.Empty(t, f.sister.ListMail())
}
