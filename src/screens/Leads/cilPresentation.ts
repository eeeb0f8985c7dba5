import type { CilStatus, CilSummary } from '@moftah/api-client';
import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldEllipsis from 'lucide-react-native/icons/shield-ellipsis';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';

import { i18n } from '@/i18n';
import { formatInCairo } from '@/lib/dates';
import type { Tone } from '@/theme';

interface CilAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES: Record<CilStatus, CilAppearance> = {
  submitted: { icon: ShieldEllipsis, tone: 'info' },
  approved: { icon: ShieldCheck, tone: 'success' },
  rejected: { icon: ShieldX, tone: 'danger' },
  expired: { icon: ShieldOff, tone: 'neutral' },
  withdrawn: { icon: ShieldOff, tone: 'neutral' },
};

export function getCilAppearance(cil: CilSummary): CilAppearance {
  return cil.isExpiring ? { icon: ShieldAlert, tone: 'warning' } : APPEARANCES[cil.status];
}

/** Formats the status with its date, as "CIL approved · ends 8 Feb" or "CIL rejected on 7 Jan". */
export function formatCilProgress(cil: CilSummary): string {
  const timestamp = cil.withdrawnAt ?? cil.expiresAt ?? cil.decidedAt ?? cil.submittedAt;
  return i18n.t(`cil.progress.${cil.status}`, { date: formatInCairo(timestamp, 'd MMM') });
}
