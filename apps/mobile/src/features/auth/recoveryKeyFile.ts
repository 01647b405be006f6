import { formatDate } from '@kinrelay/shared/common/dates';
import { shareTextFile } from '@/services/exportFiles';
import { getServices } from '@/services/Services';

export function shareRecoveryKeyFile(email: string, recoveryKey: string): Promise<void> {
  const paragraphs = [
    `Kinrelay recovery key\nFor ${email}\nMade on ${formatDate(getServices().clock.now())}`,
    recoveryKey,
    'On a new phone, open Kinrelay, enter your e-mail address and the code we send you, then choose "Use my recovery key".',
    'Keep this with your important papers, not in your e-mail. Kinrelay has no copy and will never ask you for it.',
  ];
  return shareTextFile(`${paragraphs.join('\n\n')}\n`, {
    fileName: 'Kinrelay recovery key.txt',
    mime: 'text/plain',
  });
}
