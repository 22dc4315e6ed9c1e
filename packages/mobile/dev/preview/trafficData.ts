import { ObservableValue } from '../fakes/ObservableValue';

/** Traffic comes from Mapbox, which only the phone draws. True shows its legend alone. */
export const hasTrafficData = new ObservableValue(false);
