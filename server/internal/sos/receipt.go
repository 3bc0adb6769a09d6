package sos

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/query"
)

// RecordReceipt stores the time at which viewerID first opened sosID. A later call can add a reply
// and changes nothing else. The sender's own call is ignored, and so is a receipt from before the
// latest resume. It returns not_found if sosID was not sent to any of viewerID's groups.
func (s *Service) RecordReceipt(ctx context.Context, sosID, viewerID uuid.UUID, request api.SOSReceiptRequest) error {
	unlockedAlert, err := findVisibleAlert(s.db.WithContext(ctx), sosID, viewerID)
	if err != nil || unlockedAlert.UserID == viewerID {
		return err
	}

	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := query.LockUsers(tx, viewerID, unlockedAlert.UserID); err != nil {
			return err
		}
		// Either user may have left the shared groups before the lock.
		alert, err := findVisibleAlert(tx, sosID, viewerID)
		if err != nil || !request.AlertedAt.Equal(alert.AlertedAt) {
			return err
		}

		result := tx.Exec(`
			INSERT INTO sos_receipts (sos_id, viewer_id, seen_at, reply_type) VALUES (?, ?, ?, ?)
			ON CONFLICT (sos_id, viewer_id) DO UPDATE SET reply_type = excluded.reply_type
			WHERE sos_receipts.reply_type IS NULL AND excluded.reply_type IS NOT NULL`,
			sosID, viewerID, tx.NowFunc(), request.ReplyType)
		if result.Error != nil {
			return fmt.Errorf("insert receipt for SOS alert %s, viewer %s: %w", sosID, viewerID, result.Error)
		}
		if result.RowsAffected == 0 {
			return nil
		}
		// alert names only the viewer's groups, which are the ones that may see this receipt.
		return publishAlertEvent(tx, event.NameSOSReceipt, alert)
	})
}
