import { Button, type ButtonProps } from '@mantine/core';
import { type SheetSourceSummary, syncSheetSource } from '@moftah/api-client';
import { RefreshCw, Upload } from 'lucide-react';
import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { openUploadForm } from './sourceForms';

/** Gets a source's newest data: by fetching its link, or by asking for a file. */
export function RefreshButton({
  source,
  ...buttonProps
}: ButtonProps & { source: SheetSourceSummary }): ReactElement | null {
  const sync = useAction(syncSheetSource, 'Sync started');
  if (source.health === 'retired') return null;
  if (source.url) {
    return (
      <Button
        {...buttonProps}
        leftSection={<RefreshCw size={14} />}
        loading={sync.isPending || source.health === 'syncing'}
        onClick={() => sync.mutate(source.id)}
      >
        Sync now
      </Button>
    );
  }
  return (
    <Button
      {...buttonProps}
      leftSection={<Upload size={14} />}
      onClick={() => openUploadForm({ source })}
    >
      New file
    </Button>
  );
}
