package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"io"
	"mime/multipart"

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
	"porchlight/server/internal/user"
)

// A photo's id changes with the photo, so a phone never has to fetch one twice.
const photoCacheControl = "private, max-age=31536000, immutable"

// SetPhoto handles PUT /me/photo.
func (s *Server) SetPhoto(c context.Context, request SetPhotoRequestObject) (SetPhotoResponseObject, error) {
	ctx, caller := unwrapContext(c)
	upload, err := readPhotoPart(request.Body)
	if err != nil {
		return nil, err
	}
	account, err := s.Users.SetPhoto(ctx, caller, upload)
	return SetPhoto200JSONResponse{CurrentUserJSONResponse(account)}, err
}

// RemovePhoto handles DELETE /me/photo.
func (s *Server) RemovePhoto(c context.Context, _ RemovePhotoRequestObject) (RemovePhotoResponseObject, error) {
	ctx, caller := unwrapContext(c)
	account, err := s.Users.RemovePhoto(ctx, caller)
	return RemovePhoto200JSONResponse{CurrentUserJSONResponse(account)}, err
}

// GetPhoto handles GET /photos/{id}.
func (s *Server) GetPhoto(c context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	ctx, caller := unwrapContext(c)
	photo, err := s.Users.GetPhoto(ctx, caller.UserID, request.ID)
	return GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(photo),
		ContentLength: int64(len(photo)),
		Headers:       GetPhoto200ResponseHeaders{CacheControl: photoCacheControl},
	}, err
}

func readPhotoPart(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	for err == nil && part.FormName() != "photo" {
		part, err = form.NextPart()
	}
	if err != nil {
		return nil, cmp.Or(describeReadError(err), apierror.NewInvalid("photo", "is required"))
	}

	upload, err := io.ReadAll(io.LimitReader(part, user.MaxPhotoBytes+1))
	if err != nil {
		return nil, cmp.Or(describeReadError(err), apierror.New(api.ErrorCodePhotoInvalid, "photo is truncated"))
	}
	if len(upload) > user.MaxPhotoBytes {
		return nil, newTooLargeError("photo", user.MaxPhotoBytes)
	}
	return upload, nil
}
