import { useServices } from '../../context/ServicesContext';

export function usePanicTrigger() {
  const { panic } = useServices();
  return { onSosTap: panic.startCountdown, onSosHold: panic.raiseAlert };
}
