import {screen, within} from '@testing-library/react-native';

import type {Organization} from '../../dev/server/accounts';
import type {Schemas} from '../../src/api/types';
import {chooseOption, fillField, pressButton} from './app';

/** Creates "Caja principal", in pesos, unless fields say otherwise. */
export function createTestRegister(
  {admin, companyId}: Organization,
  balance: string,
  fields: Partial<Schemas['RegisterCreation']> = {},
) {
  const opening_balance = {amount: balance, date: '2026-01-01'};
  return admin.api.post('/registers', {
    body: {
      company_id: companyId,
      name: 'Caja principal',
      currency: 'ARS',
      opening_balance,
      ...fields,
    },
  });
}

/** Approves invoice C 00003-<number> of Molinos del Salado. */
export function createSupplierInvoice(
  {admin, companyId}: Organization,
  number: number,
  total: string,
  fields: Schemas['InvoiceFields'] = {},
) {
  return admin.api.post('/invoices', {
    body: {
      company_id: companyId,
      supplier_tax_id: '30712345671',
      supplier_name: 'Molinos del Salado',
      type: 'C',
      point_of_sale: 3,
      number,
      date: '2026-03-01',
      net: total,
      total,
      cae: '76091234567890',
      ...fields,
    },
  });
}

export async function getRegisterBalance({admin}: Organization, id: string) {
  return (await admin.api.get('/registers/{id}', {path: {id}})).balance;
}

/** Waits until the register's row of the list shows expectedBalance. */
export async function expectListedBalance(registerName: string, expectedBalance: string) {
  const row = await screen.findByRole('button', {name: registerName});
  expect(await within(row).findByText(expectedBalance)).toBeVisible();
}

/** Enters a withdrawal from the open register's screen. */
export async function submitWithdrawal(amount: string) {
  await pressButton('Registrar egreso');
  await fillField('Importe', amount);
  await chooseOption('Categoría', 'Mantenimiento');
  await pressButton('Guardar');
  await pressButton('Registrar egreso');
}

/** Presses a button, checks the effect that its sheet states, and presses the sheet's button of the same name. */
export async function confirmAction(buttonName: string, expectedEffect: string | RegExp) {
  await pressButton(buttonName);
  await screen.findByText(expectedEffect);
  await pressButton(buttonName);
}
