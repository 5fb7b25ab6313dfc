// Package contentdb writes the content database of a pack.
package contentdb

import (
	"context"
	_ "embed" // for go:embed
	"slices"

	"veldmark/server/internal/content"
	"veldmark/server/internal/observation"
	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/roadstats"
	"veldmark/server/internal/sqlitefile"
)

// Schema is the SQL that creates the tables.
//
//go:embed schema.sql
var Schema string

// Input is everything that the database holds.
type Input struct {
	Content      *content.Content
	Map          parkdata.Map
	Sources      []parkdata.Source
	Roads        []roadstats.Road
	Segments     []roadstats.Segment
	Observations []observation.Observation
	// Photos is in display order.
	Photos []Photo
	Sounds []Sound
}

// Photo is a photo in the pack. Paths are manifest paths.
type Photo struct {
	Credit        parkdata.MediaFile
	FilePath      string
	Width, Height int
	// SortOrder starts at 0 for each species.
	SortOrder int
	// ThumbnailPath is set only where SortOrder is 0.
	ThumbnailPath string
}

// Sound is a call in the pack. FilePath is a manifest path.
type Sound struct {
	Credit   parkdata.MediaFile
	FilePath string
}

// Write creates the database at path. Equal inputs give identical files.
func Write(ctx context.Context, path string, input Input) error {
	tables := slices.Concat(buildGuideTables(input), buildGazetteerTables(input.Content), buildMapTables(input))
	return sqlitefile.Create(ctx, path, Schema, tables)
}
