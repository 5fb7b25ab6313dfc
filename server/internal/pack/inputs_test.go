package pack

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/mapasset"
)

func TestBuildReportsAllErrorsAtOnce(t *testing.T) {
	f := newFixture(t)
	f.content.RemovePath("map-assets/sprite@2x.png")
	f.content.ReplaceText("species/mammals/cats.yaml", "family: Felidae", "family: Ursidae")
	f.data.ReplaceText("media/credits.csv", "Ann Lens", "")
	f.data.RemovePath("media/photos/lion-a.jpg")
	f.data.WriteFile("media/photos/lion-b.jpg", "text")
	f.data.WriteFile("media/sounds/lion.mp3", "text")

	_, err := Build(t.Context(), f.options)

	require.Error(t, err)
	assert.Equal(t, `validation errors (6):
content/map-assets/sprite@2x.png: no such file or directory
content/species/mammals/cats.yaml:8: family "Ursidae" is not defined
data/media/credits.csv:2: author is required
data/media/photos/lion-a.jpg: no such file or directory
data/media/photos/lion-b.jpg: decode JPEG: invalid JPEG format: missing SOI marker
data/media/sounds/lion.mp3: media type is text/plain; charset=utf-8, expected audio/mpeg`,
		strings.NewReplacer(f.content.Path, "content", f.data.Path, "data").Replace(err.Error()))
}

func TestBuildReportsRowOfEveryMalformedRecord(t *testing.T) {
	f := newFixture(t)
	f.data.AppendText("records/reports.csv", "r2,Panthera leo,south,31.51,2020-03-02\nr3,Panthera leo,-24.98,east,2020-03-02\n")

	_, err := Build(t.Context(), f.options)

	require.ErrorContains(t, err, "records/reports.csv:3: latitude")
	require.ErrorContains(t, err, "records/reports.csv:4: longitude")
}

func TestBuildRejectsUnexpectedCounts(t *testing.T) {
	f := newFixture(t)
	f.options.ExpectedCounts = CompleteCounts

	_, err := Build(t.Context(), f.options)

	require.ErrorContains(t, err, "species count is 2, expected 718")
	require.ErrorContains(t, err, "photo count is 2, expected 929")
	require.ErrorContains(t, err, "sound count is 1, expected 119")
}

func TestBuildRejectsInvalidPositions(t *testing.T) {
	f := newFixture(t)
	f.content.ReplaceText("places/camps.yaml", "lat: -24.99", "lat: -25.2")
	f.content.ReplaceText("field-notes/south.yaml", "  lon: 31.52\n", "")
	f.content.ReplaceText("prides.yaml", "lat: -24.97", "lat: 24.97")

	_, err := Build(t.Context(), f.options)

	require.ErrorContains(t, err, "camps.yaml:4: lat -25.2, lon 31.51 is outside the park map")
	require.ErrorContains(t, err, "south.yaml:4: lat and lon are required")
	require.ErrorContains(t, err, "prides.yaml:7: lat 24.97, lon 31.53 is outside the park map")
}

func TestBuildRejectsLabelsOutsideShippedGlyphRanges(t *testing.T) {
	f := newFixture(t)
	f.content.ReplaceText("places/camps.yaml", "N’wanetsi", "N\u02BCwanetsi")
	f.data.ReplaceText("map/rivers.geojson", "Sabie", "Саби")

	_, err := Build(t.Context(), f.options)

	require.ErrorContains(t, err, "camps.yaml:2: label \"N\u02BCwanetsi Camp\" needs glyph range 512-767")
	require.ErrorContains(t, err, `rivers.geojson: features[0]: label "Саби" needs glyph range 1024-1279`)
}

func TestBuildShipsAdditionalGlyphRange(t *testing.T) {
	f := newFixture(t)
	f.data.ReplaceText("map/rivers.geojson", "Sabie", "Саби")
	for _, font := range mapasset.FontNames {
		f.content.WriteFile("map-assets/"+mapasset.FormatGlyphPath(font, 1024), "Cyrillic glyphs")
	}

	published := f.buildPack()

	assert.Equal(t, "Cyrillic glyphs", f.output.ReadFile(findPath(published, "/glyphs/Inter-Italic/1024-1279.pbf")))
}
