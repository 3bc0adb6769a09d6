package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func getInvitePage(server *test.Server, inviteCode string) string {
	return string(server.NewClient("").Get("/join/" + url.PathEscape(inviteCode)).RequireStatus(http.StatusOK).Body)
}

func TestConfigReportsTheSettings(t *testing.T) {
	server := test.NewServer(t, test.WithSetting("PUSH_RELAY_URL", ""), test.WithSetting("LOCATION_CHECK_TIMEOUT", "20s"))

	settings := test.Decode[api.ServerConfig](server.NewClient("").Get("/config"), http.StatusOK)

	require.Equal(t, api.ServerConfig{IsPushEnabled: false, LocationCheckTimeoutSeconds: 20}, settings)
}

func TestInvitePageLinksTheNormalizedCodeToTheApp(t *testing.T) {
	require.Contains(t, getInvitePage(test.NewServer(t), "k7m-2qx."), `href="porchlight://join/K7M2QX"`)
}

func TestInvitePageIsTheSameWhetherOrNotTheGroupExists(t *testing.T) {
	server := test.NewServer(t)
	inviteCode := server.SignIn("Ana").CreateGroup("Flat 4").InviteCode
	const unusedCode = "L0L0L0"

	require.Equal(t, strings.ReplaceAll(getInvitePage(server, unusedCode), unusedCode, inviteCode), getInvitePage(server, inviteCode))
}

func TestInvitePageDoesNotRepeatAMalformedCode(t *testing.T) {
	page := getInvitePage(test.NewServer(t), "<marquee>")

	require.Contains(t, page, "This link is incomplete")
	require.NotContains(t, strings.ToLower(page), "marquee")
}
