import { DriverDetailScreen } from './DriverDetailScreen';
import { MyDriverProfileScreen } from './MyDriverProfileScreen';

export const driverScreens = {
  DriverDetail: DriverDetailScreen,
  MyDriverProfile: MyDriverProfileScreen,
};
