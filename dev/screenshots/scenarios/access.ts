import { randomUUID } from 'node:crypto';
import type { ApplicationProgress } from '@moftah/api-client';

import accounts from '../../accounts.json';
import type { PreviewDriver } from '../PreviewDriver';
import { LONG_NAME, scenario } from '../scenario';

async function reopenApplication(
  app: PreviewDriver,
  changes: Partial<ApplicationProgress>,
): Promise<void> {
  await app.editResponses<ApplicationProgress>('/applications/status', (application) => ({
    ...application,
    reviewedAt: application.submittedAt,
    ...changes,
  }));
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('welcome.viewApplication'));
}

scenario('welcome, sign in and password reset', async ({ app }) => {
  const { email, password } = accounts.find(({ role }) => role === 'suspended')!;
  await app.openApp();
  await app.page.getByRole('heading').waitFor();
  await app.captureScreen('access-welcome');
  await app.pressControl(app.t('signIn.title'));
  await app.captureScreen('access-sign-in');
  await app.fillField(app.t('signIn.email'), email);
  await app.fillField(app.t('signIn.password'), password);
  await app.pressControl(app.t('signIn.title'));
  await app.captureScreen('access-sign-in-suspended');
  await app.pressControl(app.t('support.title'));
  await app.captureScreen('access-support');
  await app.page.keyboard.press('Escape');

  await app.pressControl(app.t('signIn.haveInvitation'));
  await app.captureScreen('access-invitation');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('signIn.forgotPassword'));
  await app.captureScreen('access-reset');
  await app.pressControl(app.t('resetPassword.submit'));
  await app.captureScreen('access-set-password');
  await app.fillField(app.t('setPassword.code'), '12345678');
  await app.fillField(app.t('setPassword.newPassword'), password);
  await app.pressControl(app.t('setPassword.submit'));
  await app.captureScreen('access-set-password-error');
});

scenario('application', async ({ app }) => {
  await app.openApp();
  await app.pressControl(app.t('apply.title'));
  await app.captureScreen('apply-empty');
  await app.pressControl(app.t('apply.submit'));
  await app.scrollDown();
  await app.captureScreen('apply-errors');

  await app.fillField(app.t('membership.fullName'), 'Hala Mostafa');
  await app.fillField(app.t('membership.phone'), '01001234567');
  await app.fillField(app.t('signIn.email'), `hala.${randomUUID().slice(0, 4)}@example.com`);
  await app.fillField(app.t('membership.licenseNo'), 'EG-52871');
  await app.pressControl(app.t('apply.addPhoto'));
  await app.pressControl(app.t('photoPicker.camera.action'));
  await app.captureScreen('apply-camera-denied');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(app.t('photoPicker.library.action'));
  await (await fileChooser).setFiles('dev/photos/offices-1.webp');

  await app.setOffline(true);
  await app.pressControl(app.t('apply.submit'));
  await app.scrollDown();
  await app.captureScreen('apply-offline');
  await app.setOffline(false);
  await app.stallRequests('/applications');
  await app.pressControl(app.t('common.tryAgain'));
  await app.captureScreen('apply-uploading');
  await app.page.unrouteAll();

  await app.page.getByText(app.t('application.pending.headline')).waitFor();
  await app.captureScreen('apply-status-pending');
  await reopenApplication(app, { status: 'approved' });
  await app.captureScreen('apply-status-approved');
  await reopenApplication(app, {
    status: 'rejected',
    fullName: LONG_NAME,
    rejectionReason: 'The license in the photo has expired. Apply again with the renewed one.',
  });
  await app.captureScreen('apply-status-rejected');
});
