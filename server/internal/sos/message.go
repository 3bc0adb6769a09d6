package sos

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/mail"
	"porchlight/server/internal/model"
	"porchlight/server/internal/push"
)

// messageLifetime is how long delivery of a push or an email about an alert is attempted.
const messageLifetime = 24 * time.Hour

// No message holds coordinates or a group's name: only the app shows those, to current members.

func newStartPush(sender model.User, sosID uuid.UUID, now time.Time) push.Message {
	return push.Message{
		Type:      api.PushTypeSOSStart,
		ID:        sosID,
		Title:     "SOS from " + sender.GetDisplayName(),
		Body:      sender.GetDisplayName() + " needs help. Tap to open the alert.",
		ExpiresAt: now.Add(messageLifetime),
	}
}

func newEndPush(sender model.User, alert model.SOSAlert, now time.Time) push.Message {
	return push.Message{
		Type:      api.PushTypeSOSCancel,
		ID:        alert.ID,
		Title:     "SOS ended",
		Body:      describeEnd(sender, alert),
		ExpiresAt: now.Add(messageLifetime),
	}
}

func newUnseenAlertMail(sender model.User, sosID uuid.UUID) mail.Message {
	name := sender.GetDisplayName()
	return mail.Message{
		Subject: "SOS from " + name,
		Heading: name + " needs help",
		Paragraphs: []string{
			name + " sent an SOS on Porchlight, and you haven't seen it yet.",
			"Open Porchlight now to see the alert and any location they are sharing, or call them.",
		},
		Footnote: "Porchlight does not contact emergency services. If you think they are in danger, call your emergency number.",
		IsUrgent: true,
		ID:       sosID,
	}
}

func newEndMail(sender model.User, alert model.SOSAlert) mail.Message {
	return mail.Message{
		Subject:    "The SOS from " + sender.GetDisplayName() + " has ended",
		Heading:    "SOS ended",
		Paragraphs: []string{describeEnd(sender, alert), "Their location is no longer updating."},
		ID:         alert.ID,
	}
}

// describeEnd says that the sender is safe only if they said so.
func describeEnd(sender model.User, alert model.SOSAlert) string {
	switch {
	case alert.CancelReason == nil:
		return sender.GetDisplayName() + " cancelled their SOS."
	case *alert.CancelReason == api.SOSCancelReasonMistake:
		return sender.GetDisplayName() + " says it was sent by mistake."
	default:
		return sender.GetDisplayName() + " says they're safe."
	}
}
