import { Button } from '@mantine/core';
import {
  type AdminOffer,
  closeMemberOffer,
  listAllOffers,
  type MatchStatus,
  type OfferKind,
  type OfferStatus,
  releaseMemberSplit,
} from '@moftah/api-client';
import { Handshake } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { confirmAction } from '../../components/forms/confirmations';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { MemberCell } from '../../components/tables/cells';
import type { Column } from '../../components/tables/DataTable';
import {
  SearchFilter,
  SegmentFilter,
  SelectFilter,
  ToggleFilter,
} from '../../components/tables/filters';
import { ListPanel } from '../../components/tables/ListPanel';
import { RecordCell } from '../../components/tables/RecordCell';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDate } from '../../lib/dates';
import type { Labels } from '../../lib/labels';
import { formatPercent } from '../../lib/numbers';
import { joinPhrases } from '../../lib/text';

const KIND_LABELS: Labels<OfferKind> = {
  have_client: { text: 'Has a client' },
  have_unit: { text: 'Has a unit' },
};
const STATUS_LABELS: Labels<OfferStatus> = {
  open: { text: 'Open', tone: 'blue' },
  matched: { text: 'Matched', tone: 'grape' },
  closed: { text: 'Closed' },
};
const MATCH_LABELS: Labels<MatchStatus> = {
  waiting: { text: 'Waiting for a deal', tone: 'yellow' },
  attached: { text: 'On a deal', tone: 'grape' },
  released: { text: 'Split released' },
};

const COLUMNS: Column<AdminOffer>[] = [
  {
    header: 'Offer',
    renderCell: ({ kind, project, summary }) => (
      <RecordCell
        isPrimary
        title={joinPhrases(KIND_LABELS[kind].text, project?.name ?? 'Any project')}
        caption={summary}
      />
    ),
  },
  { header: 'Posted by', renderCell: ({ poster }) => <MemberCell member={poster} /> },
  { header: 'Taken by', renderCell: ({ taker }) => taker && <MemberCell member={taker} /> },
  { header: 'Taker gets', kind: 'number', renderCell: ({ splitPct }) => formatPercent(splitPct) },
  {
    header: 'Status',
    renderCell: ({ status, matchStatus, matchedAt, createdAt }) => (
      <RecordCell
        title={
          <StatusBadge {...(matchStatus ? MATCH_LABELS[matchStatus] : STATUS_LABELS[status])} />
        }
        caption={formatDate(matchedAt ?? createdAt)}
      />
    ),
  },
  { header: 'Actions', kind: 'actions', renderCell: (offer) => <OfferAction offer={offer} /> },
];

export function OffersPage(): ReactElement {
  const list = usePagedList({ queryKey: ['offers'], fetchPage: listAllOffers });
  return (
    <Page
      title="Co-broke board"
      description="The offers that members post, and the splits that they agree."
    >
      <ListPanel
        label="Offers"
        list={list}
        columns={COLUMNS}
        emptyState={{
          icon: Handshake,
          title: 'No offers yet',
          description: 'Offers appear here as members post them in the app.',
        }}
      >
        <SegmentFilter list={list} name="status" label="Status" labels={STATUS_LABELS} />
        <SearchFilter list={list} placeholder="Member, project or text" />
        <SelectFilter list={list} name="kind" label="Kind" labels={KIND_LABELS} />
        <ToggleFilter list={list} name="isWaiting" label="Waiting for a deal" />
      </ListPanel>
    </Page>
  );
}

function OfferAction({ offer }: { offer: AdminOffer }): ReactElement | null {
  const buttonProps = { variant: 'default', size: 'xs' };
  if (offer.status === 'open')
    return (
      <Button {...buttonProps} onClick={() => confirmClosure(offer)}>
        Close offer
      </Button>
    );
  if (offer.matchStatus === 'waiting')
    return (
      <Button {...buttonProps} onClick={() => confirmRelease(offer)}>
        Release split
      </Button>
    );
  if (offer.dealId)
    return (
      <Button {...buttonProps} component={Link} to={`/deals/${offer.dealId}`}>
        Open deal
      </Button>
    );
  return null;
}

function confirmClosure({ id, poster }: AdminOffer): void {
  confirmAction({
    title: `Close the offer of ${poster.fullName}?`,
    message: 'It leaves the board, and its pending requests are declined. This cannot be undone.',
    submitLabel: 'Close offer',
    successMessage: 'Offer closed',
    isDestructive: true,
    sendRequest: () => closeMemberOffer(id),
  });
}

function confirmRelease({ id }: AdminOffer): void {
  confirmAction({
    title: 'Release this split?',
    message: 'The partner gets no share of a later deal for this client. This cannot be undone.',
    submitLabel: 'Release split',
    successMessage: 'Split released',
    isDestructive: true,
    sendRequest: () => releaseMemberSplit(id),
  });
}
