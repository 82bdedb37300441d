import type {Entity} from '../../api/types';
import {setLanguage} from '../../utils/i18n';
import {describeEvent} from './describeEvent';
import {compareFields, listFields} from './snapshots';

const COMPANY_ID = '019b0000-0000-7000-8000-000000000001';
const RECORD_ID = '019b0000-0000-7000-8000-00000000ab12';

function listTestFields(snapshot: object, entity: Entity = 'order') {
  return listFields(snapshot, {
    entity,
    companies: [{id: COMPANY_ID, legal_name: 'La Espiga S.A.'}],
  });
}

function listTexts(snapshot: object, entity?: Entity) {
  return listTestFields(snapshot, entity).map(
    ({label, values}) => `${label}: ${values.join(' | ')}`,
  );
}

beforeEach(() => setLanguage('es'));

test.each([
  [{total: '1234567.50'}, 'Total: 1.234.567,50'],
  [{qty: '2.5'}, 'Cantidad: 2,5'],
  [{delivery_date: '2026-03-01'}, 'Fecha de entrega: 01/03/2026'],
  [{signed_at: '2026-03-01T15:30:00Z'}, 'Firmado el: 01/03/2026, 12:30'],
  [{period: '2026-03'}, 'Período: Marzo de 2026'],
  [{status: 'out_for_delivery'}, 'Estado: En reparto'],
  [{method: 'cash'}, 'Medio de pago: Efectivo'],
  [{failure_code: 'not_an_invoice'}, 'Causa de la falla: El archivo no parece una factura.'],
  [{archived: false}, 'Archivado: No'],
  [{tax_id: '30712345671'}, 'CUIT: 30-71234567-1'],
  [{cae: '76091234567890'}, 'CAE: 76091234567890'],
  [{note: '2026-03-01'}, 'Nota: 2026-03-01'],
  [{balances: {ARS: '1500.00'}}, 'Saldo · Pesos: 1.500,00'],
  [{company_ids: [COMPANY_ID, RECORD_ID]}, 'Empresas: La Espiga S.A. | Otra empresa'],
  [{permissions: ['cash.overdraft']}, 'Permisos: Cajas: Dejar una caja en negativo'],
  [{photo_key: RECORD_ID}, 'Foto: Archivo AB12'],
  [{lines: [{id: RECORD_ID, qty: '3', product_name: 'Pan'}]}, 'Líneas: Producto: Pan; Cantidad: 3'],
  [{pallet_height: 2}, 'Pallet height: 2'],
])('writes %j as "%s"', (snapshot, expected) => {
  expect(listTexts(snapshot)).toEqual([expected]);
});

test('leaves out identifiers, versions and empty fields', () => {
  expect(
    listTexts({
      id: RECORD_ID,
      invoice_ids: [RECORD_ID],
      to_register: RECORD_ID,
      version: 2,
      note: '',
      date: null,
    }),
  ).toEqual([]);
});

test('names a field after its entity when that has its own word', () => {
  expect(listTexts({rate: '0.001'}, 'transfer')).toEqual(['Factor de conversión: 0,001']);
});

test('a changed list keeps only the items that differ', () => {
  const line = {qty: '1'};

  const changes = compareFields(
    listTestFields({lines: [line]}),
    listTestFields({lines: [line, line]}),
  );

  expect(changes).toMatchObject([{label: 'Líneas', removed: [], added: ['Cantidad: 1']}]);
});

test('a cleared field is a change', () => {
  expect(compareFields(listTestFields({note: 'Urgente'}), listTestFields({}))).toMatchObject([
    {label: 'Nota', removed: ['Urgente'], added: []},
  ]);
});

test('writes an event as an English sentence, with its label as typed', async () => {
  await setLanguage('en');

  const sentence = describeEvent({
    entity: 'price_list',
    verb: 'reprice',
    label: '{{actor}} $t(common.back)',
    user_name: 'Ana',
  });

  expect(sentence).toBe('Ana updated prices in the price list {{actor}} $t(common.back)');
});
