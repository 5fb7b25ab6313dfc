package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"veldmark/server/internal/config"
	"veldmark/server/internal/database"
)

// environment is what commands take from the process.
type environment struct {
	variables []string
	now       func() time.Time
}

// dependencies is what a command that uses the database receives.
type dependencies struct {
	settings config.Config
	database *database.Database
	now      func() time.Time
}

// withDependencies adapts run to cobra's RunE.
func (env environment) withDependencies(
	run func(*cobra.Command, []string, dependencies) error,
) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := config.Parse(env.variables)
		if err != nil {
			return err
		}
		db, err := database.Open(settings.DatabaseURL)
		if err != nil {
			return err
		}
		defer db.Close()
		return addDatabaseHint(run(command, arguments, dependencies{settings: settings, database: db, now: env.now}))
	}
}

func addDatabaseHint(err error) error {
	switch {
	case database.IsNotCreated(err):
		return fmt.Errorf("%s; run veldmark migrate --create-database", database.DescribeCause(err))
	case database.IsNotMigrated(err):
		return fmt.Errorf("the database is not migrated; run veldmark migrate: %w", err)
	case database.IsUnavailable(err):
		return fmt.Errorf("cannot connect to PostgreSQL at DATABASE_URL: %s", database.DescribeCause(err))
	default:
		return err
	}
}
