import { addMilliseconds, MINUTE_MS } from '@kinrelay/shared/common/dates';
import { and, eq, gt } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies';
import { BadRequestError } from '../../../http/errors';
import { passkeyChallenges } from '../tables';
import { generateToken, hashToken } from '../tokens';

const CHALLENGE_LIFETIME_MS = 10 * MINUTE_MS;

interface PasskeyExpectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

export async function createChallenge({ database, clock }: Dependencies): Promise<string> {
  const challenge = generateToken();
  await database.insert(passkeyChallenges).values({
    challengeHash: hashToken(challenge),
    expiresAt: addMilliseconds(clock.now(), CHALLENGE_LIFETIME_MS),
  });
  return challenge;
}

function readChallenge(clientDataJSON: string): string {
  try {
    return String(JSON.parse(Buffer.from(clientDataJSON, 'base64url').toString()).challenge);
  } catch {
    throw new BadRequestError('passkey_invalid', 'clientDataJSON is not a JSON object');
  }
}

/** Deletes the challenge in `clientDataJSON` and returns what the credential must have signed. */
export async function consumeChallenge(
  { database, clock, settings }: Dependencies,
  clientDataJSON: string
): Promise<PasskeyExpectations> {
  const challenge = readChallenge(clientDataJSON);
  const { rowCount } = await database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challengeHash, hashToken(challenge)),
        gt(passkeyChallenges.expiresAt, clock.now())
      )
    );
  if (rowCount === 0) {
    throw new BadRequestError('passkey_invalid', 'challenge is unknown, used or expired');
  }
  return {
    expectedChallenge: challenge,
    expectedOrigin: settings.passkeyOrigins,
    expectedRPID: settings.passkeyRelyingPartyId,
    requireUserVerification: true,
  };
}
