import type { TransactionContext } from '../../database/runInTransaction';
import { enqueueNotification } from '../notifications/enqueueNotification';
import type { UserRow } from './tables';

interface SecurityChange {
  kind: string;
  title: string;
  description: string;
}

/** Notifies the addresses that the user has now. The steps of enrolment are not reported. */
export async function notifySecurityChange(
  context: TransactionContext,
  user: Pick<UserRow, 'id' | 'mfaEnrolled'>,
  { kind, title, description }: SecurityChange
): Promise<void> {
  if (!user.mfaEnrolled) {
    return;
  }
  await enqueueNotification(context, {
    recipient: { userId: user.id },
    category: 'security',
    kind,
    title,
    paragraphs: [
      description,
      'If this was you, there is nothing to do. If not, open Sign-in and security in Kinrelay, sign out any phone you do not know, and make a new recovery key.',
    ],
    linkPath: 'security',
  });
}
