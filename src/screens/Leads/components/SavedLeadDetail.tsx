import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/components/ButtonRow';
import { OverflowMenu } from '@/components/OverflowMenu';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getAccessibleData } from '@/lib/queryData';
import { useCils } from '@/queries/cils';
import { useLeadMatchSummary } from '@/queries/leadMatches';
import { useLead } from '@/queries/leads';
import { useLeadTimeline } from '@/queries/leadTimeline';

import { LeadMatchesSection } from '../matches/LeadMatchesSection';
import { FollowUpRow } from './FollowUpRow';
import { FollowUpSheet } from './FollowUpSheet';
import { LeadCils } from './LeadCils';
import { LeadFallbackScreen } from './LeadFallbackScreen';
import { LeadProfileCard } from './LeadProfileCard';
import { LeadStatusControl } from './LeadStatusControl';
import { LeadTimeline } from './LeadTimeline';

export function SavedLeadDetail({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditingFollowUp, setIsEditingFollowUp] = useState(false);
  const leadQuery = useLead(leadId);
  const cilsQuery = useCils({ leadId });
  const matchesQuery = useLeadMatchSummary(leadId);
  const timelineQuery = useLeadTimeline(leadId);

  const lead = getAccessibleData(leadQuery);
  if (!lead) return <LeadFallbackScreen title={t('lead.title')} query={leadQuery} />;

  function refetchLead(): Promise<unknown> {
    const queries = [leadQuery, cilsQuery, matchesQuery, timelineQuery];
    return Promise.all(queries.map((query) => query.refetch()));
  }

  const menu = (
    <OverflowMenu
      title={lead.name}
      actions={[
        {
          label: t('lead.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('EditLead', { leadId }),
        },
        { label: t('followUp.title'), icon: BellRing, onPress: () => setIsEditingFollowUp(true) },
      ]}
    />
  );
  const footer = (
    <ButtonRow
      buttons={[
        {
          label: t('registerCil.title'),
          variant: 'secondary',
          onPress: () => navigation.navigate('RegisterCil', { leadId }),
        },
        { label: t('lead.convert'), onPress: () => navigation.navigate('StartDeal', { leadId }) },
      ]}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('lead.title')} trailing={menu} />} footer={footer}>
      <ScreenScrollView onRefresh={refetchLead}>
        <LeadProfileCard lead={lead} statusControl={<LeadStatusControl lead={lead} />}>
          <FollowUpRow followUpAt={lead.followUpAt} onPress={() => setIsEditingFollowUp(true)} />
        </LeadProfileCard>
        <LeadCils query={cilsQuery} />
        <ButtonRow
          buttons={[
            {
              label: t('lead.createQuote'),
              icon: FileText,
              variant: 'outline',
              onPress: () => navigation.navigate('CreateQuote', { leadId }),
            },
            {
              label: t('lead.bookVisit'),
              icon: CalendarDays,
              variant: 'outline',
              onPress: () => navigation.navigate('BookVisit', { leadId }),
            },
          ]}
        />
        <LeadMatchesSection lead={lead} query={matchesQuery} />
        <LeadTimeline leadId={leadId} query={timelineQuery} />
      </ScreenScrollView>
      {isEditingFollowUp && (
        <FollowUpSheet lead={lead} onClose={() => setIsEditingFollowUp(false)} />
      )}
    </Screen>
  );
}
