import { screen, waitFor } from '@testing-library/react-native';

import { createQuoteRecords } from '@test/quoteRecords';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function createLeadWithSearch() {
  const records = await createQuoteRecords(server);
  await server.callFactory('alerts/create_saved_search', {
    leadId: records.ids.leadId,
    downPaymentMax: 500_000,
  });
  return records;
}

async function openLead() {
  await openTab('Leads');
  await pressControl(/^(?!Call|WhatsApp).*Mona Adel/);
}

async function applyMonthlyLimit() {
  await pressControl('Filters');
  await fillField('Per month', '60000');
  await pressControl('Show 1 unit');
}

test('a lead without a saved search shows the units within its budget', async () => {
  const { session } = await createQuoteRecords(server, { lead: { budgetEgp: 4_500_000 } });
  await renderApp({ session });

  await openLead();

  expect(await screen.findByText('A-112 · New Cairo')).toBeOnTheScreen();
});

test('filters saved from Inventory appear on the lead', async () => {
  await renderApp(await createQuoteRecords(server));
  await openTab('Inventory');
  await applyMonthlyLimit();

  await pressControl('Save to a lead');
  await pressControl(/Mona Adel/, 'radio');

  expect(await screen.findByText('60,000 a month · Available')).toBeOnTheScreen();
});

test('editing a saved search keeps its other filters', async () => {
  await renderApp(await createLeadWithSearch());
  await openLead();

  await pressControl('Edit search');
  await applyMonthlyLimit();
  await pressControl('Save search');

  expect(await screen.findByText('500,000 down · 60,000 a month · Available')).toBeOnTheScreen();
});

test('one tap on a match creates the quote for that client', async () => {
  const { sharedDocuments } = (await renderApp(await createLeadWithSearch())).services.documents;
  await openLead();

  await pressControl('Quote A-112');
  await pressControl('Share PDF');

  await waitFor(() => expect(sharedDocuments[0]?.html).toContain('Mona Adel'));
});

test('removing the saved search offers to choose filters again', async () => {
  await renderApp(await createLeadWithSearch());
  await openLead();

  await pressControl('Remove search');
  await pressControl('Remove search');

  expect(await screen.findByRole('button', { name: 'Choose filters' })).toBeOnTheScreen();
});

test('Choose filters opens the filter sheet', async () => {
  const session = await server.createMemberSession();
  await server.callFactory('leads/create_lead', { ownerId: session.member.id, name: 'Mona Adel' });
  await renderApp({ session });
  await openLead();

  await pressControl('Choose filters');

  expect(await screen.findByRole('heading', { name: 'Filters' })).toBeOnTheScreen();
});

test('See all lists the matches that Lead detail has no room for', async () => {
  const { session, projectId } = await createLeadWithSearch();
  for (const priceEgp of [1_000_000, 2_000_000, 3_000_000]) {
    await server.callFactory('inventory/create_unit', { projectId, priceEgp });
  }
  await renderApp({ session });
  await openLead();

  await pressControl('See all 4');

  expect(await screen.findByText('EGP 1,000,000')).toBeOnTheScreen();
});

test('an alert opens the lead with its new match', async () => {
  const { session, projectId } = await createLeadWithSearch();
  await server.callFactory('alerts/create_released_unit', { projectId, code: 'N-1' });
  await server.runJob('send_unit_alerts');
  await renderApp({ session });

  await pressControl(/New matches for Mona Adel/);

  expect(await screen.findByRole('button', { name: 'Quote N-1' })).toBeOnTheScreen();
});
