// Checks that forms run before asking the server. Length and range limits come
// from the generated `fieldLimits`.

type Validator = (text: string) => string | true;

export function requireText(message: string): Validator {
  return text => text.trim() !== '' || message;
}

/** Catches typing slips; the server decides whether the address is valid. */
export const validateEmailAddress: Validator = text =>
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim()) ||
  'Enter an address like name@example.com.';
