import { expect, type Locator, type Page } from '@playwright/test';

type InputFiles = Parameters<Locator['setInputFiles']>[0];

/** Operates the console as an admin does, by the roles and labels of its controls. */
export class ConsoleDriver {
  readonly dialog: Locator;
  readonly main: Locator;

  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {
    this.dialog = page.getByRole('dialog');
    this.main = page.getByRole('main');
  }

  async createSession(credentials: { email: string; password: string }): Promise<void> {
    await expect(
      await this.page.request.post(`${this.serverUrl}/admin/auth/login`, { data: credentials }),
    ).toBeOK();
  }

  async openPage(path: string): Promise<void> {
    await this.page.goto(`${this.serverUrl}/console${path}`);
  }

  /** Makes the page reload its data, as it does when an admin returns to the tab. */
  async refocusWindow(): Promise<void> {
    await this.page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  }

  getRow(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  getGroup(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  async followLink(name: string | RegExp, scope = this.main): Promise<void> {
    await scope.getByRole('link', { name }).first().click();
  }

  async openSection(name: string): Promise<void> {
    await this.followLink(name, this.page.getByRole('navigation', { name: 'Main' }));
    await expect(this.page.getByRole('heading', { level: 1 })).toHaveText(name);
  }

  async pressButton(name: string, scope = this.main): Promise<void> {
    await scope.getByRole('button', { name, exact: true }).first().click();
  }

  async chooseAction(recordName: string, actionName: string): Promise<void> {
    await this.page.getByRole('button', { name: `Actions for ${recordName}` }).click();
    await this.page.getByRole('menuitem', { name: actionName }).click();
  }

  async fillFields(values: Record<string, string>, scope = this.dialog): Promise<void> {
    for (const [label, text] of Object.entries(values)) {
      await scope.getByLabel(label, { exact: true }).fill(text);
    }
  }

  async selectOption(label: string, optionName: string, scope = this.dialog): Promise<void> {
    await scope.getByRole('combobox', { name: label, exact: true }).click();
    await this.page.getByRole('option', { name: optionName }).first().click();
  }

  async chooseFiles(files: InputFiles): Promise<void> {
    await this.page.locator('input[type=file]').setInputFiles(files);
  }

  /** Submits the open dialog, and waits until the server has accepted it. */
  async submitDialog(buttonName: string, values: Record<string, string> = {}): Promise<void> {
    await this.fillFields(values);
    await this.pressButton(buttonName, this.dialog);
    await expect(this.dialog).toBeHidden();
  }
}
