import { createQuote, listQuotes, type LoginResponse } from '@moftah/api-client';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { createQuoteRecords, type QuoteRecordFields } from '@test/quoteRecords';
import { openMyQuotes } from '@test/quotes';
import { pressControl } from '@test/renderApp';
import { server } from '@test/server';

async function createSavedQuote(fields?: QuoteRecordFields) {
  const records = await createQuoteRecords(server, fields);
  await createQuote(records.ids, records.session.requestOptions);
  return records;
}

async function openSavedQuote(
  { session }: { session: LoginResponse },
  services = createFakeServices(),
) {
  await openMyQuotes(session, services);
  await pressControl(/A-112/);
  await screen.findByLabelText('Quote preview');
  return services;
}

function getPreviewHtml(): string {
  return screen.getByLabelText('Quote preview').props.children;
}

test('shares the HTML that it previews', async () => {
  const { documents } = await openSavedQuote(await createSavedQuote());

  await pressControl('Share PDF');

  await waitFor(() => expect(documents.sharedDocuments[0]?.html).toBe(getPreviewHtml()));
});

test('has a readable file name without path characters', async () => {
  const records = await createSavedQuote({ lead: { name: 'أ/ منى "Adel"' } });
  const { documents } = await openSavedQuote(records);

  await pressControl('Share PDF');

  await waitFor(() =>
    expect(documents.sharedDocuments[0]?.fileName).toMatch(
      /^Q-\d+ Lotus Park A-112 - أ منى Adel\.pdf$/,
    ),
  );
});

test('is shared although its upload fails', async () => {
  const { connectivity, documents } = await openSavedQuote(await createSavedQuote());
  connectivity.setOnline(false);

  await pressControl('Share PDF');

  await screen.findByRole('button', { name: 'Retry upload' });
  expect(documents.sharedDocuments).toHaveLength(1);
});

test('gets its pdfUrl when a failed upload is retried', async () => {
  const records = await createSavedQuote();
  const { connectivity } = await openSavedQuote(records);
  connectivity.setOnline(false);
  await pressControl('Share PDF');
  await screen.findByRole('button', { name: 'Retry upload' });

  connectivity.setOnline(true);
  await pressControl('Retry upload');

  await screen.findByText('PDF saved');
  const { items } = await listQuotes({}, records.session.requestOptions);
  expect(items[0]?.pdfUrl).toMatch(/^\/media\//);
});

test('can be in Arabic while the app is in English', async () => {
  await openSavedQuote(await createSavedQuote());

  await pressControl('العربية', 'tab');

  expect(getPreviewHtml()).toMatch(/dir="rtl".*يونيو 2027.*400,000 ج\.م/s);
});

test('adds a photo that failed to load on a retry', async () => {
  const records = await createSavedQuote({ project: { photoIds: [crypto.randomUUID()] } });
  const services = createFakeServices();
  services.documents.readImage.mockRejectedValueOnce(new Error('Image download failed'));
  await openSavedQuote(records, services);

  await pressControl('Try again');

  await waitFor(() => expect(getPreviewHtml()).toContain('<img src="data:image/'));
});

test("opens the client's WhatsApp chat with a summary", async () => {
  const { links } = await openSavedQuote(await createSavedQuote({ plan: { maintenancePct: 8 } }));

  await pressControl('WhatsApp');

  expect(decodeURIComponent(links.openUrl.mock.calls[0]![0]).split('\n')).toEqual([
    'https://wa.me/201000000001?text=Hello Mona Adel, here is your quote for Lotus Park, unit A-112 (145 m²).',
    '',
    'Total price: EGP 4,000,000',
    'Down payment · 10%: EGP 400,000',
    '32 quarterly instalments: EGP 112,500',
    'Maintenance (on top): EGP 320,000',
    '',
    'Prices subject to availability.',
  ]);
});

test('leaves My quotes when it is deleted', async () => {
  await openSavedQuote(await createSavedQuote());

  await pressControl('More actions');
  await pressControl('Delete quote');
  await pressControl('Delete quote');

  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});
