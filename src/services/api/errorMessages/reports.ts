import type {ErrorMessages} from './types';

export const reportMessages: ErrorMessages = {};
