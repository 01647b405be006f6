import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()]);

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions.some((extension) => extension.extnID === oid);
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, timeMs: number): boolean {
  return Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo);
}

/** Returns the payload of `jws` when its chain ends at `root`. The root in the header is ignored. */
export async function verifyAppStoreSignature(
  jws: string,
  root: X509Certificate
): Promise<unknown> {
  const [leaf, intermediate] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  if (!isIssuedBy(leaf, intermediate) || !isIssuedBy(intermediate, root)) {
    throw new Error('x5c does not chain to the configured root certificate');
  }
  if (
    !hasExtension(leaf, RECEIPT_SIGNING_OID) ||
    !hasExtension(intermediate, DEVELOPER_RELATIONS_OID)
  ) {
    throw new Error('x5c lacks the App Store certificate extensions');
  }
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });

  const payload = decodeJwt(jws);
  const signedDate = z.number().parse(payload.signedDate);
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error(`x5c was not valid at signedDate ${signedDate}`);
  }
  return payload;
}
