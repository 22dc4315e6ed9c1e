export const tripErrorMessages = {
  arrival_before_departure: 'Choose an arrival that is after you leave.',
  trip_already_active: 'You’re already on a trip. Check in or cancel it first.',
  trip_already_alerted:
    'The alert to your contacts has already started. Check in to tell them you’re safe.',
  trip_ended: 'This trip has already ended.',
  trip_not_started: 'This trip hasn’t started.',
  unknown_contact: 'One of those contacts was removed. Choose again.',
  unknown_driver: 'That driver is no longer listed. Choose another, or none.',
};
