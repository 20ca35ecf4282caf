import type {ErrorMessages} from './types';

export const staffMessages: ErrorMessages = {};
