import { Anchor, Button, PasswordInput, TextInput } from '@mantine/core';
import { requestAdminPasswordReset, setAdminPassword } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';

import { Form } from '../../components/forms/Form';
import { useAction } from '../../hooks/useAction';
import { useApiForm } from '../../hooks/useApiForm';
import { queryClient, SESSION_QUERY_KEY } from '../../lib/queryClient';
import { AccessLayout } from './AccessLayout';

export function PasswordPage(): ReactElement {
  const navigate = useNavigate();
  const form = useApiForm({
    initialValues: { email: '', code: '', password: '' },
    sendRequest: setAdminPassword,
    onSuccess: (admin) => {
      queryClient.setQueryData(SESSION_QUERY_KEY, admin);
      navigate('/', { replace: true });
    },
  });
  const codeRequest = useAction(
    requestAdminPasswordReset,
    'If this email belongs to an admin, a code is on its way.',
  );

  function requestCode(): void {
    const { email } = form.values;
    if (email?.trim()) codeRequest.mutate({ email });
    else form.setFieldError('email', 'Enter your email first.');
  }

  return (
    <AccessLayout
      title="Set your password"
      description="Use the code in your invitation, or ask for a new one."
    >
      <Form
        form={form}
        footer={
          <Button type="submit" size="md" loading={form.isSubmitting}>
            Save and sign in
          </Button>
        }
      >
        <TextInput
          label="Email"
          type="email"
          autoComplete="username"
          size="md"
          autoFocus
          {...form.getInputProps('email')}
        />
        <TextInput
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          size="md"
          rightSectionWidth={140}
          rightSection={
            <Button
              variant="subtle"
              size="compact-sm"
              loading={codeRequest.isPending}
              onClick={requestCode}
            >
              Email me a code
            </Button>
          }
          {...form.getInputProps('code')}
        />
        <PasswordInput
          label="New password"
          description="At least 8 characters."
          autoComplete="new-password"
          size="md"
          {...form.getInputProps('password')}
        />
      </Form>
      <Anchor component={Link} to="/" ta="center">
        Back to sign in
      </Anchor>
    </AccessLayout>
  );
}
