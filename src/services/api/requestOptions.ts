/** For `initiate`: asks the server, and leaves no subscription behind. */
export const UNCACHED = {subscribe: false, forceRefetch: true} as const;
