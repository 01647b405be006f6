import moment from 'moment';
import { CALENDAR_DATE_FORMAT } from '../src/common/dates';

export const DEMO_PHONES = {
  maria: '(773) 555-0142',
  sofia: '(312) 555-0178',
  james: '(773) 555-0119',
  ruth: '(773) 555-0163',
  caseManager: '(312) 555-0126',
  attorney: '(312) 555-0190',
  dayProgram: '(773) 555-0151',
};

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** A row id only has to be unique within its group. */
export function getDemoRowId(index: number): string {
  return `00000000-0000-4000-a000-${String(index + 1).padStart(12, '0')}`;
}

export function addRowIds<const Row extends object>(rows: Row[]): (Row & { id: string })[] {
  return rows.map((row, index) => ({ id: getDemoRowId(index), ...row }));
}
