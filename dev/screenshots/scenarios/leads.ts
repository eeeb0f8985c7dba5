import type { LeadDetail, PageCilSummary, PageLeadListItem } from '@moftah/api-client';

import type { PreviewDriver } from '../PreviewDriver';
import { LONG_NAME, scenario } from '../scenario';

const LONG_FIELDS = {
  name: LONG_NAME,
  interest: 'A standalone villa with a private pool and a garden, close to an international school',
  budgetEgp: 185_000_000,
};

async function openLeads(app: PreviewDriver): Promise<void> {
  await app.openApp('broker');
  await app.pressControl(app.t('tabs.Leads'), 'tab');
}

async function openLead(app: PreviewDriver, name: string): Promise<void> {
  await app.fillField(app.t('leadPicker.searchPlaceholder'), name);
  await app.page.waitForResponse(/searchQuery=/);
  // Another scenario can add a newer lead of the same name.
  await app.page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

async function goBack(app: PreviewDriver, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index++) await app.pressControl(app.t('common.back'));
}

scenario('lead list and form', async ({ app }) => {
  // The lead typed below is refused on reconnect, so the demo data stays unchanged.
  await app.page.route('**/leads', (route) =>
    route.continue({ postData: route.request().postData()?.replace('+2010', '+20') }),
  );
  await openLeads(app);
  await app.captureScreen('leads-list');
  await app.fillField(app.t('leadPicker.searchPlaceholder'), 'zzz');
  await app.captureScreen('leads-no-results');
  await app.pressControl(app.t('leadPicker.newLead'));
  await app.captureScreen('leads-new');
  await app.pressControl(app.t('common.save'));
  await app.captureScreen('leads-new-invalid');
  await app.setOffline(true);
  await app.fillField(app.t('leadPicker.name'), 'Omar Zaki');
  await app.fillField(app.t('leadPicker.phone'), '01000000001');
  await app.captureScreen('leads-new-duplicate');
  await app.pressControl(app.t('common.save'));
  await app.captureScreen('leads-offline');
  await app.pressControl(/^Omar Zaki/);
  await app.captureScreen('leads-pending');
  await app.setOffline(false);
  await app.page.getByText(app.t('leadQueue.rejectedTitle')).waitFor();
  await app.captureScreen('leads-rejected');
  await app.captureSheet(app.t('leadQueue.discard'), 'leads-discard');
});

scenario('lead detail', async ({ app }) => {
  await openLeads(app);
  await openLead(app, 'Mona Adel');
  await app.captureScreen('leads-detail');
  await app.pressControl(new RegExp(`^${app.t('lead.statusLabel', { status: '' })}`));
  await app.captureScreen('leads-status');
  await app.page.keyboard.press('Escape');
  await app.pressControl(new RegExp(app.t('followUp.add')));
  await app.captureScreen('leads-follow-up');
  await app.page.keyboard.press('Escape');
  await app.scrollDown();
  await app.captureScreen('leads-timeline');
  await app.pressControl(/Prefers a garden view/);
  await app.captureScreen('leads-note');
  await app.captureSheet(app.t('leadNote.delete'), 'leads-note-delete');
  await goBack(app);
  await app.pressControl(app.t('common.more'));
  await app.pressControl(app.t('lead.edit'));
  await app.captureScreen('leads-edit');
});

scenario('CILs', async ({ app }) => {
  await openLeads(app);
  await openLead(app, 'Mona Adel');
  await app.pressControl(new RegExp(app.t('cil.headline.approved', { project: 'Lotus Park' })));
  await app.captureScreen('cils-approved');
  await app.pressControl(app.t('cil.withdraw'));
  await app.captureScreen('cils-withdraw');
  await app.pressControl(app.t('common.notNow'));
  await goBack(app);
  await app.pressControl(app.t('registerCil.title'));
  await app.pressControl(/./, 'radio');
  await app.captureScreen('cils-register');
  await app.fillField(app.t('catalog.searchPlaceholder'), 'Nile Gate');
  await app.pressControl(/Nile Gate/, 'radio');
  await app.captureScreen('cils-conflict');
  await goBack(app, 2);
  await openLead(app, 'Hany Tawfik');
  await app.pressControl(new RegExp(app.t('cil.status.rejected')));
  await app.captureScreen('cils-rejected');
  await goBack(app, 2);
  await app.pressControl(app.t('profile.title'));
  await app.pressControl(app.t('myCils.title'));
  await app.captureScreen('cils-active');
  await app.pressControl(/Khaled Al Mazrouei/);
  await app.captureScreen('cils-submitted');
  await goBack(app);
  await app.editResponses<PageCilSummary>('/cils', () => ({ items: [], nextCursor: null }));
  await app.pressControl(app.t('myCils.segments.past'), 'tab');
  await app.captureScreen('cils-empty');
});

scenario('long lead text', async ({ app }) => {
  await app.editResponses<PageLeadListItem>('/leads', (page) => ({
    ...page,
    items: page.items.map((lead) => ({ ...lead, ...LONG_FIELDS })),
  }));
  await app.editResponses<LeadDetail>(/^\/leads\/[^/]+$/, (lead) => ({ ...lead, ...LONG_FIELDS }));
  await openLeads(app);
  await app.captureScreen('leads-long-list');
  await app.pressControl(/^Abdelrahman/);
  await app.captureScreen('leads-long-detail');
});

scenario('lead list states', async ({ app }) => {
  await app.stallRequests(/^\/lead(s|-counts)$/);
  await openLeads(app);
  await app.captureScreen('leads-loading');
  await app.failRequests('/leads');
  await app.pressControl(app.t('lead.status.new'));
  await (await app.findControl(app.t('common.tryAgain'), 'button')).waitFor();
  await app.captureScreen('leads-error');
  await app.editResponses<PageLeadListItem>('/leads', () => ({ items: [], nextCursor: null }));
  await app.pressControl(app.t('common.tryAgain'));
  await app.captureScreen('leads-empty-status');
  await app.page.reload();
  await app.pressControl(app.t('tabs.Leads'), 'tab');
  await app.captureScreen('leads-empty');
});
