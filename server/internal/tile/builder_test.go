package tile_test

import (
	"bytes"
	"compress/gzip"
	"encoding/binary"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/tile"
)

// Byte offsets in the header, from the PMTiles v3 specification.
const (
	versionOffset             = 7
	sectionsOffset            = 8
	internalCompressionOffset = 97
	tileCompressionOffset     = 98
	tileTypeOffset            = 99
	minZoomOffset             = 100
	maxZoomOffset             = 101
	boundsOffset              = 102
	headerLength              = 127
)

type testEntry struct {
	tileID, runLength, offset, length uint64
}

type memorySource struct{ *bytes.Reader }

func (memorySource) Close() error { return nil }

func loadArchive(content []byte) (*tile.Archive, error) {
	return tile.NewArchive(memorySource{bytes.NewReader(content)}, int64(len(content)))
}

func requireArchive(t *testing.T, content []byte) *tile.Archive {
	t.Helper()
	archive, err := loadArchive(content)
	require.NoError(t, err)
	return archive
}

func compressBytes(tb testing.TB, content []byte) []byte {
	tb.Helper()
	var output bytes.Buffer
	writer := gzip.NewWriter(&output)
	_, err := writer.Write(content)
	require.NoError(tb, err)
	require.NoError(tb, writer.Close())
	return output.Bytes()
}

func encodeDirectory(entries ...testEntry) []byte {
	var ids, runLengths, lengths, offsets []byte
	var previous testEntry
	for index, entry := range entries {
		ids = binary.AppendUvarint(ids, entry.tileID-previous.tileID)
		runLengths = binary.AppendUvarint(runLengths, entry.runLength)
		lengths = binary.AppendUvarint(lengths, entry.length)
		if index > 0 && entry.offset == previous.offset+previous.length {
			offsets = append(offsets, 0)
		} else {
			offsets = binary.AppendUvarint(offsets, entry.offset+1)
		}
		previous = entry
	}
	entryCount := binary.AppendUvarint(nil, uint64(len(entries)))
	return bytes.Join([][]byte{entryCount, ids, runLengths, lengths, offsets}, nil)
}

// buildArchive covers zooms 0 to 20. It compresses root; leaves must be compressed already.
func buildArchive(tb testing.TB, root, leaves []byte, tileData string) []byte {
	tb.Helper()
	content := make([]byte, headerLength)
	copy(content, "PMTiles")
	content[versionOffset] = 3
	content[internalCompressionOffset] = 2
	content[tileCompressionOffset] = 2
	content[tileTypeOffset] = 1
	content[maxZoomOffset] = 20
	_, err := binary.Encode(content[boundsOffset:], binary.LittleEndian,
		[]int32{-565_000_000, -350_000_000, -560_000_000, -347_500_000})
	require.NoError(tb, err)

	for index, section := range [][]byte{compressBytes(tb, root), nil, leaves, []byte(tileData)} {
		binary.LittleEndian.PutUint64(content[sectionsOffset+16*index:], uint64(len(content)))
		binary.LittleEndian.PutUint64(content[sectionsOffset+16*index+8:], uint64(len(section)))
		content = append(content, section...)
	}
	return content
}

// buildSingleTileArchive stores "tile" under tileID.
func buildSingleTileArchive(tb testing.TB, tileID uint64) []byte {
	tb.Helper()
	return buildArchive(tb, encodeDirectory(testEntry{tileID: tileID, runLength: 1, length: 4}), nil, "tile")
}

// buildNestedArchive stores "a" and "b" under tile ids 1 and 2, two leaf directories below the root.
func buildNestedArchive(tb testing.TB) []byte {
	tb.Helper()
	inner := compressBytes(tb, encodeDirectory(
		testEntry{tileID: 1, runLength: 1, offset: 0, length: 1},
		testEntry{tileID: 2, runLength: 1, offset: 1, length: 1},
	))
	outer := compressBytes(tb, encodeDirectory(testEntry{tileID: 1, length: uint64(len(inner))}))
	root := encodeDirectory(testEntry{tileID: 1, offset: uint64(len(inner)), length: uint64(len(outer))})
	return buildArchive(tb, root, append(inner, outer...), "ab")
}
