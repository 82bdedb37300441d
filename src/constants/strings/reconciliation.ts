const es = {
  title: 'Mis Comprobantes',
  open: 'Conciliar con Mis Comprobantes',
  import: 'Importar archivo de ARCA',
  emptyTitle: 'Compará tus facturas con las de ARCA',
  emptyHint:
    'En ARCA, entrá a Mis Comprobantes, Recibidos, y descargá meses completos en CSV, ZIP o Excel.',
  voucherCount: 'Comprobantes: {{count}}',
  noItems: 'No hay comprobantes en esta lista',
  code: 'Código {{code}}',
  statuses: {
    missing_here: {
      tab: 'Faltan acá',
      hint: 'Tocá uno para revisarlo y cargarlo. ARCA informa las percepciones juntas, como Otros tributos: separalas con la factura a la vista.',
    },
    different: {
      tab: 'Distintos',
      hint: 'Si el error está acá, anulá la factura y cargala de nuevo desde Faltan acá.',
    },
    missing_there: {
      tab: 'Faltan en ARCA',
      hint: 'Es normal en tiques, facturas en papel y algunos servicios. En las demás, revisá el CUIT y el número.',
    },
    unsupported: {
      tab: 'No admitidos',
      hint: 'Hornero no admite su tipo, moneda, número o total. Declaralos aparte.',
    },
    matched: {
      tab: 'Coinciden',
      hint: 'Tienen el mismo código, fecha, total e IVA.',
    },
  },
  difference: '{{field}}: {{reported}} en ARCA, {{recorded}} acá',
  fields: {
    voucher_code: 'Código',
    date: 'Fecha',
    total: 'Total',
    vat: 'IVA',
  },
  auditFields: {
    date_from: 'Desde',
    date_to: 'Hasta',
    voucher_count: 'Comprobantes',
  },
  errors: {
    not_received_vouchers:
      'No parece un archivo de Mis Comprobantes, Recibidos. Descargalo de ARCA en CSV, ZIP o Excel.',
    unusable_cell: 'No se importó nada. Fila {{row}}, {{header}}: «{{value}}».',
    invalid_voucher_code: 'Tiene que empezar con el código de ARCA, como «1 - Factura A».',
    other_recipient: 'El archivo es de otra empresa, con CUIT {{tax_id}}.',
    no_vouchers: 'El archivo no tiene comprobantes.',
    several_files: 'El ZIP tiene varias planillas. Importalas de a una.',
  },
};

const en: typeof es = {
  title: 'ARCA reconciliation',
  open: 'Reconcile with Mis Comprobantes',
  import: 'Import ARCA’s file',
  emptyTitle: 'Compare your invoices with ARCA’s',
  emptyHint:
    'In ARCA, open Mis Comprobantes, Recibidos, and download whole months as CSV, ZIP or Excel.',
  voucherCount: 'Vouchers: {{count}}',
  noItems: 'No vouchers in this list',
  code: 'Code {{code}}',
  statuses: {
    missing_here: {
      tab: 'Missing here',
      hint: 'Press one to review and enter it. ARCA reports perceptions together, as Other taxes: split them using the invoice.',
    },
    different: {
      tab: 'Different',
      hint: 'If the mistake is here, void the invoice and enter it again from Missing here.',
    },
    missing_there: {
      tab: 'Missing in ARCA',
      hint: 'This is normal for tiques, paper invoices and some utilities. For the rest, check the tax ID and the number.',
    },
    unsupported: {
      tab: 'Unsupported',
      hint: 'Hornero does not support their type, currency, number or total. Declare them separately.',
    },
    matched: {
      tab: 'Matched',
      hint: 'They have the same code, date, total and VAT.',
    },
  },
  difference: '{{field}}: {{reported}} in ARCA, {{recorded}} here',
  fields: {
    voucher_code: 'Code',
    date: 'Date',
    total: 'Total',
    vat: 'VAT',
  },
  auditFields: {
    date_from: 'From',
    date_to: 'To',
    voucher_count: 'Vouchers',
  },
  errors: {
    not_received_vouchers:
      'This does not look like a Mis Comprobantes, Recibidos file. Download it from ARCA as CSV, ZIP or Excel.',
    unusable_cell: 'Nothing was imported. Row {{row}}, {{header}}: “{{value}}”.',
    invalid_voucher_code: 'It must start with ARCA’s code, as in “1 - Factura A”.',
    other_recipient: 'The file belongs to another company, with tax ID {{tax_id}}.',
    no_vouchers: 'The file has no vouchers.',
    several_files: 'The ZIP holds several spreadsheets. Import them one at a time.',
  },
};

export const reconciliation = {es, en};
