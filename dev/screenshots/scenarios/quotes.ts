import type { PageQuoteSummary, QuoteDetail } from '@moftah/api-client';

import { LONG_NAME, scenario } from '../scenario';

scenario('create quote', async ({ app }) => {
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Inventory'), 'tab');
  await app.fillField(app.t('inventory.searchPlaceholder'), 'C-11');
  await app.pressControl(/Azure Bay.*C-11/);
  await app.pressControl(app.t('unitDetail.createQuote'));
  await app.captureScreen('quotes-plan-with-extras');
  await app.pressControl(app.t('schedule.seeFull'));
  await app.captureScreen('quotes-schedule');
  await app.pressControl(app.t('common.done'));
  await app.pressControl(/10%/, 'radio');
  await app.captureScreen('quotes-plan');
  await app.pressControl(app.t('common.next'));
  await app.fillField(app.t('leadPicker.searchPlaceholder'), 'Mona');
  await app.captureScreen('quotes-client');
  await app.pressControl(/Mona Adel/, 'radio');
  await app.captureScreen('quotes-preview');

  await app.failRequests('/media');
  await app.page.evaluate('window.open = () => null');
  await app.pressControl(app.t('quote.sharePdf'));
  await app.captureScreen('quotes-upload-failed');

  await app.failRequests('/quotes');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(/./, 'radio');
  await app.captureScreen('quotes-preview-error');
  await app.stallRequests('/quotes');
  await app.pressControl(app.t('common.tryAgain'));
  await app.captureScreen('quotes-preview-loading');
});

scenario('my quotes', async ({ app }) => {
  const changes = { clientName: LONG_NAME, unitChange: 'repriced' } as const;
  await app.editResponses<PageQuoteSummary>('/quotes', (page) => ({
    ...page,
    items: page.items.map((quote, index) => (index === 1 ? { ...quote, ...changes } : quote)),
  }));
  await app.editResponses<QuoteDetail>(/^\/quotes\/./, (quote) => ({ ...quote, ...changes }));
  await app.openApp('broker');
  await app.pressControl(app.t('profile.title'));
  await app.pressControl(app.t('myQuotes.title'));
  await app.captureScreen('quotes-list');
  await app.pressControl(/Abdelrahman/);
  await app.captureScreen('quotes-detail');
  await app.pressControl(app.t('common.more'));
  await app.captureScreen('quotes-menu');
  await app.pressControl(app.t('quote.delete'));
  await app.captureScreen('quotes-delete');
  await app.pressControl(app.t('common.notNow'));
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('createQuote.title'));
  await app.captureScreen('quotes-unit');

  await app.editResponses('/quotes', () => ({ items: [], nextCursor: null }));
  await app.page.reload();
  await app.pressControl(app.t('profile.title'));
  await app.pressControl(app.t('myQuotes.title'));
  await app.captureScreen('quotes-empty');
  await app.setOffline(true);
  await app.fillField(app.t('myQuotes.searchPlaceholder'), 'Mona');
  await app.captureScreen('quotes-offline');
});
