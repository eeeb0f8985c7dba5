import { screen } from '@testing-library/react-native';

import { createMemberWithLead, openLeads } from '@test/leads';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function openSearch() {
  const session = await server.createMemberSession();
  const project = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  for (const [index, code] of ['B-201', 'B-202', 'B-203', 'B-204'].entries()) {
    const priceEgp = 5_000_000 + index;
    await server.callFactory('inventory/create_unit', { projectId: project.id, code, priceEgp });
  }
  await server.callFactory('leads/create_lead', { ownerId: session.member.id, name: 'Lotfy Adel' });
  const { services } = await renderApp({ session });
  await pressControl('Search');
  return services;
}

test('one search finds leads, projects and units', async () => {
  await openSearch();

  await fillField('Unit, project or lead', 'lot');

  expect(await screen.findByText('Lotfy Adel')).toBeOnTheScreen();
  expect(await screen.findByText('Lotus Park')).toBeOnTheScreen();
  expect(await screen.findByText('B-201 · Lotus Park')).toBeOnTheScreen();
});

test('a scope lists the results beyond the first three', async () => {
  await openSearch();
  await fillField('Unit, project or lead', 'lot');

  await pressControl('Units');

  expect(await screen.findByText('B-204 · Lotus Park')).toBeOnTheScreen();
});

test('a unit result opens the unit', async () => {
  await openSearch();
  await fillField('Unit, project or lead', 'b204');

  await pressControl(/B-204/);

  expect(await screen.findByRole('button', { name: 'Start deal' })).toBeOnTheScreen();
});

test('names the text that matched nothing', async () => {
  await openSearch();

  await fillField('Unit, project or lead', 'zzz');

  expect(await screen.findByText('Nothing found for “zzz”')).toBeOnTheScreen();
});

test('finds a cached lead offline', async () => {
  const { connectivity } = await openLeads((await createMemberWithLead()).session);
  connectivity.setOnline(false);
  await pressControl('Search');

  await fillField('Unit, project or lead', 'mon');

  expect(await screen.findByText('Mona Adel')).toBeOnTheScreen();
});
