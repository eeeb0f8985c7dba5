import type { NavigationAction } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import type { Stack } from './Stack';

type NavigateAction = { type: 'NAVIGATE'; payload: { name: string } };
type RouterOverride = NonNullable<ComponentProps<typeof Stack.Navigator>['UNSTABLE_router']>;

/** Makes `navigate` return to a record's screen, one with `getId`, if the stack already has it. */
export const returnToOpenRecord: RouterOverride = (router) => ({
  getStateForAction(state, action, options) {
    const isRecordAction = isNavigateAction(action) && options.routeGetIdList[action.payload.name];
    const effectiveAction = isRecordAction
      ? { ...action, payload: { ...action.payload, pop: true } }
      : action;
    return router.getStateForAction(state, effectiveAction, options);
  },
});

function isNavigateAction(action: NavigationAction): action is NavigateAction {
  return action.type === 'NAVIGATE';
}
