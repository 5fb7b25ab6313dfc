package plantmatch_test

import (
	"image"
	"image/color"
	"image/draw"
	"math/rand/v2"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/plantmatch"
)

// Reference photos use the seeds below referenceCount, so querySeed gives a photo outside the index.
const (
	referenceCount = 2
	querySeed      = 100
)

// testSpecies is drawn as rectangles of one size and colour at random positions.
type testSpecies struct {
	id                     string
	isPlant                bool
	shapeSize              image.Point
	foreground, background color.NRGBA
}

var (
	grass  = testSpecies{"grass", true, image.Pt(3, 90), color.NRGBA{200, 210, 110, 255}, color.NRGBA{70, 80, 30, 255}}
	flower = testSpecies{"flower", true, image.Pt(14, 14), color.NRGBA{250, 120, 170, 255}, color.NRGBA{30, 80, 40, 255}}
	fern   = testSpecies{"fern", true, image.Pt(40, 6), color.NRGBA{90, 210, 100, 255}, color.NRGBA{50, 35, 20, 255}}
	animal = testSpecies{"leopard", false, image.Pt(8, 8), color.NRGBA{20, 15, 10, 255}, color.NRGBA{210, 160, 90, 255}}
)

func (species testSpecies) generatePhoto(seed uint64) image.Image {
	random := rand.New(rand.NewPCG(seed, 0))
	photo := imaging.New(320, 240, species.background)
	for range 120 {
		shape := image.Rectangle{Max: species.shapeSize}.Add(image.Pt(random.IntN(320), random.IntN(240)))
		draw.Draw(photo, shape, image.NewUniform(species.foreground), image.Point{}, draw.Src)
	}
	return photo
}

func generateWall() image.Image {
	random := rand.New(rand.NewPCG(0, 0))
	wall := image.NewGray(image.Rect(0, 0, 320, 240))
	for i := range wall.Pix {
		wall.Pix[i] = uint8(150 + i%320/8 + random.IntN(12))
	}
	return wall
}

func writeReference(t testing.TB, species testSpecies, photo image.Image) plantmatch.Reference {
	t.Helper()
	filePath := filepath.Join(t.TempDir(), species.id+".png")
	require.NoError(t, imaging.Save(photo, filePath))
	return plantmatch.Reference{SpeciesID: species.id, FilePath: filePath, IsPlant: species.isPlant}
}

func buildTestIndex(t testing.TB, speciesList ...testSpecies) *plantmatch.Index {
	t.Helper()
	var references []plantmatch.Reference
	for _, species := range speciesList {
		for seed := range uint64(referenceCount) {
			references = append(references, writeReference(t, species, species.generatePhoto(seed)))
		}
	}
	index, err := plantmatch.BuildIndex(t.Context(), references)
	require.NoError(t, err)
	return index
}

func getBestMatch(t *testing.T, index *plantmatch.Index, photos ...image.Image) plantmatch.Match {
	t.Helper()
	matches := index.MatchPhotos(photos)
	require.NotEmpty(t, matches)
	return matches[0]
}
