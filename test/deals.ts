import type { LoginResponse } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from './renderApp';
import { server } from './server';

/** Creates a member who owns a deal for "Test Client" with a payout of EGP 125,000. */
export async function createOwnedDeal(dealFields: Record<string, unknown> = {}) {
  const session = await server.createMemberSession({ fullName: 'Nour Salem' });
  const deal = await server.callFactory('deals/create_deal', {
    ownerId: session.member.id,
    ...dealFields,
  });
  return { session, dealId: deal.id };
}

export async function openOnlyDeal(session: LoginResponse) {
  await renderApp({ session });
  await openTab('Deals');
  await pressControl('your share');
  await screen.findByRole('heading', { name: /^Deal D-/ });
}
