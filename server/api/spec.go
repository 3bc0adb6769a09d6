// Package api holds the OpenAPI document and the models generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Document is the OpenAPI document, against which requests are validated.
//
//go:embed openapi.yaml
var Document []byte
