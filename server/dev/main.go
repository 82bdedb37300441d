// Command dev is the server for development and tests: the production commands with fast settings,
// plus commands that prepare a local environment.
package main

import (
	"os"
	"path/filepath"
	"time"

	"golang.org/x/crypto/bcrypt"

	"hornero/internal/app"
	"hornero/internal/app/cli"
	"hornero/internal/intake/intakesim"
)

func main() {
	options := app.NewProductionOptions()
	options.PasswordCost = bcrypt.MinCost
	options.JobTiming.PollInterval = time.Second
	options.JobTiming.RetryDelay = time.Second
	options.MailSender = mailSink{directory: filepath.Join(os.Getenv("FILE_DIRECTORY"), "mail")}
	simulators := intakesim.StartSimulators()
	options.Intake = simulators.BuildOptions(time.Second)

	root := cli.NewRootCommand(options)
	attachSimulatorControl(root, simulators)
	root.AddCommand(newCreateDatabaseCommand(), newDropDatabaseCommand(), newWriteSamplesCommand())
	os.Exit(cli.RunCommand(root))
}
