import {
  ActionIcon,
  Button,
  FileButton,
  Group,
  Image,
  Paper,
  Progress,
  SimpleGrid,
  Tooltip,
} from '@mantine/core';
import {
  type AdminProjectDetail,
  type ProjectPhoto,
  removeProjectPhoto,
  reorderProjectPhotos,
  uploadProjectPhoto,
} from '@moftah/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { ArrowLeft, ArrowRight, ImagePlus, Trash2, Upload } from 'lucide-react';
import { type ReactElement, useRef } from 'react';

import { confirmAction } from '../../components/forms/confirmations';
import { Panel } from '../../components/Panel';
import { StateMessage } from '../../components/StateMessage';
import { StatusBadge } from '../../components/StatusBadge';
import { useAction } from '../../hooks/useAction';
import { useUploadProgress } from '../../hooks/useUploadProgress';
import { showError } from '../../lib/toasts';

export function PhotosTab({ project }: { project: AdminProjectDetail }): ReactElement {
  const queryClient = useQueryClient();
  const resetFileInput = useRef<() => void>(null);
  const { uploadedPercent, requestOptions } = useUploadProgress();

  const upload = useAction(async (files: File[]) => {
    // One at a time, so that the photos keep the order of the selection.
    for (const file of files) {
      await uploadProjectPhoto(project.id, { file }, requestOptions).catch((error) =>
        showError(error, file.name),
      );
    }
    resetFileInput.current?.();
  });
  const reordering = useAction(async (photoIds: string[]) => {
    queryClient.setQueryData(
      ['projects', project.id],
      await reorderProjectPhotos(project.id, { photoIds }),
    );
  });

  function movePhoto(photoId: string, targetIndex: number): void {
    const otherIds = project.photos.map(({ id }) => id).filter((id) => id !== photoId);
    reordering.mutate(otherIds.toSpliced(targetIndex, 0, photoId));
  }

  const uploadButton = (
    <FileButton
      multiple
      accept="image/jpeg,image/png,image/webp"
      resetRef={resetFileInput}
      onChange={upload.mutate}
    >
      {(props) => (
        <Button {...props} leftSection={<Upload size={16} />} loading={upload.isPending}>
          Upload photos
        </Button>
      )}
    </FileButton>
  );
  return (
    <Panel
      title="Photos"
      description="Members see them in this order. The first is the cover."
      actions={uploadButton}
    >
      {upload.isPending && (
        <Progress aria-label="Upload progress" value={uploadedPercent} animated mb="md" />
      )}
      {project.photos.length === 0 && (
        <StateMessage
          icon={ImagePlus}
          title="No photos yet"
          description="Upload JPEG, PNG or WebP files of up to 10 MB each."
        />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }}>
        {project.photos.map((photo, index) => (
          <PhotoCard
            key={photo.id}
            project={project}
            photo={photo}
            index={index}
            onMove={(targetIndex) => movePhoto(photo.id, targetIndex)}
          />
        ))}
      </SimpleGrid>
    </Panel>
  );
}

interface PhotoCardProps {
  project: AdminProjectDetail;
  photo: ProjectPhoto;
  index: number;
  onMove: (targetIndex: number) => void;
}

function PhotoCard({ project, photo, index, onMove }: PhotoCardProps): ReactElement {
  function confirmRemoval(): void {
    confirmAction({
      title: 'Remove this photo?',
      message: <Image src={photo.thumbnailUrl} alt="" radius="md" h={220} />,
      submitLabel: 'Remove',
      successMessage: 'Photo removed',
      isDestructive: true,
      sendRequest: () => removeProjectPhoto(project.id, photo.id),
    });
  }

  const controls = [
    {
      label: 'Move earlier',
      Icon: ArrowLeft,
      disabled: index === 0,
      onClick: () => onMove(index - 1),
    },
    {
      label: 'Move later',
      Icon: ArrowRight,
      disabled: index === project.photos.length - 1,
      onClick: () => onMove(index + 1),
    },
    { label: 'Remove', Icon: Trash2, onClick: confirmRemoval },
  ];
  return (
    <Paper role="group" aria-label={`Photo ${index + 1}`} withBorder style={{ overflow: 'hidden' }}>
      <Image src={photo.url} alt={project.name} h={220} />
      <Group gap={4} p="xs">
        <Group flex={1}>
          {index === 0 ? (
            <StatusBadge text="Cover" tone="blue" />
          ) : (
            <Button variant="subtle" size="compact-sm" onClick={() => onMove(0)}>
              Make cover
            </Button>
          )}
        </Group>
        {controls.map(({ label, Icon, ...buttonProps }) => (
          <Tooltip key={label} label={label}>
            <ActionIcon variant="default" size={32} aria-label={label} {...buttonProps}>
              <Icon size={16} />
            </ActionIcon>
          </Tooltip>
        ))}
      </Group>
    </Paper>
  );
}
