import type { ProjectSummary, UnitSummary } from '@moftah/api-client';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { ScreenScrollView } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useLeadSearch } from '@/hooks/useLeadSearch';
import type { ListedLead } from '@/lib/leads';
import { flattenPages, getDisplayableData, type PagedQuery } from '@/lib/paging';
import { useInvalidateResources } from '@/queries/invalidation';
import { useProjects } from '@/queries/projects';
import { useUnits } from '@/queries/units';

import type { SearchScope } from '../scopes';
import { LeadResult, ProjectResult, UnitResult } from './ResultRows';

const PREVIEW_ROW_COUNT = 3;

interface ResultGroup {
  scope: SearchScope;
  query: PagedQuery<unknown>;
  isLoaded: boolean;
  previewRows: ReactElement[];
  list: ReactElement;
}

interface SearchResultsProps {
  searchQuery: string;
  scope: SearchScope;
  onSelectScope: (scope: SearchScope) => void;
  onClear: () => void;
}

/** The first results of every scope, or the full list of one. */
export const SearchResults = memo(function SearchResults({
  searchQuery,
  scope: selectedScope,
  onSelectScope,
  onClear,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const leadSearch = useLeadSearch(searchQuery);
  const projectsQuery = useProjects({ searchQuery });
  const unitsQuery = useUnits({ searchQuery });
  const refetchResults = useInvalidateResources('leads', 'projects', 'units');

  const emptyState = (
    <EmptyState
      icon={SearchX}
      title={t('search.noResultsTitle', { searchQuery })}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.clearSearch'), variant: 'outline', onPress: onClear }}
    />
  );

  function buildGroup<Item extends { id: string }>(
    scope: SearchScope,
    query: PagedQuery<Item>,
    renderRow: (item: Item) => ReactElement,
    items: Item[] = flattenPages(getDisplayableData(query)),
  ): ResultGroup {
    return {
      scope,
      query,
      isLoaded: getDisplayableData(query) !== undefined,
      previewRows: items.slice(0, PREVIEW_ROW_COUNT).map(renderRow),
      list: (
        <PagedList
          key={scope}
          scrollResetKey={searchQuery}
          layout="grouped"
          query={query}
          items={items}
          renderItem={renderRow}
          emptyState={emptyState}
        />
      ),
    };
  }

  const groups = [
    buildGroup('leads', leadSearch.query, renderLead, leadSearch.leads),
    buildGroup('projects', projectsQuery, renderProject),
    buildGroup('units', unitsQuery, renderUnit),
  ];
  const selectedGroup = groups.find((group) => group.scope === selectedScope);
  if (selectedGroup) return selectedGroup.list;

  const matchedGroups = groups.filter((group) => group.previewRows.length > 0);
  const unloadedGroup = groups.find((group) => !group.isLoaded);
  return (
    <ScreenScrollView>
      {matchedGroups.map(({ scope, previewRows }) => (
        <Fragment key={scope}>
          <SectionHeader
            title={t(`search.scopes.${scope}`)}
            action={{ label: t('common.seeAll'), onPress: () => onSelectScope(scope) }}
          />
          <RowGroup>{previewRows}</RowGroup>
        </Fragment>
      ))}
      {unloadedGroup && (
        <QueryFallback query={{ ...unloadedGroup.query, refetch: refetchResults }} />
      )}
      {!unloadedGroup && matchedGroups.length === 0 && emptyState}
    </ScreenScrollView>
  );
});

function renderLead(lead: ListedLead): ReactElement {
  return <LeadResult key={lead.id} lead={lead} />;
}

function renderProject(project: ProjectSummary): ReactElement {
  return <ProjectResult key={project.id} project={project} />;
}

function renderUnit(unit: UnitSummary): ReactElement {
  return <UnitResult key={unit.id} unit={unit} />;
}
