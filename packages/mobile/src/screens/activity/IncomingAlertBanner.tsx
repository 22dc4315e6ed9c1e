export function IncomingAlertBanner() {
  return null;
}
