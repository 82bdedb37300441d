// Package mercadolibresim simulates Mercado Libre. Every client id is an application, authorized by the user who
// has the same id.
package mercadolibresim

import (
	"crypto/rand"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"

	"golang.org/x/oauth2"

	"hornero/internal/channels/sim/wire"
)

// The secret of every application, and what precedes the id in a user's nickname.
const (
	ClientSecret   = "simulated-client-secret"
	NicknamePrefix = "COMPRAS"
)

// Server is the simulator. Its accounts are keyed by user id.
type Server struct {
	wire.Accounts[User]
	URL string
}

// User is one account. A request holds its mutex.
type User struct {
	wire.Faults
	id string

	mutex sync.Mutex
	// consent is the query of the authorization that awaits its exchange, with its code.
	consent url.Values
	// accessToken and refreshToken are the only valid ones. After a restart both are empty, and any is accepted.
	accessToken, refreshToken string
	orders                    []wire.Object
	packDocuments             map[string][]wire.Object
	feeFiles                  []wire.Object
	contents                  map[string][]byte
}

// StartServer listens on a free loopback port until the process ends.
func StartServer() *Server {
	server := &Server{Accounts: wire.Accounts[User]{Create: func(id string) *User {
		return &User{id: id, packDocuments: map[string][]wire.Object{}, contents: map[string][]byte{}}
	}}}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /authorization", server.grantConsent)
	mux.HandleFunc("POST /oauth/token", server.issueTokens)
	for pattern, handle := range resourceHandlers {
		mux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
			token := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
			user := server.GetAccount(token[strings.LastIndex(token, "-")+1:])
			user.mutex.Lock()
			defer user.mutex.Unlock()
			if user.accessToken != "" && token != user.accessToken {
				writeError(writer, http.StatusUnauthorized, "invalid_token")
			} else if !user.ServeFault(writer, request) {
				handle(user, writer, request)
			}
		})
	}
	server.URL = httptest.NewServer(mux).URL
	return server
}

// ExpireAccessToken leaves only the refresh token valid.
func (u *User) ExpireAccessToken() {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	u.accessToken = "expired"
}

// RevokeConsent invalidates both tokens.
func (u *User) RevokeConsent() {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	u.accessToken, u.refreshToken = "revoked", "revoked"
}

// grantConsent stands for the user signing in and accepting.
func (s *Server) grantConsent(writer http.ResponseWriter, request *http.Request) {
	consent := request.URL.Query()
	consent.Set("code", "TG-"+rand.Text())
	user := s.GetAccount(consent.Get("client_id"))
	user.mutex.Lock()
	defer user.mutex.Unlock()
	user.consent = consent

	result := url.Values{"code": consent["code"], "state": consent["state"]}
	http.Redirect(writer, request, consent.Get("redirect_uri")+"?"+result.Encode(), http.StatusFound)
}

func (s *Server) issueTokens(writer http.ResponseWriter, request *http.Request) {
	user := s.GetAccount(request.PostFormValue("client_id"))
	user.mutex.Lock()
	defer user.mutex.Unlock()

	switch {
	case user.ServeFault(writer, request):
	case request.PostFormValue("client_secret") != ClientSecret:
		writeError(writer, http.StatusBadRequest, "invalid_client")
	case !user.isValidGrant(request.PostForm):
		writeError(writer, http.StatusBadRequest, "invalid_grant")
	default:
		user.consent = nil
		user.accessToken = "APP_USR-simulated-" + rand.Text() + "-" + user.id
		user.refreshToken = "TG-simulated-" + rand.Text() + "-" + user.id
		wire.WriteJSON(writer, http.StatusOK, wire.Object{
			"access_token": user.accessToken, "refresh_token": user.refreshToken, "token_type": "bearer", "expires_in": 21600,
		})
	}
}

func (u *User) isValidGrant(form url.Values) bool {
	if form.Get("grant_type") == "refresh_token" {
		return u.refreshToken == "" || form.Get("refresh_token") == u.refreshToken
	}
	return u.consent != nil && form.Get("code") == u.consent.Get("code") &&
		form.Get("redirect_uri") == u.consent.Get("redirect_uri") &&
		oauth2.S256ChallengeFromVerifier(form.Get("code_verifier")) == u.consent.Get("code_challenge")
}

func writeError(writer http.ResponseWriter, status int, code string) {
	wire.WriteJSON(writer, status, wire.Object{"message": code, "error": code, "status": status, "cause": []string{}})
}
