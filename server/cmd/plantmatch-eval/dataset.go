package main

import (
	"errors"
	"fmt"
	"image"
	"io"
	"maps"
	"os"
	"path/filepath"
	"slices"

	"github.com/disintegration/imaging"

	"veldmark/server/internal/plantmatch"
	"veldmark/server/internal/tabular"
	"veldmark/server/internal/taxonomy"
)

// labelledPhoto is a guide photo or a benchmark photo.
type labelledPhoto = plantmatch.Reference

func readBenchmark(directory string, speciesIndex *taxonomy.Index) ([]labelledPhoto, error) {
	file, err := os.Open(filepath.Join(directory, "labels.csv"))
	if err != nil {
		return nil, err
	}
	defer file.Close()
	reader, err := tabular.NewReader(file, []tabular.Column{
		{Names: []string{"file"}, IsRequired: true},
		{Names: []string{"scientific_name"}, IsRequired: true},
	})
	if err != nil {
		return nil, fmt.Errorf("%s: %w", file.Name(), err)
	}
	var photos []labelledPhoto
	for {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return photos, nil
		}
		if err != nil {
			return nil, fmt.Errorf("%s: %w", file.Name(), err)
		}
		fileName, scientificName := row.Value(0), row.Value(1)
		species, isKnown := speciesIndex.Resolve(scientificName)
		if !isKnown {
			return nil, fmt.Errorf("%s: row %d: the pack has no species %q", file.Name(), row.Number, scientificName)
		}
		photos = append(photos, labelledPhoto{SpeciesID: species.ID, FilePath: filepath.Join(directory, fileName), IsPlant: true})
	}
}

// splitBySpecies sorts the species ids. Those at even indexes are the tuning half, and those at odd
// indexes are the held-out half.
func splitBySpecies(photos []labelledPhoto, isHeldOut bool) (selected, remaining []labelledPhoto) {
	speciesIDs := slices.Sorted(maps.Keys(groupBySpecies(photos)))
	return partitionPhotos(photos, func(photo labelledPhoto) bool {
		return (slices.Index(speciesIDs, photo.SpeciesID)%2 == 1) == isHeldOut
	})
}

func groupBySpecies(photos []labelledPhoto) map[string][]labelledPhoto {
	groups := map[string][]labelledPhoto{}
	for _, photo := range photos {
		groups[photo.SpeciesID] = append(groups[photo.SpeciesID], photo)
	}
	return groups
}

func partitionPhotos(photos []labelledPhoto, isSelected func(labelledPhoto) bool) (selected, remaining []labelledPhoto) {
	for _, photo := range photos {
		if isSelected(photo) {
			selected = append(selected, photo)
		} else {
			remaining = append(remaining, photo)
		}
	}
	return selected, remaining
}

// visitPhotos decodes one photo at a time and passes it to visit.
func visitPhotos(photos []labelledPhoto, visit func(speciesID string, photo image.Image)) error {
	for _, photo := range photos {
		decoded, err := imaging.Open(photo.FilePath, imaging.AutoOrientation(true))
		if err != nil {
			return fmt.Errorf("read photo %s: %w", photo.FilePath, err)
		}
		visit(photo.SpeciesID, decoded)
	}
	return nil
}
