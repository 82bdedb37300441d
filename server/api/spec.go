// Package api holds the OpenAPI contract. Its subpackages are generated from modules/*.yaml.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var specSource []byte

// LoadSpec parses the embedded OpenAPI file once. Callers must not modify the result.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(specSource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
})
