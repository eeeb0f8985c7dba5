import type { UnitDetail } from '@moftah/api-client';
import { useNavigation, useRoute } from '@react-navigation/native';

import { useClientMode } from '@/contexts/ClientModeContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';

type BlockReason = 'unlisted' | 'reserved' | 'sold' | 'offline' | 'noPlans';

interface UnitActions {
  /** Why at least one action is disabled, or null if all are enabled. */
  blockReason: BlockReason | null;
  /** The plan by which a search found the unit. */
  matchingPlanId: string | undefined;
  canBookVisit: boolean;
  canStartDeal: boolean;
  canCreateQuote: boolean;
  bookVisit: () => void;
  startDeal: () => void;
  createQuote: (planId?: string) => void;
}

function getBlockReason(unit: UnitDetail, isOnline: boolean): BlockReason | null {
  if (!unit.isListed) return 'unlisted';
  if (unit.status !== 'available') return unit.status;
  if (!isOnline) return 'offline';
  return unit.paymentPlans.length === 0 ? 'noPlans' : null;
}

export function useUnitActions(unit: UnitDetail): UnitActions {
  const navigation = useNavigation();
  const { planId: matchingPlanId, leadId } = useRoute<ScreenProps<'UnitDetail'>['route']>().params;
  const { isClientMode } = useClientMode();
  const isOnline = useIsOnline();
  const blockReason = getBlockReason(unit, isOnline);

  return {
    blockReason,
    matchingPlanId,
    canBookVisit: isOnline,
    canStartDeal: blockReason === null || blockReason === 'noPlans',
    canCreateQuote: blockReason === null && !isClientMode,
    bookVisit: () => navigation.navigate('BookVisit', { projectId: unit.projectId, leadId }),
    startDeal: () => navigation.navigate('StartDeal', { unitId: unit.id, leadId }),
    createQuote: (planId = matchingPlanId) =>
      navigation.navigate('CreateQuote', { unitId: unit.id, planId, leadId }),
  };
}
