import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { buildQueuedLead, saveQueuedLead } from '@/lib/leadQueueStorage';
import { buildProxyAdapter, interceptLeadRequests } from '@test/leadFaults';
import { fillNewLead } from '@test/leads';
import { createQuoteRecords } from '@test/quoteRecords';
import { openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

/** Opens the client step of a deal, with Mona Adel on the server and Youssef in the queue. */
async function openClientStep() {
  const { session } = await createQuoteRecords(server);
  const lead = {
    id: randomUUID(),
    name: 'Youssef',
    phone: '+201000000007',
    interest: null,
    budgetEgp: null,
  };
  await saveQueuedLead(session.member.id, buildQueuedLead(lead));
  interceptLeadRequests(buildProxyAdapter(500));
  await renderApp({ session });
  await openTab('Deals');
  await pressControl('New deal');
  await pressControl(/A-112/);
}

test('explains why a pending lead is not listed', async () => {
  await openClientStep();

  expect(await screen.findByText(/^A lead that is pending sync/)).toBeOnTheScreen();
});

test('does not offer a pending duplicate, which the server cannot use yet', async () => {
  await openClientStep();

  await fillNewLead('Youssef', '01000000007');

  await screen.findByText(/^You already have this number as Youssef/);
  expect(screen.queryAllByText('Use that lead').length).toBe(0);
});

test('continues with a saved duplicate', async () => {
  await openClientStep();
  await fillNewLead('Mona', '01000000001');

  await pressControl('Use that lead');

  expect(await screen.findByLabelText('Step 3 of 4: Price')).toBeOnTheScreen();
});
