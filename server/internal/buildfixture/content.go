package buildfixture

import (
	"path"
	"testing"

	"veldmark/server/internal/mapasset"
)

// Tests assert the line numbers of these files.
var contentFiles = map[string]string{
	"species/mammals/cats.yaml": `- id: lion
  commonName: Lion
  scientificName: Panthera leo
  afrikaansName: Leeu
  otherNames: [African Lion]
  scientificSynonyms: [Felis leo]
  category: mammal
  family: Felidae
  sizeClass: l
  colours: [tan, brown]
  habitats: [grassland]
  activity: both
  similarSpecies: [white-rhinoceros]
  feeding: >
    Hunts zebra.
  behaviour: Lives in prides.
  habitat: Open plains.
  conservation: Vulnerable.
  fieldNotes: A large tawny cat.
`,
	"species/mammals/rhinos.yaml": `- id: white-rhinoceros
  commonName: White Rhinoceros
  scientificName: Ceratotherium simum
  otherNames: [White Rhino]
  scientificSynonyms: [Rhinoceros simus]
  category: mammal
  family: Rhinocerotidae
  sizeClass: xl
  colours: [grey]
  habitats: [grassland]
  activity: both
  isLocationSensitive: true
  feeding: Grazes.
  behaviour: Wallows.
  habitat: Short grass.
  conservation: Near threatened.
  fieldNotes: Has a square lip.
  afrikaansName: Witrenoster
`,
	"families/mammals.yaml": `- { name: Felidae, commonName: Cats, notes: Hunters. }
- { name: Rhinocerotidae, commonName: Rhinos, notes: Horned. }
`,
	"places/camps.yaml": `- id: nwanetsi
  name: N’wanetsi Camp
  type: camp
  lat: -24.99
  lon: 31.51
  facilities: [fuel]
  nameMeaning:
    text: Shining water.
    language: Tsonga
    source: https://example.org/names
`,
	"field-notes/south.yaml": `- id: plains
  title: Lions on the plains
  body: Look under trees.
  lat: -24.98
  lon: 31.52
  radiusM: 800
  placeId: nwanetsi
  speciesIds: [lion]
`,
	"prides.yaml": `- id: river
  name: River Pride
  notes: Twelve lions.
  source: https://example.org/prides
  updatedAt: 2023-05-01
  anchors:
    - { name: Bridge, lat: -24.97, lon: 31.53 }
`,
	"gate-times.yaml": `- { months: [1, 2, 3, 10, 11, 12], entranceOpens: '05:30', campOpens: '04:30', closes: '18:30' }
- { months: [4, 5, 6, 7, 8, 9], entranceOpens: '06:00', campOpens: '06:00', closes: '17:30' }
`,
}

// WriteContent returns a content directory with two species, the lion and the location-sensitive
// white rhinoceros, and one place, field note and pride.
func WriteContent(t *testing.T) Directory {
	t.Helper()
	directory := NewDirectory(t)
	for name, data := range contentFiles {
		directory.WriteFile(name, data)
	}
	for _, name := range mapasset.SpritePaths {
		directory.WriteFile(path.Join("map-assets", name), "sprite")
	}
	for _, font := range mapasset.FontNames {
		for _, start := range mapasset.RequiredRangeStarts {
			directory.WriteFile(path.Join("map-assets", mapasset.FormatGlyphPath(font, start)), "glyphs")
		}
	}
	return directory
}
