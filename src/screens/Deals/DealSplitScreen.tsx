import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { RowGroup } from '@/components/Card';
import { ConfirmedActionButton } from '@/components/ConfirmedActionButton';
import { ShareField } from '@/components/deals/ShareField';
import { FormScreen } from '@/components/FormScreen';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { formatAffiliation } from '@/lib/deals';
import type { ScreenProps } from '@/navigation/types';
import { useRemoveDealShare, useSetDealShare } from '@/queries/deals';

import { PayoutPreview } from './components/PayoutPreview';
import { useShareEditor } from './hooks/useShareEditor';

export function DealSplitScreen({ navigation, route }: ScreenProps<'DealSplit'>): ReactNode {
  const { dealId, partner } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const {
    savedSplit,
    shareText,
    setShareText,
    sharePct,
    previewQuery,
    hasChanges,
    canSave,
    canRemove,
  } = useShareEditor(dealId, partner.id);
  const setShare = useSetDealShare(dealId, partner.id);
  const removeShare = useRemoveDealShare(dealId, partner.id);

  const returnToDeal = (): void => navigation.popTo('DealDetail', { dealId });

  function saveShare(): void {
    if (sharePct === null) return;
    setShare.mutate(sharePct, {
      onSuccess() {
        toast.showSuccess(t('dealSplit.saved'));
        returnToDeal();
      },
    });
  }

  return (
    <FormScreen
      title={t('dealSplit.title')}
      submitAction={{ label: t('dealSplit.save'), isDisabled: !canSave, onPress: saveShare }}
      mutation={setShare}
      hasChanges={hasChanges && !removeShare.isPending && !removeShare.isSuccess}
    >
      <RowGroup>
        <ListRow
          title={partner.fullName}
          subtitle={formatAffiliation(partner)}
          leading={<Avatar name={partner.fullName} />}
        />
      </RowGroup>
      <ShareField
        label={t('dealSplit.field')}
        error={shareText && sharePct === null ? t('errors.invalid_share') : undefined}
        value={shareText}
        onChange={setShareText}
      />
      {sharePct !== null && <PayoutPreview query={previewQuery} />}
      {!previewQuery.isError && (
        <Notice
          message={savedSplit?.isFromBoard ? t('dealSplit.boardTerms') : t('dealSplit.terms')}
        />
      )}
      {canRemove && (
        <ConfirmedActionButton
          label={t('dealSplit.remove')}
          variant="outline"
          title={t('dealSplit.removeTitle')}
          message={t('dealSplit.removeMessage', { name: partner.fullName })}
          successMessage={t('dealSplit.removed')}
          isDestructive
          mutation={removeShare}
          onSuccess={returnToDeal}
        />
      )}
    </FormScreen>
  );
}
