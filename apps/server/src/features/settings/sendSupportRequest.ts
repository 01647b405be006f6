import type { Dependencies } from '../../dependencies';
import { ServiceUnavailableError } from '../../http/errors';
import type { Caller } from '../auth/authenticateSession';
import { getSubscription } from '../billing/getPlanOverview';

/** E-mails the operator. A request from a current Guardian plan is marked as priority. */
export async function sendSupportRequest(
  dependencies: Dependencies,
  caller: Caller,
  message: string
): Promise<void> {
  const { mailer, settings } = dependencies;
  const subscription = await getSubscription(dependencies, caller.userId);
  const isPriority = subscription?.plan === 'guardian' && subscription.status !== 'lapsed';

  const outcome = await mailer
    .sendMail({
      to: settings.supportEmail,
      replyTo: caller.email,
      subject: `${isPriority ? '[Priority] ' : ''}Support request from ${caller.displayName}`,
      paragraphs: [message, `Account: ${caller.email}`],
    })
    .catch(() => 'failed');
  if (outcome !== 'accepted') {
    throw new ServiceUnavailableError(
      'support_unreachable',
      `Mail to SUPPORT_EMAIL ended as "${outcome}"`
    );
  }
}
