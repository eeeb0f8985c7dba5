import type { CilSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Thumbnail } from '@/components/Photo';
import { joinParts } from '@/lib/text';
import { globalStyles, spacing } from '@/theme';

import { formatCilProgress } from '../cilPresentation';
import { CilBadge } from './CilBadge';

export function CilCard({ cil, onPress }: { cil: CilSummary; onPress: () => void }): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Thumbnail url={cil.project.thumbnailUrl} size={64} />
      <View style={styles.details}>
        <View style={globalStyles.rowBetween}>
          <AppText variant="title" numberOfLines={2} style={globalStyles.shrink}>
            {cil.clientName}
          </AppText>
          <CilBadge cil={cil} />
        </View>
        <AppText variant="caption">{joinParts([cil.project.name, cil.developerName])}</AppText>
        <AppText variant="caption" color="secondary">
          {formatCilProgress(cil)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
});
