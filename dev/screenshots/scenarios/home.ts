import type { HomeSummary, PageNotificationSummary } from '@moftah/api-client';

import { LONG_NAME, LONG_PROJECT_NAME, scenario } from '../scenario';

scenario('home', async ({ app }) => {
  await app.openApp('broker');
  await app.page.getByText(app.t('home.openLeads')).waitFor();
  await app.captureScreen('home');
  await app.scrollDown();
  await app.page.evaluate('pushControls.receiveNotification()');
  await app.captureScreen('home-banner');
  await app.pressControl(app.t('notifications.dismiss'));

  await app.pressControl(app.t('search.title'));
  await app.captureScreen('search');
  await app.fillField(app.t('search.placeholder'), 'lot');
  await app.captureScreen('search-results');
  await app.pressControl(app.t('search.scopes.units'));
  await app.captureScreen('search-units');
  await app.fillField(app.t('search.placeholder'), 'zzz');
  await app.captureScreen('search-no-results');
  await app.pressControl(app.t('common.back'));

  await app.pressControl(new RegExp(`^${app.t('notifications.title')}`));
  await app.captureScreen('notifications');
  await app.editResponses<PageNotificationSummary>('/notifications', () => ({
    items: [],
    nextCursor: null,
  }));
  await app.pressControl(app.t('notifications.unread'));
  await app.captureScreen('notifications-no-unread');
  await app.pressControl(app.t('push.settingsTitle'));
  await app.page.evaluate('pushControls.denyPermission()');
  await app.captureScreen('notification-settings-denied');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('common.back'));
  await app.setOffline(true);
  await app.captureScreen('home-offline');
});

scenario('home of a new partner', async ({ app }) => {
  await app.editResponses<HomeSummary>('/home', () => ({
    hotLaunches: [],
    openLeadCount: 0,
    activeDealCount: 0,
    pendingPayoutEgp: 0,
    invoicedPayoutEgp: 0,
    visits: [],
    followUps: [],
    dueFollowUpCount: 0,
    recentUpdates: [],
    milestones: { hasLead: false, hasCil: false, hasQuote: false, hasDeal: false },
  }));
  await app.editResponses(/^\/notifications/, () => ({
    items: [],
    nextCursor: null,
    unreadCount: 0,
  }));
  await app.openApp('individual');
  await app.page.getByText(app.t('push.promptTitle')).waitFor();
  await app.captureScreen('push-prompt');
  await app.pressControl(app.t('push.allow'));
  await app.captureScreen('home-new-member');
  await app.pressControl(app.t('notifications.title'));
  await app.captureScreen('notifications-empty');
  await app.pressControl(app.t('push.settingsTitle'));
  await app.captureScreen('notification-settings');
});

scenario('home with long text', async ({ app }) => {
  await app.editResponses<HomeSummary>('/home', (home) => ({
    ...home,
    hotLaunches: home.hotLaunches.map((launch) => ({
      ...launch,
      name: LONG_PROJECT_NAME,
      thumbnailUrl: null,
    })),
    openLeadCount: 12_480,
    pendingPayoutEgp: 123_456_789,
    invoicedPayoutEgp: 100_000_000,
    visits: [
      {
        id: 'visit',
        startsAt: new Date().toISOString(),
        projectName: 'Lotus Park',
        leadName: LONG_NAME,
        leadPhone: '+201000000001',
      },
    ],
  }));
  await app.openApp('broker');
  await app.page.getByText(app.t('home.openLeads')).waitFor();
  await app.captureScreen('home-long-text');
});

scenario('home failure', async ({ app }) => {
  await app.failRequests('/home');
  await app.openApp('broker');
  await app.page.getByText(app.t('common.loadFailedTitle')).waitFor();
  await app.captureScreen('home-error');
  await app.stallRequests('/home');
  await app.pressControl(app.t('common.tryAgain'));
  await app.captureScreen('home-loading');
});
