import { Button, Group, type ModalProps } from '@mantine/core';
import { modals } from '@mantine/modals';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import type { FormSubmission } from '../../hooks/useApiForm';
import { Form } from './Form';

const DIALOG_ID = 'dialog';

/** Opens a dialog in place of the current one, if any. */
export function openDialog(
  title: string,
  content: ReactNode,
  size: ModalProps['size'] = 480,
): void {
  closeDialog();
  modals.open({ modalId: DIALOG_ID, title, children: content, size });
}

export function closeDialog(): void {
  modals.close(DIALOG_ID);
}

interface DialogFormProps {
  form: FormSubmission & { isDirty: () => boolean };
  submitLabel: string;
  isDestructive?: boolean;
  /** A second decision, shown at the start of the footer. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

export function DialogForm({
  form,
  submitLabel,
  isDestructive,
  secondaryAction,
  children,
}: DialogFormProps): ReactElement {
  // A stray key press or click must not discard typed text or hide a request's outcome.
  const isDismissible = !form.isDirty() && !form.isPending;
  useEffect(() => {
    modals.updateModal({
      modalId: DIALOG_ID,
      closeOnEscape: isDismissible,
      closeOnClickOutside: isDismissible,
    });
  }, [isDismissible]);

  const footer = (
    <Group gap="xs" mt="xs">
      {secondaryAction}
      <Button variant="default" ml="auto" onClick={closeDialog}>
        {isDestructive ? 'Go back' : 'Cancel'}
      </Button>
      <Button type="submit" color={isDestructive ? 'red' : undefined} loading={form.isPending}>
        {submitLabel}
      </Button>
    </Group>
  );
  return (
    <Form form={form} footer={footer}>
      {children}
    </Form>
  );
}
