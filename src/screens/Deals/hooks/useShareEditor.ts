import type { MemberShare } from '@moftah/api-client';
import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { parseSharePct } from '@/lib/shares';
import { useDeal } from '@/queries/deals';
import { type PayoutPreviewQuery, useSharePreview } from '@/queries/payoutPreviews';

interface ShareEditor {
  /** The partner's share as the server has it, if there is one. */
  savedSplit: MemberShare | undefined;
  shareText: string;
  setShareText: (text: string) => void;
  /** Null while shareText is not a valid share. */
  sharePct: number | null;
  previewQuery: PayoutPreviewQuery;
  hasChanges: boolean;
  /** True once the amounts on screen are those of a changed, acceptable share. */
  canSave: boolean;
  canRemove: boolean;
}

export function useShareEditor(dealId: string, memberId: string): ShareEditor {
  const { data: deal } = useDeal(dealId);
  const savedSplit = deal?.splits.find((split) => split.member.id === memberId);
  const [shareText, setShareText] = useState(savedSplit ? String(savedSplit.sharePct) : '');
  const sharePct = parseSharePct(shareText);
  const previewedPct = useDebouncedValue(sharePct);
  const previewQuery = useSharePreview({ dealId, memberId }, previewedPct);
  const hasChanges = sharePct !== null && sharePct !== savedSplit?.sharePct;

  return {
    savedSplit,
    shareText,
    setShareText,
    sharePct,
    previewQuery,
    hasChanges,
    canSave: hasChanges && previewQuery.isSuccess && sharePct === previewedPct,
    canRemove: Boolean(deal?.actions.removablePartnerIds.includes(memberId)),
  };
}
