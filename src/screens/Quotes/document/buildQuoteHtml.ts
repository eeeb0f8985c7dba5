import { i18n } from '@/i18n';
import { formatDate, formatTime } from '@/lib/dates';
import { formatEgp } from '@/lib/numbers';
import { formatQuoteNumber } from '@/lib/quotes';

import { listScheduleRows, type ScheduleRow } from '../quoteText';
import { html, SafeHtml } from './html';
import {
  listPriceDetails,
  type QuoteDocument,
  renderHeader,
  renderHero,
  renderMainAmounts,
  renderPriceDetails,
  renderUnitFacts,
} from './sections';
import { buildFontFace, STYLESHEET, VIEWPORT_WIDTH } from './stylesheet';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
const FIRST_PAGE_ROW_COUNT = 34;
const LATER_PAGE_ROW_COUNT = 64;
const MAX_SINGLE_TABLE_ROW_COUNT = 6;
const DETAILS_PER_LINE = 4;
// A line of price details is as tall as two rows, in each of the page's two tables.
const ROWS_PER_DETAIL_LINE = 4;

/** Returns the self-contained A4 document that the app both previews and prints. */
export function buildQuoteHtml(document: QuoteDocument): string {
  const { quote, assets, language } = document;
  const fontFaces = buildFontFace(assets.regularFont, 400) + buildFontFace(assets.boldFont, 700);
  return html`<!doctype html>
    <html lang="${language}" dir="${i18n.dir(language)}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=${VIEWPORT_WIDTH}" />
        <title>${formatQuoteNumber(quote)} ${quote.unit.projectName}</title>
        ${new SafeHtml(`<style>${fontFaces}${STYLESHEET}</style>`)}
      </head>
      <body>
        ${renderPages(document)}
      </body>
    </html>`.source;
}

function renderPages(document: QuoteDocument): SafeHtml[] {
  const details = listPriceDetails(document);
  const overview = [
    renderHero(document),
    renderUnitFacts(document),
    renderMainAmounts(document),
    renderPriceDetails(details),
  ];
  // The photo shrinks to fit the first line of details; further lines displace rows.
  const furtherLineCount = Math.max(Math.ceil(details.length / DETAILS_PER_LINE) - 1, 0);
  const pages = paginateRows(
    listScheduleRows(document.quote.schedule, document.language),
    FIRST_PAGE_ROW_COUNT - furtherLineCount * ROWS_PER_DETAIL_LINE,
  );
  return pages.map(
    (rows, index) => html`
      <section class="page">
        ${[
          renderHeader(document),
          index === 0 ? overview : null,
          renderSchedule(document, rows),
          index === pages.length - 1 ? renderTotal(document) : null,
          renderFooter(document, { number: index + 1, total: pages.length }),
        ]}
      </section>
    `,
  );
}

/** Splits rows explicitly, so that the preview and every print engine break at the same rows. */
function paginateRows(rows: ScheduleRow[], firstPageRowCount: number): ScheduleRow[][] {
  const pages = [rows.slice(0, firstPageRowCount)];
  for (let index = firstPageRowCount; index < rows.length; index += LATER_PAGE_ROW_COUNT) {
    pages.push(rows.slice(index, index + LATER_PAGE_ROW_COUNT));
  }
  return pages;
}

function renderSchedule({ language }: QuoteDocument, rows: ScheduleRow[]): SafeHtml {
  const t = i18n.getFixedT(language);
  const splitIndex = Math.ceil(rows.length / 2);
  const rowGroups =
    rows.length > MAX_SINGLE_TABLE_ROW_COUNT
      ? [rows.slice(0, splitIndex), rows.slice(splitIndex)]
      : [rows];
  const tables = rowGroups.map(
    (tableRows) => html`
      <table>
        <tr class="overline">
          <th>${t('schedule.columns.payment')}</th>
          <th>${t('schedule.columns.due')}</th>
          <th>${t('schedule.columns.amount')}</th>
        </tr>
        ${tableRows.map(renderScheduleRow)}
      </table>
    `,
  );
  return html`
    <h2 class="schedule-title">${t('schedule.title')}</h2>
    <div class="tables">${tables}</div>
  `;
}

function renderScheduleRow({ label, due, amount, isInstalment }: ScheduleRow): SafeHtml {
  return html`
    <tr class="${isInstalment ? 'instalment' : 'highlighted'}">
      <td>${label}</td>
      <td>${due}</td>
      <td>${amount}</td>
    </tr>
  `;
}

function renderTotal({ quote, language }: QuoteDocument): SafeHtml {
  return html`
    <div class="row total">
      <p>${i18n.t('schedule.total', { lng: language })}</p>
      <p>${formatEgp(quote.schedule.totalEgp, language)}</p>
    </div>
  `;
}

function renderFooter(
  { quote, language }: QuoteDocument,
  page: { number: number; total: number },
): SafeHtml {
  const t = i18n.getFixedT(language);
  const syncNote =
    quote.syncedAt &&
    t('quoteDocument.syncedAt', {
      date: formatDate(quote.syncedAt, language),
      time: formatTime(quote.syncedAt, language),
    });
  const signingNote = t('quoteDocument.signingDate', {
    date: formatDate(quote.createdAt, language),
  });
  return html`
    <footer class="row secondary">
      <p>${t('quoteDocument.disclaimer')} ${syncNote} ${signingNote}</p>
      <p>${page.total > 1 ? t('quoteDocument.pageNumber', page) : t('common.appName')}</p>
    </footer>
  `;
}
