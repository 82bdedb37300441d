const es = {
  title: 'Importar y exportar',
  kinds: {
    products: {
      name: 'Productos',
      hint: 'Un Excel o CSV con una fila por presentación; alcanza con el nombre. Para los precios, agregá una columna por lista, como «Precio Mayorista». El stock se carga solo en los productos nuevos.',
    },
    customers: {
      name: 'Clientes',
      hint: 'Un Excel o CSV con una fila por cliente; alcanza con el nombre. Puede traer plazo, lista de precios, descuento y límite de crédito. El saldo es lo que te debe, y se carga solo en los clientes nuevos.',
    },
    suppliers: {
      name: 'Proveedores',
      hint: 'Un Excel o CSV con una fila por proveedor, con nombre y CUIT. El saldo es lo que le debés, y se carga solo en los proveedores nuevos.',
    },
    employees: {
      name: 'Empleados',
      hint: 'Un Excel o CSV con una fila por persona, con nombre, CUIL o DNI y fecha de ingreso.',
    },
  },
  import: 'Importar',
  importTitle: 'Importar {{name}}',
  pickFile: 'Elegir archivo y revisar',
  pickAnotherFile: 'Elegir otro archivo',
  shareTemplate: 'Compartir la plantilla',
  templateFileName: '{{name}} - plantilla',
  export: 'Exportar',
  exportHint:
    'Podés corregir la planilla y volver a importarla. Dejá la columna ID como está; una celda vacía conserva el dato actual.',
  exportToExcel: 'Exportar a Excel',
  steps: {
    uploading: 'Paso 1 de 3: subiendo el archivo…',
    checking: 'Paso 2 de 3: revisando las filas…',
    saving: 'Paso 3 de 3: guardando…',
  },
  file: 'Archivo',
  outcomes: {
    refused: 'Con errores',
    created: 'Nuevos',
    updated: 'Se actualizan',
    unchanged: 'Sin cambios',
  },
  row: 'Fila {{row}}',
  cell: 'Fila {{row}}, columna {{column}}',
  emptyTitle: 'La planilla no tiene filas',
  emptyHint: 'Completala debajo de los encabezados y elegila de nuevo.',
  nothingToImport: 'Todo lo que trae ya está cargado.',
  newPriceLists: 'Listas de precios que se crean: {{names}}.',
  ignoredHeaders: 'Columnas que no se importan: {{names}}.',
  importAll: 'Importar todo',
  imported: 'Planilla importada',
  createdCount: 'Nuevos: {{count}}',
  updatedCount: 'Actualizados: {{count}}',
  errors: {
    import_refused:
      'Hay filas con errores, así que no se importa nada. Corregilas y elegí el archivo de nuevo.',
    spreadsheet_unreadable:
      'No pudimos leer el archivo. Guardalo como Excel (.xlsx) o CSV, sin contraseña.',
    spreadsheet_too_large:
      'La planilla supera las 50.000 filas, las 200 columnas o los 100 MB sin comprimir. Dividila en partes.',
    header_not_found:
      'No encontramos la fila de encabezados. Tiene que incluir: {{spanish_headers}}.',
    duplicate_column: 'La columna «{{header}}» está dos veces. Dejá una sola.',
    several_sheets: 'Hay varias hojas posibles ({{sheets}}). Dejá solo la que querés importar.',
    unclosed_quote: 'Hay comillas mal cerradas en la línea {{row}}.',
    cell_without_header: 'Este dato no tiene encabezado. Fijate si sobra un separador en la fila.',
    unreadable_text: 'Tiene caracteres ilegibles. Escribilo de nuevo.',
    truncated_number:
      'Excel le cortó dígitos. Dale formato de texto a la columna y escribilo de nuevo.',
    wrong_column_currency:
      'Está en otra moneda que su columna. Los dólares van en una columna que diga USD.',
    invalid_date: 'No es una fecha válida. Escribila como 31/03/2026.',
    ambiguous_date: 'No queda claro cuál es el día y cuál el mes. Escribila como 2026-03-31.',
    unknown_vat_rate: 'El IVA tiene que ser 21 %, 10,5 %, 27 %, 5 %, 2,5 % o 0 %.',
    unknown_price_list:
      'No hay una lista de precios activa con este nombre. Corregilo o creá la lista primero.',
    discount_too_large: 'El descuento va de 0 a 100 %.',
    duplicate_row: 'Repite una fila anterior.',
    conflicting_value: 'Una fila anterior del mismo producto dice otra cosa.',
    ambiguous_record: 'Hay varios con este nombre. Agregá su código, CUIT o ID.',
    ambiguous_presentation:
      'El producto tiene varias presentaciones. Indicá de cuál es este precio.',
  },
};

const en: typeof es = {
  title: 'Import and export',
  kinds: {
    products: {
      name: 'Products',
      hint: 'An Excel or CSV file with one row per presentation; the name is enough. For prices, add one column per list, such as “Price Wholesale”. Stock is entered only for new products.',
    },
    customers: {
      name: 'Customers',
      hint: 'An Excel or CSV file with one row per customer; the name is enough. It can have a payment term, a price list, a discount and a credit limit. The balance is what they owe you, and is entered only for new customers.',
    },
    suppliers: {
      name: 'Suppliers',
      hint: 'An Excel or CSV file with one row per supplier, with a name and a tax ID. The balance is what you owe, and is entered only for new suppliers.',
    },
    employees: {
      name: 'Employees',
      hint: 'An Excel or CSV file with one row per person, with a name, a CUIL or DNI and a hire date.',
    },
  },
  import: 'Import',
  importTitle: 'Import {{name}}',
  pickFile: 'Choose a file and review',
  pickAnotherFile: 'Choose another file',
  shareTemplate: 'Share the template',
  templateFileName: '{{name}} - template',
  export: 'Export',
  exportHint:
    'You can correct the spreadsheet and import it again. Leave the ID column as it is; an empty cell keeps the current value.',
  exportToExcel: 'Export to Excel',
  steps: {
    uploading: 'Step 1 of 3: uploading the file…',
    checking: 'Step 2 of 3: checking the rows…',
    saving: 'Step 3 of 3: saving…',
  },
  file: 'File',
  outcomes: {
    refused: 'With errors',
    created: 'New',
    updated: 'To update',
    unchanged: 'Unchanged',
  },
  row: 'Row {{row}}',
  cell: 'Row {{row}}, column {{column}}',
  emptyTitle: 'The spreadsheet has no rows',
  emptyHint: 'Fill it in under the headers and choose it again.',
  nothingToImport: 'Everything in it is already entered.',
  newPriceLists: 'Price lists to be created: {{names}}.',
  ignoredHeaders: 'Columns that are not imported: {{names}}.',
  importAll: 'Import everything',
  imported: 'Spreadsheet imported',
  createdCount: 'New: {{count}}',
  updatedCount: 'Updated: {{count}}',
  errors: {
    import_refused:
      'Some rows have errors, so nothing is imported. Correct them and choose the file again.',
    spreadsheet_unreadable:
      'We could not read the file. Save it as Excel (.xlsx) or CSV, without a password.',
    spreadsheet_too_large:
      'The spreadsheet exceeds 50,000 rows, 200 columns or 100 MB unpacked. Split it into parts.',
    header_not_found: 'We could not find the header row. It must include: {{english_headers}}.',
    duplicate_column: 'The column “{{header}}” appears twice. Keep only one.',
    several_sheets: 'Several sheets could be the one ({{sheets}}). Keep only the one to import.',
    unclosed_quote: 'A quotation mark is not closed properly on line {{row}}.',
    cell_without_header: 'This value has no header. Check the row for an extra separator.',
    unreadable_text: 'It has unreadable characters. Type it again.',
    truncated_number: 'Excel cut off some digits. Format the column as text and type it again.',
    wrong_column_currency:
      "It is not in its column's currency. Dollars go in a column that says USD.",
    invalid_date: 'It is not a valid date. Write it as 2026-03-31.',
    ambiguous_date: 'It is unclear which is the day and which the month. Write it as 2026-03-31.',
    unknown_vat_rate: 'VAT must be 21, 10.5, 27, 5, 2.5 or 0.',
    unknown_price_list: 'No active price list has this name. Correct it or create the list first.',
    discount_too_large: 'A discount is between 0 and 100%.',
    duplicate_row: 'It repeats an earlier row.',
    conflicting_value: 'An earlier row of the same product says otherwise.',
    ambiguous_record: 'Several have this name. Add its code, tax ID or ID.',
    ambiguous_presentation:
      'The product has several presentations. Say which one this price is for.',
  },
};

export const spreadsheets = {es, en};
