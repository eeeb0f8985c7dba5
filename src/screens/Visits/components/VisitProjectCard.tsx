import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Photo, Thumbnail } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useProject } from '@/queries/projects';

const PHOTO_HEIGHT = 150;
const CARD_HEIGHT = 214;
const NARROW_CARD_HEIGHT = 70;

interface VisitProjectCardProps {
  name: string;
  photoUrl: string | null | undefined;
  subtitle: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function VisitProjectCard({
  name,
  photoUrl,
  ...rowProps
}: VisitProjectCardProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card style={styles.card}>
      {!isNarrowWindow && <Photo url={photoUrl} style={styles.photo} />}
      <ListRow
        title={name}
        leading={isNarrowWindow && <Thumbnail url={photoUrl ?? null} size={44} />}
        {...rowProps}
      />
    </Card>
  );
}

export function VisitProjectSkeleton(): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Skeleton>
      <SkeletonBlock height={isNarrowWindow ? NARROW_CARD_HEIGHT : CARD_HEIGHT} />
    </Skeleton>
  );
}

interface SelectedProjectCardProps {
  projectId: string;
  meetingPoint?: string;
  onChange: () => void;
}

export function SelectedProjectCard({
  projectId,
  meetingPoint,
  onChange,
}: SelectedProjectCardProps): ReactNode {
  const { t } = useTranslation();
  const projectQuery = useProject(projectId);
  return (
    <QueryView query={projectQuery} skeleton={<VisitProjectSkeleton />}>
      {(project) => (
        <VisitProjectCard
          name={project.name}
          photoUrl={project.photos[0]}
          subtitle={meetingPoint ? t('visit.meetAt', { meetingPoint }) : project.city}
          trailing={<TextButton label={t('common.change')} onPress={onChange} />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  photo: { height: PHOTO_HEIGHT },
});
