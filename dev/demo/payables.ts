import type {ApiClient} from '../../src/api/client';
import {hasErrorCode} from '../../src/api/errors';
import type {Schemas} from '../../src/api/types';
import {type Demo, getPastDate} from './organizations';
import {findRegisterId} from './treasury';

/** Pays the bakery's older invoices on their due dates, and leaves an approved order and a draft. */
export async function seedPayables({
  members: {cashier, accountant},
  bakeryId,
}: Demo): Promise<void> {
  const registerId = await findRegisterId(cashier.api, bakeryId, 'Banco Galicia');
  const {items: invoices} = await cashier.api.get('/open-invoices', {
    query: {company_id: bakeryId, debts_only: true},
  });
  const pesoInvoices = invoices.filter(({currency}) => currency === 'ARS');
  const paidCount = pesoInvoices.filter(({due_date}) => due_date < getPastDate(25)).length;

  async function prepareOrder({id, supplier_id, net}: Schemas['PayableInvoice']) {
    const withholdings: Schemas['PaymentOrderWithholdingEntry'][] = [
      {kind: 'gross_income', base: net, rate: '1.75'},
    ];
    const order = await cashier.api.post('/payment-orders', {
      body: {supplier_id, register_id: registerId, invoice_ids: [id], withholdings},
    });
    return {id: order.id};
  }

  for (const invoice of pesoInvoices.slice(0, paidCount)) {
    const path = await prepareOrder(invoice);
    await accountant.api.post('/payment-orders/{id}/approve', {path, body: {}});
    await payOrder(cashier.api, path.id, invoice.due_date);
  }
  const path = await prepareOrder(pesoInvoices[paidCount]);
  await accountant.api.post('/payment-orders/{id}/approve', {path, body: {}});
  await prepareOrder(pesoInvoices[paidCount + 1]);
}

/** Accepts the income tax of the month of date, which may differ from that of the draft. */
async function payOrder(api: ApiClient, id: string, date: string): Promise<void> {
  try {
    await api.post('/payment-orders/{id}/pay', {path: {id}, body: {date}});
  } catch (error) {
    if (!hasErrorCode(error, 'withholding_changed')) {
      throw error;
    }
    const body = {date, income_tax_amount: error.details?.amount};
    await api.post('/payment-orders/{id}/pay', {path: {id}, body});
  }
}
