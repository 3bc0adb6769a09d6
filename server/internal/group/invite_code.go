package group

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porchlight/server/api"
	"porchlight/server/internal/model"
	"porchlight/server/internal/text"
)

const (
	// inviteCodeAlphabet omits the look-alikes 0, O, 1, I and L.
	inviteCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	inviteCodeLength   = 6
	inviteCodeLifetime = 7 * 24 * time.Hour

	embeddedCodePattern = `([` + inviteCodeAlphabet + `]{3}[ -]?[` + inviteCodeAlphabet + `]{3})\b`
)

// embeddedCodeExpressions find a code in a link or a message, the most reliable first. Each takes
// the last match, because a message starts with the group's name, which can resemble a code.
var embeddedCodeExpressions = []*regexp.Regexp{
	regexp.MustCompile(`(?is).*/join/` + embeddedCodePattern),
	regexp.MustCompile(`(?is).*\bcode(?: is)?\W+` + embeddedCodePattern),
	regexp.MustCompile(`(?s).*\b` + embeddedCodePattern),
}

// RenewInviteCode replaces the invite code of groupID if it has expired.
func (s *Service) RenewInviteCode(ctx context.Context, userID, groupID uuid.UUID) (api.Group, error) {
	return s.editGroup(ctx, userID, groupID, func(tx *gorm.DB, group model.Group) error {
		if tx.NowFunc().Before(group.InviteCodeExpiresAt) {
			return nil
		}
		return replaceInviteCode(tx, group)
	})
}

// ReplaceInviteCode gives groupID a new invite code. The previous one stops working.
func (s *Service) ReplaceInviteCode(ctx context.Context, userID, groupID uuid.UUID) (api.Group, error) {
	return s.editGroup(ctx, userID, groupID, replaceInviteCode)
}

func replaceInviteCode(tx *gorm.DB, group model.Group) error {
	if err := assignInviteCode(tx, &group); err != nil {
		return err
	}
	return saveGroup(tx, group)
}

// assignInviteCode sets an unused code and its expiry on group, without storing them.
func assignInviteCode(tx *gorm.DB, group *model.Group) error {
	for {
		inviteCode, err := generateInviteCode()
		if err != nil {
			return err
		}
		var groupCount int64
		if err := tx.Model(&model.Group{}).Where("invite_code = ?", inviteCode).Count(&groupCount).Error; err != nil {
			return fmt.Errorf("check that a new invite code is unused: %w", err)
		}
		if groupCount == 0 {
			group.InviteCode = inviteCode
			group.InviteCodeExpiresAt = tx.NowFunc().Add(inviteCodeLifetime)
			return nil
		}
	}
}

func generateInviteCode() (string, error) {
	inviteCode := make([]byte, inviteCodeLength)
	for index := range inviteCode {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(inviteCodeAlphabet))))
		if err != nil {
			return "", fmt.Errorf("generate invite code: %w", err)
		}
		inviteCode[index] = inviteCodeAlphabet[alphabetIndex.Int64()]
	}
	return string(inviteCode), nil
}

// extractInviteCode returns the normalized code in input, which is a code, a link or a message.
func extractInviteCode(input string) string {
	inviteCode := text.NormalizeCode(input)
	if len(inviteCode) == inviteCodeLength {
		return inviteCode
	}
	for _, expression := range embeddedCodeExpressions {
		if match := expression.FindStringSubmatch(input); match != nil {
			return text.NormalizeCode(match[1])
		}
	}
	return inviteCode
}
