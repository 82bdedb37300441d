import {randomUUID} from 'node:crypto';

import {expect} from '@playwright/test';

import {TEST_PASSWORD} from '../../../dev/server/accounts';
import type {Schemas} from '../../../src/api/types';
import {getScratchServer} from '../../support/scratchServer';
import type {Phone} from '../Phone';
import {listClippedTexts} from './clippedText';
import {fullNames, names} from './firm';
import {applyFontScale, language, t} from './settings';

type RoleKey = Schemas['RoleKey'];

const emailDomain = `${randomUUID().slice(0, 8)}.example.com`;
const invitationCodes = new Map<RoleKey, string>();

function buildEmail(roleKey: RoleKey): string {
  return `${roleKey}@${emailDomain}`;
}

/** Creates the organization with the server's command, the only step that has no screen. */
export function createEmptyOrganization(): void {
  const output = getScratchServer().runCommand(
    'create-organization',
    `--name=${names.organization}`,
    `--company-name=${names.company}`,
    '--tax-id=30716543214',
    `--admin-email=${buildEmail('administrator')}`,
    `--admin-name=${fullNames.administrator}`,
  );
  invitationCodes.set('administrator', JSON.parse(output).invitation_code);
}

/** Fails on clipped text, and saves a screenshot. A long name may end in an ellipsis, or scroll in its input. */
export async function checkLayout(phone: Phone, screenshotName: string): Promise<void> {
  const {page} = phone;
  const longNames = [...Object.values(names), ...Object.values(fullNames)];
  const listUnexpectedClips = async () =>
    (await page.evaluate(listClippedTexts)).filter(text => !longNames.includes(text));

  await expect(page.getByText(t('common.loading')).filter({visible: true})).toHaveCount(0);
  await phone.saveScreenshot(`workday-${language}/${screenshotName}`);
  await expect.poll(listUnexpectedClips, `clipped text on ${screenshotName}`).toEqual([]);
}

/** Starts and ends on the user list. */
export async function inviteUser(phone: Phone, roleKey: RoleKey): Promise<void> {
  await phone.pressButton(t('admin.users.create'));
  await phone.fillField(t('admin.users.fullName'), fullNames[roleKey]);
  await phone.fillField(t('auth.email'), buildEmail(roleKey));
  await pickItem(phone, t('admin.roles.role'), t(`admin.defaultRoles.${roleKey}`));
  await phone.pressButton(t('admin.users.invite'));
  invitationCodes.set(roleKey, await phone.page.getByText(/^[A-Z2-9]{5}-[A-Z2-9]{5}$/).innerText());
  await pressExactButton(phone, t('common.done'));
}

export async function acceptInvitation(phone: Phone, roleKey: RoleKey): Promise<void> {
  await phone.pressButton(t('auth.haveInvitation'));
  await phone.fillField(t('auth.invitation.code'), invitationCodes.get(roleKey)!);
  await phone.fillField(t('auth.email'), buildEmail(roleKey));
  await phone.fillField(t('auth.invitation.password'), TEST_PASSWORD);
  await phone.pressButton(t('auth.invitation.submit'));
  await phone.expectText(t('home.greeting', {name: ''}));
  await checkLayout(phone, `home-${roleKey}`);
}

export async function signIn(phone: Phone, roleKey: RoleKey): Promise<void> {
  await phone.signInWithEmail(buildEmail(roleKey));
}

/** Restarts the app, which returns to Home from any screen, and opens the module. */
export async function switchModule(phone: Phone, title: string): Promise<void> {
  await phone.page.reload();
  await applyFontScale(phone.page);
  await phone.openModule(title);
}

export async function pressExactButton(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('button', {name, exact: true}).first().click();
}

export async function pickItem(phone: Phone, fieldLabel: string, itemName: string): Promise<void> {
  await pressExactButton(phone, fieldLabel);
  await phone.pressButton(itemName);
}

/** Presses the button named label, then confirmLabel in the sheet that it opens. */
export async function confirmAction(
  phone: Phone,
  label: string,
  confirmLabel = label,
): Promise<void> {
  await pressExactButton(phone, label);
  await phone.page.getByRole('button', {name: t('common.cancel'), exact: true}).waitFor();
  await checkLayout(phone, `confirmation-${confirmLabel.replaceAll(' ', '-')}`);
  await pressExactButton(phone, confirmLabel);
}
