import { Group, Paper, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../theme';

interface StatCardProps {
  label: string;
  value: string;
  tone?: Tone;
  badge?: ReactNode;
  caption?: ReactNode;
}

export function StatCard({ label, value, tone, badge, caption }: StatCardProps): ReactElement {
  return (
    <Paper role="group" aria-label={label} withBorder px="md" py="sm" h="100%">
      <Text fz={11} fw={700} c="dimmed" tt="uppercase" lts="0.06em">
        {label}
      </Text>
      <Group gap="xs">
        <Text fz={28} lh="2.25rem" fw={700} c={tone && `${tone}.7`}>
          {value}
        </Text>
        {badge}
      </Group>
      {caption && (
        <Text component="div" size="xs" c="dimmed">
          {caption}
        </Text>
      )}
    </Paper>
  );
}
