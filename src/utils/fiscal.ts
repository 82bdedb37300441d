import type {Schemas} from '../api/types';

const TAX_ID_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4, 3, 2, 1];
const TAX_ID_PREFIX_PATTERN = /^(2[0347]|3[034]|5[015])/;

/** The gross-income jurisdictions in the order of their codes, from 901. */
const provinceNames = (
  'CABA,Buenos Aires,Catamarca,Córdoba,Corrientes,Chaco,Chubut,Entre Ríos,Formosa,Jujuy,La Pampa,' +
  'La Rioja,Mendoza,Misiones,Neuquén,Río Negro,Salta,San Juan,San Luis,Santa Cruz,Santa Fe,' +
  'Santiago del Estero,Tierra del Fuego,Tucumán'
).split(',');

export const jurisdictionOptions = provinceNames.map((label, index) => ({
  value: String(901 + index),
  label,
}));

export const vatRates = ['21', '10.5', '27', '5', '2.5', '0'];

export const withholdingKinds: Schemas['WithholdingKind'][] = [
  'gross_income',
  'vat',
  'income_tax',
  'social_security',
  'municipal',
  'excise',
  'other',
];

export function getJurisdictionName(code: number | undefined): string | undefined {
  return jurisdictionOptions.find(option => option.value === String(code))?.label;
}

/** Returns the jurisdiction that a form's line sends, which only gross income has. */
export function parseJurisdiction(line: {kind: string; jurisdiction: string}): number | undefined {
  return line.kind === 'gross_income' && line.jurisdiction ? Number(line.jurisdiction) : undefined;
}

/** Checks the prefix and the modulo-11 check digit of a CUIT or CUIL given as 11 digits. */
export function isValidTaxId(taxId: string): boolean {
  const weightedSum = TAX_ID_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(taxId[index]),
    0,
  );
  return TAX_ID_PREFIX_PATTERN.test(taxId) && /^\d{11}$/.test(taxId) && weightedSum % 11 === 0;
}

export function formatTaxId(taxId: string): string {
  return taxId.replace(/^(\d{2})(\d{8})(\d)$/, '$1-$2-$3');
}

/** Returns a whole or partly typed tax ID as it is stored, and any other text unchanged. */
export function removeTaxIdDashes(text: string): string {
  return TAX_ID_PREFIX_PATTERN.test(text)
    ? text.replace(/^(\d{2})-(\d{1,8})-?(\d?)$/, '$1$2$3')
    : text;
}

/** Writes "A 00003-00001234", leaving out what voucher lacks. */
export function formatVoucherNumber(voucher: {
  type?: string;
  point_of_sale?: number;
  number?: number;
}): string {
  const {type = '', point_of_sale: pointOfSale, number} = voucher;
  if (!pointOfSale || !number) {
    return type;
  }
  return `${type} ${String(pointOfSale).padStart(5, '0')}-${String(number).padStart(8, '0')}`.trim();
}
