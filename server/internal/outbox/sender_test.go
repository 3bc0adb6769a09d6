package outbox_test

import (
	"context"
	"errors"
	"math"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/push"
	"porchlight/server/test"
)

var errDeliveryFailed = errors.New("delivery failed")

func failDelivery(context.Context) error { return errDeliveryFailed }

func newPush(server *test.Server, pushType api.PushType) push.Message {
	return push.Message{Type: pushType, ID: uuid.New(), Title: "Title", ExpiresAt: server.Now().Add(time.Hour)}
}

func enqueuePushes(recipient *test.User, pushType api.PushType, pushCount int) {
	server := recipient.Server
	for range pushCount {
		require.NoError(server.T, outbox.EnqueuePush(server.DB, []uuid.UUID{recipient.ID}, newPush(server, pushType)))
	}
}

func enqueueMail(recipient *test.User) {
	server := recipient.Server
	require.NoError(server.T, outbox.EnqueueMail(server.DB, []uuid.UUID{recipient.ID}, mail.Message{Subject: "SOS"}, server.Now().Add(time.Hour)))
}

func waitForPushes(recipient *test.User, expectedCount int) {
	recipient.Server.WaitUntil("the pushes are sent", func() bool { return len(recipient.Server.Push.ListSent(recipient.ID)) == expectedCount })
}

type interceptable interface {
	Intercept(interceptor func(ctx context.Context) error)
}

// startHangingDelivery runs the sender of instance, and returns once the one queued message hangs
// in fake. Later deliveries succeed.
func startHangingDelivery(instance *test.Server, fake interceptable) {
	isHanging := make(chan struct{})
	fake.Intercept(func(context.Context) error {
		close(isHanging)
		<-instance.T.Context().Done()
		return errDeliveryFailed
	})
	instance.RunInBackground(instance.App.Outbox.Run)
	<-isHanging
	fake.Intercept(nil)
}

func TestDeliveredPushIsSentOnceAndDeleted(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	expected := newPush(server, api.PushTypeNudge)
	require.NoError(t, outbox.EnqueuePush(server.DB, []uuid.UUID{ana.ID}, expected))

	require.Equal(t, []push.Message{expected}, ana.ListPushes(api.PushTypeNudge))
	require.Empty(t, server.DumpTables()["outbox_messages"])
}

func TestRolledBackWriteSendsNothing(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, outbox.EnqueuePush(tx, []uuid.UUID{ana.ID}, newPush(server, api.PushTypeNudge)))
		return errors.New("write failed")
	}))

	require.Empty(t, ana.ListPushes(api.PushTypeNudge))
}

func TestDeletedRecipientDoesNotFailTheOthers(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	require.NoError(t, outbox.EnqueuePush(server.DB, []uuid.UUID{uuid.New(), ana.ID}, newPush(server, api.PushTypeSOSStart)))

	require.Len(t, ana.ListPushes(api.PushTypeSOSStart), 1)
}

func TestFailedMessagesAreRetried(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeNudge, 1)
	enqueueMail(ana)
	server.Push.Intercept(failDelivery)
	server.Mail.Intercept(failDelivery)
	server.DeliverOutbox()
	server.Push.Intercept(nil)
	server.Mail.Intercept(nil)
	require.Empty(t, ana.ListPushes(api.PushTypeNudge), "a retry waits for its delay")

	server.Clock.Advance(2 * time.Second)

	require.Len(t, ana.ListPushes(api.PushTypeNudge), 1)
	require.Len(t, ana.ListMail(), 1)
}

func TestSOSIsRetriedEveryTenSecondsThroughALongOutage(t *testing.T) {
	server := test.NewServer(t)
	enqueuePushes(server.SignIn("Ana"), api.PushTypeSOSStart, 1)
	var attemptCount atomic.Int32
	server.Push.Intercept(func(context.Context) error {
		attemptCount.Add(1)
		return errDeliveryFailed
	})

	for range 20 {
		server.DeliverOutbox()
		server.Clock.Advance(10 * time.Second)
	}

	require.EqualValues(t, 20, attemptCount.Load())
}

func TestExpiredPushIsNotSent(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeNudge, 1)

	server.Clock.Advance(time.Hour)

	require.Empty(t, ana.ListPushes(api.PushTypeNudge))
}

func TestSOSOvertakesABacklog(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeNudge, 100)
	enqueuePushes(ana, api.PushTypeSOSStart, 1)

	server.DeliverOutbox()

	firstBatch := server.Push.ListSent(ana.ID)[:50]
	require.True(t, slices.ContainsFunc(firstBatch, push.Message.IsSOS))
}

func TestTwoInstancesSendEachPushOnce(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeNudge, 120)

	var senders sync.WaitGroup
	for _, instance := range []*test.Server{server, server.StartInstance()} {
		senders.Go(func() { assert.NoError(t, instance.App.Outbox.DeliverDue(t.Context())) })
	}
	senders.Wait()

	require.Len(t, ana.ListPushes(api.PushTypeNudge), 120)
}

func TestMessageClaimedByACrashedInstanceIsSentByAnotherAfterFiveSeconds(t *testing.T) {
	server := test.NewServer(t)
	ana, crashed := server.SignIn("Ana"), server.StartInstance()
	enqueuePushes(ana, api.PushTypeSOSStart, 1)
	startHangingDelivery(crashed, server.Push)
	pool, err := crashed.DB.DB()
	require.NoError(t, err)
	require.NoError(t, pool.Close())

	server.Clock.Advance(5 * time.Second)

	require.Len(t, ana.ListPushes(api.PushTypeSOSStart), 1)
}

func TestSlowDeliveryKeepsItsClaim(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeSOSStart, 1)
	startHangingDelivery(server, server.Push)
	claimedRows := server.DumpTables()["outbox_messages"]

	server.Clock.Advance(4 * time.Second)
	server.WaitUntil("the claim is renewed", func() bool { return server.DumpTables()["outbox_messages"] != claimedRows })
	server.Clock.Advance(4 * time.Second)

	require.Empty(t, ana.UseInstance(server.StartInstance()).ListPushes(api.PushTypeSOSStart))
}

func TestCommitWakesTheSenderWithoutATick(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	server.RunInBackground(server.App.Outbox.Run)
	enqueuePushes(ana, api.PushTypeNudge, 1)
	waitForPushes(ana, 1)

	enqueuePushes(ana, api.PushTypeNudge, 1)

	waitForPushes(ana, 2)
}

func TestTickerRetriesWithoutANotification(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeNudge, 1)
	server.Push.Intercept(failDelivery)
	server.DeliverOutbox()
	server.Push.Intercept(nil)
	server.RunInBackground(server.App.Outbox.Run)
	const workerCount = 4
	require.NoError(t, server.Clock.BlockUntilContext(t.Context(), workerCount))

	server.Clock.Advance(2 * time.Second)

	waitForPushes(ana, 1)
}

func TestHangingMailDoesNotDelayAPush(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueueMail(ana)
	startHangingDelivery(server, server.Mail)

	enqueuePushes(ana, api.PushTypeSOSStart, 1)

	waitForPushes(ana, 1)
}

func TestRetrySkipsThePhonesThatWereReached(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeSOSStart, 1)
	reachedSessionIDs := []uuid.UUID{ana.SessionID}
	server.Push.Intercept(func(context.Context) error {
		return &push.PartialDeliveryError{DeliveredSessionIDs: reachedSessionIDs, Err: errDeliveryFailed}
	})
	server.DeliverOutbox()
	server.Push.Intercept(nil)

	server.Clock.Advance(2 * time.Second)

	require.Equal(t, reachedSessionIDs, ana.ListPushes(api.PushTypeSOSStart)[0].DeliveredSessionIDs)
}

func TestMailToAnUnknownRecipientIsNotRetried(t *testing.T) {
	server := test.NewServer(t)
	enqueueMail(server.SignIn("Ana"))
	server.Mail.Intercept(func(context.Context) error { return mail.ErrUnknownRecipient })

	server.DeliverOutbox()

	require.Empty(t, server.DumpTables()["outbox_messages"])
}

func TestHangingPushDoesNotDelayAnSOS(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	enqueuePushes(ana, api.PushTypeNudge, 1)
	startHangingDelivery(server, server.Push)

	enqueuePushes(ana, api.PushTypeSOSStart, 1)

	waitForPushes(ana, 1)
}

func TestRecipientsCanOutnumberTheParametersOfAStatement(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	recipientIDs := append(make([]uuid.UUID, math.MaxUint16), ana.ID)

	require.NoError(t, outbox.EnqueuePush(server.DB, recipientIDs, newPush(server, api.PushTypeSOSStart)))

	require.Len(t, ana.ListPushes(api.PushTypeSOSStart), 1)
}
