import { readFileSync, writeFileSync } from 'node:fs';
import { listUnits, setMemberPassword } from '@moftah/api-client';
import { expect, test as baseTest } from '@playwright/test';

import { startServerModule } from '../../test/serverProcess';
import { PASSWORD } from '../../test/TestServer';
import { ConsoleDriver } from './ConsoleDriver';
import { ADMIN_EMAIL, CONSOLE_DIRECTORY, findMailedCode } from './fixtures';

const MEMBER_EMAIL = 'nour@example.com';

const test = baseTest.extend<{ installation: { url: string; readMailedCode: () => string } }>({
  installation: [
    async ({}, provideFixture, testInfo) => {
      const mailPath = testInfo.outputPath('mail.txt');
      writeFileSync(mailPath, '');
      const { url, stop } = await startServerModule('tests.support.installation', [
        ADMIN_EMAIL,
        PASSWORD,
        mailPath,
        CONSOLE_DIRECTORY,
      ]);
      await provideFixture({
        url,
        readMailedCode: () => findMailedCode(readFileSync(mailPath, 'utf8')),
      });
      await stop();
    },
    { timeout: 180_000 },
  ],
});

test("from an empty database, an uploaded sheet's units reach a member", async ({
  installation,
  page,
}) => {
  test.slow();
  const admin = new ConsoleDriver(page, installation.url);

  await test.step('sign in as the admin that `moftah create-admin` made', async () => {
    await admin.openPage('');
    await admin.fillFields({ Email: ADMIN_EMAIL, Password: PASSWORD }, admin.main);
    await admin.pressButton('Sign in');
  });

  await test.step('add a developer', async () => {
    await admin.openSection('Developers');
    await admin.pressButton('Add developer');
    await admin.submitDialog('Save', { Name: 'Orbit' });
  });

  await test.step('upload its sheet and choose the price column', async () => {
    await admin.openSection('Sheets');
    await admin.pressButton('Upload file');
    await admin.selectOption('Developer', 'Orbit');
    await admin.chooseFiles('server/tests/sheets/cases/grouped-report.xlsx');
    await admin.submitDialog('Upload and review');
    await admin.selectOption('Price', 'Final Total Unit Price', admin.main);
  });

  await test.step('create its projects and apply the import', async () => {
    for (const projectName of ['Cedar Walk', 'Nile Gate']) {
      await admin.pressButton('Create', admin.getGroup(projectName));
      await admin.submitDialog('Create project', { City: 'New Cairo', 'Commission rate': '2.5' });
    }
    await admin.pressButton('Apply 3 units');
    await admin.submitDialog('Apply');
    await expect(admin.main).toContainText('Applied 3 units');
  });

  await test.step('invite a member', async () => {
    await admin.openSection('Members');
    await admin.pressButton('Add member');
    await admin.submitDialog('Add and invite', {
      'Full name': 'Nour Salem',
      Email: MEMBER_EMAIL,
      Mobile: '01000000100',
      'Licence number': 'EG-1',
    });
    await expect.poll(installation.readMailedCode).not.toBe('');
  });

  const baseURL = installation.url;
  const { token } = await setMemberPassword(
    { email: MEMBER_EMAIL, code: installation.readMailedCode(), password: PASSWORD },
    { baseURL },
  );
  const { items } = await listUnits({}, { baseURL, headers: { Authorization: `Bearer ${token}` } });

  expect(
    items.map(({ projectName, code, priceEgp }) => [projectName, code, priceEgp]).sort(),
  ).toEqual([
    ['Cedar Walk', 'CW-TH-08', 7_900_000],
    ['Cedar Walk', 'CW-TW-02', 17_193_458],
    ['Nile Gate', 'NG-01-G3', 9_230_000],
  ]);
});
