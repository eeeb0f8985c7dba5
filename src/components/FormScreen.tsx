import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { FormErrorNotice } from './FormErrorNotice';
import { ErrorNotice } from './Notice';
import { Screen, ScreenScrollView } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  submitAction: ButtonProps;
  /** The state of the request that submitAction starts. Its success closes the screen. */
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  /** The form at whose fields showFieldErrors shows the field errors of mutation. */
  form?: { getValues: () => object };
  hasChanges?: boolean;
}

/** A form that needs a connection: its fields, its submit button, and a guard for its input. */
export function FormScreen({
  title,
  headerAction,
  submitAction,
  mutation: { isPending, isSuccess, error },
  form,
  hasChanges = false,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const isSubmitted = isPending || isSuccess;
  const footer = (
    <>
      {form ? <FormErrorNotice form={form} error={error} /> : <ErrorNotice error={error} />}
      <Button {...submitAction} isLoading={isSubmitted} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} trailing={headerAction} />}
      footer={footer}
      offlineMessage={t('errors.network_error')}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardChangesGuard hasChanges={hasChanges && !isSubmitted} />
    </Screen>
  );
}
