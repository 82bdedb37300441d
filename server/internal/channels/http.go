package channels

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"net/url"
	"strconv"
	"time"

	api "hornero/api/channelsapi"
)

const (
	maxRetryAfter         = time.Minute
	maxThrottledSendCount = 4
)

// HTTPClient has a timeout above that of Telegram's long poll.
var HTTPClient = &http.Client{Timeout: 90 * time.Second}

// Request is an HTTP request that can be sent more than once.
type Request struct {
	Method      string
	URL         string
	BearerToken string
	Body        Body
}

// Body is the content of a Request.
type Body struct {
	ContentType string
	Data        []byte
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// SendRequest sends request, and again after each 429 response that has a short Retry-After.
// Its errors leave out the URL, which can hold a token.
func SendRequest(ctx context.Context, request Request) (Response, error) {
	for sendCount := 1; ; sendCount++ {
		response, err := sendOnce(ctx, request)
		if err != nil {
			return Response{}, err
		}
		delay, isRetryable := response.getRetryDelay()
		if !isRetryable || sendCount == maxThrottledSendCount {
			return response, nil
		}
		select {
		case <-ctx.Done():
			return response, nil
		case <-time.After(delay):
		}
	}
}

func sendOnce(ctx context.Context, request Request) (Response, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, request.URL, bytes.NewReader(request.Body.Data))
	if err != nil {
		return Response{}, NewTransportError(err)
	}
	if request.BearerToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.BearerToken)
	}
	if request.Body.ContentType != "" {
		httpRequest.Header.Set("Content-Type", request.Body.ContentType)
	}

	httpResponse, err := HTTPClient.Do(httpRequest)
	if err != nil {
		return Response{}, NewTransportError(err)
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(io.LimitReader(httpResponse.Body, MaxFileSize+1))
	if err != nil {
		return Response{}, NewTransportError(err)
	}
	if len(body) > MaxFileSize {
		return Response{}, ErrTooLarge
	}
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}, nil
}

// NewTransportError describes a network failure without the request's URL.
func NewTransportError(err error) *Error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		err = urlError.Err
	}
	return NewError(api.ChannelFailureServiceUnreachable, "%v", err)
}

func (r Response) getRetryDelay() (delay time.Duration, isRetryable bool) {
	seconds, err := strconv.Atoi(r.Header.Get("Retry-After"))
	delay = time.Duration(seconds) * time.Second
	return delay, r.Status == http.StatusTooManyRequests && err == nil && delay <= maxRetryAfter
}

// DecodeJSON fills target from the body.
func (r Response) DecodeJSON(target any) error {
	if err := json.Unmarshal(r.Body, target); err != nil {
		return NewError(api.ChannelFailureServiceUnreachable, "decode response with status %d: %v", r.Status, err)
	}
	return nil
}

// ClassifyStatus returns the failure that an error status means when the body says nothing more specific.
func ClassifyStatus(status int) api.ChannelFailure {
	switch {
	case status == http.StatusUnauthorized:
		return api.ChannelFailureCredentialsRejected
	case status == http.StatusTooManyRequests:
		return api.ChannelFailureServiceRateLimited
	case status >= http.StatusInternalServerError:
		return api.ChannelFailureServiceUnreachable
	default:
		return api.ChannelFailureRequestRejected
	}
}

// EncodeJSON returns value as a request body.
func EncodeJSON(value any) (Body, error) {
	data, err := json.Marshal(value)
	return Body{ContentType: "application/json", Data: data}, err
}

// EncodeUpload returns a multipart body with fields and with document as the part fileField.
func EncodeUpload(fields map[string]string, fileField string, document OutgoingDocument) (Body, error) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range fields {
		if err := writer.WriteField(name, value); err != nil {
			return Body{}, err
		}
	}
	// CreateFormFile would declare application/octet-stream, which WhatsApp refuses.
	part, err := writer.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition(fileField, document.FileName)},
		"Content-Type":        {"application/pdf"},
	})
	if err != nil {
		return Body{}, err
	}
	if _, err := part.Write(document.Data); err != nil {
		return Body{}, err
	}
	err = writer.Close()
	return Body{ContentType: writer.FormDataContentType(), Data: buffer.Bytes()}, err
}
