import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type CodeTokenResponse,
} from '@kinrelay/shared/auth/signInSchemas';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/runInTransaction';
import type { Dependencies } from '../../../dependencies';
import { BadRequestError, ServiceUnavailableError } from '../../../http/errors';
import type { MailMessage } from '../../../services/mail/Mailer';
import { oneTimeCodes, type CodePurpose } from '../tables';
import { generateToken, hashToken } from '../tokens';
import {
  assertBelowFailureLimit,
  assertBelowSendLimit,
  lockCodeAddress,
  type CodeRecipient,
} from './codeLimits';
import { hashCode } from './hashCode';

const IGNORE_ADVICE = 'If you did not ask for it, you can ignore this e-mail.';

const MAIL_TEXT: Record<CodePurpose, { subject: string; goal: string; advice: string }> = {
  sign_in: { subject: 'Your Kinrelay sign-in code', goal: 'sign in', advice: IGNORE_ADVICE },
  second_factor: {
    subject: 'Your second Kinrelay code',
    goal: 'confirm that it is you',
    advice:
      'If you did not ask for it, someone may have your phone or your other mailbox. Change that mailbox’s password, and check your phones in Kinrelay under Settings.',
  },
  new_email: {
    subject: 'Confirm your new Kinrelay address',
    goal: 'make this your sign-in address',
    advice: IGNORE_ADVICE,
  },
  new_second_email: {
    subject: 'Confirm your second Kinrelay address',
    goal: 'make this your second address',
    advice: IGNORE_ADVICE,
  },
};

function createCodeMessage({ purpose, email }: CodeRecipient, code: string): MailMessage {
  const { subject, goal, advice } = MAIL_TEXT[purpose];
  const instruction = `Enter the code below in Kinrelay to ${goal}. It works for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`;
  return { to: email, subject, paragraphs: [instruction, advice], code };
}

/** Sends within the request, not from a job, so that the code is never stored in a readable form. */
export async function sendCode(
  dependencies: Dependencies,
  recipient: CodeRecipient & { userId: string | null }
): Promise<CodeTokenResponse> {
  const { database, mailer, logger } = dependencies;
  const codeToken = generateToken();
  const tokenHash = hashToken(codeToken);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  await runInTransaction(dependencies, async (context) => {
    await lockCodeAddress(context, recipient.email);
    await assertBelowSendLimit(context, recipient);
    await assertBelowFailureLimit(context, recipient);
    await context.database.insert(oneTimeCodes).values({
      ...recipient,
      tokenHash,
      codeHash: hashCode({ codeToken, code }),
      createdAt: context.now,
    });
  });

  const outcome = await mailer
    .sendMail(createCodeMessage(recipient, code))
    .catch(async (error: unknown) => {
      logger.warn({ err: error, purpose: recipient.purpose }, 'Sending a one-time code failed');
      // Retries during a mail outage must not use up the send limit.
      await database.delete(oneTimeCodes).where(eq(oneTimeCodes.tokenHash, tokenHash));
      throw new ServiceUnavailableError('mail_unavailable', 'The mail server failed temporarily');
    });
  if (outcome === 'refused') {
    throw new BadRequestError('mail_refused', 'The mail server permanently refused email');
  }
  return { codeToken };
}
