import type { Language, LoginResponse } from '@moftah/api-client';
import { expect, type Locator, type Page, type Request, type Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/i18n';

import accounts from '../accounts.json';
import { API_PORT } from '../scripts/ports';

const API_URL = `http://localhost:${API_PORT}`;
const ANIMATION_TIMEOUT_MS = 400;
// Expo overlays its Fast Refresh indicator on the app when a file in the project changes.
const SCREENSHOT_CSS = '.__expo_fast_refresh { display: none !important }';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the browser preview as a member does, and saves screenshots. */
export class PreviewDriver {
  readonly t: TFunction;
  private readonly pendingRequests = new Set<Request>();

  constructor(
    readonly page: Page,
    readonly language: Language,
    private readonly outputDirectory: string,
  ) {
    this.t = i18n.getFixedT(language);
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Opens the app, signed in with the account of role in dev/accounts.json if one is given. */
  async openApp(role?: 'broker' | 'individual'): Promise<void> {
    const storage: Record<string, string> = {
      language: this.language,
      'preview.direction': i18n.dir(this.language),
    };
    if (role) {
      const data = accounts.find((account) => account.role === role);
      const response = await this.page.request.post(`${API_URL}/auth/login`, { data });
      const { token, member }: LoginResponse = await response.json();
      Object.assign(storage, { 'session.token': token, 'session.member': JSON.stringify(member) });
    }
    await this.page.addInitScript((entries) => {
      if (localStorage.length === 0) Object.assign(localStorage, entries);
    }, storage);
    await this.page.goto('/');
  }

  /** Finds a control by its whole name, or by a pattern. An open sheet hides the screen below. */
  async findControl(name: string | RegExp, role: Role): Promise<Locator> {
    const sheet = this.page.getByRole('dialog').last();
    const scope = (await sheet.count()) > 0 ? sheet : this.page;
    return scope.getByRole(role, { name, exact: true }).first();
  }

  async pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await (await this.findControl(name, role)).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  /** Leaves requests to path unanswered, to show a loading state. */
  async stallRequests(path: string | RegExp): Promise<void> {
    await this.routeRequests(path, (route) => this.pendingRequests.delete(route.request()));
  }

  async failRequests(path: string | RegExp): Promise<void> {
    await this.routeRequests(path, (route) => route.abort());
  }

  /** Edits the server's responses from path, to show an empty or long-text state. */
  async editResponses<Body>(path: string | RegExp, editBody: (body: Body) => Body): Promise<void> {
    await this.routeRequests(path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: editBody(await response.json()) });
    });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
    // NetInfo listens to the Network Information API, which offline emulation does not notify.
    await this.page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
  }

  async scrollDown(distance = 2_000): Promise<void> {
    await this.page.mouse.move(160, 400);
    await this.page.mouse.wheel(0, distance);
  }

  async captureScreen(name: string): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await expect.poll(() => this.pendingRequests.size, { timeout: 30_000 }).toBe(0);
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    const path = `${this.outputDirectory}/${name}.png`;
    await this.page.screenshot({ path, style: SCREENSHOT_CSS });
  }

  /** Captures the sheet that the control opens, then closes it. */
  async captureSheet(controlName: string | RegExp, name: string): Promise<void> {
    await this.pressControl(controlName);
    await this.captureScreen(name);
    await this.page.keyboard.press('Escape');
  }

  private async routeRequests(
    path: string | RegExp,
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    const pathPattern = typeof path === 'string' ? new RegExp(`^${path}$`) : path;
    await this.page.route(
      (url) => url.origin === API_URL && pathPattern.test(url.pathname),
      handleRoute,
    );
  }
}
