import type {ErrorMessages} from './types';

export const importMessages: ErrorMessages = {};
