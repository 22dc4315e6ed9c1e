import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { DEFAULT_EMERGENCY_NUMBER, type Region } from '../stores/region';

export function useRegion(): Region | null {
  return useStore(useServices().regionStore, state => state.region);
}

export function useEmergencyNumber(): string {
  return useRegion()?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;
}
