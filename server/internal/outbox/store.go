package outbox

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// claimDuration is how long a message stays with an instance that may have crashed. An instance
	// renews the claim of a delivery in progress every claimRenewalInterval.
	claimDuration        = 5 * time.Second
	claimRenewalInterval = time.Second

	firstRetryDelay     = 2 * time.Second
	maxRetryDelay       = 5 * time.Minute
	maxUrgentRetryDelay = 10 * time.Second
)

type outboxMessage struct {
	ID           int64
	UserID       uuid.UUID
	Email        string
	Content      []byte
	IsUrgent     bool
	AttemptCount int
}

// claimMessages postpones and returns w's next batch, so no transaction stays open during delivery.
func claimMessages(db *gorm.DB, w worker) ([]outboxMessage, error) {
	now := db.NowFunc()
	var messages []outboxMessage
	err := db.Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM outbox_messages
			WHERE channel = ? AND is_urgent = ? AND next_attempt_at <= ? AND expires_at > ?
			ORDER BY id LIMIT ? FOR UPDATE SKIP LOCKED
		)
		UPDATE outbox_messages AS message SET next_attempt_at = ?, attempt_count = attempt_count + 1
		FROM due, users WHERE message.id = due.id AND users.id = message.user_id
		RETURNING message.id, message.user_id, users.email, message.content, message.is_urgent, message.attempt_count`,
		w.channel, w.isUrgent, now, now, w.batchSize, now.Add(claimDuration)).Scan(&messages).Error
	if err != nil {
		return nil, fmt.Errorf("claim %s messages: %w", w.channel, err)
	}
	return messages, nil
}

func renewClaim(db *gorm.DB, messageID int64) error {
	err := db.Exec("UPDATE outbox_messages SET next_attempt_at = ? WHERE id = ?", db.NowFunc().Add(claimDuration), messageID).Error
	if err != nil {
		return fmt.Errorf("renew claim of outbox message %d: %w", messageID, err)
	}
	return nil
}

func deleteMessage(db *gorm.DB, message outboxMessage) error {
	if err := db.Exec("DELETE FROM outbox_messages WHERE id = ?", message.ID).Error; err != nil {
		return fmt.Errorf("delete outbox message %d: %w", message.ID, err)
	}
	return nil
}

func scheduleRetry(db *gorm.DB, message outboxMessage) error {
	err := db.Exec("UPDATE outbox_messages SET content = ?::jsonb, next_attempt_at = ? WHERE id = ?",
		string(message.Content), db.NowFunc().Add(getRetryDelay(message)), message.ID).Error
	if err != nil {
		return fmt.Errorf("schedule retry of outbox message %d: %w", message.ID, err)
	}
	return nil
}

func getRetryDelay(message outboxMessage) time.Duration {
	maxDelay := maxRetryDelay
	if message.IsUrgent {
		maxDelay = maxUrgentRetryDelay
	}
	delay := firstRetryDelay
	for attempt := 1; attempt < message.AttemptCount && delay < maxDelay; attempt++ {
		delay *= 2
	}
	return min(delay, maxDelay)
}
