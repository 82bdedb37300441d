import {screen} from '@testing-library/react-native';

import type {FakeDevice} from '../fakes/device';
import {openModule, pressButton} from './app';
import {renderLiveApp} from './live';
import {createTestMember, createTestOrganization} from './organization';

/** Signs in as the accountant of a new organization and opens the inbox. */
export async function openEmptyInbox() {
  const accountant = await createTestMember(await createTestOrganization(), 'accountant');
  const {device} = await renderLiveApp(accountant);
  await openModule('Facturas recibidas');
  return device;
}

export async function scanFile(device: FakeDevice, name: string, data?: Buffer) {
  device.filePicker.addNextFile(name, data);
  await pressButton('Escanear');
  await pressButton(name.endsWith('.pdf') ? 'Subir un PDF' : 'Sacar una foto');
}

export async function approveOpenInvoice() {
  await pressButton('Aprobar');
  await screen.findByText(/la deuda con/);
  await pressButton('Aprobar');
}
