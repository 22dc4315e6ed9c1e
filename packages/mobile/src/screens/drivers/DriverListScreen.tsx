export function DriverListScreen() {
  return null;
}
