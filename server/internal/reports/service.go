// Package reports reads across modules: the month's tax books and files, the reconciliation with ARCA's list of
// received vouchers, and the XLSX exports of lists.
package reports

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"os"

	"hornero/internal/command"
	"hornero/internal/expenses"
	"hornero/internal/files"
	"hornero/internal/parties"
	"hornero/internal/sales"
	"hornero/internal/treasury"
)

// batchSize is how many rows a report holds in memory at once.
const batchSize = 2000

// Lists are the modules whose list operations the exports page through, so that an export has the scope and the
// filters of its list.
type Lists struct {
	Parties  *parties.Service
	Treasury *treasury.Service
	Expenses *expenses.Service
	Sales    *sales.Service
}

// Service implements the report, reconciliation and export routes.
type Service struct {
	runner *command.Runner
	files  *files.Service
	lists  Lists
}

// NewService returns the report service.
func NewService(runner *command.Runner, fileService *files.Service, lists Lists) *Service {
	return &Service{runner: runner, files: fileService, lists: lists}
}

// page converts to and from the generated type of any list response.
type page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// pageLoader returns the page of at most limit items that follows cursor.
type pageLoader[Item any] func(cursor *string, limit *int) (page[Item], error)

// visitItems calls visit with every item of a list, one batch at a time.
func visitItems[Item any](loadPage pageLoader[Item], visit func(Item) error) error {
	for cursor := (*string)(nil); ; {
		batch, err := loadPage(cursor, new(batchSize))
		if err != nil {
			return err
		}
		for _, item := range batch.Items {
			if err := visit(item); err != nil {
				return err
			}
		}
		if cursor = batch.NextCursor; cursor == nil {
			return nil
		}
	}
}

// download converts to the generated type of any file response, which closes Body.
type download struct {
	Body          io.Reader
	ContentLength int64
}

// spoolDownload runs write into an unlinked temporary file. A failure is therefore still answered as JSON, and a slow
// client holds neither memory nor a database connection.
func spoolDownload(write func(output io.Writer) error) (result download, err error) {
	file, err := os.CreateTemp("", "hornero-report-")
	if err != nil {
		return result, fmt.Errorf("create temporary file: %w", err)
	}
	defer func() {
		if err != nil {
			err = errors.Join(err, file.Close())
		}
	}()
	if err := os.Remove(file.Name()); err != nil {
		return result, fmt.Errorf("unlink temporary file: %w", err)
	}

	output := bufio.NewWriter(file)
	if err := errors.Join(write(output), output.Flush()); err != nil {
		return result, err
	}
	size, err := file.Seek(0, io.SeekCurrent)
	if err != nil {
		return result, fmt.Errorf("measure temporary file: %w", err)
	}
	_, err = file.Seek(0, io.SeekStart)
	return download{Body: file, ContentLength: size}, err
}
