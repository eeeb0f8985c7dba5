import type { HomeFollowUp, HomeSummary, HomeVisit } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useContactLinks } from '@/hooks/useContactLinks';
import { countDaysFromToday, formatDay, formatTime } from '@/lib/dates';
import { joinParts } from '@/lib/text';
import { globalStyles, spacing } from '@/theme';

export function TodayAgenda({ home }: { home: HomeSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visits, followUps } = home;
  const hiddenCount = home.dueFollowUpCount - followUps.length;

  return (
    <>
      <SectionHeader title={t('format.today')} />
      <RowGroup>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
        {followUps.map((followUp) => (
          <FollowUpRow key={followUp.leadId} followUp={followUp} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('home.today.moreFollowUps', { count: hiddenCount })}
            titleColor="brand"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Leads', params: { filter: 'followUpDue' } })
            }
          />
        )}
        {visits.length + followUps.length === 0 && (
          <ListRow
            leading={<IconTile icon={CalendarDays} />}
            title={t('home.today.emptyTitle')}
            subtitle={t('home.today.emptyMessage')}
            onPress={() => navigation.navigate('BookVisit', {})}
          />
        )}
      </RowGroup>
    </>
  );
}

function VisitRow({ visit }: { visit: HomeVisit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWhatsApp } = useContactLinks();
  const name = visit.leadName;
  return (
    <AgendaRow
      leading={<IconTile icon={CalendarDays} tone="info" />}
      title={joinParts([t('home.today.visit'), visit.projectName])}
      subtitle={t('home.today.visitTime', { time: formatTime(visit.startsAt), name })}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      action={{
        icon: MessageCircle,
        variant: 'success',
        label: t('common.whatsAppPerson', { name }),
        onPress: () => openWhatsApp(visit.leadPhone),
      }}
    />
  );
}

function FollowUpRow({ followUp }: { followUp: HomeFollowUp }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openDialer } = useContactLinks();
  const { leadId, leadName: name, leadPhone, dueAt } = followUp;
  const isOverdue = countDaysFromToday(dueAt) < 0;
  return (
    <AgendaRow
      leading={<IconTile icon={AlarmClock} tone={isOverdue ? 'danger' : 'warning'} />}
      title={joinParts([t('home.today.followUp'), name])}
      subtitle={
        isOverdue ? joinParts([t('home.today.overdue'), formatDay(dueAt)]) : formatTime(dueAt)
      }
      onPress={() => navigation.navigate('LeadDetail', { leadId })}
      action={{
        icon: Phone,
        variant: 'secondary',
        label: t('common.callPerson', { name }),
        onPress: () => openDialer(leadPhone),
      }}
    />
  );
}

interface AgendaRowProps extends ComponentProps<typeof ListRow> {
  action: ComponentProps<typeof IconButton>;
}

function AgendaRow({ action, ...rowProps }: AgendaRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={globalStyles.fill}>
        <ListRow {...rowProps} trailing={false} />
      </View>
      <IconButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.md },
});
