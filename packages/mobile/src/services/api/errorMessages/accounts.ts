export const accountErrorMessages = {
  code_incorrect: 'That code isn’t right. Check it and try again.',
  code_expired: 'That code no longer works. Send a new one.',
  email_rejected: 'We can’t deliver to that address. Check the spelling.',
  email_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
  invalid_phone_number:
    'Enter the full number. For another country, start with + and its code.',
};
