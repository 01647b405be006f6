import type { Dependencies } from '../../dependencies';

const GENERAL_LIMIT_FRACTION = 0.01;

/** For a route on which anyone can make the server send an e-mail or store a row. */
export function getStrictRateLimit({ settings }: Dependencies): { max: number } {
  return { max: Math.ceil(settings.maxRequestsPerMinute * GENERAL_LIMIT_FRACTION) };
}
