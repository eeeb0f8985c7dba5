import { listQuotes } from '@moftah/api-client';
import { screen } from '@testing-library/react-native';

import { createQuoteRecords, type QuoteRecordFields } from '@test/quoteRecords';
import { openMyQuotes } from '@test/quotes';
import { pressControl } from '@test/renderApp';
import { server } from '@test/server';

async function openPlanStep(fields?: QuoteRecordFields) {
  const records = await createQuoteRecords(server, fields);
  const services = await openMyQuotes(records.session);
  await pressControl('Create quote');
  await pressControl(/A-112/);
  return { ...records, ...services };
}

test('summarises the first plan without a tap', async () => {
  await openPlanStep();

  expect(await screen.findByLabelText('EGP 112,500 × 32 instalments')).toBeOnTheScreen();
});

test('lists every instalment in the full schedule', async () => {
  await openPlanStep();

  await pressControl('See full schedule');

  expect(await screen.findAllByLabelText(/^\d+, .+, 112,500$/)).toHaveLength(32);
});

test('cannot continue for a project without plans', async () => {
  const otherProject = await server.callFactory('catalog/create_project');

  await openPlanStep({ plan: { projectId: otherProject.id } });

  expect(await screen.findByText('No payment plans yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('creates one quote when the member goes back and forth', async () => {
  const { session } = await openPlanStep();
  await pressControl('Next');
  await pressControl(/Mona Adel/, 'radio');
  await screen.findByLabelText('Quote preview');

  await pressControl('Back');
  await pressControl(/Mona Adel/, 'radio');
  await screen.findByLabelText('Quote preview');

  expect((await listQuotes({}, session.requestOptions)).items).toHaveLength(1);
});

test('closes with Done and shows the quote in My quotes', async () => {
  await openPlanStep();
  await pressControl('Next');
  await pressControl(/Mona Adel/, 'radio');

  await pressControl('Done');

  expect(await screen.findByRole('button', { name: /Mona Adel/ })).toBeOnTheScreen();
});

test('creates the quote on a retry after reconnecting', async () => {
  const { connectivity } = await openPlanStep();
  await pressControl('Next');
  await screen.findByRole('radio', { name: /Mona Adel/ });
  connectivity.setOnline(false);
  await pressControl(/Mona Adel/, 'radio');
  await screen.findByText("We couldn't create this quote");

  connectivity.setOnline(true);
  await pressControl('Try again');

  expect(await screen.findByLabelText('Quote preview')).toBeOnTheScreen();
});
