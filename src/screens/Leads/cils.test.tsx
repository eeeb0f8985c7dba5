import { approveCil } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { createMemberWithLead, openLeadDetail } from '@test/leads';
import { pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function openLeadWithCil(factoryName: string, cilFields: Record<string, unknown> = {}) {
  const { session, leadId } = await createMemberWithLead();
  const project = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  await server.callFactory(`cils/${factoryName}`, { leadId, projectId: project.id, ...cilFields });
  await openLeadDetail(session);
}

async function chooseAvailableProject() {
  await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  const services = await openLeadDetail((await createMemberWithLead()).session);
  await pressControl('Register CIL');
  await pressControl(/Lotus Park/, 'radio');
  await screen.findByText('Free to register at Lotus Park');
  return services;
}

test('a submitted CIL waits for approval', async () => {
  await chooseAvailableProject();

  await pressControl('Submit CIL');

  expect(await screen.findByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
});

test('offline, a CIL needs a connection and keeps the chosen project', async () => {
  const { connectivity } = await chooseAvailableProject();
  connectivity.setOnline(false);

  await pressControl('Submit CIL');

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByRole('radio', { name: /Lotus Park/ })).toBeChecked();
});

test('an approved CIL shows its days left on the lead', async () => {
  await openLeadWithCil('create_approved_cil', { daysLeft: 12 });

  const row = await screen.findByRole('button', { name: /Protected at Lotus Park/ });

  expect(row).toHaveTextContent(/12 days left/);
});

test("choosing a project with the member's own CIL links to it", async () => {
  await openLeadWithCil('create_cil');

  await pressControl('Register CIL');
  await pressControl(/Lotus Park/, 'radio');
  await pressControl('Open your CIL');

  expect(await screen.findByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
});

test('a rejected CIL shows the reason', async () => {
  await openLeadWithCil('create_cil', { status: 'rejected', rejectionReason: 'A direct client' });

  await pressControl(/CIL rejected/);

  expect(await screen.findByText('A direct client')).toBeOnTheScreen();
});

test('a CIL is withdrawn after a confirmation', async () => {
  await openLeadWithCil('create_approved_cil');
  await pressControl(/Protected at Lotus Park/);

  await pressControl('Withdraw CIL');
  await pressControl('Withdraw CIL');

  expect(await screen.findByRole('heading', { name: 'You withdrew this CIL' })).toBeOnTheScreen();
});

test('an expired CIL can be registered again', async () => {
  await openLeadWithCil('create_approved_cil', { daysLeft: 0 });
  await pressControl(/CIL ended/);

  await pressControl('Register again');
  await pressControl('Submit CIL');

  expect(await screen.findByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();
});

test('My CILs lists past CILs apart from active ones', async () => {
  const { session, leadId } = await createMemberWithLead();
  await server.callFactory('cils/create_approved_cil', { leadId });
  await server.callFactory('cils/create_cil', { leadId, status: 'withdrawn' });
  await renderApp({ session });
  await pressControl('Profile');
  await pressControl('My CILs');
  await screen.findByText('30 days left');

  await pressControl('Past', 'tab');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByText('30 days left')).not.toBeOnTheScreen();
});

test('the notification of an approval opens the CIL', async () => {
  const { session, leadId } = await createMemberWithLead();
  const cil = await server.callFactory('cils/create_cil', { leadId });
  await approveCil(cil.id, await server.createAdminRequestOptions());
  await renderApp({ session });

  await pressControl(/CIL approved/);

  expect(await screen.findByRole('heading', { name: /^Protected at/ })).toBeOnTheScreen();
});
