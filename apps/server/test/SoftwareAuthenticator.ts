import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredential: 0x40 };

/** One ES256 passkey. Like a synced passkey, it always reports counter 0. */
export class SoftwareAuthenticator {
  origin = 'http://localhost:5173';
  isUserVerified = true;
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  createAttestation({ challenge, rp }) {
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    // COSE labels: key type EC2, algorithm ES256, curve P-256, and the two coordinates.
    const coseKey = new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const aaguid = Buffer.alloc(16);
    const authData = Buffer.concat([
      this.createAuthenticatorData(rp.id, FLAGS.attestedCredential),
      aaguid,
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    return this.encodeCredential({
      clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin: this.origin }),
      attestationObject: isoCBOR.encode(
        new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }))
      ),
    });
  }

  createAssertion({ challenge, rpId }) {
    const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin: this.origin });
    const authenticatorData = this.createAuthenticatorData(rpId);
    const signedData = Buffer.concat([authenticatorData, hash('sha256', clientDataJSON, 'buffer')]);
    const signature = sign('sha256', signedData, this.keyPair.privateKey);
    return this.encodeCredential({ clientDataJSON, authenticatorData, signature });
  }

  createAuthenticatorData(rpId, extraFlags = 0) {
    const flags = FLAGS.userPresent | (this.isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    const counter = Buffer.alloc(4);
    return Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.from([flags]), counter]);
  }

  encodeCredential(fields) {
    const entries = Object.entries(fields).map(([name, value]) => [
      name,
      Buffer.from(value).toString('base64url'),
    ]);
    return { id: this.credentialId.toString('base64url'), response: Object.fromEntries(entries) };
  }
}
