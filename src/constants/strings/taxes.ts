const es = {
  title: 'Impuestos',
  vatBook: 'Libro IVA Compras',
  vatPeriod: 'Período de IVA',
  defaultPeriod: 'El de su fecha, o el próximo abierto',
  open: 'Abierto',
  closed: 'Cerrado',
  close: 'Cerrar período',
  reopen: 'Reabrir período',
  closeEffect:
    'Su Libro IVA queda congelado: sus comprobantes no se pueden anular ni mover, y los que lleguen después van al próximo período abierto.',
  reopenEffect:
    'El libro puede volver a cambiar. Si ya lo presentaste, vas a tener que rectificarlo.',
  vouchers: 'Comprobantes',
  vatCredit: 'Crédito fiscal',
  vatAmount: 'IVA {{amount}}',
  amounts: {
    net: 'Neto gravado',
    untaxed: 'No gravado',
    exempt: 'Exento',
    without_credit: 'Sin crédito fiscal (B y C)',
    perceptions: 'Percepciones y otros',
  },
  emptyBookTitle: 'No hay comprobantes en este período',
  emptyBookHint: 'Cada factura entra al libro cuando la aprobás.',
  sources: {
    perception: 'Percepciones sufridas',
    customer_withholding: 'Retenciones de clientes',
    supplier_withholding: 'Retenciones a proveedores',
  },
  references: {
    perception: '{{reference}}',
    customer_withholding: 'Cobro {{reference}}',
    supplier_withholding: 'Orden de pago {{reference}}',
  },
  noLines: 'No hubo en este período.',
  noExchangeRate: 'Sin tipo de cambio',
  unconvertedLines: 'Los dólares sin tipo de cambio se suman aparte.',
  unconvertedInvoices:
    'Facturas en dólares sin tipo de cambio: {{count}}. Abrilas desde Comprobantes y completalo en Período de IVA.',
  sicoreOmissions:
    'El archivo de SICORE omite retenciones de estas órdenes de pago: {{numbers}}. Si falta el régimen, cargalo en el proveedor. Las de IVA y las que no tienen tipo de cambio se declaran a mano.',
  shareAll: 'Compartir ZIP',
  exportFile: 'Exportar un archivo',
  files: {
    book: {
      name: 'Libro IVA en Excel',
      hint: 'En pesos, con las notas de crédito en negativo',
    },
    libroIva: {
      name: 'Libro IVA para ARCA',
      hint: 'Comprobantes y alícuotas. Al importarlos, elegí moneda original',
    },
    sicore: {
      name: 'Retenciones para SICORE',
      hint: 'Ganancias, con coma decimal',
    },
    taxLines: {
      name: 'Percepciones y retenciones en Excel',
      hint: 'Por impuesto y jurisdicción, con su detalle',
    },
  },
  auditFields: {
    vat_period: 'Período de IVA',
  },
  errors: {
    vat_period_closed:
      'El período de IVA {{period}} está cerrado. Se puede reabrir desde Impuestos.',
    vat_period_out_of_range: 'Elegí un período entre el mes de la factura y el mes que viene.',
    exchange_rate_missing: 'La factura {{reference}} está en dólares y no tiene tipo de cambio.',
    value_does_not_fit:
      'Un importe o el tipo de cambio de {{reference}} no entra en el formato de ARCA. Revisalo.',
    export_too_large: 'Son más filas de las que admite Excel. Elegí un período más corto.',
  },
};

const en: typeof es = {
  title: 'Taxes',
  vatBook: 'Purchases VAT book',
  vatPeriod: 'VAT period',
  defaultPeriod: 'That of its date, or the next open one',
  open: 'Open',
  closed: 'Closed',
  close: 'Close period',
  reopen: 'Reopen period',
  closeEffect:
    'Its VAT book is frozen: its vouchers cannot be voided or moved, and later arrivals go to the next open period.',
  reopenEffect: 'The book can change again. If you have filed it, you will have to amend it.',
  vouchers: 'Vouchers',
  vatCredit: 'VAT credit',
  vatAmount: 'VAT {{amount}}',
  amounts: {
    net: 'Taxed net',
    untaxed: 'Untaxed',
    exempt: 'Exempt',
    without_credit: 'No VAT credit (B and C)',
    perceptions: 'Perceptions and other',
  },
  emptyBookTitle: 'No vouchers in this period',
  emptyBookHint: 'Each invoice enters the book when you approve it.',
  sources: {
    perception: 'Perceptions charged to us',
    customer_withholding: 'Withheld by customers',
    supplier_withholding: 'Withheld from suppliers',
  },
  references: {
    perception: '{{reference}}',
    customer_withholding: 'Collection {{reference}}',
    supplier_withholding: 'Payment order {{reference}}',
  },
  noLines: 'None in this period.',
  noExchangeRate: 'No exchange rate',
  unconvertedLines: 'Dollars with no exchange rate are totalled separately.',
  unconvertedInvoices:
    'Dollar invoices with no exchange rate: {{count}}. Open them from Vouchers and enter it under VAT period.',
  sicoreOmissions:
    'The SICORE file leaves out withholdings of these payment orders: {{numbers}}. If the regime is missing, enter it on the supplier. Declare by hand those of VAT and those with no exchange rate.',
  shareAll: 'Share ZIP',
  exportFile: 'Export a file',
  files: {
    book: {
      name: 'VAT book in Excel',
      hint: 'In pesos, with credit notes negative',
    },
    libroIva: {
      name: 'VAT book for ARCA',
      hint: 'Vouchers and rates. Choose original currency when you import them',
    },
    sicore: {
      name: 'Withholdings for SICORE',
      hint: 'Income tax, with a decimal comma',
    },
    taxLines: {
      name: 'Perceptions and withholdings in Excel',
      hint: 'By tax and jurisdiction, with their lines',
    },
  },
  auditFields: {
    vat_period: 'VAT period',
  },
  errors: {
    vat_period_closed: 'VAT period {{period}} is closed. It can be reopened from Taxes.',
    vat_period_out_of_range: 'Choose a period between the invoice’s month and next month.',
    exchange_rate_missing: 'Invoice {{reference}} is in dollars and has no exchange rate.',
    value_does_not_fit:
      'An amount or the exchange rate of {{reference}} does not fit ARCA’s layout. Check it.',
    export_too_large: 'That is more rows than Excel holds. Choose a shorter period.',
  },
};

export const taxes = {es, en};
