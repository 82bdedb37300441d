// Package app wires the modules into an HTTP handler and a job worker.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"

	"hornero/internal/channels/email"
	"hornero/internal/command"
	"hornero/internal/platform/blob"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/live"
	"hornero/internal/platform/mail"
	"hornero/internal/platform/postgres"
)

const shutdownTimeout = 25 * time.Second

// App is one server process.
type App struct {
	Pool    *pgxpool.Pool
	Runner  *command.Runner
	Modules *Modules
	Handler http.Handler
	Worker  *jobs.Worker

	config      Config
	redisClient *redis.Client
	hub         *live.Hub
}

// New connects to PostgreSQL and builds the process. Redis may be down: it is dialled on use.
func New(ctx context.Context, config Config, options Options) (*App, error) {
	redisOptions, err := redis.ParseURL(config.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL is not a valid redis:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	if options.Intake.MailDialer == nil {
		options.Intake.MailDialer = email.NewDialer(config.IMAPAllowsPrivateHosts)
	}
	store, err := openFileStore(ctx, config)
	if err != nil {
		return nil, err
	}
	if config.SMTPURL != "" {
		if options.MailSender, err = mail.NewSMTPSender(config.SMTPURL, config.MailFrom); err != nil {
			return nil, err
		}
	}
	pool, err := postgres.OpenPool(ctx, config.DatabaseURL)
	if err != nil {
		return nil, err
	}

	app := &App{Pool: pool, config: config, redisClient: redis.NewClient(redisOptions)}
	// Installations that share a Redis server are told apart by their database's name.
	namespace := pool.Config().ConnConfig.Database
	app.Runner = &command.Runner{
		Pool:       pool,
		Now:        options.Now,
		Dispatcher: jobs.NewDispatcher(app.redisClient, namespace),
		Bus:        live.NewBus(app.redisClient, namespace),
	}
	app.hub = live.NewHub(app.Runner.Bus)
	app.Modules = newModules(app.Runner, app.hub, store, config, options)
	app.Worker = jobs.NewWorker(pool, app.Runner.Dispatcher, options.JobTiming, app.Modules.defineJobs(app.Runner)...)
	if app.Handler, err = newRouter(app); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the connections.
func (a *App) Close() {
	a.Runner.Bus.Flush()
	a.hub.Close()
	a.Pool.Close()
	a.redisClient.Close()
}

// ServeAPI answers requests until ctx is cancelled, then lets those in progress finish.
func (a *App) ServeAPI(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String())

	server := &http.Server{
		Handler: a.Handler, ReadHeaderTimeout: 10 * time.Second, ReadTimeout: 10 * time.Minute, IdleTimeout: 2 * time.Minute,
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()

	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}

func openFileStore(ctx context.Context, config Config) (blob.Store, error) {
	if config.S3Bucket != "" {
		return blob.NewS3Store(ctx, config.S3Bucket)
	}
	return blob.NewDirectoryStore(config.FileDirectory)
}
