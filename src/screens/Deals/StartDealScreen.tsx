import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { LeadPicker } from '@/components/leads/LeadPicker';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/Screen';
import { UnitPicker } from '@/components/units/UnitPicker';
import { WizardScreen } from '@/components/WizardScreen';
import { useToast } from '@/contexts/ToastContext';
import { useWizard } from '@/hooks/useWizard';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useCreateDeal } from '@/queries/deals';
import { useLead } from '@/queries/leads';
import { useUnit } from '@/queries/units';

import { PayoutCard } from './components/PayoutCard';

const STEPS = ['unit', 'client', 'review'] as const;

export function StartDealScreen({ navigation, route }: ScreenProps<'StartDeal'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const [unitId, setUnitId] = useState(route.params.unitId);
  const [leadId, setLeadId] = useState(route.params.leadId);
  const wizard = useWizard(STEPS, {
    unit: Boolean(route.params.unitId),
    client: Boolean(route.params.leadId),
  });
  const unitQuery = useUnit(unitId);
  const leadQuery = useLead(leadId);
  const createDeal = useCreateDeal();

  function submitDeal(): void {
    if (!unitId || !leadId) return;
    createDeal.mutate(
      { unitId, leadId },
      {
        onSuccess(deal) {
          toast.showSuccess(t('startDeal.started'));
          navigation.replace('DealDetail', { dealId: deal.id });
        },
      },
    );
  }

  return (
    <WizardScreen
      title={t('startDeal.title')}
      wizard={wizard}
      getStepLabel={(step) => t(`startDeal.steps.${step}`)}
      error={createDeal.error}
      primaryAction={
        wizard.step === 'review'
          ? { label: t('startDeal.title'), isLoading: createDeal.isPending, onPress: submitDeal }
          : undefined
      }
    >
      {wizard.step === 'unit' && (
        <UnitPicker
          onSelect={(unit) => {
            setUnitId(unit.id);
            wizard.goToNextStep();
          }}
        />
      )}
      {wizard.step === 'client' && (
        <LeadPicker
          selectedLeadId={leadId}
          onSelect={(selectedLeadId) => {
            setLeadId(selectedLeadId);
            wizard.goToNextStep();
          }}
        />
      )}
      {wizard.step === 'review' && (
        <ScreenScrollView>
          <QueryView query={unitQuery}>
            {(unit) => (
              <>
                <RowGroup>
                  <ListRow
                    title={joinParts([unit.projectName, isolateLeftToRight(unit.code)])}
                    subtitle={leadQuery.data?.name}
                    leading={<Thumbnail url={unit.thumbnailUrl} />}
                  />
                </RowGroup>
                <PayoutCard
                  salePriceEgp={unit.priceEgp}
                  commissionRate={unit.commissionRate}
                  payoutEgp={unit.estimatedPayoutEgp}
                />
              </>
            )}
          </QueryView>
        </ScreenScrollView>
      )}
    </WizardScreen>
  );
}
