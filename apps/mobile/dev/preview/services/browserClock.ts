const OFFSET_KEY = 'clockOffsetMs';

export function setClockOffset(offsetMs: number): void {
  localStorage.setItem(OFFSET_KEY, String(offsetMs));
}

/** Follows the development server's adjustable clock. */
export const browserClock = {
  now: (): Date => new Date(Date.now() + Number(localStorage.getItem(OFFSET_KEY))),
};
