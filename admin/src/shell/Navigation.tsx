import { NavLink, Text } from '@mantine/core';
import {
  BriefcaseBusiness,
  Building2,
  CalendarDays,
  IdCard,
  KeyRound,
  Landmark,
  LayoutDashboard,
  type LucideIcon,
  ScrollText,
  Sheet,
  ShieldCheck,
  UserPlus,
  Users,
  Wallet,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { NavLink as RouterLink } from 'react-router';

import classes from './Shell.module.css';

interface NavigationLink {
  label: string;
  path: string;
  icon: LucideIcon;
}

const SECTIONS: { title?: string; links: NavigationLink[] }[] = [
  { links: [{ label: 'Overview', path: '/', icon: LayoutDashboard }] },
  {
    title: 'Queues',
    links: [
      { label: 'Applications', path: '/applications', icon: UserPlus },
      { label: 'CILs', path: '/cils', icon: ShieldCheck },
      { label: 'Payouts', path: '/payouts', icon: Wallet },
    ],
  },
  {
    title: 'Inventory',
    links: [
      { label: 'Sheets', path: '/sheets', icon: Sheet },
      { label: 'Developers', path: '/developers', icon: Landmark },
      { label: 'Projects', path: '/projects', icon: Building2 },
      { label: 'Visits', path: '/visits', icon: CalendarDays },
    ],
  },
  {
    title: 'Network',
    links: [
      { label: 'Members', path: '/members', icon: IdCard },
      { label: 'Leads', path: '/leads', icon: Users },
      { label: 'Deals', path: '/deals', icon: BriefcaseBusiness },
      { label: 'Admins', path: '/admins', icon: KeyRound },
      { label: 'Audit log', path: '/audit-log', icon: ScrollText },
    ],
  },
];

export function Navigation({ onNavigate }: { onNavigate: () => void }): ReactElement[] {
  return SECTIONS.map(({ title, links }, index) => (
    <div key={index}>
      {title && (
        <Text fz={11} fw={700} c="dimmed" tt="uppercase" lts="0.06em" px="sm" mt="md" mb={6}>
          {title}
        </Text>
      )}
      {links.map(({ label, path, icon: Icon }) => (
        <NavLink
          key={path}
          component={RouterLink}
          to={path}
          label={label}
          className={classes.link}
          leftSection={<Icon size={18} />}
          onClick={onNavigate}
        />
      ))}
    </div>
  ));
}
