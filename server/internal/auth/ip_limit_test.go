package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/test"
)

var (
	withOneRequestPerIP = test.WithSetting("AUTH_REQUESTS_PER_IP_PER_HOUR", "1")
	withTrustedProxy    = test.WithSetting("TRUSTED_PROXIES", "127.0.0.1,::1")
)

func postForwardedCodeRequest(server *test.Server, forwardedFor string) *test.Response {
	client := server.NewClient("")
	body := strings.NewReader(`{"email":"` + uuid.NewString() + `@example.com"}`)
	request := client.NewRequest(http.MethodPost, "/auth/request-code", "application/json", body)
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return client.SendRequest(request)
}

func TestIPLimitIgnoresForwardedForByDefault(t *testing.T) {
	server := test.NewServer(t, withOneRequestPerIP)
	postForwardedCodeRequest(server, "192.0.2.1").RequireStatus(http.StatusNoContent)

	postForwardedCodeRequest(server, "192.0.2.2").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestIPLimitCountsEachClientOfATrustedProxy(t *testing.T) {
	server := test.NewServer(t, withOneRequestPerIP, withTrustedProxy)
	postForwardedCodeRequest(server, "192.0.2.1").RequireStatus(http.StatusNoContent)

	postForwardedCodeRequest(server, "192.0.2.2").RequireStatus(http.StatusNoContent)
}

func TestIPLimitCountsAnIPv6NetworkAsOneClient(t *testing.T) {
	server := test.NewServer(t, withOneRequestPerIP, withTrustedProxy)
	postForwardedCodeRequest(server, "2001:db8::1").RequireStatus(http.StatusNoContent)

	postForwardedCodeRequest(server, "2001:db8::2").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestThrottlingDoesNotAffectAnExistingSession(t *testing.T) {
	server := test.NewServer(t, test.WithSetting("AUTH_REQUESTS_PER_IP_PER_HOUR", "2"))
	sam := server.SignIn("Sam")
	postCode(server, "123456").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	sam.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)
}
