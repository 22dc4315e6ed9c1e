export function MyDriverProfileScreen() {
  return null;
}
