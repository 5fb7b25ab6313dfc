// Command veldmark builds packs, serves the API and maintains its data.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stopSignalHandling := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process.
	context.AfterFunc(ctx, stopSignalHandling)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "veldmark:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:           "veldmark",
		Short:         "Build packs, serve the Veldmark API and maintain its data",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	command.AddCommand(newPackCommand())
	return command
}
