/** The error and loading states of the screens that their feature's scenario shows only loaded. */
import type { PreviewDriver } from '../PreviewDriver';
import { scenario } from '../scenario';

/** Captures the screen that openScreen opens while requests to path fail, then while they stall. */
async function captureStates(
  app: PreviewDriver,
  name: string,
  path: string | RegExp,
  openScreen: () => Promise<void>,
): Promise<void> {
  await app.failRequests(path);
  await openScreen();
  await (await app.findControl(app.t('common.tryAgain'), 'button')).waitFor();
  await app.captureScreen(`${name}-error`);
  await app.stallRequests(path);
  await app.pressControl(app.t('common.tryAgain'));
  await app.captureScreen(`${name}-loading`);
}

scenario('detail screens', async ({ app }) => {
  const details = [
    { name: 'unit-detail', tab: 'Inventory', path: /^\/units\/./, card: /New Capital/ },
    { name: 'deals-detail', tab: 'Deals', path: /^\/deals\/./, card: /Dina Mourad/ },
    { name: 'network-offer', tab: 'Network', path: /^\/offers\/./, card: /Cash buyer/ },
    { name: 'leads-detail', tab: 'Leads', path: /^\/leads\/[^/]+(\/timeline)?$/, card: /^Karim/ },
  ] as const;
  await app.openApp('broker');
  for (const { name, tab, path, card } of details) {
    await app.pressControl(app.t(`tabs.${tab}`), 'tab');
    await captureStates(app, name, path, () => app.pressControl(card));
    await app.pressControl(app.t('common.back'));
  }
});

scenario('lists under Profile', async ({ app }) => {
  const lists = [
    { name: 'deals-earnings', title: 'earnings.title', path: /^\/(earnings|payouts)$/ },
    { name: 'quotes-list', title: 'myQuotes.title', path: '/quotes' },
    { name: 'visits-list', title: 'myVisits.title', path: '/visits' },
    { name: 'cils-list', title: 'myCils.title', path: '/cils' },
  ] as const;
  await app.openApp('broker');
  await app.pressControl(app.t('profile.title'));
  for (const { name, title, path } of lists) {
    await captureStates(app, name, path, () => app.pressControl(app.t(title)));
    await app.pressControl(app.t('common.back'));
  }
});

scenario('catalog, notifications and search', async ({ app }) => {
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Inventory'), 'tab');
  await captureStates(app, 'catalog', '/projects', () =>
    app.pressControl(app.t('inventory.catalog'), 'tab'),
  );
  await captureStates(app, 'notifications', '/notifications', () =>
    app.pressControl(new RegExp(`^${app.t('notifications.title')}`)),
  );
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('search.title'));
  await captureStates(app, 'search', /^\/(leads|projects|units)$/, () =>
    app.fillField(app.t('search.placeholder'), 'lotus'),
  );
  await app.setOffline(true);
  await app.fillField(app.t('search.placeholder'), 'azure');
  await app.captureScreen('search-offline');
});
