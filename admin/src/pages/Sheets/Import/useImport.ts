import {
  getSheetRun,
  getSheetSource,
  type SheetRunDetail,
  type SheetSourceDetail,
} from '@moftah/api-client';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';

import { REFETCH_INTERVAL_MS } from '../../../lib/queryClient';
import { isRunActive, PROGRESS_POLL_INTERVAL_MS } from '../runs';

export interface SheetImport {
  run: SheetRunDetail;
  source: SheetSourceDetail;
}

interface ImportState {
  query: UseQueryResult<SheetImport>;
  /** The last finished run. Its report stays on screen while a choice is being previewed. */
  reportRun: SheetRunDetail | null;
}

async function fetchImport(runId: string): Promise<SheetImport> {
  const run = await getSheetRun(runId);
  return { run, source: await getSheetSource(run.sourceId) };
}

/** Loads the run that the route names, and polls it frequently until the worker has finished. */
export function useImport(): ImportState {
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['sheetImports', id],
    queryFn: () => fetchImport(id),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data && isRunActive(state.data.run) ? PROGRESS_POLL_INTERVAL_MS : REFETCH_INTERVAL_MS,
  });

  const [reportRun, setReportRun] = useState<SheetRunDetail | null>(null);
  const run = query.data?.run;
  if (run && run !== reportRun && !isRunActive(run)) setReportRun(run);
  return { query, reportRun };
}
