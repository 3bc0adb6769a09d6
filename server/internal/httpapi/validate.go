package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
)

var (
	// These formats are checked by the parsers that bind them, so that a refusal names its field.
	schemaOptions = []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
			"date-time": openapi3.NewCallbackValidator(validateTimestamp),
		}),
	}
	jsonValidationOptions = &openapi3filter.Options{
		SkipSettingDefaults: true,
		// The handler binds the validated value, so a key in another case cannot replace a field.
		KeepValidatedValue:      true,
		SchemaValidationOptions: schemaOptions,
	}
	uploadValidationOptions = &openapi3filter.Options{ExcludeRequestBody: true, SchemaValidationOptions: schemaOptions}
)

func init() {
	openapi3filter.RegisterBodyDecoder("application/json", decodeWholeJSON)
}

// decodeWholeJSON refuses text after the first value, which the library's decoder ignores.
func decodeWholeJSON(body io.Reader, header http.Header, schema *openapi3.SchemaRef, encoding openapi3filter.EncodingFn) (any, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, err
	}
	if !json.Valid(content) {
		return nil, errors.New("body is not one JSON value")
	}
	return openapi3filter.JSONBodyDecoder(bytes.NewReader(content), header, schema, encoding)
}

func validateTimestamp(value string) error {
	return new(time.Time).UnmarshalText([]byte(value))
}

func validateRequest(ctx context.Context, c *gin.Context, operation operation) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: make(map[string]string, len(c.Params)),
		Route:      operation.route,
		Options:    jsonValidationOptions,
	}
	if operation.isUpload {
		input.Options = uploadValidationOptions
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(ctx, input)
	// One malformed point must not cost an SOS the rest of its upload. A valid upload is read once.
	if err != nil && operation.route.Operation.OperationID == addPointsOperationID && removeInvalidPoints(c.Request, operation) {
		err = openapi3filter.ValidateRequest(ctx, input)
	}
	if err != nil {
		return describeValidationError(err)
	}
	return nil
}

// describeValidationError names the field and the rule that it broke. It does not use the text of
// err, which quotes the request.
func describeValidationError(err error) error {
	if refusal := describeReadError(err); refusal != nil {
		return refusal
	}

	field, reason := "body", "must be a JSON object, sent as application/json"
	if requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err); isRequestErr && requestErr.Parameter != nil {
		field, reason = requestErr.Parameter.Name, "does not have the documented format"
	}
	if schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err); isSchemaErr {
		if path := schemaErr.JSONPointer(); len(path) > 0 {
			field = strings.Join(path, ".")
		}
		reason = describeSchemaError(schemaErr)
	}
	return apierror.NewInvalid(field, reason)
}

func describeSchemaError(err *openapi3.SchemaError) string {
	switch err.SchemaField {
	case "required":
		return "is required"
	case "format":
		return "must have the format " + err.Schema.Format
	default:
		// The library documents that Reason never holds the value.
		return "is invalid: " + err.Reason
	}
}

// describeReadError returns the response for a body that could not be read, or nil for another error.
func describeReadError(err error) *apierror.Error {
	if sizeErr, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newTooLargeError("body", sizeErr.Limit)
	}
	// The app drops a refused write and retries an unavailable one, so a stalled upload is no 400.
	if _, isNetworkErr := errors.AsType[net.Error](err); isNetworkErr {
		return apierror.New(api.ErrorCodeServiceUnavailable, "body did not arrive in time")
	}
	return nil
}

func newTooLargeError(field string, maxBytes int64) *apierror.Error {
	return apierror.New(api.ErrorCodeRequestTooLarge, fmt.Sprintf("%s must have at most %d bytes", field, maxBytes))
}
