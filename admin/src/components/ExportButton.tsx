import { Button } from '@mantine/core';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';

import { useAction } from '../hooks/useAction';
import { getCairoDate } from '../lib/dates';

const EXPORT_TIMEOUT_MS = 120_000;

interface ExportButtonProps<Params> {
  fileName: string;
  filters: Record<string, string>;
  fetchWorkbook: (params: Params, options: { timeout: number }) => Promise<Blob>;
}

/** Downloads every row that matches filters as a spreadsheet. */
export function ExportButton<Params>({
  fileName,
  filters,
  fetchWorkbook,
}: ExportButtonProps<Params>): ReactElement {
  const download = useAction(async () => {
    const workbook = await fetchWorkbook(filters as Params, { timeout: EXPORT_TIMEOUT_MS });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(workbook);
    link.download = `${fileName}-${getCairoDate()}.xlsx`;
    link.click();
    URL.revokeObjectURL(link.href);
  });
  return (
    <Button
      variant="default"
      leftSection={<Download size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      Export
    </Button>
  );
}
