package main

import (
	"os"
	"path/filepath"
)

// sampleSpreadsheets are CSV files as Excel saves them in Argentina. One has rows that an import refuses.
var sampleSpreadsheets = map[string]string{
	"planilla-productos.csv": `Línea de pastelería;;;;;;;;
;;;;;;;;
Código;Producto;Unidad;IVA;Stock;Presentación;Factor;Precio Mayorista;Precio Minorista
PAS-01;Alfajor de maicena;u;21%;240;Unidad;1;$ 780,00;$ 1.100,00
PAS-01;Alfajor de maicena;u;21%;;Caja x 12;12;$ 8.900,00;$ 12.500,00
PAS-02;Pastafrola de membrillo;u;21%;18;Unidad;1;$ 5.400,00;$ 7.600,00
PAS-03;Pepas de membrillo;kg;21%;32,5;Bolsa 500 g;0,5;$ 2.350,00;$ 3.300,00
PAS-04;Bizcochos de grasa;kg;21%;41;Bolsa 250 g;0,25;$ 1.150,00;$ 1.650,00
`,
	"planilla-clientes.csv": `Razón social;CUIT;Domicilio;Teléfono;Plazo;Lista de precios;Descuento;Límite de crédito;Saldo
Despensa Los Tilos;20-12345678-6;Urquiza 4810, Caseros;11 4750-2214;15;Mayorista;5%;$ 300.000,00;$ 84.300,00
Bufet del Club Atlético;;Alvear 320, Villa Ballester;11 4768-0931;0;Minorista;;;
`,
	"planilla-productos-con-errores.csv": `Código;Producto;IVA;Precio Mayorista;Góndola
PAS-10;Tarta de ricota;21%;$ 6.200,00;3
PAS-11;;21%;$ 4.100,00;3
PAS-12;Lemon pie;19%;consultar;4
`,
}

func writeSampleSpreadsheets(outputDirectory string) error {
	for fileName, content := range sampleSpreadsheets {
		if err := os.WriteFile(filepath.Join(outputDirectory, fileName), []byte("\ufeff"+content), 0o644); err != nil {
			return err
		}
	}
	return nil
}
