import type {ErrorMessages} from './types';

export const orderingMessages: ErrorMessages = {};
