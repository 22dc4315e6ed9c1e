import { DriverCommentsScreen } from './DriverCommentsScreen';
import { DriverDetailScreen } from './DriverDetailScreen';
import { DriverReviewScreen } from './DriverReviewScreen';
import { MyDriverProfileScreen } from './MyDriverProfileScreen';

export const driverScreens = {
  DriverComments: DriverCommentsScreen,
  DriverDetail: DriverDetailScreen,
  DriverReview: DriverReviewScreen,
  MyDriverProfile: MyDriverProfileScreen,
};
