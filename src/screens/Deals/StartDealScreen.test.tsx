import { createQuote } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { openLeadDetail } from '@test/leads';
import { createQuoteRecords } from '@test/quoteRecords';
import { openMyQuotes } from '@test/quotes';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

const CLIENT_PHONE = '+201000000001';

/** Opens the price step for a 5,000,000 unit of the project. */
async function openPriceStep(projectId: string) {
  const session = await server.createMemberSession();
  await server.callFactory('inventory/create_unit', { projectId, code: 'B-204' });
  await server.callFactory('leads/create_lead', {
    ownerId: session.member.id,
    name: 'Mona Adel',
    phone: CLIENT_PHONE,
  });
  await renderApp({ session });
  await openTab('Deals');
  await pressControl('New deal');
  await pressControl(/B-204/);
  await pressControl('Mona Adel', 'radio');
}

test('starts a deal at the discounted price of a plan', async () => {
  const project = await server.callFactory('catalog/create_project');
  await server.callFactory('catalog/create_payment_plan', {
    projectId: project.id,
    downPaymentPct: 100,
    years: 0,
    discountPct: 30,
  });
  await openPriceStep(project.id);

  await pressControl('Cash · 30% discount', 'radio');
  await pressControl('Next');
  await pressControl('Start deal');

  await screen.findByRole('heading', { name: /^Deal D-/ });
  expect(screen.getByLabelText('Sale price: EGP 3,500,000')).toBeOnTheScreen();
});

test('reviews the payout of a typed price', async () => {
  await openPriceStep((await server.callFactory('catalog/create_project')).id);

  await fillField('Sale price (EGP)', '5,000,020');
  await pressControl('Next');

  expect(await screen.findByLabelText('Payout, before tax: EGP 125,001')).toBeOnTheScreen();
});

test('blocks a protected client with the reason', async () => {
  const project = await server.callFactory('catalog/create_project');
  await server.callFactory('cils/create_approved_cil', {
    projectId: project.id,
    phone: CLIENT_PHONE,
  });

  await openPriceStep(project.id);

  expect(await screen.findByText('This client is already protected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a deal started from a quote has the quoted price', async () => {
  const { session, ids } = await createQuoteRecords(server, { plan: { discountPct: 10 } });
  await createQuote(ids, session.requestOptions);
  await openMyQuotes(session);
  await pressControl(/A-112/);

  await pressControl('More actions');
  await pressControl('Start deal');

  expect(await screen.findByDisplayValue('3,600,000')).toBeOnTheScreen();
});

test("converting a lead offers the project of the lead's quote as a search", async () => {
  const { session, ids } = await createQuoteRecords(server);
  await createQuote(ids, session.requestOptions);
  await openLeadDetail(session);

  await pressControl('Convert to deal');
  await pressControl(/^Lotus Park$/);

  expect(await screen.findByDisplayValue('Lotus Park')).toBeOnTheScreen();
});
