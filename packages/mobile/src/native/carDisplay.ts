// CarDisplay on the in-house TurboModule.

import type {
  CarAction,
  CarCoordinate,
  CarDisplay,
} from '../services/device/carDisplay';
import NativeCarDisplay from './specs/NativeCarDisplay';

export function createNativeCarDisplay(): CarDisplay {
  let sentRoute: readonly CarCoordinate[] | null = null;

  NativeCarDisplay.startEvents();

  return {
    showState(state) {
      // State changes every second; a route has thousands of points.
      if (state.status === 'guiding' && state.routeCoordinates !== sentRoute) {
        sentRoute = state.routeCoordinates;
        NativeCarDisplay.showRoute(JSON.stringify(sentRoute));
      }
      NativeCarDisplay.showState(
        JSON.stringify({ ...state, routeCoordinates: undefined })
      );
    },

    subscribeToActions(listener) {
      const subscription = NativeCarDisplay.onAction(action =>
        listener(action as CarAction)
      );
      return () => subscription.remove();
    },
  };
}
