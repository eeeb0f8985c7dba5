import type { UnitDetail } from '@moftah/api-client';
import Clock from 'lucide-react-native/icons/clock';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useContactLinks } from '@/hooks/useContactLinks';
import { formatEgp, formatPercent } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { formatUnitTitle, isStale } from '@/lib/units';
import type { ScreenProps } from '@/navigation/types';
import { useUnit } from '@/queries/units';

import { CommissionCard } from './components/CommissionCard';
import { UnitActionBar } from './components/UnitActionBar';
import {
  PriceHistorySection,
  UnitDetailsSection,
  UnitPlansSection,
} from './components/UnitSections';
import { UnitSummaryCard } from './components/UnitSummaryCard';
import { GalleryScreen } from './gallery/GalleryScreen';
import { buildShareText } from './unitText';

export function UnitDetailScreen({ route }: ScreenProps<'UnitDetail'>): ReactNode {
  const { t } = useTranslation();
  const unitQuery = useUnit(route.params.unitId);
  const { data } = unitQuery;

  return (
    <GalleryScreen
      query={unitQuery}
      title={data ? formatUnitTitle(data) : t('unitDetail.title')}
      headerAction={data && <ShareButton unit={data} />}
      footer={data && <UnitActionBar unit={data} />}
    >
      {(unit) => (
        <>
          <UnitSummaryCard unit={unit} />
          {isStale(unit.developer) && (
            <Notice
              tone="warning"
              icon={Clock}
              title={t('unitDetail.staleTitle')}
              message={t('unitDetail.staleMessage')}
            />
          )}
          <CommissionCard
            title={t('unitDetail.estimatedPayout')}
            caption={joinParts([formatPercent(unit.commissionRate), t('unitDetail.beforeTax')])}
            value={formatEgp(unit.estimatedPayoutEgp)}
          />
          <UnitPlansSection unit={unit} />
          <PriceHistorySection unit={unit} />
          <UnitDetailsSection unit={unit} />
        </>
      )}
    </GalleryScreen>
  );
}

/** Only a unit that a client can still buy is offered for sharing. */
function ShareButton({ unit }: { unit: UnitDetail }): ReactNode {
  const { t } = useTranslation();
  const { openWhatsApp } = useContactLinks();
  if (!unit.isListed || unit.status !== 'available') return null;

  return (
    <IconButton
      icon={Share2}
      label={t('unitDetail.share')}
      onPress={() => openWhatsApp(null, buildShareText(unit))}
    />
  );
}
