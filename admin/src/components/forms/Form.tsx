import { Alert, Stack } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import type { FormSubmission } from '../../hooks/useApiForm';

// PasswordInput sets data-invalid in place of aria-invalid.
const INVALID_INPUT_SELECTOR = ':is([aria-invalid=true], [data-invalid]):enabled';

interface FormProps {
  form: FormSubmission;
  footer: ReactNode;
  children: ReactNode;
}

export function Form({ form, footer, children }: FormProps): ReactElement {
  const formRef = useRef<HTMLFormElement>(null);
  useEffect(() => {
    if (form.isSubmitting) return;
    formRef.current?.querySelector<HTMLElement>(INVALID_INPUT_SELECTOR)?.focus();
  }, [form.isSubmitting]);

  return (
    <form
      ref={formRef}
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        form.submitForm();
      }}
    >
      <Stack gap="md">
        {children}
        {form.errorMessage && (
          <Alert color="red" icon={<CircleAlert size={18} />}>
            {form.errorMessage}
          </Alert>
        )}
        {footer}
      </Stack>
    </form>
  );
}
