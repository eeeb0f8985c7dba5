import { Anchor, Button, PasswordInput, TextInput } from '@mantine/core';
import { logInAdmin } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Form } from '../../components/forms/Form';
import { useApiForm } from '../../hooks/useApiForm';
import { queryClient, SESSION_QUERY_KEY } from '../../lib/queryClient';
import { AccessLayout } from './AccessLayout';

export function SignInPage(): ReactElement {
  const form = useApiForm({
    initialValues: { email: '', password: '' },
    sendRequest: logInAdmin,
    onSuccess: (admin) => queryClient.setQueryData(SESSION_QUERY_KEY, admin),
  });
  return (
    <AccessLayout title="Sign in" description="For the network team. Members use the phone app.">
      <Form
        form={form}
        footer={
          <Button type="submit" size="md" loading={form.isSubmitting}>
            Sign in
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
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          size="md"
          {...form.getInputProps('password')}
        />
      </Form>
      <Anchor component={Link} to="/password" ta="center">
        First time here, or forgot your password?
      </Anchor>
    </AccessLayout>
  );
}
