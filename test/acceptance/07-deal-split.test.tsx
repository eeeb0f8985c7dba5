import { screen } from '@testing-library/react-native';

import { createOwnedDeal, openOnlyDeal } from '@test/deals';
import { fillField, pressControl } from '@test/renderApp';
import { server } from '@test/server';

test('a 40% split of a 125,000 payout shows shares of 50,000 and 75,000', async () => {
  await server.callFactory('members/create_member', { fullName: 'Tarek Amin' });
  const { session } = await createOwnedDeal({ salePriceEgp: 5_000_000, commissionRate: 2.5 });
  await openOnlyDeal(session);

  await pressControl('Add partner');
  await fillField('Search members by name', 'tarek');
  await pressControl('Tarek Amin');
  await fillField("Partner's share", '40');
  await pressControl('Save split');

  await screen.findByRole('heading', { name: /^Deal D-/ });
  expect(await screen.findByLabelText('Tarek Amin · 40%: EGP 50,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('You · 60%: EGP 75,000')).toBeOnTheScreen();
});
