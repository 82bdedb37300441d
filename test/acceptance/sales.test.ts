import {screen, waitFor} from '@testing-library/react-native';

import {openModule, pressButton, renderApp, restartApp} from '../support/app';
import {createTestMember} from '../support/organization';
import {
  createSalesFixture,
  createTestRoute,
  disconnectSeller,
  getCustomerBalance,
  listOrders,
  startOrder,
} from '../support/sales';
import {getRegisterBalance} from '../support/treasury';

test('check 8: a driver collects a delivered order of 30,000 in cash into their register', async () => {
  const fixture = await createSalesFixture();
  const {driver, register} = await createTestRoute(fixture, '30');
  await renderApp(driver);

  await openModule('Entregas');
  await pressButton('Entregado: Almacén Centro');
  await pressButton('Confirmar entrega');
  await screen.findByText('Pedido entregado');
  expect(await getCustomerBalance(fixture)).toBe('30000.00');

  await pressButton('Cobrar $ 30.000,00');
  await screen.findByText('Entran $ 30.000,00 a Caja de reparto.');
  await pressButton('Confirmar cobro');
  await screen.findByText('Cobro registrado');

  expect(await listOrders(fixture)).toMatchObject([{status: 'collected'}]);
  expect(await getCustomerBalance(fixture)).toBe('0.00');
  expect(await getRegisterBalance(fixture.organization, register.id)).toBe('30000.00');
});

test('check 9: an order saved offline survives a restart and reaches another device once', async () => {
  const fixture = await createSalesFixture();
  const seller = await createTestMember(fixture.organization, 'seller');
  const device = await renderApp(seller);
  await disconnectSeller(device);

  await startOrder();
  await pressButton('Sumar Harina, Bolsa');
  await pressButton('Confirmar pedido');
  await pressButton('Listo');
  await screen.findByText('Pendiente de sincronizar');
  await restartApp(device);
  await openModule('Pedidos');
  await screen.findByText('Pendiente de sincronizar');
  expect(await listOrders(fixture)).toEqual([]);

  device.connectivity.setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('Pendiente de sincronizar').length).toBe(0));
  screen.unmount();
  await renderApp(seller);
  await openModule('Pedidos');

  expect(await screen.findAllByText('Almacén Centro')).toHaveLength(1);
  expect(await listOrders(fixture)).toMatchObject([{status: 'confirmed', total: '1000.00'}]);
});
