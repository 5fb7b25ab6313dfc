package sighting_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/database/databasetest"
	"veldmark/server/internal/sighting"
)

func newStore(t *testing.T, rows ...string) *sighting.Store {
	t.Helper()
	store := sighting.NewStore(databasetest.Open(t, databasetest.Create(t)))
	_, err := store.AddBatch(t.Context(), mustReadBatch(t, rows...))
	require.NoError(t, err)
	return store
}

func listIDs(t *testing.T, store *sighting.Store) []string {
	t.Helper()
	sightings, err := store.ListRecent(t.Context(), now)
	require.NoError(t, err)
	var ids []string
	for _, stored := range sightings {
		ids = append(ids, stored.ID)
	}
	return ids
}

func TestAddBatchStoresLargestFile(t *testing.T) {
	t.Parallel()
	rows := make([]string, sighting.MaxImportRowCount)
	for index := range rows {
		rows[index] = fmt.Sprintf("lion,-24.41,31.8,2026-04-23 06:10,%d", index)
	}

	assert.Len(t, listIDs(t, newStore(t, rows...)), sighting.MaxImportRowCount)
}

func TestAddBatchStoresNothingIfIDBelongsToDifferentSighting(t *testing.T) {
	t.Parallel()
	store := newStore(t, "lion,-24.41,31.8,2026-04-22 06:10,1")

	_, err := store.AddBatch(t.Context(),
		mustReadBatch(t, "lion,-24.41,31.8,2026-04-23 06:10,2", "leopard,-24.41,31.8,2026-04-23 06:10,1"))

	require.ErrorContains(t, err, `row 3: id "1" belongs to a different sighting`)
	assert.Equal(t, []string{"1"}, listIDs(t, store))
}

func TestListRecentSortsByTimeThenID(t *testing.T) {
	t.Parallel()
	store := newStore(t,
		"lion,-24.41,31.8,2026-04-22 06:10,a", "lion,-24.41,31.8,2026-04-23 06:10,c", "lion,-24.41,31.8,2026-04-23 06:10,b")

	assert.Equal(t, []string{"b", "c", "a"}, listIDs(t, store))
}

func TestDeleteTreatsIDAsText(t *testing.T) {
	t.Parallel()
	store := newStore(t, "lion,-24.41,31.8,2026-04-23 06:10,a")

	require.ErrorIs(t, store.Delete(t.Context(), "' OR 1=1 --"), sighting.ErrNotFound)
	assert.Equal(t, []string{"a"}, listIDs(t, store))
}
