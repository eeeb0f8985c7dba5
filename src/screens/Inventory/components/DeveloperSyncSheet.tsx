import type { DeveloperSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StaleBadge } from '@/components/units/StaleBadge';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatTimeAgo } from '@/lib/dates';
import { isStale } from '@/lib/units';

interface DeveloperSyncSheetProps {
  developers: DeveloperSummary[];
  onClose: () => void;
}

export function DeveloperSyncSheet({ developers, onClose }: DeveloperSyncSheetProps): ReactNode {
  const { t } = useTranslation();
  const staleDevelopers = developers.filter(isStale);
  const freshDevelopers = developers.filter((developer) => !isStale(developer));

  return (
    <BottomSheet title={t('inventory.syncTitle')} onClose={onClose}>
      <AppText color="secondary">{t('inventory.syncMessage')}</AppText>
      <RowGroup>
        {[...staleDevelopers, ...freshDevelopers].map((developer) => (
          <DeveloperRow key={developer.id} developer={developer} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

function DeveloperRow({ developer }: { developer: DeveloperSummary }): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { name, lastSyncedAt } = developer;
  const syncTime = lastSyncedAt ? formatTimeAgo(lastSyncedAt) : t('unit.neverSynced');
  return (
    <ListRow
      title={name}
      {...(isNarrowWindow ? { subtitle: syncTime } : { value: syncTime })}
      trailing={isStale(developer) && <StaleBadge />}
    />
  );
}
