import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import type { GuidanceStoreState } from '../../../stores/guidance';

/** `progress` changes on every fix, so select it only in the readout that shows it. */
export function useGuidance<Value>(
  selectValue: (state: GuidanceStoreState) => Value
): Value {
  return useStore(useServices().guidance.store, selectValue);
}
