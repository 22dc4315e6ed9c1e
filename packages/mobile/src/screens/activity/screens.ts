import { WatchingScreen } from './WatchingScreen';

export const activityScreens = {
  Watching: WatchingScreen,
};
