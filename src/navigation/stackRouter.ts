import type {NavigationAction, NavigationState, Router} from '@react-navigation/native';

const removingActionTypes = ['GO_BACK', 'POP', 'POP_TO', 'REPLACE'];

/**
 * Ignores an action that removes screens when the screen that sent it is closed. A form navigates
 * after its save ends, and the default router would remove whichever screen is on top by then.
 */
export function ignoreClosedScreens<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isSourceClosed =
        action.source !== undefined && !state.routes.some(({key}) => key === action.source);
      return isSourceClosed && removingActionTypes.includes(action.type)
        ? state
        : router.getStateForAction(state, action, options);
    },
  };
}
