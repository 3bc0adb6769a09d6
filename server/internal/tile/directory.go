package tile

import (
	"bytes"
	"compress/gzip"
	"encoding/binary"
	"fmt"
	"io"
	"sort"
)

const (
	maxDirectoryBytes = 8 << 20
	// minEntryBytes is one varint for each of an entry's four fields.
	minEntryBytes = 4
)

// entry locates the content shared by runLength tiles from tileID on, or a leaf directory if runLength is 0.
type entry struct {
	tileID    uint64
	runLength uint64
	content   section
}

func (e entry) isLeafDirectory() bool {
	return e.runLength == 0
}

// directory is sorted by tileID.
type directory []entry

// findEntry returns the entry of the tile, or of the leaf directory that would list it.
func (d directory) findEntry(tileID uint64) (entry, bool) {
	nextIndex := sort.Search(len(d), func(index int) bool { return d[index].tileID > tileID })
	if nextIndex == 0 {
		return entry{}, false
	}
	candidate := d[nextIndex-1]
	return candidate, candidate.isLeafDirectory() || tileID-candidate.tileID < candidate.runLength
}

func decompressDirectory(compressed []byte) ([]byte, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, fmt.Errorf("read gzip header: %w", err)
	}
	encoded, err := io.ReadAll(io.LimitReader(reader, maxDirectoryBytes+1))
	if err != nil {
		return nil, fmt.Errorf("decompress: %w", err)
	}
	if len(encoded) > maxDirectoryBytes {
		return nil, fmt.Errorf("directory exceeds %d bytes", maxDirectoryBytes)
	}
	return encoded, nil
}

// parseDirectory decodes an entry count and four columns of varints: id deltas, run lengths, lengths and offsets.
func parseDirectory(encoded []byte) (directory, error) {
	reader := bytes.NewReader(encoded)
	entryCount, err := binary.ReadUvarint(reader)
	if err != nil {
		return nil, fmt.Errorf("read entry count: %w", err)
	}
	if entryCount > uint64(len(encoded))/minEntryBytes {
		return nil, fmt.Errorf("entry count %d does not fit in %d bytes", entryCount, len(encoded))
	}

	var columns [4][]uint64
	for columnIndex := range columns {
		if columns[columnIndex], err = readColumn(reader, entryCount); err != nil {
			return nil, err
		}
	}
	idDeltas, runLengths, lengths, offsets := columns[0], columns[1], columns[2], columns[3]

	entries := make(directory, entryCount)
	var previous entry
	for index := range entries {
		// Offsets are stored plus 1, and 0 means that the content follows the previous entry's.
		offset := offsets[index] - 1
		if offsets[index] == 0 {
			offset = previous.content.Offset + previous.content.Length
		}
		entries[index] = entry{
			tileID:    previous.tileID + idDeltas[index],
			runLength: runLengths[index],
			content:   section{Offset: offset, Length: lengths[index]},
		}
		previous = entries[index]
	}
	return entries, nil
}

func readColumn(reader io.ByteReader, valueCount uint64) ([]uint64, error) {
	values := make([]uint64, valueCount)
	for index := range values {
		value, err := binary.ReadUvarint(reader)
		if err != nil {
			return nil, fmt.Errorf("read entry %d: %w", index, err)
		}
		values[index] = value
	}
	return values, nil
}

// computeTileID returns the tile's index on the Hilbert curve of its zoom, counted after all lower zooms' tiles.
func computeTileID(zoom, x, y uint64) uint64 {
	tileID := (uint64(1)<<(2*zoom) - 1) / 3
	for quadrantSize := uint64(1) << zoom / 2; quadrantSize > 0; quadrantSize /= 2 {
		column, row := x/quadrantSize, y/quadrantSize
		x, y = x%quadrantSize, y%quadrantSize
		tileID += quadrantSize * quadrantSize * (3*column ^ row)

		// The curve is mirrored in the two upper quadrants.
		if row == 0 {
			if column == 1 {
				x, y = quadrantSize-1-x, quadrantSize-1-y
			}
			x, y = y, x
		}
	}
	return tileID
}
