import { AppShell, Box, Burger, Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { AdminProfile } from '@moftah/api-client';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { Brand } from '../components/Brand';
import { AccountRow } from './AccountRow';
import { Navigation } from './Navigation';
import classes from './Shell.module.css';

export function Shell({ admin }: { admin: AdminProfile }): ReactElement {
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <AppShell
      header={{ height: { base: 56, md: 0 } }}
      navbar={{ width: 230, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'sm', md: 'lg' }}
    >
      <Button component="a" href="#content" className={classes.skipLink}>
        Skip to content
      </Button>
      <AppShell.Header hiddenFrom="md">
        <Group h="100%" px="sm">
          <Burger
            size="sm"
            aria-label="Menu"
            aria-expanded={isMenuOpen}
            opened={isMenuOpen}
            onClick={menu.toggle}
          />
          <Brand />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar aria-label="Main">
        <AppShell.Section visibleFrom="md" px={20} py="md">
          <Brand />
        </AppShell.Section>
        <AppShell.Section grow px="sm" py={2} style={{ overflowY: 'auto' }}>
          <Navigation onNavigate={menu.close} />
        </AppShell.Section>
        <AppShell.Section className={classes.account}>
          <AccountRow admin={admin} />
        </AppShell.Section>
      </AppShell.Navbar>
      <AppShell.Main id="content" bg="gray.0">
        <Box maw={1440} mx="auto">
          <Outlet />
        </Box>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
