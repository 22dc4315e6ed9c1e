import { PastEventScreen } from './PastEventScreen';
import { WatchingScreen } from './WatchingScreen';

export const activityScreens = {
  PastEvent: PastEventScreen,
  Watching: WatchingScreen,
};
