package httpapi

import (
	"bytes"
	"image"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	"github.com/gofiber/fiber/v3"
	_ "golang.org/x/image/webp" // Registers the WebP decoder; imaging registers JPEG and PNG.
)

const (
	photosFieldName = "photos"
	maxPhotoCount   = 5
	maxUploadBytes  = 10 << 20
	maxPhotoPixels  = 16_000_000
	// maxDecodedSide bounds the memory that a photo holds while the next one is decoded.
	maxDecodedSide = 1024
)

var photoFormats = map[string]imagemeta.ImageFormat{
	"image/jpeg": imagemeta.JPEG,
	"image/png":  imagemeta.PNG,
	"image/webp": imagemeta.WebP,
}

func readPhotoFiles(c fiber.Ctx) ([]*multipart.FileHeader, error) {
	if err := bufferRequestBody(c); err != nil {
		return nil, err
	}
	form, err := c.MultipartForm()
	if err != nil {
		return nil, newHTTPError(fiber.StatusBadRequest, "the request body must be complete multipart/form-data")
	}
	files := form.File[photosFieldName]
	if len(files) < 1 || len(files) > maxPhotoCount {
		return nil, newHTTPError(fiber.StatusBadRequest, "%s must have 1 to %d files, not %d", photosFieldName, maxPhotoCount, len(files))
	}
	return files, nil
}

// bufferRequestBody keeps photos off the disk: MultipartForm writes a streamed body to temporary
// files, but parses a buffered one in memory.
func bufferRequestBody(c fiber.Ctx) error {
	stream := c.BodyStream()
	if stream == nil {
		return nil
	}
	body, err := io.ReadAll(io.LimitReader(stream, maxUploadBytes+1))
	if err != nil {
		return newHTTPError(fiber.StatusBadRequest, "the request body was cut off or took longer than %s", readTimeout)
	}
	if len(body) > maxUploadBytes {
		return newHTTPError(fiber.StatusRequestEntityTooLarge, "the request body exceeds %d MiB", maxUploadBytes>>20)
	}
	c.Request().SetBodyRaw(body)
	return nil
}

// decodePhoto returns the upright image in file. It ignores the declared type and the file name,
// because phones mislabel photos.
func decodePhoto(file *multipart.FileHeader, photoNumber int) (image.Image, error) {
	data, err := readFile(file)
	if err != nil {
		return nil, err
	}
	format, isSupported := photoFormats[http.DetectContentType(data)]
	if !isSupported {
		return nil, newHTTPError(fiber.StatusUnsupportedMediaType, "photo %d is not a JPEG, PNG or WebP image", photoNumber)
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return nil, newHTTPError(fiber.StatusBadRequest, "photo %d has a corrupt header", photoNumber)
	}
	if int64(header.Width)*int64(header.Height) > maxPhotoPixels {
		return nil, newHTTPError(fiber.StatusRequestEntityTooLarge, "photo %d has %d × %d pixels; the limit is %d megapixels",
			photoNumber, header.Width, header.Height, maxPhotoPixels/1_000_000)
	}
	photo, _, err := image.Decode(bytes.NewReader(data))
	if err != nil {
		return nil, newHTTPError(fiber.StatusBadRequest, "photo %d is corrupt or truncated", photoNumber)
	}
	// Scaling comes first, because rotating copies the image at four bytes per pixel.
	return applyOrientation(imaging.Fit(photo, maxDecodedSide, maxDecodedSide, imaging.Box), data, format), nil
}

func readFile(file *multipart.FileHeader) ([]byte, error) {
	reader, err := file.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return io.ReadAll(reader)
}
