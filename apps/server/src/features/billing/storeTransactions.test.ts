import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildStoreTransaction, createAppStoreFixture } from '../../../test/appStoreFixtures';
import { createTestServer } from '../../../test/createTestServer';
import { createUserFixture } from '../../../test/fixtures';
import { AppStoreReceiptVerifier } from '../../services/receiptVerifier/AppStoreReceiptVerifier';

const REFUND = { revocationDate: Date.parse('2027-03-02'), signedDate: Date.parse('2027-03-02') };

const appStore = await createAppStoreFixture();
const server = await createTestServer({
  receiptVerifier: new AppStoreReceiptVerifier(appStore.rootCertificate, ['Production']),
});

async function postReceipt(user, transaction, signer = appStore) {
  return user.post('/billing/receipts', { receipt: await signer.signPayload(transaction) });
}

async function postNotification(transaction, options, signer = appStore) {
  const signedPayload = await signer.signNotification(transaction, options);
  return server.createClient().post('/billing/app-store-notifications', { signedPayload });
}

async function getSubscription(user) {
  return (await user.get('/billing/plan')).json().subscription;
}

describe('POST /billing/receipts', () => {
  it('sets the plan from a valid receipt', async () => {
    const user = await createUserFixture(server);

    await postReceipt(user, buildStoreTransaction(user));

    expect(await getSubscription(user)).toEqual({
      plan: 'guardian',
      status: 'active',
      expiresAt: '2028-03-01T00:00:00.000Z',
      storeProductId: 'app.kinrelay.guardian.yearly',
    });
  });

  it('adds no time when a receipt is sent twice', async () => {
    const user = await createUserFixture(server);
    const transaction = buildStoreTransaction(user);
    await postReceipt(user, transaction);

    await postReceipt(user, transaction);

    expect((await getSubscription(user)).expiresAt).toBe('2028-03-01T00:00:00.000Z');
  });

  it.each([
    ['another app', { bundleId: 'app.other' }, 'receipt_invalid'],
    ['the sandbox', { environment: 'Sandbox' }, 'receipt_invalid'],
    ['an unknown product', { productId: 'app.kinrelay.other' }, 'receipt_invalid'],
    [
      'a date outside the certificate validity',
      { signedDate: Date.parse('2025-01-01') },
      'receipt_invalid',
    ],
    ['an ended period', { expiresDate: Date.parse('2027-02-01') }, 'receipt_expired'],
    ['a refunded purchase', REFUND, 'receipt_refunded'],
    ['no account', { appAccountToken: undefined }, 'receipt_wrong_account'],
  ])('grants nothing for a receipt of %s', async (_description, overrides, expectedCode) => {
    const user = await createUserFixture(server);

    const response = await postReceipt(user, buildStoreTransaction(user, overrides));

    expect(response.json().code).toBe(expectedCode);
    expect((await getSubscription(user))?.status).not.toBe('active');
  });

  it('refuses a receipt signed under another root', async () => {
    const user = await createUserFixture(server);

    const response = await postReceipt(
      user,
      buildStoreTransaction(user),
      await createAppStoreFixture()
    );

    expect(response.json().code).toBe('receipt_invalid');
  });

  it('refuses a payload that was changed after signing', async () => {
    const user = await createUserFixture(server);
    const [header, , signature] = (await appStore.signPayload(buildStoreTransaction(user))).split(
      '.'
    );
    const [, otherPayload] = (await appStore.signPayload(buildStoreTransaction(user))).split('.');

    const response = await user.post('/billing/receipts', {
      receipt: `${header}.${otherPayload}.${signature}`,
    });

    expect(response.json().code).toBe('receipt_invalid');
  });

  it('refuses a receipt of the development store', async () => {
    const user = await createUserFixture(server);
    const receipt = JSON.stringify({
      productId: 'app.kinrelay.guardian.yearly',
      accountToken: user.id,
      purchasedAt: '2027-03-01',
    });

    const response = await user.post('/billing/receipts', { receipt });

    expect(response.json().code).toBe('receipt_invalid');
  });

  it('refuses the receipt of another account', async () => {
    const [buyer, otherUser] = [await createUserFixture(server), await createUserFixture(server)];

    const response = await postReceipt(otherUser, buildStoreTransaction(buyer));

    expect(response.json().code).toBe('receipt_wrong_account');
  });

  it('keeps an originalTransactionId bound to its first owner', async () => {
    const [buyer, otherUser] = [await createUserFixture(server), await createUserFixture(server)];
    await postReceipt(buyer, buildStoreTransaction(buyer, { originalTransactionId: '1001' }));

    const response = await postReceipt(
      otherUser,
      buildStoreTransaction(otherUser, { originalTransactionId: '1001' })
    );

    expect(response.json().code).toBe('receipt_wrong_account');
  });

  it('refuses a receipt that is replayed after its refund', async () => {
    const user = await createUserFixture(server);
    const transaction = buildStoreTransaction(user);
    await postNotification({ ...transaction, ...REFUND });

    const response = await postReceipt(user, transaction);

    expect(response.json().code).toBe('receipt_refunded');
  });
});

describe('POST /billing/app-store-notifications', () => {
  it('extends the plan on a renewal', async () => {
    const user = await createUserFixture(server);
    const transaction = buildStoreTransaction(user);
    await postReceipt(user, transaction);

    await postNotification({
      ...transaction,
      transactionId: randomUUID(),
      expiresDate: Date.parse('2029-03-01'),
    });

    expect((await getSubscription(user)).expiresAt).toBe('2029-03-01T00:00:00.000Z');
  });

  it('removes the plan on a refund', async () => {
    const user = await createUserFixture(server);
    const transaction = buildStoreTransaction(user);
    await postReceipt(user, transaction);

    await postNotification({ ...transaction, ...REFUND });

    expect(await getSubscription(user)).toBeNull();
  });

  it('keeps the plan through a billing grace period', async () => {
    const user = await createUserFixture(server);
    const transaction = buildStoreTransaction(user, { expiresDate: Date.parse('2027-02-28') });

    await postNotification(transaction, {
      renewal: { gracePeriodExpiresDate: Date.parse('2027-03-16') },
    });

    expect(await getSubscription(user)).toMatchObject({
      status: 'grace',
      expiresAt: '2027-03-16T00:00:00.000Z',
    });
  });

  it('ignores a repeated notificationUUID', async () => {
    const user = await createUserFixture(server);
    const transaction = buildStoreTransaction(user);
    const notificationUUID = randomUUID();
    await postNotification(transaction, { notificationUUID });

    await postNotification({ ...transaction, ...REFUND }, { notificationUUID });

    expect((await getSubscription(user)).status).toBe('active');
  });

  it('returns 400 for a notification signed under another root', async () => {
    const user = await createUserFixture(server);

    const response = await postNotification(
      buildStoreTransaction(user),
      {},
      await createAppStoreFixture()
    );

    expect(response.statusCode).toBe(400);
  });
});

it.each(['leafOid', 'intermediateOid'])('refuses a chain with a wrong %s', async (optionName) => {
  const { rootCertificate, signPayload } = await createAppStoreFixture({ [optionName]: '1.2.3.4' });
  const verifier = new AppStoreReceiptVerifier(rootCertificate, ['Production']);

  const verification = verifier.verifyReceipt(
    await signPayload(buildStoreTransaction({ id: randomUUID() }))
  );

  await expect(verification).rejects.toThrow('x5c lacks the App Store certificate extensions');
});
