// Package emailcode proves that someone reads an email address, with a single-use 6-digit code.
package emailcode

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"regexp"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/ratelimit"
	"porchlight/server/internal/text"
)

const (
	// Lifetime is how long a code is valid.
	Lifetime = 10 * time.Minute
	// ResendInterval is the minimum time between two codes for one address and purpose.
	ResendInterval = 30 * time.Second

	maxAttemptsPerCode = 5
	possibleCodeCount  = 1_000_000
)

var (
	codePattern  = regexp.MustCompile(`^[0-9]{6}$`)
	resendLimit  = ratelimit.Limit{Name: "codes per address", MaxCount: 1, Window: ResendInterval}
	failureLimit = ratelimit.Limit{Name: "incorrect codes per address", MaxCount: 10, Window: time.Hour}

	errExpired = apierror.New(api.ErrorCodeVerificationCodeExpired, "verificationCode is expired, used or out of attempts")
)

type emailCode struct {
	ID           uuid.UUID
	EmailDigest  string
	Purpose      Purpose
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// Service sends and redeems codes.
type Service struct {
	db         *gorm.DB
	sender     mail.Sender
	logger     *slog.Logger
	secret     []byte
	bcryptCost int
}

// NewService returns a Service. secret keys the digests under which addresses are stored.
func NewService(db *gorm.DB, sender mail.Sender, logger *slog.Logger, secret []byte, bcryptCost int) *Service {
	return &Service{db: db, sender: sender, logger: logger, secret: secret, bcryptCost: bcryptCost}
}

// Send emails a new code to the normalized address email, replacing its previous code for purpose.
// Within ResendInterval it returns verification_code_recent if the previous code can still be used,
// and else rate_limited. It returns service_unavailable if the mail did not go.
func (s *Service) Send(ctx context.Context, email string, purpose Purpose) error {
	db := s.db.WithContext(ctx)
	emailDigest := s.HashIdentifier(email)
	resendSubject := emailDigest + string(purpose)
	if err := db.Transaction(func(tx *gorm.DB) error { return resendLimit.Consume(tx, resendSubject) }); err != nil {
		return refineResendError(db, emailDigest, purpose, err)
	}

	code, err := s.storeNewCode(db, emailDigest, purpose)
	if err != nil {
		return err
	}
	sendErr := s.sender.Send(ctx, email, buildMessage(purpose, code))
	if sendErr == nil {
		return nil
	}
	if errors.Is(sendErr, mail.ErrUnknownRecipient) {
		return apierror.NewInvalid("email", "is unknown to its mail server")
	}
	s.logger.ErrorContext(ctx, "send verification code", "error", sendErr)
	if err := resendLimit.Refund(db, resendSubject); err != nil {
		return err
	}
	return apierror.New(api.ErrorCodeServiceUnavailable, "the mail server did not accept the message")
}

// refineResendError turns rate_limited into verification_code_recent if the address has a usable code.
func refineResendError(db *gorm.DB, emailDigest string, purpose Purpose, resendErr error) error {
	refusal, isRefusal := errors.AsType[*apierror.Error](resendErr)
	if !isRefusal {
		return resendErr
	}
	var usableCount int64
	if err := selectUsableCode(db, emailDigest, purpose).Model(&emailCode{}).Count(&usableCount).Error; err != nil {
		return fmt.Errorf("count usable %s codes: %w", purpose, err)
	}
	if usableCount > 0 {
		refusal.Body.Code = api.ErrorCodeVerificationCodeRecent
	}
	return refusal
}

func selectUsableCode(db *gorm.DB, emailDigest string, purpose Purpose) *gorm.DB {
	return db.Where("email_digest = ? AND purpose = ?", emailDigest, purpose).
		Where("expires_at > ? AND attempt_count < ?", db.NowFunc(), maxAttemptsPerCode)
}

func (s *Service) storeNewCode(db *gorm.DB, emailDigest string, purpose Purpose) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(possibleCodeCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}

	err = db.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email_digest"}, {Name: "purpose"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "code_hash", "attempt_count", "expires_at"}),
	}).Create(&emailCode{
		ID:          uuid.New(),
		EmailDigest: emailDigest,
		Purpose:     purpose,
		CodeHash:    string(codeHash),
		ExpiresAt:   db.NowFunc().Add(Lifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("store %s code: %w", purpose, err)
	}
	return code, nil
}

// Redeem checks typedCode and, if it is correct, runs apply in the transaction that uses the code
// up; an error from apply leaves the code valid. It returns verification_code_incorrect,
// verification_code_expired or rate_limited. Do not call it inside a transaction.
func (s *Service) Redeem(ctx context.Context, email string, purpose Purpose, typedCode string, apply func(tx *gorm.DB) error) error {
	code := text.NormalizeCode(typedCode)
	if !codePattern.MatchString(code) {
		return apierror.NewInvalid("verificationCode", "must have 6 digits")
	}

	db := s.db.WithContext(ctx)
	stored, err := countAttempt(db, s.HashIdentifier(email), purpose)
	if err != nil {
		return err
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(code)) != nil {
		return apierror.New(api.ErrorCodeVerificationCodeIncorrect, "verificationCode is incorrect").
			WithAttemptsRemaining(maxAttemptsPerCode - stored.AttemptCount)
	}

	return db.Transaction(func(tx *gorm.DB) error {
		deletion := tx.Where("id = ?", stored.ID).Delete(&emailCode{})
		if deletion.Error != nil {
			return fmt.Errorf("delete redeemed %s code: %w", purpose, deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return errExpired
		}
		if err := failureLimit.Refund(tx, stored.EmailDigest); err != nil {
			return err
		}
		return apply(tx)
	})
}

// countAttempt commits the attempt as a failure before the comparison, so that concurrent guesses
// cannot exceed either limit.
func countAttempt(db *gorm.DB, emailDigest string, purpose Purpose) (emailCode, error) {
	var stored emailCode
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := failureLimit.Consume(tx, emailDigest); err != nil {
			return err
		}
		update := selectUsableCode(tx, emailDigest, purpose).Model(&stored).Clauses(clause.Returning{}).
			Update("attempt_count", gorm.Expr("attempt_count + 1"))
		if update.Error != nil {
			return fmt.Errorf("count attempt on %s code: %w", purpose, update.Error)
		}
		if update.RowsAffected == 0 {
			return errExpired
		}
		return nil
	})
	return stored, err
}

// HashIdentifier returns a keyed digest of an email or IP address. Unlike a plain hash, it cannot
// be reversed from a copy of the database by trying addresses.
func (s *Service) HashIdentifier(identifier string) string {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte("identifier\x00" + identifier))
	return hex.EncodeToString(mac.Sum(nil))
}
