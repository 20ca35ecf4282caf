import type {ErrorMessages} from './types';

export const customerMessages: ErrorMessages = {};
