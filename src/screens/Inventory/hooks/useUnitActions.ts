import type { UnitDetail } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';

import { useIsOnline } from '@/hooks/useIsOnline';

type BlockReason = 'unlisted' | 'reserved' | 'sold' | 'offline' | 'noPlans';

interface UnitActions {
  /** Why at least one action is disabled, or null if all are enabled. */
  blockReason: BlockReason | null;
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
  const isOnline = useIsOnline();
  const blockReason = getBlockReason(unit, isOnline);

  return {
    blockReason,
    canBookVisit: isOnline,
    canStartDeal: blockReason === null || blockReason === 'noPlans',
    canCreateQuote: blockReason === null,
    bookVisit: () => navigation.navigate('BookVisit', { projectId: unit.projectId }),
    startDeal: () => navigation.navigate('StartDeal', { unitId: unit.id }),
    createQuote: (planId) => navigation.navigate('CreateQuote', { unitId: unit.id, planId }),
  };
}
