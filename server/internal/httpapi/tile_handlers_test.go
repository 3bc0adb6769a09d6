package httpapi_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/test"
)

const montevideoTilePath = "/tiles/6/22/38"

func newTileServer(t *testing.T) *test.Server {
	t.Helper()
	return test.NewServer(t, test.WithSetting("MAP_ARCHIVE_PATH", "../../../assets/map/world.pmtiles"))
}

func TestGetTileServesATileThatTheClientCanDecompress(t *testing.T) {
	response := newTileServer(t).SignIn("Ana").Get(montevideoTilePath).RequireStatus(http.StatusOK)

	require.True(t, bytes.Contains(response.Body, []byte("Montevideo")))
}

func TestGetTileLetsOnlyThePhoneCacheATile(t *testing.T) {
	response := newTileServer(t).SignIn("Ana").Get(montevideoTilePath).RequireStatus(http.StatusOK)

	require.Equal(t, "private, max-age=604800", response.Header.Get("Cache-Control"))
}

func TestGetTileAnswers204OutsideTheArchive(t *testing.T) {
	newTileServer(t).SignIn("Ana").Get("/tiles/15/0/0").RequireStatus(http.StatusNoContent)
}

func TestGetTileAnswers204WithoutAnArchive(t *testing.T) {
	test.NewServer(t).SignIn("Ana").Get(montevideoTilePath).RequireStatus(http.StatusNoContent)
}

func TestGetTileRequiresASession(t *testing.T) {
	newTileServer(t).NewClient("").Get(montevideoTilePath).RequireStatus(http.StatusUnauthorized)
}

func TestGetConfigReportsTheArchiveCoverage(t *testing.T) {
	config := test.Decode[api.ServerConfig](newTileServer(t).SignIn("Ana").Get("/config"), http.StatusOK)

	expected := &api.TileCoverage{MinZoom: 0, MaxZoom: 6, West: -180, South: -85.05, East: 180, North: 85.05}
	require.Equal(t, expected, config.StreetTiles)
}
