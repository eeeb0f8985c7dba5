import { Button, Group, type ModalProps } from '@mantine/core';
import { randomId, useWindowEvent } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';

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
  modals.open({
    modalId: DIALOG_ID,
    title,
    size,
    closeOnEscape: false,
    closeOnClickOutside: false,
    // The key prevents a form from inheriting the values of one that is still fading out.
    children: <Fragment key={randomId()}>{content}</Fragment>,
  });
}

export function closeDialog(): void {
  modals.close(DIALOG_ID);
}

interface DialogFormProps {
  form: FormSubmission & { isDirty: () => boolean };
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

export function DialogForm({
  form,
  submitLabel,
  isDestructive,
  children,
}: DialogFormProps): ReactElement {
  const { isSubmitting } = form;
  const hasUnsavedChanges = (): boolean => isSubmitting || form.isDirty();

  // Closing would not cancel the request, and its response would then close the next dialog.
  useEffect(() => {
    modals.updateModal({ modalId: DIALOG_ID, withCloseButton: !isSubmitting });
  }, [isSubmitting]);
  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedChanges()) event.preventDefault();
  });
  // Mantine's own Escape handling would discard unsaved changes.
  useWindowEvent(
    'keydown',
    ({ key }) => {
      const isDropdownOpen = document.activeElement?.matches('input[aria-expanded=true]');
      if (key === 'Escape' && !isDropdownOpen && !hasUnsavedChanges()) closeDialog();
    },
    { capture: true },
  );

  const footer = (
    <Group gap="xs" mt="xs" justify="flex-end">
      <Button variant="default" disabled={isSubmitting} onClick={closeDialog}>
        {isDestructive ? 'Go back' : 'Cancel'}
      </Button>
      <Button type="submit" color={isDestructive ? 'red' : undefined} loading={isSubmitting}>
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
