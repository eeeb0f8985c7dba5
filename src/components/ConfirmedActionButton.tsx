import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useToast } from '@/contexts/ToastContext';

import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmedActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  title: string;
  message: string;
  /** Defaults to label. */
  confirmLabel?: string;
  successMessage: string;
  isDestructive?: boolean;
  mutation: UseMutationResult<unknown, Error, void>;
  onSuccess?: () => void;
}

/** A button that asks for confirmation, runs mutation and reports its success in a toast. */
export function ConfirmedActionButton({
  title,
  message,
  confirmLabel,
  successMessage,
  isDestructive,
  mutation,
  onSuccess,
  ...buttonProps
}: ConfirmedActionButtonProps): ReactNode {
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet(): void {
    mutation.reset();
    setIsConfirming(true);
  }

  function runMutation(): void {
    mutation.mutate(undefined, {
      onSuccess() {
        setIsConfirming(false);
        toast.showSuccess(successMessage);
        onSuccess?.();
      },
    });
  }

  return (
    <>
      <Button {...buttonProps} isLoading={mutation.isPending} onPress={openSheet} />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmLabel={confirmLabel ?? buttonProps.label}
          isDestructive={isDestructive}
          mutation={mutation}
          onConfirm={runMutation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
