import type { Clock } from '../src/services/clock/Clock';

/** `baseClock` plus an offset that only increases. */
export class AdjustableClock implements Clock {
  constructor(
    private readonly baseClock: Clock,
    public offsetMs = 0
  ) {}

  now(): Date {
    return new Date(this.baseClock.now().getTime() + this.offsetMs);
  }
}
