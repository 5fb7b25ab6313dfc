package httpapi

import (
	"bytes"
	"image"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

// orientationTransforms maps an EXIF orientation to the transform that makes the image upright.
var orientationTransforms = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// applyOrientation transforms photo by the EXIF orientation in data, its encoded form.
func applyOrientation(photo image.Image, data []byte, format imagemeta.ImageFormat) image.Image {
	var orientation uint16
	// A photo with malformed metadata can still be matched, so the error is ignored.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               bytes.NewReader(data),
		ImageFormat:     format,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	if transform, isTransformed := orientationTransforms[orientation]; isTransformed {
		return transform(photo)
	}
	return photo
}
