import { act, screen } from '@testing-library/react-native';

import * as homeQueries from '@/queries/home';
import { createQuoteRecords } from '@test/quoteRecords';
import { openTab, pressControl, renderApp, restartApp } from '@test/renderApp';
import { server } from '@test/server';

const PRIVATE_TEXT = /commission|payout|earn|2\.5%|Mona Adel|\blead|\bdeal|notification/i;

/** Includes the screens that are mounted behind the visible one. */
function listPrivateContent() {
  const options = { includeHiddenElements: true };
  return [
    ...screen.queryAllByText(PRIVATE_TEXT, options).map(({ props }) => props.children),
    ...screen
      .queryAllByLabelText(PRIVATE_TEXT, options)
      .map(({ props }) => props.accessibilityLabel),
  ];
}

async function enterClientMode() {
  await pressControl('Client mode');
  await screen.findByText('Client mode is on');
}

async function leaveClientMode() {
  await pressControl('Exit');
  await pressControl('Leave client mode');
}

async function renderClientMode() {
  const { session, ids } = await createQuoteRecords(server);
  const { services } = await renderApp({ session });
  await openTab('Inventory');
  await enterClientMode();
  await screen.findByText(/A-112/);
  return { services, leadId: ids.leadId };
}

test('removes the private content of every screen that was open', async () => {
  await renderApp(await createQuoteRecords(server));
  await openTab('Deals');
  await openTab('Leads');
  await pressControl(/^(?!Call|WhatsApp).*Mona Adel/);
  await pressControl('Choose filters');
  await pressControl('Show 1 unit');
  await screen.findByText('Earn 100K');
  expect(listPrivateContent()).toContain('Searching for Mona Adel');

  await enterClientMode();

  expect(listPrivateContent()).toEqual([]);
});

test('Unit detail shows no payout', async () => {
  await renderClientMode();

  await pressControl(/A-112/);
  await screen.findByText('Payment plans');

  expect(listPrivateContent()).toEqual([]);
});

test('Unit detail offers no action that opens a lead or WhatsApp', async () => {
  await renderClientMode();

  await pressControl(/A-112/);
  await screen.findByText('Payment plans');

  const name = /Create quote|Book visit|Start deal|WhatsApp|10% down/;
  expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
});

test('Catalog and Project detail show no commission', async () => {
  await renderClientMode();

  await pressControl('Catalog', 'tab');
  await pressControl(/Lotus Park/);
  await screen.findByText('Unit types');

  expect(listPrivateContent()).toEqual([]);
});

test("Project detail still opens the project's units", async () => {
  await renderClientMode();
  await pressControl('Catalog', 'tab');
  await pressControl(/Lotus Park/);

  await pressControl(/All available units/);

  expect(await screen.findByRole('button', { name: 'Remove Lotus Park' })).toBeOnTheScreen();
});

test.each(['received', 'tapped'] as const)('a %s push message shows nothing', async (trigger) => {
  const { services, leadId } = await renderClientMode();
  const notification = {
    id: leadId,
    refId: leadId,
    kind: 'lead_assigned',
    title: 'New lead',
    body: 'Mona Adel',
  };

  await act(async () => services.push.emitMessage({ trigger, notification }));

  expect(listPrivateContent()).toEqual([]);
});

test('is still on after a restart', async () => {
  const { services } = await renderClientMode();

  await restartApp(services);

  expect(screen.getByText('Client mode is on')).toBeOnTheScreen();
});

test('Home is not rendered even once during a restart', async () => {
  const { services } = await renderClientMode();
  const homeQuerySpy = jest.spyOn(homeQueries, 'useHome');

  await restartApp(services);

  expect(homeQuerySpy).not.toHaveBeenCalled();
});

test('stays on unless leaving is confirmed', async () => {
  await renderClientMode();

  await pressControl('Exit');
  await pressControl('Keep browsing');

  expect(screen.getByText('Client mode is on')).toBeOnTheScreen();
});

test('leaving keeps the unit that the client chose, ready for a quote', async () => {
  await renderClientMode();
  await pressControl(/A-112/);
  await screen.findByText('Payment plans');

  await leaveClientMode();

  expect(await screen.findByRole('button', { name: 'Create quote' })).toBeEnabled();
});

test('is still off after leaving it and restarting', async () => {
  const { services } = await renderClientMode();
  await leaveClientMode();
  await screen.findByText('Earn 100K');

  await restartApp(services);

  expect(screen.queryByText('Client mode is on')).not.toBeOnTheScreen();
});
