import type {ErrorMessages} from './types';

export const onlineMessages: ErrorMessages = {};
