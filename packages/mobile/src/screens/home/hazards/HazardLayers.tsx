export function HazardLayers() {
  return null;
}
