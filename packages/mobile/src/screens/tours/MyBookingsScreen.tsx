export function MyBookingsScreen() {
  return null;
}
