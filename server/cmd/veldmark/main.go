// Command veldmark builds packs, serves the API and maintains its data.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stopSignalHandling := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process.
	context.AfterFunc(ctx, stopSignalHandling)
	if err := newRootCommand(environment{variables: os.Environ(), now: time.Now}).ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "veldmark:", err)
		os.Exit(1)
	}
}

func newRootCommand(env environment) *cobra.Command {
	command := &cobra.Command{
		Use:           "veldmark",
		Short:         "Build packs, serve the Veldmark API and maintain its data",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	command.AddCommand(
		newServeCommand(env),
		newMigrateCommand(env),
		newPackCommand(),
		newSightingsCommand(env),
		newObservationsCommand(env),
	)
	return command
}

// newCommandGroup returns a parent command that fails on an unknown subcommand. Without RunE, cobra
// would print the help text and exit with status 0.
func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}
