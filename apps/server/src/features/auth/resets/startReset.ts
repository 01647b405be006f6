import { RESET_DELAY_HOURS, type ResetStatus } from '@kinrelay/shared/auth/signInSchemas';
import { addMilliseconds, formatZonedDateTime, HOUR_MS } from '@kinrelay/shared/common/dates';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../../database/getOnlyRow';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { factorResets, users } from '../tables';
import { enqueueResetNotice, notifyResetContacts } from './resetContacts';
import { findResetStatus, getResetStatus } from './resetStatus';

/** A second request returns the waiting reset and changes nothing. */
export function startReset(dependencies: Dependencies, userId: string): Promise<ResetStatus> {
  return runInTransaction(dependencies, async (context) => {
    const { database, now } = context;
    const { displayName, timeZone } = await database
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update')
      .then(getOnlyRow);
    const existingStatus = await findResetStatus(context, userId);
    if (existingStatus) {
      return existingStatus;
    }

    const completesAt = addMilliseconds(now, RESET_DELAY_HOURS * HOUR_MS);
    const deadline = formatZonedDateTime(completesAt, timeZone);
    const warningId = await enqueueResetNotice(context, userId, {
      kind: 'reset_started',
      title: 'Someone asked to reset your sign-in',
      paragraphs: [
        `On ${deadline}, your passkeys, second address and recovery key stop working. Whoever can read your sign-in mailbox can then open your account.`,
        'If this was not you, cancel the reset in Kinrelay before then, and change that mailbox’s password.',
      ],
    });
    await notifyResetContacts(context, userId, {
      kind: 'reset_started',
      title: `Someone asked to reset ${displayName}’s sign-in`,
      paragraphs: [
        `Please call ${displayName} and ask whether it was them. If it was not, cancel the reset in Kinrelay before ${deadline}.`,
      ],
    });
    const reset = await database
      .insert(factorResets)
      .values({ userId, completesAt, warningId })
      .returning()
      .then(getOnlyRow);
    return getResetStatus(context, reset);
  });
}
