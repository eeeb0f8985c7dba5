import type { MemberProfile } from '@moftah/api-client';

import type { PreviewDriver } from '../PreviewDriver';
import { scenario } from '../scenario';

type SettingsRoute = 'ProfileDetails' | 'FirmLogo' | 'ChangePassword' | 'DeleteAccount';

async function captureRoute(app: PreviewDriver, route: SettingsRoute, name: string): Promise<void> {
  await app.pressControl(app.t(`profile.routes.${route}`));
  await app.captureScreen(name);
  await app.pressControl(app.t('common.back'));
}

async function captureSheet(app: PreviewDriver, rowTitle: string, name: string): Promise<void> {
  await app.pressControl(new RegExp(`^${rowTitle}`));
  await app.captureScreen(name);
  await app.page.keyboard.press('Escape');
}

scenario('profile', async ({ app }) => {
  await app.openApp('broker');
  await app.pressControl(app.t('profile.title'));
  await app.captureScreen('profile');
  await captureRoute(app, 'ProfileDetails', 'profile-details');
  await captureRoute(app, 'FirmLogo', 'profile-logo');
  await captureRoute(app, 'ChangePassword', 'profile-password');
  await captureRoute(app, 'DeleteAccount', 'profile-deletion');
  await app.scrollDown();
  await app.captureScreen('profile-end');
  await captureSheet(app, app.t('profile.language'), 'profile-language');
  await captureSheet(app, app.t('profile.signOut'), 'profile-sign-out');
  await app.stallRequests('/support');
  await captureSheet(app, app.t('support.title'), 'profile-state-support-loading');

  await app.pressControl(app.t('profile.routes.FirmLogo'));
  await captureSheet(app, app.t('firmLogo.remove'), 'profile-state-remove-logo');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('profile.routes.DeleteAccount'));
  await captureSheet(app, app.t('deleteAccount.request'), 'profile-state-confirm-deletion');
});

scenario('profile with long names, no logo and a deletion request', async ({ app }) => {
  await app.editResponses<MemberProfile>('/me', (member) => ({
    ...member,
    language: app.language,
    fullName: 'Abdelrahman Mohamed Abdelaziz El Sayed Ibrahim El Sharkawy',
    firmName: 'Greater Cairo Real Estate Marketing and Investment Consultants',
    logoUrl: null,
    deletionRequestedAt: member.createdAt,
  }));
  await app.openApp('broker');
  await app.pressControl(app.t('profile.title'));
  await app.captureScreen('profile-state-long-names');
  await captureRoute(app, 'DeleteAccount', 'profile-state-deletion-requested');
  await app.setOffline(true);
  await captureRoute(app, 'FirmLogo', 'profile-state-no-logo-offline');
});
