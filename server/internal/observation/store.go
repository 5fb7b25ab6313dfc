package observation

import (
	"context"
	"fmt"

	"veldmark/server/internal/database"
)

// Store keeps observations in PostgreSQL.
type Store struct {
	database *database.Database
}

// PageQuery selects one page of a species' observations.
type PageQuery struct {
	SpeciesID string
	// Cursor is the NextCursor of the preceding page, or "" for the first page.
	Cursor string
	Limit  int
}

// Page holds observations, newest first. NextCursor is "" on the last page.
type Page struct {
	Observations []Observation
	NextCursor   string
}

// NewStore returns a Store on db.
func NewStore(db *database.Database) *Store {
	return &Store{database: db}
}

// ListPage returns one page, or ErrInvalidCursor. Its cost does not depend on the page's depth.
func (store *Store) ListPage(ctx context.Context, query PageQuery) (Page, error) {
	statement := store.database.ORM.WithContext(ctx).Where("species_id = ?", query.SpeciesID)
	if query.Cursor != "" {
		observedOn, id, err := decodeCursor(query.Cursor)
		if err != nil {
			return Page{}, err
		}
		statement = statement.Where("(observed_on, id) < (?, ?)", observedOn, id)
	}
	var observations []Observation
	// The extra row shows whether another page follows.
	if err := statement.Order("observed_on DESC, id DESC").Limit(query.Limit + 1).Find(&observations).Error; err != nil {
		return Page{}, fmt.Errorf("list observations: %w", err)
	}
	if len(observations) <= query.Limit {
		return Page{Observations: observations}, nil
	}
	return Page{Observations: observations[:query.Limit], NextCursor: encodeCursor(observations[query.Limit-1])}, nil
}

// DeleteSpecies deletes every observation of speciesIDs and returns their number.
func (store *Store) DeleteSpecies(ctx context.Context, speciesIDs []string) (int64, error) {
	result := store.database.ORM.WithContext(ctx).Where("species_id IN ?", speciesIDs).Delete(&Observation{})
	if result.Error != nil {
		return 0, fmt.Errorf("delete observations by species: %w", result.Error)
	}
	return result.RowsAffected, nil
}
