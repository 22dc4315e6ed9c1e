export function TrafficToggle() {
  return null;
}
