import { httpClient } from '@moftah/api-client';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AxiosError, type AxiosResponse } from 'axios';

import { createOwnedDeal } from '@test/deals';
import { openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

/** Opens Deals with EGP 125,000 expected on an active deal and EGP 100,000 paid on a closed one. */
async function openDeals() {
  const { session } = await createOwnedDeal({ stage: 'reservation' });
  await server.callFactory('deals/create_deal', {
    ownerId: session.member.id,
    stage: 'closed',
    payoutStatus: 'paid',
    salePriceEgp: 4_000_000,
  });
  await renderApp({ session });
  await openTab('Deals');
}

test('lists only the deals of the chosen stage', async () => {
  await openDeals();

  await pressControl('Closed 1');

  expect(await screen.findByText('EGP 100,000')).toBeOnTheScreen();
  expect(screen.queryByText('EGP 125,000')).toBeNull();
});

test('charts a paid share under its month in Earnings', async () => {
  await openDeals();

  await pressControl('Paid: EGP 100,000');

  expect(await screen.findByLabelText(/^\w{3} \d{4}: EGP 100,000$/)).toBeOnTheScreen();
});

test('lists only the payouts of the chosen status in Earnings', async () => {
  await openDeals();
  await pressControl('Paid: EGP 100,000');
  await screen.findByText('EGP 100,000');

  await userEvent.press(screen.getAllByRole('button', { name: 'Expected' })[0]!);

  expect(await screen.findByText('EGP 125,000')).toBeOnTheScreen();
  expect(screen.queryByText('EGP 100,000')).toBeNull();
});

test('Try again also loads the totals above the list', async () => {
  await renderApp(await createOwnedDeal());
  const interceptorId = httpClient.interceptors.request.use((config) => {
    throw new AxiosError('Bad Request', undefined, config, null, { status: 400 } as AxiosResponse);
  });
  await openTab('Deals');

  await waitFor(() => {
    const retryButton = screen.getByRole('button', { name: 'Try again' });
    httpClient.interceptors.request.eject(interceptorId);
    fireEvent.press(retryButton);
  });

  expect(await screen.findByRole('button', { name: 'Paid: EGP 0' })).toBeOnTheScreen();
});
