import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { ActiveTrip } from '../domain/trip';

export function useActiveTrip(): ActiveTrip | null {
  return useStore(useServices().trips.store, state => state.activeTrip);
}
