//go:build fault

package fault_test

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	netmail "net/mail"
	"regexp"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"porchlight/server/api"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/push"
	"porchlight/server/test"
)

// codeLinePattern matches the verification code in the plain-text part of an email.
var codeLinePattern = regexp.MustCompile(`(?m)^(\d{6})\r?$`)

// smtpSession records the subject and the code of each message in inbox.
type smtpSession struct {
	inbox     *test.FakeMail
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipient = address
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	received, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(received.Body)
	if err != nil {
		return err
	}
	message := mail.Message{Subject: received.Header.Get("Subject")}
	if match := codeLinePattern.FindSubmatch(body); match != nil {
		message.Code = string(match[1])
	}
	return s.inbox.Send(context.Background(), s.recipient, message)
}

func startSMTPServer(t *testing.T, inbox *test.FakeMail) *inProcessServer {
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil })
	return startInProcessServer(t, func() protocolServer { return smtp.NewServer(backend) })
}

// relayRequest is the part of gorush's format that the tests read. Each push token is its user's id.
type relayRequest struct {
	Notifications []struct {
		Tokens []uuid.UUID
		Data   struct{ Body api.PushPayload }
	}
}

func startPushRelay(t *testing.T, pushes *test.FakePush) *inProcessServer {
	recordPushes := http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		var body relayRequest
		// The body is truncated if its instance is killed.
		if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		for _, notification := range body.Notifications {
			payload := notification.Data.Body
			assert.NoError(t, pushes.Send(request.Context(), notification.Tokens[0], push.Message{Type: payload.Type, ID: payload.ID}))
		}
		_, _ = io.WriteString(writer, `{"counts":1,"logs":[]}`)
	})
	return startInProcessServer(t, func() protocolServer { return &http.Server{Handler: recordPushes} })
}
