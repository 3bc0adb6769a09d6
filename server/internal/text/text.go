// Package text normalizes what people type or paste. The app applies the same rules, and the
// tests of both sides read testdata/cases.json.
package text

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"porchlight/server/internal/apierror"
)

const (
	byteOrderMark = '\uFEFF'
	brailleBlank  = '\u2800'
)

// Normalize removes control and bidirectional-override characters, applies NFC and trims.
func Normalize(input string) string {
	return strings.TrimFunc(norm.NFC.String(removeRunes(input, isControl)), func(r rune) bool {
		return unicode.IsSpace(r) || r == byteOrderMark
	})
}

// ParseName returns the normalized input. It returns invalid_request for field if the result is
// invisible or has more than maxLength code points.
func ParseName(field, input string, maxLength int) (string, error) {
	name, err := ParseOptionalName(field, &input, maxLength)
	if err != nil {
		return "", err
	}
	if name == nil {
		return "", apierror.NewInvalid(field, "must contain a visible character")
	}
	return *name, nil
}

// ParseOptionalName is ParseName for an optional field: a nil or invisible input yields nil.
func ParseOptionalName(field string, input *string, maxLength int) (*string, error) {
	if input == nil {
		return nil, nil
	}
	name := Normalize(*input)
	if !strings.ContainsFunc(name, isVisible) {
		return nil, nil
	}
	if utf8.RuneCountInString(name) > maxLength {
		return nil, apierror.NewInvalid(field, fmt.Sprintf("must have at most %d characters", maxLength))
	}
	return &name, nil
}

func removeRunes(input string, shouldRemove func(rune) bool) string {
	return strings.Map(func(r rune) rune {
		if shouldRemove(r) {
			return -1
		}
		return r
	}, input)
}

func isControl(r rune) bool {
	isBidirectionalOverride := (r >= '\u202A' && r <= '\u202E') || (r >= '\u2066' && r <= '\u2069')
	return isBidirectionalOverride || unicode.IsControl(r)
}

func isVisible(r rune) bool {
	return r != brailleBlank &&
		!unicode.In(r, unicode.White_Space, unicode.Cf, unicode.Mark, unicode.Other_Default_Ignorable_Code_Point)
}
