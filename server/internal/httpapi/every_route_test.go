package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/httpapi"
	"porchlight/server/test"
)

type route struct {
	*openapi3.Operation
	method  string
	pattern string
}

// fillPath returns the route's path with id for each UUID parameter.
func (r route) fillPath(id string) string {
	return strings.NewReplacer("{id}", id, "{userId}", id, "{inviteCode}", "K7M2QX", "{z}", "0", "{x}", "0", "{y}", "0").Replace(r.pattern)
}

func (r route) getPath() string { return r.fillPath(uuid.NewString()) }

func (r route) requiresSession() bool { return r.Security == nil }

func (r route) hasJSONBody() bool {
	return r.RequestBody != nil && r.RequestBody.Value.Content["application/json"] != nil
}

// checkRoutes runs check on each route of the OpenAPI document that isIncluded, and then requires
// that the database is unchanged.
func checkRoutes(t *testing.T, server *test.Server, isIncluded func(route) bool, check func(route)) {
	document, err := test.LoadDocument()
	require.NoError(t, err)
	expectedTables := server.DumpTables()

	routeCount := 0
	for pattern, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if r := (route{Operation: operation, method: method, pattern: pattern}); isIncluded(r) {
				t.Log(method, pattern)
				check(r)
				routeCount++
			}
		}
	}

	require.NotZero(t, routeCount)
	require.Equal(t, expectedTables, server.DumpTables())
}

func TestEveryPrivateRouteRefusesAMissingInvalidOrRevokedToken(t *testing.T) {
	server := test.NewServer(t)
	signedOut := server.SignIn("Ana")
	signedOut.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	checkRoutes(t, server, route.requiresSession, func(r route) {
		for _, token := range []string{"", "invalid", signedOut.Token} {
			server.NewClient(token).Send(r.method, r.getPath(), "{}").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		}
	})
}

func TestEveryGroupRouteRequiresAProfile(t *testing.T) {
	server := test.NewServer(t)
	newcomer := server.SignInWithoutProfile("ana@example.com")
	isGroupRoute := func(r route) bool { return slices.Contains([]string{"groups", "check-ins", "sos"}, r.Tags[0]) }

	checkRoutes(t, server, isGroupRoute, func(r route) {
		newcomer.Send(r.method, r.getPath(), "{}").RequireError(http.StatusForbidden, api.ErrorCodeProfileRequired)
	})
}

func TestEveryRouteWithABodyRefusesAMalformedOne(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	checkRoutes(t, server, func(r route) bool { return r.RequestBody != nil }, func(r route) {
		for _, body := range []string{"", "{", "[]", "null", `"text"`, "\xff\x00", "{}{", strings.Repeat("[", 100_000)} {
			ana.Send(r.method, r.getPath(), body).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	})
}

func TestEveryJSONRouteRefusesAnotherContentType(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	checkRoutes(t, server, route.hasJSONBody, func(r route) {
		request := ana.NewRequest(r.method, r.getPath(), "text/plain", strings.NewReader("{}"))
		ana.SendRequest(request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	})
}

func TestEveryFieldRefusesAWrongTypeByNameAndWithoutItsValue(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	checkRoutes(t, server, route.hasJSONBody, func(r route) {
		for field := range r.RequestBody.Value.Content["application/json"].Schema.Value.Properties {
			body := map[string]any{field: map[string]string{"secret": "secret"}}
			refusal := ana.Send(r.method, r.getPath(), body).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			require.Regexp(t, "^"+field+" ", refusal.Message)
			require.NotContains(t, refusal.Message, "secret")
		}
	})
}

func TestEveryRouteRefusesAMalformedID(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	checkRoutes(t, server, func(r route) bool { return strings.Contains(r.pattern, "{id}") }, func(r route) {
		refusal := ana.Send(r.method, r.fillPath("secret"), "{}").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		require.Equal(t, "id must have the format uuid", refusal.Message)
	})
}

// The handler is called directly, because a server that refuses a body may close the connection
// while the client is still writing it.
func requireTooLarge(t *testing.T, sender *test.User, r route, contentLength int64, body io.Reader) {
	request := sender.NewRequest(r.method, r.getPath(), "application/json", body)
	request.ContentLength = contentLength
	recorder := httptest.NewRecorder()

	sender.Server.App.Handler.ServeHTTP(recorder, request)

	require.Equal(t, http.StatusRequestEntityTooLarge, recorder.Code)
	require.Contains(t, recorder.Body.String(), api.ErrorCodeRequestTooLarge)
}

func TestEveryRouteRefusesADeclaredOversizedBodyUnread(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	checkRoutes(t, server, func(route) bool { return true }, func(r route) {
		body := strings.NewReader("{}")
		requireTooLarge(t, ana, r, 6<<20, body)
		require.Equal(t, len("{}"), body.Len())
	})
}

func TestEveryJSONRouteRefusesAnOversizedBodyOfUnknownLength(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")

	checkRoutes(t, server, route.hasJSONBody, func(r route) {
		requireTooLarge(t, ana, r, -1, strings.NewReader(strings.Repeat(" ", httpapi.MaxBodyBytes)+"{}"))
	})
}
