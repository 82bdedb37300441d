package main

import (
	"os"
	"path/filepath"
	"slices"

	"hornero/internal/hr/payroll/sample"
	"hornero/internal/platform/pdf"
)

// The people of dev/demo/hr.ts.
var (
	bakeryPages = []sample.Page{
		sample.BuildPage("Carla Domínguez", 38456120, 1_085_000),
		sample.BuildPage("Hernán Paz", 27890345, 1_640_000),
		sample.BuildPage("Néstor Maidana", 24567018, 1_420_000),
		sample.BuildPage("Ramón Villalba", 30123456, 1_310_000),
		sample.BuildPage("Rosa Ledesma", 28765432, 1_265_000),
	}
	distributorPages = []sample.Page{
		sample.BuildPage("Gustavo Ferreyra", 33210987, 1_190_000),
		sample.BuildPage("Mariela Ojeda", 36540219, 1_230_000),
	}
)

func writeSamplePayrolls(outputDirectory string) error {
	writeFile := func(name string, data []byte, renderError error) error {
		if renderError != nil {
			return renderError
		}
		return os.WriteFile(filepath.Join(outputDirectory, name), data, 0o644)
	}

	summary := sample.Page{FullName: "Totales de la liquidación", GrossPay: 6_720_000}
	for name, pages := range map[string][]sample.Page{
		"sueldos-panificados.pdf":   append(slices.Clip(bakeryPages), summary),
		"sueldos-distribuidora.pdf": distributorPages,
		"recibo-villalba.pdf":       bakeryPages[3:4],
	} {
		data, err := sample.RenderPayroll(pages...)
		if err := writeFile(name, data, err); err != nil {
			return err
		}
	}

	certificate, err := pdf.Render(pdf.Document{
		Issuer: pdf.Issuer{LegalName: "Centro de Medicina Laboral Oeste", TaxID: "30712345671"},
		Title:  "Certificado",
		Notes:  []string{"Se certifica que la persona titular cumple los requisitos para su puesto. Documento de muestra."},
	})
	if err := writeFile("certificado.pdf", certificate, err); err != nil {
		return err
	}
	signature, err := sample.RenderSignature(420)
	return writeFile("firma.png", signature, err)
}
