import { Anchor, Box, Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

interface RecordCellProps {
  title: ReactNode;
  caption?: ReactNode;
  /** The console page that the title links to. */
  path?: string;
  /** Marks the cell that identifies its row. */
  isPrimary?: boolean;
  image?: ReactNode;
}

export function RecordCell({
  title,
  caption,
  path,
  isPrimary,
  image,
}: RecordCellProps): ReactElement {
  const fontWeight = isPrimary ? 600 : 400;
  const lines = (
    <Box miw={0} style={{ overflowWrap: 'break-word' }}>
      {path ? (
        <Anchor component={Link} to={path} fw={fontWeight} c={isPrimary ? undefined : 'inherit'}>
          <bdi>{title}</bdi>
        </Anchor>
      ) : (
        <Text component="div" fw={fontWeight}>
          <bdi>{title}</bdi>
        </Text>
      )}
      {caption && (
        <Text component="div" size="xs" c="dimmed" lineClamp={3}>
          <bdi>{caption}</bdi>
        </Text>
      )}
    </Box>
  );
  if (!image) return lines;
  return (
    <Group gap="sm" wrap="nowrap">
      {image}
      {lines}
    </Group>
  );
}
