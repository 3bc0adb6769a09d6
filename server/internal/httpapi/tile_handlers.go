package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"porchlight/server/internal/tile"
)

// Without must-revalidate, a phone draws an expired tile while it is offline.
const tileCacheControl = "private, max-age=604800"

// GetTile serves a street tile as the archive stores it, gzip-compressed.
func (s *Server) GetTile(_ context.Context, request GetTileRequestObject) (GetTileResponseObject, error) {
	if s.Tiles == nil {
		return GetTile204Response{}, nil
	}
	content, err := s.Tiles.ReadTile(request.Z, request.X, request.Y)
	if errors.Is(err, tile.ErrNotFound) {
		return GetTile204Response{}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read tile: %w", err)
	}
	return GetTile200ApplicationVndMapboxVectorTileResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       GetTile200ResponseHeaders{CacheControl: tileCacheControl, ContentEncoding: "gzip"},
	}, nil
}
