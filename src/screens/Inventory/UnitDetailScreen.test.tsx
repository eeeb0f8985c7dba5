import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, restartApp } from '@test/renderApp';
import { server } from '@test/server';

async function openUnit(unitFields: Record<string, unknown> = {}, planYears = [8]) {
  const developer = await server.callFactory('catalog/create_developer', { name: 'Orbit' });
  const { id: projectId } = await server.callFactory('catalog/create_project', {
    developerId: developer.id,
    name: 'Lotus Park',
  });
  for (const years of planYears) {
    await server.callFactory('catalog/create_payment_plan', { projectId, years });
  }
  await server.callFactory('inventory/create_unit', { projectId, code: 'B-204', ...unitFields });
  const session = await server.createMemberSession();
  await server.callFactory('leads/create_lead', { ownerId: session.member.id, name: 'Mona Adel' });
  const { services } = await renderApp({ session });
  await openTab('Inventory');
  if (unitFields.sheetStatus) await pressControl('Remove Available');
  await pressControl(/B-204/);
  await screen.findByText('Estimated payout');
  return services;
}

function listDisabledActions() {
  return ['Book visit', 'Start deal', 'Create quote'].filter((name) =>
    screen.queryByRole('button', { name, disabled: true }),
  );
}

test('shows the estimated payout', async () => {
  await openUnit({ priceEgp: 5_000_000 });

  expect(screen.getByText('EGP 125,000')).toBeOnTheScreen();
});

test("shows a plan's down payment and instalment for the unit's price", async () => {
  await openUnit({ priceEgp: 4_000_000 });

  expect(screen.getByRole('button', { name: '10% down · 8 years' })).toHaveTextContent(
    /EGP 400,000 down.*EGP 112,500/,
  );
});

test('pressing a plan starts a quote with that plan', async () => {
  const { documents } = await openUnit({ priceEgp: 5_000_000 }, [8, 5]);

  await pressControl('10% down · 5 years');
  await pressControl(/Mona Adel/, 'radio');
  await pressControl('Share PDF');

  await waitFor(() => expect(documents.sharedDocuments[0]?.html).toContain('225,000'));
});

test("shows the sheet's own label for a delivery that is no date", async () => {
  await openUnit({ deliveryDate: null, deliveryLabel: '4 Years' });

  expect(screen.getByText('4 Years')).toBeOnTheScreen();
});

test('shares the unit as WhatsApp text without the commission', async () => {
  const services = await openUnit();

  await pressControl('Share on WhatsApp');

  const expectedLines = [
    '*Lotus Park · B-204*',
    'Orbit · New Cairo',
    'Apartment · 3 beds · 145 m² · Floor 2',
    'Delivery Jun 2027',
    '*EGP 5,000,000*',
    '',
    '*10% down · 8 years*',
    'EGP 140,625 per quarter · EGP 500,000 down',
    '',
    'Prices subject to availability.',
  ];
  expect(services.links.openUrl).toHaveBeenCalledWith(
    `https://wa.me/?text=${encodeURIComponent(expectedLines.join('\n'))}`,
  );
});

test('a reserved unit takes no deal or quote, and says why', async () => {
  await openUnit({ sheetStatus: 'reserved' });

  expect(listDisabledActions()).toEqual(['Start deal', 'Create quote']);
  expect(screen.getByText('This unit is already reserved.')).toBeOnTheScreen();
});

test('a unit without a plan takes no quote, and says why', async () => {
  await openUnit({}, []);

  expect(listDisabledActions()).toEqual(['Create quote']);
  expect(screen.getByText('A quote needs a payment plan.')).toBeOnTheScreen();
});

test('every action is disabled offline', async () => {
  const services = await openUnit();

  services.connectivity.setOnline(false);

  expect(listDisabledActions()).toEqual(['Book visit', 'Start deal', 'Create quote']);
});

test('the list and the unit last seen open offline after a restart', async () => {
  const services = await openUnit();
  services.connectivity.setOnline(false);

  await restartApp(services);
  await openTab('Inventory');
  await pressControl(/B-204/);

  expect(await screen.findByText('EGP 125,000')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Reconnect to update.")).toBeOnTheScreen();
});
