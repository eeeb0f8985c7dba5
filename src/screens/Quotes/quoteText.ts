/** The text of a quote that the screens, the document and the WhatsApp message share. */
import type { Language, PaymentSchedule, QuoteDetail, QuoteSummary } from '@moftah/api-client';

import { i18n } from '@/i18n';
import { formatDate, formatMonth } from '@/lib/dates';
import { formatArea, formatEgp, formatNumber } from '@/lib/numbers';
import { formatQuoteNumber } from '@/lib/quotes';

// File systems allow 255 bytes, and a UTF-16 code unit takes up to 3 bytes of UTF-8.
const MAX_FILE_STEM_LENGTH = 80;

export interface LabeledValue {
  label: string;
  value: string;
}

export interface ScheduleRow {
  /** The number of an instalment, or the name of another payment. */
  label: string;
  due: string;
  amount: string;
  isInstalment: boolean;
}

export function listScheduleRows({ payments }: PaymentSchedule, language: string): ScheduleRow[] {
  const t = i18n.getFixedT(language);
  let instalmentNumber = 0;
  return payments.map(({ kind, dueDate, amountEgp }) => {
    if (kind === 'instalment') instalmentNumber += 1;
    return {
      label:
        kind === 'instalment'
          ? String(instalmentNumber)
          : t(`schedule.kind.${payments.length === 1 ? 'full' : kind}`),
      due: dueDate ? formatDate(dueDate, language) : t('schedule.onDelivery'),
      amount: formatNumber(amountEgp),
      isInstalment: kind === 'instalment',
    };
  });
}

/** Returns what the client pays apart from the down payment and the regular instalments. */
export function listOtherPayments(schedule: PaymentSchedule, language: string): LabeledValue[] {
  const t = i18n.getFixedT(language);
  const otherPayments: LabeledValue[] = [];
  const addPayment = (label: string, amountEgp: number): void => {
    otherPayments.push({ label, value: formatEgp(amountEgp, language) });
  };

  for (const { kind, dueDate, amountEgp } of schedule.payments) {
    if (kind === 'extra' && dueDate) {
      addPayment(
        t('schedule.extraPaymentIn', { month: formatMonth(dueDate, language) }),
        amountEgp,
      );
    } else if (kind === 'on_delivery') {
      addPayment(t('schedule.kind.on_delivery'), amountEgp);
    } else if (kind === 'instalment' && amountEgp !== schedule.instalmentEgp) {
      addPayment(t('schedule.lastInstalment'), amountEgp);
    }
  }
  if (schedule.maintenanceEgp > 0) addPayment(t('schedule.maintenance'), schedule.maintenanceEgp);
  return otherPayments;
}

/** Returns the total price, and the down payment and regular instalment if the plan has them. */
export function listMainAmounts({ plan }: QuoteSummary, language: Language): LabeledValue[] {
  const t = i18n.getFixedT(language);
  const isCash = plan.downPaymentEgp === plan.totalEgp;
  const amounts = [
    { label: t(isCash ? 'schedule.cashPrice' : 'schedule.totalPrice'), amountEgp: plan.totalEgp },
    {
      label: t('schedule.downPaymentPct', { percent: formatNumber(plan.downPaymentPct) }),
      amountEgp: isCash ? 0 : plan.downPaymentEgp,
    },
    {
      label: t(`schedule.instalments.${plan.frequency}`, { count: plan.instalmentCount }),
      amountEgp: plan.instalmentEgp,
    },
  ];
  return amounts
    .filter(({ amountEgp }) => amountEgp > 0)
    .map(({ label, amountEgp }) => ({ label, value: formatEgp(amountEgp, language) }));
}

export function buildQuoteMessage(quote: QuoteDetail, language: Language): string {
  const t = i18n.getFixedT(language);
  const amounts = [
    ...listMainAmounts(quote, language),
    ...listOtherPayments(quote.schedule, language),
  ];
  const greeting = t('quote.whatsAppGreeting', {
    client: quote.clientName,
    project: quote.unit.projectName,
    code: quote.unit.code,
    area: formatArea(quote.unit.areaM2, language),
  });
  return [
    greeting,
    amounts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    t('quoteDocument.disclaimer'),
  ].join('\n\n');
}

/** Returns a name such as "Q-1043 Lotus Park A-112 - Mona Adel.pdf". */
export function buildQuoteFileName(quote: QuoteSummary): string {
  const { unit, clientName } = quote;
  const stem = `${formatQuoteNumber(quote)} ${unit.projectName} ${unit.code} - ${clientName}`
    .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ')
    .slice(0, MAX_FILE_STEM_LENGTH)
    .replace(/[^\p{L}\p{M}\p{N}]+$/u, '');
  return `${stem}.pdf`;
}
