package qr

import (
	"cmp"
	"image"
	"math"
	"slices"

	"hornero/internal/extraction/imaging"
)

const (
	locatorLongSide   = 1000
	locatorCellSize   = 8
	erosionRadius     = 2
	maxCandidateCount = 2
)

// locateCodes returns squares around the largest areas that are dense in both horizontal and vertical edges.
// Text has gaps between its lines, and a barcode has edges in one direction only.
func locateCodes(page *image.Gray) []image.Rectangle {
	reduced := imaging.ResizeLongSide(page, locatorLongSide)
	columnCount, rowCount := (reduced.Rect.Dx()-1)/locatorCellSize, (reduced.Rect.Dy()-1)/locatorCellSize
	if min(columnCount, rowCount) <= 2*erosionRadius {
		return nil
	}

	density := erodeGrid(measureEdgeDensity(reduced, columnCount, rowCount), columnCount)
	components := imaging.FindComponents(density, columnCount, 0.6*slices.Max(density))
	slices.SortStableFunc(components, func(a, b []image.Point) int { return cmp.Compare(len(b), len(a)) })

	cellSize := float64(locatorCellSize*max(page.Rect.Dx(), page.Rect.Dy())) / locatorLongSide
	var squares []image.Rectangle
	for _, component := range components[:min(len(components), maxCandidateCount)] {
		var cells image.Rectangle
		for _, cell := range component {
			cells = cells.Union(image.Rect(cell.X, cell.Y, cell.X+1, cell.Y+1))
		}
		center := cells.Min.Add(cells.Max).Mul(int(cellSize * 50)).Div(100)
		radius := int(0.8 * cellSize * float64(max(cells.Dx(), cells.Dy())+2*erosionRadius))
		square := image.Rectangle{Min: center, Max: center}.Inset(-radius).Intersect(page.Rect)
		if !square.Empty() {
			squares = append(squares, square)
		}
	}
	return squares
}

// measureEdgeDensity returns, for each cell, the smaller of its horizontal and vertical gradient sums.
func measureEdgeDensity(source *image.Gray, columnCount, rowCount int) []float32 {
	density := make([]float32, columnCount*rowCount)
	for index := range density {
		var horizontal, vertical float64
		corner := (index/columnCount*source.Stride + index%columnCount) * locatorCellSize
		for y := range locatorCellSize {
			for x := range locatorCellSize {
				offset := corner + y*source.Stride + x
				value := float64(source.Pix[offset])
				horizontal += math.Abs(float64(source.Pix[offset+1]) - value)
				vertical += math.Abs(float64(source.Pix[offset+source.Stride]) - value)
			}
		}
		density[index] = float32(min(horizontal, vertical))
	}
	return density
}

// erodeGrid replaces each value by the lower quintile of its neighbourhood, and those at the border by zero.
// The minimum would be zero inside a finder pattern.
func erodeGrid(values []float32, columnCount int) []float32 {
	eroded := make([]float32, len(values))
	var neighbours []float32
	for y := erosionRadius; y < len(values)/columnCount-erosionRadius; y++ {
		for x := erosionRadius; x < columnCount-erosionRadius; x++ {
			neighbours = neighbours[:0]
			for row := y - erosionRadius; row <= y+erosionRadius; row++ {
				neighbours = append(neighbours, values[row*columnCount+x-erosionRadius:][:2*erosionRadius+1]...)
			}
			slices.Sort(neighbours)
			eroded[y*columnCount+x] = neighbours[len(neighbours)/5]
		}
	}
	return eroded
}
