import type { MemberReference } from '@moftah/api-client';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { NoSearchResults } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { ListToolbar, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { AvatarListSkeleton } from '@/components/Skeleton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatAffiliation } from '@/lib/deals';
import type { ScreenProps } from '@/navigation/types';
import { usePartners } from '@/queries/partners';

export function ChoosePartnerScreen({
  navigation,
  route,
}: ScreenProps<'ChoosePartner'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText);
  const partnersQuery = usePartners({ searchQuery });

  const renderPartner = useCallback(
    (partner: MemberReference) => (
      <ListRow
        title={partner.fullName}
        subtitle={formatAffiliation(partner)}
        leading={<Avatar name={partner.fullName} />}
        onPress={() => navigation.navigate('DealSplit', { ...route.params, partner })}
      />
    ),
    [navigation, route.params],
  );

  return (
    <Screen header={<ScreenHeader title={t('dealSplit.choosePartner')} />}>
      <ListToolbar>
        <SearchField label={t('dealSplit.search')} value={searchText} onChange={setSearchText} />
      </ListToolbar>
      <PagedList
        scrollResetKey={searchQuery}
        query={partnersQuery}
        layout="grouped"
        skeleton={<AvatarListSkeleton />}
        emptyState={<NoSearchResults onClear={() => setSearchText('')} />}
        renderItem={renderPartner}
      />
    </Screen>
  );
}
