package user_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/user"
	"porchlight/server/test"
)

const gpsMetadata = "GPS 34.9011S 56.1645W"

func getPhoto(viewer *test.User, photoID uuid.UUID) *test.Response {
	return viewer.Get("/photos/" + photoID.String())
}

// uploadAndDownload returns the photo that the server makes of upload, as bytes and decoded.
func uploadAndDownload(t *testing.T, owner *test.User, upload []byte) ([]byte, image.Image) {
	account := test.Decode[api.User](owner.PutPhoto("photo", upload), http.StatusOK)
	served := getPhoto(owner, *account.PhotoID).RequireStatus(http.StatusOK).Body
	picture, err := jpeg.Decode(bytes.NewReader(served))
	require.NoError(t, err)
	return served, picture
}

func isDark(picture image.Image, x, y int) bool {
	return color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y < 128
}

// encodeSidewaysJPEG returns what a phone held upright stores: pixels whose left half is black, and
// an EXIF segment that says to turn them clockwise, which puts the black half on top.
func encodeSidewaysJPEG(t *testing.T) []byte {
	pixels := imaging.Paste(imaging.New(80, 60, color.White), imaging.New(40, 60, color.Black), image.Point{})
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, nil))

	const tiffHeader = "MM\x00\x2a\x00\x00\x00\x08"
	const directoryWithOrientationSix = "\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00"
	exif := "Exif\x00\x00" + tiffHeader + directoryWithOrientationSix + gpsMetadata
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(encoded.Bytes()[:2], segmentHeader, []byte(exif), encoded.Bytes()[2:])
}

// resizePNGHeader changes the size that a PNG declares, and not its pixels.
func resizePNGHeader(encoded []byte, width, height uint32) []byte {
	binary.BigEndian.PutUint32(encoded[16:], width)
	binary.BigEndian.PutUint32(encoded[20:], height)
	binary.BigEndian.PutUint32(encoded[29:], crc32.ChecksumIEEE(encoded[12:29]))
	return encoded
}

func TestRotatedJPEGComesOutUpright(t *testing.T) {
	_, picture := uploadAndDownload(t, test.NewServer(t).SignIn("Ana"), encodeSidewaysJPEG(t))

	require.Equal(t, []bool{true, true, false, false},
		[]bool{isDark(picture, 5, 5), isDark(picture, 55, 5), isDark(picture, 5, 55), isDark(picture, 55, 55)})
}

func TestServedPhotoHasNoMetadata(t *testing.T) {
	served, _ := uploadAndDownload(t, test.NewServer(t).SignIn("Ana"), encodeSidewaysJPEG(t))

	require.NotContains(t, string(served), "Exif")
	require.NotContains(t, string(served), gpsMetadata)
}

func TestLargePhotoBecomesASmallSquare(t *testing.T) {
	server := test.NewServer(t)

	_, picture := uploadAndDownload(t, server.SignIn("Ana"), server.EncodePNG(imaging.New(600, 400, color.Black)))

	require.Equal(t, image.Pt(384, 384), picture.Bounds().Size())
}

func TestTransparentPNGGetsAWhiteBackground(t *testing.T) {
	server := test.NewServer(t)

	_, picture := uploadAndDownload(t, server.SignIn("Ana"), server.EncodePNG(imaging.New(8, 8, color.Transparent)))

	require.False(t, isDark(picture, 4, 4))
}

func TestWebPIsAccepted(t *testing.T) {
	onePixelWebP, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	_, picture := uploadAndDownload(t, test.NewServer(t).SignIn("Ana"), onePixelWebP)

	require.Equal(t, image.Pt(1, 1), picture.Bounds().Size())
}

func TestBadPhotoIsRefusedWithItsCauseAndKeepsThePreviousOne(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	previousPhotoID := ana.SetPhoto()
	completeJPEG := encodeSidewaysJPEG(t)
	const wrongFormatMessage = "photo must be a JPEG, PNG or WebP image"
	cases := []struct {
		upload          []byte
		expectedMessage string
	}{
		{nil, wrongFormatMessage},
		{[]byte("<svg></svg>"), wrongFormatMessage},
		{[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), wrongFormatMessage},
		{completeJPEG[:len(completeJPEG)-20], "photo is truncated or damaged"},
		{resizePNGHeader(server.EncodePNG(imaging.New(1, 1, color.Black)), 5001, 5000), "photo must have at most 25 megapixels"},
	}

	for _, testCase := range cases {
		refusal := ana.PutPhoto("photo", testCase.upload).RequireError(http.StatusBadRequest, api.ErrorCodePhotoInvalid)
		require.Equal(t, testCase.expectedMessage, refusal.Message)
	}

	require.Equal(t, previousPhotoID, *ana.GetAccount().PhotoID)
}

func TestPhotoHasAtMostFiveMegabytes(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")
	paddedJPEG := make([]byte, user.MaxPhotoBytes+1)
	copy(paddedJPEG, encodeSidewaysJPEG(t))

	ana.PutPhoto("photo", paddedJPEG[:user.MaxPhotoBytes]).RequireStatus(http.StatusOK)
	ana.PutPhoto("photo", paddedJPEG).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestUploadWithoutThePhotoFieldNamesIt(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")

	refusal := ana.PutPhoto("picture", encodeSidewaysJPEG(t)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	require.Equal(t, "photo is required", refusal.Message)
}

func TestPhotoIsServedToCurrentFellowMembersOnly(t *testing.T) {
	server := test.NewServer(t)
	ana, ben, formerMember, stranger := server.SignIn("Ana"), server.SignIn("Ben"), server.SignIn("Cleo"), server.SignIn("Dev")
	formerMember.LeaveGroup(ana.CreateGroup("Flat 4", ben, formerMember).ID)

	photoID := ana.SetPhoto()

	getPhoto(ben, photoID).RequireStatus(http.StatusOK)
	getPhoto(formerMember, photoID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	getPhoto(stranger, photoID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReplacedPhotoIsNoLongerServed(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")
	previousPhotoID := ana.SetPhoto()

	ana.SetPhoto()

	getPhoto(ana, previousPhotoID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemovePhotoDeletesIt(t *testing.T) {
	server := test.NewServer(t)
	ana := server.SignIn("Ana")
	ana.SetPhoto()

	account := test.Decode[api.User](ana.Delete("/me/photo"), http.StatusOK)

	require.Nil(t, account.PhotoID)
	require.Empty(t, server.DumpTables()["photos"])
}
