import type { PlanSummary, PricedPlan } from '@moftah/api-client';

import { i18n } from '@/i18n';

import { formatPercent } from './numbers';
import { joinParts } from './text';

/** Formats as "10% down · 8 years", or "Cash". */
export function formatPlanTerms(plan: Pick<PricedPlan, 'downPaymentPct' | 'years'>): string {
  if (plan.downPaymentPct === 100) return i18n.t('plan.cash');
  return joinParts([
    i18n.t('plan.downPaymentPct', { percent: formatPercent(plan.downPaymentPct) }),
    plan.years > 0 && i18n.t('plan.years', { count: plan.years }),
  ]);
}

/** Returns the discount, each extra payment and the maintenance deposit that plan has. */
export function listPlanConditions(plan: PlanSummary): string[] {
  const extraPayments = plan.extraPayments.map(({ pct, afterMonths }) =>
    afterMonths === null
      ? i18n.t('plan.onDelivery', { percent: formatPercent(pct) })
      : i18n.t('plan.afterMonths', { percent: formatPercent(pct), count: afterMonths }),
  );
  return [
    plan.discountPct > 0 && i18n.t('plan.discount', { percent: formatPercent(plan.discountPct) }),
    ...extraPayments,
    plan.maintenancePct > 0 &&
      i18n.t('plan.maintenance', { percent: formatPercent(plan.maintenancePct) }),
  ].filter((condition) => condition !== false);
}
