package observation_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/database/databasetest"
	"veldmark/server/internal/observation"
)

// multiBatchRowCount needs more than one COPY batch.
const multiBatchRowCount = 6_000

func newStore(t *testing.T) *observation.Store {
	t.Helper()
	return observation.NewStore(databasetest.Open(t, databasetest.Create(t)))
}

func importRows(t *testing.T, store *observation.Store, rows ...string) (observation.ImportResult, error) {
	t.Helper()
	return store.Import(t.Context(), strings.NewReader(darwinCoreHeader+"\n"+strings.Join(rows, "\n")), makeReadOptions(t))
}

// makeLionRows returns rows whose dates alternate between two days.
func makeLionRows(rowCount int) []string {
	rows := make([]string, rowCount)
	for index := range rows {
		rows[index] = fmt.Sprintf("%d,Panthera leo,-24.5,31.5,2024-11-%d", index, 20+index%2)
	}
	return rows
}

func TestImportAddsNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	store := newStore(t)
	first, err := importRows(t, store, makeLionRows(multiBatchRowCount)...)
	require.NoError(t, err)
	second, err := importRows(t, store, makeLionRows(multiBatchRowCount)...)
	require.NoError(t, err)

	assert.EqualValues(t, multiBatchRowCount, first.AddedCount)
	assert.Zero(t, second.AddedCount)
	assert.EqualValues(t, multiBatchRowCount, second.DuplicateCount)
}

func TestImportStoresRepeatedIDOnce(t *testing.T) {
	t.Parallel()
	result, err := importRows(t, newStore(t), append(makeLionRows(1), makeLionRows(1)...)...)

	require.NoError(t, err)
	assert.Equal(t, observation.ImportResult{AddedCount: 1, DuplicateCount: 1, SkipCounts: observation.SkipCounts{}}, result)
}

func TestImportStoresNothingFromMalformedFile(t *testing.T) {
	t.Parallel()
	store := newStore(t)

	_, err := importRows(t, store, append(makeLionRows(multiBatchRowCount), "x,Panthera leo,south,31.5,2024-11-26")...)

	require.ErrorContains(t, err, "row 6002")
	page, err := store.ListPage(t.Context(), observation.PageQuery{SpeciesID: "lion", Limit: 1})
	require.NoError(t, err)
	assert.Empty(t, page.Observations)
}

func TestListPageReturnsEachRecordOnceNewestFirst(t *testing.T) {
	t.Parallel()
	store := newStore(t)
	_, err := importRows(t, store, append(makeLionRows(6), "x,Panthera pardus,-24.5,31.5,2024-11-26")...)
	require.NoError(t, err)

	query := observation.PageQuery{SpeciesID: "lion", Limit: 2}
	var ids []string
	for range 3 {
		page, err := store.ListPage(t.Context(), query)
		require.NoError(t, err)
		for _, record := range page.Observations {
			ids = append(ids, record.ID)
		}
		query.Cursor = page.NextCursor
	}

	assert.Equal(t, []string{"survey:5", "survey:3", "survey:1", "survey:4", "survey:2", "survey:0"}, ids)
	assert.Empty(t, query.Cursor)
}
