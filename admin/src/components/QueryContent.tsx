import { Alert, Button, SimpleGrid, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '../lib/errors';
import { StateMessage } from './StateMessage';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data of query, or its loading or error state. */
export function QueryContent<Data>({
  query,
  skeleton = <PageSkeleton />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        {query.isRefetchError && (
          <Alert color="yellow" radius={0} mb="sm">
            This may be out of date. {getErrorMessage(query.error)}
          </Alert>
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.isError) {
    return (
      <div role="status" aria-label="Loading">
        {skeleton}
      </div>
    );
  }
  return (
    <StateMessage
      icon={CloudAlert}
      tone="red"
      title="This could not be loaded"
      description={getErrorMessage(query.error)}
      action={
        <Button variant="default" onClick={() => query.refetch()}>
          Try again
        </Button>
      }
    />
  );
}

function PageSkeleton(): ReactElement {
  return (
    <Stack>
      <Skeleton h={56} w={320} />
      <SimpleGrid cols={4}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} h={84} />
        ))}
      </SimpleGrid>
      <Skeleton h={360} />
    </Stack>
  );
}
