package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/buildfixture"
	"veldmark/server/internal/media"
)

// rotatedEXIFSegment is an APP1 segment whose only tag is orientation 6: rotate 90° clockwise.
const rotatedEXIFSegment = "\xFF\xE1\x00\x22Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

// newJPEG returns an image whose left half is white and whose right half is black.
func newJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	leftHalf := imaging.New(width/2, height, color.White)
	return buildfixture.EncodeJPEG(t, imaging.Paste(imaging.New(width, height, color.Black), leftHalf, image.Point{}))
}

func insertEXIF(data []byte) []byte {
	return slices.Concat(data[:2], []byte(rotatedEXIFSegment), data[2:])
}

func decodeJPEG(t *testing.T, data []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return decoded
}

func TestPreparePhotoKeepsFileWithoutMetadata(t *testing.T) {
	data := newJPEG(t, 80, 40)

	photo, err := media.PreparePhoto(data)

	require.NoError(t, err)
	assert.Equal(t, data, photo.Data)
}

func TestPreparePhotoRemovesEXIF(t *testing.T) {
	plain := newJPEG(t, 80, 40)
	for name, data := range map[string][]byte{
		"in the header":        insertEXIF(plain),
		"in an appended image": slices.Concat(plain, insertEXIF(plain)),
	} {
		photo, err := media.PreparePhoto(data)

		require.NoError(t, err)
		assert.NotContains(t, string(photo.Data), "Exif", name)
	}
}

func TestPreparePhotoAppliesOrientation(t *testing.T) {
	photo, err := media.PreparePhoto(insertEXIF(newJPEG(t, 80, 40)))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(40, 80), image.Pt(photo.Width, photo.Height))
	topRed, _, _, _ := decodeJPEG(t, photo.Data).At(20, 10).RGBA()
	bottomRed, _, _, _ := decodeJPEG(t, photo.Data).At(20, 70).RGBA()
	assert.Greater(t, topRed, bottomRed)
}

func TestPreparePhotoScalesLargePhotoDown(t *testing.T) {
	photo, err := media.PreparePhoto(newJPEG(t, 3200, 200))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(1600, 100), decodeJPEG(t, photo.Data).Bounds().Size())
}

func TestEncodeThumbnailCropsToSquare(t *testing.T) {
	photo, err := media.PreparePhoto(newJPEG(t, 400, 200))
	require.NoError(t, err)

	thumbnail, err := photo.EncodeThumbnail()

	require.NoError(t, err)
	assert.Equal(t, image.Pt(160, 160), decodeJPEG(t, thumbnail).Bounds().Size())
}

func TestPreparePhotoRejectsTruncatedFile(t *testing.T) {
	data := newJPEG(t, 400, 200)

	_, err := media.PreparePhoto(data[:len(data)-200])

	require.ErrorContains(t, err, "decode JPEG")
}
