import { useForm, type UseFormReturnType } from '@mantine/form';
import { type FieldError, getErrorCode, getFieldErrors } from '@moftah/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage, getFieldErrorMessage } from '../lib/errors';
import { showSuccess } from '../lib/toasts';

/** A request body whose fields may still be blank. */
export type Draft<Body> = { [Field in keyof Body]: Body[Field] | null };

interface ApiFormOptions<Body, Result> {
  initialValues: Draft<NoInfer<Body>>;
  sendRequest: (body: Body) => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  /** The field at which to show each 409 error code. */
  conflictFields?: Record<string, keyof NoInfer<Body> & string>;
}

export interface FormSubmission {
  submitForm: () => void;
  isPending: boolean;
  /** The message of a failure that belongs to no field. */
  errorMessage: string | null;
}

export type ApiForm<Body> = UseFormReturnType<Draft<Body>> & FormSubmission;

export function buildRequestBody<Body>(values: Draft<Body>): Body {
  const entries = Object.entries(values).map(([field, value]) => [
    field,
    typeof value === 'string' && value.trim() === '' ? null : value,
  ]);
  return Object.fromEntries(entries);
}

/** A form that the server validates, so that each input rule is declared once. */
export function useApiForm<Body extends object, Result>({
  initialValues,
  sendRequest,
  successMessage,
  onSuccess,
  conflictFields = {},
}: ApiFormOptions<Body, Result>): ApiForm<Body> {
  const form = useForm<Draft<Body>>({ initialValues });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function listFieldErrors(error: Error): FieldError[] {
    const code = getErrorCode(error);
    const field = conflictFields[code];
    return field ? [{ field, code, detail: error.message }] : getFieldErrors(error);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (values: Draft<Body>) => sendRequest(buildRequestBody(values)),
    onMutate: () => setErrorMessage(null),
    onSuccess: (result, values) => {
      form.clearErrors();
      form.resetDirty(values);
      if (successMessage) showSuccess(successMessage);
      onSuccess?.(result);
    },
    onError: (error) => {
      const fieldErrors = listFieldErrors(error).filter(({ field }) => form.getInputNode(field));
      form.setErrors(
        Object.fromEntries(fieldErrors.map((item) => [item.field, getFieldErrorMessage(item)])),
      );
      if (fieldErrors[0]) form.getInputNode(fieldErrors[0].field)?.focus();
      else setErrorMessage(getErrorMessage(error));
    },
  });

  function submitForm(): void {
    if (!isPending) mutate(form.getValues());
  }

  return { ...form, submitForm, isPending, errorMessage };
}
