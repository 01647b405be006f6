import 'reflect-metadata';
import { randomUUID, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

async function createCertificate(name, issuer, extensions) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2036-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { keys, certificate };
}

/** Generates a certificate chain shaped like Apple's, and signs payloads with it. */
export async function createAppStoreFixture({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
} = {}) {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate('Test Root', null, [authority]);
  const intermediate = await createCertificate('Test Intermediate', root, [
    authority,
    new Extension(intermediateOid, false, ASN1_NULL),
  ]);
  const leaf = await createCertificate('Test Signer', intermediate, [
    new Extension(leafOid, false, ASN1_NULL),
  ]);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  const signPayload = (payload) =>
    new SignJWT({ signedDate: Date.parse('2027-03-01'), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);

  async function signNotification(
    transaction,
    { renewal = {}, notificationUUID = randomUUID() } = {}
  ) {
    const data = {
      bundleId: 'app.kinrelay',
      environment: 'Production',
      signedTransactionInfo: await signPayload(transaction),
      signedRenewalInfo: await signPayload(renewal),
    };
    return signPayload({ notificationUUID, data });
  }

  return {
    rootCertificate: new X509Certificate(root.certificate.toString('pem')),
    signPayload,
    signNotification,
  };
}

/** Builds a Guardian purchase by `user` that lasts until 2028-03-01. */
export function buildStoreTransaction(user, overrides = {}) {
  const transactionId = randomUUID();
  return {
    bundleId: 'app.kinrelay',
    environment: 'Production',
    transactionId,
    originalTransactionId: transactionId,
    productId: 'app.kinrelay.guardian.yearly',
    appAccountToken: user.id,
    expiresDate: Date.parse('2028-03-01'),
    ...overrides,
  };
}
