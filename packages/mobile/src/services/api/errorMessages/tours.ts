export const tourErrorMessages = {
  tour_unavailable: 'This tour is no longer offered.',
  own_tour: 'You can’t book your own tour.',
  not_enough_seats: 'There aren’t enough seats left on that date.',
  party_too_large: 'Your party is larger than this tour’s seats.',
  date_in_past: 'That date has passed. Choose a later one.',
  date_not_offered: 'The tour no longer runs on that date. Choose another.',
  booking_status_changed: 'This booking has just changed. Check its status.',
  date_has_bookings: 'A date with accepted bookings can’t be removed.',
  seats_below_reserved: 'You’ve already accepted more people than that.',
};
