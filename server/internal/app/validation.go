package app

import (
	"cmp"
	"errors"
	"maps"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"

	"hornero/api/commonapi"
	"hornero/internal/fiscal"
	"hornero/internal/platform/apperror"
)

// fieldErrorCodes maps the schema keyword that a value broke to the code of its field error.
var fieldErrorCodes = map[string]string{
	"required":  "required",
	"nullable":  "required",
	"minLength": "too_short",
	"maxLength": "too_long",
	"minimum":   "too_small",
	"maximum":   "too_large",
	"minItems":  "too_few_items",
	"maxItems":  "too_many_items",
}

func init() {
	validate := validator.New()
	for format, tag := range map[string]string{
		"uuid":  "uuid_rfc4122",
		"email": "email",
		// PostgreSQL has no year 0, and would return such a date as "0001-01-01 BC".
		"date":      "datetime=2006-01-02,startsnotwith=0000",
		"date-time": "datetime=2006-01-02T15:04:05Z07:00",
	} {
		openapi3.DefineStringFormatValidator(format, openapi3.NewCallbackValidator(func(value string) error {
			if validate.Var(value, tag) != nil {
				return errors.New("malformed value")
			}
			return nil
		}))
	}
	openapi3.DefineStringFormatValidator("tax_id", openapi3.NewCallbackValidator(fiscal.ValidateTaxID))
}

// validateRequest checks the parameters and the JSON body against the OpenAPI file.
func validateRequest(c *gin.Context, operation operation) error {
	// An empty value, as in "?company_id=&cursor=", means no filter.
	query := c.Request.URL.Query()
	maps.DeleteFunc(query, func(_ string, values []string) bool { return values[0] == "" })
	for name, values := range query {
		if len(values) > 1 {
			return apperror.InvalidField(name, "invalid", "query parameter is repeated")
		}
	}
	c.Request.URL.RawQuery = query.Encode()

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}

	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  pathParams,
		QueryParams: query,
		Route:       operation.route,
		// Without KeepValidatedValue, the handler would decode "AMOUNT" as an unvalidated "amount".
		Options: &openapi3filter.Options{
			KeepValidatedValue: true, SkipSettingDefaults: true, ExcludeRequestBody: !operation.hasJSONBody(),
		},
	})
	if err != nil {
		return convertValidationError(err)
	}
	return nil
}

// convertValidationError names the field and the broken rule. It never echoes the value, which may be a secret.
func convertValidationError(err error) error {
	field, reason := commonapi.FieldError{Code: "invalid"}, "value is malformed"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field.Field, reason = strings.Join(schemaError.JSONPointer(), "."), schemaError.Reason
		// allOf reports the keyword that failed in a nested error.
		for nested, ok := schemaError, true; ok; nested, ok = errors.AsType[*openapi3.SchemaError](nested.Origin) {
			schemaError, reason = nested, nested.Reason
		}
		field.Field = cmp.Or(field.Field, strings.Join(schemaError.JSONPointer(), "."))
		field.Code = cmp.Or(fieldErrorCodes[schemaError.SchemaField], field.Code)
		if schemaError.SchemaField == "format" && schemaError.Schema.Format == "tax_id" {
			field.Code = "invalid_tax_id"
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field.Field = requestError.Parameter.Name
	}

	result := apperror.Invalid("validation_failed", "%s: %s", cmp.Or(field.Field, "request body"), reason)
	if field.Field != "" {
		result.Body.Fields = append(result.Body.Fields, field)
	}
	return result
}
