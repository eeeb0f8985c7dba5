import {
  type AdminMember,
  completeMemberDeletion,
  reactivateMember,
  recordMemberDeletionRequest,
  resendMemberInvitation,
  suspendMember,
} from '@moftah/api-client';
import { Ban, Mail, Pencil, RotateCcw, Trash2, UserX } from 'lucide-react';
import type { ReactElement } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { confirmAction } from '../../components/forms/confirmations';
import { useAction } from '../../hooks/useAction';
import { openMemberForm } from './MemberForm';

export function confirmDeletion({ id, fullName }: AdminMember): void {
  confirmAction({
    title: `Delete the account of ${fullName}?`,
    message:
      'Their personal data is erased, and their open CILs, offers and visits are closed. Deals and payouts stay, but without their name, so pay any pending payouts first. This cannot be undone.',
    submitLabel: 'Delete account',
    successMessage: 'Account deleted',
    isDestructive: true,
    sendRequest: () => completeMemberDeletion(id),
  });
}

function confirmDeletionRequest({ id, fullName }: AdminMember): void {
  confirmAction({
    title: `Record a deletion request from ${fullName}?`,
    message:
      'Check that the request came from their email address or mobile number. Nothing is erased until you complete the deletion.',
    submitLabel: 'Record request',
    successMessage: 'Deletion request recorded',
    sendRequest: () => recordMemberDeletionRequest(id),
  });
}

function confirmSuspension({ id, fullName }: AdminMember): void {
  confirmAction({
    title: `Suspend ${fullName}?`,
    message:
      'They are signed out at once and cannot sign in until you reactivate them. Their leads, CILs and deals are kept.',
    submitLabel: 'Suspend',
    successMessage: 'Member suspended',
    isDestructive: true,
    sendRequest: () => suspendMember(id),
  });
}

export function MemberMenu({ member }: { member: AdminMember }): ReactElement {
  const invitation = useAction(resendMemberInvitation, 'Invitation sent');
  const reactivation = useAction(reactivateMember, 'Member reactivated');
  const isActive = member.status === 'active';
  return (
    <ActionMenu
      recordName={member.fullName}
      actions={[
        { label: 'Edit details', icon: Pencil, onClick: () => openMemberForm(member) },
        {
          label: 'Resend invitation',
          icon: Mail,
          isHidden: !member.isInvitationPending,
          onClick: () => invitation.mutate(member.id),
        },
        {
          label: 'Reactivate',
          icon: RotateCcw,
          isHidden: isActive,
          onClick: () => reactivation.mutate(member.id),
        },
        {
          label: 'Suspend',
          icon: Ban,
          isDestructive: true,
          isHidden: !isActive,
          onClick: () => confirmSuspension(member),
        },
        {
          label: 'Record deletion request',
          icon: UserX,
          isHidden: member.deletionRequestedAt !== null,
          onClick: () => confirmDeletionRequest(member),
        },
        {
          label: 'Complete deletion',
          icon: Trash2,
          isDestructive: true,
          isHidden: !member.deletionRequestedAt,
          onClick: () => confirmDeletion(member),
        },
      ]}
    />
  );
}
