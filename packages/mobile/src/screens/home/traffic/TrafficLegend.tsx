export function TrafficLegend() {
  return null;
}
