import type { MemberProfile } from '@moftah/api-client';

import type { PreviewDriver } from '../PreviewDriver';
import { LONG_NAME, scenario } from '../scenario';

type SettingsRoute = 'ProfileDetails' | 'FirmLogo' | 'ChangePassword' | 'DeleteAccount';

async function captureRoute(app: PreviewDriver, route: SettingsRoute, name: string): Promise<void> {
  await app.pressControl(app.t(`profile.routes.${route}`));
  await app.captureScreen(name);
  await app.pressControl(app.t('common.back'));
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
  await app.captureSheet(new RegExp(app.t('profile.language')), 'profile-language');
  await app.captureSheet(app.t('profile.signOut'), 'profile-sign-out');
  await app.stallRequests('/support');
  await app.captureSheet(app.t('support.title'), 'profile-state-support-loading');

  await app.pressControl(app.t('profile.routes.FirmLogo'));
  await app.captureSheet(app.t('firmLogo.replace'), 'profile-state-logo-source');
  await app.captureSheet(app.t('firmLogo.remove'), 'profile-state-remove-logo');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('profile.routes.DeleteAccount'));
  await app.captureSheet(app.t('deleteAccount.request'), 'profile-state-confirm-deletion');
});

scenario('profile with long names, no logo and a deletion request', async ({ app }) => {
  await app.editResponses<MemberProfile>('/me', (member) => ({
    ...member,
    language: app.language,
    fullName: LONG_NAME,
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
