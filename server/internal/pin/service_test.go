package pin_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"porchlight/server/api"
	"porchlight/server/internal/emailcode"
	"porchlight/server/internal/event"
	"porchlight/server/internal/model"
	"porchlight/server/internal/pin"
	"porchlight/server/test"
)

func requestResetCode(user *test.User) string {
	user.Server.Clock.Advance(emailcode.ResendInterval)
	user.Post("/me/pin/request-reset-code", nil).RequireStatus(http.StatusNoContent)
	return user.Server.Mail.GetLastCode(user.Email)
}

func postReset(user *test.User, code string) *test.Response {
	return user.Post("/me/pin/reset", api.PINResetRequest{VerificationCode: code})
}

func TestServerStoresBcryptOfTheDigestAndReturnsOnlyTheSalt(t *testing.T) {
	user, request := newUserWithPIN(t), test.NewPINRequest(rightPIN)

	var stored model.User
	require.NoError(t, user.Server.DB.Take(&stored).Error)

	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(*stored.PINHash), []byte(request.PINDigest)))
	require.Equal(t, &request.PINSalt, user.GetAccount().PINSalt)
	require.NotContains(t, string(user.Get("/me").Body), *stored.PINHash)
}

func TestRawPINIsRefusedAsADigest(t *testing.T) {
	user := newUserWithPIN(t)

	response := user.Post("/me/pin/remove", api.PINRemovalRequest{CurrentPINDigest: rightPIN})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestRightPINCancelsAnSOS(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()

	postCancel(user, sosID, rightPIN).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.SOSStateCancelled, user.GetSOS(sosID).State)
}

func TestVerificationAcceptsTheRightPINAndKeepsIt(t *testing.T) {
	user := newUserWithPIN(t)

	postVerification(user, rightPIN).RequireStatus(http.StatusNoContent)

	requireIncorrect(postVerification(user, wrongPIN))
}

func TestVerificationSucceedsWithoutAPIN(t *testing.T) {
	t.Parallel()

	postVerification(test.NewServer(t).SignIn("Ana"), wrongPIN).RequireStatus(http.StatusNoContent)
}

func TestChangeReplacesThePIN(t *testing.T) {
	user := newUserWithPIN(t)

	putNewPIN(user, rightPIN).RequireStatus(http.StatusNoContent)

	requireIncorrect(postRemoval(user, rightPIN))
	postRemoval(user, newPIN).RequireStatus(http.StatusNoContent)
}

func TestChangeTakesTheCurrentPIN(t *testing.T) {
	user := newUserWithPIN(t)

	requireIncorrect(user.Put("/me/pin", test.NewPINRequest(newPIN)))
	requireIncorrect(putNewPIN(user, wrongPIN))

	postRemoval(user, rightPIN).RequireStatus(http.StatusNoContent)
}

func TestRemovalLetsAnSOSBeCancelledWithoutAPIN(t *testing.T) {
	user := newUserWithPIN(t)

	postRemoval(user, rightPIN).RequireStatus(http.StatusNoContent)

	require.Nil(t, user.GetAccount().PINSalt)
	user.CancelSOS(user.StartSOS())
}

func TestRepeatedRemovalSucceeds(t *testing.T) {
	user := newUserWithPIN(t)
	postRemoval(user, rightPIN).RequireStatus(http.StatusNoContent)

	postRemoval(user, rightPIN).RequireStatus(http.StatusNoContent)
}

func TestChangeIsAnnouncedToTheAccountsOtherPhones(t *testing.T) {
	user := newUserWithPIN(t)
	socket := user.SignInAgain().ConnectSocket()

	putNewPIN(user, rightPIN).RequireStatus(http.StatusNoContent)

	require.Equal(t, []event.Name{event.NameAccount}, socket.TakeEvents().ListNames())
}

func TestResetCodeRemovesALockedPIN(t *testing.T) {
	user := newUserWithPIN(t)
	enterWrongPINs(user, uuid.New(), pin.MaxAttempts)

	postReset(user, requestResetCode(user)).RequireStatus(http.StatusNoContent)

	account := user.GetAccount()
	require.Nil(t, account.PINSalt)
	require.Nil(t, account.PINLockedUntil)
}

func TestWrongResetCodeKeepsThePIN(t *testing.T) {
	user := newUserWithPIN(t)
	wrongCode := "000000"
	if requestResetCode(user) == wrongCode {
		wrongCode = "111111"
	}

	postReset(user, wrongCode).RequireError(http.StatusForbidden, api.ErrorCodeVerificationCodeIncorrect)

	require.NotNil(t, user.GetAccount().PINSalt)
}

func TestResetCodeWorksOnce(t *testing.T) {
	user := newUserWithPIN(t)
	code := requestResetCode(user)
	postReset(user, code).RequireStatus(http.StatusNoContent)
	user.SetPIN(newPIN)

	postReset(user, code).RequireStatus(http.StatusForbidden)
}

func TestResetCodeRequestedBeforeAnSOSDoesNotWorkDuringIt(t *testing.T) {
	user := newUserWithPIN(t)
	code := requestResetCode(user)
	user.StartSOS()

	postReset(user, code).RequireError(http.StatusConflict, api.ErrorCodeSOSActive)

	require.NotNil(t, user.GetAccount().PINSalt)
}
