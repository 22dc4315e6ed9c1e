export function usePanicTrigger() {
  return { onSosTap: () => {}, onSosHold: () => {} };
}
