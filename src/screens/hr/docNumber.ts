import {formatTaxId, isValidTaxId} from '../../utils/fiscal';

const CUIL_LENGTH = 11;

/** Reports whether digits are a DNI or a person's CUIL. */
export function isValidDocNumber(digits: string): boolean {
  return /^\d{6,8}$/.test(digits) || (digits.startsWith('2') && isValidTaxId(digits));
}

/** Writes "CUIL 20-12345678-6" or "DNI 12.345.678", which read the same in both languages. */
export function formatDocNumber(digits: string): string {
  return digits.length === CUIL_LENGTH
    ? `CUIL ${formatTaxId(digits)}`
    : `DNI ${digits.replace(/\B(?=(\d{3})+$)/g, '.')}`;
}
