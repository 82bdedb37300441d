package main

import (
	"context"
	"os"
	"path/filepath"
	"time"

	"github.com/spf13/cobra"

	"hornero/internal/extraction/sample"
	"hornero/internal/platform/calendar"
)

func newWriteSamplesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "write-samples DIRECTORY",
		Short: "Write the demo's sample invoices, dated in the last weeks, payrolls and spreadsheets",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if err := writeSampleInvoices(command.Context(), arguments[0]); err != nil {
				return err
			}
			if err := writeSamplePayrolls(arguments[0]); err != nil {
				return err
			}
			return writeSampleSpreadsheets(arguments[0])
		},
	}
}

func writeSampleInvoices(ctx context.Context, outputDirectory string) error {
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	for fileName, invoice := range sample.ListDemoInvoices(calendar.GetDate(time.Now(), time.UTC)) {
		data, err := sample.RenderPDF(invoice.BuildPage())
		if filepath.Ext(fileName) == ".jpg" {
			data, err = sample.RenderPhoto(ctx, invoice.BuildPage(), 1.5)
		}
		if err != nil {
			return err
		}
		if err := os.WriteFile(filepath.Join(outputDirectory, fileName), data, 0o644); err != nil {
			return err
		}
	}
	return nil
}
