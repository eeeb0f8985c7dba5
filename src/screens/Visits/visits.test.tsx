import type { LoginResponse } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, restartApp } from '@test/renderApp';
import { server } from '@test/server';

// Tuesday at 11:00 and Wednesday at 14:00 in Cairo.
const FIRST_START = '2090-01-10T09:00Z';
const SECOND_START = '2090-01-11T12:00Z';

let session: LoginResponse;
let projectId: string;
let leadId: string;

beforeEach(async () => {
  session = await server.createMemberSession();
  projectId = (await server.callFactory('catalog/create_project', { name: 'Lotus Park' })).id;
  const leadFields = { ownerId: session.member.id, name: 'Mona Adel' };
  leadId = (await server.callFactory('leads/create_lead', leadFields)).id;
});

async function createSlot(fields: object) {
  return (await server.callFactory('visits/create_visit_slot', { projectId, ...fields })).id;
}

async function createOwnVisit(slotFields: object) {
  const slotId = await createSlot(slotFields);
  await server.callFactory('visits/create_visit', { slotId, leadId, memberId: session.member.id });
}

async function openMyVisits() {
  const { services } = await renderApp({ session });
  await pressControl('Profile');
  await pressControl('My visits');
  return services;
}

async function openTimeStep() {
  await openMyVisits();
  await pressControl('Book site visit');
  await pressControl(/Lotus Park/, 'radio');
}

async function continueToConfirmStep() {
  await pressControl('Next');
  await pressControl(/Mona Adel/, 'radio');
}

test('books the slot of the chosen day', async () => {
  await createSlot({ startsAt: FIRST_START });
  await createSlot({ startsAt: SECOND_START });
  await openTimeStep();

  await pressControl('Wednesday 11 January');
  await continueToConfirmStep();
  await pressControl('Confirm visit');

  await screen.findByText("Your client's place is reserved.");
  expect(screen.getByText('2:00 PM, Cairo time')).toBeOnTheScreen();
});

test('a slot chosen on Project detail skips to the client step', async () => {
  await createSlot({ startsAt: SECOND_START });
  await renderApp({ session });
  await openTab('Inventory');
  await pressControl('Catalog', 'tab');
  await pressControl(/Lotus Park/);

  await pressControl(/2:00 PM/);

  expect(await screen.findByLabelText('Step 3 of 4: Client')).toBeOnTheScreen();
});

test('offers another time when the last seat is taken during the booking', async () => {
  const slotId = await createSlot({ startsAt: FIRST_START, capacity: 1 });
  await createSlot({ startsAt: SECOND_START });
  await openTimeStep();
  await continueToConfirmStep();
  await server.callFactory('visits/create_visit', { slotId });

  await pressControl('Confirm visit');
  await pressControl('Choose another time');

  expect(await screen.findByRole('radio', { name: /2:00 PM/ })).toBeChecked();
});

test('says that a client already has a place in the slot', async () => {
  await createOwnVisit({ startsAt: FIRST_START });
  await openTimeStep();
  await continueToConfirmStep();

  await pressControl('Confirm visit');

  expect(
    await screen.findByText('This client already has a place at this time.'),
  ).toBeOnTheScreen();
});

test('offers another project when one has no open slot', async () => {
  await openTimeStep();

  expect(await screen.findByRole('button', { name: 'Choose another project' })).toBeOnTheScreen();
});

test('moves a cancelled visit from Upcoming to Past', async () => {
  await createOwnVisit({ startsAt: FIRST_START });
  await openMyVisits();

  await pressControl('Cancel visit');
  await pressControl('Cancel visit');
  await screen.findByText('No upcoming visits');
  await pressControl('Past', 'tab');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('shows the reason instead of Cancel under 2 hours before the start', async () => {
  await createOwnVisit({ hoursUntilStart: 1 });

  await openMyVisits();

  expect(await screen.findByText(/^Too late to cancel/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel visit' })).toBeNull();
});

test("sends the Cairo time and the meeting point to the client's WhatsApp chat", async () => {
  await createOwnVisit({ startsAt: FIRST_START, meetingPoint: 'Gate 2' });
  const { links } = await openMyVisits();

  await pressControl(/Mona Adel/);
  await pressControl('Send details on WhatsApp');

  expect(decodeURIComponent(links.openUrl.mock.calls[0]![0]).split('\n')).toEqual([
    'https://wa.me/201000000001?text=Hello Mona Adel, our visit to Lotus Park is confirmed.',
    'Tuesday 10 January at 11:00 AM, Cairo time',
    'Meeting point: Gate 2',
  ]);
});

test('a listed visit opens after an offline restart', async () => {
  await createOwnVisit({ startsAt: FIRST_START, meetingPoint: 'Gate 2' });
  const services = await openMyVisits();
  await screen.findByText('Gate 2');
  services.connectivity.setOnline(false);
  await restartApp(services);

  await pressControl('Profile');
  await pressControl('My visits');
  await pressControl(/Mona Adel/);

  expect(await screen.findByText('11:00 AM, Cairo time')).toBeOnTheScreen();
});
