// Journeys through the demo region. The server finds their roads.

import type { Coordinates } from '../../src/domain/geometry';
import type { TripMode } from '../../src/services/api/routes';

export interface PresetJourney {
  label: string;
  mode: TripMode;
  origin: Coordinates;
  destination: Coordinates;
}

export const PLACE_D_ARMES = { lat: 43.73245, lng: 7.41962 };
const LARVOTTO = { lat: 43.7459, lng: 7.4337 };

export const PRESET_JOURNEYS: PresetJourney[] = [
  {
    label: 'Drive Boulevard Albert 1er, past the pothole',
    mode: 'drive',
    origin: { lat: 43.732862, lng: 7.422171 },
    destination: { lat: 43.736558, lng: 7.421417 },
  },
  {
    label: 'Drive Place d’Armes to Larvotto',
    mode: 'drive',
    origin: PLACE_D_ARMES,
    destination: LARVOTTO,
  },
  {
    label: 'Drive Larvotto to Fontvieille',
    mode: 'drive',
    origin: LARVOTTO,
    destination: { lat: 43.7275, lng: 7.4165 },
  },
  {
    label: 'Walk Place d’Armes to the Casino',
    mode: 'walk',
    origin: PLACE_D_ARMES,
    destination: { lat: 43.7394, lng: 7.4275 },
  },
];
