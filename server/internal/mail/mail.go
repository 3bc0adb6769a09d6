// Package mail renders email and sends it over SMTP.
package mail

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ErrUnknownRecipient reports that the mail server says the address does not exist.
var ErrUnknownRecipient = errors.New("unknown recipient")

// Sender delivers email.
type Sender interface {
	// Send delivers message to one bare address. Its error never contains the address.
	Send(ctx context.Context, address string, message Message) error
}

// Message is the content of one email. All fields are plain text, which rendering escapes.
type Message struct {
	Subject    string   `json:"subject"`
	Heading    string   `json:"heading"`
	Paragraphs []string `json:"paragraphs"`
	// Code, if set, is shown large below the paragraphs.
	Code string `json:"code,omitempty"`
	// Footnote, if set, is the small print at the end.
	Footnote string `json:"footnote,omitempty"`
	// IsUrgent marks an SOS, which is drawn in red and sent first.
	IsUrgent bool `json:"isUrgent,omitempty"`
	// ID is the alert that the message is about, if any. It is not rendered.
	ID uuid.UUID `json:"id,omitzero"`
}
