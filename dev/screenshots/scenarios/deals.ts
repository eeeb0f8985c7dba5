import type { DealDetail, DealSummary, Earnings, PageDealSummary } from '@moftah/api-client';

import { LONG_NAME, scenario } from '../scenario';

function enlargeDeal<Deal extends DealSummary>(deal: Deal): Deal {
  return {
    ...deal,
    lead: { ...deal.lead, name: LONG_NAME },
    salePriceEgp: 987_654_000,
    ownShareEgp: 14_814_810,
    splits: deal.splits.map((split) => ({
      ...split,
      member: { ...split.member, fullName: LONG_NAME },
      amountEgp: 14_814_810,
    })),
  };
}

scenario('deals and earnings', async ({ app }) => {
  const { t } = app;
  await app.openApp('broker');
  await app.pressControl(t('tabs.Deals'), 'tab');
  await app.captureScreen('deals-list');

  await app.pressControl(/Heba Kamal/);
  await app.captureScreen('deals-detail');
  await app.scrollDown();
  await app.captureScreen('deals-detail-end');
  await app.pressControl(t('advanceStage.action', { stage: t('deal.stage.contract') }));
  await app.captureScreen('deals-advance');
  await app.pressControl(t('common.notNow'));
  await app.pressControl(t('payout.markInvoiced'));
  await app.captureScreen('deals-invoice');
  await app.pressControl(t('common.notNow'));
  await app.pressControl(t('common.more'));
  await app.captureScreen('deals-menu');
  await app.pressControl(t('cancelDeal.action'));
  await app.pressControl(t('cancelDeal.action'));
  await app.captureScreen('deals-cancel');
  await app.pressControl(t('cancelDeal.keep'));
  await app.pressControl(t('common.more'));
  await app.pressControl(t('salePrice.correct'));
  await app.fillField(t('salePrice.field'), '5000000');
  await app.captureScreen('deals-sale-price');
  await app.page.keyboard.press('Escape');

  await app.pressControl(t('dealSplit.addPartner'));
  await app.captureScreen('deals-partners');
  await app.pressControl(/Omar Mansour/);
  await app.fillField(t('dealSplit.field'), '20');
  await app.captureScreen('deals-split');
  await app.fillField(t('dealSplit.field'), '70');
  await app.captureScreen('deals-split-full');
  await app.pressControl(t('common.back'));
  await app.captureScreen('deals-discard');
  await app.pressControl(t('common.discard'));
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.back'));

  await app.pressControl(/Yara Selim/);
  await app.captureScreen('deals-partner-view');
  await app.pressControl(t('common.back'));
  await app.pressControl(new RegExp(`^${t('deal.stage.cancelled')} \\d`));
  await app.pressControl(/Adham Sabry/);
  await app.captureScreen('deals-cancelled');
  await app.pressControl(t('common.back'));

  await app.pressControl(new RegExp(`${t('payout.status.paid')}:`));
  await app.captureScreen('deals-earnings');
  await app.pressControl(/Maged Anwar/);
  await app.captureScreen('deals-paid');
  await app.pressControl(t('common.back'));
  await app.editResponses<PageDealSummary>('/payouts', () => ({ items: [], nextCursor: null }));
  await app.pressControl(t('payout.status.invoiced'));
  await app.scrollDown();
  await app.captureScreen('deals-earnings-empty');
});

scenario('start deal', async ({ app }) => {
  const { t } = app;
  await app.openApp('broker');
  await app.pressControl(t('tabs.Deals'), 'tab');
  await app.pressControl(t('dealList.newDeal'));
  await app.captureScreen('deals-start-unit');
  await app.fillField(t('inventory.searchPlaceholder'), 'T2-1407');
  await app.pressControl(/T2-1407/);
  await app.captureScreen('deals-start-client');
  await app.captureSheet(t('leadPicker.newLead'), 'deals-start-new-lead');
  await app.pressControl(/Mona Adel/, 'radio');
  await app.captureScreen('deals-start-protected');
  await app.pressControl(/T2-1407/);
  await app.fillField(t('inventory.searchPlaceholder'), 'B-204');
  await app.pressControl(/B-204/);
  await app.captureScreen('deals-start-price');
  await app.pressControl(t('common.next'));
  await app.captureScreen('deals-start-review');
});

scenario('deal states', async ({ app }) => {
  const { t } = app;
  const selectStage = (stage: DealSummary['stage']): Promise<void> =>
    app.pressControl(new RegExp(`^${t(`deal.stage.${stage}`)} \\d`));

  await app.editResponses<Earnings>('/earnings', (body) => ({ ...body, paidEgp: 114_814_810 }));
  await app.editResponses<PageDealSummary>('/deals', (page) => ({
    ...page,
    items: page.items.map(enlargeDeal),
  }));
  await app.editResponses<DealDetail>(/^\/deals\/[^/]+$/, (deal) => ({
    ...enlargeDeal(deal),
    actions: { ...deal.actions, unitConflict: 'sheet_changed' },
  }));
  await app.openApp('broker');
  await app.pressControl(t('tabs.Deals'), 'tab');
  await app.captureScreen('deals-list-long');
  await app.pressControl(/60 \/ 40/);
  await app.captureScreen('deals-detail-long');
  await app.pressControl(t('common.back'));

  await app.editResponses<PageDealSummary>('/deals', () => ({ items: [], nextCursor: null }));
  await selectStage('eoi');
  await app.captureScreen('deals-empty');
  await app.stallRequests('/deals');
  await selectStage('reservation');
  await app.captureScreen('deals-loading');
  await app.failRequests('/deals');
  await selectStage('contract');
  await app.page.getByText(t('common.tryAgain')).waitFor();
  await app.captureScreen('deals-error');
  await app.setOffline(true);
  await selectStage('closed');
  await app.captureScreen('deals-offline');
});
