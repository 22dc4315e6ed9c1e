import { MAX_CONTACT_COUNT } from '../../../domain/contacts';

export const contactErrorMessages = {
  contact_address_required: 'Enter a phone number or an e-mail address.',
  contact_limit_reached: `You can have up to ${MAX_CONTACT_COUNT} contacts. Delete one to add another.`,
};
