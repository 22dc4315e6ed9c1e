import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useServices } from '../context/ServicesContext';
import type { QueuedWrite } from '../services/offline/queuedWrite';

/** The signed-in account's unsent writes that match `predicate`. */
export function usePendingWrites(
  predicate: (write: QueuedWrite) => boolean
): QueuedWrite[] {
  const { offlineQueue } = useServices();
  return useStore(
    offlineQueue.store,
    useShallow(() => offlineQueue.getPendingWrites().filter(predicate))
  );
}
