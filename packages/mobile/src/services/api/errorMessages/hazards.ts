export const hazardErrorMessages = {
  hazard_not_found: 'This hazard is no longer on the map.',
  hazard_not_active:
    'This hazard has expired. If it’s still there, report it again.',
  hazard_limit_reached:
    'You’ve reported a lot of hazards today. Try again later.',
  note_limit_reached: 'You’ve added a lot of notes today. Try again later.',
  vote_limit_reached:
    'You’ve answered for a lot of hazards in the last hour. Try again later.',
  report_limit_reached: 'You’ve sent a lot of reports today. Try again later.',
  target_not_found: 'This has already been removed.',
  moderator_required: 'Only moderators can review reports.',
  case_not_found: 'This item no longer exists.',
  already_decided: 'Another moderator has already decided this.',
};
