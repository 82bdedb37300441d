import {screen, waitFor} from '@testing-library/react-native';

import {FakePushService} from '../../../dev/FakePushService';
import {uploadSample} from '../../../dev/server/accounts';
import {createFakeDevice} from '../../../test/fakes/device';
import {pressButton, renderApp} from '../../../test/support/app';
import {createTestOrganization} from '../../../test/support/organization';

/** Signs an approver in, has the server read an invoice, and scripts the message that announces it. */
async function receiveInvoice({isDenied = false} = {}) {
  const {admin, apiUrl, companyId} = await createTestOrganization();
  const push = new FakePushService();
  push.notifier.isDenied = isDenied;
  await renderApp(admin, await createFakeDevice(apiUrl, push));
  await screen.findByText('Primeros pasos');

  const fileKey = await uploadSample(admin.api, 'factura-envases.pdf');
  await admin.api.post('/documents', {body: {company_id: companyId, file_key: fileKey}});
  await waitFor(async () =>
    expect((await admin.api.get('/notifications', {})).items).toHaveLength(1),
  );
  push.emitMessages({type: 'changed', entities: ['document', 'notification']});
  await screen.findByLabelText('Notificaciones, sin leer: 1');
  return push.notifier;
}

test('a listed notification opens its record', async () => {
  await receiveInvoice();

  await pressButton('Notificaciones, sin leer: 1');
  await pressButton('Factura nueva para revisar');

  expect(await screen.findByRole('button', {name: 'Aprobar'})).toBeVisible();
});

test('a notification pressed in the system tray opens its record', async () => {
  const notifier = await receiveInvoice();
  await waitFor(() =>
    expect(notifier.notifications).toMatchObject([{title: 'Factura nueva para revisar'}]),
  );

  notifier.pressNotification(notifier.notifications[0].id);

  expect(await screen.findByRole('button', {name: 'Aprobar'})).toBeVisible();
});

test('badges remain when notifications are denied', async () => {
  await receiveInvoice({isDenied: true});

  expect(await screen.findByLabelText('Facturas recibidas, pendientes: 1')).toBeVisible();
});

test('marking all as read clears the badge', async () => {
  await receiveInvoice();
  await pressButton('Notificaciones, sin leer: 1');

  await pressButton('Marcar todas como leídas');
  await pressButton('Volver');

  expect(await screen.findByLabelText('Notificaciones')).toBeVisible();
});
