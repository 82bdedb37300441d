// Package blob stores file contents in a directory or in an S3 bucket.
package blob

import (
	"context"
	"time"
)

// Store keeps immutable contents under keys that the server generates.
type Store interface {
	Put(ctx context.Context, key, contentType string, data []byte) error
	Get(ctx context.Context, key string) ([]byte, error)
}

// URLSigner is a Store from which clients can download directly.
type URLSigner interface {
	SignURL(ctx context.Context, key string, lifetime time.Duration) (string, error)
}
