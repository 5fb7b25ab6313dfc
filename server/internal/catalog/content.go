package catalog

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"net/url"
	"path/filepath"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	_ "modernc.org/sqlite" // Registers the sqlite driver.

	"veldmark/server/internal/geo"
	"veldmark/server/internal/plantmatch"
	"veldmark/server/internal/taxonomy"
)

const (
	speciesQuery = `
		SELECT id, common_name, scientific_name, coalesce(afrikaans_name, ''), is_location_sensitive,
			(SELECT json_group_array(name) FROM synonyms WHERE species_id = species.id AND kind = 'common'),
			(SELECT json_group_array(name) FROM synonyms WHERE species_id = species.id AND kind = 'scientific')
		FROM species ORDER BY id`
	photosQuery = `
		SELECT species_id, file_path, category = 'plant'
		FROM photos JOIN species ON species.id = species_id ORDER BY species_id, sort_order`
	placesQuery   = `SELECT name, type, lon, lat FROM places ORDER BY id`
	roadsQuery    = `SELECT ref, geometry FROM roads ORDER BY sort_key`
	boundaryQuery = `SELECT boundary FROM park`
)

func (pack *Pack) readContentDatabase(ctx context.Context, databasePath string) error {
	databaseURI := url.URL{Scheme: "file", OmitHost: true, Path: filepath.ToSlash(databasePath), RawQuery: "mode=ro&immutable=1"}
	content, err := sql.Open("sqlite", databaseURI.String())
	if err != nil {
		return err
	}
	defer content.Close()

	boundary, boundaryErr := queryBoundary(ctx, content)
	speciesList, speciesErr := queryAll(ctx, content, speciesQuery, scanSpecies)
	places, placesErr := queryAll(ctx, content, placesQuery, scanPlace)
	roads, roadsErr := queryAll(ctx, content, roadsQuery, scanRoad)
	photos, photosErr := queryAll(ctx, content, photosQuery, pack.scanPhoto)
	if err := errors.Join(boundaryErr, speciesErr, placesErr, roadsErr, photosErr); err != nil {
		return err
	}
	pack.Species = taxonomy.NewIndex(speciesList)
	pack.MapArea = geo.NewMapArea(boundary)
	pack.Gazetteer = newGazetteer(places, roads)
	pack.Photos = photos
	return nil
}

func queryBoundary(ctx context.Context, content *sql.DB) (orb.Polygon, error) {
	var boundaryJSON []byte
	if err := content.QueryRowContext(ctx, boundaryQuery).Scan(&boundaryJSON); err != nil {
		return nil, err
	}
	var boundary geojson.Polygon
	err := json.Unmarshal(boundaryJSON, &boundary)
	return orb.Polygon(boundary), err
}

func queryAll[T any](ctx context.Context, content *sql.DB, query string, scanRow func(*sql.Rows) (T, error)) ([]T, error) {
	rows, err := content.QueryContext(ctx, query)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var values []T
	for rows.Next() {
		value, err := scanRow(rows)
		if err != nil {
			return nil, err
		}
		values = append(values, value)
	}
	return values, rows.Err()
}

func scanSpecies(rows *sql.Rows) (taxonomy.Species, error) {
	var species taxonomy.Species
	var otherNamesJSON, synonymsJSON []byte
	err := rows.Scan(&species.ID, &species.CommonName, &species.ScientificName, &species.AfrikaansName,
		&species.IsLocationSensitive, &otherNamesJSON, &synonymsJSON)
	if err != nil {
		return taxonomy.Species{}, err
	}
	err = errors.Join(json.Unmarshal(otherNamesJSON, &species.OtherNames), json.Unmarshal(synonymsJSON, &species.ScientificSynonyms))
	return species, err
}

func scanPlace(rows *sql.Rows) (place, error) {
	var scanned place
	err := rows.Scan(&scanned.name, &scanned.placeType, &scanned.position[0], &scanned.position[1])
	return scanned, err
}

func scanRoad(rows *sql.Rows) (road, error) {
	var ref string
	var geometryJSON []byte
	if err := rows.Scan(&ref, &geometryJSON); err != nil {
		return road{}, err
	}
	var lines geojson.MultiLineString
	err := json.Unmarshal(geometryJSON, &lines)
	return road{ref: ref, lines: orb.MultiLineString(lines)}, err
}

func (pack *Pack) scanPhoto(rows *sql.Rows) (plantmatch.Reference, error) {
	var photo plantmatch.Reference
	var manifestPath string
	err := rows.Scan(&photo.SpeciesID, &manifestPath, &photo.IsPlant)
	photo.FilePath = pack.filePaths[manifestPath]
	return photo, err
}
