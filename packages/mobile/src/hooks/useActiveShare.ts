import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useActiveShare() {
  return useStore(useServices().sharing.store, state => state.activeShare);
}
