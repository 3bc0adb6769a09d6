package mail_test

import (
	"bytes"
	"crypto/tls"
	"errors"
	"io"
	"net"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/config"
	"porchlight/server/internal/mail"
)

const (
	smtpUsername = "porchlight"
	smtpPassword = "smtp-password"
)

// smtpInbox is the one session of a local SMTP server.
type smtpInbox struct {
	messages        chan io.Reader
	checkRecipient  func(address string) error
	isAuthenticated chan bool
}

func (i *smtpInbox) AuthMechanisms() []string { return []string{sasl.Plain} }

func (i *smtpInbox) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != smtpUsername || password != smtpPassword {
			return errors.New("wrong credentials")
		}
		i.isAuthenticated <- true
		return nil
	}), nil
}

func (i *smtpInbox) Mail(string, *smtp.MailOptions) error { return nil }

func (i *smtpInbox) Rcpt(address string, _ *smtp.RcptOptions) error { return i.checkRecipient(address) }

func (i *smtpInbox) Data(content io.Reader) error {
	message, err := io.ReadAll(content)
	i.messages <- bytes.NewReader(message)
	return err
}

func (i *smtpInbox) Reset() {}

func (i *smtpInbox) Logout() error { return nil }

func acceptRecipient(string) error { return nil }

// startSMTPServer starts a server in serverTLSMode, and returns a sender for it in senderTLSMode.
func startSMTPServer(t *testing.T, serverTLSMode, senderTLSMode string, checkRecipient func(string) error) (*mail.SMTPSender, *smtpInbox) {
	inbox := &smtpInbox{messages: make(chan io.Reader, 1), isAuthenticated: make(chan bool, 1), checkRecipient: checkRecipient}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	settings := config.Config{
		SMTPHost: "127.0.0.1",
		SMTPPort: netip.MustParseAddrPort(listener.Addr().String()).Port(),
		SMTPTLS:  senderTLSMode,
		MailFrom: "Porchlight <hello@example.com>",
	}
	if senderTLSMode != config.SMTPTLSNone {
		settings.SMTPUsername, settings.SMTPPassword = smtpUsername, smtpPassword
	}

	// httptest has a ready certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	switch serverTLSMode {
	case config.SMTPTLSStartTLS:
		server.TLSConfig = tlsConfig
	case config.SMTPTLSImplicit:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	sender := mail.NewSMTPSender(settings)
	sender.TrustCertificate(certificateSource.Certificate())
	return sender, inbox
}
