import {addMember, TEST_PASSWORD} from '../server/accounts';
import type {Demo} from './organizations';

/** Adds a custom role, a pending invitation, a former employee and a second device. */
export async function seedAdministration({group, distributorId}: Demo): Promise<void> {
  const {api, email} = group.admin;

  const role = await api.post('/roles', {
    body: {
      name: 'Encargada de reparto',
      permissions: [
        'orders.view_all',
        'orders.dispatch',
        'orders.override_price',
        'customers.view',
      ],
    },
  });
  await api.patch('/roles/{id}', {
    path: {id: role.id},
    body: {
      name: 'Jefatura de reparto',
      permissions: [
        'orders.view_all',
        'orders.dispatch',
        'customers.view',
        'deliveries.view_all',
        'payments.view_all',
      ],
    },
  });
  await api.post('/users', {
    body: {
      email: 'reparto@laespiga.example',
      full_name: 'Camila Ferreyra',
      role_id: role.id,
      company_ids: [distributorId],
    },
  });

  const formerSeller = await addMember(group, 'seller', {
    email: 'gustavo@laespiga.example',
    fullName: 'Gustavo Ibarra',
  });
  await api.patch('/users/{id}', {path: {id: formerSeller.id}, body: {active: false}});

  await api.post('/auth/login', {
    body: {email, password: TEST_PASSWORD, device_name: 'motorola moto g54'},
  });
}
