// Package tile reads street tiles from a PMTiles v3 archive.
package tile

import (
	"errors"
	"fmt"
	"io"
	"os"

	"porchlight/server/api"
)

const (
	// maxDirectoryDepth counts the root. It ends a cycle of leaf directories in a corrupt archive.
	maxDirectoryDepth = 4
	maxReadBytes      = 16 << 20
)

// ErrNotFound means that the archive has no tile at the requested address.
var ErrNotFound = errors.New("tile not found")

// Source holds an archive's bytes.
type Source interface {
	io.ReaderAt
	io.Closer
}

// Archive is safe for concurrent use. Its errors never name a tile, since that would reveal a location.
type Archive struct {
	source Source
	header header
	root   directory
}

// Open opens the archive at path, which must hold gzip-compressed vector tiles.
func Open(path string) (*Archive, error) {
	info, err := os.Stat(path)
	if err != nil {
		return nil, fmt.Errorf("open tile archive: %w", err)
	}
	file, err := os.Open(path) //nolint:gosec // The operator chooses the path.
	if err != nil {
		return nil, fmt.Errorf("open tile archive: %w", err)
	}
	archive, err := NewArchive(file, info.Size())
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open tile archive %s: %w", path, err), file.Close())
	}
	return archive, nil
}

// NewArchive reads the header and the root directory from source, which is size bytes long.
func NewArchive(source Source, size int64) (*Archive, error) {
	h, err := readHeader(io.NewSectionReader(source, 0, size))
	if err != nil {
		return nil, err
	}
	archive := &Archive{source: source, header: h}
	archive.root, err = archive.readDirectory(h.RootDirectory, section{Length: h.RootDirectory.Length})
	if err != nil {
		return nil, fmt.Errorf("read root directory: %w", err)
	}
	return archive, nil
}

// Close closes the archive's source.
func (a *Archive) Close() error {
	return a.source.Close()
}

// Coverage returns the zoom range and the bounding box of the archive.
func (a *Archive) Coverage() api.TileCoverage {
	return api.TileCoverage{
		MinZoom: int(a.header.MinZoom),
		MaxZoom: int(a.header.MaxZoom),
		West:    float64(a.header.West) / unitsPerDegree,
		South:   float64(a.header.South) / unitsPerDegree,
		East:    float64(a.header.East) / unitsPerDegree,
		North:   float64(a.header.North) / unitsPerDegree,
	}
}

// ReadTile returns the gzip-compressed tile at zoom/x/y, or ErrNotFound.
func (a *Archive) ReadTile(zoom, x, y int) ([]byte, error) {
	if zoom < 0 || zoom > int(a.header.MaxZoom) || x < 0 || x >= 1<<zoom || y < 0 || y >= 1<<zoom {
		return nil, ErrNotFound
	}
	tileID := computeTileID(uint64(zoom), uint64(x), uint64(y))

	entries := a.root
	for range maxDirectoryDepth {
		match, isFound := entries.findEntry(tileID)
		if !isFound {
			return nil, ErrNotFound
		}
		if !match.isLeafDirectory() {
			return a.readBytes(a.header.TileData, match.content)
		}
		leaf, err := a.readDirectory(a.header.LeafDirectories, match.content)
		if err != nil {
			return nil, fmt.Errorf("read leaf directory: %w", err)
		}
		entries = leaf
	}
	return nil, fmt.Errorf("directories are nested more than %d deep", maxDirectoryDepth)
}

func (a *Archive) readDirectory(parent, part section) (directory, error) {
	compressed, err := a.readBytes(parent, part)
	if err != nil {
		return nil, err
	}
	encoded, err := decompressDirectory(compressed)
	if err != nil {
		return nil, err
	}
	return parseDirectory(encoded)
}

// readBytes reads part, whose offset is relative to parent.
func (a *Archive) readBytes(parent, part section) ([]byte, error) {
	if !parent.contains(part) {
		return nil, errors.New("entry points outside its section")
	}
	if part.Length > maxReadBytes {
		return nil, fmt.Errorf("entry exceeds %d bytes", maxReadBytes)
	}
	content := make([]byte, part.Length)
	offset := int64(parent.Offset + part.Offset) //nolint:gosec // readHeader checked that parent is inside the file.
	if _, err := a.source.ReadAt(content, offset); err != nil {
		return nil, fmt.Errorf("read archive: %w", err)
	}
	return content, nil
}
