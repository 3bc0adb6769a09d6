package text_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/text"
)

// textCase expects a refusal if Expected is nil.
type textCase struct {
	Title    string
	Input    string
	Expected *string
}

type sharedCases struct {
	MaxNameLength        int
	Names, Codes, Emails []textCase
}

func readSharedCases(t *testing.T) sharedCases {
	content, err := os.ReadFile("testdata/cases.json")
	require.NoError(t, err)
	var cases sharedCases
	require.NoError(t, json.Unmarshal(content, &cases))
	return cases
}

func runCases(t *testing.T, cases []textCase, parse func(input string) (string, error)) {
	require.NotEmpty(t, cases)
	for _, testCase := range cases {
		t.Run(testCase.Title, func(t *testing.T) {
			actual, err := parse(testCase.Input)

			if testCase.Expected == nil {
				require.True(t, apierror.HasCode(err, api.ErrorCodeInvalidRequest), "accepted as %q", actual)
				return
			}
			require.NoError(t, err)
			require.Equal(t, *testCase.Expected, actual)
		})
	}
}

func TestParseName(t *testing.T) {
	cases := readSharedCases(t)
	runCases(t, cases.Names, func(input string) (string, error) { return text.ParseName("name", input, cases.MaxNameLength) })
}

func TestNormalizeCode(t *testing.T) {
	runCases(t, readSharedCases(t).Codes, func(input string) (string, error) { return text.NormalizeCode(input), nil })
}

func TestParseEmail(t *testing.T) {
	runCases(t, readSharedCases(t).Emails, text.ParseEmail)
}

func TestParseEmailConvertsTheDomainToPunycode(t *testing.T) {
	email, err := text.ParseEmail("sam@Bücher.example")

	require.NoError(t, err)
	require.Equal(t, "sam@xn--bcher-kva.example", email)
}

func TestParseOptionalNameTreatsInvisibleInputAsAbsent(t *testing.T) {
	name, err := text.ParseOptionalName("placeLabel", new(" \u200b"), 40)

	require.NoError(t, err)
	require.Nil(t, name)
}
