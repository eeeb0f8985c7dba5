import { type SheetMappingUpdate, updateSheetMapping } from '@moftah/api-client';
import { useNavigate } from 'react-router';

import { useAction } from '../../hooks/useAction';
import { getRunPath } from './runs';

/** Returns a function that saves choices for sourceId and opens the preview that results. */
export function useMappingUpdate(sourceId: string): (choices: SheetMappingUpdate) => void {
  const navigate = useNavigate();
  const { mutate } = useAction((choices: SheetMappingUpdate) =>
    updateSheetMapping(sourceId, choices),
  );
  return (choices) =>
    mutate(choices, {
      onSuccess: (run) => navigate(getRunPath(run), { replace: true, preventScrollReset: true }),
    });
}
