import { listProjects } from '@moftah/api-client';
import { expect } from '@playwright/test';

import { PHOTO_PATH, test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  const { id } = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  await admin.openPage(`/projects/${id}`);
});

test('adds a project', async ({ admin, page }) => {
  await admin.openSection('Projects');

  await admin.pressButton('Add project');
  await admin.selectOption('Developer', 'Developer');
  await admin.submitDialog('Save', {
    Name: 'Nile Gate',
    City: 'New Capital',
    'Commission rate': '3',
  });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Nile Gate');
});

test('changes the commission rate', async ({ admin }) => {
  await admin.pressButton('Edit details');
  await admin.submitDialog('Save', { 'Commission rate': '٤٫٣٥' });

  await expect(admin.getGroup('Commission')).toContainText('4.35%');
});

test('refuses an ambiguous rate instead of reading 2,5 as 25', async ({ admin }) => {
  await admin.pressButton('Edit details');

  await admin.fillFields({ 'Commission rate': '2,5' });
  await admin.pressButton('Save', admin.dialog);

  await expect(admin.dialog.getByLabel('Commission rate')).toHaveAccessibleDescription(
    /Enter a number, such as 2\.5/,
  );
});

test('a published launch reaches members', async ({ admin, server }) => {
  const { requestOptions } = await server.createMemberSession();

  await admin.pressButton('Publish launch');
  await admin.submitDialog('Publish');

  expect((await listProjects({}, requestOptions)).items).toMatchObject([
    { name: 'Lotus Park', isHotLaunch: true },
  ]);
});

test('ends a launch', async ({ admin }) => {
  await admin.pressButton('Publish launch');
  await admin.submitDialog('Publish');

  await admin.pressButton('End launch');
  await admin.submitDialog('End launch');

  await expect(admin.main.getByRole('button', { name: 'Publish launch' })).toBeVisible();
});

test('makes another uploaded photo the cover', async ({ admin, page }) => {
  await page.getByRole('tab', { name: 'Photos' }).click();
  await admin.chooseFiles([PHOTO_PATH, 'dev/photos/coast-1.webp']);
  const photoUrl = await admin.getGroup('Photo 2').getByAltText('Lotus Park').getAttribute('src');

  await admin.pressButton('Make cover');

  await expect(admin.getGroup('Photo 1').getByAltText('Lotus Park')).toHaveAttribute(
    'src',
    String(photoUrl),
  );
});

test('names the file that is not a photo', async ({ admin, page }) => {
  await page.getByRole('tab', { name: 'Photos' }).click();

  await admin.chooseFiles({
    name: 'brochure.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByRole('alert')).toHaveText('brochure.jpgChoose a JPEG, PNG or WebP photo.');
});

test('previews the schedule of an unsaved plan', async ({ admin, page }) => {
  await page.getByRole('tab', { name: 'Payment plans' }).click();
  await admin.pressButton('Add plan');

  await admin.fillFields({
    'Down payment': '10',
    Years: '8',
    'Sample schedule for a price of': '4,000,000',
  });

  await expect(admin.dialog).toContainText('EGP 400,000 down, 32 instalments of EGP 112,500');
});

test('saves a plan with a payment on delivery', async ({ admin, page }) => {
  await page.getByRole('tab', { name: 'Payment plans' }).click();
  await admin.pressButton('Add plan');

  await admin.pressButton('Add extra payment', admin.dialog);
  await admin.submitDialog('Save plan', { 'Plan name': 'Flexible', 'Extra payment': '8' });

  await expect(admin.getRow('Flexible')).toContainText('8% on delivery');
});
