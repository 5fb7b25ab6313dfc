package buildfixture

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"

	"veldmark/server/internal/manifest"
)

// Counts are the counts of the directories from WriteContent and WriteParkData.
var Counts = manifest.Counts{Species: 2, Photos: 2, Sounds: 1}

const boundaryCoordinates = `[[[31.5,-25],[31.55,-25],[31.55,-24.95],[31.5,-24.95],[31.5,-25]]]`

var parkDataFiles = map[string]string{
	"dataset.json": `{"isSample": true, "sources": [
  {"title": "Survey", "attribution": "Surveyors", "license": "ODbL-1.0", "paths": [
    "map/boundary.geojson", "map/roads.geojson", "map/rivers.geojson", "map/vegetation.geojson"]},
  {"title": "Reports", "attribution": "Visitors", "license": "CC0-1.0", "paths": ["records/reports.csv"]}
]}`,
	"map/boundary.geojson":   FormatGeoJSON(`{}`, "Polygon", boundaryCoordinates),
	"map/vegetation.geojson": FormatGeoJSON(`{"name":"Mopane plains","group":"mopane"}`, "MultiPolygon", "["+boundaryCoordinates+"]"),
	"map/roads.geojson":      FormatGeoJSON(`{"ref":"S30;S70","name":"River Road","surface":"asphalt"}`, "LineString", `[[31.51,-24.99],[31.51,-24.9675]]`),
	"map/rivers.geojson":     FormatGeoJSON(`{"name":"Sabie"}`, "LineString", `[[31.5,-24.96],[31.55,-24.96]]`),
	"media/credits.csv": `file,scientific_name,caption,author,license,source_url,duration_sec
photos/lion-b.jpg,Panthera leo,Male,Ann Lens,CC BY 4.0,https://example.org/1,
photos/lion-a.jpg,Felis leo,,Ben Lens,CC0,,
sounds/lion.mp3,Panthera leo,Roar,Cal Mike,CC0,,4.5
`,
	"media/sounds/lion.mp3": "\xFF\xFB\x50\xC0" + string(make([]byte, 204)), // one silent frame
	"records/reports.csv": `occurrenceID,scientificName,decimalLatitude,decimalLongitude,eventDate
r1,Panthera leo,-24.9861234,31.5112345,2020-03-02
`,
}

// WriteParkData returns a park data directory with a square park 5 km wide, a road 2.5 km long, and
// two photos, one sound and one record of the lion.
func WriteParkData(t *testing.T) Directory {
	t.Helper()
	directory := NewDirectory(t)
	for name, data := range parkDataFiles {
		directory.WriteFile(name, data)
	}
	directory.WriteFile("media/photos/lion-b.jpg", string(EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 40, 30)))))
	directory.WriteFile("media/photos/lion-a.jpg", string(EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 20, 30)))))
	return directory
}

// FormatGeoJSON returns a feature collection with one feature. properties and coordinates are JSON.
func FormatGeoJSON(properties, geometryType, coordinates string) string {
	return fmt.Sprintf(`{"type":"FeatureCollection","features":[
{"type":"Feature","properties":%s,"geometry":{"type":%q,"coordinates":%s}}]}`, properties, geometryType, coordinates)
}

// EncodeJPEG returns source as a JPEG file without metadata.
func EncodeJPEG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, source, nil))
	return buffer.Bytes()
}
