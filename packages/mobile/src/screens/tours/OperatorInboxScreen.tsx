export function OperatorInboxScreen() {
  return null;
}
