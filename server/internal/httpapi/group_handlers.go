package httpapi

import "context"

// ListGroups implements GET /groups.
func (s *Server) ListGroups(c context.Context, _ ListGroupsRequestObject) (ListGroupsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	groups, err := s.Groups.List(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return ListGroups200JSONResponse{Groups: groups}, nil
}

// CreateGroup implements POST /groups.
func (s *Server) CreateGroup(c context.Context, request CreateGroupRequestObject) (CreateGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Create(ctx, caller.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return CreateGroup201JSONResponse{CurrentGroupJSONResponse(group)}, nil
}

// JoinGroup implements POST /groups/join.
func (s *Server) JoinGroup(c context.Context, request JoinGroupRequestObject) (JoinGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Join(ctx, caller.UserID, *request.Body)
	if err != nil {
		return nil, err
	}
	return JoinGroup200JSONResponse{CurrentGroupJSONResponse(group)}, nil
}

// GetGroup implements GET /groups/{id}.
func (s *Server) GetGroup(c context.Context, request GetGroupRequestObject) (GetGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Get(ctx, caller.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return GetGroup200JSONResponse{CurrentGroupJSONResponse(group)}, nil
}

// UpdateGroup implements PATCH /groups/{id}.
func (s *Server) UpdateGroup(c context.Context, request UpdateGroupRequestObject) (UpdateGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.Update(ctx, caller.UserID, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return UpdateGroup200JSONResponse{CurrentGroupJSONResponse(group)}, nil
}

// RenewInviteCode implements POST /groups/{id}/invite-code/renew.
func (s *Server) RenewInviteCode(c context.Context, request RenewInviteCodeRequestObject) (RenewInviteCodeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.RenewInviteCode(ctx, caller.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return RenewInviteCode200JSONResponse{CurrentGroupJSONResponse(group)}, nil
}

// ReplaceInviteCode implements POST /groups/{id}/invite-code/replace.
func (s *Server) ReplaceInviteCode(c context.Context, request ReplaceInviteCodeRequestObject) (ReplaceInviteCodeResponseObject, error) {
	ctx, caller := unwrapContext(c)
	group, err := s.Groups.ReplaceInviteCode(ctx, caller.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return ReplaceInviteCode200JSONResponse{CurrentGroupJSONResponse(group)}, nil
}

// LeaveGroup implements POST /groups/{id}/leave.
func (s *Server) LeaveGroup(c context.Context, request LeaveGroupRequestObject) (LeaveGroupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	if err := s.Groups.Leave(ctx, caller.UserID, request.ID); err != nil {
		return nil, err
	}
	return LeaveGroup204Response{}, nil
}
