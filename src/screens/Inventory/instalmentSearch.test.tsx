import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createQuoteRecords } from '@test/quoteRecords';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function searchByInstalment() {
  await openTab('Inventory');
  await pressControl('By instalment');
  await fillField('Down payment', '500000');
  await fillField('Per month', '60000');
  await pressControl('Show 1 unit');
}

test("a client's two numbers reach the quote's share sheet in 9 taps from Home", async () => {
  const { session } = await createQuoteRecords(server);
  const { sharedDocuments } = (await renderApp({ session })).services.documents;
  const pressSpy = jest.spyOn(userEvent, 'press');
  const fillSpy = jest.spyOn(userEvent, 'paste');
  const tabTapCount = 1;

  await searchByInstalment();
  await pressControl(/37,500 a month/);
  await pressControl('Create quote');
  await pressControl(/Mona Adel/, 'radio');
  await pressControl('Share PDF');

  await waitFor(() => expect(sharedDocuments).toHaveLength(1));
  const tapCount = tabTapCount + pressSpy.mock.calls.length + fillSpy.mock.calls.length;
  expect(tapCount).toBe(9);
});

test('lists only the units that the client can pay for, each with its plan', async () => {
  const { session, projectId } = await createQuoteRecords(server);
  await server.callFactory('inventory/create_unit', {
    projectId,
    code: 'V-9',
    priceEgp: 9_000_000,
  });
  await renderApp({ session });

  await searchByInstalment();

  expect(await screen.findByText('400,000 down · 37,500 a month')).toBeOnTheScreen();
  expect(screen.queryByText(/V-9/)).not.toBeOnTheScreen();
});

test('Create quote uses the matching plan instead of the first one', async () => {
  const { session, projectId } = await createQuoteRecords(server);
  await server.callFactory('catalog/create_payment_plan', { projectId, years: 6, discountPct: 10 });
  const { sharedDocuments } = (await renderApp({ session })).services.documents;
  await searchByInstalment();

  await pressControl(/45,000 a month/);
  await pressControl('Create quote');
  await pressControl(/Mona Adel/, 'radio');
  await pressControl('Share PDF');

  await waitFor(() => expect(sharedDocuments[0]?.html).toContain('3,600,000'));
});

test('a unit that a sync added shows New', async () => {
  await server.callFactory('alerts/create_released_unit');
  await renderApp({ session: await server.createMemberSession() });

  await openTab('Inventory');

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('a cheaper unit shows the size of its price drop', async () => {
  const { id: unitId } = await server.callFactory('inventory/create_unit', { priceEgp: 5_000_000 });
  await server.callFactory('inventory/create_price_change', {
    unitId,
    previousPriceEgp: 5_250_000,
  });
  await renderApp({ session: await server.createMemberSession() });

  await openTab('Inventory');

  expect(await screen.findByText('Price drop 250K')).toBeOnTheScreen();
});
