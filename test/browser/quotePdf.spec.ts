import { readFileSync } from 'node:fs';
import { createQuote, type Language } from '@moftah/api-client';
import { expect, type Page, test } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { buildQuoteHtml } from '@/screens/Quotes/document/buildQuoteHtml';
import type { QuoteAssets } from '@/screens/Quotes/document/sections';

import { createQuoteRecords, type QuoteRecordFields } from '../quoteRecords';
import { type ServerProcess, startServerProcess } from '../serverProcess';
import { TestServer } from '../TestServer';

const FONT_DIRECTORY = 'node_modules/@expo-google-fonts/ibm-plex-sans-arabic';
const ASSETS = {
  regularFont: readDataUri(
    `${FONT_DIRECTORY}/400Regular/IBMPlexSansArabic_400Regular.ttf`,
    'font/ttf',
  ),
  boldFont: readDataUri(`${FONT_DIRECTORY}/700Bold/IBMPlexSansArabic_700Bold.ttf`, 'font/ttf'),
  photo: readDataUri('assets/welcome.webp', 'image/webp'),
};
const MONTHLY_PLAN = {
  downPaymentPct: 5,
  years: 10,
  frequency: 'monthly',
  maintenancePct: 8,
  extraPayments: [
    { pct: 5, after_months: 3 },
    { pct: 8, after_months: null },
  ],
};

let serverProcess: ServerProcess;

test.beforeAll(async () => {
  serverProcess = await startServerProcess();
});
test.afterAll(() => serverProcess.stop());

function readDataUri(path: string, mimeType: string) {
  return `data:${mimeType};base64,${readFileSync(path, 'base64')}`;
}

interface PrintOptions extends QuoteRecordFields {
  language?: Language;
  assets?: QuoteAssets;
}

/** Creates a quote on the server and prints the app's HTML to the test's output directory. */
async function printQuote(page: Page, { language = 'en', assets, ...fields }: PrintOptions = {}) {
  const server = new TestServer(serverProcess.url);
  await server.resetState();
  const { session, ids } = await createQuoteRecords(server, fields);
  const quote = await createQuote(ids, session.requestOptions);
  const member = { ...session.member, formattedPhone: '+20 100 000 0100' };
  await page.setContent(
    buildQuoteHtml({ quote, member, language, assets: { ...ASSETS, ...assets } }),
  );
  const bytes = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('quote.pdf'),
  });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  return { pdf, pageTexts, text: pageTexts.join(' ') };
}

function listInstalmentNumbers(text: string, amount: string) {
  const rowPattern = new RegExp(String.raw`(\d+) \d+ \w{3} \d{4} ${amount}`, 'g');
  return [...text.matchAll(rowPattern)].map((match) => Number(match[1]));
}

function createSequence(length: number) {
  return Array.from({ length }, (_, index) => index + 1);
}

test('10% down over 8 years on 4,000,000 prints 400,000 and 32 instalments of 112,500', async ({
  page,
}) => {
  const { text } = await printQuote(page);

  expect(text).toMatch(/Down payment \d+ \w{3} \d{4} 400,000/);
  expect(listInstalmentNumbers(text, '112,500')).toEqual(createSequence(32));
});

test('a quote of 32 instalments is one A4 page', async ({ page }) => {
  const { pdf } = await printQuote(page);

  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  expect([pdf.numPages, Math.round(width), Math.round(height)]).toEqual([1, 595, 842]);
});

test('a discount and an unequal last instalment still fit on one page', async ({ page }) => {
  const { pdf } = await printQuote(page, {
    unit: { priceEgp: 164_500_100 },
    plan: { discountPct: 5, maintenancePct: 8 },
  });

  expect(pdf.numPages).toBe(1);
});

test('the header has the initials, firm, name and phone of a member without a logo', async ({
  page,
}) => {
  const { text } = await printQuote(page);

  expect(text).toContain('KR Keystone Realty Nour Salem · +20 100 000 0100');
});

test('the logo and the photo load from their data URIs', async ({ page }) => {
  await printQuote(page, { assets: { logo: readDataUri('assets/logo.png', 'image/png') } });

  const loadStates = await page.evaluate(() =>
    [...document.images].map((image) => image.naturalWidth > 0),
  );
  expect(loadStates).toEqual([true, true]);
});

test('both fonts load from their data URIs', async ({ page }) => {
  await printQuote(page);

  const statuses = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(statuses).toEqual(['loaded', 'loaded']);
});

test('the footer has the availability notice and the sync time in Cairo', async ({ page }) => {
  const { text } = await printQuote(page, { developer: { lastSyncedAt: '2027-01-09T07:29:00Z' } });

  expect(text).toContain('Prices subject to availability. Synced 9 Jan 2027, 9:29 AM.');
});

test('120 monthly instalments each print once, in order', async ({ page }) => {
  const { text } = await printQuote(page, { plan: { years: 10, frequency: 'monthly' } });

  expect(listInstalmentNumbers(text, '30,000')).toEqual(createSequence(120));
});

test('every page has its own footer, also with names of 200 characters', async ({ page }) => {
  const name = 'Abdelrahman Mohamed '.repeat(10).trim();

  const { pageTexts } = await printQuote(page, {
    plan: MONTHLY_PLAN,
    lead: { name },
    member: { fullName: name, firmName: name },
  });

  expect(pageTexts.map((text) => /Page \d of \d/.exec(text)?.[0])).toEqual([
    'Page 1 of 3',
    'Page 2 of 3',
    'Page 3 of 3',
  ]);
});

test('maintenance is stated on top of the total', async ({ page }) => {
  const { text } = await printQuote(page, { plan: MONTHLY_PLAN });

  expect(text).toMatch(/Maintenance \(on top\) EGP 320,000 .* Total EGP 4,000,000/);
});

test('a payment on an unknown delivery date reads On delivery', async ({ page }) => {
  const { text } = await printQuote(page, {
    plan: MONTHLY_PLAN,
    unit: { deliveryDate: null },
    assets: { photo: undefined },
  });

  expect(text).toContain('Delivery payment On delivery 320,000');
});

test('a cash plan prints one payment of the discounted price', async ({ page }) => {
  const { text } = await printQuote(page, {
    plan: { downPaymentPct: 100, years: 0, discountPct: 30 },
  });

  expect(text).toMatch(/Full payment \d+ \w{3} \d{4} 2,800,000 Total EGP 2,800,000/);
});

test('markup in a client name prints as typed', async ({ page }) => {
  const { text } = await printQuote(page, { lead: { name: '<b>x</b>' } });

  expect(text).toContain('Prepared for <b>x</b>');
});

test('an Arabic quote keeps a unit code inside an Arabic name intact', async ({ page }) => {
  const { text } = await printQuote(page, { language: 'ar', lead: { name: 'عبد الله – B-204' } });

  expect(text).toContain('B-204');
});
