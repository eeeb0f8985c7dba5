import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showError, showSuccess } from '../lib/toasts';

/** Runs a change that needs no form and no confirmation, and reports its outcome in a toast. */
export function useAction<Variables = void, Result = unknown>(
  sendRequest: (variables: Variables) => Promise<Result>,
  successMessage?: string,
): UseMutationResult<Result, Error, Variables> {
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables),
    onSuccess: () => successMessage && showSuccess(successMessage),
    onError: (error) => showError(error),
  });
}
