// Package databasetest gives each test a temporary database on the PostgreSQL server at DATABASE_URL.
package databasetest

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"veldmark/server/internal/config"
	"veldmark/server/internal/database"
)

// MakeTemporaryURL returns the URL of a database that does not exist yet, and a function that
// drops that database.
func MakeTemporaryURL() (databaseURL string, drop func() error, err error) {
	settings, err := config.Parse(os.Environ())
	if err != nil {
		return "", nil, err
	}
	serverURL, err := url.Parse(settings.DatabaseURL)
	if err != nil {
		return "", nil, err
	}
	name := "veldmark_test_" + strings.ToLower(rand.Text())
	temporaryURL, maintenanceURL := *serverURL, *serverURL
	temporaryURL.Path, maintenanceURL.Path = "/"+name, "/postgres"
	return temporaryURL.String(), func() error { return dropDatabase(maintenanceURL.String(), name) }, nil
}

func dropDatabase(maintenanceURL, name string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}

// ReserveURL returns the URL of a database that does not exist yet and is dropped after the test.
func ReserveURL(t *testing.T) string {
	t.Helper()
	databaseURL, drop, err := MakeTemporaryURL()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })
	return databaseURL
}

// Create returns the URL of a new, migrated database.
func Create(t *testing.T) string {
	t.Helper()
	databaseURL := ReserveURL(t)
	require.NoError(t, database.CreateIfMissing(t.Context(), databaseURL), "tests need PostgreSQL at DATABASE_URL")
	_, err := database.Migrate(databaseURL)
	require.NoError(t, err)
	return databaseURL
}

// Open returns a pool that is closed after the test.
func Open(t *testing.T, databaseURL string) *database.Database {
	t.Helper()
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	return db
}
