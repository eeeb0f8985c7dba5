import type { DealCreate, UnitDetail } from '@moftah/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useWizard, type Wizard } from '@/hooks/useWizard';
import type { DealParamList } from '@/navigation/routes/deals';
import { type PayoutPreviewQuery, useDealPreview } from '@/queries/payoutPreviews';
import { useUnit } from '@/queries/units';

const STEPS = ['unit', 'client', 'price', 'review'] as const;

export interface DealDraft {
  wizard: Wizard<(typeof STEPS)[number]>;
  unitQuery: UseQueryResult<UnitDetail>;
  leadId: string | undefined;
  salePriceEgp: number | null;
  /** Null until the unit, the client and the price are all known. */
  deal: DealCreate | null;
  previewQuery: PayoutPreviewQuery;
  selectUnit: (unitId: string) => void;
  selectLead: (leadId: string) => void;
  selectPrice: (priceEgp: number | null) => void;
}

export function useDealDraft(params: DealParamList['StartDeal']): DealDraft {
  const [unitId, setUnitId] = useState(params.unitId);
  const [leadId, setLeadId] = useState(params.leadId);
  const [price, setPrice] = useState<'listPrice' | number | null>(
    params.salePriceEgp ?? 'listPrice',
  );
  const wizard = useWizard(STEPS, {
    unit: Boolean(params.unitId),
    client: Boolean(params.leadId),
  });
  const unitQuery = useUnit(unitId);

  const selection = unitId && leadId ? { unitId, leadId } : null;
  const salePriceEgp = price === 'listPrice' ? (unitQuery.data?.priceEgp ?? null) : price;
  const deal = selection && salePriceEgp ? { ...selection, salePriceEgp } : null;
  // Before the review, the preview only detects an unavailable unit or a protected client.
  const previewQuery = useDealPreview(wizard.step === 'review' ? deal : selection);

  return {
    wizard,
    unitQuery,
    leadId,
    salePriceEgp,
    deal,
    previewQuery,
    selectUnit(selectedUnitId) {
      if (selectedUnitId !== unitId) setPrice('listPrice');
      setUnitId(selectedUnitId);
      wizard.goToStep(leadId ? 'price' : 'client');
    },
    selectLead(selectedLeadId) {
      setLeadId(selectedLeadId);
      wizard.goToNextStep();
    },
    selectPrice: setPrice,
  };
}
