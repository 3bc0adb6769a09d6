package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"regexp"
	"slices"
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
	settings  config.Config
	tlsConfig *tls.Config
}

// NewSMTPSender returns a Sender for the SMTP_* and MAIL_FROM settings.
func NewSMTPSender(settings config.Config) *SMTPSender {
	return &SMTPSender{settings: settings, tlsConfig: &tls.Config{ServerName: settings.SMTPHost, MinVersion: tls.VersionTLS12}}
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, address string, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()

	err := s.deliver(ctx, address, message)
	if err == nil {
		return nil
	}
	// go-mail's errors and the server's replies quote the recipient, so err is not wrapped.
	cause := addressPattern.ReplaceAllString(err.Error(), "[address]")
	if isUnknownRecipient(err) {
		return fmt.Errorf("%w: %s", ErrUnknownRecipient, cause)
	}
	return errors.New("send mail: " + cause)
}

// isUnknownRecipient matches the enhanced status codes for a bad mailbox, domain or address syntax.
// Other refusals, such as "relaying denied", are faults of the settings.
func isUnknownRecipient(err error) bool {
	sendErr, isSendErr := errors.AsType[*gomail.SendError](err)
	return isSendErr && sendErr.Reason == gomail.ErrSMTPRcptTo &&
		slices.Contains([]string{"5.1.1", "5.1.2", "5.1.3"}, sendErr.EnhancedStatusCode())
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
		gomail.WithTLSConfig(s.tlsConfig),
		// go-mail applies its context to the dial only. Closing the connection bounds the rest.
		gomail.WithDialContextFunc(func(dialCtx context.Context, network, address string) (net.Conn, error) {
			connection, err := s.dialServer(dialCtx, network, address)
			if err == nil {
				context.AfterFunc(ctx, func() { _ = connection.Close() })
			}
			return connection, err
		}),
	}
	authType := gomail.SMTPAuthAutoDiscover
	switch s.settings.SMTPTLS {
	case config.SMTPTLSImplicit:
		// With a custom dial, auto-discovery takes the connection for unencrypted and skips PLAIN.
		authType = gomail.SMTPAuthPlain
		options = append(options, gomail.WithSSL())
	case config.SMTPTLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.settings.SMTPUsername != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType),
			gomail.WithUsername(s.settings.SMTPUsername),
			gomail.WithPassword(s.settings.SMTPPassword),
		)
	}
	return options
}

func (s *SMTPSender) dialServer(ctx context.Context, network, address string) (net.Conn, error) {
	if s.settings.SMTPTLS == config.SMTPTLSImplicit {
		return (&tls.Dialer{Config: s.tlsConfig}).DialContext(ctx, network, address)
	}
	return new(net.Dialer).DialContext(ctx, network, address)
}
