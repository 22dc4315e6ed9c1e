export function TourListScreen() {
  return null;
}
