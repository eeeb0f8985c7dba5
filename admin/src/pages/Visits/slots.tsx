import { type AdminVisitSlot, cancelVisitSlot } from '@moftah/api-client';
import { isPast } from 'date-fns';

import { confirmAction } from '../../components/forms/confirmations';
import { openDialog } from '../../components/forms/DialogForm';
import { formatCairoTime } from '../../lib/dates';
import type { Label } from '../../lib/labels';
import { formatCount } from '../../lib/numbers';
import { EditSlotForm } from './slotForms';

export function formatSlotTime({ startsAt }: AdminVisitSlot): string {
  return formatCairoTime(startsAt, 'EEE d MMM yyyy, h:mm a');
}

export function isSlotEditable({ cancelledAt, startsAt }: AdminVisitSlot): boolean {
  return !cancelledAt && !isPast(startsAt);
}

export function getSlotLabel({ cancelledAt, startsAt, freeSeatCount }: AdminVisitSlot): Label {
  if (cancelledAt) return { text: 'Cancelled', tone: 'red' };
  if (isPast(startsAt)) return { text: 'Past' };
  return freeSeatCount === 0 ? { text: 'Full', tone: 'yellow' } : { text: 'Open', tone: 'green' };
}

export function openSlotEditor(slot: AdminVisitSlot): void {
  openDialog('Edit slot', <EditSlotForm slot={slot} />);
}

export function confirmSlotCancellation(slot: AdminVisitSlot): void {
  const bookings =
    slot.booked > 0
      ? `This cancels ${formatCount(slot.booked, 'booking')} and notifies the members.`
      : 'Nobody has booked it.';
  confirmAction({
    title: 'Cancel this slot?',
    message: `${slot.project.name}, ${formatSlotTime(slot)}. ${bookings}`,
    submitLabel: 'Cancel slot',
    successMessage: 'Slot cancelled',
    isDestructive: true,
    sendRequest: () => cancelVisitSlot(slot.id),
  });
}
