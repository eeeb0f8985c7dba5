import { Text, Textarea } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import { useApiForm } from '../../hooks/useApiForm';
import { closeDialog, DialogForm, openDialog } from './DialogForm';

interface Confirmation {
  title: string;
  /** What the action does, and to whom. */
  message: ReactNode;
  submitLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  /** Adds a text field, whose value sendRequest receives. */
  requiresReason?: boolean;
  sendRequest: (body: { reason: string }) => Promise<unknown>;
  onSuccess?: () => void;
}

/** Asks before a change. The dialog stays open until the server answers, and shows a refusal. */
export function confirmAction(confirmation: Confirmation): void {
  openDialog(confirmation.title, <ConfirmationForm {...confirmation} />);
}

function ConfirmationForm({
  message,
  submitLabel,
  successMessage,
  isDestructive,
  requiresReason,
  sendRequest,
  onSuccess,
}: Confirmation): ReactElement {
  const form = useApiForm({
    initialValues: { reason: '' },
    sendRequest,
    successMessage,
    onSuccess: () => {
      closeDialog();
      onSuccess?.();
    },
  });
  return (
    <DialogForm form={form} submitLabel={submitLabel} isDestructive={isDestructive}>
      <Text component="div">{message}</Text>
      {requiresReason && (
        <Textarea label="Reason" data-autofocus {...form.getInputProps('reason')} />
      )}
    </DialogForm>
  );
}
