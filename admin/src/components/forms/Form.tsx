import { Alert, Stack } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import type { FormSubmission } from '../../hooks/useApiForm';

interface FormProps {
  form: FormSubmission;
  footer: ReactNode;
  children: ReactNode;
}

export function Form({ form, footer, children }: FormProps): ReactElement {
  return (
    <form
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
