import { expect, test } from '@playwright/test';

import { ConsoleDriver } from '../../../admin/tests/ConsoleDriver';
import accounts from '../../accounts.json';
import { CONSOLE_PORT } from '../../scripts/ports';

const ANIMATION_TIMEOUT_MS = 300;

class ScreenshotDriver extends ConsoleDriver {
  async captureScreen(name: string, { isLoading = false } = {}): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await expect(this.page.getByRole('status', { name: 'Loading' })).toHaveCount(
      isLoading ? 1 : 0,
      { timeout: 30_000 },
    );
    await this.page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.y > innerHeight),
    );
    await this.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await this.page.screenshot({ path: `screenshots/console/${name}.png` });
  }

  async captureSection(sectionName: string): Promise<void> {
    await this.openSection(sectionName);
    await this.captureScreen(sectionName.toLowerCase().replace(' ', '-'));
  }

  async captureFirstRecord(name: string, rowText = ''): Promise<void> {
    await this.followLink(/./, this.getRow(rowText));
    await this.captureScreen(name);
  }

  async captureDialog(buttonName: string, name: string): Promise<void> {
    await this.pressButton(buttonName);
    await this.captureScreen(name);
    await this.pressButton('Close', this.dialog);
  }

  async captureMenuDialog(actionName: string, name: string, scope = this.main): Promise<void> {
    await scope.getByRole('button', { name: 'Actions for' }).first().click();
    await this.page.getByRole('menuitem', { name: actionName }).click();
    await this.captureScreen(name);
    await this.pressButton('Close', this.dialog);
  }
}

const scenario = test.extend<{ admin: ScreenshotDriver }>({
  admin: async ({ page }, provideFixture, { project }) => {
    test.skip(project.name !== 'en-390', 'The console has one language and its own viewport.');
    await page.setViewportSize({ width: 1440, height: 900 });
    page.on('pageerror', (error) => console.error(error));
    const admin = new ScreenshotDriver(page, `http://localhost:${CONSOLE_PORT}`);
    await admin.createSession(accounts.find(({ role }) => role === 'admin')!);
    await admin.openPage('/');
    await provideFixture(admin);
  },
});

scenario('queues', async ({ admin }) => {
  await admin.captureSection('Overview');
  await admin.captureSection('Applications');
  await admin.captureFirstRecord('application');
  await admin.captureDialog('Reject', 'application-rejection');
  await admin.captureSection('CILs');
  await admin.captureDialog('Approve', 'cil-approval');
  await admin.captureSection('Payouts');
  await admin.captureDialog('Mark paid', 'payout-payment');
});

scenario('sheets', async ({ admin }) => {
  await admin.captureSection('Sheets');
  await admin.captureDialog('Add link', 'sheet-link');
  await admin.captureDialog('Upload file', 'sheet-upload');
  await admin.openSection('Overview');
  await admin.captureFirstRecord('sheet');
  await admin.captureMenuDialog('Edit sheet', 'sheet-form');
  await admin.openSection('Overview');
  await admin.followLink(/^Review$/, admin.getRow('Needs review'));
  await admin.captureScreen('sheet-import');
  await admin.captureDialog('Create', 'sheet-project-form');
  await admin.main.getByText('Saved choices').scrollIntoViewIfNeeded();
  await admin.captureScreen('sheet-import-row-errors');
});

scenario('catalog', async ({ admin, page }) => {
  await admin.captureSection('Developers');
  await admin.captureMenuDialog('Edit', 'developer-form');
  await admin.captureSection('Projects');
  await admin.captureFirstRecord('project');
  await admin.captureDialog('Edit details', 'project-form');
  for (const [tabName, name] of Object.entries({
    Photos: 'project-photos',
    Units: 'project-units',
    'Payment plans': 'project-plans',
  })) {
    await page.getByRole('tab', { name: tabName }).click();
    await admin.captureScreen(name);
  }
  await admin.captureDialog('View and edit', 'project-plan-form');
  await admin.captureSection('Visits');
  await admin.captureDialog('Add slots', 'visit-slot-form');
  await admin.captureFirstRecord('visit-slot', '3 of 5');
  await admin.captureDialog('Edit slot', 'visit-slot-edit');
  await admin.captureDialog('Cancel slot', 'visit-slot-cancellation');
});

scenario('network', async ({ admin }) => {
  await admin.captureSection('Members');
  await admin.captureFirstRecord('member', 'Nour Salem');
  await admin.captureSection('Leads');
  await admin.captureDialog('Assign a lead', 'lead-form');
  await admin.captureDialog('Reassign', 'lead-reassignment');
  await admin.captureSection('Deals');
  await admin.captureDialog('Create deal', 'deal-form');
  await admin.captureFirstRecord('deal', 'Invoiced');
  await admin.captureSection('Co-broke board');
  await admin.followLink('Open deal');
  await admin.captureMenuDialog('Correct share', 'deal-share-form', admin.getRow('partner'));
  await admin.captureSection('Admins');
  await admin.captureDialog('Add admin', 'admin-form');
  await admin.captureSection('Audit log');
});

scenario('states', async ({ admin, page, context }) => {
  await admin.openPage('/members?searchQuery=nobody');
  await admin.main.getByText('No results').waitFor();
  await admin.captureScreen('state-no-results');
  await admin.pressButton('Add member');
  await admin.fillFields({ Email: 'nour', Mobile: '015500' });
  await admin.pressButton('Add and invite', admin.dialog);
  await admin.captureScreen('state-field-errors');
  await admin.pressButton('Cancel', admin.dialog);

  await page.route('**/admin/members*', (route) => route.abort());
  await admin.refocusWindow();
  await admin.main.getByText('out of date').waitFor();
  await admin.captureScreen('state-out-of-date');
  await page.route('**/admin/leads*', () => {});
  await admin.openSection('Leads');
  await admin.captureScreen('state-loading', { isLoading: true });
  await page.route('**/admin/deals*', (route) => route.abort());
  await admin.openSection('Deals');
  await admin.captureScreen('state-error');
  await page.route('**/admin/cils*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await admin.openSection('CILs');
  await admin.captureScreen('state-empty');

  await admin.openSection('Payouts');
  await page.setViewportSize({ width: 1280, height: 720 });
  await admin.captureScreen('state-laptop');
  await admin.openSection('Overview');
  await page.setViewportSize({ width: 768, height: 900 });
  await admin.captureScreen('state-tablet');

  await page.setViewportSize({ width: 1440, height: 900 });
  await context.clearCookies();
  await page.reload();
  await admin.main.waitFor();
  await admin.captureScreen('sign-in');
  await admin.followLink('First time here');
  await admin.captureScreen('set-password');
});
