package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"

	"veldmark/server/migrations"
)

// Migrate applies the pending migrations and returns the schema version.
func Migrate(databaseURL string) (uint, error) {
	// golang-migrate closes the pool that it receives, so it gets its own.
	database, err := Open(databaseURL)
	if err != nil {
		return 0, err
	}
	defer database.Close()
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return 0, fmt.Errorf("read migrations: %w", err)
	}
	target, err := migratepgx.WithInstance(database.Pool, &migratepgx.Config{})
	if err != nil {
		return 0, fmt.Errorf("prepare migrations: %w", err)
	}
	defer target.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", target)
	if err != nil {
		return 0, fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	version, _, err := migrator.Version()
	return version, err
}

// CreateIfMissing creates the database that databaseURL names, through the postgres database.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if !IsNotCreated(err) {
		return err
	}
	databaseName := connectionConfig.Database
	connectionConfig.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, connectionConfig); err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q: %w", databaseName, err)
	}
	return nil
}
