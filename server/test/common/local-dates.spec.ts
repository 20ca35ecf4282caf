import {countDaysSince, getNextDayStart} from '../../src/common/local-dates.js';

// In Santiago, 8 September 2024 started at 01:00, which is 04:00 UTC.
describe('a day that starts at 01:00', () => {
  afterEach(() => vi.useRealTimers());

  it('ends at the next midnight', () => {
    expect(getNextDayStart('2024-09-08', 'America/Santiago')).toEqual(new Date('2024-09-09T00:00:00-03:00'));
  });

  it('counts as a whole day of the returns window', () => {
    vi.setSystemTime('2024-10-09T09:00:00-03:00');

    expect(countDaysSince(new Date('2024-09-08T12:00:00-03:00'), 'America/Santiago')).toBe(31);
  });
});
