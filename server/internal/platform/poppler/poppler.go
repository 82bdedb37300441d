// Package poppler runs Poppler's programs on a PDF, each with a timeout and an empty environment.
package poppler

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"time"
)

// MaxPageCount is the page limit of one PDF.
const MaxPageCount = 1000

const (
	programTimeout = 60 * time.Second
	inputName      = "input.pdf"
)

// Errors caused by the PDF itself.
var (
	ErrEncrypted    = errors.New("PDF requires a password")
	ErrCorrupt      = errors.New("PDF is corrupt")
	ErrTooManyPages = fmt.Errorf("PDF exceeds the limit of %d pages", MaxPageCount)
)

var pageCountPattern = regexp.MustCompile(`(?m)^Pages:\s+(\d+)$`)

// Document is a PDF in a temporary directory.
type Document struct {
	PageCount int
	directory string
}

// Word is a word of the text layer. Coordinates are points from the top left corner.
type Word struct {
	Text                     string
	Left, Top, Width, Height float64
}

// Page is the text layer of one page.
type Page struct {
	Width, Height float64
	Words         []Word
}

// JoinWords returns the page's words in reading order, separated by spaces.
func (p Page) JoinWords() string {
	texts := make([]string, len(p.Words))
	for index, word := range p.Words {
		texts[index] = word.Text
	}
	return strings.Join(texts, " ")
}

// CheckInstallation returns an error when Poppler's programs are not on PATH.
func CheckInstallation() error {
	if _, err := exec.LookPath("pdftotext"); err != nil {
		return fmt.Errorf("poppler-utils is not installed: %w", err)
	}
	return nil
}

// OpenDocument checks that data is a readable PDF. The caller must close the result.
func OpenDocument(ctx context.Context, data []byte) (*Document, error) {
	directory, err := os.MkdirTemp("", "hornero-pdf-")
	if err != nil {
		return nil, err
	}
	document := &Document{directory: directory}
	if err := document.loadData(ctx, data); err != nil {
		return nil, errors.Join(err, document.Close())
	}
	return document, nil
}

// Close deletes the temporary files.
func (d *Document) Close() error {
	return os.RemoveAll(d.directory)
}

// ReadPages returns the text layer of pages 1 to lastPage.
func (d *Document) ReadPages(ctx context.Context, lastPage int) ([]Page, error) {
	output, err := d.runProgram(ctx, "pdftotext", "-tsv", "-cropbox", "-l", strconv.Itoa(lastPage), inputName, "-")
	if err != nil {
		return nil, err
	}

	const pageLevel, wordLevel = "1", "5"
	var pages []Page
	for row := range strings.SplitSeq(string(output), "\n") {
		columns := strings.SplitN(row, "\t", 12)
		if len(columns) < 12 {
			continue
		}
		word := Word{Text: columns[11]}
		for index, target := range []*float64{&word.Left, &word.Top, &word.Width, &word.Height} {
			*target, _ = strconv.ParseFloat(columns[6+index], 64)
		}
		if columns[0] == pageLevel {
			pages = append(pages, Page{Width: word.Width, Height: word.Height})
		} else if columns[0] == wordLevel && len(pages) > 0 {
			pages[len(pages)-1].Words = append(pages[len(pages)-1].Words, word)
		}
	}
	return pages, nil
}

// CopyPages draws the pages firstPage to lastPage into a new PDF, which therefore holds nothing of the others.
func (d *Document) CopyPages(ctx context.Context, firstPage, lastPage int) ([]byte, error) {
	return d.runProgram(ctx, "pdftocairo", "-pdf", "-f", strconv.Itoa(firstPage), "-l", strconv.Itoa(lastPage), inputName, "-")
}

func (d *Document) loadData(ctx context.Context, data []byte) error {
	if err := os.WriteFile(filepath.Join(d.directory, inputName), data, 0o600); err != nil {
		return err
	}
	output, err := d.runProgram(ctx, "pdfinfo", inputName)
	if err != nil {
		return err
	}

	// The last match is pdfinfo's own line; an earlier one can come from the PDF's title.
	matches := pageCountPattern.FindAllSubmatch(output, -1)
	if len(matches) == 0 {
		return ErrCorrupt
	}
	d.PageCount, _ = strconv.Atoi(string(matches[len(matches)-1][1]))
	if d.PageCount > MaxPageCount {
		return ErrTooManyPages
	}
	return nil
}

func (d *Document) runProgram(ctx context.Context, program string, arguments ...string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, programTimeout)
	defer cancel()

	command := exec.CommandContext(ctx, program, arguments...)
	command.Dir, command.Env = d.directory, []string{}
	output, err := command.Output()

	exitError, hasExited := errors.AsType[*exec.ExitError](err)
	switch {
	case err == nil:
		return output, nil
	case !hasExited || !exitError.Exited():
		return nil, fmt.Errorf("run %s: %w", program, errors.Join(err, ctx.Err()))
	case bytes.Contains(exitError.Stderr, []byte("Incorrect password")):
		return nil, ErrEncrypted
	default:
		return nil, fmt.Errorf("%w: %s exited with status %d", ErrCorrupt, program, exitError.ExitCode())
	}
}
