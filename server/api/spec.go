// Package api holds the OpenAPI contract. Its subpackages are generated from modules/*.yaml.
package api

import (
	_ "embed"
	"fmt"
	"maps"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var specSource []byte

// LoadSpec parses the embedded OpenAPI file once. Callers must not modify the result.
var LoadSpec = sync.OnceValues(parseSpec)

// LoadRequestSpec is LoadSpec with only what the server reads, to save memory: operations have no
// responses, and Components.Schemas has only the enumerations. Requests keep their resolved schemas.
var LoadRequestSpec = sync.OnceValues(func() (*openapi3.T, error) {
	spec, err := parseSpec()
	if err != nil {
		return nil, err
	}
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operation.Responses = nil
		}
	}
	maps.DeleteFunc(spec.Components.Schemas, func(_ string, schema *openapi3.SchemaRef) bool {
		return len(schema.Value.Enum) == 0
	})
	return spec, nil
})

func parseSpec() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(specSource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
}
