package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"porchlight/server/api"
)

// profileTags mark the operations that need a display name.
var profileTags = []string{"groups", "check-ins", "sos"}

type operationKey struct {
	method  string
	ginPath string
}

// operation is what the OpenAPI document says about one route.
type operation struct {
	route           *routers.Route
	isPublic        bool
	requiresProfile bool
	isUpload        bool
}

// loadOperations indexes the document by Gin's route patterns, so a request is routed only once.
var loadOperations = sync.OnceValues(func() (map[operationKey]operation, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	// admitRequests does the authentication, so the validator has no requirement to check.
	document.Security = nil

	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[operationKey]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[operationKey{method: method, ginPath: toGinPath.Replace(path)}] = operation{
				route:           &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic:        definition.Security != nil && len(*definition.Security) == 0,
				requiresProfile: slices.ContainsFunc(definition.Tags, func(tag string) bool { return slices.Contains(profileTags, tag) }),
				isUpload:        definition.RequestBody != nil && definition.RequestBody.Value.Content["multipart/form-data"] != nil,
			}
		}
	}
	return operations, nil
})
