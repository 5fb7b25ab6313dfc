package main

import (
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/spf13/cobra"
	"golang.org/x/term"

	"veldmark/server/internal/manifest"
	"veldmark/server/internal/pack"
)

func newPackCommand() *cobra.Command {
	return newCommandGroup("pack", "Manage the offline pack", newPackBuildCommand(pack.CompleteCounts))
}

func newPackBuildCommand(expectedCounts manifest.Counts) *cobra.Command {
	options := pack.Options{ExpectedCounts: expectedCounts, ProgressOutput: io.Discard}
	command := &cobra.Command{
		Use:   "build",
		Short: "Validate the content and park data, then build and publish a pack",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if file, ok := command.ErrOrStderr().(*os.File); ok && term.IsTerminal(int(file.Fd())) {
				options.ProgressOutput = file
			}
			result, err := pack.Build(command.Context(), options)
			if err != nil {
				return err
			}
			if len(result.UnlicensedSources) > 0 {
				command.PrintErrf("Warning: do not distribute this pack. Sources without a license: %s\n",
					strings.Join(result.UnlicensedSources, ", "))
			}
			_, err = io.WriteString(command.OutOrStdout(), formatPackSummary(result, options.OutputDirectory))
			return err
		},
	}
	flags := command.Flags()
	flags.StringVar(&options.ContentDirectory, "content-dir", "", "content `directory` (required)")
	flags.StringVar(&options.DataDirectory, "data-dir", "", "park data `directory` (required)")
	flags.StringVar(&options.OutputDirectory, "output-dir", "", "pack `directory`, created if missing (required)")
	flags.BoolVar(&options.AllowUnlicensed, "allow-unlicensed", false,
		"accept sources whose license is null; such a pack must not be published")
	for _, name := range []string{"content-dir", "data-dir", "output-dir"} {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
	return command
}

func formatPackSummary(result pack.Result, outputDirectory string) string {
	var summary strings.Builder
	for _, file := range result.RecordFiles {
		fmt.Fprintf(&summary, "%s: %d records used, %d duplicate, %s\n", file.Path, file.UsedCount, file.DuplicateCount, file.SkipCounts)
	}
	megabytesByGroup := map[string]float64{}
	for _, file := range result.Manifest.Files {
		megabytesByGroup[file.Group] += float64(file.Size) / 1e6
	}
	fmt.Fprintf(&summary, "Built pack %s in %s: %d files, map %.1f MB, content %.1f MB\n",
		result.Manifest.Version, outputDirectory, len(result.Manifest.Files),
		megabytesByGroup[manifest.GroupMap], megabytesByGroup[manifest.GroupContent])
	return summary.String()
}
