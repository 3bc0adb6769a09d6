package tile_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
)

// requireSafeRead fails if reading panics, or returns bytes that the archive does not hold.
func requireSafeRead(t *testing.T, content []byte, zoom, x, y int) {
	t.Helper()
	archive, err := loadArchive(content)
	if err != nil {
		return
	}
	if tileContent, err := archive.ReadTile(zoom, x, y); err == nil {
		require.True(t, bytes.Contains(content, tileContent))
	}
}

func FuzzArchive(f *testing.F) {
	f.Add(buildSingleTileArchive(f, 0), 0, 0, 0)
	f.Add(buildNestedArchive(f), 1, 0, 1)
	f.Fuzz(requireSafeRead)
}

// FuzzDirectory compresses its input, since the gzip checksum keeps FuzzArchive's mutations from the parser.
func FuzzDirectory(f *testing.F) {
	f.Add(encodeDirectory(testEntry{runLength: 1, length: 4}), 0, 0, 0)
	f.Add(encodeDirectory(testEntry{tileID: 1, length: 30}, testEntry{tileID: 9, runLength: 2, length: 2}), 1, 0, 1)
	f.Fuzz(func(t *testing.T, directory []byte, zoom, x, y int) {
		requireSafeRead(t, buildArchive(t, directory, compressBytes(t, directory), "tile"), zoom, x, y)
	})
}
