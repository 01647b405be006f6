import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { members } from './tables';

/** SQL condition: the membership is accepted, not revoked and not past its end date. */
export function isMemberActive(now: Date | Placeholder): SQL {
  return sql`(${members.state} = 'active' AND (${members.endsAt} IS NULL OR ${members.endsAt} > ${now}))`;
}
