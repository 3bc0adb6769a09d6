package httpapi_test

import (
	"context"
	"maps"
	"net/http"
	"regexp"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/httpapi"
	"porchlight/server/test"
)

const allowedOrigin = "https://preview.example"

func TestValidationNamesTheFieldAndItsRule(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")
	validFields := map[string]any{"id": uuid.New(), "groupIds": []uuid.UUID{uuid.New()}, "capturedAt": test.StartTime, "sentAt": test.StartTime}
	changesByExpectedMessage := map[string]func(body map[string]any){
		"sentAt is required":                        func(body map[string]any) { delete(body, "sentAt") },
		"capturedAt must have the format date-time": func(body map[string]any) { body["capturedAt"] = "2027-02-30T12:00:00Z" },
		"groupIds.0 must have the format uuid":      func(body map[string]any) { body["groupIds"] = []string{"flat"} },
		"lat is invalid: number must be at most 90": func(body map[string]any) { body["lat"] = 91.5 },
	}
	for expectedMessage, change := range changesByExpectedMessage {
		body := maps.Clone(validFields)
		change(body)

		refusal := ana.Post("/checkins", body).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		require.Equal(t, expectedMessage, refusal.Message)
	}
}

func TestKeyInAnotherCaseDoesNotReplaceAValidatedField(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")

	account := test.Decode[api.User](ana.Patch("/me", `{"displayName":"Anita","DISPLAYNAME":"Other"}`), http.StatusOK)

	require.Equal(t, "Anita", *account.DisplayName)
}

func TestUnknownRouteGetsADocumentedErrorWithTheServerTime(t *testing.T) {
	client := test.NewServer(t).NewClient("")

	for _, response := range []*test.Response{client.Get("/unknown"), client.Get("/me/"), client.Put("/config", nil)} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
		require.Equal(t, strconv.FormatInt(test.StartTime.UnixMilli(), 10), response.Header.Get(httpapi.ServerTimeHeader))
	}
}

func TestPrivateResponseIsNotCacheable(t *testing.T) {
	response := test.NewServer(t).SignIn("Ana").Get("/groups")

	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestFailedQueryIsLoggedUnderItsRequestIDAndNotSent(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	require.NoError(t, server.DB.Exec("DROP TABLE memberships").Error)

	response := ana.Get("/groups")

	require.NotContains(t, response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError).Message, "memberships")
	logLine := regexp.MustCompile(`"level":"ERROR".*"requestId":"` + response.Header.Get(httpapi.RequestIDHeader) + `".*memberships`)
	server.WaitUntil("the request is logged", func() bool { return logLine.MatchString(server.Logs.String()) })
}

func TestPanicGetsADocumentedError(t *testing.T) {
	server := test.NewServer(t)
	server.Mail.Intercept(func(context.Context) error { panic("defect") })

	response := server.NewClient("").Post("/auth/request-code", api.SignInCodeRequest{Email: "ana@example.com"})

	response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
}

func sendFromOrigin(t *testing.T, origin, method, path string) *test.Response {
	client := test.NewServer(t, test.WithSetting("ALLOWED_ORIGINS", allowedOrigin)).NewClient("")
	request := client.NewRequest(method, path, "", nil)
	request.Header.Set("Origin", origin)
	return client.SendRequest(request)
}

func TestAllowedOriginCanReadTheServerTimeOfAnError(t *testing.T) {
	response := sendFromOrigin(t, allowedOrigin, http.MethodGet, "/me").RequireStatus(http.StatusUnauthorized)

	require.Equal(t, allowedOrigin, response.Header.Get("Access-Control-Allow-Origin"))
	require.Contains(t, response.Header.Get("Access-Control-Expose-Headers"), httpapi.ServerTimeHeader)
}

func TestPreflightAllowsTheAuthorizationHeader(t *testing.T) {
	response := sendFromOrigin(t, allowedOrigin, http.MethodOptions, "/me").RequireStatus(http.StatusNoContent)

	require.Contains(t, response.Header.Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestPreflightFromAnotherOriginIsRefusedWithItsCause(t *testing.T) {
	response := sendFromOrigin(t, "https://other.example", http.MethodOptions, "/me")

	refusal := response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Equal(t, "Origin is not in the server's ALLOWED_ORIGINS", refusal.Message)
	require.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestAnotherOriginGetsTheUsualResponseWithoutPermissionToReadIt(t *testing.T) {
	response := sendFromOrigin(t, "https://other.example", http.MethodGet, "/config").RequireStatus(http.StatusOK)

	require.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}
