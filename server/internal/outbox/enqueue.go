// Package outbox stores pushes and email in the transaction of the write that causes them, and
// delivers them at least once after it commits.
package outbox

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/internal/event"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/model"
	"porchlight/server/internal/push"
)

const (
	channelPush = "push"
	channelMail = "mail"
)

// EnqueuePush queues message for each of userIDs.
func EnqueuePush(tx *gorm.DB, userIDs []uuid.UUID, message push.Message) error {
	return enqueueMessage(tx, channelPush, userIDs, message, message.IsSOS(), message.ExpiresAt)
}

// EnqueueMail queues message for the address of each of userIDs, to be attempted until expiresAt.
func EnqueueMail(tx *gorm.DB, userIDs []uuid.UUID, message mail.Message, expiresAt time.Time) error {
	return enqueueMessage(tx, channelMail, userIDs, message, message.IsUrgent, expiresAt)
}

func enqueueMessage(tx *gorm.DB, channel string, userIDs []uuid.UUID, message any, isUrgent bool, expiresAt time.Time) error {
	if len(userIDs) == 0 {
		return nil
	}
	content, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode %s message: %w", channel, err)
	}

	// Reading users with a key lock skips a recipient whose account is being deleted, who would
	// otherwise fail the foreign key, and with it someone else's SOS.
	err = tx.Exec(`
		INSERT INTO outbox_messages (channel, user_id, content, is_urgent, next_attempt_at, expires_at)
		SELECT ?, id, ?::jsonb, ?, ?, ? FROM users WHERE id = ANY (?) FOR KEY SHARE`,
		channel, string(content), isUrgent, tx.NowFunc(), expiresAt, model.UUIDArray(userIDs)).Error
	if err != nil {
		return fmt.Errorf("enqueue %s message for %d users: %w", channel, len(userIDs), err)
	}
	return event.PublishOutboxWakeUp(tx)
}
