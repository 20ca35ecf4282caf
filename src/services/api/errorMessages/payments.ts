import type {ErrorMessages} from './types';

export const paymentMessages: ErrorMessages = {};
