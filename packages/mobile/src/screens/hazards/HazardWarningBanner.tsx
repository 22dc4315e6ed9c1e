export function HazardWarningBanner() {
  return null;
}
