package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/internal/emailcode"
	"porchlight/server/internal/query"
)

// SendPINResetCode emails userID a code that removes a forgotten PIN.
func (s *Service) SendPINResetCode(ctx context.Context, userID uuid.UUID) error {
	user, err := query.GetCaller(s.db.WithContext(ctx), userID)
	if err != nil {
		return err
	}
	return s.codes.Send(ctx, user.Email, emailcode.PurposePINReset)
}

// ConsumePINResetCode uses up the code that SendPINResetCode sent, or refuses it as sign-in would.
func (s *Service) ConsumePINResetCode(ctx context.Context, userID uuid.UUID, code string) error {
	user, err := query.GetCaller(s.db.WithContext(ctx), userID)
	if err != nil {
		return err
	}
	return s.codes.Redeem(ctx, user.Email, emailcode.PurposePINReset, code, func(*gorm.DB) error { return nil })
}
