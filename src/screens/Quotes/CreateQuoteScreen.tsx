import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/Button';
import { LeadPicker } from '@/components/leads/LeadPicker';
import { TextButton } from '@/components/TextButton';
import { UnitPicker } from '@/components/units/UnitPicker';
import { WizardScreen } from '@/components/WizardScreen';
import type { ScreenProps } from '@/navigation/types';

import { PlanStep } from './components/PlanStep';
import { QuotePreview } from './components/QuotePreview';
import { QuoteRequestStatus } from './components/QuoteRequestStatus';
import { useQuoteSharing } from './hooks/useQuoteSharing';
import { type QuoteStep, useQuoteWizard } from './hooks/useQuoteWizard';

export function CreateQuoteScreen({ navigation, route }: ScreenProps<'CreateQuote'>): ReactNode {
  const { t } = useTranslation();
  const quoteWizard = useQuoteWizard(route.params);
  const { wizard, plan, quote } = quoteWizard;
  const sharing = useQuoteSharing(quote);
  const actionsByStep: Partial<Record<QuoteStep, ButtonProps>> = {
    plan: { label: t('common.next'), isDisabled: !plan, onPress: quoteWizard.submitPlan },
    preview: sharing.shareAction,
  };

  /** Removes this route. The wizard would handle goBack as a move to the previous step. */
  function closeWizard(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return (
    <WizardScreen
      title={t('createQuote.title')}
      headerAction={quote && <TextButton label={t('common.done')} onPress={closeWizard} />}
      wizard={wizard}
      getStepLabel={(step) => t(`createQuote.steps.${step}`)}
      primaryAction={actionsByStep[wizard.step]}
      secondaryAction={sharing.messageAction}
    >
      {wizard.step === 'unit' && (
        <UnitPicker
          leadId={route.params.leadId}
          onSelect={({ id }) => quoteWizard.selectUnit(id)}
        />
      )}
      {wizard.step === 'plan' && (
        <PlanStep
          unitQuery={quoteWizard.unitQuery}
          selectedPlan={plan}
          onSelectPlan={quoteWizard.selectPlan}
          onChangeUnit={() => wizard.goToStep('unit')}
        />
      )}
      {wizard.step === 'client' && (
        <LeadPicker selectedLeadId={quoteWizard.leadId} onSelect={quoteWizard.selectLead} />
      )}
      {wizard.step === 'preview' && quote && <QuotePreview quote={quote} sharing={sharing} />}
      {wizard.step === 'preview' && !quote && (
        <QuoteRequestStatus
          error={quoteWizard.quoteError}
          onRetry={quoteWizard.requestQuote}
          onEditStep={wizard.goToStep}
        />
      )}
    </WizardScreen>
  );
}
