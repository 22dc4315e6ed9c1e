export function ModerationQueueScreen() {
  return null;
}
