package mercadolibre

import (
	"context"
	"errors"

	"golang.org/x/oauth2"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
)

// Application is the firm's own application at Mercado Libre.
type Application struct {
	Endpoint     Endpoint
	ClientID     string
	ClientSecret string
	RedirectURL  string
}

// BuildAuthorizationURL returns the consent page, with the PKCE challenge of verifier.
func (a Application) BuildAuthorizationURL(state, verifier string) string {
	return a.buildConfig().AuthCodeURL(state, oauth2.S256ChallengeOption(verifier))
}

// ExchangeCode redeems the code that the consent page has returned.
func (a Application) ExchangeCode(ctx context.Context, code, verifier string) (*oauth2.Token, error) {
	token, err := a.buildConfig().Exchange(withHTTPClient(ctx), code, oauth2.VerifierOption(verifier))
	if err != nil {
		return nil, convertTokenError(err)
	}
	if token.RefreshToken == "" {
		return nil, channels.NewError(api.ChannelFailureServicePermissionDenied, "application lacks the offline_access scope")
	}
	return token, nil
}

// RefreshToken spends refreshToken, which works once. Store the result before using it.
func (a Application) RefreshToken(ctx context.Context, refreshToken string) (*oauth2.Token, error) {
	token, err := a.buildConfig().TokenSource(withHTTPClient(ctx), &oauth2.Token{RefreshToken: refreshToken}).Token()
	if err != nil {
		return nil, convertTokenError(err)
	}
	return token, nil
}

func (a Application) buildConfig() *oauth2.Config {
	return &oauth2.Config{
		ClientID:     a.ClientID,
		ClientSecret: a.ClientSecret,
		RedirectURL:  a.RedirectURL,
		Endpoint: oauth2.Endpoint{
			AuthURL: a.Endpoint.AuthorizationURL, TokenURL: a.Endpoint.APIURL + "/oauth/token",
			AuthStyle: oauth2.AuthStyleInParams,
		},
	}
}

func withHTTPClient(ctx context.Context) context.Context {
	return context.WithValue(ctx, oauth2.HTTPClient, channels.HTTPClient)
}

// convertTokenError leaves out the response's text, which can quote a token.
func convertTokenError(err error) error {
	refusal, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok {
		return channels.NewTransportError(err)
	}
	code := channels.ClassifyStatus(refusal.Response.StatusCode)
	switch refusal.ErrorCode {
	case "invalid_grant":
		code = api.ChannelFailureAuthorizationRequired
	case "invalid_client":
		code = api.ChannelFailureCredentialsRejected
	}
	return channels.NewError(code, "token request returned status %d, error %q", refusal.Response.StatusCode, refusal.ErrorCode)
}
