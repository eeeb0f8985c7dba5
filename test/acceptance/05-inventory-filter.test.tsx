import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

// The filter offers delivery years from the current year on.
beforeEach(() => {
  const getRealTime = Date.now;
  const offsetMs = Date.parse('2027-06-01') - getRealTime();
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
});

test('delivery in 2027 and a price up to 8,000,000 list only matching available units', async () => {
  for (const fields of [
    { code: 'UNIT-MATCH', priceEgp: 8_000_000, deliveryDate: '2027-12-31' },
    { code: 'UNIT-EXPENSIVE', priceEgp: 8_000_001, deliveryDate: '2027-06-30' },
    { code: 'UNIT-LATE', priceEgp: 5_000_000, deliveryDate: '2028-01-01' },
    { code: 'UNIT-SOLD', priceEgp: 5_000_000, deliveryDate: '2027-06-30', sheetStatus: 'sold' },
  ]) {
    await server.callFactory('inventory/create_unit', fields);
  }
  await renderApp({ session: await server.createMemberSession() });
  await openTab('Inventory');
  await screen.findByText('3 units');

  await pressControl('Filters');
  await pressControl('2027');
  await fillField('Maximum price', '8000000');
  await pressControl(/^Show/);

  await screen.findByText('1 unit');
  expect(screen.getByText(/^UNIT-/)).toHaveTextContent(/UNIT-MATCH/);
});
