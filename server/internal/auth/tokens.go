package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	api "hornero/api/authapi"
	"hornero/internal/auth/db"
	"hornero/internal/command"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/secrets"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour
)

type tokenClaims struct {
	jwt.RegisteredClaims
	UserID    uuid.UUID `json:"uid"`
	SessionID uuid.UUID `json:"sid"`
}

// RefreshTokens handles POST /auth/refresh.
func (s *Service) RefreshTokens(
	ctx context.Context, request api.RefreshTokensRequestObject,
) (api.RefreshTokensResponseObject, error) {
	tokens, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Tokens, error) {
		return s.rotateTokens(ctx, tx, request.Body.RefreshToken)
	})
	return api.RefreshTokens200JSONResponse(tokens), err
}

// rotateTokens issues a successor of refreshToken and invalidates its predecessor. refreshToken itself stays
// valid until a successor is used, so that a lost response signs nobody out.
func (s *Service) rotateTokens(ctx context.Context, tx *command.Tx, refreshToken string) (api.Tokens, error) {
	claims, err := s.verifyToken(s.refreshKey, refreshToken)
	if err != nil {
		return api.Tokens{}, err
	}

	queries := db.New(tx)
	// The update locks the session, which serializes concurrent rotations.
	if err := queries.TouchSession(ctx, db.TouchSessionParams{ID: claims.SessionID, Now: tx.Now}); err != nil {
		return api.Tokens{}, fmt.Errorf("touch session %s: %w", claims.SessionID, err)
	}

	token := db.HasRefreshTokenParams{SessionID: claims.SessionID, TokenHash: secrets.HashToken(refreshToken)}
	isCurrent, err := queries.HasRefreshToken(ctx, token)
	if err != nil {
		return api.Tokens{}, fmt.Errorf("find refresh token of session %s: %w", claims.SessionID, err)
	}
	if !isCurrent {
		return api.Tokens{}, newInvalidTokenError("refresh_token is superseded or its session has ended")
	}

	if err := queries.DeleteSupersededRefreshTokens(ctx, db.DeleteSupersededRefreshTokensParams(token)); err != nil {
		return api.Tokens{}, fmt.Errorf("delete superseded tokens of session %s: %w", claims.SessionID, err)
	}
	return s.issueTokens(ctx, tx, claims, token.TokenHash)
}

// issueTokens signs a token pair for the user and session of claims. parentHash is nil for a new session.
func (s *Service) issueTokens(
	ctx context.Context, tx *command.Tx, claims tokenClaims, parentHash []byte,
) (tokens api.Tokens, err error) {
	claims.ID = uuid.NewString()
	claims.ExpiresAt = jwt.NewNumericDate(tx.Now.Add(accessTokenLifetime))
	if tokens.AccessToken, err = s.accessKey.SignToken(claims); err != nil {
		return api.Tokens{}, err
	}
	claims.ExpiresAt = jwt.NewNumericDate(tx.Now.Add(refreshTokenLifetime))
	if tokens.RefreshToken, err = s.refreshKey.SignToken(claims); err != nil {
		return api.Tokens{}, err
	}

	err = db.New(tx).InsertRefreshToken(ctx, db.InsertRefreshTokenParams{
		SessionID: claims.SessionID, TokenHash: secrets.HashToken(tokens.RefreshToken), ParentHash: parentHash,
	})
	if err != nil {
		return api.Tokens{}, fmt.Errorf("store refresh token of session %s: %w", claims.SessionID, err)
	}
	return tokens, nil
}

func (s *Service) verifyToken(key secrets.Key, token string) (tokenClaims, error) {
	var claims tokenClaims
	if err := key.VerifyToken(token, &claims, s.runner.Now()); err != nil {
		return tokenClaims{}, newInvalidTokenError("token is missing, malformed or expired")
	}
	return claims, nil
}

func newInvalidTokenError(message string) error {
	return apperror.Unauthorized("invalid_token", "%s", message)
}
