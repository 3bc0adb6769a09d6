package mail

import (
	_ "embed"
	"fmt"
	"html/template"
	"slices"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

//go:embed message.html
var htmlSource string

var htmlTemplate = template.Must(template.New("message").Parse(htmlSource))

func buildEnvelope(from, to string, message Message) (*gomail.Msg, error) {
	envelope := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := envelope.From(from); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	if err := envelope.To(to); err != nil {
		return nil, fmt.Errorf("set recipient: %w", err)
	}
	envelope.Subject(message.Subject)
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")
	if message.IsUrgent {
		envelope.SetImportance(gomail.ImportanceHigh)
	}
	envelope.SetBodyString(gomail.TypeTextPlain, renderText(message))
	if err := envelope.AddAlternativeHTMLTemplate(htmlTemplate, message); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}
	return envelope, nil
}

func renderText(message Message) string {
	blocks := slices.Concat([]string{message.Heading}, message.Paragraphs, []string{message.Code, message.Footnote})
	blocks = slices.DeleteFunc(blocks, func(block string) bool { return block == "" })
	return strings.Join(blocks, "\n\n") + "\n"
}
