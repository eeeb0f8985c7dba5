import { Alert, Button, Group, NavLink, Text } from '@mantine/core';
import { type AdminMember, getMember } from '@moftah/api-client';
import {
  BriefcaseBusiness,
  ChevronRight,
  ScrollText,
  ShieldCheck,
  Users,
  Wallet,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { PersonDetails } from '../../components/PersonDetails';
import { QueryContent } from '../../components/QueryContent';
import { SplitLayout } from '../../components/SplitLayout';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { formatDate } from '../../lib/dates';
import { MemberBadges } from './MemberBadges';
import { openMemberForm } from './MemberForm';
import { confirmDeletion, MemberMenu } from './MemberMenu';

const RECORD_LISTS = [
  { label: 'Leads', icon: Users, pathPrefix: '/leads?ownerId=' },
  { label: 'CILs', icon: ShieldCheck, pathPrefix: '/cils?status=&memberId=' },
  { label: 'Deals', icon: BriefcaseBusiness, pathPrefix: '/deals?memberId=' },
  { label: 'Payouts', icon: Wallet, pathPrefix: '/payouts?status=&memberId=' },
  { label: 'Changes by admins', icon: ScrollText, pathPrefix: '/audit-log?targetId=' },
];

export function MemberPage(): ReactElement {
  return (
    <QueryContent query={useRouteRecord('members', getMember)}>
      {(member) => (
        <Page
          title={member.fullName}
          breadcrumbs={[{ label: 'Members', path: '/members' }]}
          badges={<MemberBadges member={member} />}
          actions={
            !member.deletedAt && (
              <>
                <Button variant="default" onClick={() => openMemberForm(member)}>
                  Edit
                </Button>
                <MemberMenu member={member} />
              </>
            )
          }
        >
          {member.deletionRequestedAt && (
            <Alert color="yellow">
              <Group justify="space-between">
                <Text>
                  This member asked on {formatDate(member.deletionRequestedAt)} for their account to
                  be deleted.
                </Text>
                <Button color="red" size="xs" onClick={() => confirmDeletion(member)}>
                  Complete deletion
                </Button>
              </Group>
            </Alert>
          )}
          <SplitLayout
            start={<MemberDetails member={member} />}
            end={
              <Panel title="Records" isFlush>
                {RECORD_LISTS.map(({ label, icon: Icon, pathPrefix }) => (
                  <NavLink
                    key={label}
                    component={Link}
                    to={pathPrefix + member.id}
                    label={label}
                    px="md"
                    py={10}
                    leftSection={<Icon size={18} />}
                    rightSection={<ChevronRight size={16} />}
                  />
                ))}
              </Panel>
            }
          />
        </Page>
      )}
    </QueryContent>
  );
}

function MemberDetails({ member }: { member: AdminMember }): ReactElement {
  if (member.deletedAt) {
    return (
      <Panel title="Details">
        <Text c="dimmed">
          The personal data of this account was erased on {formatDate(member.deletedAt)}.
        </Text>
      </Panel>
    );
  }
  return (
    <PersonDetails
      person={member}
      extraDetails={{
        Notifications: member.pushOptIn ? 'On' : 'Off',
        Joined: formatDate(member.createdAt),
      }}
    />
  );
}
