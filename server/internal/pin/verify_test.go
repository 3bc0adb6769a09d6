package pin_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/pin"
	"porchlight/server/test"
)

func TestWrongEntriesCountDownAndTheFifthStartsTheLock(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	for _, expectedRemaining := range []int{4, 3, 2, 1} {
		refusal := requireIncorrect(postCancel(user, sosID, wrongPIN))
		require.Equal(t, &expectedRemaining, refusal.AttemptsRemaining)
		require.Nil(t, refusal.RetryAfterSeconds)
	}

	refusal := requireIncorrect(postCancel(user, sosID, wrongPIN))

	require.Equal(t, new(0), refusal.AttemptsRemaining)
	require.Equal(t, new(60), refusal.RetryAfterSeconds)
	require.Equal(t, new(user.Server.Now().Add(time.Minute)), user.GetAccount().PINLockedUntil)
}

func TestRightPINIsRefusedDuringTheLockAndTheSOSStaysActive(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	enterWrongPINs(user, sosID, pin.MaxAttempts)
	user.Server.Clock.Advance(59 * time.Second)

	refusal := requireLocked(postCancel(user, sosID, rightPIN))

	require.Equal(t, new(1), refusal.RetryAfterSeconds)
	require.Equal(t, api.SOSStateActive, user.GetSOS(sosID).State)
}

func TestEntriesDuringTheLockDoNotExtendIt(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	enterWrongPINs(user, sosID, pin.MaxAttempts)
	user.Server.Clock.Advance(30 * time.Second)
	requireLocked(postCancel(user, sosID, wrongPIN))
	user.Server.Clock.Advance(30 * time.Second)

	postCancel(user, sosID, rightPIN).RequireStatus(http.StatusNoContent)
}

func TestLockEndsWithFiveNewAttempts(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	enterWrongPINs(user, sosID, pin.MaxAttempts)
	user.Server.Clock.Advance(pin.LockDuration)

	enterWrongPINs(user, sosID, pin.MaxAttempts)

	requireLocked(postCancel(user, sosID, rightPIN))
}

func TestRightPINAsTheFifthEntryResetsTheCounter(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	enterWrongPINs(user, sosID, pin.MaxAttempts-1)

	postCancel(user, sosID, rightPIN).RequireStatus(http.StatusNoContent)

	require.Equal(t, new(4), requireIncorrect(postRemoval(user, wrongPIN)).AttemptsRemaining)
}

func TestMissingDigestIsNotAnAttempt(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()

	for range pin.MaxAttempts + 1 {
		require.Equal(t, new(5), requireIncorrect(user.PostSOSCancel(sosID, api.SOSCancelRequest{})).AttemptsRemaining)
	}
}

func TestRequestRefusedDuringAnSOSIsNotAnAttempt(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()

	for _, response := range []*test.Response{postVerification(user, wrongPIN), putNewPIN(user, wrongPIN), postRemoval(user, wrongPIN)} {
		response.RequireError(http.StatusConflict, api.ErrorCodeSOSActive)
	}

	require.Equal(t, new(4), requireIncorrect(postCancel(user, sosID, wrongPIN)).AttemptsRemaining)
}

func TestOneCounterCoversCancelVerificationChangeAndRemoval(t *testing.T) {
	user := newUserWithPIN(t)
	enterWrongPINs(user, uuid.New(), pin.MaxAttempts-3)
	requireIncorrect(postVerification(user, wrongPIN))
	requireIncorrect(putNewPIN(user, wrongPIN))
	requireIncorrect(postRemoval(user, wrongPIN))

	requireLocked(postVerification(user, rightPIN))
	requireLocked(putNewPIN(user, rightPIN))
	requireLocked(postRemoval(user, rightPIN))
	requireLocked(postCancel(user, user.StartSOS(), rightPIN))
}

// A comparison of a wrong digest answers 403, and only a request that makes none answers 429.
func TestFiftyConcurrentWrongPINsGetFiveComparisons(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	phones := []*test.User{user, user.UseInstance(user.Server.StartInstance())}

	countsByStatus := test.SendConcurrently(50, func(index int) *test.Response {
		return postCancel(phones[index%len(phones)], sosID, wrongPIN)
	})

	require.Equal(t, map[int]int{http.StatusForbidden: 5, http.StatusTooManyRequests: 45}, countsByStatus)
}

func TestLockSurvivesAServerRestart(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	enterWrongPINs(user, sosID, pin.MaxAttempts)

	userAfterRestart := user.UseInstance(user.Server.StartInstance())

	requireLocked(postCancel(userAfterRestart, sosID, rightPIN))
}

func TestLockAppliesToANewSession(t *testing.T) {
	user := newUserWithPIN(t)
	sosID := user.StartSOS()
	enterWrongPINs(user, sosID, pin.MaxAttempts)

	requireLocked(postCancel(user.SignInAgain(), sosID, rightPIN))
}
