import { changeDealStage, getErrorCode } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { createOwnedDeal, openOnlyDeal } from '@test/deals';
import { pressControl } from '@test/renderApp';
import { server } from '@test/server';

test('a deal at EOI cannot move to Contract', async () => {
  const { session, dealId } = await createOwnedDeal({ stage: 'eoi' });

  const request = changeDealStage(dealId, { stage: 'contract' }, session.requestOptions);

  expect(await request.catch(getErrorCode)).toBe('stage_out_of_order');
});

test('advancing once sets Reservation and marks the unit reserved', async () => {
  const unit = await server.callFactory('inventory/create_unit', { code: 'B-204' });
  const { session } = await createOwnedDeal({ unitId: unit.id, stage: 'eoi' });
  await openOnlyDeal(session);

  await pressControl('Advance stage: Reservation');
  await pressControl('Move to Reservation');

  expect(await screen.findByLabelText('Step 2 of 4: Reservation')).toBeOnTheScreen();
  await pressControl(/B-204/);
  expect(await screen.findByText('Reserved')).toBeOnTheScreen();
});
