import Big from 'big.js';

import type {ApiClient} from '../../src/api/client';
import type {Schemas} from '../../src/api/types';
import {uploadSample} from '../server/accounts';
import {type Demo, getPastDate} from './organizations';

const bakerySuppliers = [
  {
    name: 'Molinos del Salado S.A.',
    tax_id: '30712345671',
    address: 'Ruta 5 km 158, Chivilcoy',
    net: 1_184_000,
    vatRate: '10.5',
  },
  {
    name: 'Lácteos Campo Verde S.R.L.',
    tax_id: '30708765437',
    address: 'Belgrano 840, Suipacha',
    net: 846_300,
  },
  {
    name: 'Envases del Plata S.A.',
    tax_id: '30711122334',
    address: 'Perdriel 4120, San Martín',
    net: 412_750,
  },
  {
    name: 'Azucarera Los Cerros S.A.',
    tax_id: '30709988774',
    address: 'Ruta 38 km 12, Famaillá',
    net: 598_400,
  },
  {
    name: 'Granja Las Moras',
    tax_id: '27231456789',
    address: 'Camino Real s/n, Mercedes',
    net: 236_900,
  },
];
const distributorSupplier = {
  name: 'Combustibles Calchaquí S.A.',
  tax_id: '30715566776',
  address: 'Av. Calchaquí 1800, Quilmes',
  net: 318_200,
};
const winerySupplier = {
  name: 'Cristalería Andina S.A.',
  tax_id: '30710246803',
  address: 'Carril Sarmiento 900, Maipú',
  net: 2_140_000,
};

/** The age of each month's invoice, in days. */
const invoiceAges = [104, 73, 43, 14];

export async function seedInvoices({
  members,
  bakeryId,
  distributorId,
  winery,
}: Demo): Promise<void> {
  const {api} = members.accountant;
  for (const [index, supplier] of bakerySuppliers.entries()) {
    await seedSupplier(api, bakeryId, supplier, index);
  }
  await seedSupplier(api, distributorId, distributorSupplier, 2);
  await seedSupplier(winery.admin.api, winery.companyId, winerySupplier, 1);

  await api.post('/invoices', {
    body: {
      ...buildInvoice(bakeryId, '30718024680', {
        number: 318,
        ageDays: 26,
        net: Big(2400),
        vatRate: '10.5',
      }),
      supplier_name: 'Hornos y Máquinas Baires S.A.',
      currency: 'USD',
      exchange_rate: '1450',
    },
  });

  for (const fileName of [
    'bandeja-frio.pdf',
    'bandeja-azucarera.jpg',
    'bandeja-fletes.pdf',
    'bandeja-lacteos.pdf',
  ]) {
    await api.post('/documents', {
      body: {company_id: bakeryId, file_key: await uploadSample(api, fileName)},
    });
  }
  // The winery receives an invoice that is addressed to the bakery.
  const file_key = await uploadSample(winery.admin.api, 'bandeja-frio.pdf');
  await winery.admin.api.post('/documents', {body: {company_id: winery.companyId, file_key}});
}

async function seedSupplier(
  api: ApiClient,
  companyId: string,
  {
    net,
    vatRate = '21',
    ...supplier
  }: {name: string; tax_id: string; address: string; net: number; vatRate?: string},
  index: number,
): Promise<void> {
  await api.post('/suppliers', {
    body: {
      ...supplier,
      company_id: companyId,
      phone: `11 5555-01${10 + 7 * index}`,
      payment_term_days: index % 2 ? 15 : 30,
    },
  });
  for (const [month, ageDays] of invoiceAges.entries()) {
    const body = buildInvoice(companyId, supplier.tax_id, {
      number: 4100 + 1130 * index + 187 * month,
      ageDays: ageDays + 2 * index,
      net: Big(net)
        .times(100 + 4 * month)
        .div(100),
      vatRate,
    });
    await api.post('/invoices', {body});
  }
}

function buildInvoice(
  companyId: string,
  supplierTaxId: string,
  {number, ageDays, net, vatRate}: {number: number; ageDays: number; net: Big; vatRate: string},
): Schemas['InvoiceEntry'] {
  const vat = net.times(vatRate).div(100).round(2);
  const perception = net.times('0.03').round(2);
  return {
    company_id: companyId,
    supplier_tax_id: supplierTaxId,
    type: 'A',
    point_of_sale: 3,
    number,
    date: getPastDate(ageDays),
    net: net.toFixed(2),
    vat_lines: [{rate: vatRate, amount: vat.toFixed(2)}],
    withholdings: [{kind: 'gross_income', jurisdiction: 902, amount: perception.toFixed(2)}],
    total: net.plus(vat).plus(perception).toFixed(2),
    cae: String(76_400_000_000_000 + number * 48_271),
    cae_due: getPastDate(ageDays - 10),
  };
}
