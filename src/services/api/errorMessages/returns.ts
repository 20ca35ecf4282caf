import type {ErrorMessages} from './types';

export const returnMessages: ErrorMessages = {};
