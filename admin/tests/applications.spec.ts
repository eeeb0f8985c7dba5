import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { subMinutes } from 'date-fns';

import { PHOTO_PATH, readMail, test as baseTest } from './fixtures';

const APPLICANT = { fullName: 'Mariam Zaki', email: 'mariam@example.com' };

const test = baseTest.extend<{ applicationPath: string }>({
  applicationPath: async ({ server, request }, provideFixture) => {
    const file = { name: 'id.webp', mimeType: 'image/webp', buffer: readFileSync(PHOTO_PATH) };
    const upload = await request.post(`${server.url}/media`, {
      multipart: { file, purpose: 'application_document' },
    });
    const { id } = await server.callFactory('applications/create_application', {
      ...APPLICANT,
      documentId: (await upload.json()).id,
    });
    await provideFixture(`/applications/${id}`);
  },
});

test('lists applications oldest first, with the time left of the 48 hours', async ({
  admin,
  server,
  page,
}) => {
  for (const ageHours of [7.5, 50.5]) {
    await server.callFactory('applications/create_application', {
      submittedAt: subMinutes(new Date(), ageHours * 60),
    });
  }

  await admin.openPage('/applications');

  await expect(page.getByRole('row')).toContainText(['2 hours overdue', '40 hours left']);
});

test('shows the ID photo', async ({ admin, applicationPath, page }) => {
  await admin.openPage(applicationPath);

  await expect(page.getByRole('img', { name: 'Document of Mariam Zaki' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('approval creates an invited member', async ({ admin, applicationPath }) => {
  await admin.openPage(applicationPath);

  await admin.pressButton('Approve');
  await admin.submitDialog('Approve');
  await admin.openSection('Members');

  await expect(admin.getRow('Mariam Zaki')).toContainText('Invited');
});

test('rejection mails the reason', async ({ admin, applicationPath, server }) => {
  await admin.openPage(applicationPath);

  await admin.pressButton('Reject');
  await admin.submitDialog('Reject', { Reason: 'The license has expired.' });

  expect(await readMail(server, APPLICANT.email)).toEqual([
    expect.stringContaining('The license has expired.'),
  ]);
});

test('the second of two deciding admins is told of the first decision', async ({
  admin,
  otherAdmin,
  applicationPath,
}) => {
  await otherAdmin.openPage(applicationPath);
  await otherAdmin.pressButton('Reject');
  await otherAdmin.fillFields({ Reason: 'Unreadable photo' });
  await admin.openPage(applicationPath);
  await admin.pressButton('Approve');
  await admin.submitDialog('Approve');

  await otherAdmin.pressButton('Reject', otherAdmin.dialog);

  await expect(otherAdmin.page.getByRole('alert')).toHaveText(
    'Another admin has already decided this application.',
  );
  await expect(otherAdmin.main).toContainText('Approved');
});
