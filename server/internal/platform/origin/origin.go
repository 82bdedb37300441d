// Package origin carries the two ends of the current HTTP request in its context.
package origin

import "context"

// Origin describes where a request came from and where it was sent.
type Origin struct {
	ClientAddress string
	// PublicURL is the server's address as clients reach it, with no trailing slash.
	PublicURL string
}

type originKey struct{}

// NewContext returns a context that carries origin.
func NewContext(ctx context.Context, origin Origin) context.Context {
	return context.WithValue(ctx, originKey{}, origin)
}

// FromContext returns the origin of ctx, which is zero outside a request.
func FromContext(ctx context.Context) Origin {
	origin, _ := ctx.Value(originKey{}).(Origin)
	return origin
}
