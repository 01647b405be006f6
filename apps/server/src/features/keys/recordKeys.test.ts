import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@kinrelay/shared/common/dates';
import { decryptField, encryptField } from '@kinrelay/shared/keys/fieldEncryption';
import { generateRecordKey, unwrapRecordKey } from '@kinrelay/shared/keys/recordKey';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import {
  createMemberFixture,
  createOwnerFixture,
  createSessionFixture,
  listNotificationKinds,
  setSubscriptionFixture,
} from '../../../test/fixtures';
import {
  addKeyPairFixture,
  buildWrappedKeyRequest,
  createRecordKeyFixture,
  deliverRecordKeyFixture,
} from '../../../test/keyFixtures';
import { addItemFixture, fetchRecord } from '../../../test/recordFixtures';
import { runInTransaction } from '../../database/runInTransaction';
import { handoffRules } from '../handoff/tables';
import { handleKeyPairReplaced } from './handleKeyPairReplaced';
import { wrappedKeys } from './tables';

const server = await createTestServer();

async function createCircleFixture(memberOverrides = { role: 'successor' }) {
  const { owner: ownerWithoutKeys, recordId } = await createOwnerFixture(server);
  const owner = await addKeyPairFixture(server, ownerWithoutKeys);
  const memberWithoutKeys = await createMemberFixture(server, recordId, memberOverrides);
  return { owner, recordId, member: await addKeyPairFixture(server, memberWithoutKeys) };
}

async function createDeliveredKeyFixture(memberOverrides) {
  const circle = await createCircleFixture(memberOverrides);
  const recordKey = await createRecordKeyFixture(circle.owner, circle.recordId);
  await deliverRecordKeyFixture(circle.owner, recordKey, circle.member);
  return { ...circle, recordKey };
}

async function getKeyState(user, recordId) {
  return (await fetchRecord(user, recordId)).recordKey;
}

async function unwrapOwnCopy(user, recordId) {
  return unwrapRecordKey({ recordId, ...(await getKeyState(user, recordId)) }, user.privateKey);
}

async function releaseSuccessor({ memberId }) {
  await server.database
    .update(handoffRules)
    .set({ state: 'released' })
    .where(eq(handoffRules.memberId, memberId));
}

async function replaceKeyPair(user) {
  const caller = { userId: user.id, displayName: user.displayName };
  await runInTransaction(server.dependencies, (context) => handleKeyPairReplaced(context, caller));
  return addKeyPairFixture(server, user);
}

function countWrappedKeys(user) {
  return server.database.$count(wrappedKeys, eq(wrappedKeys.userId, user.id));
}

describe('creating the record key', () => {
  it('keeps the key of the first of two racing phones', async () => {
    const { owner, recordId } = await createCircleFixture();
    const candidateKeys = [1, 2].map(() => generateRecordKey({ recordId, keyVersion: 1 }));
    const requests = await Promise.all(
      candidateKeys.map((key) => buildWrappedKeyRequest(key, owner))
    );

    const responses = await Promise.all(
      requests.map((body) => owner.post(`/records/${recordId}/key`, body))
    );

    const statusCodes = responses.map((response) => response.statusCode);
    expect(statusCodes.toSorted()).toEqual([201, 409]);
    expect(await unwrapOwnCopy(owner, recordId)).toEqual(candidateKeys[statusCodes.indexOf(201)]);
  });

  it('refuses a new version while the owner has a copy', async () => {
    const { owner, recordId, recordKey } = await createDeliveredKeyFixture();

    await createRecordKeyFixture(owner, recordId, 2);

    expect(await unwrapOwnCopy(owner, recordId)).toEqual(recordKey);
  });

  it('lists every member as pending after an owner with no copy starts a new version', async () => {
    const { owner, recordId, member } = await createDeliveredKeyFixture();

    await createRecordKeyFixture(await replaceKeyPair(owner), recordId, 2);

    expect(await getKeyState(owner, recordId)).toMatchObject({
      keyVersion: 2,
      holderCount: 1,
      pendingRecipients: [{ userId: member.id, needsConfirmation: false }],
    });
  });
});

describe('delivering the record key', () => {
  it('withholds the copy of an unreleased successor', async () => {
    const { member, recordId } = await createDeliveredKeyFixture();

    const snapshot = await fetchRecord(member, recordId);

    expect(snapshot.members[0].hasRecordKey).toBe(true);
    expect(snapshot.recordKey.wrappedKey).toBeNull();
  });

  it('sends the copy to an unreleased successor who has canReadSensitive', async () => {
    const { member, recordId, recordKey } = await createDeliveredKeyFixture({
      role: 'successor',
      canReadSensitive: true,
    });

    expect(await unwrapOwnCopy(member, recordId)).toEqual(recordKey);
  });

  it('lets a released successor decrypt a field in a new session', async () => {
    const { owner, member, recordId, recordKey } = await createDeliveredKeyFixture();
    const location = { scope: 'coverage', rowId: randomUUID(), fieldKey: 'memberIdEnc' };
    const fields = {
      kind: 'medicaid',
      memberIdEnc: encryptField('0047 1193', recordKey, location),
    };
    await addItemFixture(owner, recordId, 'coverage', fields, location.rowId);
    await releaseSuccessor(member);

    const newSession = await createSessionFixture(server, member);
    const [coverage] = (await fetchRecord(newSession, recordId)).lists.coverage.items;
    const unwrappedKey = await unwrapOwnCopy(newSession, recordId);

    expect(decryptField(coverage.fields.memberIdEnc, unwrappedKey, location)).toBe('0047 1193');
  });

  it('succeeds on a lapsed plan', async () => {
    const { owner, member, recordId } = await createCircleFixture();
    await setSubscriptionFixture(server, owner, { status: 'lapsed' });
    const recordKey = await createRecordKeyFixture(owner, recordId);

    const response = await deliverRecordKeyFixture(owner, recordKey, member);

    expect(response.statusCode).toBe(204);
  });

  it('refuses a recipient without canReadSensitive', async () => {
    const { owner, member, recordId } = await createCircleFixture({ role: 'viewer' });
    const recordKey = await createRecordKeyFixture(owner, recordId);

    const response = await deliverRecordKeyFixture(owner, recordKey, member);

    expect(response.json().code).toBe('key_recipient_not_found');
  });

  it('returns 403 to a holder who is neither the owner nor released', async () => {
    const { owner, member, recordKey } = await createDeliveredKeyFixture({
      canReadSensitive: true,
    });

    const response = await deliverRecordKeyFixture(
      member,
      recordKey,
      await replaceKeyPair(owner),
      true
    );

    expect(response.statusCode).toBe(403);
  });

  it('never replaces an existing copy', async () => {
    const { owner, member, recordId, recordKey } = await createDeliveredKeyFixture();
    await releaseSuccessor(member);

    await deliverRecordKeyFixture(member, generateRecordKey(recordKey), owner, true);

    expect(await unwrapOwnCopy(owner, recordId)).toEqual(recordKey);
  });

  it('deletes the copy of a revoked member', async () => {
    const { owner, member, recordId } = await createDeliveredKeyFixture();

    await owner.delete(`/records/${recordId}/members/${member.memberId}`);

    expect(await countWrappedKeys(member)).toBe(0);
  });

  it('deletes the copy of a member who loses canReadSensitive', async () => {
    const { owner, member, recordId } = await createDeliveredKeyFixture({ canReadSensitive: true });

    await owner.put(`/records/${recordId}/members/${member.memberId}`, { role: 'viewer' });

    expect(await countWrappedKeys(member)).toBe(0);
  });
});

describe('after a key pair is replaced', () => {
  it('asks the owner to confirm', async () => {
    const { owner, member, recordId } = await createDeliveredKeyFixture();

    await replaceKeyPair(member);

    expect(await listNotificationKinds(server, owner)).toEqual(['key_confirmation_requested']);
    expect((await getKeyState(owner, recordId)).pendingRecipients).toMatchObject([
      { userId: member.id, needsConfirmation: true },
    ]);
  });

  it('refuses an unconfirmed delivery', async () => {
    const { owner, member, recordKey } = await createDeliveredKeyFixture();

    const response = await deliverRecordKeyFixture(owner, recordKey, await replaceKeyPair(member));

    expect(response.json().code).toBe('key_confirmation_required');
  });

  it('refuses a copy wrapped to the previous public key', async () => {
    const { owner, member, recordKey } = await createDeliveredKeyFixture();
    await replaceKeyPair(member);

    const response = await deliverRecordKeyFixture(owner, recordKey, member, true);

    expect(response.json().code).toBe('public_key_changed');
  });

  it('lets a released successor return the key to the owner', async () => {
    const { owner, member, recordId, recordKey } = await createDeliveredKeyFixture();
    await releaseSuccessor(member);
    const ownerWithNewKeys = await replaceKeyPair(owner);

    await deliverRecordKeyFixture(member, recordKey, ownerWithNewKeys, true);

    expect(await unwrapOwnCopy(ownerWithNewKeys, recordId)).toEqual(recordKey);
  });
});

describe('when the owner never reopens the app', () => {
  it('reminds the owner after one day and then weekly', async () => {
    const { owner } = await createCircleFixture();
    const reminderCounts = [];

    for (const elapsedDays of [0.5, 0.5, 6, 1]) {
      await server.advanceClock(elapsedDays * DAY_MS);
      await server.runJobs();
      const kinds = await listNotificationKinds(server, owner);
      reminderCounts.push(kinds.filter((kind) => kind === 'record_key_pending').length);
    }

    expect(reminderCounts).toEqual([0, 1, 1, 2]);
  });

  it('tells the successor that their key is missing', async () => {
    const { member, recordId } = await createCircleFixture();

    const snapshot = await fetchRecord(member, recordId);

    expect(snapshot.members[0].hasRecordKey).toBe(false);
  });

  it('sends no reminder once the key is delivered', async () => {
    const { owner } = await createDeliveredKeyFixture();

    await server.advanceClock(2 * DAY_MS);
    await server.runJobs();

    expect(await listNotificationKinds(server, owner)).not.toContain('record_key_pending');
  });
});
