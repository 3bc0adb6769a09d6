package mail_test

import (
	"context"
	"io"
	"mime"
	"mime/multipart"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"porchlight/server/internal/config"
	"porchlight/server/internal/mail"
)

const recipient = "ana@example.com"

var codeMessage = mail.Message{Subject: "Your code", Heading: "Sign in", Paragraphs: []string{"Enter this code."}, Code: "123456"}

type receivedMessage struct {
	header     netmail.Header
	text, html string
}

func deliverMessage(t *testing.T, message mail.Message) receivedMessage {
	sender, inbox := startSMTPServer(t, config.SMTPTLSNone, config.SMTPTLSNone, acceptRecipient)
	require.NoError(t, sender.Send(t.Context(), recipient, message))

	parsed, err := netmail.ReadMessage(<-inbox.messages)
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	readPart := func(expectedType string) string {
		part, err := parts.NextPart()
		require.NoError(t, err)
		require.Contains(t, part.Header.Get("Content-Type"), expectedType)
		content, err := io.ReadAll(part)
		require.NoError(t, err)
		return string(content)
	}
	return receivedMessage{header: parsed.Header, text: readPart("text/plain"), html: readPart("text/html")}
}

func TestSendPutsTheCodeInATextPartAndAnHTMLPart(t *testing.T) {
	received := deliverMessage(t, codeMessage)

	require.Contains(t, received.text, "\n123456")
	require.Contains(t, received.html, ">123456<")
}

func TestSendKeepsMarkupAsText(t *testing.T) {
	received := deliverMessage(t, mail.Message{Subject: "SOS", Heading: "<b>Ana</b> needs help"})

	require.Contains(t, received.html, "&lt;b&gt;Ana&lt;/b&gt;")
	require.Contains(t, received.text, "<b>Ana</b>")
}

func TestSendKeepsALineBreakInsideTheSubject(t *testing.T) {
	received := deliverMessage(t, mail.Message{Subject: "Ana\r\nBcc: ben@example.com"})

	require.Empty(t, received.header.Get("Bcc"))
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, tlsMode := range []string{config.SMTPTLSStartTLS, config.SMTPTLSImplicit} {
		t.Run(tlsMode, func(t *testing.T) {
			sender, inbox := startSMTPServer(t, tlsMode, tlsMode, acceptRecipient)

			require.NoError(t, sender.Send(t.Context(), recipient, codeMessage))

			require.Len(t, inbox.isAuthenticated, 1)
			require.Len(t, inbox.messages, 1)
		})
	}
}

func TestSendRefusesAServerWithoutStartTLS(t *testing.T) {
	sender, inbox := startSMTPServer(t, config.SMTPTLSNone, config.SMTPTLSStartTLS, acceptRecipient)

	require.ErrorContains(t, sender.Send(t.Context(), recipient, codeMessage), "STARTTLS")

	require.Empty(t, inbox.messages)
}

func TestSendReportsAnUnknownRecipientWithoutTheAddress(t *testing.T) {
	sender, _ := startSMTPServer(t, config.SMTPTLSNone, config.SMTPTLSNone, func(address string) error {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "<" + address + ">: no such user"}
	})

	err := sender.Send(t.Context(), recipient, codeMessage)

	require.ErrorIs(t, err, mail.ErrUnknownRecipient)
	require.NotContains(t, err.Error(), recipient)
}

func TestSendDoesNotBlameTheRecipientForDeniedRelaying(t *testing.T) {
	sender, _ := startSMTPServer(t, config.SMTPTLSNone, config.SMTPTLSNone, func(string) error {
		return &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: "relay access denied"}
	})

	err := sender.Send(t.Context(), recipient, codeMessage)

	require.ErrorContains(t, err, "relay access denied")
	require.NotErrorIs(t, err, mail.ErrUnknownRecipient)
}

func TestSendClosesAHangingConnectionWhenItsContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	sender, _ := startSMTPServer(t, config.SMTPTLSNone, config.SMTPTLSNone, func(string) error {
		cancel()
		<-t.Context().Done()
		return nil
	})

	require.ErrorContains(t, sender.Send(ctx, recipient, codeMessage), "closed network connection")
}
