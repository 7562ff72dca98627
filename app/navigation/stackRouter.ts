import type { Router, NavigationAction, StackNavigationState } from '@react-navigation/native';

import type { RootParamList } from './types';

type StackRouter<Action extends NavigationAction> = Router<
  StackNavigationState<RootParamList>,
  Action
>;

/**
 * Puts the first screen (Welcome, Profile Setup or the tabs) under a stack that is restored from a
 * link, so that going back from the linked screen stays in the app.
 */
export function insertFirstRoute<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getRehydratedState(partialState, options) {
      const state = router.getRehydratedState(partialState, options);
      if (state.routes[0]?.name === options.routeNames[0]) return state;
      const routes = [...router.getInitialState(options).routes, ...state.routes];
      return { ...state, routes, index: routes.length - 1 };
    },
  };
}
