// Package attachments finds the PDFs and photos in a mail message or a ZIP archive. It goes by content, and by a
// file's name only when the content is not recognized.
package attachments

import (
	"archive/zip"
	"bytes"
	"cmp"
	"crypto/sha256"
	"io"
	"path"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/text/encoding/charmap"

	api "hornero/api/documentsapi"
	"hornero/internal/channels"
)

// The limits of one message, over all of its archives and forwarded messages.
const (
	maxEntryCount   = 200
	maxUnpackedSize = 100 << 20
	maxDepth        = 3
)

const (
	zipEncryptedFlag = 0x1
	// appleDoublePrefix starts the name of the metadata entry that macOS adds for each file.
	appleDoublePrefix = "._"
)

var tnefSignature = []byte{0x78, 0x9f, 0x3e, 0x22}

// File is a PDF or a photo or, when Failure is set, something that could not be used.
type File struct {
	Name    string
	Data    []byte
	Failure api.DocumentFailure
}

// FindInFile returns data itself or the files that it contains. The result is never empty.
func FindInFile(name string, data []byte) []File {
	var c collector
	c.addContent(name, data, 0)
	if len(c.files) == 0 {
		c.addFailure(name, api.DocumentFailureFileTypeUnsupported)
	}
	return c.files
}

type collector struct {
	files  []File
	hashes [][sha256.Size]byte
	// unsupportedName is the first file of another type. It matters only if nothing else is found.
	unsupportedName string
	hasLink         bool
	entryCount      int
	unpackedSize    int
}

func (c *collector) addFailure(name string, failure api.DocumentFailure) {
	c.files = append(c.files, File{Name: name, Failure: failure})
}

// addContent examines data, which is inside depth archives or forwarded messages.
func (c *collector) addContent(name string, data []byte, depth int) {
	// Checked first, because a PDF near the start of a TNEF file makes it look like one.
	if bytes.HasPrefix(data, tnefSignature) {
		c.addFailure(name, api.DocumentFailureWinmailAttachment)
		return
	}

	switch detectType(data) {
	case "application/pdf", "image/jpeg", "image/png", "image/webp":
		c.addDocument(name, data)
	case "application/zip":
		c.addArchive(name, data, depth+1)
	case "message/rfc822":
		c.addForwardedMessage(name, data, depth+1)
	case "image/heic", "image/heif", "image/tiff", "application/vnd.rar", "application/x-7z-compressed":
		// These may well hold an invoice, so they are reported even beside a usable file.
		c.addFailure(name, api.DocumentFailureFileTypeUnsupported)
	default:
		c.addUnrecognizedContent(name, data, depth)
	}
}

func (c *collector) addUnrecognizedContent(name string, data []byte, depth int) {
	switch strings.ToLower(path.Ext(name)) {
	case ".pdf":
		c.addFailure(name, api.DocumentFailureFileCorrupt)
	case ".eml":
		// mimetype recognizes a message by its first header, and misses those that start with MIME-Version or an X- header.
		c.addForwardedMessage(name, data, depth+1)
	default:
		c.unsupportedName = cmp.Or(c.unsupportedName, name)
	}
}

func (c *collector) addDocument(name string, data []byte) {
	if len(data) > channels.MaxFileSize {
		c.addFailure(name, api.DocumentFailureFileTooLarge)
		return
	}
	if hash := sha256.Sum256(data); !slices.Contains(c.hashes, hash) {
		c.hashes = append(c.hashes, hash)
		c.files = append(c.files, File{Name: name, Data: data})
	}
}

func (c *collector) addArchive(name string, data []byte, depth int) {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		c.addFailure(name, api.DocumentFailureFileCorrupt)
		return
	}

	c.entryCount += len(archive.File)
	for _, entry := range archive.File {
		// archive/zip refuses to read more than the declared size.
		c.unpackedSize += int(min(entry.UncompressedSize64, maxUnpackedSize+1))
	}
	if depth > maxDepth || c.entryCount > maxEntryCount || c.unpackedSize > maxUnpackedSize {
		c.addFailure(name, api.DocumentFailureArchiveTooLarge)
		return
	}

	for _, entry := range archive.File {
		c.addEntry(entry, depth)
	}
}

func (c *collector) addEntry(entry *zip.File, depth int) {
	name := getEntryName(entry)
	if entry.FileInfo().IsDir() || strings.HasPrefix(name, appleDoublePrefix) {
		return
	}
	if entry.Flags&zipEncryptedFlag != 0 {
		c.addFailure(name, api.DocumentFailureArchiveEncrypted)
		return
	}
	data, err := readEntry(entry)
	if err != nil {
		c.addFailure(name, api.DocumentFailureFileCorrupt)
		return
	}
	c.addContent(name, data, depth)
}

// getEntryName returns the name without its directories. Windows in Spanish writes names in code page 850.
func getEntryName(entry *zip.File) string {
	name := entry.Name
	if !utf8.ValidString(name) {
		name, _ = charmap.CodePage850.NewDecoder().String(name) // Every byte is a character of the code page.
	}
	return path.Base(strings.ReplaceAll(name, `\`, "/"))
}

func readEntry(entry *zip.File) ([]byte, error) {
	reader, err := entry.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return io.ReadAll(reader)
}

func detectType(data []byte) string {
	contentType, _, _ := strings.Cut(mimetype.Detect(data).String(), ";")
	return contentType
}
