import { MyBookingsScreen } from './MyBookingsScreen';
import { OperatorInboxScreen } from './OperatorInboxScreen';

export const tourScreens = {
  MyBookings: MyBookingsScreen,
  OperatorInbox: OperatorInboxScreen,
};
