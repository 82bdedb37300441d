// Package mercadolibre reads the invoices of an account's purchases and fees. Mercado Libre announces neither,
// so both are polled.
package mercadolibre

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"time"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
)

// Endpoint locates the service.
type Endpoint struct {
	APIURL           string
	AuthorizationURL string
	// BillingInterval separates the billing requests of all accounts, which are limited by client address.
	BillingInterval time.Duration
}

// ProductionEndpoint is Mercado Libre Argentina.
var ProductionEndpoint = Endpoint{
	APIURL:           "https://api.mercadolibre.com",
	AuthorizationURL: "https://auth.mercadolibre.com.ar/authorization",
	BillingInterval:  13 * time.Second,
}

// billingSchedule is shared by the whole process, as its client address is.
var billingSchedule struct {
	sync.Mutex
	nextRequestAt time.Time
}

// Client acts as one user.
type Client struct {
	Endpoint    Endpoint
	AccessToken string
}

// GetAccount returns the user.
func (c Client) GetAccount(ctx context.Context) (channels.Account, error) {
	var user struct {
		ID       json.Number
		Nickname string
	}
	_, err := c.getJSON(ctx, "/users/me", &user)
	return channels.Account{ID: user.ID.String(), Name: user.Nickname}, err
}

// DownloadFile returns the file of a message that this package has listed.
func (c Client) DownloadFile(ctx context.Context, path string) ([]byte, error) {
	response, err := c.getResource(ctx, path)
	if response.Status == http.StatusNotFound {
		return nil, channels.NewError(api.ChannelFailureServiceUnreachable, "%s is temporarily unavailable", path)
	}
	return response.Body, err
}

func (c Client) getJSON(ctx context.Context, path string, result any) (status int, err error) {
	response, err := c.getResource(ctx, path)
	if err != nil {
		return response.Status, err
	}
	return response.Status, response.DecodeJSON(result)
}

// getResource returns the response together with the error that its status means.
func (c Client) getResource(ctx context.Context, path string) (channels.Response, error) {
	if strings.HasPrefix(path, "/billing/") {
		select {
		case <-ctx.Done():
			return channels.Response{}, channels.NewTransportError(ctx.Err())
		case <-time.After(c.reserveBillingRequest()):
		}
	}
	request := channels.Request{Method: http.MethodGet, URL: c.Endpoint.APIURL + path, BearerToken: c.AccessToken}
	response, err := channels.SendRequest(ctx, request)
	if err != nil || response.Status < http.StatusMultipleChoices {
		return response, err
	}

	code := channels.ClassifyStatus(response.Status)
	var body struct{ Code, Message string }
	if response.DecodeJSON(&body) == nil && body.Code == "PA_UNAUTHORIZED_RESULT_FROM_POLICIES" {
		code = api.ChannelFailureServicePermissionDenied
	}
	statusError := channels.NewError(code, "%s returned status %d: %s", path, response.Status, body.Message)
	return response, statusError.RedactSecret(c.AccessToken)
}

// reserveBillingRequest returns the delay after which the caller may send its request.
func (c Client) reserveBillingRequest() time.Duration {
	billingSchedule.Lock()
	defer billingSchedule.Unlock()
	delay := max(time.Until(billingSchedule.nextRequestAt), 0)
	billingSchedule.nextRequestAt = time.Now().Add(delay + c.Endpoint.BillingInterval)
	return delay
}
