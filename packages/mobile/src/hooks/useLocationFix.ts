import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { LocationFix } from '../domain/locationFix';

/** Re-renders on every fix, so call it only in the readout that shows it. */
export function useLocationFix(): LocationFix | null {
  return useStore(useServices().location.store, state => state.fix);
}
