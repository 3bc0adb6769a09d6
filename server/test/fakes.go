package test

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"porchlight/server/internal/mail"
	"porchlight/server/internal/push"
)

// recorder keeps the messages delivered to each recipient.
type recorder[Recipient comparable, Message any] struct {
	mutex               sync.Mutex
	messagesByRecipient map[Recipient][]Message
	interceptor         func(ctx context.Context) error
}

// Intercept runs interceptor before each delivery, which fails if it returns an error. Nil removes it.
func (r *recorder[Recipient, Message]) Intercept(interceptor func(ctx context.Context) error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.interceptor = interceptor
}

// Send records message.
func (r *recorder[Recipient, Message]) Send(ctx context.Context, recipient Recipient, message Message) error {
	r.mutex.Lock()
	interceptor := r.interceptor
	r.mutex.Unlock()
	if interceptor != nil {
		if err := interceptor(ctx); err != nil {
			return err
		}
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.messagesByRecipient == nil {
		r.messagesByRecipient = map[Recipient][]Message{}
	}
	r.messagesByRecipient[recipient] = append(r.messagesByRecipient[recipient], message)
	return nil
}

// ListSent returns what recipient has been sent so far. Messages of one batch have no fixed order.
func (r *recorder[Recipient, Message]) ListSent(recipient Recipient) []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.messagesByRecipient[recipient])
}

// FakeMail is a mail.Sender that records messages by address.
type FakeMail struct {
	recorder[string, mail.Message]
}

// GetLastCode returns the newest verification code sent to address, or "".
func (f *FakeMail) GetLastCode(address string) string {
	for _, message := range slices.Backward(f.ListSent(address)) {
		if message.Code != "" {
			return message.Code
		}
	}
	return ""
}

// FakePush is a push.Gateway that records messages by user, whether or not they have a token.
type FakePush struct {
	*push.TokenStore
	recorder[uuid.UUID, push.Message]
}

// FakeScheduler is a job.Scheduler that records the requested times.
type FakeScheduler struct {
	mutex          sync.Mutex
	runTimesByName map[string][]time.Time
}

// Schedule implements job.Scheduler.
func (f *FakeScheduler) Schedule(name string, runAt time.Time) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.runTimesByName == nil {
		f.runTimesByName = map[string][]time.Time{}
	}
	f.runTimesByName[name] = append(f.runTimesByName[name], runAt)
}

// ListRunTimes returns the times for which the named job was scheduled.
func (f *FakeScheduler) ListRunTimes(name string) []time.Time {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.runTimesByName[name])
}
