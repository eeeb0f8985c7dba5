import type { PricedPlan } from '@moftah/api-client';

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
