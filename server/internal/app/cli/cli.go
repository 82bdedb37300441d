// Package cli defines the hornero command line, which the production and dev entry points share.
package cli

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"hornero/internal/app"
)

// NewRootCommand returns the hornero command, whose subcommands build the server with options.
func NewRootCommand(options app.Options) *cobra.Command {
	root := &cobra.Command{
		Use:               "hornero",
		Short:             "The Hornero server",
		SilenceUsage:      true,
		SilenceErrors:     true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
		PersistentPreRunE: func(*cobra.Command, []string) error { return configureLogging() },
	}
	root.AddCommand(
		newMigrateCommand(),
		newServeCommand(options),
		newWorkerCommand(options),
		newCreateOrganizationCommand(options),
		newResetPasswordCommand(options),
		newExtractCommand(),
		newVerifyBalancesCommand(),
	)
	return root
}

// RunCommand runs root until it returns or the process is signalled, and returns the exit code.
func RunCommand(root *cobra.Command) int {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := root.ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "hornero:", err)
		return 1
	}
	return 0
}

func configureLogging() error {
	config, err := env.ParseAs[struct {
		Level slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	}]()
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.Level})))
	return err
}

func openApp(ctx context.Context, options app.Options) (*app.App, error) {
	config, err := app.LoadConfig()
	if err != nil {
		return nil, err
	}
	return app.New(ctx, config, options)
}

func getDatabaseURL() (string, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL is not set")
	}
	return databaseURL, nil
}
