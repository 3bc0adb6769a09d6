package httpapi

import "context"

// ListActivity implements GET /activity.
func (s *Server) ListActivity(c context.Context, request ListActivityRequestObject) (ListActivityResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := s.Activity.ListEntries(ctx, caller.UserID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return ListActivity200JSONResponse(page), nil
}

// ListLocationShares implements GET /me/location-shares.
func (s *Server) ListLocationShares(c context.Context, request ListLocationSharesRequestObject) (ListLocationSharesResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := s.Activity.ListLocationShares(ctx, caller.UserID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return ListLocationShares200JSONResponse(page), nil
}
