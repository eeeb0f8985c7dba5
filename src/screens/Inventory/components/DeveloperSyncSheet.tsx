import type { DeveloperSummary } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { StaleBadge } from '@/components/units/StaleBadge';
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
          <ListRow
            key={developer.id}
            title={developer.name}
            value={
              developer.lastSyncedAt ? formatTimeAgo(developer.lastSyncedAt) : t('unit.neverSynced')
            }
            trailing={isStale(developer) && <StaleBadge />}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
