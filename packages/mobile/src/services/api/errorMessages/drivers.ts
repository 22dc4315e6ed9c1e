export const driverErrorMessages = {
  no_driver_profile: 'Create your driver profile first.',
  own_profile: 'You can’t rate or upvote your own profile.',
  profile_has_tours: 'Withdraw your tours before you delete your profile.',
  profile_hidden: 'A profile can’t be deleted while it’s hidden.',
  photo_invalid: 'That file isn’t a photo. Choose a JPEG, PNG or WebP picture.',
  photo_too_large: 'That photo is too large. Choose a smaller one.',
  photo_too_many_pixels:
    'That photo has too many pixels. Choose a smaller one.',
};
