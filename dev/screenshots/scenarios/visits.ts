import type { PageVisitSummary } from '@moftah/api-client';

import { LONG_NAME, scenario } from '../scenario';

const EMPTY_PAGE = { items: [], nextCursor: null };

scenario('book visit', async ({ app }) => {
  await app.openApp('broker');
  await app.pressControl(/Azure Bay/);
  await (await app.findControl(app.t('visitSlots.title'), 'heading')).waitFor();
  await app.scrollDown();
  await app.captureScreen('visits-project-slots');
  await app.pressControl(app.t('unitDetail.bookVisit'));
  await app.pressControl(app.t('common.change'));
  await app.captureScreen('visits-project');
  await app.fillField(app.t('catalog.searchPlaceholder'), 'Lotus Park');
  await app.pressControl(/Lotus Park/, 'radio');
  await app.page
    .getByRole('button', { name: /^\S+ \d+ \S+$/ })
    .nth(1)
    .click();
  await app.pressControl(/2:00/, 'radio');
  await app.captureScreen('visits-time');
  await app.pressControl(app.t('common.next'));
  await app.pressControl(/./, 'radio');
  await app.captureScreen('visits-confirm');

  await app.failRequests('/visits');
  await app.pressControl(app.t('bookVisit.confirm'));
  await app.captureScreen('visits-confirm-error');
  await app.editResponses(/visit-slots$/, () => EMPTY_PAGE);
  await app.pressControl(app.t('bookVisit.confirm'));
  await app.captureScreen('visits-slot-closed');
  await app.pressControl(app.t('bookVisit.chooseAnotherTime'));
  await app.captureScreen('visits-no-slots');
});

scenario('my visits', async ({ app }) => {
  const changes = {
    isCancellable: false,
    clientName: LONG_NAME,
    meetingPoint: 'The sales centre behind the clubhouse, through Gate 2 on North Teseen Street',
  };
  await app.editResponses<PageVisitSummary>('/visits', (page) => ({
    ...page,
    items: page.items.map((visit, index) => (index === 0 ? { ...visit, ...changes } : visit)),
  }));
  await app.openApp('broker');
  await app.pressControl(app.t('profile.title'));
  await app.pressControl(app.t('myVisits.title'));
  await app.captureScreen('visits-upcoming');
  await app.pressControl(/Azure Bay/);
  await app.captureScreen('visits-detail');
  await app.pressControl(app.t('visit.cancel'));
  await app.captureScreen('visits-cancel');
  await app.pressControl(app.t('visit.keep'));
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('myVisits.past.label'), 'tab');
  await app.captureScreen('visits-past');
  await app.pressControl(/Palm Terrace/);
  await app.captureScreen('visits-detail-cancelled');
  await app.pressControl(app.t('common.back'));
  await app.stallRequests(/^\/visits\/./);
  await app.pressControl(/Cedar Walk/);
  await app.captureScreen('visits-detail-loading');

  await app.editResponses('/visits', () => EMPTY_PAGE);
  await app.page.reload();
  await app.pressControl(app.t('profile.title'));
  await app.pressControl(app.t('myVisits.title'));
  await app.captureScreen('visits-empty');
});
