package outbox

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"porchlight/server/internal/event"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/push"
)

const (
	pollInterval = 2 * time.Second
	// batchTimeout bounds the claim, the deliveries and the updates of one batch.
	batchTimeout = 15 * time.Second

	pushBatchSize = 50
	mailBatchSize = 5
)

// worker delivers the urgent or the other messages of one channel. A hanging SMTP server thus delays
// no push, and no other hanging delivery delays an SOS.
type worker struct {
	channel   string
	isUrgent  bool
	batchSize int
	deliver   deliverFunc
	wakeUp    chan struct{}
}

// Sender delivers due messages, and retries each until it expires. Every instance runs one. It is
// an event.Subscriber, woken by the commit that enqueued a message.
type Sender struct {
	db         *gorm.DB
	clock      clockwork.Clock
	logger     *slog.Logger
	workers    []worker
	deliveries *prometheus.CounterVec
}

// NewSender returns a Sender that delivers through gateway and mailSender.
func NewSender(db *gorm.DB, clock clockwork.Clock, logger *slog.Logger, registry prometheus.Registerer, gateway push.Gateway, mailSender mail.Sender) *Sender {
	var workers []worker
	for _, isUrgent := range []bool{true, false} {
		workers = append(workers,
			worker{channel: channelPush, isUrgent: isUrgent, batchSize: pushBatchSize, deliver: newPushDelivery(gateway), wakeUp: make(chan struct{}, 1)},
			worker{channel: channelMail, isUrgent: isUrgent, batchSize: mailBatchSize, deliver: newMailDelivery(mailSender), wakeUp: make(chan struct{}, 1)},
		)
	}
	return &Sender{
		db:      db,
		clock:   clock,
		logger:  logger,
		workers: workers,
		deliveries: promauto.With(registry).NewCounterVec(prometheus.CounterOpts{
			Name: "porchlight_outbox_deliveries_total",
			Help: "Attempts to deliver a push or an email.",
		}, []string{"channel", "result"}),
	}
}

// HandleNotification wakes the workers when a write has enqueued messages.
func (s *Sender) HandleNotification(notification event.Notification) {
	if notification.Kind != event.KindOutboxWakeUp {
		return
	}
	for _, w := range s.workers {
		select {
		case w.wakeUp <- struct{}{}:
		default:
		}
	}
}

// SetListening does nothing: polling finds the messages whose notification was lost.
func (s *Sender) SetListening(bool) {}

// Run delivers messages until ctx is done, and then finishes the batches in progress.
func (s *Sender) Run(ctx context.Context) {
	var workers sync.WaitGroup
	for _, w := range s.workers {
		workers.Go(func() { s.runWorker(ctx, w) })
	}
	workers.Wait()
}

// DeliverDue makes one attempt at every message that is due now.
func (s *Sender) DeliverDue(ctx context.Context) error {
	var errs []error
	for _, w := range s.workers {
		errs = append(errs, s.drainChannel(ctx, w))
	}
	return errors.Join(errs...)
}

func (s *Sender) runWorker(ctx context.Context, w worker) {
	ticker := s.clock.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		if err := s.drainChannel(ctx, w); err != nil {
			s.logger.Error("process outbox", "channel", w.channel, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-w.wakeUp:
		case <-ticker.Chan():
		}
	}
}

func (s *Sender) drainChannel(ctx context.Context, w worker) error {
	for ctx.Err() == nil {
		messageCount, err := s.deliverBatch(context.WithoutCancel(ctx), w)
		if err != nil || messageCount < w.batchSize {
			return err
		}
	}
	return nil
}

func (s *Sender) deliverBatch(ctx context.Context, w worker) (messageCount int, err error) {
	ctx, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()

	messages, err := claimMessages(s.db.WithContext(ctx), w)
	if err != nil {
		return 0, err
	}
	errs := make([]error, len(messages))
	var deliveries sync.WaitGroup
	for index, message := range messages {
		deliveries.Go(func() { errs[index] = s.deliverMessage(ctx, w, message) })
	}
	deliveries.Wait()
	return len(messages), errors.Join(errs...)
}

// deliverMessage returns an error only if it could not store the outcome.
func (s *Sender) deliverMessage(ctx context.Context, w worker, message outboxMessage) error {
	db := s.db.WithContext(ctx)
	err := s.deliverWhileClaimed(ctx, w, &message)
	if err == nil {
		s.deliveries.WithLabelValues(w.channel, "success").Inc()
		return deleteMessage(db, message)
	}

	s.deliveries.WithLabelValues(w.channel, "failure").Inc()
	s.logger.Warn("deliver outbox message", "channel", w.channel, "attemptCount", message.AttemptCount, "error", err)
	if errors.Is(err, mail.ErrUnknownRecipient) {
		return deleteMessage(db, message)
	}
	return scheduleRetry(db, message)
}

// deliverWhileClaimed makes one attempt, and renews the claim until it returns. A claim can thus be
// short without a slow delivery being repeated by another instance.
func (s *Sender) deliverWhileClaimed(ctx context.Context, w worker, message *outboxMessage) error {
	ticker := s.clock.NewTicker(claimRenewalInterval)
	defer ticker.Stop()
	result := make(chan error, 1)
	go func() { result <- w.deliver(ctx, message) }()
	for {
		select {
		case err := <-result:
			return err
		case <-ticker.Chan():
			if err := renewClaim(s.db.WithContext(ctx), message.ID); err != nil {
				s.logger.Warn("renew outbox claim", "channel", w.channel, "error", err)
			}
		}
	}
}
