import {expect, type Page} from '@playwright/test';

/** Drives the app's browser preview as a person does. Screens under the top one are hidden, and its locators skip them. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly server,
  ) {}

  /** `standInOptions` become the query string that configures the stand-ins. */
  async openApp(standInOptions = {}) {
    await this.page.goto(`/app?${new URLSearchParams({server: this.server.url, ...standInOptions})}`);
  }

  async submitSignIn(email) {
    await this.getField('E-mail').fill(email);
    await this.pressButton('Sign in');
    const codeField = this.getField('Six-digit code');
    await codeField.waitFor();
    await codeField.fill(this.server.mailCatcher.getSignInCode(email));
    await this.pressButton('Continue');
  }

  /** Opens the app and signs in as the staff member of an API client. */
  async signIn({staff}, standInOptions = {}) {
    await this.openApp(standInOptions);
    await this.submitSignIn(staff.email);
    await expect(this.getHeading('Till')).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  getText(text) {
    return this.page.getByText(text).filter({visible: true});
  }

  getHeading(name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  /** Finds a field, or a figure such as `Total £18.00`, by its accessible name. */
  getField(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  /** A string must be the whole name; a pattern may match a part. In a sheet, its own button is the last. */
  getButton(name) {
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async pressKeypad(digits) {
    for (const digit of digits) await this.pressButton(digit);
  }

  async openSection(name) {
    if (await this.getButton('Menu').isVisible()) await this.pressButton('Menu');
    await this.page.getByRole('link', {name, exact: true}).click();
  }

  async scanWithCamera(code) {
    await this.getField('Simulated camera').fill(code);
    await this.getField('Simulated camera').press('Enter');
  }

  /** Types as a scanner in keyboard mode does: into whatever has the focus. */
  async scanWithHardware(code) {
    await expect(this.page.locator('input:focus')).toHaveCount(1);
    await this.page.keyboard.type(`${code}\n`);
  }

  /** Taps a title in the Till's results. */
  async addToBasket(title) {
    await this.page
      .getByRole('button', {name: new RegExp(`^${title}`)})
      .first()
      .click();
  }
}
