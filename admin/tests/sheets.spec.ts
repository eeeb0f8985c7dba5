import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { listUnits } from '@moftah/api-client';
import { expect } from '@playwright/test';

import type { ConsoleDriver } from './ConsoleDriver';
import { test as baseTest } from './fixtures';

const HEADER = 'Project,Unit Code,Area,Price,Status';
const UNIT_ROW = 'Lotus Park,B-204,145,4800000,Available';

const test = baseTest.extend<{ syncJob: void; sheetHost: { url: string; statusCode: number } }>({
  syncJob: [
    async ({ server }, provideFixture) => {
      let isRunning = true;
      async function runJobRepeatedly() {
        while (isRunning) await Promise.all([server.runJob('sync_due_sources'), setTimeout(300)]);
      }
      const completion = runJobRepeatedly();
      await provideFixture();
      isRunning = false;
      await completion;
    },
    { auto: true },
  ],
  sheetHost: async ({}, provideFixture) => {
    const sheetHost = { url: '', statusCode: 200 };
    const listener = createServer((_, response) =>
      response.writeHead(sheetHost.statusCode).end(`${HEADER}\n${UNIT_ROW}`),
    );
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    sheetHost.url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}/units.csv`;
    await provideFixture(sheetHost);
    listener.close();
  },
});

async function submitFile(admin: ConsoleDriver, rows: string[]) {
  await admin.chooseFiles({
    name: 'units.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([HEADER, ...rows].join('\n')),
  });
  await admin.submitDialog('Upload and review');
}

async function uploadSheet(admin: ConsoleDriver, rows: string[]) {
  await admin.pressButton('Upload file');
  await admin.selectOption('Developer', 'Orbit');
  await submitFile(admin, rows);
}

async function addLink(admin: ConsoleDriver, url: string) {
  await admin.pressButton('Add link');
  await admin.selectOption('Developer', 'Orbit');
  await admin.submitDialog('Add and sync', { Link: url });
}

async function applyImport(admin: ConsoleDriver) {
  await admin.pressButton('Apply 1 unit');
  await admin.submitDialog('Apply');
  await admin.main.getByText('Applied 1 unit').waitFor();
}

test.beforeEach(async ({ admin, server }) => {
  const developer = await server.callFactory('catalog/create_developer', { name: 'Orbit' });
  await server.callFactory('catalog/create_project', {
    developerId: developer.id,
    name: 'Lotus Park',
  });
  await admin.openPage('/sheets');
});

test('imports a sheet from a link', async ({ admin, sheetHost }) => {
  await addLink(admin, sheetHost.url);

  await expect(admin.getRow('B-204')).toContainText('New');
});

test('a failed sync appears on Overview with its cause', async ({ admin, sheetHost }) => {
  await addLink(admin, sheetHost.url);
  await admin.getRow('B-204').waitFor();
  await admin.followLink('Orbit');
  sheetHost.statusCode = 404;

  await admin.pressButton('Sync now');
  await admin.main.getByText('The last sync failed').waitFor();
  await admin.openSection('Overview');

  await expect(admin.getRow('Orbit')).toContainText(/Failing.*404/);
});

test('a new file previews its price changes first', async ({ admin }) => {
  await uploadSheet(admin, [UNIT_ROW]);
  await applyImport(admin);
  await admin.followLink('Orbit');

  await admin.pressButton('New file');
  await submitFile(admin, [
    'Lotus Park,A-101,90,3000000,Available',
    'Lotus Park,B-204,145,5000000,Available',
  ]);

  await expect(admin.getRow('Lotus Park').first().getByRole('cell')).toHaveText([
    'B-204',
    'Lotus Park',
    '+4.2%',
    '4,800,000',
    '5,000,000',
  ]);
});

test('a discarded import lists no unit', async ({ admin, server }) => {
  const { requestOptions } = await server.createMemberSession();
  await uploadSheet(admin, [UNIT_ROW]);

  await admin.pressButton('Discard');
  await admin.submitDialog('Discard');

  await expect(admin.getRow('Upload')).toContainText('Discarded');
  expect((await listUnits({}, requestOptions)).items).toEqual([]);
});

test('a row error names its cell and value', async ({ admin }) => {
  await uploadSheet(admin, [UNIT_ROW, 'Lotus Park,C-410,120,On request,Available']);

  await expect(admin.getRow('On request')).toContainText('D3');
});

test('maps an unknown name to an existing project', async ({ admin }) => {
  await uploadSheet(admin, ['LP Phase 2,B-204,145,4800000,Available']);

  await admin.selectOption('Existing project', 'Lotus Park', admin.getGroup('LP Phase 2'));

  await expect(admin.getRow('B-204')).toContainText('Lotus Park');
});

test('maps an unknown status', async ({ admin, server }) => {
  const { requestOptions } = await server.createMemberSession();
  await uploadSheet(admin, ['Lotus Park,B-204,145,4800000,Green light']);

  await admin.selectOption('Meaning', 'Available', admin.getGroup('Green light'));
  await applyImport(admin);

  expect((await listUnits({}, requestOptions)).items).toMatchObject([
    { code: 'B-204', status: 'available' },
  ]);
});

test('renaming a sheet keeps its link', async ({ admin, sheetHost, page }) => {
  await addLink(admin, sheetHost.url);
  await admin.main.getByText('Applied 1 unit').waitFor();
  await admin.followLink('Orbit');

  await admin.chooseAction('Availability', 'Edit sheet');
  await admin.submitDialog('Save', { 'Sheet name': 'Phase 2' });

  await page.getByRole('heading', { name: 'Phase 2' }).waitFor();
  await expect(admin.main).toContainText(sheetHost.url);
});

test('retiring a sheet unlists its units', async ({ admin, server, sheetHost }) => {
  const { requestOptions } = await server.createMemberSession();
  await addLink(admin, sheetHost.url);
  await admin.main.getByText('Applied 1 unit').waitFor();
  await admin.followLink('Orbit');

  await admin.chooseAction('Availability', 'Retire sheet');
  await admin.submitDialog('Retire sheet');

  expect((await listUnits({}, requestOptions)).items).toEqual([]);
});
