import { useState } from 'react';

/** Holds the state of a tab, and builds it afresh each time another screen passes params. */
export function useTabState<Params extends object, State>(
  params: Params | undefined,
  buildState: (params: Params | undefined) => State,
): { state: State; updateState: (changes: Partial<State>) => void } {
  const [state, setState] = useState(() => buildState(params));
  const [appliedParams, setAppliedParams] = useState(params);

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setState(buildState(params));
  }

  return { state, updateState: (changes) => setState((current) => ({ ...current, ...changes })) };
}
