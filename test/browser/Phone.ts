import {test as baseTest, expect, type Page} from '@playwright/test';

import {demoLogins} from '../../dev/demo/organizations';
import {TEST_PASSWORD} from '../../dev/server/accounts';
import {strings} from '../../src/constants/strings';
import type {Language} from '../../src/store/preferences';

const SETTLE_DELAY_MS = 600;

/** Drives the preview as a user. Screens under the top one stay in the page, so every lookup asks for visible elements. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly language: Language = 'es',
  ) {}

  async signIn(roleKey: keyof typeof demoLogins) {
    await this.signInWithEmail(demoLogins[roleKey].email);
  }

  async signInWithEmail(email: string) {
    const {auth, home} = strings[this.language];
    await this.fillField(auth.email, email);
    await this.fillField(auth.password, TEST_PASSWORD);
    await this.page.getByRole('button', {name: auth.signIn, exact: true}).click();
    await this.expectText(home.greeting.replace('{{name}}', ''));
  }

  async openModule(title: string) {
    await this.page
      .getByLabel(strings[this.language].home.modules)
      .getByLabel(new RegExp(`^${title}(,|$)`))
      .click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Presses the first button, card or row whose text contains name, other than the top bar's switcher. */
  async pressButton(name: string | RegExp) {
    const [, switcherLabel] = strings[this.language].switcher.open.split('. ');
    const isNotSwitcher = this.page.locator(`:not([aria-label$="${switcherLabel}"])`);
    await this.page.getByRole('button', {name}).and(isNotSwitcher).first().click();
  }

  getField(label: string) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  async fillField(label: string, text: string) {
    await this.getField(label).fill(text);
  }

  async expectText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({visible: true}).first()).toBeVisible();
  }

  /** With SCREENSHOTS=1, saves the screen as .dev/screenshots/<name>.png. */
  async saveScreenshot(name: string) {
    if (process.env.SCREENSHOTS) {
      await this.page.waitForTimeout(SETTLE_DELAY_MS);
      await this.page.screenshot({path: `.dev/screenshots/${name}.png`});
    }
  }
}

/** Gives each test a phone on the sign-in screen, and fails it on an uncaught error. */
export const test = baseTest.extend<{phone: Phone; language: Language}>({
  language: ['es', {option: true}],
  phone: async ({page, language}, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await page.goto(process.env.PREVIEW_URL!);
    await runTest(new Phone(page, language));
    expect(errors).toEqual([]);
  },
});
