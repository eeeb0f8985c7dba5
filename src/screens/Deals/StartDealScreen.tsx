import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { LeadPicker } from '@/components/leads/LeadPicker';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/Screen';
import { UnitPicker } from '@/components/units/UnitPicker';
import { WizardScreen } from '@/components/WizardScreen';
import { useToast } from '@/contexts/ToastContext';
import type { ScreenProps } from '@/navigation/types';
import { useCreateDeal } from '@/queries/deals';
import { isPreviewRefused } from '@/queries/payoutPreviews';

import { BlockedDealNotice } from './components/BlockedDealNotice';
import { DealSelection } from './components/DealSelection';
import { PayoutPreview } from './components/PayoutPreview';
import { SalePriceOptions } from './components/SalePriceOptions';
import { type DealDraft, useDealDraft } from './hooks/useDealDraft';

export function StartDealScreen({ navigation, route }: ScreenProps<'StartDeal'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const draft = useDealDraft(route.params);
  const { wizard, deal, previewQuery } = draft;
  const createDeal = useCreateDeal();

  function submitDeal(): void {
    if (!deal) return;
    createDeal.mutate(deal, {
      onSuccess({ id: dealId }) {
        toast.showSuccess(t('startDeal.started'));
        navigation.replace('DealDetail', { dealId });
      },
    });
  }

  const primaryActions: Partial<Record<typeof wizard.step, ButtonProps>> = {
    price: {
      label: t('common.next'),
      isDisabled: !deal || isPreviewRefused(previewQuery),
      onPress() {
        createDeal.reset();
        wizard.goToNextStep();
      },
    },
    review: {
      label: t('startDeal.title'),
      isDisabled: !previewQuery.isSuccess,
      isLoading: createDeal.isPending,
      onPress: submitDeal,
    },
  };

  return (
    <WizardScreen
      title={t('startDeal.title')}
      wizard={wizard}
      getStepLabel={(step) => t(`startDeal.steps.${step}`)}
      error={wizard.step === 'review' && createDeal.error}
      primaryAction={primaryActions[wizard.step]}
    >
      <CurrentStep draft={draft} projectName={route.params.projectName} />
    </WizardScreen>
  );
}

function CurrentStep({
  draft,
  projectName,
}: {
  draft: DealDraft;
  projectName?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { step } = draft.wizard;

  if (step === 'unit') {
    return (
      <UnitPicker
        leadId={draft.leadId}
        initialSearchText={projectName}
        onSelect={({ id }) => draft.selectUnit(id)}
      />
    );
  }
  if (step === 'client') {
    return <LeadPicker selectedLeadId={draft.leadId} onSelect={draft.selectLead} />;
  }
  if (isPreviewRefused(draft.previewQuery)) {
    return (
      <ScreenScrollView>
        <BlockedDealNotice error={draft.previewQuery.error} />
        <DealSelection draft={draft} />
      </ScreenScrollView>
    );
  }
  if (step === 'price') {
    return (
      <ScreenScrollView>
        <QueryView query={draft.unitQuery}>
          {(unit) => (
            <SalePriceOptions
              unit={unit}
              priceEgp={draft.salePriceEgp}
              onChange={draft.selectPrice}
            />
          )}
        </QueryView>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <DealSelection draft={draft} />
      <PayoutPreview query={draft.previewQuery} />
      <Notice message={t('startDeal.terms')} />
    </ScreenScrollView>
  );
}
