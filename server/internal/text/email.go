package text

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/net/idna"

	"porchlight/server/internal/apierror"
)

// maxEmailLength is SMTP's limit, in bytes.
const maxEmailLength = 254

// ParseEmail returns the bare address in input, trimmed and lower-cased, with its domain in
// punycode. It returns invalid_request for anything else, including "Name <address>".
func ParseEmail(input string) (string, error) {
	errInvalid := apierror.NewInvalid("email", "must be one email address, such as name@example.com")

	withoutFormatting := removeRunes(input, func(r rune) bool { return unicode.Is(unicode.Cf, r) })
	localPart, domain, _ := strings.Cut(strings.ToLower(Normalize(withoutFormatting)), "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	if err != nil || !strings.Contains(asciiDomain, ".") {
		return "", errInvalid
	}

	email := localPart + "@" + asciiDomain
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailLength {
		return "", errInvalid
	}
	return email, nil
}
