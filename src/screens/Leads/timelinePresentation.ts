import type { TimelineEntry } from '@moftah/api-client';
import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { i18n } from '@/i18n';
import { formatDay, formatDayAndTime } from '@/lib/dates';
import { formatDealNumber } from '@/lib/deals';
import { formatPlanTerms } from '@/lib/plans';
import { formatQuoteNumber } from '@/lib/quotes';
import { isolateDirection, isolateLeftToRight, joinParts } from '@/lib/text';

interface TimelineDescription {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function describeTimelineEntry(entry: TimelineEntry): TimelineDescription {
  const day = formatDay(entry.occurredAt);
  switch (entry.kind) {
    case 'lead':
      return { icon: UserPlus, title: i18n.t(`leadTimeline.lead.${entry.source}`), subtitle: day };
    case 'note':
      return {
        icon: StickyNote,
        title: isolateDirection(entry.text),
        subtitle: joinParts([i18n.t('leadNote.label'), formatDayAndTime(entry.occurredAt)]),
      };
    case 'quote':
      return {
        icon: FileText,
        title: i18n.t('leadTimeline.quote', {
          number: isolateLeftToRight(formatQuoteNumber(entry)),
        }),
        subtitle: joinParts([entry.projectName, entry.unitCode, formatPlanTerms(entry), day]),
      };
    case 'visit':
      return {
        icon: CalendarDays,
        title: i18n.t(`leadTimeline.visit.${entry.status}`),
        subtitle: joinParts([entry.projectName, formatDayAndTime(entry.startsAt)]),
      };
    case 'deal':
      return {
        icon: BriefcaseBusiness,
        title: joinParts([
          i18n.t('deal.numberedTitle', { number: formatDealNumber(entry) }),
          i18n.t(`deal.stage.${entry.stage}`),
        ]),
        subtitle: joinParts([entry.projectName, entry.unitCode, day]),
      };
  }
}
