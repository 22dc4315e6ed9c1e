export function PanicActiveScreen() {
  return null;
}
