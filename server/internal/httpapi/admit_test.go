package httpapi_test

import (
	"bufio"
	"bytes"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/httpapi"
	"porchlight/server/test"
)

const oversizedPhotoBytes = 40 << 20

func connectToServer(server *test.Server) net.Conn {
	connection, err := new(net.Dialer).DialContext(server.T.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(server.T, err)
	server.T.Cleanup(func() { _ = connection.Close() })
	require.NoError(server.T, connection.SetDeadline(time.Now().Add(test.WaitTimeout)))
	return connection
}

func requireTooLargeResponse(t *testing.T, connection net.Conn) {
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Contains(t, string(body), api.ErrorCodeRequestTooLarge)
}

// A phone's HTTP library reads the response only after it has written the whole request.
func TestClientThatWritesAllOfAnOversizedPhotoGetsTheRefusal(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")
	request := ana.NewRequest(http.MethodPut, "/me/photo", "multipart/form-data; boundary=x", bytes.NewReader(make([]byte, oversizedPhotoBytes)))
	connection := connectToServer(ana.Server)

	require.NoError(t, request.Write(connection))

	requireTooLargeResponse(t, connection)
}

func TestOversizedPhotoIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")
	request := ana.NewRequest(http.MethodPut, "/me/photo", "multipart/form-data; boundary=x", strings.NewReader("x"))
	request.ContentLength = oversizedPhotoBytes
	connection := connectToServer(ana.Server)

	writer := bufio.NewWriter(connection)
	require.ErrorContains(t, request.Write(writer), "with Body length 1")
	require.NoError(t, writer.Flush())

	requireTooLargeResponse(t, connection)
}

// deadlineRecorder records what http.ResponseController would set on the connection.
type deadlineRecorder struct {
	*httptest.ResponseRecorder
	readDeadline time.Time
}

func (r *deadlineRecorder) SetReadDeadline(deadline time.Time) error {
	r.readDeadline = deadline
	return nil
}

func TestJSONBodyMustArriveWithinTheRequestTimeout(t *testing.T) {
	server := test.NewServer(t)
	request := server.NewClient("").NewRequest(http.MethodPost, "/auth/request-code", "application/json", strings.NewReader("{}"))
	recorder := &deadlineRecorder{ResponseRecorder: httptest.NewRecorder()}
	startedAt := time.Now()

	server.App.Handler.ServeHTTP(recorder, request)

	require.WithinRange(t, recorder.readDeadline, startedAt, time.Now().Add(httpapi.RequestTimeout))
}
