import type {Schemas} from '../../src/api/types';
import type {Member} from '../server/accounts';
import {type Demo, getPastDate} from './organizations';
import {findCategory, findRegisterId} from './treasury';

export async function seedExpenses({
  members: {cashier, seller, driver},
  bakeryId,
}: Demo): Promise<void> {
  async function postExpense(
    {api}: Member,
    ageDays: number,
    categoryName: string,
    fields: Pick<Schemas['ExpenseCreation'], 'amount'> & Partial<Schemas['ExpenseCreation']>,
  ) {
    const category = await findCategory(api, bakeryId, categoryName);
    return api.post('/expenses', {
      body: {date: getPastDate(ageDays), category_id: category.id, method: 'cash', ...fields},
    });
  }

  const mainId = await findRegisterId(cashier.api, bakeryId, 'Caja principal');
  const driverRegisterId = await findRegisterId(driver.api, bakeryId, 'reparto');

  await postExpense(cashier, 96, 'Otros gastos', {
    amount: '23400',
    note: 'Artículos de librería',
    register_id: mainId,
  });
  await postExpense(cashier, 58, 'Mantenimiento', {
    amount: '61900',
    note: 'Cerrajero',
    register_id: mainId,
  });
  await postExpense(driver, 20, 'Combustible', {
    amount: '48500',
    note: 'Gasoil de la camioneta',
    register_id: driverRegisterId,
  });
  const {id} = await postExpense(seller, 12, 'Combustible', {
    amount: '52300',
    note: 'Nafta, zona oeste',
    method: 'card',
  });
  await cashier.api.post('/expenses/{id}/reimburse', {path: {id}, body: {register_id: mainId}});
  await postExpense(seller, 4, 'Comidas', {
    amount: '31800',
    note: 'Almuerzo con un cliente',
    method: 'card',
  });
  await postExpense(driver, 1, 'Combustible', {amount: '7600', note: 'Peajes del acceso oeste'});
}
