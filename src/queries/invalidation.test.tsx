import { createQuote } from '@moftah/api-client';
import { screen, waitFor } from '@testing-library/react-native';

import { createQuoteRecords } from '@test/quoteRecords';
import { openMyQuotes } from '@test/quotes';
import { fillField, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

async function openSavedQuote() {
  const { session, ids } = await createQuoteRecords(server);
  await createQuote(ids, session.requestOptions);
  const services = await openMyQuotes(session);
  await pressControl(/A-112/);
  await screen.findByLabelText('Quote preview');
  return services;
}

async function chooseMenuAction(label: string) {
  await pressControl('More actions');
  await pressControl(label);
}

test('a new quote completes its first step on Home', async () => {
  const { session } = await createQuoteRecords(server);
  await renderApp({ session });
  await pressControl('Send a branded quote');
  await pressControl(/A-112/);
  await pressControl('Next');
  await pressControl(/Mona Adel/, 'radio');

  await pressControl('Done');

  expect(await screen.findByText('You created a quote')).toBeOnTheScreen();
});

test("an open quote is sent to its lead's corrected phone", async () => {
  const { links } = await openSavedQuote();
  await chooseMenuAction('Open lead');
  await chooseMenuAction('Edit lead');
  await fillField('Phone', '01000000009');
  await pressControl('Save');
  await screen.findByText('+20 100 000 0009');

  await pressControl('Back');

  await waitFor(async () => {
    await pressControl('WhatsApp');
    expect(links.openUrl).toHaveBeenLastCalledWith(expect.stringContaining('/201000000009?'));
  });
});
