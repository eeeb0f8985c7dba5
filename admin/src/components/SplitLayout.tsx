import { Grid, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

const COLUMN_COUNT = 12;

interface SplitLayoutProps {
  start: ReactNode;
  end: ReactNode;
  /** The width of `start` in twelfths. */
  startSpan?: number;
}

/** Two columns of panels, stacked on a narrow window. */
export function SplitLayout({ start, end, startSpan = 7 }: SplitLayoutProps): ReactElement {
  return (
    <Grid gap="md">
      <Grid.Col span={{ base: COLUMN_COUNT, lg: startSpan }}>
        <Stack>{start}</Stack>
      </Grid.Col>
      <Grid.Col span={{ base: COLUMN_COUNT, lg: COLUMN_COUNT - startSpan }}>
        <Stack>{end}</Stack>
      </Grid.Col>
    </Grid>
  );
}
