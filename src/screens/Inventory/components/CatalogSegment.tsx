import type { ProjectSummary } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState, NoSearchResults } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ProjectCard, ProjectListSkeleton } from '@/components/projects/ProjectCard';
import { ListToolbar } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useProjects } from '@/queries/projects';
import { useUnitFilterOptions } from '@/queries/units';

import type { InventoryStore } from '../hooks/useInventoryState';

export function CatalogSegment({ state, updateState }: InventoryStore): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = {
    ...state.catalogFilters,
    searchQuery: useDebouncedValue(state.searchText).trim(),
  };
  const projectsQuery = useProjects(params);

  const emptyState = Object.values(params).some(Boolean) ? (
    <NoSearchResults onClear={() => updateState({ searchText: '', catalogFilters: {} })} />
  ) : (
    <EmptyState
      icon={BuildingComplex}
      title={t('catalog.emptyTitle')}
      message={t('catalog.emptyMessage')}
    />
  );

  const renderProject = useCallback(
    (project: ProjectSummary) => (
      <ProjectCard
        project={project}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      />
    ),
    [navigation],
  );

  return (
    <>
      <ListToolbar>
        <SearchField
          label={t('catalog.searchPlaceholder')}
          value={state.searchText}
          onChange={(searchText) => updateState({ searchText })}
        />
        <CatalogChips state={state} updateState={updateState} />
      </ListToolbar>
      <PagedList
        scrollResetKey={JSON.stringify(params)}
        query={projectsQuery}
        emptyState={emptyState}
        skeleton={<ProjectListSkeleton />}
        renderItem={renderProject}
      />
    </>
  );
}

function CatalogChips({ state: { catalogFilters }, updateState }: InventoryStore): ReactNode {
  const { t } = useTranslation();
  const cities = useUnitFilterOptions().data?.cities ?? [];
  return (
    <ChipRow>
      <Chip
        label={t('catalog.allAreas')}
        isSelected={Object.keys(catalogFilters).length === 0}
        onPress={() => updateState({ catalogFilters: {} })}
      />
      <Chip
        label={t('catalog.hotLaunches')}
        isSelected={catalogFilters.isHotLaunch === true}
        onPress={() => updateState({ catalogFilters: { isHotLaunch: true } })}
      />
      {cities.map((city) => (
        <Chip
          key={city}
          label={city}
          isSelected={catalogFilters.city === city}
          onPress={() => updateState({ catalogFilters: { city } })}
        />
      ))}
    </ChipRow>
  );
}
