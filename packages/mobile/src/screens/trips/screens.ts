import { TripDetailScreen } from './TripDetailScreen';

export const tripScreens = {
  TripDetail: TripDetailScreen,
};
