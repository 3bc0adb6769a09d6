package checkin

import "porchlight/server/internal/apierror"

// location is what a check-in says about where its owner is. The zero value says nothing.
type location struct {
	lat        *float64
	lng        *float64
	accuracyM  *float64
	placeLabel *string
}

// parseLocation checks what the OpenAPI schema cannot express. It drops an accuracy that has no coordinates.
func parseLocation(lat, lng, accuracyM *float64) (location, error) {
	switch {
	case lat == nil && lng == nil:
		return location{}, nil
	case lat == nil || lng == nil:
		return location{}, apierror.NewInvalid("lat and lng", "must be given together")
	case *lat == 0 && *lng == 0:
		return location{}, apierror.NewInvalid("lat and lng", "must not both be 0, which is a failed fix")
	default:
		return location{lat: lat, lng: lng, accuracyM: accuracyM}, nil
	}
}
