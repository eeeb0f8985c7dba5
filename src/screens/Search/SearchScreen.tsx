import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ListToolbar, Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { SearchResults } from './components/SearchResults';
import { SEARCH_SCOPES, type SearchScope } from './scopes';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedScope, setSelectedScope] = useState<SearchScope>('all');
  const searchQuery = useDebouncedValue(searchText.trim());

  const clearSearch = useCallback(() => {
    setSearchText('');
    setSelectedScope('all');
  }, []);

  return (
    <Screen header={<ScreenHeader title={t('search.title')} />}>
      <ListToolbar>
        <SearchField
          autoFocus
          label={t('search.placeholder')}
          value={searchText}
          onChange={setSearchText}
        />
        <ChipRow>
          {SEARCH_SCOPES.map((scope) => (
            <Chip
              key={scope}
              label={t(`search.scopes.${scope}`)}
              isSelected={scope === selectedScope}
              onPress={() => setSelectedScope(scope)}
            />
          ))}
        </ChipRow>
      </ListToolbar>
      {searchQuery ? (
        <SearchResults
          searchQuery={searchQuery}
          scope={selectedScope}
          onSelectScope={setSelectedScope}
          onClear={clearSearch}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Search}
            title={t('search.hintTitle')}
            message={t('search.hintMessage')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
