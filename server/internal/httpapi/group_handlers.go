package httpapi

import "context"

// ListGroups handles GET /groups.
func (s *Server) ListGroups(c context.Context, _ ListGroupsRequestObject) (ListGroupsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	groups, err := s.Groups.List(ctx, caller.UserID)
	return ListGroups200JSONResponse{Groups: groups}, err
}

// CreateGroup handles POST /groups.
func (s *Server) CreateGroup(c context.Context, request CreateGroupRequestObject) (CreateGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Create(ctx, caller.UserID, *request.Body)
	return CreateGroup201JSONResponse{CurrentGroupJSONResponse(group)}, err
}

// JoinGroup handles POST /groups/join.
func (s *Server) JoinGroup(c context.Context, request JoinGroupRequestObject) (JoinGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Join(ctx, caller.UserID, *request.Body)
	return JoinGroup200JSONResponse{CurrentGroupJSONResponse(group)}, err
}

// GetGroup handles GET /groups/{id}.
func (s *Server) GetGroup(c context.Context, request GetGroupRequestObject) (GetGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Get(ctx, caller.UserID, request.ID)
	return GetGroup200JSONResponse{CurrentGroupJSONResponse(group)}, err
}

// UpdateGroup handles PATCH /groups/{id}.
func (s *Server) UpdateGroup(c context.Context, request UpdateGroupRequestObject) (UpdateGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Update(ctx, caller.UserID, request.ID, *request.Body)
	return UpdateGroup200JSONResponse{CurrentGroupJSONResponse(group)}, err
}

// RenewInviteCode handles POST /groups/{id}/invite-code/renew.
func (s *Server) RenewInviteCode(c context.Context, request RenewInviteCodeRequestObject) (RenewInviteCodeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.RenewInviteCode(ctx, caller.UserID, request.ID)
	return RenewInviteCode200JSONResponse{CurrentGroupJSONResponse(group)}, err
}

// ReplaceInviteCode handles POST /groups/{id}/invite-code/replace.
func (s *Server) ReplaceInviteCode(c context.Context, request ReplaceInviteCodeRequestObject) (ReplaceInviteCodeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.ReplaceInviteCode(ctx, caller.UserID, request.ID)
	return ReplaceInviteCode200JSONResponse{CurrentGroupJSONResponse(group)}, err
}

// LeaveGroup handles POST /groups/{id}/leave.
func (s *Server) LeaveGroup(c context.Context, request LeaveGroupRequestObject) (LeaveGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return LeaveGroup204Response{}, s.Groups.Leave(ctx, caller.UserID, request.ID)
}
