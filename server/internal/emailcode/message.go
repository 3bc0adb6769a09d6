package emailcode

import (
	"fmt"

	"porchlight/server/internal/mail"
)

// Purpose is what a code authorizes. A code is valid for its own purpose only.
type Purpose string

// The purposes of a code.
const (
	PurposeSignIn   Purpose = "sign_in"
	PurposePINReset Purpose = "pin_reset"
)

func buildMessage(purpose Purpose, code string) mail.Message {
	validity := fmt.Sprintf("It works once, for %.0f minutes.", Lifetime.Minutes())
	if purpose == PurposePINReset {
		return mail.Message{
			Subject:    "Your code to remove your Porchlight PIN",
			Heading:    "Remove your PIN",
			Paragraphs: []string{"Enter this code in Porchlight to remove your SOS PIN. " + validity},
			Code:       code,
			Footnote:   "If you didn't ask for this, someone may be using one of your phones. Check your signed-in phones in Settings.",
		}
	}
	return mail.Message{
		Subject:    "Your Porchlight sign-in code",
		Heading:    "Sign in to Porchlight",
		Paragraphs: []string{"Enter this code in the app. " + validity},
		Code:       code,
		Footnote:   "Never share this code. If you didn't ask for it, you can ignore this email.",
	}
}
