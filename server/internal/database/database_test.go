package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/database"
	"veldmark/server/internal/database/databasetest"
)

func TestIsUnavailableRecognisesOutage(t *testing.T) {
	t.Parallel()
	proxy := databasetest.StartProxy(t, databasetest.Create(t))
	db := databasetest.Open(t, proxy.URL)
	require.NoError(t, db.ORM.Exec("SELECT 1").Error)
	require.NoError(t, db.ORM.Exec("SELECT 1").Error)

	proxy.SetDown(true)

	for _, connection := range []string{"pooled", "new"} {
		err := db.ORM.Exec("SELECT 1").Error
		assert.True(t, database.IsUnavailable(err), "%s connection: %#v", connection, err)
	}
}

func TestIsUnavailableIgnoresQueryError(t *testing.T) {
	t.Parallel()
	err := databasetest.Open(t, databasetest.Create(t)).ORM.Exec("SELECT 1 / 0").Error

	require.Error(t, err)
	assert.False(t, database.IsUnavailable(err))
}

func TestOpenErrorOmitsPassword(t *testing.T) {
	_, err := database.Open("postgres://user:hunter2@localhost/veldmark?sslmode=invalid")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
