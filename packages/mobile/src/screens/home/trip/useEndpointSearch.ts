import { useServices } from '../../../context/ServicesContext';
import type { TripForm } from './useTripForm';

export type EndpointSearch = ReturnType<typeof useEndpointSearch>;

/** Opens the place search above Plan trip, for either end of the trip. */
export function useEndpointSearch({ setOrigin, setDestination }: TripForm) {
  const { openSheet } = useServices().homeSheet;
  return {
    chooseOrigin: () =>
      openSheet({
        kind: 'placeSearch',
        title: 'Where from?',
        offersCurrentLocation: true,
        onSelect: setOrigin,
      }),
    chooseDestination: () =>
      openSheet({
        kind: 'placeSearch',
        title: 'Where to?',
        onSelect: setDestination,
      }),
  };
}
