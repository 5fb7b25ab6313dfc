package sighting

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"veldmark/server/internal/database"
)

// maxFeedLength is the largest number of sightings that ListRecent returns.
const maxFeedLength = 5000

// ErrNotFound means that no sighting has the given id.
var ErrNotFound = errors.New("no such sighting")

// Store keeps sightings in PostgreSQL.
type Store struct {
	orm *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *database.Database) *Store {
	return &Store{orm: db.ORM}
}

// AddBatch stores the sightings that are not stored yet and returns their number. It stores
// nothing if an id in batch already identifies a different sighting.
func (store *Store) AddBatch(ctx context.Context, batch Batch) (int, error) {
	if len(batch.Sightings) == 0 {
		return 0, nil
	}
	addedCount := 0
	err := store.orm.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		result := transaction.Clauses(clause.OnConflict{DoNothing: true}).Create(batch.Sightings)
		if result.Error != nil {
			return fmt.Errorf("insert sightings: %w", result.Error)
		}
		addedCount = int(result.RowsAffected)
		return checkIDConflicts(transaction, batch)
	})
	if err != nil {
		return 0, err
	}
	return addedCount, nil
}

func checkIDConflicts(transaction *gorm.DB, batch Batch) error {
	ids := make([]string, len(batch.Sightings))
	for index, sighting := range batch.Sightings {
		ids[index] = sighting.ID
	}
	var storedSightings []Sighting
	if err := transaction.Where("id IN ?", ids).Find(&storedSightings).Error; err != nil {
		return fmt.Errorf("read stored sightings: %w", err)
	}
	storedByID := make(map[string]Sighting, len(storedSightings))
	for _, stored := range storedSightings {
		storedByID[stored.ID] = stored
	}
	var conflicts []error
	for index, sighting := range batch.Sightings {
		if !sighting.isSameReport(storedByID[sighting.ID]) {
			conflict := fmt.Errorf("id %q belongs to a different sighting; use another id or delete that sighting", sighting.ID)
			conflicts = append(conflicts, addRowNumber(conflict, batch.rowNumbers[index]))
		}
	}
	return errors.Join(conflicts...)
}

// ListRecent returns the sightings that are at most MaxAge old at now, newest first.
func (store *Store) ListRecent(ctx context.Context, now time.Time) ([]Sighting, error) {
	var sightings []Sighting
	err := store.orm.WithContext(ctx).Where("reported_at >= ?", now.Add(-MaxAge)).
		Order("reported_at DESC, id").Limit(maxFeedLength).Find(&sightings).Error
	if err != nil {
		return nil, fmt.Errorf("list sightings: %w", err)
	}
	return sightings, nil
}

// Delete deletes one sighting, or returns ErrNotFound.
func (store *Store) Delete(ctx context.Context, id string) error {
	deletedCount, err := store.deleteWhere(ctx, "id = ?", id)
	if err == nil && deletedCount == 0 {
		return fmt.Errorf("%w: %q", ErrNotFound, id)
	}
	return err
}

// DeleteExpired deletes the sightings that are older than MaxAge at now and returns their number.
func (store *Store) DeleteExpired(ctx context.Context, now time.Time) (int64, error) {
	return store.deleteWhere(ctx, "reported_at < ?", now.Add(-MaxAge))
}

// DeleteSpecies deletes every sighting of speciesIDs and returns their number.
func (store *Store) DeleteSpecies(ctx context.Context, speciesIDs []string) (int64, error) {
	return store.deleteWhere(ctx, "species_id IN ?", speciesIDs)
}

func (store *Store) deleteWhere(ctx context.Context, condition string, value any) (int64, error) {
	result := store.orm.WithContext(ctx).Where(condition, value).Delete(&Sighting{})
	if result.Error != nil {
		return 0, fmt.Errorf("delete sightings: %w", result.Error)
	}
	return result.RowsAffected, nil
}
