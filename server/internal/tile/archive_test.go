package tile_test

import (
	"bytes"
	"compress/gzip"
	"encoding/binary"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/tile"
)

func TestReadTileAddressesTilesAlongTheHilbertCurve(t *testing.T) {
	// The examples of the PMTiles v3 specification.
	cases := []struct {
		zoom, x, y int
		tileID     uint64
	}{
		{0, 0, 0, 0}, {1, 0, 0, 1}, {1, 0, 1, 2}, {1, 1, 1, 3}, {1, 1, 0, 4}, {2, 0, 0, 5}, {12, 3423, 1763, 19078479},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprint(testCase.tileID), func(t *testing.T) {
			archive := requireArchive(t, buildSingleTileArchive(t, testCase.tileID))

			content, err := archive.ReadTile(testCase.zoom, testCase.x, testCase.y)

			require.NoError(t, err)
			require.Equal(t, "tile", string(content))
		})
	}
}

func TestReadTileFollowsNestedLeafDirectories(t *testing.T) {
	archive := requireArchive(t, buildNestedArchive(t))

	content, err := archive.ReadTile(1, 0, 1)

	require.NoError(t, err)
	require.Equal(t, "b", string(content))
}

func TestReadTileSharesContentWithinARunOnly(t *testing.T) {
	root := encodeDirectory(testEntry{tileID: 1, runLength: 3, length: 3})
	archive := requireArchive(t, buildArchive(t, root, nil, "sea"))

	lastInRun, err := archive.ReadTile(1, 1, 1)
	require.NoError(t, err)
	require.Equal(t, "sea", string(lastInRun))

	_, err = archive.ReadTile(1, 1, 0)
	require.ErrorIs(t, err, tile.ErrNotFound)
}

func TestReadTileReportsAbsentAddressesAsNotFound(t *testing.T) {
	archive := requireArchive(t, buildNestedArchive(t))
	cases := map[string][3]int{
		"before the first entry": {0, 0, 0},
		"absent from a leaf":     {1, 1, 1},
		"x outside the zoom":     {1, 2, 0},
		"y outside the zoom":     {1, 0, 2},
		"negative x":             {1, -1, 0},
		"negative zoom":          {-1, 0, 0},
		"above the maximum zoom": {64, 0, 0},
	}
	for name, address := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := archive.ReadTile(address[0], address[1], address[2])

			require.ErrorIs(t, err, tile.ErrNotFound)
		})
	}
}

func TestReadTileRefusesAnEntryOutsideTheTileData(t *testing.T) {
	root := encodeDirectory(testEntry{runLength: 1, offset: 2, length: 1 << 62})
	archive := requireArchive(t, buildArchive(t, root, nil, "tile"))

	_, err := archive.ReadTile(0, 0, 0)

	require.ErrorContains(t, err, "outside its section")
}

func TestReadTileRefusesDirectoriesNestedTooDeeply(t *testing.T) {
	var leaves []byte
	directory := encodeDirectory(testEntry{runLength: 1, length: 4})
	for range 4 {
		leaf := compressBytes(t, directory)
		directory = encodeDirectory(testEntry{offset: uint64(len(leaves)), length: uint64(len(leaf))})
		leaves = append(leaves, leaf...)
	}
	archive := requireArchive(t, buildArchive(t, directory, leaves, "tile"))

	_, err := archive.ReadTile(0, 0, 0)

	require.ErrorContains(t, err, "nested more than 4 deep")
}

func TestCoverageReportsTheZoomRangeAndBounds(t *testing.T) {
	archive := requireArchive(t, buildSingleTileArchive(t, 0))

	expected := api.TileCoverage{MinZoom: 0, MaxZoom: 20, West: -56.5, South: -35, East: -56, North: -34.75}
	require.Equal(t, expected, archive.Coverage())
}

func TestNewArchiveNamesTheUnsupportedHeaderField(t *testing.T) {
	cases := map[string]struct {
		offset int
		value  byte
	}{
		"not a PMTiles file":         {0, 'X'},
		"format version is 2":        {versionOffset, 2},
		"directory compression is 4": {internalCompressionOffset, 4},
		"tile compression is 3":      {tileCompressionOffset, 3},
		"tile type is 2":             {tileTypeOffset, 2},
		"zoom range 21 to 20":        {minZoomOffset, 21},
	}
	for expectedMessage, testCase := range cases {
		t.Run(expectedMessage, func(t *testing.T) {
			content := buildSingleTileArchive(t, 0)
			content[testCase.offset] = testCase.value

			_, err := loadArchive(content)

			require.ErrorContains(t, err, expectedMessage)
		})
	}
}

func TestNewArchiveRefusesATruncatedFile(t *testing.T) {
	content := buildSingleTileArchive(t, 0)

	_, err := loadArchive(content[:len(content)-1])

	require.ErrorContains(t, err, "truncated")
}

func TestNewArchiveRefusesAnEntryCountThatExceedsItsDirectory(t *testing.T) {
	_, err := loadArchive(buildArchive(t, binary.AppendUvarint(nil, 1<<40), nil, ""))

	require.ErrorContains(t, err, "does not fit")
}

func TestNewArchiveRefusesAnOversizedDirectory(t *testing.T) {
	_, err := loadArchive(buildArchive(t, make([]byte, 9<<20), nil, ""))

	require.ErrorContains(t, err, "directory exceeds")
}

func TestOpenNamesAMissingFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "region.pmtiles")

	_, err := tile.Open(path)

	require.ErrorIs(t, err, os.ErrNotExist)
	require.ErrorContains(t, err, path)
}

// The app's world archive comes from an independent PMTiles writer.
func TestOpenReadsTheBundledWorldArchive(t *testing.T) {
	archive, err := tile.Open("../../../assets/map/world.pmtiles")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, archive.Close()) })

	compressed, err := archive.ReadTile(6, 22, 38)

	require.NoError(t, err)
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.True(t, bytes.Contains(content, []byte("Montevideo")))
}
