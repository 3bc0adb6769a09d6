package user

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder; imaging registers JPEG and PNG.

	"porchlight/server/api"
	"porchlight/server/internal/apierror"
)

const (
	maxPhotoMegapixels   = 25
	pixelsPerMegapixel   = 1_000_000
	thumbnailSidePixels  = 384
	thumbnailJPEGQuality = 85
)

var acceptedPhotoFormats = []string{"jpeg", "png", "webp"}

// validatePhotoHeader refuses a wrong format or size without decoding any pixel.
func validatePhotoHeader(upload []byte) error {
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil || !slices.Contains(acceptedPhotoFormats, format) || header.Width == 0 || header.Height == 0 {
		return apierror.New(api.ErrorCodePhotoInvalid, "photo must be a JPEG, PNG or WebP image")
	}
	if header.Width*header.Height > maxPhotoMegapixels*pixelsPerMegapixel {
		return apierror.New(api.ErrorCodePhotoInvalid, fmt.Sprintf("photo must have at most %d megapixels", maxPhotoMegapixels))
	}
	return nil
}

// createThumbnail returns the centre square of upload as a JPEG, turned as its EXIF orientation says.
func createThumbnail(upload []byte) ([]byte, error) {
	photo, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return nil, apierror.New(api.ErrorCodePhotoInvalid, "photo is truncated or damaged")
	}

	// Cropping comes first, because scaling a very narrow image to fill the square could exhaust memory.
	cropSide := min(photo.Bounds().Dx(), photo.Bounds().Dy())
	side := min(cropSide, thumbnailSidePixels)
	square := imaging.Resize(imaging.CropCenter(photo, cropSide, cropSide), side, side, imaging.CatmullRom)
	opaqueSquare := imaging.Overlay(imaging.New(side, side, color.White), square, image.Point{}, 1)

	var thumbnail bytes.Buffer
	if err := jpeg.Encode(&thumbnail, opaqueSquare, &jpeg.Options{Quality: thumbnailJPEGQuality}); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return thumbnail.Bytes(), nil
}
