package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"hornero/api"
)

// Object is a JSON object of a request.
type Object map[string]any

// With returns a copy of o with the members of overrides. A nil value removes the member.
func (o Object) With(overrides Object) Object {
	merged := maps.Clone(o)
	maps.Copy(merged, overrides)
	maps.DeleteFunc(merged, func(_ string, value any) bool { return value == nil })
	return merged
}

// Client sends requests as one user in one organization.
type Client struct {
	UserID       string
	Email        string
	RefreshToken string
	BaseURL      string
	Header       http.Header
	// SkipSchemaCheck keeps the cost of validating each response out of a benchmark.
	SkipSchemaCheck bool
}

// NewAnonymousClient returns a client with no token.
func NewAnonymousClient() Client {
	return Client{BaseURL: sharedServer.URL, Header: http.Header{}}
}

// WithHeader returns a copy of the client that sends the header name.
func (c Client) WithHeader(name, value string) Client {
	c.Header = c.Header.Clone()
	c.Header.Set(name, value)
	return c
}

// Get sends a GET request.
func (c Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c Client) Post(t testing.TB, path string, body Object) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, path, encodeBody(t, body))
}

// Patch sends a PATCH request.
func (c Client) Patch(t testing.TB, path string, body Object) Response {
	t.Helper()
	return c.Send(t, http.MethodPatch, path, encodeBody(t, body))
}

// Delete sends a DELETE request.
func (c Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Send(t, http.MethodDelete, path, nil)
}

// CreateRecord posts body, requires 201 and returns the new record's id.
func (c Client) CreateRecord(t testing.TB, path string, body Object) string {
	t.Helper()
	return c.Post(t, path, body).RequireStatus(t, http.StatusCreated).GetString("id")
}

// UploadFile posts data to /files.
func (c Client) UploadFile(t testing.TB, name string, data []byte) Response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", name)
	require.NoError(t, err)
	_, err = part.Write(data)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return c.WithHeader("Content-Type", writer.FormDataContentType()).Send(t, http.MethodPost, "/files", body.Bytes())
}

// CreateFile uploads data, requires 201 and returns the file's key.
func (c Client) CreateFile(t testing.TB, name string, data []byte) string {
	t.Helper()
	return c.UploadFile(t, name, data).RequireStatus(t, http.StatusCreated).GetString("file_key")
}

// DownloadFile returns the bytes behind the signed URL of a stored file.
func (c Client) DownloadFile(t testing.TB, key string) []byte {
	t.Helper()
	signedURL := c.Get(t, "/files/"+key).RequireOK(t).GetString("url")
	return c.Get(t, strings.TrimPrefix(signedURL, c.BaseURL)).RequireOK(t).Body
}

// Send sends body unchanged, and checks a JSON response against the OpenAPI file.
func (c Client) Send(t testing.TB, method, path string, body []byte) Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.BaseURL+path, bytes.NewReader(body))
	require.NoError(t, err)
	request.Header = c.Header.Clone()

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	if !c.SkipSchemaCheck && strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		requireSchemaMatch(t, request, response)
	}
	return response
}

func encodeBody(t testing.TB, body Object) []byte {
	if body == nil {
		return nil
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return encoded
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func requireSchemaMatch(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadSpecRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(t, err, "%s %s is not in the OpenAPI file", request.Method, request.URL.Path)

	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	}))
}
