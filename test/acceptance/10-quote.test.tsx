import { waitFor } from '@testing-library/react-native';

import { createQuoteRecords } from '@test/quoteRecords';
import { openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

test('a quote for 10% down over 8 years on 4,000,000 shows 400,000 and 32 × 112,500', async () => {
  const { session } = await createQuoteRecords(server, {
    unit: { priceEgp: 4_000_000 },
    plan: { downPaymentPct: 10, years: 8, frequency: 'quarterly' },
  });
  const { sharedDocuments } = (await renderApp({ session })).services.documents;

  await openTab('Inventory');
  await pressControl(/A-112/);
  await pressControl('Create quote');
  await pressControl('Next');
  await pressControl(/Mona Adel/, 'radio');
  await pressControl('Share PDF');

  await waitFor(() => expect(sharedDocuments).toHaveLength(1));
  const text = sharedDocuments[0]!.html.replace(/(<[^>]+>|\s)+/g, ' ');
  expect(text).toContain('Down payment · 10% EGP 400,000');
  expect(text.match(/\d{4} 112,500/g)).toHaveLength(32);
});
