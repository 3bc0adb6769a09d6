package outbox

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/internal/model"
)

// A retry can arrive after a newer message. These functions delete the messages that the newer one
// makes untrue. Call them after locking or enqueueing for the recipients: locking a recipient
// afterwards could deadlock with their account's deletion.

// DiscardUrgent deletes the undelivered urgent pushes and email whose ID is sosID.
func DiscardUrgent(tx *gorm.DB, sosID uuid.UUID) error {
	err := tx.Exec(`
		DELETE FROM outbox_messages WHERE id IN (
			SELECT id FROM outbox_messages WHERE is_urgent AND content ->> 'id' = ? FOR UPDATE SKIP LOCKED
		)`, sosID.String()).Error
	if err != nil {
		return fmt.Errorf("discard urgent messages about SOS alert %s: %w", sosID, err)
	}
	return nil
}

// DiscardNonUrgent deletes the other undelivered messages to userIDs whose ID is one of subjectIDs.
func DiscardNonUrgent(tx *gorm.DB, userIDs []uuid.UUID, subjectIDs ...uuid.UUID) error {
	err := tx.Exec(`
		DELETE FROM outbox_messages WHERE id IN (
			SELECT id FROM outbox_messages
			WHERE user_id = ANY (?) AND NOT is_urgent AND (content ->> 'id')::uuid = ANY (?) FOR UPDATE SKIP LOCKED
		)`, model.UUIDArray(userIDs), model.UUIDArray(subjectIDs)).Error
	if err != nil {
		return fmt.Errorf("discard messages about %d subjects for %d users: %w", len(subjectIDs), len(userIDs), err)
	}
	return nil
}
