import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useIsOnline(): boolean {
  return useStore(useServices().systemStatus.store, state => state.isOnline);
}
