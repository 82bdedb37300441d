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
      {kind: 'income_tax', base: net, rate: '2'},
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
    await cashier.api.post('/payment-orders/{id}/pay', {path, body: {date: invoice.due_date}});
  }
  const path = await prepareOrder(pesoInvoices[paidCount]);
  await accountant.api.post('/payment-orders/{id}/approve', {path, body: {}});
  await prepareOrder(pesoInvoices[paidCount + 1]);
}
