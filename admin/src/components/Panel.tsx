import { Box, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface PanelProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Lets a table reach the panel's edges. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Panel({
  title,
  description,
  actions,
  isFlush,
  children,
}: PanelProps): ReactElement {
  return (
    <Paper component="section" aria-label={title} withBorder style={{ overflow: 'hidden' }}>
      <Group justify="space-between" gap="xs" px="md" py="sm">
        <Box flex="1 1 12rem">
          <Title order={2}>{title}</Title>
          {description && (
            <Text size="xs" c="dimmed">
              {description}
            </Text>
          )}
        </Box>
        {actions}
      </Group>
      {isFlush ? (
        children
      ) : (
        <Box px="md" pb="md">
          {children}
        </Box>
      )}
    </Paper>
  );
}
