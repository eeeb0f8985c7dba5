import { BackgroundImage, Center, Flex, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import photoUrl from '../../../../assets/welcome.webp';
import { Brand } from '../../components/Brand';

interface AccessLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AccessLayout({ title, description, children }: AccessLayoutProps): ReactElement {
  return (
    <Flex mih="100vh" p="md">
      <title>{`${title} · Moftah Admin`}</title>
      <Center component="main" flex={1}>
        <Stack gap="lg" w={360} maw="100%">
          <Brand />
          <div>
            <Title order={1}>{title}</Title>
            <Text c="dimmed">{description}</Text>
          </div>
          {children}
        </Stack>
      </Center>
      <BackgroundImage src={photoUrl} radius="xl" flex={1} visibleFrom="md" />
    </Flex>
  );
}
