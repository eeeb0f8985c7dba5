import type { VisitStatus, VisitSummary } from '@moftah/api-client';

import type { Tone } from '@/theme';

/** A booked visit is `started` from its start time until an admin marks it done. */
type VisitState = VisitStatus | 'started' | 'slotCancelled';

export const VISIT_STATE_TONES: Record<VisitState, Tone> = {
  booked: 'success',
  started: 'neutral',
  done: 'info',
  cancelled: 'danger',
  slotCancelled: 'danger',
};

export function getVisitState(visit: VisitSummary): VisitState {
  if (visit.isSlotCancelled) return 'slotCancelled';
  return visit.status === 'booked' && !visit.isUpcoming ? 'started' : visit.status;
}
