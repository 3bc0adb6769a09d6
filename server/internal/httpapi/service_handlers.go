package httpapi

import (
	"context"

	"porchlight/server/api"
)

// GetConfig handles GET /config.
func (s *Server) GetConfig(context.Context, GetConfigRequestObject) (GetConfigResponseObject, error) {
	settings := api.ServerConfig{
		IsPushEnabled:               s.Config.IsPushEnabled(),
		LocationCheckTimeoutSeconds: int(s.Config.LocationCheckTimeout.Seconds()),
	}
	if s.Tiles != nil {
		settings.StreetTiles = new(s.Tiles.Coverage())
	}
	return GetConfig200JSONResponse(settings), nil
}

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200Response{}, nil
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(c context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, _ := unwrapContext(c)
	return GetReadiness200Response{}, s.CheckReadiness(ctx)
}
