package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"veldmark/server/internal/database"
)

func newMigrateCommand(env environment) *cobra.Command {
	var shouldCreateDatabase bool
	command := &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations to the database at DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: env.withDependencies(func(command *cobra.Command, _ []string, deps dependencies) error {
			if shouldCreateDatabase {
				if err := database.CreateIfMissing(command.Context(), deps.settings.DatabaseURL); err != nil {
					return err
				}
			}
			version, err := database.Migrate(deps.settings.DatabaseURL)
			if err != nil {
				return err
			}
			fmt.Fprintf(command.OutOrStdout(), "The database is at schema version %d.\n", version)
			return nil
		}),
	}
	command.Flags().BoolVar(&shouldCreateDatabase, "create-database", false, "create the database if it does not exist")
	return command
}
