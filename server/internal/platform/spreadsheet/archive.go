package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"path"
	"slices"
	"strings"

	"hornero/internal/platform/apperror"
)

const (
	// maxEntryCount does not apply to a workbook, which has several entries per sheet.
	maxEntryCount   = 200
	maxUnpackedSize = 100 << 20
)

// workbookManifest is the entry that makes a ZIP file an Office document.
const workbookManifest = "[Content_Types].xml"

// unpackTableFile returns the only CSV or XLSX file inside a ZIP file, and any other data unchanged.
func unpackTableFile(data []byte) ([]byte, error) {
	if !bytes.HasPrefix(data, zipSignature) {
		return data, nil
	}
	archive, err := openArchive(data)
	if err != nil {
		return nil, err
	}
	if slices.ContainsFunc(archive.File, func(entry *zip.File) bool { return entry.Name == workbookManifest }) {
		return data, nil
	}
	if len(archive.File) > maxEntryCount {
		return nil, newTooLargeError()
	}

	entries := slices.DeleteFunc(archive.File, func(entry *zip.File) bool { return !isTableFile(entry.Name) })
	if len(entries) == 0 {
		return nil, newUnreadableError(errors.New("the ZIP file has no CSV or XLSX entry"))
	}
	if len(entries) > 1 {
		return nil, apperror.Invalid("several_files", "the ZIP file has %d CSV or XLSX entries, expected 1", len(entries))
	}
	content, err := entries[0].Open()
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer content.Close()

	// The reader fails beyond the declared size, which openArchive has bounded.
	if data, err = io.ReadAll(content); err != nil {
		return nil, newUnreadableError(err)
	}
	return data, nil
}

// openArchive refuses a ZIP file whose entries declare more than maxUnpackedSize bytes.
func openArchive(data []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, newUnreadableError(err)
	}
	remainingSize := uint64(maxUnpackedSize)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingSize {
			return nil, newTooLargeError()
		}
		remainingSize -= entry.UncompressedSize64
	}
	return archive, nil
}

// isTableFile leaves out the "._" metadata entries that macOS adds.
func isTableFile(name string) bool {
	extension := strings.ToLower(path.Ext(name))
	return (extension == ".csv" || extension == ".xlsx") && !strings.HasPrefix(path.Base(name), "._")
}
