package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

func TestUpdateProfileStoresTheNormalizedName(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")

	ana.Patch("/me", api.ProfileRequest{DisplayName: "  Jose\u0301\u0000 "}).RequireStatus(http.StatusOK)

	require.Equal(t, "José", *test.Decode[api.User](ana.Get("/me"), http.StatusOK).DisplayName)
}
