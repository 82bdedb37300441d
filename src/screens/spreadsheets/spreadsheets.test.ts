import {screen} from '@testing-library/react-native';

import {openModule, pressButton, renderApp} from '../../../test/support/app';
import {createTestOrganization} from '../../../test/support/organization';

async function previewProducts(content: string) {
  const device = await renderApp((await createTestOrganization()).admin);
  await openModule('Productos');
  await pressButton('Importar una planilla');
  device.filePicker.addNextFile('productos.csv', Buffer.from(content, 'latin1'));
  await pressButton('Elegir archivo y revisar');
}

test('imports a Windows-1252 file with semicolons', async () => {
  await previewProducts('CÓDIGO;PRODUCTO;UNIDAD;STOCK\r\nAZU;Azúcar;kg;1.234,5\r\n');

  await pressButton('Importar todo');
  await pressButton('Listo');
  await pressButton('Volver');

  expect(await screen.findByRole('button', {name: 'Azúcar'})).toHaveTextContent(/1\.234,5 kg/);
});

test('names the refused cell and offers no import', async () => {
  await previewProducts('Nombre;Stock\nPan;3\nSal;1.500\n');

  expect(await screen.findByText('Fila 3, columna B')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Importar todo'})).toBeNull();
});

test('names the header that a file lacks', async () => {
  await previewProducts('Pan;3\nSal;4\n');

  expect(await screen.findByText(/Tiene que incluir: Nombre\./)).toBeVisible();
});
