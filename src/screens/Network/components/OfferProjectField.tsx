import type { ProjectReference } from '@moftah/api-client';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';

import { ProjectPickerModal } from './ProjectPickerModal';

interface OfferProjectFieldProps {
  project: ProjectReference | null;
  onChange: (project: ProjectReference | null) => void;
}

export function OfferProjectField({ project, onChange }: OfferProjectFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const thumbnail = <Thumbnail url={project?.thumbnailUrl ?? null} size={44} />;
  return (
    <>
      <RowGroup>
        {project ? (
          <ListRow
            title={project.name}
            subtitle={project.city}
            leading={thumbnail}
            trailing={
              <IconButton
                icon={X}
                label={t('common.removeFilter', { label: project.name })}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            title={t('offer.anyProject')}
            subtitle={t('common.optionalLabel', { label: t('offer.chooseProject') })}
            leading={thumbnail}
            onPress={() => setIsPicking(true)}
          />
        )}
      </RowGroup>
      {isPicking && <ProjectPickerModal onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </>
  );
}
