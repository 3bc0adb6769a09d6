package auth_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/event"
	"porchlight/server/internal/mail"
	"porchlight/server/test"
)

const email = "sam@example.com"

func postCodeRequest(server *test.Server, address string) *test.Response {
	return server.NewClient("").Post("/auth/request-code", api.SignInCodeRequest{Email: address})
}

func requestCode(server *test.Server) string {
	postCodeRequest(server, email).RequireStatus(http.StatusNoContent)
	return server.Mail.GetLastCode(email)
}

func postCode(server *test.Server, code string) *test.Response {
	return server.NewClient("").Post("/auth/verify", api.SignInRequest{Email: email, VerificationCode: code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func postWrongCodes(server *test.Server, code string, attemptCount int) {
	for range attemptCount {
		postCode(server, getWrongCode(code)).RequireError(http.StatusForbidden, api.ErrorCodeVerificationCodeIncorrect)
	}
}

// countErrorCodes posts code 50 times at once. A success counts under "".
func countErrorCodes(server *test.Server, code string) map[api.ErrorCode]int {
	responses := make([]*test.Response, 50)
	test.SendConcurrently(len(responses), func(index int) *test.Response {
		responses[index] = postCode(server, code)
		return responses[index]
	})

	countsByCode := map[api.ErrorCode]int{}
	for _, response := range responses {
		countsByCode[test.Decode[api.Error](response, response.Status).Code]++
	}
	return countsByCode
}

func TestFirstSignInCreatesAnAccountWithoutAProfile(t *testing.T) {
	server := test.NewServer(t)

	result := test.Decode[api.SignInResult](postCode(server, requestCode(server)), http.StatusOK)

	require.Equal(t, email, result.User.Email)
	require.Nil(t, result.User.DisplayName)
	require.Equal(t, result.User, test.Decode[api.User](server.NewClient(result.Token).Get("/me"), http.StatusOK))
}

func TestLaterSignInReturnsTheSameAccount(t *testing.T) {
	server := test.NewServer(t)
	expected := server.SignIn("Sam").GetAccount()
	server.Clock.Advance(time.Hour)

	actual := test.Decode[api.SignInResult](postCode(server, requestCode(server)), http.StatusOK).User

	expected.SessionID = actual.SessionID
	require.Equal(t, expected, actual)
}

func TestSpellingsOfAnAddressShareOneAccountAndOneLimit(t *testing.T) {
	server := test.NewServer(t)

	postCodeRequest(server, " Sam@Example.COM ").RequireStatus(http.StatusNoContent)

	postCodeRequest(server, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeVerificationCodeRecent)
	postCode(server, server.Mail.GetLastCode(email)).RequireStatus(http.StatusOK)
}

func TestKnownAndUnknownAddressesGetTheSameResponses(t *testing.T) {
	server := test.NewServer(t)
	server.SignIn("Sam")
	server.Clock.Advance(time.Hour)
	listResponses := func(address string) []string {
		guess := server.NewClient("").Post("/auth/verify", api.SignInRequest{Email: address, VerificationCode: "123456"})
		return []string{string(guess.Body), string(postCodeRequest(server, address).Body), string(postCodeRequest(server, address).Body)}
	}

	require.Equal(t, listResponses("nobody@example.com"), listResponses(email))
}

func TestCodeIsAcceptedAsPasted(t *testing.T) {
	server := test.NewServer(t)
	code := requestCode(server)
	arabicDigits := strings.Map(func(digit rune) rune { return digit - '0' + '٠' }, code[3:])

	postCode(server, " "+code[:3]+"-"+arabicDigits+"\n").RequireStatus(http.StatusOK)
}

func TestCodeAndAddressAreNotStoredAsText(t *testing.T) {
	server := test.NewServer(t)

	code := requestCode(server)

	for table, rows := range server.DumpTables() {
		require.NotContains(t, rows, `"`+code+`"`, table)
		require.NotContains(t, rows, email, table)
	}
}

func TestCodeIsValidForTenMinutes(t *testing.T) {
	expectedStatusesByDelay := map[time.Duration]int{10*time.Minute - time.Second: http.StatusOK, 10 * time.Minute: http.StatusForbidden}
	for delay, expectedStatus := range expectedStatusesByDelay {
		server := test.NewServer(t)
		code := requestCode(server)

		server.Clock.Advance(delay)

		postCode(server, code).RequireStatus(expectedStatus)
	}
}

func TestCodeSignsInOnceUnderConcurrency(t *testing.T) {
	server := test.NewServer(t)

	countsByCode := countErrorCodes(server, requestCode(server))

	require.Equal(t, 1, countsByCode[""])
	require.Equal(t, 49, countsByCode[api.ErrorCodeVerificationCodeExpired])
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	server := test.NewServer(t)
	previousCode := requestCode(server)
	for server.Mail.GetLastCode(email) == previousCode {
		server.Clock.Advance(30 * time.Second)
		requestCode(server)
	}

	postCode(server, previousCode).RequireError(http.StatusForbidden, api.ErrorCodeVerificationCodeIncorrect)
}

func TestWrongCodeReportsTheRemainingAttempts(t *testing.T) {
	server := test.NewServer(t)

	refusal := postCode(server, getWrongCode(requestCode(server))).RequireError(http.StatusForbidden, api.ErrorCodeVerificationCodeIncorrect)

	require.Equal(t, 4, *refusal.AttemptsRemaining)
}

func TestCorrectCodeIsRefusedAfterFiveWrongOnes(t *testing.T) {
	server := test.NewServer(t)
	code := requestCode(server)
	postWrongCodes(server, code, 5)

	postCode(server, code).RequireError(http.StatusForbidden, api.ErrorCodeVerificationCodeExpired)
}

func TestConcurrentGuessesGetFiveComparisons(t *testing.T) {
	server := test.NewServer(t)

	countsByCode := countErrorCodes(server, getWrongCode(requestCode(server)))

	require.Equal(t, 5, countsByCode[api.ErrorCodeVerificationCodeIncorrect])
}

func TestIncompleteCodeUsesNoAttempt(t *testing.T) {
	server := test.NewServer(t)
	code := requestCode(server)
	for range 5 {
		postCode(server, code[:5]).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}

	postCode(server, code).RequireStatus(http.StatusOK)
}

func TestNewCodeDoesNotResetTheTenFailuresAnHour(t *testing.T) {
	server := test.NewServer(t)
	for range 2 {
		postWrongCodes(server, requestCode(server), 5)
		server.Clock.Advance(time.Minute)
	}

	refusal := postCode(server, requestCode(server)).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	server.Clock.Advance(time.Duration(*refusal.RetryAfterSeconds) * time.Second)
	postCode(server, requestCode(server)).RequireStatus(http.StatusOK)
}

func TestSuccessfulSignInsDoNotCountAsFailures(t *testing.T) {
	phone := test.NewServer(t).SignIn("Sam")

	for range 11 {
		phone = phone.SignInAgain()
	}

	phone.Get("/me").RequireStatus(http.StatusOK)
}

func TestSecondCodeWaitsThirtySeconds(t *testing.T) {
	server := test.NewServer(t)
	requestCode(server)
	server.Clock.Advance(10 * time.Second)

	response := postCodeRequest(server, email)

	require.Equal(t, 20, *response.RequireError(http.StatusTooManyRequests, api.ErrorCodeVerificationCodeRecent).RetryAfterSeconds)
	require.Equal(t, "20", response.Header.Get("Retry-After"))
}

func TestFailedMailCanBeRetriedAtOnce(t *testing.T) {
	server := test.NewServer(t)
	server.Mail.Intercept(func(context.Context) error { return errors.New("connection refused") })
	postCodeRequest(server, email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	server.Mail.Intercept(nil)

	postCode(server, requestCode(server)).RequireStatus(http.StatusOK)
}

func TestAddressUnknownToItsMailServerIsInvalid(t *testing.T) {
	server := test.NewServer(t)
	server.Mail.Intercept(func(context.Context) error { return mail.ErrUnknownRecipient })

	postCodeRequest(server, email).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestPINResetCodeDoesNotSignIn(t *testing.T) {
	server := test.NewServer(t)
	sam := server.SignIn("Sam")
	sam.SetPIN("1234")
	sam.Post("/me/pin/request-reset-code", nil).RequireStatus(http.StatusNoContent)

	postCode(server, server.Mail.GetLastCode(email)).RequireError(http.StatusForbidden, api.ErrorCodeVerificationCodeExpired)
}

func TestFirstSignInIsNotAnnounced(t *testing.T) {
	sam := test.NewServer(t).SignIn("Sam")

	require.Empty(t, sam.ListMail())
	require.Empty(t, sam.ListPushes(api.PushTypeSessionStart))
}

func TestNewSignInIsAnnouncedByEventPushAndMail(t *testing.T) {
	server := test.NewServer(t)
	firstPhone := server.SignIn("Sam")
	socket := firstPhone.ConnectSocket()
	server.Clock.Advance(time.Minute)
	request := api.SignInRequest{Email: email, VerificationCode: requestCode(server), DeviceName: new("Pixel 9")}

	result := test.Decode[api.SignInResult](server.NewClient("").Post("/auth/verify", request), http.StatusOK)

	events := test.TakePayloads[api.AccountEvent](socket, event.NameAccount)
	require.Len(t, events, 1)
	require.Equal(t, "Pixel 9", events[0].NewSession.DeviceName)
	pushes := firstPhone.ListPushes(api.PushTypeSessionStart)
	require.Len(t, pushes, 1)
	require.Equal(t, result.User.SessionID, *pushes[0].ExcludedSessionID)
	messages := firstPhone.ListMail()
	require.Len(t, messages, 1)
	require.Contains(t, messages[0].Paragraphs[0], "Pixel 9")
}

func TestUsedCodeIsNotReportedAsRecent(t *testing.T) {
	server := test.NewServer(t)
	postCode(server, requestCode(server)).RequireStatus(http.StatusOK)

	response := postCodeRequest(server, email)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
