// Package media prepares photos and checks sounds for a pack.
package media

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/jpeg"

	"github.com/disintegration/imaging"
)

const (
	thumbnailSizePx  = 160
	thumbnailQuality = 80
	maxPhotoSizePx   = 1600
	photoQuality     = 82
	// maxPixelCount limits the memory that decoding one photo takes.
	maxPixelCount = 50_000_000
)

// Photo is an upright JPEG image without metadata.
type Photo struct {
	Data          []byte
	Width, Height int
	pixels        image.Image
}

// PreparePhoto converts the JPEG file in data. A file that has metadata or a side over 1600 px is
// rotated upright, scaled to fit and encoded again; any other file keeps its bytes and quality.
func PreparePhoto(data []byte) (Photo, error) {
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return Photo{}, fmt.Errorf("decode JPEG: %w", err)
	}
	if config.Width*config.Height > maxPixelCount {
		return Photo{}, fmt.Errorf("%d x %d px exceeds the limit of %d pixels", config.Width, config.Height, maxPixelCount)
	}
	upright, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return Photo{}, fmt.Errorf("decode JPEG: %w", err)
	}

	if hasMetadata(data) || max(config.Width, config.Height) > maxPhotoSizePx {
		upright = imaging.Fit(upright, maxPhotoSizePx, maxPhotoSizePx, imaging.Lanczos)
		if data, err = encodeJPEG(upright, photoQuality); err != nil {
			return Photo{}, err
		}
	}
	return Photo{data, upright.Bounds().Dx(), upright.Bounds().Dy(), upright}, nil
}

// EncodeThumbnail returns the centre square of the photo as a JPEG file of 160 px.
func (p Photo) EncodeThumbnail() ([]byte, error) {
	return encodeJPEG(imaging.Thumbnail(p.pixels, thumbnailSizePx, thumbnailSizePx, imaging.CatmullRom), thumbnailQuality)
}

func encodeJPEG(source image.Image, quality int) ([]byte, error) {
	var buffer bytes.Buffer
	if err := jpeg.Encode(&buffer, source, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}

// hasMetadata reports whether the JPEG file in data has a comment or an application segment other
// than JFIF (such as EXIF, XMP or IPTC) before its image data, or EXIF after it. An irregular header
// counts as metadata.
func hasMetadata(data []byte) bool {
	const (
		markerSize        = 2
		markerPrefix      = 0xFF
		markerStartOfScan = 0xDA
		markerAPP1        = 0xE1 // APP2 to APP15 and COM have higher values
	)
	for offset := markerSize; offset+4 <= len(data); {
		prefix, marker := data[offset], data[offset+1]
		if prefix != markerPrefix || marker >= markerAPP1 {
			return true
		}
		if marker == markerStartOfScan {
			return bytes.Contains(data[offset:], []byte("Exif\x00\x00"))
		}
		offset += markerSize + int(binary.BigEndian.Uint16(data[offset+markerSize:]))
	}
	return true
}
