package qr

import (
	"encoding/base64"
	"image"
	"math"
	"testing"

	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"github.com/stretchr/testify/require"

	"hornero/internal/extraction/imaging"
)

const validJSON = `{"ver":1,"fecha":"2026-03-05","cuit":30712345671,"ptoVta":4,"tipoCmp":1,"nroCmp":1234,` +
	`"importe":1234.5,"moneda":"PES","ctz":1,"tipoCodAut":"E","codAut":76101234567890}`

func encodePayload(text string) string {
	return "https://www.arca.gob.ar/fe/qr/?p=" + base64.StdEncoding.EncodeToString([]byte(text))
}

func TestParsePayload_AcceptsIssuersDeviations(t *testing.T) {
	valid := encodePayload(validJSON)
	for name, text := range map[string]string{
		"standard":           valid,
		"line breaks":        valid[:80] + "\r\n" + valid[80:] + "\n",
		"other host":         "http://afip.gov.ar/cae.aspx?p=" + base64.RawURLEncoding.EncodeToString([]byte(validJSON)),
		"truncated":          valid[:len(valid)-21],
		"numbers as strings": encodePayload(`{"fecha":"05/03/2026","cuit":"30-71234567-1","nroCmp":"1234","importe":"1.234,5"}`),
		"invalid JSON":       encodePayload(`{"fecha":20260305,"cuit":30712345671,"nroCmp":00001234,"importe":1234,50}`),
	} {
		t.Run(name, func(t *testing.T) {
			payload := ParsePayload(text)

			require.NotNil(t, payload)
			require.Equal(t, []any{"30712345671", 1234, "2026-03-05", "1234.5"},
				[]any{payload.IssuerTaxID, payload.Number, payload.Date.String(), payload.Total.String()})
		})
	}
}

func TestParsePayload_IgnoresOtherCodes(t *testing.T) {
	require.Nil(t, ParsePayload("https://www.example.com/?p=e30"))
}

func TestScanPage_ReadsACreasedCode(t *testing.T) {
	const side = 300
	matrix, err := qrcode.NewQRCodeWriter().Encode(encodePayload(validJSON), gozxing.BarcodeFormat_QR_CODE, side, side, nil)
	require.NoError(t, err)
	page, corner := imaging.NewWhiteImage(1400, 2000), image.Pt(150, 1500)
	for y := range side {
		for x := range side {
			// The fold lifts the middle of the code by about one module.
			if lift := int(5 * math.Sin(math.Pi*float64(x)/side)); matrix.Get(x, y) {
				page.Pix[page.PixOffset(corner.X+x, corner.Y+y-lift)] = 40
			}
		}
	}

	payload := ScanPage(page)

	require.NotNil(t, payload)
	require.Equal(t, "76101234567890", payload.AuthorizationCode)
}

func FuzzParsePayload_StaysWithinTheAPIRanges(f *testing.F) {
	f.Add(validJSON)
	f.Add(`{"cuit":30712345671,"importe":"1e999999","ptoVta":-1,"ctz":"1,2.3"}`)
	f.Fuzz(func(t *testing.T, text string) {
		if payload := ParsePayload(encodePayload(text)); payload != nil {
			require.Regexp(t, `^\d{11}$`, payload.IssuerTaxID)
			require.Regexp(t, `^\d{1,12}\.\d\d$`, payload.Total.StringFixed(2))
			require.InDelta(t, 50_000, payload.PointOfSale, 50_000)
		}
	})
}
