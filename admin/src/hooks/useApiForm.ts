import { type FormErrors, useForm, type UseFormReturnType } from '@mantine/form';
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
  /**
   * Reloads the record under edit. A request replaces the whole record, so the unedited fields are
   * sent with their current values, which another admin may have changed since the page loaded.
   */
  fetchRecord?: () => Promise<Partial<Draft<NoInfer<Body>>>>;
  /** Checks what the server cannot, such as a file before its upload. */
  validate?: (values: Draft<NoInfer<Body>>) => FormErrors;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  /** The field at which to show each 409 error code. */
  conflictFields?: Record<string, keyof NoInfer<Body> & string>;
}

export interface FormSubmission {
  submitForm: () => void;
  /** Stays true after a success, so that a closing dialog cannot be submitted again. */
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  errorMessage: string | null;
}

export type ApiForm<Body> = UseFormReturnType<Draft<Body>> & FormSubmission;

/** Omits the blank fields of values, which the server then defaults or reports as missing. */
export function buildRequestBody<Body>(values: object): Body {
  const isBlank = (value: unknown): boolean =>
    value === null || (typeof value === 'string' && value.trim() === '');
  return Object.fromEntries(Object.entries(values).filter(([, value]) => !isBlank(value))) as Body;
}

/** A form that the server validates, so that each input rule is declared once. */
export function useApiForm<Body extends object, Result>({
  initialValues,
  sendRequest,
  fetchRecord,
  validate,
  successMessage,
  onSuccess,
  conflictFields = {},
}: ApiFormOptions<Body, Result>): ApiForm<Body> {
  const form = useForm<Draft<Body>>({ initialValues, validate });
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function listFieldErrors(error: Error): FieldError[] {
    const code = getErrorCode(error);
    const field = conflictFields[code];
    return field ? [{ field, code, detail: error.message }] : getFieldErrors(error);
  }

  async function sendValues(values: Draft<Body>): Promise<Result> {
    if (!fetchRecord) return sendRequest(buildRequestBody(values));
    const edits = Object.entries(values).filter(([field]) => form.isDirty(field));
    const record = await fetchRecord();
    return sendRequest(buildRequestBody({ ...record, ...Object.fromEntries(edits) }));
  }

  const { mutate } = useMutation({
    mutationFn: sendValues,
    onSuccess: (result) => {
      if (successMessage) showSuccess(successMessage);
      onSuccess?.(result);
    },
    onError: (error) => {
      setIsSubmitting(false);
      const fieldErrors = listFieldErrors(error).filter(({ field }) => form.getInputNode(field));
      form.setErrors(
        Object.fromEntries(fieldErrors.map((item) => [item.field, getFieldErrorMessage(item)])),
      );
      if (fieldErrors.length === 0) setErrorMessage(getErrorMessage(error));
    },
  });

  function submitForm(): void {
    if (isSubmitting || form.validate().hasErrors) return;
    setIsSubmitting(true);
    setErrorMessage(null);
    mutate(form.getValues());
  }

  return { ...form, submitForm, isSubmitting, errorMessage };
}
