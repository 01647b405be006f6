import type { CodeTokenResponse } from '@kinrelay/shared/auth/signInSchemas';
import type { Dependencies } from '../../../dependencies';
import { ConflictError } from '../../../http/errors';
import { getUserRow } from '../getUser';
import { sendCode } from './sendCode';

export async function sendSecondCode(
  dependencies: Dependencies,
  userId: string
): Promise<CodeTokenResponse> {
  const { secondEmail } = await getUserRow(dependencies, userId);
  if (!secondEmail) {
    throw new ConflictError('second_email_missing', `userId ${userId} has no secondEmail`);
  }
  return sendCode(dependencies, { purpose: 'second_factor', email: secondEmail, userId });
}
