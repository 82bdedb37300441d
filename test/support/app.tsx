import {fireEvent, render, screen} from '@testing-library/react-native';

import {TEST_PASSWORD} from '../../dev/server/accounts';
import {App} from '../../src/App';
import {createFakeDevice, type FakeDevice} from '../fakes/device';
import {getScratchServer} from './scratchServer';

/** Mounts the whole app against the real server, on device or on a new one. */
export async function launchApp(device?: FakeDevice) {
  const services = device ?? (await createFakeDevice(getScratchServer().url));
  render(<App services={services} />);
  return services;
}

/** Launches the app and signs in through its screen. */
export async function renderApp(member: {email: string}, device?: FakeDevice) {
  const services = await launchApp(device);
  await submitSignIn(member.email);
  await screen.findByText(/^Hola, /);
  return services;
}

/** Closes the app and opens it again with what device has stored. */
export async function restartApp(device: FakeDevice) {
  screen.unmount();
  await launchApp(device);
  await screen.findByText(/^Hola, /);
}

export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await fillField('Correo electrónico', email);
  await fillField('Contraseña', password);
  await pressButton('Ingresar');
}

/** Presses a button, a card or a row by any text that it shows, once it has finished its previous press. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name, busy: false, disabled: false}));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens a select or picker field and chooses one of its rows. */
export async function chooseOption(fieldLabel: string | RegExp, optionName: string | RegExp) {
  await pressButton(fieldLabel);
  await pressButton(optionName);
}

/** Opens a date field and picks date, given as YYYY-MM-DD. */
export async function pickDate(fieldLabel: string, date: string) {
  await pressButton(fieldLabel);
  await fillField('Calendario', date);
}

/** Presses a tile of Home. */
export async function openModule(title: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title}(, pendientes: \\d+)?$`)));
}

/** Presses a tab of the open screen. */
export async function selectTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

/** Presses a tab of the bottom bar. */
export async function openTab(title: string) {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${title}, tab`)));
}
