package httpapi

import "context"

// ListActivity handles GET /activity.
func (s *Server) ListActivity(c context.Context, request ListActivityRequestObject) (ListActivityResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := s.Activity.ListEntries(ctx, caller.UserID, request.Params.Cursor)
	return ListActivity200JSONResponse(page), err
}

// ListLocationShares handles GET /me/location-shares.
func (s *Server) ListLocationShares(c context.Context, request ListLocationSharesRequestObject) (ListLocationSharesResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := s.Activity.ListLocationShares(ctx, caller.UserID, request.Params.Cursor)
	return ListLocationShares200JSONResponse(page), err
}
