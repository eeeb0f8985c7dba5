import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { useCils } from '@/queries/cils';

import { formatCilProgress, getCilAppearance } from '../cilPresentation';
import { CilBadge } from './CilBadge';
import { PagedRowGroup } from './PagedRowGroup';

export function LeadCils({ query }: { query: ReturnType<typeof useCils> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();

  if (query.isLoadingError) {
    return (
      <Notice tone="warning" message={t('cil.loadFailed')}>
        <TextButton label={t('common.tryAgain')} onPress={query.refetch} />
      </Notice>
    );
  }
  return (
    <PagedRowGroup
      query={query}
      renderItem={(cil) => (
        <ListRow
          key={cil.id}
          title={
            cil.status === 'approved'
              ? t('cil.headline.approved', { project: cil.project.name })
              : cil.project.name
          }
          subtitle={formatCilProgress(cil)}
          leading={!isNarrowWindow && <IconTile {...getCilAppearance(cil)} />}
          trailing={<CilBadge cil={cil} />}
          onPress={() => navigation.navigate('CilDetail', { cilId: cil.id })}
        />
      )}
    />
  );
}
