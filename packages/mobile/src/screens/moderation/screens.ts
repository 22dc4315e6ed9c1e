import { ModerationQueueScreen } from './ModerationQueueScreen';

export const moderationScreens = {
  ModerationQueue: ModerationQueueScreen,
};
