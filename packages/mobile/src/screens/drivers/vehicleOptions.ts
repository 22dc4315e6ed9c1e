import { VEHICLE_LABELS, type VehicleType } from '../../domain/driver';

export const VEHICLE_OPTIONS = Object.entries(VEHICLE_LABELS).map(
  ([value, label]) => ({ value: value as VehicleType, label })
);
