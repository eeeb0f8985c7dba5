import type { ProjectSummary } from '@moftah/api-client';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSearchResults } from '@/components/EmptyState';
import { LeadProjectChips } from '@/components/leads/LeadProjectChips';
import { PagedList } from '@/components/PagedList';
import { Thumbnail } from '@/components/Photo';
import { RadioCard } from '@/components/RadioCard';
import { ListToolbar } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { joinParts } from '@/lib/text';
import { useProjects } from '@/queries/projects';

interface ProjectPickerProps {
  /** The client, if already known, whose projects are offered as searches. */
  leadId?: string;
  selectedProjectId: string | undefined;
  onSelect: (project: ProjectSummary) => void;
}

/** The step of a wizard that chooses a project. */
export function ProjectPicker({
  leadId,
  selectedProjectId,
  onSelect,
}: ProjectPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText);
  const projectsQuery = useProjects({ searchQuery });

  const renderProject = useCallback(
    (project: ProjectSummary) => (
      <RadioCard
        title={project.name}
        subtitle={joinParts([project.developer.name, project.city])}
        leading={<Thumbnail url={project.thumbnailUrl} size={44} />}
        isSelected={project.id === selectedProjectId}
        onPress={() => onSelect(project)}
      />
    ),
    [selectedProjectId, onSelect],
  );

  return (
    <>
      <ListToolbar>
        <SearchField
          label={t('catalog.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
        {leadId !== undefined && (
          <LeadProjectChips leadId={leadId} searchText={searchText} onChange={setSearchText} />
        )}
      </ListToolbar>
      <PagedList
        scrollResetKey={searchQuery}
        query={projectsQuery}
        emptyState={<NoSearchResults onClear={() => setSearchText('')} />}
        renderItem={renderProject}
      />
    </>
  );
}
