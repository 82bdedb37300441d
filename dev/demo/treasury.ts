import type {ApiClient} from '../../src/api/client';
import type {Schemas} from '../../src/api/types';
import {type Demo, getPastDate} from './organizations';

const OPENING_AGE_DAYS = 125;
const WEEK_COUNT = 17;

/** Returns the id of the demo register whose name contains search. */
export async function findRegisterId(
  api: ApiClient,
  companyId: string,
  search: string,
): Promise<string> {
  return (await api.get('/registers', {query: {company_id: companyId, search}})).items[0].id;
}

export async function findCategory(
  api: ApiClient,
  companyId: string,
  search: string,
): Promise<Schemas['CashCategory']> {
  return (await api.get('/categories', {query: {company_id: companyId, search}})).items[0];
}

export async function seedTreasury(demo: Demo): Promise<void> {
  const {api} = demo.members.cashier;
  const registers = await createRegisters(demo);
  const categories = (await api.get('/categories', {query: {company_id: demo.bakeryId}})).items;

  function postMovement(
    registerId: string,
    ageDays: number,
    categoryName: string,
    amount: number,
    note: string,
  ) {
    const category = categories.find(({name}) => name.startsWith(categoryName))!;
    const date = `${getPastDate(ageDays)}T18:30:00-03:00`;
    return api.post('/cash-movements', {
      body: {
        register_id: registerId,
        direction: category.kind,
        category_id: category.id,
        amount: String(amount),
        date,
        note,
      },
    });
  }

  function postTransfer(
    from_register: string,
    to_register: string,
    ageDays: number,
    amount: number,
    rate?: string,
  ) {
    return api.post('/transfers', {
      body: {
        from_register,
        to_register,
        amount_from: String(amount),
        rate,
        date: getPastDate(ageDays),
      },
    });
  }

  const {main, bank, dollars} = registers;
  for (let week = 0; week < WEEK_COUNT; week++) {
    const ageDays = 7 * (WEEK_COUNT - week) - 5;
    const sales = 2_150_000 + 31_000 * week + 86_450 * ((week * 7) % 5);
    await postMovement(main, ageDays, 'Ventas', sales, 'Local Caseros');
    await postTransfer(main, bank, ageDays - 1, 2_100_000 + 30_000 * week);
    if (week % 4 === 0) {
      await postMovement(bank, ageDays, 'Sueldos', 3_400_000 + 42_000 * week, 'Sueldos del mes');
    } else if (week % 4 === 1) {
      await postMovement(
        bank,
        ageDays,
        'Alquiler',
        1_180_000 + 9_500 * week,
        'Alquiler, luz y gas',
      );
    } else if (week % 4 === 2) {
      await postMovement(bank, ageDays, 'Impuestos', 642_300 + 7_150 * week, 'Ingresos brutos');
    } else {
      await postMovement(
        main,
        ageDays,
        'Mantenimiento',
        148_000 + 6_200 * week,
        'Service del horno',
      );
    }
  }
  await postTransfer(bank, dollars, 1, 1_450_000, '0.0006896551724138');
}

async function createRegisters({members, bakeryId, distributorId, winery}: Demo) {
  async function createRegister(
    name: string,
    amount: string,
    fields: Partial<Schemas['RegisterCreation']> = {},
    api = members.cashier.api,
  ) {
    const opening_balance = {amount, date: getPastDate(OPENING_AGE_DAYS)};
    return (
      await api.post('/registers', {
        body: {company_id: bakeryId, name, currency: 'ARS', opening_balance, ...fields},
      })
    ).id;
  }

  const bankFields: Partial<Schemas['RegisterCreation']> = {
    kind: 'bank',
    default_methods: ['transfer', 'card'],
  };
  await createRegister('Cheques en cartera', '0', {kind: 'checks', default_methods: ['check']});
  await createRegister('Caja de reparto', '120000', {user_id: members.driver.id});
  await createRegister('Caja Quilmes', '385000', {company_id: distributorId});
  await createRegister('Banco Provincia', '2640000', {...bankFields, company_id: distributorId});
  await createRegister(
    'Banco Nación',
    '18400000',
    {...bankFields, company_id: winery.companyId},
    winery.admin.api,
  );
  return {
    main: await createRegister('Caja principal', '850000'),
    bank: await createRegister('Banco Galicia', '9200000', bankFields),
    dollars: await createRegister('Caja dólares', '3500', {currency: 'USD'}),
  };
}
