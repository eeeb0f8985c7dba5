import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import type { PhotoKind, PhotoSource, PickedPhoto } from '@/services/photoPicker';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { RowGroup } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Notice } from './Notice';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

interface PhotoSourceSheetProps {
  title: string;
  kind: PhotoKind;
  onPick: (photo: PickedPhoto) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  title,
  kind,
  onPick,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { links, photoPicker } = useServices();
  const pickPhoto = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source, kind),
    onSuccess(result) {
      if (result.status !== 'picked') return;
      onClose();
      onPick(result.photo);
    },
  });

  // On iOS the sheet is a view of the window, and could cover the system's picker.
  if (pickPhoto.isPending) return null;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            title={t(`photoPicker.${source}.action`)}
            leading={<IconTile icon={icon} tone="info" />}
            onPress={() => pickPhoto.mutate(source)}
          />
        ))}
      </RowGroup>
      {pickPhoto.isSuccess && pickPhoto.data.status === 'denied' && (
        <Notice
          tone="warning"
          title={t(`photoPicker.${pickPhoto.variables}.deniedTitle`)}
          message={t(`photoPicker.${pickPhoto.variables}.deniedMessage`)}
        >
          <Button
            label={t('common.openSettings')}
            variant="outline"
            size="compact"
            onPress={links.openSettings}
          />
        </Notice>
      )}
      {pickPhoto.isError && <Notice tone="danger" message={t('photoPicker.failed')} />}
    </BottomSheet>
  );
}
