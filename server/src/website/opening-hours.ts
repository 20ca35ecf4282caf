import type {Moment} from 'moment';
import {WEEKDAY_NAMES, type OpeningHours} from '../domain/website.js';

function formatTime(time: string): string {
  return time.replace(/^0/, '');
}

function formatHours({opens, closes}: OpeningHours): string {
  return `${formatTime(opens)} – ${formatTime(closes)}`;
}

function findHours(openingHours: OpeningHours[], weekday: number): OpeningHours | undefined {
  return openingHours.find(hours => hours.weekday === weekday);
}

/** Returns a row per day of the week, or none if the shop has given no hours. `now` is in the shop's time zone. */
export function listOpeningDays(openingHours: OpeningHours[], now: Moment) {
  if (openingHours.length === 0) return [];
  return WEEKDAY_NAMES.map((name, index) => {
    const hours = findHours(openingHours, index + 1);
    return {name, hours: hours ? formatHours(hours) : 'Closed', isToday: now.isoWeekday() === index + 1};
  });
}

/** Returns today's hours or, once the shop has closed, when it next opens. `now` is in the shop's time zone. */
export function describeNextOpening(openingHours: OpeningHours[], now: Moment): string | null {
  const todayHours = findHours(openingHours, now.isoWeekday());
  if (todayHours && now.format('HH:mm') < todayHours.closes) return `Open today ${formatHours(todayHours)}`;
  for (let dayOffset = 1; dayOffset <= WEEKDAY_NAMES.length; dayOffset++) {
    const day = now.clone().add(dayOffset, 'days');
    const hours = findHours(openingHours, day.isoWeekday());
    if (hours) return `Open ${dayOffset === 1 ? 'tomorrow' : day.format('dddd')} ${formatHours(hours)}`;
  }
  return null;
}
