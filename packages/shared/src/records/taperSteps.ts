import type { ScopeValues } from './scopeFields';

export type TaperStep = NonNullable<ScopeValues<'medications'>['taperSteps']>[number];

/** `date` is `YYYY-MM-DD` in the record's time zone. */
export function isStepOnDate({ startsOn, endsOn }: TaperStep, date: string): boolean {
  return Boolean(startsOn && endsOn && startsOn <= date && date <= endsOn);
}
