export function ShareStatusChip() {
  return null;
}
