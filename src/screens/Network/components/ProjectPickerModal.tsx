import type { ProjectReference } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerModal } from '@/components/PickerModal';
import { ProjectPicker } from '@/components/projects/ProjectPicker';

interface ProjectPickerModalProps {
  onSelect: (project: ProjectReference) => void;
  onClose: () => void;
}

export function ProjectPickerModal({ onSelect, onClose }: ProjectPickerModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerModal title={t('offer.chooseProject')} onClose={onClose}>
      <ProjectPicker
        selectedProjectId={undefined}
        onSelect={(project) => {
          onClose();
          onSelect(project);
        }}
      />
    </PickerModal>
  );
}
