package push_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/push"
	"porchlight/server/test"
)

const (
	deviceToken      = "device-token"
	failingToken     = "failing-token"
	acceptedResponse = `{"success":"ok","counts":1,"logs":[]}`
)

var subjectID = uuid.MustParse("00000000-0000-4000-8000-000000000001")

type relayFixture struct {
	t       *testing.T
	phone   *test.User
	gateway *push.RelayGateway
	entries chan string
}

// newRelayFixture registers one phone, and starts a relay that answers with responseBody,
// except for failingToken.
func newRelayFixture(t *testing.T, platform api.PushPlatform, responseBody string) relayFixture {
	entries := make(chan string, 10)
	routes := http.NewServeMux()
	routes.HandleFunc("POST /api/push", func(writer http.ResponseWriter, request *http.Request) {
		var body struct{ Notifications []json.RawMessage }
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		for _, entry := range body.Notifications {
			entries <- string(entry)
			if strings.Contains(string(entry), failingToken) {
				writer.WriteHeader(http.StatusBadGateway)
			}
		}
		_, _ = io.WriteString(writer, responseBody)
	})
	relay := httptest.NewServer(routes)
	t.Cleanup(relay.Close)

	server := test.NewServer(t)
	phone := server.SignIn("Ana")
	phone.RegisterPush(platform, deviceToken)
	gateway := push.NewRelayGateway(push.NewTokenStore(server.DB), relay.URL, "app.porchlight")
	return relayFixture{t: t, phone: phone, gateway: gateway, entries: entries}
}

func (f relayFixture) sendMessage(message push.Message) error {
	message.ID = subjectID
	message.ExpiresAt = test.StartTime.Add(time.Hour)
	return f.gateway.Send(f.t.Context(), f.phone.ID, message)
}

func newFailureResponse(reason string) string {
	return `{"success":"ok","counts":1,"logs":[{"type":"failed-push","error":"` + reason + `"}]}`
}

var sosMessage = push.Message{Type: api.PushTypeSOSStart, Title: "SOS", Body: "Ana needs help"}

func TestSendUsesTheFormatOfEachPlatform(t *testing.T) {
	wakeUpMessage := push.Message{Type: api.PushTypeLocationCheckExpired}
	id := `"` + subjectID.String() + `"`
	cases := map[string]struct {
		platform api.PushPlatform
		message  push.Message
		expected string
	}{
		"an iOS SOS is time-sensitive, with its own sound": {api.PushPlatformIos, sosMessage, `{
			"platform":1, "tokens":["device-token"], "topic":"app.porchlight", "push_type":"alert", "priority":"high",
			"title":"SOS", "message":"Ana needs help", "sound":"sos_alarm.wav", "interruption_level":"time-sensitive",
			"collapse_id":` + id + `, "expiration":1803906000, "data":{"body":{"type":"sos:start","id":` + id + `}}}`},
		"an iOS wake-up is a background push": {api.PushPlatformIos, wakeUpMessage, `{
			"platform":1, "tokens":["device-token"], "topic":"app.porchlight", "push_type":"background", "priority":"normal",
			"content_available":true, "expiration":1803906000, "data":{"body":{"type":"locationCheck:expired","id":` + id + `}}}`},
		"an Android SOS is a data message on its own channel": {api.PushPlatformAndroid, sosMessage, `{
			"platform":2, "tokens":["device-token"], "android":{"priority":"high","ttl":"3600s"},
			"data":{"title":"SOS","message":"Ana needs help","channelId":"sos","tag":` + id + `,"body":{"type":"sos:start","id":` + id + `}}}`},
		"an Android wake-up has no text": {api.PushPlatformAndroid, wakeUpMessage, `{
			"platform":2, "tokens":["device-token"], "android":{"priority":"high","ttl":"3600s"},
			"data":{"body":{"type":"locationCheck:expired","id":` + id + `}}}`},
	}
	for title, testCase := range cases {
		t.Run(title, func(t *testing.T) {
			f := newRelayFixture(t, testCase.platform, acceptedResponse)

			require.NoError(t, f.sendMessage(testCase.message))

			require.JSONEq(t, testCase.expected, <-f.entries)
		})
	}
}

func TestSendSelectsThePhonesOfTheMessage(t *testing.T) {
	f := newRelayFixture(t, api.PushPlatformIos, acceptedResponse)
	f.phone.SignInAgain().RegisterPush(api.PushPlatformAndroid, "second-token")

	require.NoError(t, f.sendMessage(push.Message{SessionID: &f.phone.SessionID}))
	require.Contains(t, <-f.entries, deviceToken)
	require.NoError(t, f.sendMessage(push.Message{ExcludedSessionID: &f.phone.SessionID}))
	require.Contains(t, <-f.entries, "second-token")
	require.NoError(t, f.sendMessage(sosMessage))
	require.Len(t, f.entries, 2)
}

func TestSendReportsTheReachedPhonesSoThatARetrySkipsThem(t *testing.T) {
	f := newRelayFixture(t, api.PushPlatformIos, acceptedResponse)
	f.phone.SignInAgain().RegisterPush(api.PushPlatformIos, failingToken)
	var partialErr *push.PartialDeliveryError
	require.ErrorAs(t, f.sendMessage(sosMessage), &partialErr)
	require.Equal(t, []uuid.UUID{f.phone.SessionID}, partialErr.DeliveredSessionIDs)

	require.Error(t, f.sendMessage(push.Message{DeliveredSessionIDs: partialErr.DeliveredSessionIDs}))

	require.Len(t, f.entries, 3)
}

func TestSendRemovesADeadToken(t *testing.T) {
	f := newRelayFixture(t, api.PushPlatformIos, newFailureResponse("Unregistered"))

	require.NoError(t, f.sendMessage(sosMessage))
	require.NoError(t, f.sendMessage(sosMessage))

	require.Len(t, f.entries, 1)
}

func TestSendFailsAndKeepsTheToken(t *testing.T) {
	responsesByCause := map[string]string{
		"the relay is misconfigured":   newFailureResponse("BadDeviceToken"),
		"the relay cannot reach APNs":  newFailureResponse("Post /3/device/" + deviceToken + ": timeout"),
		"the platform is disabled":     `{"success":"ok","counts":0,"logs":[]}`,
		"something else has responded": "<html>",
	}
	for cause, response := range responsesByCause {
		t.Run(cause, func(t *testing.T) {
			f := newRelayFixture(t, api.PushPlatformIos, response)

			err := f.sendMessage(sosMessage)

			require.Error(t, err)
			require.NotContains(t, err.Error(), deviceToken)
			require.Contains(t, f.phone.Server.DumpTables()["sessions"], deviceToken)
		})
	}
}

func TestPhoneReceivesNothingMoreForAnAccount(t *testing.T) {
	actionsByCause := map[string]func(phone *test.User){
		"after unregistering": func(phone *test.User) { phone.Delete("/me/push-registration").RequireStatus(http.StatusNoContent) },
		"after signing out":   func(phone *test.User) { phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent) },
		"after another account registers its token": func(phone *test.User) {
			phone.Server.SignIn("Ben").RegisterPush(api.PushPlatformIos, deviceToken)
		},
	}
	for cause, action := range actionsByCause {
		t.Run(cause, func(t *testing.T) {
			f := newRelayFixture(t, api.PushPlatformIos, acceptedResponse)
			action(f.phone)

			require.NoError(t, f.sendMessage(sosMessage))

			require.Empty(t, f.entries)
		})
	}
}
