import { Paper } from '@mantine/core';
import {
  type AdminDeal,
  correctMemberShare,
  type MemberShare,
  previewMemberShare,
  removeMemberShare,
  type ShareUpdate,
} from '@moftah/api-client';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { Pencil, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { confirmAction } from '../../components/forms/confirmations';
import { closeDialog, DialogForm, openDialog } from '../../components/forms/DialogForm';
import { NumberField } from '../../components/forms/NumberField';
import { Panel } from '../../components/Panel';
import { StatusBadge } from '../../components/StatusBadge';
import { MemberCell } from '../../components/tables/cells';
import { type Column, DataTable } from '../../components/tables/DataTable';
import { useApiForm } from '../../hooks/useApiForm';
import { formatEgp, formatPercent } from '../../lib/numbers';
import { ShareList } from './ShareList';

interface ShareProps {
  deal: AdminDeal;
  share: MemberShare;
}

export function SharesPanel({ deal }: { deal: AdminDeal }): ReactElement {
  const columns: Column<MemberShare>[] = [
    { header: 'Member', renderCell: ({ member }) => <MemberCell member={member} /> },
    {
      header: 'Role',
      renderCell: ({ isOwner, isFromBoard }) =>
        isOwner ? (
          <StatusBadge text="Owner" />
        ) : (
          <StatusBadge text={isFromBoard ? 'Co-broke partner' : 'Partner'} tone="grape" />
        ),
    },
    { header: 'Share', kind: 'number', renderCell: ({ sharePct }) => formatPercent(sharePct) },
    { header: 'Amount', kind: 'number', renderCell: ({ amountEgp }) => formatEgp(amountEgp) },
    {
      header: 'Actions',
      kind: 'actions',
      renderCell: (share) =>
        deal.actions.canEditShares && !share.isOwner && <ShareMenu deal={deal} share={share} />,
    },
  ];
  return (
    <Panel
      title="Shares"
      description="The owner keeps the remainder. Shares lock once invoiced."
      isFlush
    >
      <DataTable label="Shares" columns={columns} rows={deal.splits} />
    </Panel>
  );
}

function ShareMenu({ deal, share }: ShareProps): ReactElement {
  const { id, fullName } = share.member;

  function confirmRemoval(): void {
    confirmAction({
      title: `Remove the share of ${fullName}?`,
      message: `${formatEgp(share.amountEgp)} returns to ${deal.owner.fullName}.`,
      submitLabel: 'Remove share',
      successMessage: 'Share removed',
      isDestructive: true,
      sendRequest: () => removeMemberShare(deal.id, id),
    });
  }

  return (
    <ActionMenu
      recordName={fullName}
      actions={[
        {
          label: 'Correct share',
          icon: Pencil,
          onClick: () =>
            openDialog(`Correct the share of ${fullName}`, <ShareForm deal={deal} share={share} />),
        },
        { label: 'Remove share', icon: Trash2, isDestructive: true, onClick: confirmRemoval },
      ]}
    />
  );
}

function ShareForm({ deal, share }: ShareProps): ReactElement {
  const memberId = share.member.id;
  const form = useApiForm({
    initialValues: { sharePct: share.sharePct },
    sendRequest: (update: ShareUpdate) => correctMemberShare(deal.id, memberId, update),
    conflictFields: { shares_full: 'sharePct' },
    successMessage: 'Share corrected',
    onSuccess: closeDialog,
  });
  const { sharePct } = form.values;
  const { data: preview, isError } = useQuery({
    queryKey: ['deals', deal.id, 'sharePreview', memberId, sharePct],
    queryFn: sharePct ? () => previewMemberShare(deal.id, memberId, { sharePct }) : skipToken,
    placeholderData: keepPreviousData,
  });

  return (
    <DialogForm form={form} submitLabel="Save share">
      <NumberField label="Share" unit="%" data-autofocus {...form.getInputProps('sharePct')} />
      {Boolean(sharePct) && !isError && (
        <Paper bg="gray.0" p="md">
          <ShareList splits={(preview ?? deal).splits} />
        </Paper>
      )}
    </DialogForm>
  );
}
