import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { PhotoKind, PhotoSource, PickedPhoto } from '@/services/photoPicker';
import { colors } from '@/theme';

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

/** Stays open below the system picker, which iOS cannot present while a modal is closing. */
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
  const pendingSource = pickPhoto.isPending ? pickPhoto.variables : null;

  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            title={t(`photoPicker.${source}.action`)}
            leading={<IconTile icon={icon} tone="info" />}
            trailing={
              pendingSource === source ? <ActivityIndicator color={colors.primary.default} /> : null
            }
            onPress={pendingSource ? undefined : () => pickPhoto.mutate(source)}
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
