import type { PricedPlan, UnitDetail } from '@moftah/api-client';

import { i18n } from '@/i18n';
import { formatEgp } from '@/lib/numbers';
import { formatPlanTerms, listPlanConditions } from '@/lib/plans';
import { joinParts } from '@/lib/text';
import {
  formatLabeledDelivery,
  formatUnitLayout,
  formatUnitTitle,
  formatUnitType,
} from '@/lib/units';

/** Returns the instalment and its period, or the total of a plan without instalments. */
export function formatPlanPayment(plan: PricedPlan): { amount: string; caption: string } {
  if (plan.instalmentCount > 0) {
    return {
      amount: formatEgp(plan.instalmentEgp),
      caption: i18n.t(`plan.period.${plan.frequency}`),
    };
  }
  const caption = plan.extraPayments.length > 0 ? i18n.t('plan.inTotal') : i18n.t('plan.once');
  return { amount: formatEgp(plan.totalEgp), caption };
}

export function listPricedConditions(plan: PricedPlan): string[] {
  const conditions = listPlanConditions(plan);
  const isPartialPayment = plan.downPaymentEgp > 0 && plan.downPaymentEgp < plan.totalEgp;
  return isPartialPayment
    ? [i18n.t('plan.downPaymentAmount', { amount: formatEgp(plan.downPaymentEgp) }), ...conditions]
    : conditions;
}

/** Returns a WhatsApp message about unit for a client, so it names no commission. */
export function buildShareText(unit: UnitDetail): string {
  const factLines = [
    `*${formatUnitTitle(unit)}*`,
    joinParts([unit.developer.name, unit.district, unit.city]),
    // The layout names the type itself when the bedroom count is unknown.
    joinParts([unit.bedroomCount !== null && formatUnitType(unit), formatUnitLayout(unit)]),
    joinParts([formatLabeledDelivery(unit), unit.finishing]),
    `*${formatEgp(unit.priceEgp)}*`,
  ];
  const planSections = unit.paymentPlans.map((plan) => {
    const { amount, caption } = formatPlanPayment(plan);
    return [
      `*${formatPlanTerms(plan)}*`,
      joinParts([`${amount} ${caption}`, ...listPricedConditions(plan)]),
    ];
  });
  return [factLines, ...planSections, [i18n.t('quoteDocument.disclaimer')]]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
