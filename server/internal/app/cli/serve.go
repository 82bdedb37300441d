package cli

import (
	"context"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"hornero/internal/app"
)

// processRoles says which halves of the server a process runs.
type processRoles struct {
	servesAPI bool
	runsJobs  bool
}

func newServeCommand(options app.Options) *cobra.Command {
	command := &cobra.Command{Use: "serve", Short: "Run the API and the job worker", Args: cobra.NoArgs}
	noWorker := command.Flags().Bool("no-worker", false, "leave jobs to worker processes")
	command.RunE = func(command *cobra.Command, _ []string) error {
		return runServer(command.Context(), options, processRoles{servesAPI: true, runsJobs: !*noWorker})
	}
	return command
}

func newWorkerCommand(options app.Options) *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Run only the job worker",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runServer(command.Context(), options, processRoles{runsJobs: true})
		},
	}
}

func runServer(ctx context.Context, options app.Options, roles processRoles) error {
	if roles.runsJobs {
		recognizer, err := openRecognizer()
		if err != nil {
			return err
		}
		options.Recognizer = recognizer
	}
	server, err := openApp(ctx, options)
	if err != nil {
		return err
	}
	defer server.Close()

	group, ctx := errgroup.WithContext(ctx)
	if roles.servesAPI {
		group.Go(func() error { return server.ServeAPI(ctx) })
	}
	if roles.runsJobs {
		group.Go(func() error { return server.Worker.Run(ctx) })
	}
	return group.Wait()
}
