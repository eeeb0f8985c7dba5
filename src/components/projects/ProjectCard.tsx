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
        <View style={globalStyles.fill}>
          <AppText variant="section" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {joinParts([project.developer.name, project.city])}
          </AppText>
        </View>
        <View style={styles.availability}>
          <AppText variant="title" weight="bold" color="brand" align="end">
            {formatStartingPrice(project)}
          </AppText>
          <AppText variant="caption" color="secondary" align="end">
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
  badges: { flexDirection: 'row', padding: spacing.md },
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  availability: { maxWidth: '50%', gap: spacing.xxs, paddingTop: spacing.xxs },
  photoSkeleton: { backgroundColor: colors.background.track },
  summarySkeleton: { gap: spacing.sm, padding: spacing.lg },
});
