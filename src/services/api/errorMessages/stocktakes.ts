import type {ErrorMessages} from './types';

export const stocktakeMessages: ErrorMessages = {
  STOCKTAKE_ALREADY_OPEN: 'That is being counted already. Open it from the list to join in.',
  STOCKTAKE_CLOSED: 'This stocktake has already been posted or cancelled.',
};
