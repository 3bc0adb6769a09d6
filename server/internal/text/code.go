package text

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeCode turns a typed or pasted code into upper case with ASCII digits, and removes its
// spaces, dashes and invisible characters. It does not check the length or the alphabet.
func NormalizeCode(input string) string {
	return strings.Map(func(r rune) rune {
		switch {
		case unicode.In(r, unicode.White_Space, unicode.Dash, unicode.Cc, unicode.Cf):
			return -1
		case unicode.IsDigit(r):
			return convertDigitToASCII(r)
		default:
			return unicode.ToUpper(r)
		}
	}, norm.NFKC.String(input))
}

// convertDigitToASCII relies on Unicode encoding decimal digits in complete runs from 0 to 9.
func convertDigitToASCII(digit rune) rune {
	runStart := digit
	for unicode.IsDigit(runStart - 1) {
		runStart--
	}
	return '0' + (digit-runStart)%10
}
