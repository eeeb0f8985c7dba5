import type { ProjectSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { formatAvailableCount, formatStartingPrice } from '@/lib/projects';
import { joinParts } from '@/lib/text';
import { colors, globalStyles, spacing } from '@/theme';

import { CommissionBadge } from './CommissionBadge';
import { HotLaunchBadge } from './HotLaunchBadge';

interface ProjectCardProps {
  project: ProjectSummary;
  onPress: () => void;
}

export function ProjectCard({ project, onPress }: ProjectCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo url={project.thumbnailUrl} style={styles.photo}>
        <View style={styles.badges}>
          {project.isHotLaunch && <HotLaunchBadge />}
          <View style={globalStyles.fill} />
          <CommissionBadge rate={project.commissionRate} />
        </View>
      </Photo>
      <View style={styles.summary}>
        <View style={styles.line}>
          <AppText variant="section" style={globalStyles.shrink}>
            {project.name}
          </AppText>
          <AppText variant="title" weight="bold" color="brand">
            {formatStartingPrice(project)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="secondary" style={globalStyles.shrink}>
            {joinParts([project.developer.name, project.city])}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatAvailableCount(project.availableUnitCount)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

export function ProjectListSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.photo, styles.photoSkeleton]} />
          <View style={styles.summarySkeleton}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="70%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.md },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  photoSkeleton: { backgroundColor: colors.background.track },
  summarySkeleton: { gap: spacing.sm, padding: spacing.lg },
});
