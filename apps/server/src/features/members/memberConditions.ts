import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { isMemberActive } from './isMemberActive';
import { members } from './tables';

/** SQL condition: the member is invited or active, and not past the end date. */
export function isMemberCurrent(now: Date | Placeholder): SQL {
  return sql`(${members.state} <> 'revoked' AND (${members.endsAt} IS NULL OR ${members.endsAt} > ${now}))`;
}

export function isActiveSuccessor(now: Date): SQL {
  return sql`(${members.role} = 'successor' AND ${isMemberActive(now)})`;
}
