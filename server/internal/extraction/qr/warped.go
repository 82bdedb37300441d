package qr

import (
	"image"
	"math"
	"math/cmplx"

	"github.com/makiuchi-d/gozxing/qrcode/decoder"

	"hornero/internal/extraction/imaging"
)

// moduleGrid maps module coordinates to the image: an affine frame from the finders, bent by the offset at which
// each alignment pattern was found.
type moduleGrid struct {
	source               *image.Gray
	origin, across, down complex128
	alignmentCenters     []int
	offsets              map[image.Point]complex128
}

// decodeWarped reads a creased or blurred code, which gozxing's single perspective transform cannot sample.
func decodeWarped(source *image.Gray) *Payload {
	corners, found := chooseCorners(listFinders(source))
	if !found {
		return nil
	}
	across, down := corners[1].center-corners[0].center, corners[2].center-corners[0].center
	moduleSize := (corners[0].moduleSize + corners[1].moduleSize + corners[2].moduleSize) / 3
	estimatedVersion := int(math.Round(((cmplx.Abs(across)+cmplx.Abs(down))/2/moduleSize - 10) / 4))

	for _, deviation := range []int{0, 1, -1, 2, -2, 3, 4, 5} {
		version, err := decoder.Version_GetVersionForNumber(estimatedVersion + deviation)
		if err != nil || version.GetVersionNumber() < 2 {
			continue
		}
		dimension := version.GetDimensionForVersion()
		finderDistance := complex(float64(dimension-7), 0)
		grid := moduleGrid{
			source: source, origin: corners[0].center, across: across / finderDistance, down: down / finderDistance,
			alignmentCenters: version.GetAlignmentPatternCenters(), offsets: map[image.Point]complex128{},
		}
		grid.findOffsets()

		values := grid.sampleModules(dimension)
		for _, sharpening := range []float64{0.5, 0, 0.8} {
			if result, err := decoder.NewDecoder().DecodeBoolMapWithoutHint(thresholdModules(values, sharpening)); err == nil {
				return ParsePayload(result.GetText())
			}
		}
	}
	return nil
}

func (g moduleGrid) samplePoint(column, row int, offset complex128) float64 {
	point := g.origin + g.across*complex(float64(column-3), 0) + g.down*complex(float64(row-3), 0) + offset
	return imaging.SamplePixel(g.source, real(point), imag(point))
}

// findOffsets searches for each alignment pattern near where its neighbours were found.
func (g moduleGrid) findOffsets() {
	const searchRadius, searchStep = 1.6, 0.2
	lastIndex := len(g.alignmentCenters) - 1
	for y, row := range g.alignmentCenters {
		for x, column := range g.alignmentCenters {
			if isFinder := x*y == 0 && (x+y)%lastIndex == 0; isFinder {
				continue
			}
			predicted, bestContrast := (g.offsets[image.Pt(x-1, y)]+g.offsets[image.Pt(x, y-1)])/2, math.Inf(-1)
			for stepY := -searchRadius; stepY <= searchRadius; stepY += searchStep {
				for stepX := -searchRadius; stepX <= searchRadius; stepX += searchStep {
					offset := predicted + g.across*complex(stepX, stepY)
					if contrast := g.measureAlignment(column, row, offset); contrast > bestContrast {
						g.offsets[image.Pt(x, y)], bestContrast = offset, contrast
					}
				}
			}
		}
	}
}

// measureAlignment scores a dark module inside a light ring inside a dark ring.
func (g moduleGrid) measureAlignment(column, row int, offset complex128) (contrast float64) {
	ringWeights := [3]float64{-4, 2.5, -1}
	for y := -2; y <= 2; y++ {
		for x := -2; x <= 2; x++ {
			contrast += ringWeights[max(x, -x, y, -y)] * g.samplePoint(column+x, row+y, offset)
		}
	}
	return contrast
}

// locateCell returns the alignment interval around a module coordinate, and the position inside it.
func (g moduleGrid) locateCell(coordinate int) (index int, fraction complex128) {
	for index < len(g.alignmentCenters)-2 && coordinate > g.alignmentCenters[index+1] {
		index++
	}
	start, end := g.alignmentCenters[index], g.alignmentCenters[index+1]
	return index, complex(float64(coordinate-start)/float64(end-start), 0)
}

func (g moduleGrid) sampleModules(dimension int) [][]float64 {
	values := make([][]float64, dimension)
	for row := range values {
		values[row] = make([]float64, dimension)
		y, fractionY := g.locateCell(row)
		for column := range dimension {
			x, fractionX := g.locateCell(column)
			upper := g.offsets[image.Pt(x, y)]*(1-fractionX) + g.offsets[image.Pt(x+1, y)]*fractionX
			lower := g.offsets[image.Pt(x, y+1)]*(1-fractionX) + g.offsets[image.Pt(x+1, y+1)]*fractionX
			values[row][column] = g.samplePoint(column, row, upper*(1-fractionY)+lower*fractionY)
		}
	}
	return values
}

// thresholdModules marks the modules that are darker than their surroundings. sharpening is the weight of the
// adjacent modules, whose blur it undoes.
func thresholdModules(values [][]float64, sharpening float64) [][]bool {
	isDark := make([][]bool, len(values))
	for row := range values {
		isDark[row] = make([]bool, len(values))
		for column, value := range values[row] {
			threshold := sharpening*averageAround(values, row, column, 1) + (1-sharpening)*averageAround(values, row, column, 4)
			isDark[row][column] = value < threshold
		}
	}
	return isDark
}

func averageAround(values [][]float64, row, column, radius int) float64 {
	sum, count := 0.0, 0.0
	for _, line := range values[max(0, row-radius):min(len(values), row+radius+1)] {
		for _, value := range line[max(0, column-radius):min(len(line), column+radius+1)] {
			sum, count = sum+value, count+1
		}
	}
	return sum / count
}
