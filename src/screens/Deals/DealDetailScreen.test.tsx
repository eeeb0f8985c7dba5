import { changeDealStage, getDeal, removeDealShare, setDealShare } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { createOwnedDeal, openOnlyDeal } from '@test/deals';
import { fillField, pressControl } from '@test/renderApp';
import { server } from '@test/server';

async function createSharedDeal(stage: string) {
  const { session, dealId } = await createOwnedDeal({ stage });
  const partnerSession = await server.createMemberSession({ fullName: 'Tarek Amin' });
  await setDealShare(dealId, partnerSession.member.id, { sharePct: 40 }, session.requestOptions);
  return { session, partnerSession, dealId };
}

test('reserves a unit that the sheet has reserved once the member confirms', async () => {
  const unit = await server.callFactory('inventory/create_unit', { sheetStatus: 'reserved' });
  const { session } = await createOwnedDeal({ unitId: unit.id });
  await openOnlyDeal(session);

  await pressControl('Advance stage: Reservation');
  await pressControl('My client reserved it');

  expect(await screen.findByLabelText('Step 2 of 4: Reservation')).toBeOnTheScreen();
});

test('offers no next stage while another deal holds the unit', async () => {
  const unit = await server.callFactory('inventory/create_unit', { holdStatus: 'reserved' });
  const { session } = await createOwnedDeal({ unitId: unit.id });

  await openOnlyDeal(session);

  expect(screen.getByText('Another deal holds this unit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Advance stage/ })).toBeNull();
});

test('does not advance twice if the deal advances while the confirmation is open', async () => {
  const { session, dealId } = await createOwnedDeal();
  await openOnlyDeal(session);
  await pressControl('Advance stage: Reservation');
  await changeDealStage(dealId, { stage: 'reservation' }, session.requestOptions);
  await screen.findByLabelText('Step 2 of 4: Reservation');

  await pressControl(/^Move to/);

  await screen.findByText('Moved to Reservation');
  expect((await getDeal(dealId, session.requestOptions)).stage).toBe('reservation');
});

test('shows the reason on a deal that the owner cancels', async () => {
  await openOnlyDeal((await createOwnedDeal()).session);

  await pressControl('More actions');
  await pressControl('Cancel deal');
  await fillField('Reason', 'Client withdrew');
  await pressControl('Cancel deal');

  expect(await screen.findByText('This deal was cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Client withdrew')).toBeOnTheScreen();
});

test('records a corrected sale price in the history', async () => {
  await openOnlyDeal((await createOwnedDeal()).session);

  await pressControl('More actions');
  await pressControl('Correct sale price');
  await fillField('Sale price (EGP)', '٤٠٠٠٠٠٠');
  await pressControl('Save');

  expect(await screen.findByText('From EGP 5,000,000 to EGP 4,000,000')).toBeOnTheScreen();
});

test('locks the shares when the owner marks the payout invoiced', async () => {
  await openOnlyDeal((await createOwnedDeal({ stage: 'contract' })).session);

  await pressControl('Mark invoiced');
  await pressControl('Mark invoiced');

  expect(await screen.findByLabelText('Step 2 of 3: Invoiced')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add partner' })).toBeNull();
});

test('previews the amounts of a share before it is saved', async () => {
  await openOnlyDeal((await createSharedDeal('eoi')).session);

  await pressControl(/^Tarek Amin/);
  await fillField("Partner's share", '12.5');

  expect(await screen.findByLabelText('Tarek Amin · 12.5%: EGP 15,625')).toBeOnTheScreen();
});

test('explains that a share cannot be lowered after Reservation', async () => {
  await openOnlyDeal((await createSharedDeal('reservation')).session);

  await pressControl(/^Tarek Amin/);
  await pressControl('20%');

  expect(await screen.findByText(/^Only the network team can lower/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save split' })).toBeDisabled();
});

test('removes a partner at EOI', async () => {
  await openOnlyDeal((await createSharedDeal('eoi')).session);

  await pressControl(/^Tarek Amin/);
  await pressControl('Remove partner');
  await pressControl('Remove partner');

  await screen.findByRole('heading', { name: /^Deal D-/ });
  expect(screen.queryByText(/Tarek Amin/)).toBeNull();
});

test('shows a partner their share without actions or the client phone', async () => {
  await openOnlyDeal((await createSharedDeal('reservation')).partnerSession);

  expect(screen.getByLabelText('You · 40%: EGP 50,000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Advance|invoiced|More|partner|Call/ })).toBeNull();
});

test('hides an open deal from a partner whose share is removed', async () => {
  const { session, partnerSession, dealId } = await createSharedDeal('eoi');
  await openOnlyDeal(partnerSession);

  await removeDealShare(dealId, partnerSession.member.id, session.requestOptions);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
