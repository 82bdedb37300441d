// Package apitest runs the whole server against real PostgreSQL and Redis for the HTTP tests of each module.
// A test package gets one scratch database, and each test creates its own organization in it.
package apitest

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"os"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"golang.org/x/crypto/bcrypt"

	"hornero/internal/app"
	"hornero/internal/extraction/ocr"
	"hornero/internal/platform/jobs"
	"hornero/internal/platform/postgres"
	"hornero/internal/testenv"
)

// Server is a running process: the API on a loopback port, and a worker.
type Server struct {
	*app.App
	URL     string
	Config  app.Config
	Options app.Options
	// Stop ends the process.
	Stop func()
}

// Customizer changes the configuration or the stand-ins of a server before it starts.
type Customizer func(config *app.Config, options *app.Options)

var (
	sharedServer *Server
	clockOffset  atomic.Int64
)

// GetServer returns the server that RunTests started.
func GetServer() *Server { return sharedServer }

// RunTests is the body of a package's TestMain.
func RunTests(m *testing.M, customizers ...Customizer) {
	slog.SetLogLoggerLevel(slog.LevelError)
	if err := runWithServer(m, customizers); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// SetClock moves the server's clock to now until the test ends. The test must not run in parallel with others.
func SetClock(t testing.TB, now time.Time) {
	clockOffset.Store(int64(time.Until(now)))
	t.Cleanup(func() { clockOffset.Store(0) })
}

func runWithServer(m *testing.M, customizers []Customizer) (err error) {
	ctx, databaseName := context.Background(), "hornero_test_"+strings.ToLower(rand.Text())
	databaseURL, _, err := testenv.CreateDatabase(ctx, databaseName)
	if err != nil {
		return err
	}
	defer func() {
		if dropError := testenv.DropDatabase(ctx, databaseName); err == nil {
			err = dropError
		}
	}()
	if err := postgres.Migrate(databaseURL); err != nil {
		return err
	}

	fileDirectory, err := os.MkdirTemp("", "hornero-files-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(fileDirectory)

	config := app.Config{
		DatabaseURL: databaseURL, RedisURL: testenv.GetRedisURL(), SecretKey: rand.Text() + rand.Text(),
		FileDirectory: fileDirectory, TrustedProxies: []string{"127.0.0.1"},
	}
	options, err := BuildOptions()
	if err != nil {
		return err
	}
	if sharedServer, err = StartServer(config, options, customizers...); err != nil {
		return err
	}
	defer sharedServer.Stop()

	m.Run()
	return nil
}

// BuildOptions returns the options of a test server: fast passwords and retries, and the clock of SetClock.
func BuildOptions() (app.Options, error) {
	options := app.NewProductionOptions()
	options.Now = func() time.Time { return time.Now().Add(time.Duration(clockOffset.Load())) }
	options.PasswordCost = bcrypt.MinCost
	options.JobTiming = jobs.Timing{PollInterval: 100 * time.Millisecond, RetryDelay: time.Millisecond, Lease: 30 * time.Second}

	var err error
	if options.Recognizer, err = ocr.NewEngine(testenv.GetOCRConfig()); err != nil {
		return options, fmt.Errorf("run `make deps` first: %w", err)
	}
	return options, nil
}

// StartServer starts a process. Given GetServer()'s Config and Options, it is a second one on the same data.
func StartServer(config app.Config, options app.Options, customizers ...Customizer) (*Server, error) {
	for _, customize := range customizers {
		customize(&config, &options)
	}
	process, err := app.New(context.Background(), config, options)
	if err != nil {
		return nil, err
	}

	ctx, cancel := context.WithCancel(context.Background())
	var worker sync.WaitGroup
	worker.Go(func() {
		if err := process.Worker.Run(ctx); err != nil {
			slog.Error("run worker", "error", err)
		}
	})
	httpServer := httptest.NewServer(process.Handler)

	return &Server{App: process, URL: httpServer.URL, Config: config, Options: options, Stop: func() {
		cancel()
		httpServer.Close()
		worker.Wait()
		process.Close()
	}}, nil
}
