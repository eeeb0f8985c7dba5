import { screen, waitFor } from '@testing-library/react-native';

import {
  createMemberWithLead,
  fillNewLead,
  listSavedLeadNames,
  openLeads,
  waitUntilSynced,
} from '@test/leads';
import { fillField, pressControl } from '@test/renderApp';
import { server } from '@test/server';

async function openTwoLeads() {
  const { session } = await createMemberWithLead({
    status: 'qualified',
    followUpAt: '2020-01-01T10:00:00Z',
  });
  await server.callFactory('leads/create_lead', {
    ownerId: session.member.id,
    name: 'Karim Fathy',
    phone: '+201223334444',
  });
  return { session, services: await openLeads(session) };
}

async function waitUntilAbsent(text: string) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

describe.each([true, false])('with isOnline=%s', (isOnline) => {
  test.each(['Qualified 1', 'To call 1'])('the chip %s filters the list', async (chipLabel) => {
    const { services } = await openTwoLeads();
    services.connectivity.setOnline(isOnline);

    await pressControl(chipLabel);

    await waitUntilAbsent('Karim Fathy');
    expect(screen.getByText('Mona Adel')).toBeOnTheScreen();
  });

  test('search finds a phone typed in Arabic-Indic digits', async () => {
    const { services } = await openTwoLeads();
    services.connectivity.setOnline(isOnline);

    await fillField('Name or phone', '٠١٢٢٣٣٣');

    await waitUntilAbsent('Mona Adel');
    expect(screen.getByText('Karim Fathy')).toBeOnTheScreen();
  });

  test('a duplicate phone links to the existing lead', async () => {
    const { services } = await openTwoLeads();
    services.connectivity.setOnline(isOnline);
    await fillNewLead('Mona', '00201000000001');

    await pressControl('Open that lead');

    expect(await screen.findByRole('heading', { name: 'Mona Adel' })).toBeOnTheScreen();
  });
});

test('a row opens WhatsApp in one tap', async () => {
  const { services } = await openTwoLeads();

  await pressControl('WhatsApp Mona Adel');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://wa.me/201000000001');
});

test('a duplicate phone is still saved', async () => {
  const { session } = await openTwoLeads();
  await fillNewLead('Mona', '01000000001');
  await screen.findByText('You already have this number as Mona Adel. You can still save.');

  await pressControl('Save');

  await screen.findByRole('button', { name: 'Call Mona' });
  await waitUntilSynced();
  expect(await listSavedLeadNames(session)).toEqual(['Mona', 'Karim Fathy', 'Mona Adel']);
});

test('an invalid phone is reported in the form', async () => {
  await openTwoLeads();
  await fillNewLead('Youssef', '015500');

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a valid phone number.');
});

test('leaving a filled form asks first', async () => {
  await openTwoLeads();
  await fillNewLead('Youssef', '01000000007');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
