import path from 'node:path';
import { type Page, test as baseTest } from '@playwright/test';

import { startServerProcess } from '../../test/serverProcess';
import { PASSWORD, TestServer } from '../../test/TestServer';
import { ConsoleDriver } from './ConsoleDriver';

export const CONSOLE_DIRECTORY = path.resolve('admin/dist');
export const PHOTO_PATH = 'dev/photos/villa-1.webp';
export const ADMIN_EMAIL = 'salma@example.com';

interface TestFixtures {
  /** The real server, with an empty database. */
  server: TestServer;
  admin: ConsoleDriver;
  /** A second admin, in a browser context of their own. */
  otherAdmin: ConsoleDriver;
}

async function createAdminDriver(
  server: TestServer,
  page: Page,
  email: string,
): Promise<ConsoleDriver> {
  await server.callFactory('members/create_admin', { email });
  const driver = new ConsoleDriver(page, server.url);
  await driver.createSession({ email, password: PASSWORD });
  return driver;
}

export const test = baseTest.extend<TestFixtures, { serverUrl: string }>({
  // Far from Cairo, so that a time shown or entered in the browser's zone fails a test.
  timezoneId: 'America/Los_Angeles',
  viewport: { width: 1440, height: 900 },
  serverUrl: [
    async ({}, provideFixture) => {
      process.env.MOFTAH_CONSOLE_DIRECTORY = CONSOLE_DIRECTORY;
      process.env.MOFTAH_SHEET_ALLOWED_HOSTS = '["127.0.0.1"]';
      const { url, stop } = await startServerProcess();
      await provideFixture(url);
      await stop();
    },
    { scope: 'worker' },
  ],
  server: async ({ serverUrl }, provideFixture) => {
    const server = new TestServer(serverUrl);
    await server.resetState();
    await provideFixture(server);
  },
  admin: async ({ server, page }, provideFixture) => {
    await provideFixture(await createAdminDriver(server, page, ADMIN_EMAIL));
  },
  otherAdmin: async ({ server, browser }, provideFixture) => {
    const page = await browser.newPage();
    await provideFixture(await createAdminDriver(server, page, 'adel@example.com'));
    await page.close();
  },
});

/** Delivers the queued mail, and returns the text of the messages to recipient. */
export async function readMail(server: TestServer, recipient: string): Promise<string[]> {
  await server.runJob('deliver_mail');
  const messages = await server.listMail();
  return messages
    .filter((message) => message.recipient.includes(recipient))
    .map(({ text }) => text);
}

export function findMailedCode(mailText: string): string {
  return /\b\d{8}\b/.exec(mailText)?.[0] ?? '';
}
