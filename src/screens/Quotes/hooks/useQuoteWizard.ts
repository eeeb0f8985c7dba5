import type { PricedPlan, QuoteDetail, UnitDetail } from '@moftah/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useWizard, type Wizard } from '@/hooks/useWizard';
import type { ScreenProps } from '@/navigation/types';
import { useCreateQuote } from '@/queries/quotes';
import { useUnit } from '@/queries/units';

const STEPS = ['unit', 'plan', 'client', 'preview'] as const;

export type QuoteStep = (typeof STEPS)[number];

type Selection = ScreenProps<'CreateQuote'>['route']['params'];

interface QuoteWizard {
  wizard: Wizard<QuoteStep>;
  unitQuery: UseQueryResult<UnitDetail>;
  /** The selected plan, or else the unit's first. */
  plan: PricedPlan | undefined;
  leadId: string | undefined;
  /** The quote of the current selection, once the server has returned it. */
  quote: QuoteDetail | undefined;
  quoteError: Error | null;
  requestQuote: () => void;
  selectUnit: (unitId: string) => void;
  selectPlan: (planId: string) => void;
  submitPlan: () => void;
  selectLead: (leadId: string) => void;
}

export function useQuoteWizard(initialSelection: Selection): QuoteWizard {
  const [unitId, setUnitId] = useState(initialSelection.unitId);
  const [planId, setPlanId] = useState(initialSelection.planId);
  const [leadId, setLeadId] = useState(initialSelection.leadId);
  const wizard = useWizard(STEPS, {
    unit: unitId !== undefined && unitId === initialSelection.unitId,
    plan: planId !== undefined && planId === initialSelection.planId,
    client: initialSelection.leadId !== undefined,
  });
  const unitQuery = useUnit(unitId);
  const plans = unitQuery.data?.paymentPlans ?? [];
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];
  const { mutate: createQuote, reset: resetQuote, data: quote, error } = useCreateQuote();

  const requestQuote = useCallback(() => {
    if (unitId && planId && leadId) createQuote({ unitId, planId, leadId });
  }, [unitId, planId, leadId, createQuote]);

  // The server returns the same quote for a repeated request, so revisiting the step adds none.
  useEffect(() => {
    if (wizard.step !== 'preview') return;
    requestQuote();
    return resetQuote;
  }, [wizard.step, requestQuote, resetQuote]);

  return {
    wizard,
    unitQuery,
    plan,
    leadId,
    quote,
    quoteError: error,
    requestQuote,
    selectUnit(selectedUnitId) {
      setUnitId(selectedUnitId);
      wizard.goToStep('plan');
    },
    selectPlan: setPlanId,
    submitPlan() {
      setPlanId(plan?.id);
      wizard.goToNextStep();
    },
    selectLead(selectedLeadId) {
      setLeadId(selectedLeadId);
      wizard.goToNextStep();
    },
  };
}
