import { hash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../database/getOnlyRow';
import { runInTransaction } from '../../database/runInTransaction';
import type { Dependencies } from '../../dependencies';
import { BadRequestError, ConflictError } from '../../http/errors';
import { users } from '../auth/tables';
import type { RecordAccess } from '../records/resolveRecordAccess';
import { auditMemberEvent, notifyOwner } from './circleEvents';
import { lockOwnMembership } from './lockOwnMembership';
import { updateMemberRow } from './memberQueries';

const CHALLENGE_SECRET_BYTES = 32;

/** Returns a secret encrypted to the caller's public key, for `confirmSuccessor`. */
export async function createKeyChallenge(
  dependencies: Dependencies,
  access: RecordAccess
): Promise<string> {
  const { encryptKeyChallenge } = await import('@kinrelay/shared/keys/keyChallenge');
  const { publicKey } = await dependencies.database
    .select({ publicKey: users.publicKey })
    .from(users)
    .where(eq(users.id, access.caller.userId))
    .then(getOnlyRow);
  const secret = randomBytes(CHALLENGE_SECRET_BYTES).toString('base64url');
  const challenge = await encryptKeyChallenge(secret, publicKey ?? '').catch(() => {
    throw new ConflictError('key_proof_invalid', 'publicKey of the caller is not an X25519 key');
  });

  await runInTransaction(dependencies, async (context) => {
    const member = await lockOwnMembership(context, access);
    await updateMemberRow(context, member, { keyChallengeHash: hash('sha256', secret) });
  });
  return challenge;
}

/** Records that the successor is willing. `secret` proves that they still hold their private key. */
export async function confirmSuccessor(
  dependencies: Dependencies,
  access: RecordAccess,
  secret: string
): Promise<void> {
  await runInTransaction(dependencies, async (context) => {
    const member = await lockOwnMembership(context, access);
    if (member.keyChallengeHash !== hash('sha256', secret)) {
      throw new BadRequestError('key_proof_invalid', 'secret does not match the latest challenge');
    }

    await updateMemberRow(context, member, {
      confirmedAt: context.now,
      confirmationRequestedAt: null,
      keyChallengeHash: null,
    });
    await auditMemberEvent(context, member, { actor: access.caller, action: 'member.confirmed' });
    await notifyOwner(context, member, {
      kind: 'successor_confirmed',
      title: `${member.name} is still ready to step in for ${member.record.name}`,
      paragraphs: ['They are willing, can sign in and have their personal key.'],
    });
  });
}
