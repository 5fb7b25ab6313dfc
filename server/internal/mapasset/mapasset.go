// Package mapasset loads the glyph ranges and sprite sheets of the map.
package mapasset

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"veldmark/server/internal/validation"
)

const (
	glyphRangeSize = 256
	// MapLibre requests glyphs for the Basic Multilingual Plane only.
	maxCodePoint = 0xFFFF
)

// The assets that every pack has.
var (
	FontNames           = []string{"Inter-Regular", "Inter-SemiBold", "Inter-Italic"}
	RequiredRangeStarts = []rune{0, 256, 7680, 8192}
	SpritePaths         = []string{"sprite.json", "sprite.png", "sprite@2x.json", "sprite@2x.png"}
)

// Assets holds the files of a map-assets directory.
type Assets struct {
	// Files maps a slash-separated path, relative to the directory, to the file's content.
	Files       map[string][]byte
	rangeStarts []rune
}

// Load reads directory and adds every missing file to report. A glyph range is shipped if it is
// required or any font has it, and then every font must have it.
func Load(directory string, report *validation.Report) *Assets {
	assets := &Assets{Files: map[string][]byte{}}
	paths := slices.Clone(SpritePaths)
	for start := rune(0); start < maxCodePoint; start += glyphRangeSize {
		hasRange := func(font string) bool {
			_, err := os.Stat(filepath.Join(directory, FormatGlyphPath(font, start)))
			return err == nil
		}
		if slices.Contains(RequiredRangeStarts, start) || slices.ContainsFunc(FontNames, hasRange) {
			assets.rangeStarts = append(assets.rangeStarts, start)
			for _, font := range FontNames {
				paths = append(paths, FormatGlyphPath(font, start))
			}
		}
	}
	for _, path := range paths {
		data, err := os.ReadFile(filepath.Join(directory, path))
		if err != nil {
			report.AddFileError(filepath.Join(directory, path), err)
		}
		assets.Files[path] = data
	}
	return assets
}

// FormatGlyphPath returns the relative path of the glyph range of font that begins at start.
func FormatGlyphPath(font string, start rune) string {
	return fmt.Sprintf("glyphs/%s/%d-%d.pbf", font, start, start+glyphRangeSize-1)
}

// CheckLabel returns an error if label has a character outside the shipped glyph ranges. MapLibre
// Native draws nothing of a tile that needs a missing range.
func (a *Assets) CheckLabel(label string) error {
	for _, character := range label {
		start := character - character%glyphRangeSize
		if !slices.Contains(a.rangeStarts, start) {
			return fmt.Errorf("label %q needs glyph range %d-%d for %#U, which map-assets does not have",
				label, start, start+glyphRangeSize-1, character)
		}
	}
	return nil
}
