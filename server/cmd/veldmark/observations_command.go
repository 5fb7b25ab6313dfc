package main

import (
	"cmp"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/observation"
)

func newObservationsCommand(env environment) *cobra.Command {
	var source string
	importCommand := &cobra.Command{
		Use:   "import FILE...",
		Short: "Load Darwin Core files, GBIF downloads or iNaturalist exports into the database",
		Args:  cobra.MinimumNArgs(1),
		RunE: env.withDependencies(func(command *cobra.Command, filePaths []string, deps dependencies) error {
			pack, err := catalog.Load(command.Context(), deps.settings.PackDirectory)
			if err != nil {
				return err
			}
			for _, filePath := range filePaths {
				options := observation.ReadOptions{
					Source:  cmp.Or(source, observation.DeriveSource(filePath)),
					Species: pack.Species,
					MapArea: pack.MapArea,
				}
				if err := importObservations(command, filePath, options, deps); err != nil {
					return err
				}
			}
			return nil
		}),
	}
	importCommand.Flags().StringVar(&source, "source", "", "name of the data set (default: the file name without its extension)")
	return newCommandGroup("observations", "Maintain the observation records", importCommand)
}

func importObservations(command *cobra.Command, filePath string, options observation.ReadOptions, deps dependencies) error {
	file, err := os.Open(filePath)
	if err != nil {
		return err
	}
	defer file.Close()
	result, err := observation.NewStore(deps.database).Import(command.Context(), file, options)
	if err != nil {
		return fmt.Errorf("nothing was imported from %s:\n%w", filePath, err)
	}
	fmt.Fprintf(command.OutOrStdout(), "%s: %d added, %d already present, %s\n",
		filePath, result.AddedCount, result.DuplicateCount, result.SkipCounts)
	return nil
}
