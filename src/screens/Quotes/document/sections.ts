/** The parts of a quote's page above its schedule. */
import type { Language, MemberProfile, QuoteDetail } from '@moftah/api-client';

import { i18n } from '@/i18n';
import { formatDate } from '@/lib/dates';
import { formatArea, formatEgp, formatNumber } from '@/lib/numbers';
import { formatQuoteNumber } from '@/lib/quotes';
import { getInitials } from '@/lib/text';
import { formatDelivery, formatFloor, formatUnitType } from '@/lib/units';

import { type LabeledValue, listMainAmounts, listOtherPayments } from '../quoteText';
import { html, type SafeHtml } from './html';
import { ICON_PATHS } from './iconPaths';

// Past this combined length, the names in the header use a smaller font to keep the page's height.
const MAX_REGULAR_HEADER_LENGTH = 160;

/** Data URIs. The document omits a missing image and uses the system's font for a missing font. */
export interface QuoteAssets {
  regularFont?: string;
  boldFont?: string;
  photo?: string;
  logo?: string;
}

export interface QuoteDocument {
  quote: QuoteDetail;
  member: Pick<MemberProfile, 'fullName' | 'firmName'> & { formattedPhone: string };
  assets: QuoteAssets;
  language: Language;
}

export function renderHeader({ quote, member, assets, language }: QuoteDocument): SafeHtml {
  const t = i18n.getFixedT(language);
  const brandName = member.firmName ?? member.fullName;
  const logo = assets.logo
    ? html`<img class="logo" src="${assets.logo}" alt="" />`
    : html`<div class="initials">${getInitials(brandName)}</div>`;
  const reference = t('quoteDocument.reference', {
    number: formatQuoteNumber(quote),
    date: formatDate(quote.createdAt, language),
  });
  const names = [member.firmName, member.fullName, quote.clientName].join('');
  return html`
    <header class="${names.length > MAX_REGULAR_HEADER_LENGTH ? 'row compact' : 'row'}">
      <div class="brand">
        ${logo}
        <div>
          <h2><bdi>${brandName}</bdi></h2>
          <p class="secondary">
            ${member.firmName && html`<bdi>${member.fullName}</bdi> ·`}
            <bdi class="phone" dir="ltr">${member.formattedPhone}</bdi>
          </p>
        </div>
      </div>
      <div class="recipient">
        <p class="overline secondary">${reference}</p>
        <h2>${t('quoteDocument.preparedFor')} <bdi>${quote.clientName}</bdi></h2>
      </div>
    </header>
  `;
}

export function renderHero({ quote: { unit }, assets, language }: QuoteDocument): SafeHtml {
  const unitType =
    formatUnitType(unit, language) ?? i18n.t('quoteDocument.unit', { lng: language });
  return html`
    <figure class="${assets.photo ? 'hero' : 'hero without-photo'}">
      ${assets.photo ? html`<img src="${assets.photo}" alt="" />` : null}
      <figcaption>
        <h1><bdi>${unit.projectName}</bdi></h1>
        <bdi>${unit.developerName}</bdi> · <bdi>${unit.city}</bdi> · <bdi>${unitType}</bdi>
        <bdi dir="ltr">${unit.code}</bdi>
      </figcaption>
    </figure>
  `;
}

export function renderUnitFacts({ quote: { unit }, language }: QuoteDocument): SafeHtml {
  const t = i18n.getFixedT(language);
  const bedrooms = unit.bedroomCount === 0 ? t('unit.bedrooms', { count: 0 }) : unit.bedroomCount;
  const facts = [
    { name: 'bedrooms', value: bedrooms },
    { name: 'area', value: formatArea(unit.areaM2, language) },
    { name: 'floor', value: formatFloor(unit, language) },
    { name: 'finishing', value: unit.finishing },
    { name: 'delivery', value: formatDelivery(unit, language) },
  ] as const;
  const tiles = facts
    .filter(({ value }) => value !== null)
    .map(
      ({ name, value }) => html`
        <div class="fact">
          <svg viewBox="0 0 24 24"><path d="${ICON_PATHS[name]}" /></svg>
          <strong><bdi>${value}</bdi></strong>
          <p class="secondary">${t(`quoteDocument.facts.${name}`)}</p>
        </div>
      `,
    );
  return html`<div class="facts">${tiles}</div>`;
}

export function renderMainAmounts({ quote, language }: QuoteDocument): SafeHtml {
  const cells = listMainAmounts(quote, language).map((amount) => renderAmount(amount, 'overline'));
  return html`<div class="amounts">${cells}</div>`;
}

export function listPriceDetails({ quote, language }: QuoteDocument): LabeledValue[] {
  const t = i18n.getFixedT(language);
  const { unit, plan, schedule } = quote;
  const discountDetails = [
    { label: t('schedule.listPrice'), value: formatEgp(unit.priceEgp, language) },
    {
      label: t('schedule.discountPct', { percent: formatNumber(plan.discountPct) }),
      value: formatEgp(plan.discountEgp, language),
    },
  ];
  return [
    ...(plan.discountEgp > 0 ? discountDetails : []),
    ...listOtherPayments(schedule, language),
  ];
}

export function renderPriceDetails(details: LabeledValue[]): SafeHtml | null {
  const cells = details.map((detail) => renderAmount(detail, 'secondary'));
  return cells.length > 0 ? html`<div class="details">${cells}</div>` : null;
}

function renderAmount({ label, value }: LabeledValue, labelClass: string): SafeHtml {
  return html`<div>
    <p class="${labelClass}">${label}</p>
    <strong>${value}</strong>
  </div>`;
}
