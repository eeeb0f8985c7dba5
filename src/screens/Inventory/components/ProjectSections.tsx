import type { ProjectDetail } from '@moftah/api-client';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { StaleBadge } from '@/components/units/StaleBadge';
import { HotLaunchBadge } from '@/components/projects/HotLaunchBadge';
import { formatArea, formatCompactEgp, formatPercent } from '@/lib/numbers';
import { formatPlanTerms, listPlanConditions } from '@/lib/plans';
import { formatAvailableCount, formatStartingPrice } from '@/lib/projects';
import { joinParts } from '@/lib/text';
import { formatRange } from '@/lib/unitFilterLabels';
import { formatSyncTime, isStale } from '@/lib/units';
import { globalStyles } from '@/theme';

import { useOpenProjectUnits } from '../hooks/useOpenProjectUnits';
import { AmountColumn } from './AmountColumn';
import { HeroCard } from './HeroCard';
import { PaymentPlanSection } from './PaymentPlanSection';

interface ProjectSectionProps {
  project: ProjectDetail;
}

export function ProjectSummaryCard({ project }: ProjectSectionProps): ReactNode {
  const { t } = useTranslation();
  const { startingPriceEgp } = project;
  // The server lists the longest plan first.
  const longestPlan = project.paymentPlans.find((plan) => plan.years > 0);

  return (
    <HeroCard
      facts={[
        {
          icon: Tag,
          label: t('projectDetail.startingPrice'),
          value: startingPriceEgp ? formatCompactEgp(startingPriceEgp) : t('catalog.priceUnknown'),
        },
        {
          icon: HandCoins,
          label: t('projectDetail.downPayment'),
          value: longestPlan ? formatPercent(longestPlan.downPaymentPct) : null,
        },
        {
          icon: CalendarClock,
          label: t('projectDetail.instalments'),
          value: longestPlan ? t('plan.years', { count: longestPlan.years }) : null,
        },
      ]}
    >
      <View style={[globalStyles.rowBetween, globalStyles.rowWrap]}>
        <AppText variant="headline" style={globalStyles.shrink}>
          {project.name}
        </AppText>
        {project.isHotLaunch && <HotLaunchBadge />}
      </View>
      <AppText variant="caption" color="secondary">
        {joinParts([project.developer.name, project.district, project.city])}
      </AppText>
    </HeroCard>
  );
}

export function UnitTypesSection({ project }: ProjectSectionProps): ReactNode {
  const { t } = useTranslation();
  const openUnits = useOpenProjectUnits(project);

  if (project.availableUnitCount === 0) {
    return <Notice tone="neutral" message={t('projectDetail.noUnits')} />;
  }
  return (
    <>
      <SectionHeader title={t('projectDetail.unitTypes')} />
      <RowGroup>
        {project.unitTypes.map((unitType) => (
          <ListRow
            key={unitType.type}
            title={t(`unit.type.${unitType.type}`)}
            subtitle={formatRange({ min: unitType.areaMin, max: unitType.areaMax }, formatArea)}
            trailing={
              <AmountColumn
                amount={formatStartingPrice(unitType)}
                caption={formatAvailableCount(unitType.availableUnitCount)}
              />
            }
            onPress={() => openUnits(unitType.type)}
          />
        ))}
        <ListRow
          title={t('projectDetail.allUnits')}
          titleColor="brand"
          subtitle={joinParts([
            formatAvailableCount(project.availableUnitCount),
            formatSyncTime(project.developer),
          ])}
          trailing={isStale(project.developer) ? <StaleBadge /> : undefined}
          onPress={openUnits}
        />
      </RowGroup>
    </>
  );
}

export function ProjectPlansSection({ project }: ProjectSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PaymentPlanSection>
      {project.paymentPlans.map((plan) => (
        <ListRow
          key={plan.id}
          title={formatPlanTerms(plan)}
          subtitle={joinParts([plan.years > 0 && plan.name, ...listPlanConditions(plan)])}
          value={plan.years > 0 ? t(`plan.frequency.${plan.frequency}`) : undefined}
        />
      ))}
    </PaymentPlanSection>
  );
}
