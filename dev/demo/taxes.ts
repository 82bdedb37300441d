import Big from 'big.js';

import type {ApiClient} from '../../src/api/client';
import type {Schemas} from '../../src/api/types';
import {type Demo, getPastDate} from './organizations';

const RECEIVED_HEADER =
  'Fecha de Emisión;Tipo de Comprobante;Punto de Venta;Número Desde;Cód. Autorización;Nro. Doc. Emisor;' +
  'Denominación Emisor;Moneda;Imp. Neto Gravado;IVA;Imp. Total';

/** Makes the bakery a withholding agent, closes an old period and reconciles last month. */
export async function seedTaxes({members, bakeryId, winery}: Demo): Promise<void> {
  const {api} = members.accountant;
  const query = {company_id: bakeryId};
  await members.administrator.api.patch('/companies/{id}', {
    path: {id: bakeryId},
    body: {is_withholding_agent: true},
  });
  for (const {id} of (await api.get('/suppliers', {query})).items) {
    const body = {income_tax_status: 'registered', regime_code: 78} as const;
    await api.post('/suppliers/{id}/tax-profile', {path: {id}, body});
  }
  await api.post('/vat-periods/close', {body: {...query, period: getPastDate(95).slice(0, 7)}});
  await reconcileLastMonth(api, bakeryId);
  await collectWithWithholdings(winery.admin.api, winery.companyId);
}

function getLastMonthEnd(): string {
  const dayOfMonth = Number(getPastDate(0).slice(8));
  return getPastDate(dayOfMonth);
}

/** Records last month's collections from a customer who withheld income tax in each currency. */
async function collectWithWithholdings(api: ApiClient, company_id: string): Promise<void> {
  const date = getLastMonthEnd();
  for (const {currency, name, total} of [
    {currency: 'ARS', name: 'Vinoteca del Parque', total: Big(1_850_000)},
    {currency: 'USD', name: 'Hotel Cordón del Plata', total: Big(4200)},
  ] as const) {
    const register = await api.post('/registers', {
      body: {company_id, currency, kind: 'bank', name: `Cobranzas ${currency}`},
    });
    const customer = await api.post('/customers', {
      body: {company_id, name, opening_balance: {currency, date, amount: total.toFixed(2)}},
    });
    await api.post('/payments', {
      body: {
        customer_id: customer.id,
        register_id: register.id,
        date,
        method: 'transfer',
        amount: total.times('0.98').toFixed(2),
        withholdings: [{kind: 'income_tax', amount: total.times('0.02').toFixed(2)}],
      },
    });
  }
}

/** Imports a file that omits one invoice, has another total for a second, and adds two. */
async function reconcileLastMonth(api: ApiClient, companyId: string): Promise<void> {
  const period = getLastMonthEnd().slice(0, 7);
  const {items} = await api.get('/invoices', {query: {company_id: companyId}});
  const [, changed, ...matching] = items.filter(({date}) => date.startsWith(period));
  const lines = [
    RECEIVED_HEADER,
    ...matching.map(formatRow),
    formatRow({...changed, total: Big(changed.total).plus(1800).toFixed(2)}),
    `${period}-09;1;12;88214;76493312045871;30715566776;COMBUSTIBLES CALCHAQUI SA;PES;96400.00;20244.00;116644.00`,
    `${period}-18;3;3;412;76505127730914;30712345671;MOLINOS DEL SALADO SA;PES;48000.00;5040.00;53040.00`,
  ];

  const form = new FormData();
  form.append('file', new Blob([lines.join('\n')]), `recibidos-${period}.csv`);
  const {file_key} = await api.uploadFile(form);
  await api.post('/reconciliations', {body: {company_id: companyId, file_key}});
}

function formatRow(invoice: Schemas['Invoice']): string {
  const {date, voucher_code, point_of_sale, number, cae, supplier_tax_id, supplier_name} = invoice;
  const amounts = [invoice.currency, invoice.net, invoice.vat_lines[0]?.amount, invoice.total];
  return [
    date,
    voucher_code,
    point_of_sale,
    number,
    cae,
    supplier_tax_id,
    supplier_name,
    ...amounts,
  ].join(';');
}
