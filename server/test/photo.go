package test

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"mime/multipart"
	"net/http"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

// PutPhoto uploads content as the multipart field fieldName.
func (u *User) PutPhoto(fieldName string, content []byte) *Response {
	t := u.Server.T
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return u.SendRequest(u.NewRequest(http.MethodPut, "/me/photo", form.FormDataContentType(), &body))
}

// SetPhoto sets a small profile photo, and returns its id.
func (u *User) SetPhoto() uuid.UUID {
	u.Server.T.Helper()
	return *Decode[api.User](u.PutPhoto("photo", u.Server.EncodePNG(imaging.New(8, 8, color.Black))), http.StatusOK).PhotoID
}

// EncodePNG returns picture as a PNG file.
func (s *Server) EncodePNG(picture image.Image) []byte {
	s.T.Helper()
	var encoded bytes.Buffer
	require.NoError(s.T, png.Encode(&encoded, picture))
	return encoded.Bytes()
}
