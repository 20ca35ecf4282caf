import type {ErrorMessages} from './types';

export const staffMessages: ErrorMessages = {
  APPROVAL_REQUIRED: 'A manager needs to approve this.',
  BASKET_ALREADY_RESUMED: 'Another till has already resumed that basket.',
  DUPLICATE_STAFF_EMAIL: 'Someone already has this address. They may be deactivated.',
  INVALID_IMAGE: 'That file isn’t a picture we can use. Choose a JPEG, PNG or WebP.',
  INVALID_PIN: 'That PIN isn’t right. Try again.',
  LAST_OWNER: 'The shop needs an owner. Make someone else an owner first.',
  OWNER_REQUIRED: 'Only an owner can change an owner or a manager.',
  PIN_LOCKED: 'Too many wrong PINs. Try again in 15 minutes.',
  PIN_NOT_SET: 'No PIN has been set for this person yet.',
};
