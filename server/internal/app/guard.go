package app

import (
	"bytes"
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hornero/internal/access"
	"hornero/internal/auth"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/origin"
)

const (
	maxJSONBodySize         = 1 << 20
	maxUploadBodySize       = files.MaxSize + 1<<20
	maxIdempotencyKeyLength = 200
)

// requestGuard enforces an operation's access rule and schema before its handler runs.
type requestGuard struct {
	operations map[string]operation
	auth       *auth.Service
	publicURL  string
}

func (g *requestGuard) checkRequest(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")

	ctx, err := g.buildContext(c, g.operations[c.Request.Method+" "+c.FullPath()])
	if err != nil {
		writeError(c, err)
		return
	}
	c.Request = c.Request.WithContext(ctx)
}

// buildContext authorizes the request before reading its body, and returns the handler's context.
func (g *requestGuard) buildContext(c *gin.Context, operation operation) (context.Context, error) {
	scope, err := g.authorizeRequest(c.Request, operation)
	if err != nil {
		return nil, err
	}
	body, err := readBody(c, operation)
	if err != nil {
		return nil, err
	}
	if err := validateRequest(c, operation); err != nil {
		return nil, err
	}

	ctx := origin.NewContext(access.WithScope(c.Request.Context(), scope), origin.Origin{
		ClientAddress: c.ClientIP(), PublicURL: g.getPublicURL(c.Request),
	})
	key := c.GetHeader("Idempotency-Key")
	// The hash of a body that holds a password must not be stored.
	isAuthRoute := strings.HasPrefix(c.FullPath(), "/auth/")
	if key == "" || isAuthRoute || operation.accessLevel == accessPublic || c.Request.Method == http.MethodGet {
		return ctx, nil
	}
	if len(key) > maxIdempotencyKeyLength {
		return nil, apperror.Invalid("validation_failed", "Idempotency-Key exceeds %d bytes", maxIdempotencyKeyLength)
	}
	hash := sha256.Sum256(fmt.Appendf(nil, "%s %s %s %s", scope.OrgID, c.Request.Method, c.Request.URL.RequestURI(), body))
	return command.WithIdempotentRequest(ctx, command.IdempotentRequest{Key: key, Hash: hash[:]}), nil
}

func (g *requestGuard) authorizeRequest(request *http.Request, operation operation) (access.Scope, error) {
	if operation.accessLevel == accessPublic {
		return access.Scope{}, nil
	}

	var orgID *uuid.UUID
	if operation.accessLevel == accessMember {
		// A missing or malformed header leaves uuid.Nil, in which nobody has a membership.
		orgID = new(uuid.Nil)
		if parsed, err := uuid.Parse(request.Header.Get("X-Organization-Id")); err == nil {
			orgID = &parsed
		}
	}
	token := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
	scope, err := g.auth.Authenticate(request.Context(), token, orgID)
	if err != nil || len(operation.permissions) == 0 {
		return scope, err
	}
	return scope, scope.RequirePermission(operation.permissions...)
}

func (g *requestGuard) getPublicURL(request *http.Request) string {
	if g.publicURL != "" {
		return strings.TrimSuffix(g.publicURL, "/")
	}
	return cmp.Or(request.Header.Get("X-Forwarded-Proto"), "http") + "://" + request.Host
}

// readBody bounds the request's body. It returns a JSON body, "{}" if empty, and leaves any other unread.
func readBody(c *gin.Context, operation operation) ([]byte, error) {
	if !operation.hasJSONBody() {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodySize)
		return nil, nil
	}

	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodySize))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", "JSON body exceeds the limit of 1 MB")
	}
	if err != nil {
		// 408 tells a client that the request may be sent again unchanged.
		return nil, apperror.New(http.StatusRequestTimeout, "timeout", "read request body: %v", err)
	}

	if len(body) == 0 {
		body = []byte("{}")
	}
	c.Request.Header.Set("Content-Type", "application/json")
	c.Request.Body, c.Request.ContentLength = io.NopCloser(bytes.NewReader(body)), int64(len(body))
	return body, nil
}
