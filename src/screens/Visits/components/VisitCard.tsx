import type { VisitSummary } from '@moftah/api-client';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { DateTile } from '@/components/visits/DateTile';
import { formatInCairo, formatTime } from '@/lib/dates';
import { joinParts } from '@/lib/text';
import { globalStyles, spacing } from '@/theme';

import { getVisitState, VISIT_STATE_TONES } from '../visitState';
import { VisitHint } from './VisitHint';

interface VisitCardProps {
  visit: VisitSummary;
  onPress: () => void;
  onCancel: () => void;
}

export function VisitCard({ visit, onPress, onCancel }: VisitCardProps): ReactNode {
  const { t } = useTranslation();
  const state = getVisitState(visit);

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <DateTile timestamp={visit.startsAt} tone={visit.isUpcoming ? 'info' : 'neutral'} />
        <View style={globalStyles.fill}>
          <View style={globalStyles.rowBetween}>
            <AppText variant="title" numberOfLines={1} style={globalStyles.shrink}>
              {visit.project.name}
            </AppText>
            <Badge label={t(`visit.state.${state}`)} tone={VISIT_STATE_TONES[state]} />
          </View>
          <AppText variant="caption" numberOfLines={1}>
            {visit.clientName}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinParts([formatInCairo(visit.startsAt, 'EEEE'), formatTime(visit.startsAt)])}
          </AppText>
        </View>
      </Touchable>
      {visit.isUpcoming && (
        <>
          <Divider />
          <View style={globalStyles.rowBetween}>
            <VisitHint icon={MapPin} message={visit.meetingPoint} />
            {visit.isCancellable && (
              <TextButton label={t('visit.cancel')} color="danger" onPress={onCancel} />
            )}
          </View>
          {!visit.isCancellable && <VisitHint message={t('errors.cancellation_deadline_passed')} />}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
