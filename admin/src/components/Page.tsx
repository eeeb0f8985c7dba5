import { Anchor, Breadcrumbs, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  description?: ReactNode;
  breadcrumbs?: { label: string; path: string }[];
  badges?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  breadcrumbs,
  badges,
  actions,
  children,
}: PageProps): ReactElement {
  return (
    <Stack gap="md">
      <title>{`${title} · Moftah Admin`}</title>
      <Group component="header" justify="space-between" mih={56}>
        <Stack gap={2} flex="1 1 20rem" miw={0}>
          {breadcrumbs && (
            <Breadcrumbs separatorMargin={6} mb={4}>
              {breadcrumbs.map(({ label, path }) => (
                <Anchor key={path} component={Link} to={path} c="dimmed">
                  {label}
                </Anchor>
              ))}
            </Breadcrumbs>
          )}
          <Group gap="sm">
            <Title order={1} style={{ overflowWrap: 'anywhere' }}>
              {title}
            </Title>
            {badges}
          </Group>
          {description && <Text c="dimmed">{description}</Text>}
        </Stack>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
