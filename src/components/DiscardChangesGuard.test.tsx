import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { createOwnedDeal, openOnlyDeal } from '@test/deals';
import { fillNewLead, openLeads } from '@test/leads';
import { fillField, pressControl } from '@test/renderApp';
import { server } from '@test/server';

/** Opens a launch from a push message above a filled form, and asks for its units in Inventory. */
async function leaveFormThroughLaunch() {
  const project = await server.callFactory('catalog/create_project');
  await server.callFactory('inventory/create_unit', { projectId: project.id });
  const { push } = await openLeads(await server.createMemberSession());
  await fillNewLead('Youssef', '01000000007');
  const notification = {
    id: randomUUID(),
    kind: 'launch_published',
    refId: project.id,
    title: 'New launch',
    body: 'Azure Bay',
  };
  act(() => push.emitMessage({ trigger: 'tapped', notification }));
  await pressControl('View units');
}

test('a form below the current screen keeps its input when the member keeps editing', async () => {
  await leaveFormThroughLaunch();

  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Youssef');
});

test('discarding a form below the current screen continues to the destination', async () => {
  await leaveFormThroughLaunch();

  await pressControl('Discard');

  expect(await screen.findByText('1 unit')).toBeOnTheScreen();
});

test('leaving a previewed but unsaved share asks first', async () => {
  await server.createMemberSession({ fullName: 'Tarek Amin' });
  await openOnlyDeal((await createOwnedDeal()).session);
  await pressControl('Add partner');
  await pressControl(/Tarek Amin/);
  await pressControl('40%');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a tap outside the cancellation sheet does not lose the reason', async () => {
  await openOnlyDeal((await createOwnedDeal()).session);
  await pressControl('More actions');
  await pressControl('Cancel deal');
  await fillField('Reason', 'Client withdrew');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Client withdrew');
});
