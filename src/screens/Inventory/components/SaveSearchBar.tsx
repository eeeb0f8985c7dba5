import type { SavedSearchInput } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FloatingButton } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { LeadPicker } from '@/components/leads/LeadPicker';
import { Notice } from '@/components/Notice';
import { PickerModal } from '@/components/PickerModal';
import { ListToolbar } from '@/components/Screen';
import { useToast } from '@/contexts/ToastContext';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { getErrorMessage } from '@/lib/errors';
import { isolateDirection } from '@/lib/text';
import type { InventoryTabParams } from '@/navigation/routes/inventory';
import { useSaveLeadSearch } from '@/queries/leadMatches';
import { colors, globalStyles, radius, shadows, spacing } from '@/theme';

interface SaveSearchBarProps {
  /** The current search, or null if nothing is filtered. */
  filters: SavedSearchInput | null;
  lead: InventoryTabParams['lead'];
  onClearLead: () => void;
}

/** Saves the current search to lead, or else to a lead that the member picks. */
export function SaveSearchBar({ filters, lead, onClearLead }: SaveSearchBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const saveMutation = useSaveLeadSearch();
  const isNarrowWindow = useIsNarrowWindow();
  const [isPicking, setIsPicking] = useState(false);
  if (!filters && !lead) return null;

  function saveSearch(leadId: string): void {
    if (!filters) return;
    setIsPicking(false);
    saveMutation.mutate(
      { leadId, filters },
      {
        onSuccess() {
          toast.showSuccess(t('savedSearch.saved'));
          onClearLead();
          navigation.navigate('LeadDetail', { leadId });
        },
        onError: (error) => toast.showError(getErrorMessage(error)),
      },
    );
  }

  if (lead) {
    return (
      <View style={[globalStyles.row, styles.bar]}>
        <IconButton icon={X} label={t('savedSearch.stopSearching')} onPress={onClearLead} />
        <AppText variant="caption" color="onTint" numberOfLines={2} style={globalStyles.fill}>
          {t('savedSearch.searchingFor', { name: isolateDirection(lead.name) })}
        </AppText>
        <Button
          label={t('savedSearch.save')}
          size="compact"
          isDisabled={!filters}
          isLoading={saveMutation.isPending}
          onPress={() => saveSearch(lead.id)}
        />
      </View>
    );
  }
  const pickLead = {
    label: t('savedSearch.saveToLead'),
    icon: BellPlus,
    onPress: () => setIsPicking(true),
  };
  return (
    <>
      {isNarrowWindow ? (
        <FloatingButton {...pickLead} />
      ) : (
        <Button
          {...pickLead}
          size="compact"
          isLoading={saveMutation.isPending}
          style={styles.pill}
        />
      )}
      {isPicking && (
        <PickerModal title={t('savedSearch.saveToLead')} onClose={() => setIsPicking(false)}>
          <ListToolbar>
            <Notice icon={BellPlus} message={t('savedSearch.pickerHint')} />
          </ListToolbar>
          <LeadPicker selectedLeadId={undefined} onSelect={saveSearch} />
        </PickerModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.full,
    ...shadows.floating,
  },
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border.default,
    backgroundColor: colors.background.surface,
  },
});
