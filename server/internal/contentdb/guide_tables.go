package contentdb

import (
	"slices"
	"time"

	"veldmark/server/internal/content"
	"veldmark/server/internal/observation"
	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/searchkey"
	"veldmark/server/internal/sqlitefile"
)

func buildGuideTables(input Input) []sqlitefile.Table {
	return []sqlitefile.Table{
		sqlitefile.NewTable("families", input.Content.Families, buildFamilyRow),
		buildSpeciesTable(input),
		sqlitefile.NewTable("species_texts", input.Content.Species, buildSpeciesTextRow),
		buildSynonymTable(input.Content.Species),
		sqlitefile.NewTable("photos", input.Photos, buildPhotoRow),
		sqlitefile.NewTable("sounds", input.Sounds, buildSoundRow),
		sqlitefile.NewTable("observations", input.Observations, buildObservationRow),
	}
}

func buildFamilyRow(family content.Family) sqlitefile.Row {
	return sqlitefile.Row{"name": family.Name, "common_name": family.CommonName, "notes": family.Notes}
}

func buildSpeciesTable(input Input) sqlitefile.Table {
	thumbnailPaths, soundIDs := map[string]string{}, map[string]string{}
	for _, photo := range input.Photos {
		if photo.SortOrder == 0 {
			thumbnailPaths[photo.Credit.SpeciesID] = photo.ThumbnailPath
		}
	}
	for _, sound := range input.Sounds {
		soundIDs[sound.Credit.SpeciesID] = sound.Credit.ID
	}
	return sqlitefile.NewTable("species", input.Content.Species, func(species content.Species) sqlitefile.Row {
		currentNames := []string{species.CommonName, species.ScientificName, species.AfrikaansName}
		return sqlitefile.Row{
			"id":                    species.ID,
			"common_name":           species.CommonName,
			"scientific_name":       species.ScientificName,
			"afrikaans_name":        encodeOptional(species.AfrikaansName),
			"category":              species.Category,
			"family":                species.Family,
			"iucn_category":         encodeOptional(species.IUCNCategory),
			"gbif_taxon_key":        encodeOptional(species.GBIFTaxonKey),
			"size_class":            species.SizeClass,
			"other_size_class":      encodeOptional(species.OtherSizeClass),
			"colours":               encodeList(species.Colours),
			"habitats":              encodeList(species.Habitats),
			"activity":              encodeOptional(species.Activity),
			"is_location_sensitive": species.IsLocationSensitive,
			"thumbnail_path":        encodeOptional(thumbnailPaths[species.ID]),
			"sound_id":              encodeOptional(soundIDs[species.ID]),
			"sort_key":              searchkey.Normalize(species.CommonName),
			"search_keys":           encodeSearchKeys(slices.Concat(currentNames, species.OtherNames, species.ScientificSynonyms)),
		}
	})
}

func buildSpeciesTextRow(species content.Species) sqlitefile.Row {
	return sqlitefile.Row{
		"species_id":          species.ID,
		"feeding":             species.Feeding,
		"behaviour":           species.Behaviour,
		"habitat":             species.Habitat,
		"conservation":        species.Conservation,
		"field_notes":         species.FieldNotes,
		"warning":             encodeOptional(species.Warning),
		"similar_species_ids": encodeList(species.SimilarSpeciesIDs),
	}
}

func buildSynonymTable(speciesList []content.Species) sqlitefile.Table {
	var rows []sqlitefile.Row
	for _, species := range speciesList {
		for _, name := range species.OtherNames {
			rows = append(rows, sqlitefile.Row{"species_id": species.ID, "kind": "common", "name": name})
		}
		for _, name := range species.ScientificSynonyms {
			rows = append(rows, sqlitefile.Row{"species_id": species.ID, "kind": "scientific", "name": name})
		}
	}
	return sqlitefile.NewTableFromRows("synonyms", rows)
}

func buildMediaRow(credit parkdata.MediaFile, filePath string) sqlitefile.Row {
	return sqlitefile.Row{
		"id":         credit.ID,
		"species_id": credit.SpeciesID,
		"file_path":  filePath,
		"caption":    credit.Caption,
		"author":     credit.Author,
		"license":    credit.License,
		"source_url": credit.SourceURL,
	}
}

func buildPhotoRow(photo Photo) sqlitefile.Row {
	row := buildMediaRow(photo.Credit, photo.FilePath)
	row["sort_order"] = photo.SortOrder
	row["width"] = photo.Width
	row["height"] = photo.Height
	return row
}

func buildSoundRow(sound Sound) sqlitefile.Row {
	row := buildMediaRow(sound.Credit, sound.FilePath)
	row["duration_sec"] = sound.Credit.DurationSec
	return row
}

func buildObservationRow(record observation.Observation) sqlitefile.Row {
	return sqlitefile.Row{
		"species_id":  record.SpeciesID,
		"id":          record.ID,
		"lat":         roundCoordinate(record.Lat),
		"lon":         roundCoordinate(record.Lon),
		"observed_on": record.ObservedOn.Format(time.DateOnly),
		"source":      record.Source,
	}
}
