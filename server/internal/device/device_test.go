package device_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func TestTestAlertGoesToTheCallingPhoneOnly(t *testing.T) {
	server := test.NewServer(t)
	ana, ben := server.SignIn("Ana"), server.SignIn("Ben")
	ana.CreateGroup("Flat 4", ben)
	ana.RegisterPush(api.PushPlatformIos, "token")

	ana.Post("/me/test-alert", nil).RequireStatus(http.StatusNoContent)

	pushes := ana.ListPushes(api.PushTypeSOSTest)
	require.Len(t, pushes, 1)
	require.Equal(t, ana.SessionID, *pushes[0].SessionID)
	require.Empty(t, ben.ListPushes(api.PushTypeSOSTest))
}

func TestTestAlertIsRefusedWithoutAToken(t *testing.T) {
	firstPhone := test.NewServer(t).SignIn("Ana")
	firstPhone.RegisterPush(api.PushPlatformIos, "token")

	firstPhone.SignInAgain().Post("/me/test-alert", nil).RequireError(http.StatusConflict, api.ErrorCodePushUnavailable)
}

func TestTestAlertIsRefusedWithoutARelay(t *testing.T) {
	ana := test.NewServer(t, test.WithSetting("PUSH_RELAY_URL", "")).SignIn("Ana")
	ana.RegisterPush(api.PushPlatformIos, "token")

	ana.Post("/me/test-alert", nil).RequireError(http.StatusConflict, api.ErrorCodePushUnavailable)
}
