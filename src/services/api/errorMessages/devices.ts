import type {ErrorMessages} from './types';

export const deviceMessages: ErrorMessages = {};
