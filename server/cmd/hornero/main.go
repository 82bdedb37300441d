// Command hornero is the production server and its operator commands.
package main

import (
	"os"

	"hornero/internal/app"
	"hornero/internal/app/cli"
)

func main() {
	os.Exit(cli.RunCommand(cli.NewRootCommand(app.NewProductionOptions())))
}
