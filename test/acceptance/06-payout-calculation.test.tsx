import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

test('a deal on a 5,000,000 unit at 2.5% shows a payout of EGP 125,000', async () => {
  const project = await server.callFactory('catalog/create_project', { commissionRate: 2.5 });
  await server.callFactory('inventory/create_unit', {
    projectId: project.id,
    code: 'B-204',
    priceEgp: 5_000_000,
  });
  await renderApp({ session: await server.createMemberSession() });

  await openTab('Inventory');
  await pressControl(/B-204/);
  await pressControl('Start deal');
  await pressControl('New lead');
  await fillField('Name', 'Test Client');
  await fillField('Phone', '01000000001');
  await pressControl('Save');
  await pressControl('Next');
  await pressControl('Start deal');

  await screen.findByRole('heading', { name: /^Deal D-/ });
  expect(screen.getByLabelText('Payout, before tax: EGP 125,000')).toBeOnTheScreen();
});
