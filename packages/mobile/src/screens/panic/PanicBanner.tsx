export function PanicBanner() {
  return null;
}
