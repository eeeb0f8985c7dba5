import type { PageOfferSummary } from '@moftah/api-client';

import { LONG_NAME, scenario } from '../scenario';

scenario('network', async ({ app }) => {
  const { t } = app;
  await app.openApp('broker');
  await app.pressControl(t('tabs.Network'), 'tab');
  await app.captureScreen('network-board');
  await app.pressControl(/Cash buyer/);
  await app.captureScreen('network-offer');
  await app.pressControl(t('common.back'));
  await app.pressControl(/First-row chalet/);
  await app.captureScreen('network-request-sent');
  await app.pressControl(t('offer.withdrawRequest.action'));
  await app.captureScreen('network-withdraw');
  await app.pressControl(t('common.notNow'));
  await app.pressControl(t('common.back'));
  await app.scrollDown();
  await app.pressControl(/تاون هاوس كورنر/);
  await app.pressControl(t('offerRequest.pickUp'));
  await app.captureScreen('network-pick-up');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.back'));

  await app.pressControl(t('network.scope.mine'), 'tab');
  await app.captureScreen('network-mine');
  await app.pressControl(/Investor looking/);
  await app.captureScreen('network-requests');
  await app.captureSheet(t('offerRequest.decline'), 'network-decline');
  await app.captureSheet(t('offer.closeOffer.action'), 'network-close');
  await app.pressControl(t('offerRequest.accept'));
  await app.pressControl(t('offer.chooseClient'));
  await app.captureScreen('network-choose-client');
  await app.pressControl(/Karim Fathy/, 'radio');
  await app.captureScreen('network-accept');
  await app.pressControl(t('common.back'));
  await app.pressControl(t('common.back'));
  await app.pressControl(/Ground-floor retail/);
  await app.captureScreen('network-waiting');
  await app.captureSheet(t('offer.releaseSplit.action'), 'network-release');
  await app.pressControl(t('common.back'));
  await app.pressControl(/Family needs/);
  await app.captureScreen('network-matched');
  await app.pressControl(t('common.back'));

  await app.pressControl(t('postOffer.title'));
  await app.captureScreen('network-post');
  await app.pressControl(new RegExp(t('offer.chooseProject')));
  await app.fillField(t('catalog.searchPlaceholder'), 'Azure Bay');
  await app.captureScreen('network-choose-project');
  await app.pressControl(/Azure Bay/, 'radio');
  await app.pressControl(t('postOffer.submit'));
  await app.captureScreen('network-post-invalid');
});

scenario('long offer text', async ({ app }) => {
  await app.editResponses<PageOfferSummary>('/offers', (page) => ({
    ...page,
    items: page.items.map((offer) => ({
      ...offer,
      summary: `${offer.summary} `.repeat(5),
      poster: { ...offer.poster, fullName: LONG_NAME, firmName: LONG_NAME },
    })),
  }));
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Network'), 'tab');
  await app.captureScreen('network-long-text');
});

scenario('network states', async ({ app }) => {
  const { t } = app;
  await app.editResponses<PageOfferSummary>('/offers', () => ({ items: [], nextCursor: null }));
  await app.openApp('broker');
  await app.pressControl(t('tabs.Network'), 'tab');
  await app.captureScreen('network-empty');
  await app.pressControl(t('offer.kind.have_client'));
  await app.captureScreen('network-no-results');
  await app.stallRequests('/offers');
  await app.pressControl(t('offer.kind.have_unit'));
  await app.captureScreen('network-loading');
  await app.failRequests('/offers');
  await app.pressControl(t('network.scope.mine'), 'tab');
  await app.page.getByText(t('common.tryAgain')).waitFor();
  await app.captureScreen('network-error');
  await app.setOffline(true);
  await app.pressControl(t('common.all'));
  await app.captureScreen('network-offline');
});
