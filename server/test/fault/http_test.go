//go:build fault

package fault_test

import (
	"io"
	"net/http"
	"testing"

	"porchlight/server/test"
)

// maxHTTPConnectionCount bounds the file descriptors of one client.
const maxHTTPConnectionCount = 64

func newHTTPClient(t *testing.T) *http.Client {
	transport := &http.Transport{MaxConnsPerHost: maxHTTPConnectionCount, MaxIdleConnsPerHost: maxHTTPConnectionCount}
	t.Cleanup(transport.CloseIdleConnections)
	return &http.Client{Transport: transport, Timeout: recoveryTimeout}
}

// fetchStatus returns 0 after a network error, on which test.Client would fail the test.
func fetchStatus(client *http.Client, request *http.Request) int {
	response, err := client.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	// Draining keeps the connection reusable. The status is valid even if it fails.
	_, _ = io.Copy(io.Discard, response.Body)
	return response.StatusCode
}

// sendUntilAvailable repeats a request to target for as long as it gets 503.
func sendUntilAvailable(target *test.Server, sendRequest func() *test.Response) *test.Response {
	target.T.Helper()
	var response *test.Response
	target.WaitUntil("the instance is available", func() bool {
		response = sendRequest()
		return response.Status != http.StatusServiceUnavailable
	})
	return response
}
