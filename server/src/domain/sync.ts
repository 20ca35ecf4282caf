/** How far back managers see sales that were charged at an outdated price. */
export const PRICE_DIFFERENCE_DAY_COUNT = 30;
