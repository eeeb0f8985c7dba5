import type { LeadMatchSummary } from '@moftah/api-client';

import type { PreviewDriver } from '../PreviewDriver';
import { LONG_PROJECT_NAME, scenario } from '../scenario';

const SUMMARY_PATH = /\/match-summary$/;

async function openLeadMatches(app: PreviewDriver, leadName: string): Promise<void> {
  await app.page.getByText(leadName, { exact: true }).filter({ visible: true }).last().click();
  await app.page
    .getByRole('heading', { name: app.t('leadMatches.title') })
    .evaluate((heading) => heading.scrollIntoView());
}

scenario('search by instalment and client mode', async ({ app }) => {
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Inventory'), 'tab');
  await app.fillField(app.t('inventory.searchPlaceholder'), 'lotus h20');
  await app.captureScreen('matching-badges');
  await app.pressControl(app.t('instalmentSearch.open'));
  await app.fillField(app.t('instalmentSearch.downPayment'), '700000');
  await app.fillField(app.t('instalmentSearch.monthlyInstalment'), '60000');
  await app.captureScreen('matching-payment-sheet');
  await app.page.getByRole('dialog').getByRole('button').last().click();
  await app.captureScreen('matching-results');
  await app.pressControl(app.t('filters.title'));
  await app.scrollDown();
  await app.captureScreen('matching-filters');
  await app.page.keyboard.press('Escape');
  await app.pressControl(app.t('savedSearch.saveToLead'));
  await app.captureScreen('matching-save');
  await app.pressControl(app.t('common.close'));
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.pressControl(app.t('clientMode.title'));
  await app.captureScreen('matching-client-units');
  await app.pressControl(/H-203/);
  await app.captureScreen('matching-client-unit');
  await app.scrollDown(520);
  await app.captureScreen('matching-price-history');
  await app.pressControl(app.t('common.back'));
  await app.pressControl(app.t('common.clearSearch'));
  await app.pressControl(app.t('inventory.catalog'), 'tab');
  await app.captureScreen('matching-client-catalog');
  await app.pressControl(app.t('clientMode.exit'));
  await app.captureScreen('matching-client-exit');
});

scenario('matches for a lead', async ({ app }) => {
  const goBack = (): Promise<void> => app.pressControl(app.t('common.back'));
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Leads'), 'tab');
  await openLeadMatches(app, 'Mona Adel');
  await app.captureScreen('matching-lead');
  await app.page
    .getByRole('button', { name: app.t('common.seeAll') })
    .last()
    .click();
  await app.captureScreen('matching-lead-all');
  await goBack();
  await app.pressControl(app.t('savedSearch.remove'));
  await app.captureScreen('matching-lead-remove');
  await app.pressControl(app.t('common.notNow'));
  await app.pressControl(app.t('savedSearch.edit'));
  await app.captureScreen('matching-lead-edit');
  await app.pressControl(app.t('tabs.Leads'), 'tab');
  await openLeadMatches(app, 'Youssef Samir');
  await app.captureScreen('matching-lead-no-criteria');
  await goBack();

  await app.editResponses<LeadMatchSummary>(SUMMARY_PATH, (summary) => ({
    ...summary,
    units: summary.units.with(0, {
      ...summary.units[0]!,
      projectName: LONG_PROJECT_NAME,
      priceEgp: 245_750_000,
    }),
  }));
  await openLeadMatches(app, 'Hany Tawfik');
  await app.captureScreen('matching-lead-budget');
  await goBack();
  await app.editResponses<LeadMatchSummary>(SUMMARY_PATH, (summary) => ({
    ...summary,
    units: [],
    totalCount: 0,
  }));
  await openLeadMatches(app, 'Karim Fathy');
  await app.captureScreen('matching-lead-empty');
  await goBack();
  await app.stallRequests(SUMMARY_PATH);
  await openLeadMatches(app, 'Dina Mourad');
  await app.captureScreen('matching-lead-loading');
  await goBack();
  await app.failRequests(SUMMARY_PATH);
  await openLeadMatches(app, 'Nadia Helmy');
  await app.page.getByText(app.t('leadMatches.loadFailed')).waitFor();
  await app.captureScreen('matching-lead-error');
  await goBack();
  await app.setOffline(true);
  await openLeadMatches(app, 'Sherif Lotfy');
  await app.captureScreen('matching-lead-offline');
});
