package poppler

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"os"
	"path/filepath"
	"strconv"
	"strings"
)

// RenderPage draws a page in grayscale, with longSide pixels on its longer side.
func (d *Document) RenderPage(ctx context.Context, pageNumber, longSide int) (*image.Gray, error) {
	page := strconv.Itoa(pageNumber)
	output, err := d.runProgram(ctx, "pdftoppm",
		"-gray", "-cropbox", "-scale-to", strconv.Itoa(longSide), "-f", page, "-l", page, inputName)
	if err != nil {
		return nil, err
	}

	var width, height int
	if _, err := fmt.Fscanf(bytes.NewReader(output), "P5\n%d %d\n", &width, &height); err != nil || len(output) < width*height {
		return nil, fmt.Errorf("%w: page %d did not render", ErrCorrupt, pageNumber)
	}
	pixels := output[len(output)-width*height:]
	return &image.Gray{Pix: pixels, Stride: width, Rect: image.Rect(0, 0, width, height)}, nil
}

// ExtractImages returns, as PNG or JPEG files, the images embedded in a page whose size acceptSize accepts.
func (d *Document) ExtractImages(
	ctx context.Context, pageNumber int, acceptSize func(width, height int) bool,
) ([][]byte, error) {
	page := strconv.Itoa(pageNumber)
	listing, err := d.runProgram(ctx, "pdfimages", "-list", "-f", page, "-l", page, inputName)
	if err != nil {
		return nil, err
	}

	prefix := "page" + page
	var patterns []string
	for row := range strings.SplitSeq(string(listing), "\n") {
		var listedPage, index, width, height int
		var imageType string
		_, err := fmt.Sscan(row, &listedPage, &index, &imageType, &width, &height)
		if err == nil && acceptSize(width, height) {
			patterns = append(patterns, filepath.Join(d.directory, fmt.Sprintf("%s-%03d.*", prefix, index)))
		}
	}
	if len(patterns) == 0 {
		return nil, nil
	}

	if _, err := d.runProgram(ctx, "pdfimages", "-png", "-j", "-f", page, "-l", page, inputName, prefix); err != nil {
		return nil, err
	}
	return readMatchingFiles(patterns)
}

func readMatchingFiles(patterns []string) ([][]byte, error) {
	var contents [][]byte
	for _, pattern := range patterns {
		paths, err := filepath.Glob(pattern)
		if err != nil {
			return nil, err
		}
		for _, path := range paths {
			data, err := os.ReadFile(path)
			if err != nil {
				return nil, err
			}
			contents = append(contents, data)
		}
	}
	return contents, nil
}
