// Package content loads and validates the YAML files that docs/content.md describes.
package content

import "github.com/paulmach/orb"

// Content holds the entries of a content directory.
type Content struct {
	Species    []Species
	Families   []Family
	Places     []Place
	FieldNotes []FieldNote
	Prides     []Pride
	GateTimes  []GateTimes
}

// Species is an entry of the field guide.
type Species struct {
	Origin              `yaml:"-"`
	ID                  string   `yaml:"id" validate:"required,slug"`
	CommonName          string   `yaml:"commonName" validate:"notblank"`
	ScientificName      string   `yaml:"scientificName" validate:"notblank"`
	AfrikaansName       string   `yaml:"afrikaansName"`
	OtherNames          []string `yaml:"otherNames" validate:"unique,dive,notblank"`
	ScientificSynonyms  []string `yaml:"scientificSynonyms" validate:"dive,notblank"`
	Category            string   `yaml:"category" validate:"required,oneof=mammal bird plant reptile frog insect"`
	Family              string   `yaml:"family" validate:"required"`
	IUCNCategory        string   `yaml:"iucn" validate:"omitempty,oneof=LC NT VU EN CR DD"`
	GBIFTaxonKey        int      `yaml:"gbifTaxonKey" validate:"omitempty,gt=0"`
	SizeClass           string   `yaml:"sizeClass" validate:"required,oneof=xs s m l xl"`
	OtherSizeClass      string   `yaml:"otherSizeClass"`
	Colours             []string `yaml:"colours" validate:"notblank,unique,dive,oneof=black white grey brown tan red orange yellow green blue purple pink"`
	Habitats            []string `yaml:"habitats" validate:"notblank,unique,dive,oneof=grassland woodland thicket mopane riverine water rocky camp"`
	Activity            string   `yaml:"activity" validate:"required_unless=Category plant,excluded_if=Category plant,omitempty,oneof=day night both"`
	SimilarSpeciesIDs   []string `yaml:"similarSpecies" validate:"unique,dive,required"`
	IsLocationSensitive bool     `yaml:"isLocationSensitive"`
	Warning             string   `yaml:"warning"`
	Feeding             string   `yaml:"feeding" validate:"notblank"`
	Behaviour           string   `yaml:"behaviour" validate:"notblank"`
	Habitat             string   `yaml:"habitat" validate:"notblank"`
	Conservation        string   `yaml:"conservation" validate:"notblank"`
	FieldNotes          string   `yaml:"fieldNotes" validate:"notblank"`
}

// Family is the note that the species of one family share.
type Family struct {
	Origin     `yaml:"-"`
	Name       string `yaml:"name" validate:"notblank"`
	CommonName string `yaml:"commonName" validate:"notblank"`
	Notes      string `yaml:"notes" validate:"notblank"`
}

// Position is a WGS 84 coordinate in degrees.
type Position struct {
	Lat float64 `yaml:"lat"`
	Lon float64 `yaml:"lon"`
}

// Point implements orb.Pointer.
func (p Position) Point() orb.Point {
	return orb.Point{p.Lon, p.Lat}
}

// Place is an entry of the gazetteer.
type Place struct {
	Origin      `yaml:"-"`
	Position    `yaml:",inline"`
	ID          string      `yaml:"id" validate:"required,slug"`
	Name        string      `yaml:"name" validate:"notblank"`
	Type        string      `yaml:"type" validate:"required,oneof=camp gate picnic waterhole viewpoint historical other"`
	Label       string      `yaml:"label"`
	OtherNames  []string    `yaml:"otherNames" validate:"unique,dive,notblank"`
	Facilities  []string    `yaml:"facilities" validate:"unique,dive,oneof=fuel shop food toilets braai pool camping atm doctor"`
	AccessNote  string      `yaml:"accessNote"`
	NameMeaning NameMeaning `yaml:"nameMeaning" validate:"omitzero"`
	History     History     `yaml:"history" validate:"required_if=Type historical,omitzero"`
}

// NameMeaning explains the name of a place. The zero value means that none is known.
type NameMeaning struct {
	Text     string `yaml:"text" validate:"notblank"`
	Language string `yaml:"language" validate:"notblank"`
	Source   string `yaml:"source" validate:"notblank"`
}

// History is the historical note of a place. The zero value means that it has none.
type History struct {
	Text   string `yaml:"text" validate:"notblank"`
	Source string `yaml:"source" validate:"notblank"`
}

// FieldNote is a nature note that applies within RadiusM of its position.
type FieldNote struct {
	Origin     `yaml:"-"`
	Position   `yaml:",inline"`
	ID         string   `yaml:"id" validate:"required,slug"`
	Title      string   `yaml:"title" validate:"notblank"`
	Body       string   `yaml:"body" validate:"notblank"`
	RadiusM    int      `yaml:"radiusM" validate:"required,gt=0"`
	PlaceID    string   `yaml:"placeId"`
	SpeciesIDs []string `yaml:"speciesIds" validate:"unique,dive,required"`
}

// Pride is a lion pride.
type Pride struct {
	Origin    `yaml:"-"`
	ID        string   `yaml:"id" validate:"required,slug"`
	Name      string   `yaml:"name" validate:"notblank"`
	Notes     string   `yaml:"notes" validate:"notblank"`
	Source    string   `yaml:"source" validate:"notblank"`
	UpdatedAt string   `yaml:"updatedAt" validate:"required,datetime=2006-01-02"`
	Anchors   []Anchor `yaml:"anchors" validate:"notblank,dive"`
}

// Anchor is a road or place where a source puts a pride.
type Anchor struct {
	Position `yaml:",inline"`
	Name     string `yaml:"name" validate:"notblank"`
}

// GateTimes holds the gate times of one or more months, in park time.
type GateTimes struct {
	Origin        `yaml:"-"`
	Months        []int  `yaml:"months" validate:"notblank,dive,oneof=1 2 3 4 5 6 7 8 9 10 11 12"`
	EntranceOpens string `yaml:"entranceOpens" validate:"required,time_of_day"`
	CampOpens     string `yaml:"campOpens" validate:"required,time_of_day"`
	Closes        string `yaml:"closes" validate:"required,time_of_day"`
}
