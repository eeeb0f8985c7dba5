import { acceptOfferRequest, getOffer, type LoginResponse } from '@moftah/api-client';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

const SUMMARY = 'Cash buyer for a villa';

function createOffer(fields: Record<string, unknown> = {}) {
  return server.callFactory('cobroke/create_offer', { summary: SUMMARY, ...fields });
}

/** Creates a have_client offer with one pending request, and the poster's lead Mona Adel. */
async function createRequestedOffer(offerFields: Record<string, unknown> = {}) {
  const poster = await server.createMemberSession();
  const requester = await server.createMemberSession({ fullName: 'Tarek Amin' });
  const offer = await createOffer({ posterId: poster.member.id, ...offerFields });
  const request = await server.callFactory('cobroke/create_offer_request', {
    offerId: offer.id,
    requesterId: requester.member.id,
  });
  const lead = await server.callFactory('leads/create_lead', {
    ownerId: poster.member.id,
    name: 'Mona Adel',
  });
  return { poster, requester, offer, request, lead };
}

async function openNetwork(session: LoginResponse) {
  await renderApp({ session });
  await openTab('Network');
}

async function openOwnOffer(session: LoginResponse) {
  await openNetwork(session);
  await pressControl('Mine', 'tab');
  await pressControl(SUMMARY);
}

async function acceptRequestForMona() {
  await pressControl('Accept');
  await pressControl('Choose your client');
  await pressControl('Mona Adel', 'radio');
  await pressControl('Accept and split');
}

test('a later return to the board shows the offers posted meanwhile', async () => {
  await openNetwork(await server.createMemberSession());
  await screen.findByText('No open offers');
  await openTab('Home');
  await createOffer();

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  fireEvent.press(screen.getByLabelText('Network'));
  clock.mockRestore();

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

test('filters the board by kind', async () => {
  await createOffer();
  await createOffer({ kind: 'have_unit', summary: 'First-row chalet' });
  await openNetwork(await server.createMemberSession());
  await screen.findByText(SUMMARY);

  await userEvent.press(screen.getAllByRole('button', { name: 'Has a unit' })[0]!);

  expect(await screen.findByText('First-row chalet')).toBeOnTheScreen();
  expect(screen.queryByText(SUMMARY)).toBeNull();
});

test('shows the poster what they keep of a posted offer', async () => {
  await openNetwork(await server.createMemberSession());

  await pressControl('Post an offer');
  await fillField('Summary', SUMMARY);
  await fillField("Co-broker's share", '35');
  await pressControl('Post offer');

  expect(await screen.findByText('65%')).toBeOnTheScreen();
});

test('shows an invalid share at its field', async () => {
  await openNetwork(await server.createMemberSession());

  await pressControl('Post an offer');
  await fillField("Co-broker's share", '100');
  await pressControl('Post offer');

  expect(await screen.findByText(/^Enter a share above 0/)).toBeOnTheScreen();
});

test('sends the poster the message of a picked up offer', async () => {
  const poster = await server.createMemberSession();
  const offer = await createOffer({ posterId: poster.member.id });
  await openNetwork(await server.createMemberSession());

  await pressControl('Pick up');
  await fillField('Message', 'I have two villas');
  await pressControl('Send request');

  await screen.findByText('Request sent');
  const { pendingRequests } = await getOffer(offer.id, poster.requestOptions);
  expect(pendingRequests).toMatchObject([{ message: 'I have two villas' }]);
});

test('needs a client to pick up a unit offer', async () => {
  await createOffer({ kind: 'have_unit' });
  await openNetwork(await server.createMemberSession());

  await pressControl('Pick up');

  expect(await screen.findByRole('button', { name: 'Choose your client' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('offers Pick up again after a request is withdrawn', async () => {
  await openOwnOffer((await createRequestedOffer()).requester);

  await pressControl('Withdraw request');
  await pressControl('Withdraw request');

  expect(await screen.findByRole('button', { name: 'Pick up' })).toBeOnTheScreen();
});

test('removes a request that the poster declines', async () => {
  await openOwnOffer((await createRequestedOffer()).poster);

  await pressControl('Decline');
  await pressControl('Decline');

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  expect(screen.getByText('Request declined')).toBeOnTheScreen();
});

test('closes an offer', async () => {
  await openOwnOffer((await createRequestedOffer()).poster);

  await pressControl('Close offer');
  await pressControl('Close offer');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('shows a match without a deal as waiting, with a way to call', async () => {
  await openOwnOffer((await createRequestedOffer()).poster);

  await acceptRequestForMona();

  expect(await screen.findByText(/next deal that you start for Mona Adel/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test("starts the deal of a waiting match with a search for the offer's project", async () => {
  const project = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  await openOwnOffer((await createRequestedOffer({ projectId: project.id })).poster);
  await acceptRequestForMona();

  await pressControl('Start deal');

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('Lotus Park');
});

test('shows the split on the active deal of a match', async () => {
  const { poster, lead } = await createRequestedOffer();
  await server.callFactory('deals/create_deal', { leadId: lead.id });
  await openOwnOffer(poster);

  await acceptRequestForMona();

  expect(await screen.findByText('Split 60 / 40')).toBeOnTheScreen();
});

test('lets the partner release a waiting share', async () => {
  const { poster, requester, offer, request, lead } = await createRequestedOffer();
  await acceptOfferRequest(offer.id, request.id, { leadId: lead.id }, poster.requestOptions);
  await openOwnOffer(requester);

  await pressControl('Release my share');
  await pressControl('Release my share');

  expect(await screen.findByText(/^This split was released/)).toBeOnTheScreen();
});

test('closes the client picker with the lead that was created in it', async () => {
  await openOwnOffer((await createRequestedOffer()).poster);
  await pressControl('Accept');
  await pressControl('Choose your client');
  await pressControl('New lead');
  await fillField('Name', 'Omar Nabil');
  await fillField('Phone', '01000000099');

  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /Omar Nabil/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New lead' })).toBeNull();
});
