package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porchlight/server/api"
	"porchlight/server/internal/emailcode"
	"porchlight/server/internal/event"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/model"
	"porchlight/server/internal/outbox"
	"porchlight/server/internal/push"
	"porchlight/server/internal/text"
)

const (
	defaultDeviceName    = "Phone"
	maxDeviceNameLength  = 200
	announcementLifetime = 24 * time.Hour
	// One subscriber commonly holds a whole IPv6 /64.
	ipv6SubscriberPrefixBits = 64
)

// RequestCode emails a sign-in code, whether or not the address has an account.
func (s *Service) RequestCode(ctx context.Context, clientIP string, request api.SignInCodeRequest) error {
	email, err := text.ParseEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.consumeIPLimit(ctx, clientIP); err != nil {
		return err
	}
	return s.codes.Send(ctx, email, emailcode.PurposeSignIn)
}

// SignIn exchanges a code for a session, which becomes the main phone. It creates the account on
// first use, and otherwise announces the sign-in in Activity, to the other phones and by email.
func (s *Service) SignIn(ctx context.Context, clientIP string, request api.SignInRequest) (api.SignInResult, error) {
	email, err := text.ParseEmail(request.Email)
	if err != nil {
		return api.SignInResult{}, err
	}
	deviceName, err := text.ParseOptionalName("deviceName", request.DeviceName, maxDeviceNameLength)
	if err != nil {
		return api.SignInResult{}, err
	}
	if deviceName == nil {
		deviceName = new(defaultDeviceName)
	}
	if err := s.consumeIPLimit(ctx, clientIP); err != nil {
		return api.SignInResult{}, err
	}

	var result api.SignInResult
	err = s.codes.Redeem(ctx, email, emailcode.PurposeSignIn, request.VerificationCode, func(tx *gorm.DB) (err error) {
		result, err = s.startSession(tx, email, *deviceName)
		return err
	})
	return result, err
}

func (s *Service) consumeIPLimit(ctx context.Context, clientIP string) error {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.ipLimit.Consume(tx, s.codes.HashIdentifier(clientIP))
	})
}

func (s *Service) startSession(tx *gorm.DB, email, deviceName string) (api.SignInResult, error) {
	user, isNewAccount, err := lockOrCreateUser(tx, email)
	if err != nil {
		return api.SignInResult{}, err
	}
	session, err := insertMainSession(tx, user.ID, deviceName)
	if err != nil {
		return api.SignInResult{}, err
	}
	if !isNewAccount {
		if err := announceSignIn(tx, session); err != nil {
			return api.SignInResult{}, err
		}
	}
	token, err := SignToken(s.secret, model.Caller{UserID: user.ID, SessionID: session.ID}, session.ExpiresAt)
	return api.SignInResult{Token: token, User: user.ToAccount(session)}, err
}

func lockOrCreateUser(tx *gorm.DB, email string) (user model.User, isCreated bool, err error) {
	newID := uuid.New()
	user = model.User{ID: newID, Email: email}
	// On a conflict, this update changes nothing but locks and returns the existing row.
	err = tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.Assignments(map[string]any{"created_at": gorm.Expr("users.created_at")}),
	}, clause.Returning{}).Create(&user).Error
	if err != nil {
		return model.User{}, false, fmt.Errorf("find or create user by address: %w", err)
	}
	return user, user.ID == newID, nil
}

func insertMainSession(tx *gorm.DB, userID uuid.UUID, deviceName string) (model.Session, error) {
	if err := clearMainPhone(tx, userID); err != nil {
		return model.Session{}, err
	}
	now := tx.NowFunc()
	session := model.Session{
		ID:                     uuid.New(),
		UserID:                 userID,
		DeviceName:             deviceName,
		IsMainPhone:            true,
		TimeoutShareCapability: api.TimeoutShareCapabilityNone,
		CreatedAt:              now,
		LastUsedAt:             now,
		ExpiresAt:              now.Add(SessionLifetime),
	}
	if err := tx.Create(&session).Error; err != nil {
		return model.Session{}, fmt.Errorf("insert session for user %s: %w", userID, err)
	}
	return session, nil
}

func announceSignIn(tx *gorm.DB, session model.Session) error {
	signIn := model.SignIn{ID: session.ID, UserID: session.UserID, DeviceName: session.DeviceName, CreatedAt: session.CreatedAt}
	if err := tx.Create(&signIn).Error; err != nil {
		return fmt.Errorf("record sign-in of session %s: %w", session.ID, err)
	}
	accountEvent := api.AccountEvent{NewSession: new(session.ToAPI())}
	if err := event.PublishToUser(tx, event.NameAccount, accountEvent, session.UserID); err != nil {
		return err
	}

	recipientIDs := []uuid.UUID{session.UserID}
	expiresAt := session.CreatedAt.Add(announcementLifetime)
	err := outbox.EnqueuePush(tx, recipientIDs, push.Message{
		Type:              api.PushTypeSessionStart,
		ID:                session.ID,
		Title:             "New sign-in on " + session.DeviceName,
		Body:              "If this wasn't you, sign that phone out in Settings.",
		ExpiresAt:         expiresAt,
		ExcludedSessionID: &session.ID,
	})
	if err != nil {
		return err
	}
	return outbox.EnqueueMail(tx, recipientIDs, mail.Message{
		Subject: "New sign-in to your Porchlight account",
		Heading: "A phone signed in",
		Paragraphs: []string{
			fmt.Sprintf("“%s” signed in to your account on %s. It is now your main phone.",
				session.DeviceName, session.CreatedAt.Format("2 January 2006 at 15:04 MST")),
			"If this was you, there is nothing to do.",
			"If it wasn't, open Settings in Porchlight and sign that phone out. Then change your email password, because signing in takes a code sent to this address.",
		},
	}, expiresAt)
}
