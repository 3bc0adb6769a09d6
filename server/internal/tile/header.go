package tile

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
)

const (
	magicNumber     = "PMTiles"
	formatVersion   = 3
	compressionGzip = 2
	tileTypeVector  = 1
	// maxZoomLevel is the highest zoom that the HTTP API accepts.
	maxZoomLevel = 26
	// unitsPerDegree is the scale of the header's fixed-point coordinates.
	unitsPerDegree = 1e7
)

// section is a range of bytes in the archive.
type section struct {
	Offset uint64
	Length uint64
}

// contains reports whether part, whose offset is relative to s, lies inside s.
func (s section) contains(part section) bool {
	return part.Offset <= s.Length && part.Length <= s.Length-part.Offset
}

// header is the start of a PMTiles v3 file, field by field.
type header struct {
	Magic               [7]byte
	Version             uint8
	RootDirectory       section
	Metadata            section
	LeafDirectories     section
	TileData            section
	_                   [3]uint64 // Tile counts.
	_                   uint8     // Whether the tile data is clustered.
	InternalCompression uint8
	TileCompression     uint8
	TileType            uint8
	MinZoom             uint8
	MaxZoom             uint8
	West                int32
	South               int32
	East                int32
	North               int32
}

func readHeader(source *io.SectionReader) (header, error) {
	var h header
	if err := binary.Read(source, binary.LittleEndian, &h); err != nil {
		return header{}, fmt.Errorf("read header: %w", err)
	}

	file := section{Length: uint64(source.Size())} //nolint:gosec // A size is not negative.
	switch {
	case string(h.Magic[:]) != magicNumber:
		return header{}, errors.New("not a PMTiles file")
	case h.Version != formatVersion:
		return header{}, fmt.Errorf("format version is %d, expected %d", h.Version, formatVersion)
	case h.TileType != tileTypeVector:
		return header{}, fmt.Errorf("tile type is %d, expected vector tiles (%d)", h.TileType, tileTypeVector)
	case h.InternalCompression != compressionGzip || h.TileCompression != compressionGzip:
		return header{}, fmt.Errorf("directory compression is %d and tile compression is %d, expected gzip (%d)",
			h.InternalCompression, h.TileCompression, compressionGzip)
	case h.MinZoom > h.MaxZoom || h.MaxZoom > maxZoomLevel:
		return header{}, fmt.Errorf("zoom range %d to %d is invalid", h.MinZoom, h.MaxZoom)
	case !file.contains(h.RootDirectory) || !file.contains(h.LeafDirectories) || !file.contains(h.TileData):
		return header{}, fmt.Errorf("file is truncated at %d bytes", file.Length)
	}
	return h, nil
}
