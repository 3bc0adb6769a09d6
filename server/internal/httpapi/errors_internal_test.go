package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)

	for _, code := range document.Components.Schemas["ErrorCode"].Value.Enum {
		require.Contains(t, statusesByCode, api.ErrorCode(code.(string)))
	}
}
