package test

import (
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/emailcode"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/push"
)

// User is one signed-in phone of an account.
type User struct {
	Client
	ID        uuid.UUID
	SessionID uuid.UUID
	Name      string
	Email     string
}

// SignIn creates the account name@example.com through the real routes, with name as its display name.
func (s *Server) SignIn(name string) *User {
	s.T.Helper()
	user := s.SignInWithoutProfile(strings.ToLower(strings.ReplaceAll(name, " ", ".")) + "@example.com")
	user.Patch("/me", api.ProfileRequest{DisplayName: name}).RequireStatus(http.StatusOK)
	user.Name = name
	return user
}

// SignInWithoutProfile signs in as email, and sets no display name.
func (s *Server) SignInWithoutProfile(email string) *User {
	s.T.Helper()
	anonymous := s.NewClient("")
	anonymous.Post("/auth/request-code", api.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	request := api.SignInRequest{Email: email, VerificationCode: s.Mail.GetLastCode(email)}
	result := Decode[api.SignInResult](anonymous.Post("/auth/verify", request), http.StatusOK)
	return &User{Client: s.NewClient(result.Token), ID: result.User.ID, SessionID: result.User.SessionID, Email: email}
}

// SignInAgain signs in on another phone, which becomes the main one. It first advances Clock by
// the 30 s that must pass between two codes.
func (u *User) SignInAgain() *User {
	u.Server.T.Helper()
	u.Server.Clock.Advance(emailcode.ResendInterval)
	phone := u.Server.SignInWithoutProfile(u.Email)
	phone.Name = u.Name
	return phone
}

// UseInstance returns the same session, with its requests sent to instance.
func (u *User) UseInstance(instance *Server) *User {
	phone := *u
	phone.Server = instance
	return &phone
}

// ListPushes delivers the outbox, and returns the pushes of pushType sent to the account so far.
// A push that expires before anything delivers the outbox is never sent.
func (u *User) ListPushes(pushType api.PushType) []push.Message {
	u.Server.T.Helper()
	u.Server.DeliverOutbox()
	return slices.DeleteFunc(u.Server.Push.ListSent(u.ID), func(message push.Message) bool { return message.Type != pushType })
}

// ListMail delivers the outbox, and returns the mail sent to the account so far, except for codes.
func (u *User) ListMail() []mail.Message {
	u.Server.T.Helper()
	u.Server.DeliverOutbox()
	return slices.DeleteFunc(u.Server.Mail.ListSent(u.Email), func(message mail.Message) bool { return message.Code != "" })
}

// GetAccount reads /me.
func (u *User) GetAccount() api.User {
	u.Server.T.Helper()
	return Decode[api.User](u.Get("/me"), http.StatusOK)
}

// RegisterPush registers token for the phone.
func (u *User) RegisterPush(platform api.PushPlatform, token string) {
	u.Server.T.Helper()
	registration := api.PushRegistration{Platform: platform, Token: token, TimeoutShareCapability: api.TimeoutShareCapabilityForeground}
	u.Put("/me/push-registration", registration).RequireStatus(http.StatusNoContent)
}
