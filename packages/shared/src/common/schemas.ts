import moment from 'moment-timezone';
import { z } from 'zod';

export const MAX_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 20_000;

export const idSchema = z.uuid().lowercase();

export const timestampSchema = z.iso.datetime();

/** A `YYYY-MM-DD` string. It stays a string from the database to the screen. */
export const calendarDateSchema = z.iso
  .date('Enter a real date.')
  .regex(/^(19|20|21)/, 'Enter a year between 1900 and 2199.');

export const timeZoneSchema = z
  .string()
  .refine((name) => moment.tz.names().includes(name), 'Choose a time zone from the list.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .regex(z.regexes.email, 'Enter an e-mail address like name@example.com.');

/** Accepts any text up to `maxLength` except U+0000, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`)
    .refine((text) => !text.includes('\0'), 'This text has a character that cannot be saved.');
}

export function createDayCountSchema(minDays: number, maxDays: number): z.ZodInt {
  const message = `Enter a whole number of days from ${minDays} to ${maxDays}.`;
  return z.int(message).min(minDays, message).max(maxDays, message);
}

/** The `nextCursor` of the previous page, in a list that is ordered by a sequence number. */
export const sequenceCursorSchema = z.coerce.number().int().positive().optional();

export const recordParamsSchema = z.object({ recordId: idSchema });

export const idempotencyHeadersSchema = z.looseObject({ 'idempotency-key': idSchema });
