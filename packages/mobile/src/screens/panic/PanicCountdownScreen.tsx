export function PanicCountdownScreen() {
  return null;
}
