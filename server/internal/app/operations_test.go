package app_test

import (
	"maps"
	"regexp"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"hornero/api"
	"hornero/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m, apitest.UseChannelSimulators) }

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// specOperation is an operation of the OpenAPI file.
type specOperation struct {
	*openapi3.Operation
	method, pathTemplate string
	access               []any
}

// listOperations returns the operations by "METHOD /path/{template}".
func listOperations(t *testing.T) map[string]specOperation {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	operations := map[string]specOperation{}
	for pathTemplate, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			access := operation.Extensions["x-access"].([]any)
			operations[method+" "+pathTemplate] = specOperation{operation, method, pathTemplate, access}
		}
	}
	return operations
}

// buildPath gives value to every path parameter.
func (o specOperation) buildPath(value string) string {
	return pathParameterPattern.ReplaceAllString(o.pathTemplate, value)
}

func (o specOperation) listQueryParameters() (parameters []*openapi3.Parameter) {
	for _, parameter := range o.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			parameters = append(parameters, parameter.Value)
		}
	}
	return parameters
}

// getBodySchema returns nil for an operation without a JSON body.
func (o specOperation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value
}

// mergeAllOf returns schema with the properties of its allOf parts as its own.
func mergeAllOf(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 0 {
		return schema
	}
	merged := *mergeAllOf(schema.AllOf[0].Value)
	merged.Properties, merged.Required = openapi3.Schemas{}, nil
	for _, reference := range schema.AllOf {
		part := mergeAllOf(reference.Value)
		maps.Copy(merged.Properties, part.Properties)
		merged.Required = append(merged.Required, part.Required...)
	}
	return &merged
}
