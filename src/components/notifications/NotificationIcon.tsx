import type { NotificationKind } from '@moftah/api-client';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Flame from 'lucide-react-native/icons/flame';
import Handshake from 'lucide-react-native/icons/handshake';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/theme';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCES: Record<string, Appearance> = {
  lead_assigned: { icon: UserPlus, tone: 'info' },
  lead_follow_up_due: { icon: AlarmClock, tone: 'warning' },
  lead_matches_found: { icon: Sparkles, tone: 'info' },
  lead_unassigned: { icon: UserMinus, tone: 'neutral' },
  cil_approved: { icon: ShieldCheck, tone: 'success' },
  cil_rejected: { icon: ShieldX, tone: 'danger' },
  cil_expiring: { icon: ShieldAlert, tone: 'warning' },
  cil_expired: { icon: ShieldOff, tone: 'neutral' },
  deal_stage_changed: { icon: BriefcaseBusiness, tone: 'info' },
  deal_price_changed: { icon: Tag, tone: 'info' },
  deal_split_changed: { icon: ChartPie, tone: 'partner' },
  payout_status_changed: { icon: Wallet, tone: 'success' },
  cobroke_requested: { icon: Handshake, tone: 'partner' },
  cobroke_accepted: { icon: Handshake, tone: 'success' },
  cobroke_declined: { icon: Handshake, tone: 'neutral' },
  cobroke_released: { icon: Handshake, tone: 'neutral' },
  visit_reminder: { icon: CalendarDays, tone: 'info' },
  visit_cancelled: { icon: CalendarX, tone: 'danger' },
  launch_published: { icon: Flame, tone: 'warning' },
  unit_repriced: { icon: Tag, tone: 'warning' },
  unit_unlisted: { icon: CircleOff, tone: 'neutral' },
} satisfies Record<NotificationKind, Appearance>;

export function NotificationIcon({ kind }: { kind: string }): ReactNode {
  return <IconTile icon={Bell} {...APPEARANCES[kind]} />;
}
