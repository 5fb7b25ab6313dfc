package plantmatch_test

import (
	"image"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"gonum.org/v1/gonum/floats"
)

const minShownScore = 0.2

func TestUnseenPhotoRanksItsSpeciesFirst(t *testing.T) {
	index := buildTestIndex(t, grass, flower, fern, animal)

	for _, species := range []testSpecies{grass, flower, fern} {
		assert.Equal(t, species.id, getBestMatch(t, index, species.generatePhoto(querySeed)).SpeciesID)
	}
}

func TestEditedReferenceIsShownFirst(t *testing.T) {
	index := buildTestIndex(t, grass, flower, fern, animal)

	for name, photo := range map[string]image.Image{
		"reduced":  imaging.Resize(fern.generatePhoto(0), 200, 0, imaging.Lanczos),
		"enlarged": imaging.Resize(fern.generatePhoto(0), 800, 0, imaging.Lanczos),
		"cropped":  imaging.CropAnchor(fern.generatePhoto(0), 272, 204, imaging.BottomRight),
	} {
		t.Run(name, func(t *testing.T) {
			match := getBestMatch(t, index, photo)

			assert.Equal(t, fern.id, match.SpeciesID)
			assert.Greater(t, match.Score, minShownScore)
		})
	}
}

func TestAnimalPhotoIsNotShown(t *testing.T) {
	index := buildTestIndex(t, grass, flower, animal)

	assert.Less(t, getBestMatch(t, index, animal.generatePhoto(querySeed)).Score, minShownScore)
}

func TestBlankPhotosMatchNothing(t *testing.T) {
	index := buildTestIndex(t, grass, flower)

	for name, photos := range map[string][]image.Image{
		"no photo":  nil,
		"wall":      {generateWall()},
		"no pixel":  {image.NewGray(image.Rectangle{})},
		"one pixel": {image.NewGray(image.Rect(0, 0, 1, 1))},
		"one row":   {image.NewGray(image.Rect(0, 0, 20000, 1))},
	} {
		t.Run(name, func(t *testing.T) { assert.Empty(t, index.MatchPhotos(photos)) })
	}
}

func TestBlankPhotoAddsNoEvidence(t *testing.T) {
	index := buildTestIndex(t, grass, flower)
	photo := grass.generatePhoto(querySeed)

	assert.Equal(t, getBestMatch(t, index, photo), getBestMatch(t, index, photo, generateWall()))
}

func TestRepeatedPhotoAddsNoEvidence(t *testing.T) {
	index := buildTestIndex(t, grass, flower, animal)
	photo := fern.generatePhoto(querySeed)

	assert.InEpsilon(t, getBestMatch(t, index, photo).Score, getBestMatch(t, index, photo, photo, photo).Score, 1e-4)
}

func TestSecondPhotoResolvesAmbiguousPhoto(t *testing.T) {
	index := buildTestIndex(t, grass, flower, fern, animal)
	ambiguousPhoto := imaging.Paste(grass.generatePhoto(querySeed), flower.generatePhoto(querySeed), image.Pt(160, 0))

	for _, species := range []testSpecies{grass, flower} {
		assert.Equal(t, species.id, getBestMatch(t, index, ambiguousPhoto, species.generatePhoto(querySeed+1)).SpeciesID)
	}
}

func TestScoresAreDescendingProbabilities(t *testing.T) {
	index := buildTestIndex(t, grass, flower, fern)

	var scores []float64
	for _, match := range index.MatchPhotos([]image.Image{grass.generatePhoto(querySeed)}) {
		scores = append(scores, match.Score)
	}

	assert.IsDecreasing(t, scores)
	assert.Positive(t, slices.Min(scores))
	assert.LessOrEqual(t, floats.Sum(scores), 1.0)
}

func TestMatchPhotosReturnsAtMostFiveSpecies(t *testing.T) {
	speciesList := slices.Repeat([]testSpecies{grass}, 6)
	for i := range speciesList {
		speciesList[i].id += strconv.Itoa(i)
	}

	assert.Len(t, buildTestIndex(t, speciesList...).MatchPhotos([]image.Image{grass.generatePhoto(querySeed)}), 5)
}

func TestConcurrentMatchesAgree(t *testing.T) {
	index := buildTestIndex(t, grass, flower)
	photos := []image.Image{grass.generatePhoto(querySeed)}
	expected := index.MatchPhotos(photos)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, expected, index.MatchPhotos(photos)) })
	}
	group.Wait()
}

func BenchmarkMatchPhotos(b *testing.B) {
	index := buildTestIndex(b, grass, flower, fern, animal)
	photo := imaging.Resize(grass.generatePhoto(querySeed), 1600, 1200, imaging.Linear)

	for _, photoCount := range []int{1, 5} {
		b.Run("photos="+strconv.Itoa(photoCount), func(b *testing.B) {
			for b.Loop() {
				index.MatchPhotos(slices.Repeat([]image.Image{photo}, photoCount))
			}
		})
	}
}
