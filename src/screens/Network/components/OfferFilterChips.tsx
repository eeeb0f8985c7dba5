import { OfferKind, type ProjectReference } from '@moftah/api-client';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, RemovableChip } from '@/components/Chip';

import { ProjectPickerModal } from './ProjectPickerModal';

export interface OfferFilters {
  kind?: OfferKind;
  project?: ProjectReference;
}

interface OfferFilterChipsProps {
  filters: OfferFilters;
  onChange: (filters: OfferFilters) => void;
}

export function OfferFilterChips({
  filters: { kind, project },
  onChange,
}: OfferFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const [isPickingProject, setIsPickingProject] = useState(false);
  return (
    <>
      <ChipRow>
        {project && <RemovableChip label={project.name} onRemove={() => onChange({ kind })} />}
        <Chip label={t('common.all')} isSelected={!kind} onPress={() => onChange({ project })} />
        {Object.values(OfferKind).map((option) => (
          <Chip
            key={option}
            label={t(`offer.kind.${option}`)}
            isSelected={option === kind}
            onPress={() => onChange({ project, kind: option })}
          />
        ))}
        {!project && (
          <Chip
            label={t('offer.project')}
            icon={BuildingComplex}
            isSelected={false}
            onPress={() => setIsPickingProject(true)}
          />
        )}
      </ChipRow>
      {isPickingProject && (
        <ProjectPickerModal
          onSelect={(selectedProject) => onChange({ kind, project: selectedProject })}
          onClose={() => setIsPickingProject(false)}
        />
      )}
    </>
  );
}
