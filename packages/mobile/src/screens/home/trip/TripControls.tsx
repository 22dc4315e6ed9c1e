export function TripControls() {
  return null;
}
