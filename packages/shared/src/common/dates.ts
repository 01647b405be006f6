import moment from 'moment-timezone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

export function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}

/** Returns the `YYYY-MM-DD` date that `instant` falls on in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(CALENDAR_DATE_FORMAT);
}

/** Formats a calendar date, or a timestamp in the local time zone, as "March 14, 2027". */
export function formatDate(date: string | Date): string {
  return moment(date).format('MMMM D, YYYY');
}

/** Formats a timestamp in the local time zone as "March 14, 2027 at 9:00 AM". */
export function formatDateTime(timestamp: string | Date): string {
  return moment(timestamp).format('MMMM D, YYYY [at] h:mm A');
}

/** Formats a timestamp as "March 14, 2027 at 9:00 AM CDT", for text that the server writes. */
export function formatZonedDateTime(timestamp: string | Date, timeZone: string): string {
  return moment.tz(timestamp, timeZone).format('MMMM D, YYYY [at] h:mm A z');
}
