package main

import (
	"encoding/json"

	"github.com/spf13/cobra"

	"hornero/internal/testenv"
)

func newCreateDatabaseCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "create-database NAME",
		Short: "Create a database unless it exists, and print the environment that serves it",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			databaseURL, isNew, err := testenv.CreateDatabase(command.Context(), arguments[0])
			if err != nil {
				return err
			}
			ocrConfig := testenv.GetOCRConfig()
			return json.NewEncoder(command.OutOrStdout()).Encode(map[string]any{
				"isNew": isNew,
				"environment": map[string]string{
					"DATABASE_URL":        databaseURL,
					"REDIS_URL":           testenv.GetRedisURL(),
					"ONNXRUNTIME_LIBRARY": ocrConfig.LibraryPath,
					"OCR_MODEL_DIRECTORY": ocrConfig.ModelDirectory,
				},
			})
		},
	}
}

func newDropDatabaseCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "drop-database NAME",
		Short: "Delete a database and its job queues",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return testenv.DropDatabase(command.Context(), arguments[0])
		},
	}
}
