package cli

import (
	"context"
	"encoding/json"
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"hornero/internal/extraction"
	"hornero/internal/extraction/ocr"
	"hornero/internal/platform/poppler"
)

// extractionLine is one line of output. It has either a result or an error.
type extractionLine struct {
	File string `json:"file"`
	*extraction.Result
	Error string `json:"error,omitempty"`
}

func newExtractCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "extract FILE...",
		Short: "Read invoices and print one JSON line per file",
		Args:  cobra.MinimumNArgs(1),
		RunE:  extractFiles,
	}
}

func extractFiles(command *cobra.Command, paths []string) error {
	recognizer, err := openRecognizer()
	if err != nil {
		return err
	}
	extractor, encoder := extraction.NewExtractor(recognizer), json.NewEncoder(command.OutOrStdout())

	failureCount := 0
	for _, path := range paths {
		line := extractionLine{File: path}
		if line.Result, err = extractFile(command.Context(), extractor, path); err != nil {
			line.Error = err.Error()
			failureCount++
		}
		if err := encoder.Encode(line); err != nil {
			return err
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d files could not be read", failureCount, len(paths))
	}
	return nil
}

func extractFile(ctx context.Context, extractor *extraction.Extractor, path string) (*extraction.Result, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	invoices, err := extractor.Extract(ctx, [][]byte{data}, extraction.Hints{})
	if err != nil {
		return nil, err
	}
	return &invoices[0].Result, nil
}

// openRecognizer checks everything that extraction needs from the host, so that a fault shows at start-up.
func openRecognizer() (*ocr.Engine, error) {
	if err := poppler.CheckInstallation(); err != nil {
		return nil, err
	}
	config, err := env.ParseAs[ocr.Config]()
	if err != nil {
		return nil, err
	}
	return ocr.NewEngine(config)
}
