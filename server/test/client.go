package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

// Client calls the API, and checks every response against the OpenAPI document. It is safe for
// concurrent use; the Require methods of its responses belong on the test's goroutine.
type Client struct {
	Server *Server
	Token  string
}

// Response is a fully read response.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client that sends token, or no Authorization header for "".
func (s *Server) NewClient(token string) Client {
	return Client{Server: s, Token: token}
}

// Get sends a GET request.
func (c Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request; see Send for body.
func (c Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request; see Send for body.
func (c Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request; see Send for body.
func (c Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON. A string is sent as it is, and nil sends no body.
func (c Client) Send(method, path string, body any) *Response {
	var encodedBody []byte
	switch typedBody := body.(type) {
	case nil:
	case string:
		encodedBody = []byte(typedBody)
	default:
		var err error
		encodedBody, err = json.Marshal(body)
		assert.NoError(c.Server.T, err)
	}
	return c.SendRequest(c.NewRequest(method, path, "application/json", bytes.NewReader(encodedBody)))
}

// NewRequest returns a request with the client's token, for SendRequest.
func (c Client) NewRequest(method, path, contentType string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.Server.T.Context(), method, c.Server.URL+path, body)
	require.NoError(c.Server.T, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// SendRequest sends request. After a network error, the test has failed and Status is 0.
func (c Client) SendRequest(request *http.Request) *Response {
	t := c.Server.T
	httpResponse, err := c.Server.HTTPClient.Do(request)
	if !assert.NoError(t, err) {
		return &Response{t: t}
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	assert.NoError(t, err)

	if httpResponse.Uncompressed {
		// net/http removes the header of a body that it has decompressed.
		httpResponse.Header.Set("Content-Encoding", "gzip")
	}
	response := &Response{t: t, Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	assert.NoError(t, validateResponse(request, response), "response to %s %s", request.Method, request.URL.Path)
	return response
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is that refusal, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	refusal := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, refusal.Code, refusal.Message)
	return refusal
}

// Decode fails the test unless response has expectedStatus, and returns its JSON body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
