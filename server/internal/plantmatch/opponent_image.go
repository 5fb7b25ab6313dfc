package plantmatch

import (
	"image"
	"math"

	"github.com/disintegration/imaging"
)

const (
	// cellSizePx is the side of the square cells over which features are averaged.
	cellSizePx = 4
	// squareSideCells is the side of a resized square photo. Other shapes get the same area.
	squareSideCells = 64
	maxAspectRatio  = 4.0
)

// opponentImage is a photo in opponent colour space, computed from RGB values of 0 to 1.
type opponentImage struct {
	luma, redGreen, yellowBlue plane
}

// newOpponentImage resizes photo to a whole number of cells and converts its colours.
func newOpponentImage(photo image.Image) opponentImage {
	aspectRatio := float64(photo.Bounds().Dx()) / float64(photo.Bounds().Dy())
	widthFactor := math.Sqrt(clamp(aspectRatio, 1/maxAspectRatio, maxAspectRatio))
	width := cellSizePx * int(math.Round(squareSideCells*widthFactor))
	height := cellSizePx * int(math.Round(squareSideCells/widthFactor))
	pixels := imaging.Resize(photo, width, height, imaging.Linear).Pix

	converted := opponentImage{newPlane(width, height), newPlane(width, height), newPlane(width, height)}
	for i := range width * height {
		red, green, blue := float64(pixels[4*i])/255, float64(pixels[4*i+1])/255, float64(pixels[4*i+2])/255
		converted.luma.values[i] = 0.299*red + 0.587*green + 0.114*blue
		converted.redGreen.values[i] = red - green
		converted.yellowBlue.values[i] = (red+green)/2 - blue
	}
	return converted
}

func (o opponentImage) downsample() opponentImage {
	return opponentImage{o.luma.downsample(), o.redGreen.downsample(), o.yellowBlue.downsample()}
}
