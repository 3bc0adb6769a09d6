package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"regexp"
	"time"

	gomail "github.com/wneessen/go-mail"

	"porchlight/server/internal/config"
)

// sendTimeout bounds a whole delivery. It is below the app's request timeout, because a sign-in
// code is sent within its request.
const sendTimeout = 8 * time.Second

var (
	defaultPortsByTLSMode = map[string]int{
		config.SMTPTLSStartTLS: gomail.DefaultPortTLS,
		config.SMTPTLSImplicit: gomail.DefaultPortSSL,
		config.SMTPTLSNone:     gomail.DefaultPort,
	}
	addressPattern = regexp.MustCompile(`\S+@\S+`)
)

// SMTPSender sends each message over a connection of its own.
type SMTPSender struct {
	settings config.Config
}

// NewSMTPSender returns a Sender for the SMTP_* and MAIL_FROM settings.
func NewSMTPSender(settings config.Config) *SMTPSender {
	return &SMTPSender{settings: settings}
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, address string, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	if err := s.deliver(ctx, address, message); err != nil {
		// go-mail's errors and the server's replies quote the recipient, so err is not wrapped.
		return errors.New("send mail: " + addressPattern.ReplaceAllString(err.Error(), "[address]"))
	}
	return nil
}

func (s *SMTPSender) deliver(ctx context.Context, address string, message Message) error {
	envelope, err := buildEnvelope(s.settings.MailFrom, address, message)
	if err != nil {
		return err
	}
	client, err := gomail.NewClient(s.settings.SMTPHost, s.buildClientOptions(ctx)...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	// A failure at QUIT comes after the server has accepted the message.
	if err := client.DialAndSendWithContext(ctx, envelope); err != nil && !envelope.IsDelivered() {
		return err
	}
	return nil
}

func (s *SMTPSender) buildClientOptions(ctx context.Context) []gomail.Option {
	options := []gomail.Option{
		gomail.WithPort(cmp.Or(int(s.settings.SMTPPort), defaultPortsByTLSMode[s.settings.SMTPTLS])),
		// go-mail applies its context to the dial only. Closing the connection bounds the rest.
		gomail.WithDialContextFunc(func(dialCtx context.Context, network, address string) (net.Conn, error) {
			connection, err := s.dialServer(dialCtx, network, address)
			if err == nil {
				context.AfterFunc(ctx, func() { _ = connection.Close() })
			}
			return connection, err
		}),
	}
	switch s.settings.SMTPTLS {
	case config.SMTPTLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.SMTPTLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.settings.SMTPUsername != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.settings.SMTPUsername),
			gomail.WithPassword(s.settings.SMTPPassword),
		)
	}
	return options
}

func (s *SMTPSender) dialServer(ctx context.Context, network, address string) (net.Conn, error) {
	if s.settings.SMTPTLS == config.SMTPTLSImplicit {
		return new(tls.Dialer).DialContext(ctx, network, address)
	}
	return new(net.Dialer).DialContext(ctx, network, address)
}
