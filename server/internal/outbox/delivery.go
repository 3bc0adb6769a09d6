package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"porchlight/server/internal/mail"
	"porchlight/server/internal/push"
)

// deliverFunc makes one attempt. After a failure, stored.Content is what the retry will send.
type deliverFunc func(ctx context.Context, stored *outboxMessage) error

func newPushDelivery(gateway push.Gateway) deliverFunc {
	return func(ctx context.Context, stored *outboxMessage) error {
		var message push.Message
		if err := json.Unmarshal(stored.Content, &message); err != nil {
			return fmt.Errorf("decode push: %w", err)
		}
		sendErr := gateway.Send(ctx, stored.UserID, message)

		// One phone that keeps failing must not make the others ring at every retry.
		if partialErr, isPartial := errors.AsType[*push.PartialDeliveryError](sendErr); isPartial {
			message.DeliveredSessionIDs = append(message.DeliveredSessionIDs, partialErr.DeliveredSessionIDs...)
			content, err := json.Marshal(message)
			if err != nil {
				return fmt.Errorf("encode push: %w", err)
			}
			stored.Content = content
		}
		return sendErr
	}
}

func newMailDelivery(sender mail.Sender) deliverFunc {
	return func(ctx context.Context, stored *outboxMessage) error {
		var message mail.Message
		if err := json.Unmarshal(stored.Content, &message); err != nil {
			return fmt.Errorf("decode mail: %w", err)
		}
		return sender.Send(ctx, stored.Email, message)
	}
}
