import { Badge, NavLink, Text } from '@mantine/core';
import type { AdminQueues } from '@moftah/api-client';
import {
  BriefcaseBusiness,
  Building2,
  CalendarDays,
  Handshake,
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

import { useQueues } from '../queries/queues';
import classes from './Shell.module.css';

interface NavigationLink {
  label: string;
  path: string;
  icon: LucideIcon;
  queueName?: keyof AdminQueues;
}

const SECTIONS: { title?: string; links: NavigationLink[] }[] = [
  { links: [{ label: 'Overview', path: '/', icon: LayoutDashboard }] },
  {
    title: 'Queues',
    links: [
      { label: 'Applications', path: '/applications', icon: UserPlus, queueName: 'applications' },
      { label: 'CILs', path: '/cils', icon: ShieldCheck, queueName: 'cils' },
      { label: 'Payouts', path: '/payouts', icon: Wallet, queueName: 'payouts' },
    ],
  },
  {
    title: 'Inventory',
    links: [
      { label: 'Sheets', path: '/sheets', icon: Sheet, queueName: 'sheets' },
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
      { label: 'Co-broke board', path: '/offers', icon: Handshake },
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
      {links.map(({ label, path, icon: Icon, queueName }) => (
        <NavLink
          key={path}
          component={RouterLink}
          to={path}
          label={label}
          className={classes.link}
          leftSection={<Icon size={18} />}
          rightSection={queueName && <QueueBadge queueName={queueName} />}
          onClick={onNavigate}
        />
      ))}
    </div>
  ));
}

function QueueBadge({ queueName }: { queueName: keyof AdminQueues }): ReactElement | null {
  const itemCount = useQueues().data?.[queueName].itemCount;
  return itemCount ? (
    <Badge bg="gray.1" c="gray.7">
      {itemCount}
    </Badge>
  ) : null;
}
