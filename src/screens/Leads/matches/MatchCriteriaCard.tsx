import type { LeadMatchSummary } from '@moftah/api-client';
import { StackActions, useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { formatEgp } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { listActiveFilters } from '@/lib/unitFilterLabels';
import { parseLeadFilters } from '@/lib/unitFilters';
import type { InventoryTabParams } from '@/navigation/routes/inventory';
import { useDeleteLeadSearch } from '@/queries/leadMatches';
import { useUnitFilterOptions } from '@/queries/units';
import { globalStyles } from '@/theme';

interface MatchCriteriaCardProps {
  lead: { id: string; name: string };
  summary: LeadMatchSummary | null;
}

/** Says what the matches are based on, and opens Inventory to change it. */
export function MatchCriteriaCard({
  lead: { id, name },
  summary,
}: MatchCriteriaCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const developers = useUnitFilterOptions().data?.developers ?? [];
  const unitFilters = summary ? parseLeadFilters(summary) : {};
  const searchQuery = summary?.filters.searchQuery ?? undefined;

  function openInventory(): void {
    const isFilterSheetOpen = summary?.basis !== 'saved_search';
    const params: InventoryTabParams = {
      unitFilters,
      searchQuery,
      isFilterSheetOpen,
      lead: { id, name },
    };
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inventory', params }));
  }

  if (summary?.basis === 'saved_search') {
    const labels = listActiveFilters(unitFilters, developers).map(({ label }) => label);
    return (
      <Notice
        icon={BellRing}
        title={t('savedSearch.title')}
        message={joinParts([searchQuery, ...labels])}
      >
        <View style={globalStyles.rowBetween}>
          <TextButton label={t('savedSearch.edit')} onPress={openInventory} />
          <RemoveSearchButton leadId={id} />
        </View>
      </Notice>
    );
  }
  const message = unitFilters.priceMax
    ? t('leadMatches.byBudget', { budget: formatEgp(unitFilters.priceMax) })
    : t('leadMatches.noCriteria');
  return (
    <Notice tone="neutral" icon={SlidersHorizontal} message={message}>
      <TextButton label={t('savedSearch.create')} onPress={openInventory} />
    </Notice>
  );
}

function RemoveSearchButton({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation();
  const deleteMutation = useDeleteLeadSearch(leadId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      <TextButton
        label={t('savedSearch.remove')}
        color="onTint"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('savedSearch.removeTitle')}
          message={t('savedSearch.removeMessage')}
          confirmLabel={t('savedSearch.remove')}
          mutation={deleteMutation}
          onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
