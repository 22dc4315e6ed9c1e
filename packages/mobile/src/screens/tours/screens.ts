import { BookTourScreen } from './BookTourScreen';
import { MyBookingsScreen } from './MyBookingsScreen';
import { MyToursScreen } from './MyToursScreen';
import { OperatorInboxScreen } from './OperatorInboxScreen';
import { TourDetailScreen } from './TourDetailScreen';
import { TourEditorScreen } from './TourEditorScreen';

export const tourScreens = {
  BookTour: BookTourScreen,
  MyBookings: MyBookingsScreen,
  MyTours: MyToursScreen,
  OperatorInbox: OperatorInboxScreen,
  TourDetail: TourDetailScreen,
  TourEditor: TourEditorScreen,
};
