import { expect } from '@playwright/test';

import { PHOTO_PATH, test } from './fixtures';

test.beforeEach(async ({ admin, server }) => {
  const { id } = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  await admin.openPage(`/projects/${id}/photos`);
});

test('makes another uploaded photo the cover', async ({ admin }) => {
  await admin.chooseFiles([PHOTO_PATH, 'dev/photos/coast-1.webp']);
  const photoUrl = await admin.getGroup('Photo 2').getByAltText('Lotus Park').getAttribute('src');

  await admin.pressButton('Make cover');

  await expect(admin.getGroup('Photo 1').getByAltText('Lotus Park')).toHaveAttribute(
    'src',
    String(photoUrl),
  );
});

test('names the file that is not a photo', async ({ admin, page }) => {
  await admin.chooseFiles({
    name: 'brochure.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByRole('alert')).toHaveText('brochure.jpgChoose a JPEG, PNG or WebP photo.');
});

test('removes a photo', async ({ admin }) => {
  await admin.chooseFiles(PHOTO_PATH);

  await admin.pressButton('Remove');
  await admin.submitDialog('Remove');

  await expect(admin.main).toContainText('No photos yet');
});
