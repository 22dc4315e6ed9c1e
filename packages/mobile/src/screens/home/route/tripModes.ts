import type { LucideIcon } from 'lucide-react-native';
import Bus from 'lucide-react-native/icons/bus';
import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import type { TripMode } from '../../../services/api/routes';

export const TRIP_MODES: Record<TripMode, { label: string; icon: LucideIcon }> =
  {
    drive: { label: 'Drive', icon: CarFront },
    bus: { label: 'Bus', icon: Bus },
    walk: { label: 'Walk', icon: Footprints },
  };

export const TRIP_MODE_NAMES = Object.keys(TRIP_MODES) as TripMode[];

export const BUS_ESTIMATE_NOTE =
  'Bus times are a road estimate, without timetables or waiting.';
