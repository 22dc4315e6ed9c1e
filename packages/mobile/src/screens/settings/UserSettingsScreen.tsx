export function UserSettingsScreen() {
  return null;
}
