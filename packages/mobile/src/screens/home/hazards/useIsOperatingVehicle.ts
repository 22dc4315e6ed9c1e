import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';

/** Whether the user is moving at driving speed, other than on a bus trip. */
export function useIsOperatingVehicle(): boolean {
  return useStore(
    useServices().drive.statusStore,
    ({ isMoving, journeyMode }) => isMoving && journeyMode !== 'bus'
  );
}
