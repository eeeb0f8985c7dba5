import { Center, Loader } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import type { ReactElement } from 'react';

import { QueryContent } from '../components/QueryContent';
import { SignInPage } from '../pages/Access/SignInPage';
import { useCurrentAdmin } from '../queries/session';
import { Shell } from './Shell';

/** Shows the sign-in form at the requested URL, so that a link still opens after signing in. */
export function SessionGate(): ReactElement {
  return (
    <QueryContent
      query={useCurrentAdmin()}
      skeleton={
        <Center h="100vh">
          <Loader />
        </Center>
      }
    >
      {(admin) =>
        admin ? (
          <ModalsProvider>
            <Shell admin={admin} />
          </ModalsProvider>
        ) : (
          <SignInPage />
        )
      }
    </QueryContent>
  );
}
