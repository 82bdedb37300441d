// Package secrets derives keys from SECRET_KEY, signs tokens and issues single-use codes.
package secrets

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// codeAlphabet has 32 characters and leaves out 0, 1, I and O, which people confuse.
const (
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	codeLength   = 10
)

// Key is a 32-byte key for one purpose.
type Key []byte

// DeriveKey returns the key for purpose, so that a value signed for one purpose is useless for another.
func DeriveKey(secretKey, purpose string) Key {
	mac := hmac.New(sha256.New, []byte(secretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}

// SignToken returns claims as a JWT.
func (key Key) SignToken(claims jwt.Claims) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(key))
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// VerifyToken fills claims from token when its signature is valid and it has not expired at now.
func (key Key) VerifyToken(token string, claims jwt.Claims, now time.Time) error {
	_, err := jwt.ParseWithClaims(token, claims,
		func(*jwt.Token) (any, error) { return []byte(key), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(func() time.Time { return now }),
	)
	return err
}

// GenerateCode returns a 50-bit code for a person to type, such as "7KQ2M-X9DTA".
func GenerateCode() string {
	code := make([]byte, codeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code[:codeLength/2]) + "-" + string(code[codeLength/2:])
}

var codeSeparatorRemover = strings.NewReplacer("-", "", " ", "")

// HashCode returns the stored form of a code, ignoring letter case, spaces and dashes.
func HashCode(code string) []byte {
	return HashToken(strings.ToUpper(codeSeparatorRemover.Replace(code)))
}

// HashToken returns the stored form of a token.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
