package checkin_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/push"
	"porchlight/server/test"
)

func TestPromptStatesWhatTheTimeoutWillDo(t *testing.T) {
	t.Parallel()
	const noShare = `Flat 4 will see "No answer". Your location won't be shared.`
	for _, testCase := range []struct {
		capability      api.TimeoutShareCapability
		isSwitchEnabled bool
		expected        string
	}{
		{api.TimeoutShareCapabilityBackground, true, "this phone will try to share your location once with Flat 4, even while locked."},
		{api.TimeoutShareCapabilityForeground, true, "this phone shares your location once with Flat 4, but only if Porchlight is open on it."},
		{api.TimeoutShareCapabilityNone, true, noShare},
		{api.TimeoutShareCapabilityBackground, false, noShare},
	} {
		t.Run(fmt.Sprintf("capability %s, switch %t", testCase.capability, testCase.isSwitchEnabled), func(t *testing.T) {
			f := test.NewGroupFixture(t)
			registerCapability(f.Ana, testCase.capability)
			f.Ana.SetTimeoutShareEnabled(f.Group.ID, testCase.isSwitchEnabled)

			f.Ben.RequestCheck(f.Group.ID, f.Ana)

			prompt := getPrompt(t, f.Ana)
			require.Equal(t, "Ben asks you to check in", prompt.Title)
			require.Equal(t, "If you don't answer within 5 minutes, "+testCase.expected, prompt.Body)
		})
	}
}

func TestPromptOnASparePhoneDescribesTheMainPhone(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	registerCapability(f.Ana.SignInAgain(), api.TimeoutShareCapabilityBackground)

	f.Ben.RequestCheck(f.Group.ID, f.Ana)

	require.Contains(t, getPrompt(t, f.Ana).Body, "your main phone will try to share")
}

func registerCapability(phone *test.User, capability api.TimeoutShareCapability) {
	registration := api.PushRegistration{Platform: api.PushPlatformIos, Token: phone.SessionID.String(), TimeoutShareCapability: capability}
	phone.Put("/me/push-registration", registration).RequireStatus(http.StatusNoContent)
}

// getPrompt returns the one prompt that is addressed to phone's session.
func getPrompt(t *testing.T, phone *test.User) push.Message {
	t.Helper()
	prompts := slices.DeleteFunc(phone.ListPushes(api.PushTypeLocationCheck), func(prompt push.Message) bool {
		isForAnotherPhone := prompt.SessionID != nil && *prompt.SessionID != phone.SessionID
		return isForAnotherPhone || (prompt.ExcludedSessionID != nil && *prompt.ExcludedSessionID == phone.SessionID)
	})
	require.Len(t, prompts, 1)
	return prompts[0]
}

func TestCancelReplacesThePromptOnTheTargetsPhonesOnce(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	promptCount := len(f.Ana.ListPushes(api.PushTypeLocationCheck))

	f.postCancel(f.Ben).RequireStatus(http.StatusOK)
	f.postCancel(f.Ben).RequireStatus(http.StatusOK)

	replacements := f.Ana.ListPushes(api.PushTypeLocationCheck)[promptCount:]
	require.Len(t, replacements, 1)
	require.Equal(t, f.check.ID, replacements[0].ID)
	require.Equal(t, "Ben cancelled their check", replacements[0].Title)
}

func TestAnswerReplacesThePromptOnTheTargetsOtherPhones(t *testing.T) {
	t.Parallel()
	f := newPendingCheckFixture(t)
	promptCount := len(f.Ana.ListPushes(api.PushTypeLocationCheck))

	f.Ana.CheckIn(f.Group.ID)

	replacements := f.Ana.ListPushes(api.PushTypeLocationCheck)[promptCount:]
	require.Len(t, replacements, 1)
	require.Equal(t, f.check.ID, replacements[0].ID)
	require.Equal(t, &f.Ana.SessionID, replacements[0].ExcludedSessionID)
	require.Equal(t, "You checked in on another phone", replacements[0].Title)
}

func TestUndeliveredPromptIsNotSentOnceItIsReplaced(t *testing.T) {
	t.Parallel()
	for expectedTitle, resolveCheck := range map[string]func(f checkFixture){
		"Ben cancelled their check":       func(f checkFixture) { f.postCancel(f.Ben).RequireStatus(http.StatusOK) },
		"You checked in on another phone": func(f checkFixture) { f.Ana.CheckIn(f.Group.ID) },
	} {
		t.Run(expectedTitle, func(t *testing.T) {
			f := newPendingCheckFixture(t)

			resolveCheck(f)

			pushes := f.Ana.ListPushes(api.PushTypeLocationCheck)
			require.Len(t, pushes, 1)
			require.Equal(t, expectedTitle, pushes[0].Title)
		})
	}
}

func TestCheckWithTheIDOfAnAlertDoesNotDiscardItsPush(t *testing.T) {
	t.Parallel()
	f := test.NewGroupFixture(t)
	sosID := f.Ben.StartSOS()
	f.Ben.Post("/location-checks", api.LocationCheckRequest{ID: sosID, GroupID: f.Group.ID, TargetID: f.Ana.ID}).RequireStatus(http.StatusCreated)

	f.Ana.CheckIn(f.Group.ID)

	require.Len(t, f.Ana.ListPushes(api.PushTypeSOSStart), 1)
}
