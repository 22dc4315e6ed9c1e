export function TripBanner() {
  return null;
}
