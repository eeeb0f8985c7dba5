import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInterceptBack } from '@/hooks/useInterceptBack';
import type { Wizard } from '@/hooks/useWizard';
import { colors, globalStyles, spacing } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StepIndicator } from './StepIndicator';

interface WizardScreenProps<Step extends string> extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  wizard: Wizard<Step>;
  getStepLabel: (step: Step) => string;
  /** Omitted on a step that advances as soon as a row is chosen. */
  primaryAction?: ButtonProps;
  /** Replaces the footer's Back button. */
  secondaryAction?: ButtonProps;
  error?: unknown;
}

export function WizardScreen<Step extends string>({
  title,
  headerAction,
  wizard,
  getStepLabel,
  primaryAction,
  secondaryAction,
  error,
  children,
}: WizardScreenProps<Step>): ReactNode {
  const { t } = useTranslation();
  useInterceptBack(wizard.hasPreviousStep, wizard.goToPreviousStep);

  const footer = primaryAction && (
    <>
      <ErrorNotice error={error} />
      {secondaryAction ? (
        <ButtonRow buttons={[secondaryAction, primaryAction]} />
      ) : (
        <View style={globalStyles.row}>
          {wizard.hasPreviousStep && (
            <Button
              label={t('common.back')}
              variant="outline"
              onPress={wizard.goToPreviousStep}
              style={globalStyles.fill}
            />
          )}
          <Button style={styles.primaryAction} {...primaryAction} />
        </View>
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={headerAction} />}
      footer={footer}
      offlineMessage={t('errors.network_error')}
    >
      <View style={styles.steps}>
        <StepIndicator
          labels={wizard.steps.map(getStepLabel)}
          currentIndex={wizard.steps.indexOf(wizard.step)}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: {
    padding: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border.default,
    backgroundColor: colors.background.surface,
  },
  primaryAction: { flex: 2 },
});
