import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import type { HazardCache } from '../../../domain/hazardCache';

export function useHazardCache(): HazardCache {
  const { hazardCache } = useServices().drive;
  return useStore(hazardCache.store, hazardCache.getCache);
}
