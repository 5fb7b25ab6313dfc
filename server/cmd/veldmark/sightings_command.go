package main

import (
	"cmp"
	"fmt"
	"os"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"

	"veldmark/server/internal/catalog"
	"veldmark/server/internal/sighting"
)

func newSightingsCommand(env environment) *cobra.Command {
	return newCommandGroup("sightings", "Maintain the daily sightings feed",
		newAddSightingCommand(env),
		&cobra.Command{
			Use:   "import FILE",
			Short: "Publish every sighting in a CSV file, or none if a row is invalid",
			Long:  "Publish a CSV file with the columns species, lat, lon and reported_at, and optionally id and place_name.",
			Args:  cobra.ExactArgs(1),
			RunE:  env.withDependencies(importSightings),
		},
		&cobra.Command{
			Use:   "list",
			Short: "List the sightings in the feed, newest first",
			Args:  cobra.NoArgs,
			RunE:  env.withDependencies(listSightings),
		},
		&cobra.Command{
			Use:   "delete ID",
			Short: "Remove one sighting from the feed",
			Args:  cobra.ExactArgs(1),
			RunE:  env.withDependencies(deleteSighting),
		},
	)
}

func newAddSightingCommand(env environment) *cobra.Command {
	var report sighting.Report
	command := &cobra.Command{
		Use:     "add",
		Short:   "Publish one sighting",
		Example: "  veldmark sightings add --species lion --lat -24.3922 --lon 31.7805",
		Args:    cobra.NoArgs,
		RunE: env.withDependencies(func(command *cobra.Command, _ []string, deps dependencies) error {
			return addSighting(command, report, deps)
		}),
	}
	flags := command.Flags()
	flags.StringVar(&report.Species, "species", "", "id, common name or scientific name")
	flags.StringVar(&report.Lat, "lat", "", "latitude in decimal degrees")
	flags.StringVar(&report.Lon, "lon", "", "longitude in decimal degrees")
	flags.StringVar(&report.ReportedAt, "reported-at", "", "YYYY-MM-DD HH:MM in park time, or RFC 3339 (default: now)")
	flags.StringVar(&report.PlaceName, "place-name", "", "place name (default: the nearest road and place)")
	flags.StringVar(&report.ID, "id", "", "id (default: derived from the species, position and time)")
	for _, name := range []string{"species", "lat", "lon"} {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
	return command
}

func addSighting(command *cobra.Command, report sighting.Report, deps dependencies) error {
	pack, err := catalog.Load(command.Context(), deps.settings.PackDirectory)
	if err != nil {
		return err
	}
	report.ReportedAt = cmp.Or(report.ReportedAt, deps.now().Format(time.RFC3339))
	batch, err := sighting.NewBatch(report, pack, deps.now())
	if err != nil {
		return err
	}
	if err := storeBatch(command, batch, deps); err != nil || len(batch.Sightings) == 0 {
		return err
	}
	return printSightings(command, batch.Sightings)
}

func importSightings(command *cobra.Command, arguments []string, deps dependencies) error {
	pack, err := catalog.Load(command.Context(), deps.settings.PackDirectory)
	if err != nil {
		return err
	}
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	defer file.Close()
	batch, err := sighting.ReadBatch(file, pack, deps.now())
	if err == nil {
		err = storeBatch(command, batch, deps)
	}
	if err != nil {
		return fmt.Errorf("nothing was imported from %s:\n%w", file.Name(), err)
	}
	return nil
}

func storeBatch(command *cobra.Command, batch sighting.Batch, deps dependencies) error {
	addedCount, err := sighting.NewStore(deps.database).AddBatch(command.Context(), batch)
	if err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "%d added, %d already present, %d withheld as location-sensitive, %d older than %.0f hours\n",
		addedCount, len(batch.Sightings)-addedCount, batch.WithheldCount, batch.ExpiredCount, sighting.MaxAge.Hours())
	if batch.RedactedCount > 0 {
		fmt.Fprintf(command.OutOrStdout(), "%d with a place name or id replaced, because it mentioned a location-sensitive species\n",
			batch.RedactedCount)
	}
	return nil
}

func listSightings(command *cobra.Command, _ []string, deps dependencies) error {
	pack, err := catalog.Load(command.Context(), deps.settings.PackDirectory)
	if err != nil {
		return err
	}
	sightings, err := sighting.NewStore(deps.database).ListRecent(command.Context(), deps.now())
	if err != nil {
		return err
	}
	return printSightings(command, sighting.RedactSightings(sightings, pack))
}

func printSightings(command *cobra.Command, sightings []sighting.Sighting) error {
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tPARK TIME\tSPECIES\tLAT\tLON\tPLACE")
	for _, entry := range sightings {
		fmt.Fprintf(table, "%s\t%s\t%s\t%.5f\t%.5f\t%s\n", entry.ID, entry.ReportedAt.In(sighting.ParkTime).Format("2006-01-02 15:04"),
			entry.SpeciesID, entry.Lat, entry.Lon, entry.PlaceName)
	}
	return table.Flush()
}

func deleteSighting(command *cobra.Command, arguments []string, deps dependencies) error {
	if err := sighting.NewStore(deps.database).Delete(command.Context(), arguments[0]); err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Deleted %s.\n", arguments[0])
	return nil
}
